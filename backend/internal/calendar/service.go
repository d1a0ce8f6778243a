// Package calendar holds the rules of events.
package calendar

import (
	"context"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// Service implements the calendar routes.
type Service struct {
	Feed *changefeed.Feed
}

// Create adds an event.
func (s *Service) Create(ctx context.Context, actor changefeed.Actor, input api.EventInput) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.FullAccess, func(tx *changefeed.Tx) error {
		event := &database.Event{
			Record:   database.Record{ID: input.ID},
			Creation: tx.NewCreation(),
			Title:    input.Title,
			Type:     input.Type,
			Location: input.Location,
			Notes:    input.Notes,
		}
		if err := setPeriod(event, input.StartAt, input.EndAt, input.AllDay); err != nil {
			return err
		}
		return changefeed.Insert(tx, event)
	})
}

// Update edits an event.
func (s *Service) Update(ctx context.Context, actor changefeed.Actor, id uuid.UUID, patch api.EventPatch) (*database.ChangeSet, error) {
	return changefeed.Edit(ctx, s.Feed, actor, id, func(_ *changefeed.Tx, event *database.Event) error {
		domain.ApplyField(&event.Title, patch.Title)
		domain.ApplyField(&event.Type, patch.Type)
		domain.ApplyField(&event.Location, patch.Location)
		domain.ApplyField(&event.Notes, patch.Notes)
		if patch.StartAt == nil && patch.EndAt == nil && patch.AllDay == nil {
			return nil
		}
		if patch.StartAt == nil || patch.EndAt == nil || patch.AllDay == nil {
			return domain.NewFieldError("startAt", "startAt, endAt and allDay must be sent together")
		}
		return setPeriod(event, *patch.StartAt, *patch.EndAt, *patch.AllDay)
	})
}

// Delete removes an event.
func (s *Service) Delete(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Delete[database.Event](ctx, s.Feed, actor, id)
}

// Restore undoes a delete.
func (s *Service) Restore(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Restore[database.Event](ctx, s.Feed, actor, id, nil)
}

func setPeriod(event *database.Event, startAt, endAt domain.WallClock, isAllDay bool) error {
	switch {
	case isAllDay:
		startAt, endAt = domain.WallClock(startAt.Date()), domain.WallClock(endAt.Date())
	case !startAt.HasTime():
		return domain.NewFieldError("startAt", "startAt %s needs a time of day unless allDay is true", startAt)
	case !endAt.HasTime():
		return domain.NewFieldError("endAt", "endAt %s needs a time of day unless allDay is true", endAt)
	}
	if endAt < startAt {
		return domain.NewFieldError("endAt", "endAt %s precedes startAt %s", endAt, startAt)
	}
	event.StartAt, event.EndAt, event.AllDay = startAt, endAt, isAllDay
	return nil
}
