package chore

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// RemoveMember takes a departing member out of every chore and deletes their absences.
func RemoveMember(tx *changefeed.Tx, userID uuid.UUID) error {
	var chores []*database.Chore
	err := tx.Scope().Where("deleted_at IS NULL").
		Where("assignee_id = ? OR rotation @> to_jsonb(?::text)", userID, userID.String()).Find(&chores).Error
	if err != nil {
		return fmt.Errorf("list the chores of user %s: %w", userID, err)
	}
	absences, err := database.ListAbsences(tx.DB, tx.Home.ID)
	if err != nil {
		return err
	}
	for _, chore := range chores {
		wasAssignee := chore.IsAssignedTo(userID)
		unassignMember(chore, userID)
		if wasAssignee {
			chore.AssignTurn(chore.RotationIndex, absences)
		}
		if err := tx.Update(chore); err != nil {
			return err
		}
	}
	return deleteAbsences(tx, userID)
}

// resolveAssignment checks the assignee or rotation of chore and drops former members, since a
// queued write may name one who has left since.
func resolveAssignment(tx *changefeed.Tx, chore *database.Chore) error {
	if chore.RotationIndex >= max(len(chore.Rotation), 1) {
		return domain.NewFieldError("rotationIndex", "rotationIndex %d is out of range for a rotation of length %d",
			chore.RotationIndex, len(chore.Rotation))
	}
	field, userIDs := "rotation", slices.Clone(chore.Rotation)
	if len(chore.Rotation) > 0 {
		chore.AssignTurn(chore.RotationIndex, nil)
	} else {
		chore.Rotation = []uuid.UUID{}
		if chore.AssigneeID == nil {
			return nil
		}
		field, userIDs = "assigneeId", []uuid.UUID{*chore.AssigneeID}
	}

	members, err := tx.ListMembers()
	if err != nil {
		return err
	}
	for _, userID := range userIDs {
		member, err := members.Require(field, userID)
		if err != nil {
			return err
		}
		if member.LeftAt != nil {
			unassignMember(chore, userID)
		}
	}
	return nil
}

// unassignMember removes userID, who must be the assignee or in the rotation, from chore.
func unassignMember(chore *database.Chore, userID uuid.UUID) {
	rotation, rotationIndex := domain.RemoveFromRotation(chore.Rotation, chore.RotationIndex, userID)
	chore.Rotation, chore.RotationIndex, chore.AssigneeID = rotation, 0, nil
	chore.AssignTurn(rotationIndex, nil)
}
