package chore

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// Complete adds a history row, and advances the chore unless that occurrence already did.
func (s *Service) Complete(ctx context.Context, actor changefeed.Actor, choreID uuid.UUID, input api.ChoreCompletionInput) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.FullAccess, func(tx *changefeed.Tx) error {
		chore, err := changefeed.Find[database.Chore](tx, choreID)
		if err != nil || chore.IsDeleted() {
			return err
		}
		if chore.PhotoRequired && input.PhotoRef == nil && !input.PhotoPending {
			return domain.NewError(domain.CodePhotoRequired, "chore %s needs photoRef or photoPending", choreID)
		}
		if err := database.RequireHomePhoto(tx.DB, tx.Home.ID, input.PhotoRef); err != nil {
			return err
		}
		completion := &database.ChoreCompletion{
			Record:       database.Record{ID: input.ID},
			ChoreID:      choreID,
			DueAt:        input.DueAt,
			DoneBy:       tx.UserID,
			DoneAt:       domain.CapInstant(input.DoneAt, tx.Now),
			Difficulty:   chore.Difficulty,
			AssigneeID:   chore.AssigneeID,
			Advanced:     chore.Status == database.ChorePending && (!chore.IsRepeating() || chore.DueAt == input.DueAt),
			PhotoRef:     input.PhotoRef,
			PhotoPending: input.PhotoPending && input.PhotoRef == nil,
		}
		if completion.Advanced {
			err = advanceChore(tx, chore)
		} else {
			err = addToOccurrence(tx, completion)
		}
		if err != nil {
			return err
		}
		return changefeed.Insert(tx, completion)
	})
}

// AttachPhoto sets the photo of a completion, whose upload may finish long after it.
func (s *Service) AttachPhoto(ctx context.Context, actor changefeed.Actor, choreID, completionID, photoRef uuid.UUID) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.FullAccess, func(tx *changefeed.Tx) error {
		_, completion, err := findCompletion(tx, choreID, completionID)
		if err != nil || completion == nil {
			return err
		}
		if err := tx.RequireOwnerOrAdmin(completion.DoneBy); err != nil || completion.IsDeleted() {
			return err
		}
		if err := database.RequireHomePhoto(tx.DB, tx.Home.ID, &photoRef); err != nil {
			return err
		}
		completion.PhotoRef, completion.PhotoPending = &photoRef, false
		return tx.Update(completion)
	})
}

// findCompletion returns a nil completion, and no error, if it is missing from a deleted chore.
// Complete stores nothing for such a chore, and the writes queued after it must succeed as well.
func findCompletion(tx *changefeed.Tx, choreID, completionID uuid.UUID) (*database.Chore, *database.ChoreCompletion, error) {
	chore, err := changefeed.Find[database.Chore](tx, choreID)
	if err != nil {
		return nil, nil, err
	}
	completion, err := changefeed.Find[database.ChoreCompletion](tx, completionID)
	if chore.IsDeleted() && domain.HasCode(err, domain.CodeNotFound) {
		return chore, nil, nil
	}
	if err != nil {
		return nil, nil, err
	}
	if completion.ChoreID != choreID {
		return nil, nil, domain.NewError(domain.CodeNotFound, "chore %s has no completion %s", choreID, completionID)
	}
	return chore, completion, nil
}

func advanceChore(tx *changefeed.Tx, chore *database.Chore) error {
	nextDate := chore.GetRecurrence().GetNextOccurrence(chore.DueAt.Date())
	if !chore.IsRepeating() || nextDate.Time().Year() > domain.MaxYear {
		chore.Status = database.ChoreCompleted
		return tx.Update(chore)
	}
	absences, err := database.ListAbsences(tx.DB, tx.Home.ID)
	if err != nil {
		return err
	}
	chore.Advance(absences)
	return tx.Update(chore)
}

// addToOccurrence prepares a further completion of an occurrence. Only the earliest one has Advanced,
// so that occurrences keep their order however late an offline completion is made or arrives.
func addToOccurrence(tx *changefeed.Tx, completion *database.ChoreCompletion) error {
	first, err := findFirstCompletion(tx, completion.ChoreID, completion.DueAt)
	if err != nil || first == nil {
		return err
	}
	completion.AssigneeID = first.AssigneeID
	if !first.Advanced || !completion.DoneAt.Before(first.DoneAt) {
		return nil
	}
	completion.Advanced, first.Advanced = true, false
	return tx.Update(first)
}

// findFirstCompletion returns the earliest live completion of the occurrence at dueAt, or nil.
func findFirstCompletion(tx *changefeed.Tx, choreID uuid.UUID, dueAt domain.WallClock) (*database.ChoreCompletion, error) {
	var first database.ChoreCompletion
	result := tx.Scope().Where("chore_id = ? AND due_at = ? AND deleted_at IS NULL", choreID, dueAt).
		Order("done_at, advanced DESC").Limit(1).Find(&first)
	if result.Error != nil {
		return nil, fmt.Errorf("find the first completion of chore %s at %s: %w", choreID, dueAt, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	return &first, nil
}
