package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

const (
	notifyChannel = "hallway_topics"
	// maxTopicsPerNotification keeps a payload below PostgreSQL's limit of 8,000 bytes.
	maxTopicsPerNotification = 190
	// notifyInterval spaces out notifications, since each one commits under a cluster-wide lock.
	notifyInterval = 25 * time.Millisecond
	reconnectDelay = time.Second
)

type notification struct {
	ReplicaID uuid.UUID   `json:"replicaId"`
	Topics    []uuid.UUID `json:"topics"`
}

// relay tells the other replicas which homes and sessions changed, through LISTEN and NOTIFY.
// Delivery is best effort: the next heartbeat makes up for a lost notification.
type relay struct {
	db        *gorm.DB
	config    *pgx.ConnConfig
	logger    *slog.Logger
	replicaID uuid.UUID
	enqueued  chan struct{}

	mutex         sync.Mutex
	pendingTopics map[uuid.UUID]struct{}
}

func newRelay(db *gorm.DB, config *pgx.ConnConfig, logger *slog.Logger) *relay {
	return &relay{
		db:            db,
		config:        config,
		logger:        logger,
		replicaID:     uuid.New(),
		enqueued:      make(chan struct{}, 1),
		pendingTopics: map[uuid.UUID]struct{}{},
	}
}

func (r *relay) enqueueTopic(topic uuid.UUID) {
	r.mutex.Lock()
	r.pendingTopics[topic] = struct{}{}
	r.mutex.Unlock()
	select {
	case r.enqueued <- struct{}{}:
	default:
	}
}

func (r *relay) takeTopics() []uuid.UUID {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	topics := slices.Collect(maps.Keys(r.pendingTopics))
	clear(r.pendingTopics)
	return topics
}

func (r *relay) sendTopics(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-r.enqueued:
		}
		sleepUnlessDone(ctx, notifyInterval)
		for topics := range slices.Chunk(r.takeTopics(), maxTopicsPerNotification) {
			if err := r.notifyReplicas(ctx, topics); err != nil && ctx.Err() == nil {
				r.logger.Error("notify replicas", "topicCount", len(topics), "error", err)
			}
		}
	}
}

func (r *relay) notifyReplicas(ctx context.Context, topics []uuid.UUID) error {
	payload, err := json.Marshal(notification{ReplicaID: r.replicaID, Topics: topics})
	if err != nil {
		return err
	}
	return r.db.WithContext(ctx).Exec("SELECT pg_notify(?, ?)", notifyChannel, string(payload)).Error
}

// receiveTopics listens until ctx ends. It calls onConnect after each connection is made, because
// notifications sent before that are lost.
func (r *relay) receiveTopics(ctx context.Context, onConnect func(), onTopics func([]uuid.UUID)) {
	for {
		err := r.listenOnce(ctx, onConnect, onTopics)
		if ctx.Err() != nil {
			return
		}
		r.logger.Warn("the LISTEN connection failed; reconnecting", "error", err)
		sleepUnlessDone(ctx, reconnectDelay)
	}
}

func (r *relay) listenOnce(ctx context.Context, onConnect func(), onTopics func([]uuid.UUID)) error {
	conn, err := pgx.ConnectConfig(ctx, r.config)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, "LISTEN "+notifyChannel); err != nil {
		return err
	}
	onConnect()
	for {
		received, err := conn.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var message notification
		if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
			return fmt.Errorf("decode a notification on %s: %w", notifyChannel, err)
		}
		if message.ReplicaID != r.replicaID {
			onTopics(message.Topics)
		}
	}
}

func sleepUnlessDone(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
