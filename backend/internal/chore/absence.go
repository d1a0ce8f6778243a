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

// CreateAbsence records that a member is away, and passes on their turns in that range.
func (s *Service) CreateAbsence(ctx context.Context, actor changefeed.Actor, input api.AbsenceInput) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.FullAccess, func(tx *changefeed.Tx) error {
		if input.EndDate < input.StartDate {
			return domain.NewFieldError("endDate", "endDate %s precedes startDate %s", input.EndDate, input.StartDate)
		}
		if err := tx.RequireOwnerOrAdmin(input.UserID); err != nil {
			return err
		}
		members, err := tx.ListMembers()
		if err != nil {
			return err
		}
		// Leaving deletes a member's absences, so one that arrives afterwards is dropped too.
		if member, err := members.Require("userId", input.UserID); err != nil || member.LeftAt != nil {
			return err
		}
		absence := &database.Absence{
			Record:    database.Record{ID: input.ID},
			Creation:  tx.NewCreation(),
			UserID:    input.UserID,
			StartDate: input.StartDate,
			EndDate:   input.EndDate,
		}
		if err := passTurnsDuring(tx, absence); err != nil {
			return err
		}
		return changefeed.Insert(tx, absence)
	})
}

// DeleteAbsence removes an absence. Turns that were passed on stay passed on.
func (s *Service) DeleteAbsence(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Delete[database.Absence](ctx, s.Feed, actor, id)
}

// RestoreAbsence undoes a delete, and passes on turns as CreateAbsence does.
func (s *Service) RestoreAbsence(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Restore(ctx, s.Feed, actor, id, passTurnsDuring)
}

// passTurnsDuring reassigns the turns that fall in absence, which is about to be stored or restored.
func passTurnsDuring(tx *changefeed.Tx, absence *database.Absence) error {
	var chores []*database.Chore
	err := tx.Scope().Where("deleted_at IS NULL AND status = ? AND rotation <> '[]'", database.ChorePending).
		Where("assignee_id = ? AND due_at::date BETWEEN ? AND ?", absence.UserID, absence.StartDate, absence.EndDate).
		Find(&chores).Error
	if err != nil {
		return fmt.Errorf("list the turns of user %s: %w", absence.UserID, err)
	}
	absences, err := database.ListAbsences(tx.DB, tx.Home.ID)
	if err != nil {
		return err
	}
	absences = append(absences, domain.Absence{UserID: absence.UserID, StartDate: absence.StartDate, EndDate: absence.EndDate})
	for _, chore := range chores {
		chore.AssignTurn(chore.RotationIndex, absences)
		if err := tx.Update(chore); err != nil {
			return err
		}
	}
	return nil
}

func deleteAbsences(tx *changefeed.Tx, userID uuid.UUID) error {
	var absences []*database.Absence
	if err := tx.Scope().Find(&absences, "user_id = ? AND deleted_at IS NULL", userID).Error; err != nil {
		return fmt.Errorf("list the absences of user %s: %w", userID, err)
	}
	for _, absence := range absences {
		absence.MarkDeleted(tx.Now, userID)
		if err := tx.Update(absence); err != nil {
			return err
		}
	}
	return nil
}
