package realtime

import (
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// The close codes that tell the app not to reconnect with the same request.
const (
	CloseMalformed       = 4400
	CloseUnauthenticated = 4401
	CloseNotMember       = 4403
)

const (
	sendBufferSize = 32
	writeTimeout   = 10 * time.Second
	pongTimeout    = 2*heartbeatInterval + writeTimeout
)

// socket is one connection, with one goroutine that reads and one that writes.
type socket struct {
	conn      *websocket.Conn
	homeID    uuid.UUID
	userID    uuid.UUID
	sessionID uuid.UUID
	messages  chan []byte
	// closeFrames keeps the first reason for closing.
	closeFrames chan []byte
}

func newSocket(conn *websocket.Conn) *socket {
	return &socket{conn: conn, messages: make(chan []byte, sendBufferSize), closeFrames: make(chan []byte, 1)}
}

func (s *socket) listTopics() []uuid.UUID {
	return []uuid.UUID{s.homeID, s.sessionID}
}

// send disconnects a phone that does not keep up, which then reconnects and syncs.
func (s *socket) send(message []byte) {
	select {
	case s.messages <- message:
	default:
		s.close(websocket.CloseTryAgainLater, "the send buffer is full")
	}
}

func (s *socket) close(code int, reason string) {
	select {
	case s.closeFrames <- websocket.FormatCloseMessage(code, reason):
	default:
	}
}

func (s *socket) closeAsUnauthenticated() {
	s.close(CloseUnauthenticated, "the session is missing, expired or revoked")
}

func (s *socket) closeAsNotMember() {
	s.close(CloseNotMember, "the caller is not a current member of the home")
}

// writeMessages runs until the socket is closed or a write fails, and then ends the connection.
func (s *socket) writeMessages() {
	defer s.conn.Close()
	ticker := time.NewTicker(heartbeatInterval)
	defer ticker.Stop()
	for {
		var err error
		select {
		case message := <-s.messages:
			err = s.writeFrame(websocket.TextMessage, message)
		case <-ticker.C:
			err = s.writeFrame(websocket.PingMessage, nil)
		case frame := <-s.closeFrames:
			// The connection ends whether or not the phone gets the reason.
			_ = s.writeFrame(websocket.CloseMessage, frame)
			return
		}
		if err != nil {
			return
		}
	}
}

func (s *socket) writeFrame(frameType int, payload []byte) error {
	if err := s.conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.conn.WriteMessage(frameType, payload)
}

// discardMessages reads until the connection fails, which is how pongs and closes are noticed.
func (s *socket) discardMessages() {
	extendDeadline := func(string) error { return s.conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.conn.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = s.conn.NextReader()
	}
	s.close(websocket.CloseNormalClosure, "")
}
