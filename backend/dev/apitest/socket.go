package apitest

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/database"
)

const socketTimeout = 15 * time.Second

// Socket is a connection to a home's socket route.
type Socket struct {
	conn *websocket.Conn
	t    *testing.T
}

// DialSocket connects to path and sends firstMessage as JSON.
func (s *Server) DialSocket(path string, firstMessage any) *Socket {
	s.t.Helper()
	conn, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), strings.Replace(s.URL, "http", "ws", 1)+path, nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = conn.Close() })
	require.NoError(s.t, conn.SetReadDeadline(time.Now().Add(socketTimeout)))
	require.NoError(s.t, conn.WriteJSON(firstMessage))
	return &Socket{conn: conn, t: s.t}
}

// OpenSocket connects a user to a home and waits for the greeting.
func (s *Server) OpenSocket(user *User, home *Home) *Socket {
	s.t.Helper()
	socket := s.DialSocket(home.Path("socket"), Object{"token": user.Token})
	socket.ReadVersion(0)
	return socket
}

// Close ends the connection.
func (s *Socket) Close() {
	s.t.Helper()
	require.NoError(s.t, s.conn.Close())
}

// ReadVersion returns the first message whose toVersion is at least version.
func (s *Socket) ReadVersion(version int64) *database.ChangeSet {
	s.t.Helper()
	for {
		var changes database.ChangeSet
		require.NoError(s.t, s.conn.ReadJSON(&changes))
		if changes.ToVersion >= version {
			return &changes
		}
	}
}

// ReadCloseCode returns the code with which the server closes the socket. It fails the test if
// any rows arrive first.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	for {
		var changes database.ChangeSet
		err := s.conn.ReadJSON(&changes)
		if closed, ok := errors.AsType[*websocket.CloseError](err); ok {
			require.NotEmpty(s.t, closed.Text)
			return closed.Code
		}
		require.NoError(s.t, err)
		require.Equal(s.t, changes.FromVersion, changes.ToVersion, "the socket received rows before it closed")
	}
}
