package announcement

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/push"
)

const (
	batchSize = 20
	// firstRetryDelay doubles with each attempt, so that the last attempt comes after about an hour.
	firstRetryDelay = 30 * time.Second
	maxAttemptCount = 8
	// attemptTimeout is below firstRetryDelay, so that no replica retries an attempt in flight.
	attemptTimeout = 15 * time.Second
)

// PushSender delivers notifications to the devices of one platform.
type PushSender interface {
	// Send returns push.ErrTokenUnregistered if the token will never be valid again.
	Send(ctx context.Context, notification push.Notification) error
}

// Outbox sends the notifications that announcements queued in their transactions.
type Outbox struct {
	db                *gorm.DB
	clock             domain.Clock
	logger            *slog.Logger
	sendersByPlatform map[string]PushSender
	enqueued          chan struct{}
}

// NewOutbox returns an outbox that notifies only the platforms in sendersByPlatform.
func NewOutbox(db *gorm.DB, clock domain.Clock, logger *slog.Logger, sendersByPlatform map[string]PushSender) *Outbox {
	return &Outbox{db: db, clock: clock, logger: logger, sendersByPlatform: sendersByPlatform, enqueued: make(chan struct{}, 1)}
}

// Run sends the notifications of new posts until ctx ends. Retries need a periodic SendDue.
func (o *Outbox) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-o.enqueued:
			if err := o.SendDue(ctx); err != nil && ctx.Err() == nil {
				o.logger.Error("send push notifications", "error", err)
			}
		}
	}
}

func (o *Outbox) notifyWorker() {
	select {
	case o.enqueued <- struct{}{}:
	default:
	}
}

const enqueueQuery = `
INSERT INTO push_deliveries (announcement_id, session_id, attempt_count, next_attempt_at)
SELECT ?, s.id, 0, ? FROM members m JOIN sessions s ON s.user_id = m.user_id
WHERE m.home_id = ? AND m.left_at IS NULL AND m.user_id <> ? AND s.push_platform IN ?`

func (o *Outbox) enqueueDeliveries(tx *changefeed.Tx, post *database.Announcement) error {
	platforms := slices.Collect(maps.Keys(o.sendersByPlatform))
	if err := tx.DB.Exec(enqueueQuery, post.ID, tx.Now, tx.Home.ID, post.AuthorID, platforms).Error; err != nil {
		return fmt.Errorf("queue the notifications of announcement %s: %w", post.ID, err)
	}
	return nil
}

// claimQuery schedules the retry before the attempt. That hides the delivery from other replicas,
// and repeats it if this one stops.
const claimQuery = `
WITH due AS MATERIALIZED (
  SELECT announcement_id, session_id FROM push_deliveries
  WHERE next_attempt_at <= $1 ORDER BY next_attempt_at LIMIT $2 FOR UPDATE SKIP LOCKED
)
UPDATE push_deliveries d
SET attempt_count = attempt_count + 1, next_attempt_at = $1 + make_interval(secs => $3 * 2 ^ attempt_count)
FROM due WHERE d.announcement_id = due.announcement_id AND d.session_id = due.session_id
RETURNING d.*`

// SendDue makes one attempt at every delivery that is due. Replicas may run it at the same time.
func (o *Outbox) SendDue(ctx context.Context) error {
	for {
		var deliveries []database.PushDelivery
		err := o.db.WithContext(ctx).Raw(claimQuery, o.clock.Now(), batchSize, firstRetryDelay.Seconds()).Scan(&deliveries).Error
		if err != nil {
			return fmt.Errorf("claim push deliveries: %w", err)
		}
		if len(deliveries) == 0 {
			return nil
		}
		failures := make([]error, len(deliveries))
		var group sync.WaitGroup
		for index, delivery := range deliveries {
			// A shutdown lets the attempt finish, since a sent notification must be recorded.
			group.Go(func() { failures[index] = o.attemptDelivery(context.WithoutCancel(ctx), delivery) })
		}
		group.Wait()
		if err := errors.Join(failures...); err != nil {
			return err
		}
	}
}

// attemptDelivery removes delivery from the outbox unless it needs another attempt.
func (o *Outbox) attemptDelivery(ctx context.Context, delivery database.PushDelivery) error {
	if err := o.sendNotification(ctx, delivery); err != nil {
		o.logger.Warn("push attempt failed", "announcementId", delivery.AnnouncementID, "attemptCount", delivery.AttemptCount, "error", err)
		if delivery.AttemptCount < maxAttemptCount {
			return nil
		}
	}
	return o.db.WithContext(ctx).Delete(&delivery).Error
}

// messageQuery finds nothing once the post is deleted, or the recipient has left or signed out.
const messageQuery = `
SELECT s.push_token, s.push_platform, a.home_id, a.body, concat_ws(' · ', nullif(author.display_name, ''), h.name) AS title
FROM announcements a
JOIN homes h ON h.id = a.home_id
JOIN members author ON author.home_id = a.home_id AND author.user_id = a.author_id
JOIN members recipient ON recipient.home_id = a.home_id AND recipient.left_at IS NULL
JOIN sessions s ON s.user_id = recipient.user_id
WHERE a.id = ? AND a.deleted_at IS NULL AND s.id = ? AND s.push_token IS NOT NULL`

func (o *Outbox) sendNotification(ctx context.Context, delivery database.PushDelivery) error {
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	db := o.db.WithContext(ctx)

	var message struct {
		PushToken, PushPlatform string
		HomeID                  uuid.UUID
		Title, Body             string
	}
	if found := db.Raw(messageQuery, delivery.AnnouncementID, delivery.SessionID).Scan(&message); found.RowsAffected == 0 {
		return found.Error
	}
	sender, isConfigured := o.sendersByPlatform[message.PushPlatform]
	if !isConfigured {
		return fmt.Errorf("push is off for platform %s", message.PushPlatform)
	}

	err := sender.Send(ctx, push.Notification{
		Token: message.PushToken,
		Title: message.Title,
		Body:  message.Body,
		Data:  push.Data{HomeID: message.HomeID, AnnouncementID: delivery.AnnouncementID},
	})
	if errors.Is(err, push.ErrTokenUnregistered) {
		return database.ClearPushToken(db, message.PushToken)
	}
	return err
}
