package realtime

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

const (
	authenticationTimeout = 10 * time.Second
	maxMessageBytes       = 4096
	readBufferBytes       = 512
)

// Authenticator returns the session of a token.
type Authenticator func(ctx context.Context, token string) (*database.Session, error)

func newUpgrader() websocket.Upgrader {
	return websocket.Upgrader{
		ReadBufferSize:  readBufferBytes,
		WriteBufferPool: &sync.Pool{},
		// The token is in the first message and no cookie is used, so the origin grants nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		// The caller of Accept writes the response.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}
}

// Accept upgrades a request and serves the socket in the background.
func (h *Hub) Accept(writer http.ResponseWriter, request *http.Request, rawHomeID string, authenticate Authenticator) error {
	conn, err := h.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return domain.NewFieldError("Upgrade", "the request is not a WebSocket handshake: %v", err)
	}
	conn.SetReadLimit(maxMessageBytes)
	socket := newSocket(conn)
	go socket.writeMessages()
	go h.serveSocket(socket, rawHomeID, authenticate)
	return nil
}

func (h *Hub) serveSocket(accepted *socket, rawHomeID string, authenticate Authenticator) {
	if !identifySocket(accepted, rawHomeID, authenticate) {
		return
	}
	// Joining before the greeting leaves no gap in which a change could be missed. Publish sends
	// nothing to a non-member, and the greeting closes their socket.
	if !h.addSocket(accepted) {
		// The phone polls until it gets a socket. Closing an older one would make phones displace each other.
		accepted.close(websocket.CloseTryAgainLater, fmt.Sprintf("the limit of %d sockets per user is reached", h.maxSocketsPerUser))
		return
	}
	defer h.removeSocket(accepted)
	h.refreshSockets(context.Background(), []*socket{accepted})
	accepted.discardMessages()
}

// identifySocket reads the first message and sets the socket's ids, or closes it with a reason.
func identifySocket(accepted *socket, rawHomeID string, authenticate Authenticator) bool {
	deadline := time.Now().Add(authenticationTimeout)
	var credentials struct {
		Token string `json:"token"`
	}
	if accepted.conn.SetReadDeadline(deadline) != nil || accepted.conn.ReadJSON(&credentials) != nil {
		accepted.close(CloseMalformed, `the first message must be {"token": "..."}`)
		return false
	}
	homeID, err := uuid.Parse(rawHomeID)
	if err != nil {
		accepted.close(CloseMalformed, "homeId is not a UUID")
		return false
	}

	ctx, cancel := context.WithDeadline(context.Background(), deadline)
	defer cancel()
	session, err := authenticate(ctx, credentials.Token)
	if domain.HasCode(err, domain.CodeUnauthenticated) {
		accepted.closeAsUnauthenticated()
		return false
	}
	if err != nil {
		accepted.close(websocket.CloseTryAgainLater, "the session could not be checked")
		return false
	}
	accepted.homeID, accepted.userID, accepted.sessionID = homeID, session.UserID, session.ID
	return true
}
