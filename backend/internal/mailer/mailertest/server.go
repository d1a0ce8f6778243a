// Package mailertest provides an SMTP server on loopback that records mail.
package mailertest

import (
	"bytes"
	"fmt"
	"net"
	"net/mail"
	"net/textproto"
	"strings"
	"sync"
)

// AcceptReply is the reply of a server that accepts every recipient.
const AcceptReply = "250 ok"

// Server speaks SMTP without STARTTLS or authentication.
type Server struct {
	// Port is the port on 127.0.0.1.
	Port int

	listener       net.Listener
	recipientReply string

	mutex             sync.Mutex
	latestByRecipient map[string][]byte
}

// StartServer starts a server that answers each RCPT command with recipientReply.
func StartServer(recipientReply string) (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	server := &Server{
		Port:              listener.Addr().(*net.TCPAddr).Port,
		listener:          listener,
		recipientReply:    recipientReply,
		latestByRecipient: map[string][]byte{},
	}
	go server.acceptConnections()
	return server, nil
}

// Close stops accepting connections.
func (s *Server) Close() error {
	return s.listener.Close()
}

// GetLatestMessage returns the last message that the server accepted for recipient.
func (s *Server) GetLatestMessage(recipient string) (*mail.Message, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	content, ok := s.latestByRecipient[recipient]
	if !ok {
		return nil, fmt.Errorf("no message to %s", recipient)
	}
	return mail.ReadMessage(bytes.NewReader(content))
}

func (s *Server) acceptConnections() {
	for {
		connection, err := s.listener.Accept()
		if err != nil {
			return
		}
		go s.serveSession(textproto.NewConn(connection))
	}
}

func (s *Server) serveSession(connection *textproto.Conn) {
	defer func() { _ = connection.Close() }()
	var recipient string
	reply := "220 ready"
	for connection.PrintfLine("%s", reply) == nil {
		line, err := connection.ReadLine()
		if err != nil {
			return
		}
		reply = AcceptReply
		switch command, argument, _ := strings.Cut(line, " "); command {
		case "RCPT":
			recipient = strings.Trim(strings.TrimPrefix(argument, "TO:"), "<>")
			reply = s.recipientReply
		case "DATA":
			if s.receiveMessage(connection, recipient) != nil {
				return
			}
		case "QUIT":
			reply = "221 closing"
		}
	}
}

func (s *Server) receiveMessage(connection *textproto.Conn, recipient string) error {
	if err := connection.PrintfLine("354 send the message"); err != nil {
		return err
	}
	content, err := connection.ReadDotBytes()
	if err != nil {
		return err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.latestByRecipient[recipient] = content
	return nil
}
