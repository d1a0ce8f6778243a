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
		if err := tx.Update(completion); err != nil || !completion.Advanced || chore.IsDeleted() {
			return err
		}
		return reopenOccurrence(tx, chore, completion)
	})
}

func reopenOccurrence(tx *changefeed.Tx, chore *database.Chore, undone *database.ChoreCompletion) error {
	if siblings, err := listOccurrenceCompletions(tx, undone); err != nil || len(siblings) > 0 {
		return err
	}
	chore.Status, chore.DueAt = database.ChorePending, undone.DueAt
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
