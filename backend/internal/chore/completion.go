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
			err = copyFirstCompletion(tx, completion)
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

// copyFirstCompletion lets a further completion reopen its occurrence if it is the last to be undone.
func copyFirstCompletion(tx *changefeed.Tx, completion *database.ChoreCompletion) error {
	siblings, err := listOccurrenceCompletions(tx, completion)
	if len(siblings) > 0 {
		completion.Advanced, completion.AssigneeID = siblings[0].Advanced, siblings[0].AssigneeID
	}
	return err
}

// listOccurrenceCompletions returns the live completions of the occurrence of completion, oldest first.
func listOccurrenceCompletions(tx *changefeed.Tx, completion *database.ChoreCompletion) ([]database.ChoreCompletion, error) {
	var completions []database.ChoreCompletion
	err := tx.Scope().Where("chore_id = ? AND due_at = ? AND deleted_at IS NULL", completion.ChoreID, completion.DueAt).
		Order("done_at").Find(&completions).Error
	if err != nil {
		return nil, fmt.Errorf("list the completions of chore %s at %s: %w", completion.ChoreID, completion.DueAt, err)
	}
	return completions, nil
}
