// Package realtime sends committed changes to sockets, on this replica and on the others.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

const heartbeatInterval = 25 * time.Second

// Publication is a committed change with the members who may receive it.
type Publication struct {
	HomeID    uuid.UUID
	MemberIDs []uuid.UUID
	Changes   *database.ChangeSet
}

// Hub holds the sockets of this replica.
type Hub struct {
	db       *gorm.DB
	clock    domain.Clock
	logger   *slog.Logger
	relay    *relay
	upgrader websocket.Upgrader
	// maxSocketsPerUser applies to this replica alone.
	maxSocketsPerUser int

	mutex sync.Mutex
	// socketsByTopic lists each socket under its home id and under its session id.
	socketsByTopic    map[uuid.UUID]map[*socket]struct{}
	socketCountByUser map[uuid.UUID]int
}

// NewHub returns a hub that listens to other replicas on a connection made from config.
func NewHub(db *gorm.DB, config *pgx.ConnConfig, clock domain.Clock, logger *slog.Logger, maxSocketsPerUser int) *Hub {
	return &Hub{
		db:                db,
		clock:             clock,
		logger:            logger,
		relay:             newRelay(db, config, logger),
		upgrader:          newUpgrader(),
		maxSocketsPerUser: maxSocketsPerUser,
		socketsByTopic:    map[uuid.UUID]map[*socket]struct{}{},
		socketCountByUser: map[uuid.UUID]int{},
	}
}

// Run sends heartbeats and relays changes until ctx ends, then closes every socket.
func (h *Hub) Run(ctx context.Context) {
	refreshAll := func() { h.refreshSockets(ctx, h.listAllSockets()) }
	refreshTopics := func(topics []uuid.UUID) { h.refreshSockets(ctx, h.listSockets(topics...)) }
	var group sync.WaitGroup
	group.Go(func() { h.relay.sendTopics(ctx) })
	group.Go(func() { h.relay.receiveTopics(ctx, refreshAll, refreshTopics) })

	ticker := time.NewTicker(heartbeatInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			refreshAll()
		case <-ctx.Done():
			for _, socket := range h.listAllSockets() {
				socket.close(websocket.CloseGoingAway, "the server is shutting down")
			}
			group.Wait()
			return
		}
	}
}

// Publish sends a change to the home's sockets, and closes those of users who are no longer
// members. It never blocks.
func (h *Hub) Publish(publication Publication) {
	h.relay.enqueueTopic(publication.HomeID)
	sockets := h.listSockets(publication.HomeID)
	if len(sockets) == 0 {
		return
	}
	message := h.encodeChanges(publication.Changes)
	for _, socket := range sockets {
		if slices.Contains(publication.MemberIDs, socket.userID) {
			socket.send(message)
		} else {
			socket.closeAsNotMember()
		}
	}
}

// CloseSessions closes the sockets of sessions that were deleted, on every replica.
func (h *Hub) CloseSessions(sessionIDs ...uuid.UUID) {
	for _, sessionID := range sessionIDs {
		h.relay.enqueueTopic(sessionID)
	}
	for _, socket := range h.listSockets(sessionIDs...) {
		socket.closeAsUnauthenticated()
	}
}

// CountSockets returns the number of authenticated sockets on this replica.
func (h *Hub) CountSockets() int {
	return len(h.listAllSockets())
}

func (h *Hub) encodeChanges(changes *database.ChangeSet) []byte {
	message, err := json.Marshal(changes)
	if err != nil {
		h.logger.Error("encode a change set", "error", err)
	}
	return message
}

// addSocket adds nothing and returns false if the socket's user has reached maxSocketsPerUser.
func (h *Hub) addSocket(added *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.socketCountByUser[added.userID] >= h.maxSocketsPerUser {
		return false
	}
	h.socketCountByUser[added.userID]++
	for _, topic := range added.listTopics() {
		if h.socketsByTopic[topic] == nil {
			h.socketsByTopic[topic] = map[*socket]struct{}{}
		}
		h.socketsByTopic[topic][added] = struct{}{}
	}
	return true
}

func (h *Hub) removeSocket(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.socketCountByUser[removed.userID]--
	if h.socketCountByUser[removed.userID] == 0 {
		delete(h.socketCountByUser, removed.userID)
	}
	for _, topic := range removed.listTopics() {
		delete(h.socketsByTopic[topic], removed)
		if len(h.socketsByTopic[topic]) == 0 {
			delete(h.socketsByTopic, topic)
		}
	}
}

func (h *Hub) listSockets(topics ...uuid.UUID) []*socket {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var sockets []*socket
	for _, topic := range topics {
		for socket := range h.socketsByTopic[topic] {
			sockets = append(sockets, socket)
		}
	}
	return sockets
}

func (h *Hub) listAllSockets() []*socket {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var sockets []*socket
	for topic, topicSockets := range h.socketsByTopic {
		for socket := range topicSockets {
			if topic == socket.sessionID {
				sockets = append(sockets, socket)
			}
		}
	}
	return sockets
}
