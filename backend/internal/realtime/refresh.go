package realtime

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"hallway/backend/internal/database"
)

const (
	refreshBatchSize = 1000
	refreshTimeout   = 10 * time.Second
)

const socketStateQuery = `
SELECT s.id IS NOT NULL AS has_session, h.epoch, h.version
FROM unnest(string_to_array(?, ',')::uuid[], string_to_array(?, ',')::uuid[])
  WITH ORDINALITY AS socket (session_id, home_id, position)
LEFT JOIN sessions s ON s.id = socket.session_id AND s.expires_at > ?
LEFT JOIN members m ON m.home_id = socket.home_id AND m.user_id = s.user_id AND m.left_at IS NULL
LEFT JOIN homes h ON h.id = m.home_id
ORDER BY socket.position`

// socketState has a nil Epoch if the user is not a current member.
type socketState struct {
	HasSession bool
	Epoch      *uuid.UUID
	Version    int64
}

// refreshSockets checks each socket's session and membership against the database, and sends it
// the version of its home. Greetings, heartbeats and changes on other replicas all take this path,
// so the next heartbeat replaces a lost publication.
func (h *Hub) refreshSockets(ctx context.Context, sockets []*socket) {
	for batch := range slices.Chunk(sockets, refreshBatchSize) {
		states, err := h.loadSocketStates(ctx, batch)
		if err != nil && ctx.Err() == nil {
			h.logger.Error("load socket states", "socketCount", len(batch), "error", err)
		}
		for index, socket := range batch {
			switch {
			case err != nil:
				socket.close(websocket.CloseTryAgainLater, "the database is unavailable")
			case !states[index].HasSession:
				socket.closeAsUnauthenticated()
			case states[index].Epoch == nil:
				socket.closeAsNotMember()
			default:
				socket.send(h.encodeChanges(database.NewVersionNotice(*states[index].Epoch, states[index].Version)))
			}
		}
	}
}

func (h *Hub) loadSocketStates(ctx context.Context, sockets []*socket) ([]socketState, error) {
	ctx, cancel := context.WithTimeout(ctx, refreshTimeout)
	defer cancel()
	var sessionIDs, homeIDs []string
	for _, socket := range sockets {
		sessionIDs = append(sessionIDs, socket.sessionID.String())
		homeIDs = append(homeIDs, socket.homeID.String())
	}
	var states []socketState
	err := h.db.WithContext(ctx).
		Raw(socketStateQuery, strings.Join(sessionIDs, ","), strings.Join(homeIDs, ","), h.clock.Now()).
		Scan(&states).Error
	return states, err
}
