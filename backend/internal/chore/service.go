// Package chore holds the rules of chores, completions and absences.
package chore

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// Service implements the chore routes.
type Service struct {
	Feed *changefeed.Feed
}

// Create adds a pending chore.
func (s *Service) Create(ctx context.Context, actor changefeed.Actor, input api.ChoreInput) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.FullAccess, func(tx *changefeed.Tx) error {
		chore := &database.Chore{
			Record:         database.Record{ID: input.ID},
			Creation:       tx.NewCreation(),
			Title:          input.Title,
			Notes:          input.Notes,
			Difficulty:     input.Difficulty,
			DueAt:          input.DueAt,
			AnchorDay:      input.DueAt.Date().Day(),
			RepeatRule:     cmp.Or(input.RepeatRule, string(domain.RepeatNone)),
			RepeatInterval: cmp.Or(input.RepeatInterval, 1),
			Rotation:       input.Rotation,
			RotationIndex:  input.RotationIndex,
			PhotoRequired:  input.PhotoRequired,
			Status:         database.ChorePending,
		}
		domain.ApplyNullableField(&chore.AssigneeID, input.AssigneeID)
		if err := resolveAssignment(tx, chore); err != nil {
			return err
		}
		return changefeed.Insert(tx, chore)
	})
}

// Update edits a chore.
func (s *Service) Update(ctx context.Context, actor changefeed.Actor, id uuid.UUID, patch api.ChorePatch) (*database.ChangeSet, error) {
	return changefeed.Edit(ctx, s.Feed, actor, id, func(tx *changefeed.Tx, chore *database.Chore) error {
		domain.ApplyField(&chore.Title, patch.Title)
		domain.ApplyField(&chore.Notes, patch.Notes)
		domain.ApplyField(&chore.Difficulty, patch.Difficulty)
		domain.ApplyField(&chore.PhotoRequired, patch.PhotoRequired)
		applySchedule(chore, patch)
		if patch.Rotation == nil && patch.RotationIndex == nil && !patch.AssigneeID.IsSpecified() {
			return nil
		}
		chore.AssigneeID, chore.Rotation, chore.RotationIndex = nil, nil, 0
		domain.ApplyNullableField(&chore.AssigneeID, patch.AssigneeID)
		domain.ApplyField(&chore.Rotation, patch.Rotation)
		domain.ApplyField(&chore.RotationIndex, patch.RotationIndex)
		return resolveAssignment(tx, chore)
	})
}

// Delete removes a chore and keeps its history.
func (s *Service) Delete(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Delete[database.Chore](ctx, s.Feed, actor, id)
}

// Restore undoes a delete, without the members who have left since.
func (s *Service) Restore(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Restore(ctx, s.Feed, actor, id, resolveAssignment)
}

// Skip moves a repeating chore to its first later occurrence on or after input.Today.
func (s *Service) Skip(ctx context.Context, actor changefeed.Actor, id uuid.UUID, input api.ChoreSkipInput) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.FullAccess, func(tx *changefeed.Tx) error {
		chore, err := changefeed.Find[database.Chore](tx, id)
		if err != nil || chore.IsDeleted() || !chore.IsRepeating() || chore.DueAt != input.DueAt {
			return err
		}
		ownerIDs := []uuid.UUID{chore.CreatedBy}
		if chore.AssigneeID != nil {
			ownerIDs = append(ownerIDs, *chore.AssigneeID)
		}
		if err := tx.RequireOwnerOrAdmin(ownerIDs...); err != nil {
			return err
		}

		recurrence := chore.GetRecurrence()
		date := recurrence.GetNextOccurrence(chore.DueAt.Date())
		for date < input.Today {
			date = recurrence.GetNextOccurrence(date)
		}
		if err := date.Validate("dueAt"); err != nil {
			return err
		}
		chore.DueAt = chore.DueAt.WithDate(date)
		return tx.Update(chore)
	})
}

func applySchedule(chore *database.Chore, patch api.ChorePatch) {
	previousDueAt, previousRule := chore.DueAt, chore.RepeatRule
	domain.ApplyField(&chore.DueAt, patch.DueAt)
	domain.ApplyField(&chore.RepeatRule, patch.RepeatRule)
	domain.ApplyField(&chore.RepeatInterval, patch.RepeatInterval)
	// A daily or weekly chore drifts from its anchor day, so a new rule starts from the due date.
	if chore.DueAt.Date() != previousDueAt.Date() || chore.RepeatRule != previousRule {
		chore.AnchorDay = chore.DueAt.Date().Day()
	}
	if chore.DueAt != previousDueAt || chore.IsRepeating() {
		chore.Status = database.ChorePending
	}
}
