// Package announcement holds posts to a whole home and their push notifications.
package announcement

import (
	"context"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// Service implements the announcement routes.
type Service struct {
	Feed   *changefeed.Feed
	Outbox *Outbox
}

// Create posts an announcement and queues a notification for the other members' devices.
func (s *Service) Create(ctx context.Context, actor changefeed.Actor, input api.AnnouncementInput) (*database.ChangeSet, error) {
	changes, err := s.Feed.Write(ctx, actor, changefeed.FullAccess, func(tx *changefeed.Tx) error {
		post := &database.Announcement{
			Record:    database.Record{ID: input.ID},
			AuthorID:  tx.UserID,
			Body:      input.Body,
			Pinned:    input.Pinned,
			CreatedAt: tx.Now,
		}
		if err := changefeed.Insert(tx, post); err != nil {
			return err
		}
		return s.Outbox.enqueueDeliveries(tx, post)
	})
	if err != nil {
		return nil, err
	}
	s.Outbox.notifyWorker()
	return changes, nil
}

// Update edits, pins or unpins an announcement. It notifies nobody.
func (s *Service) Update(ctx context.Context, actor changefeed.Actor, id uuid.UUID, patch api.AnnouncementPatch) (*database.ChangeSet, error) {
	return changefeed.Edit(ctx, s.Feed, actor, id, func(tx *changefeed.Tx, post *database.Announcement) error {
		if patch.Body != nil && *patch.Body != post.Body {
			post.Body, post.EditedAt = *patch.Body, &tx.Now
		}
		domain.ApplyField(&post.Pinned, patch.Pinned)
		return nil
	})
}

// Delete removes an announcement from the feed.
func (s *Service) Delete(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Delete[database.Announcement](ctx, s.Feed, actor, id)
}

// Restore undoes a delete, unless the announcement was erased with its author's account.
func (s *Service) Restore(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Restore(ctx, s.Feed, actor, id, func(_ *changefeed.Tx, post *database.Announcement) error {
		if post.Body == "" {
			return domain.NewError(domain.CodeNotFound, "announcement %s was erased with its author's account", id)
		}
		return nil
	})
}
