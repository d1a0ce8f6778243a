package billing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// SetCoverage makes the Whole Home entitlement of userID cover homeID, and no other home.
func (s *Service) SetCoverage(ctx context.Context, userID, homeID uuid.UUID) error {
	return s.Feed.WriteAsUser(ctx, userID, func(batch *changefeed.Batch, _ *database.User) error {
		homes, err := batch.LockHomesOfUser(userID)
		if err != nil {
			return err
		}
		targetIndex := slices.IndexFunc(homes, func(tx *changefeed.Tx) bool { return tx.Home.ID == homeID })
		if targetIndex < 0 {
			return database.NewNotMemberError(homeID)
		}
		target := homes[targetIndex]
		if err := checkCoverage(target, userID); err != nil || target.Home.IsCoveredBy(userID) {
			return err
		}

		// The previous home goes first, since covered_by_user_id is unique.
		for _, tx := range homes {
			if tx.Home.IsCoveredBy(userID) {
				tx.Home.EndCoverage()
				if err := savePlan(tx); err != nil {
					return err
				}
			}
		}
		target.Home.PlanType, target.Home.CoveredByUserID = database.PlanWholeHome, &userID
		return savePlan(target)
	})
}

// checkCoverage refuses unless userID is a member with an active entitlement, and no other payer's
// coverage of the home is active.
func checkCoverage(tx *changefeed.Tx, userID uuid.UUID) error {
	membership, err := database.LoadCurrentMembership(tx.DB, tx.Home.ID, userID)
	if err != nil {
		return err
	}
	var activeCount int64
	err = tx.DB.Model(&database.Entitlement{}).
		Where("user_id = ? AND kind = ? AND expires_at > ?", userID, database.KindWholeHome, tx.Now).Count(&activeCount).Error
	if err != nil {
		return fmt.Errorf("count the Whole Home entitlements of user %s: %w", userID, err)
	}
	if activeCount == 0 {
		return domain.NewError(domain.CodeNoEntitlement, "user %s has no active Whole Home entitlement", userID)
	}
	isCovered := membership.CoverageExpiresAt != nil && membership.CoverageExpiresAt.After(tx.Now)
	if isCovered && !tx.Home.IsCoveredBy(userID) {
		return domain.NewError(domain.CodeAlreadyCovered, "user %s already covers home %s", tx.Home.CoveredByUserID, tx.Home.ID)
	}
	return nil
}

func savePlan(tx *changefeed.Tx) error {
	tx.RequireSync()
	return tx.Update(tx.Home)
}
