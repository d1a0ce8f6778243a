package chore

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// UndoCompletion deletes a completion, and reopens its occurrence unless another completion of it remains.
func (s *Service) UndoCompletion(ctx context.Context, actor changefeed.Actor, choreID, completionID uuid.UUID) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.AnyMember, func(tx *changefeed.Tx) error {
		chore, completion, err := findCompletion(tx, choreID, completionID)
		if err != nil || completion == nil {
			return err
		}
		if err := tx.RequireDeletePermission(completion.DoneBy); err != nil || completion.IsDeleted() {
			return err
		}
		if err := requireLatestCompletion(tx, completion); err != nil {
			return err
		}
		completion.MarkDeleted(tx.Now, tx.UserID)
		if err := tx.Update(completion); err != nil || !completion.Advanced {
			return err
		}
		remaining, err := findFirstCompletion(tx, choreID, completion.DueAt)
		if err != nil {
			return err
		}
		if remaining == nil {
			return reopenOccurrence(tx, chore, completion)
		}
		remaining.Advanced, remaining.AssigneeID = true, completion.AssigneeID
		return tx.Update(remaining)
	})
}

func reopenOccurrence(tx *changefeed.Tx, chore *database.Chore, undone *database.ChoreCompletion) error {
	if chore.IsDeleted() {
		return nil
	}
	// Finishing a chore moves neither its date nor its turn, and both may have been edited meanwhile.
	if chore.Status == database.ChoreCompleted {
		chore.Status = database.ChorePending
		return tx.Update(chore)
	}
	chore.DueAt = undone.DueAt
	if undone.AssigneeID != nil {
		if rotationIndex := slices.Index(chore.Rotation, *undone.AssigneeID); rotationIndex >= 0 {
			chore.AssignTurn(rotationIndex, nil)
		}
	}
	return tx.Update(chore)
}

// requireLatestCompletion orders completions by doneAt, and those of one instant by dueAt.
func requireLatestCompletion(tx *changefeed.Tx, completion *database.ChoreCompletion) error {
	var laterCount int64
	err := tx.Scope().Model(&database.ChoreCompletion{}).
		Where("chore_id = ? AND due_at <> ? AND advanced AND deleted_at IS NULL", completion.ChoreID, completion.DueAt).
		Where("(done_at, due_at) > (?, ?)", completion.DoneAt, completion.DueAt).Count(&laterCount).Error
	if err != nil {
		return fmt.Errorf("count the completions after %s: %w", completion.ID, err)
	}
	if laterCount > 0 {
		return domain.NewError(domain.CodeNotLatestCompletion, "another occurrence of chore %s was completed after completion %s",
			completion.ChoreID, completion.ID)
	}
	return nil
}
