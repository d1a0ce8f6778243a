package mailer_test

import (
	"bytes"
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"net/textproto"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/mailer"
)

// smtpServer serves one connection on loopback, without STARTTLS.
type smtpServer struct {
	recipientReply string
	port           int
	messages       chan []byte
}

func startSMTPServer(t *testing.T, recipientReply string) *smtpServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	server := &smtpServer{recipientReply: recipientReply, port: listener.Addr().(*net.TCPAddr).Port, messages: make(chan []byte, 1)}
	go func() {
		if connection, err := listener.Accept(); err == nil {
			server.serveSession(textproto.NewConn(connection))
		}
	}()
	return server
}

func (s *smtpServer) serveSession(connection *textproto.Conn) {
	defer func() { _ = connection.Close() }()
	reply := "220 ready"
	for connection.PrintfLine("%s", reply) == nil {
		line, err := connection.ReadLine()
		if err != nil {
			return
		}
		reply = "250 ok"
		switch command, _, _ := strings.Cut(line, " "); command {
		case "RCPT":
			reply = s.recipientReply
		case "DATA":
			_ = connection.PrintfLine("354 send the message")
			content, _ := connection.ReadDotBytes()
			s.messages <- content
		case "QUIT":
			reply = "221 closing"
		}
	}
}

func (s *smtpServer) sendMessage(t *testing.T, security mailer.Security, subject, text string) error {
	t.Helper()
	smtp, err := mailer.NewSMTP(mailer.Config{
		Host: "127.0.0.1", Port: s.port, Security: security, From: mail.Address{Name: "Hallway", Address: "hello@example.com"},
	})
	require.NoError(t, err)
	return smtp.Send(t.Context(), "ana@example.com", subject, text)
}

func (s *smtpServer) readMessage(t *testing.T) *mail.Message {
	t.Helper()
	message, err := mail.ReadMessage(bytes.NewReader(<-s.messages))
	require.NoError(t, err)
	return message
}

func TestSendDeliversMessage(t *testing.T) {
	server := startSMTPServer(t, "250 ok")

	err := server.sendMessage(t, mailer.SecurityNone, "Your code", "Grüße: 123456")

	require.NoError(t, err)
	message := server.readMessage(t)
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	assert.Equal(t, `"Hallway" <hello@example.com>`, message.Header.Get("From"))
	assert.Equal(t, "<ana@example.com>", message.Header.Get("To"))
	assert.Equal(t, "Your code", message.Header.Get("Subject"))
	assert.Equal(t, "Grüße: 123456", strings.TrimSpace(string(text)))
}

func TestSendEncodesLineBreaksInSubject(t *testing.T) {
	server := startSMTPServer(t, "250 ok")

	err := server.sendMessage(t, mailer.SecurityNone, "Code\r\nBcc: ben@example.com", "123456")

	require.NoError(t, err)
	assert.Empty(t, server.readMessage(t).Header.Get("Bcc"))
}

func TestSendReportsRefusedRecipient(t *testing.T) {
	server := startSMTPServer(t, "550 no such mailbox")

	err := server.sendMessage(t, mailer.SecurityNone, "Your code", "123456")

	assert.ErrorContains(t, err, "550")
}

func TestSendRefusesServerWithoutSTARTTLS(t *testing.T) {
	server := startSMTPServer(t, "250 ok")

	err := server.sendMessage(t, mailer.SecuritySTARTTLS, "Your code", "123456")

	assert.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, server.messages)
}

func TestNewSMTPRefusesUnknownSecurity(t *testing.T) {
	_, err := mailer.NewSMTP(mailer.Config{Host: "127.0.0.1", Port: 25, Security: "ssl"})

	assert.ErrorContains(t, err, `got "ssl"`)
}
