package expense

import (
	"slices"

	"github.com/google/uuid"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// validateCost checks that the payer and participants are current or former members, that the
// shares sum to the amount, and that an equal split gives the remainder in join order.
func validateCost(members database.Members, cost database.Cost) error {
	if _, err := members.Require("payerId", cost.PayerID); err != nil {
		return err
	}
	seen := map[uuid.UUID]bool{}
	for _, share := range cost.Shares {
		if _, err := members.Require("shares", share.UserID); err != nil {
			return err
		}
		if seen[share.UserID] {
			return domain.NewFieldError("shares", "shares lists user %s twice", share.UserID)
		}
		seen[share.UserID] = true
	}
	if totalMinor := domain.SumShares(cost.Shares); totalMinor != cost.AmountMinor {
		return domain.NewFieldError("shares", "shares sum to %d, but amountMinor is %d", totalMinor, cost.AmountMinor)
	}
	if cost.SplitMode != database.SplitEqual {
		return nil
	}
	for _, expected := range computeEqualShares(members, cost) {
		if !slices.Contains(cost.Shares, expected) {
			return domain.NewFieldError("shares", "an equal split of %d gives user %s a shareMinor of %d",
				cost.AmountMinor, expected.UserID, expected.ShareMinor)
		}
	}
	return nil
}

// computeEqualShares divides the amount of cost among those of members who take part in it.
func computeEqualShares(members database.Members, cost database.Cost) []domain.Share {
	var participantIDs []uuid.UUID
	for _, member := range members {
		if slices.ContainsFunc(cost.Shares, func(share domain.Share) bool { return share.UserID == member.UserID }) {
			participantIDs = append(participantIDs, member.UserID)
		}
	}
	return domain.SplitEqually(cost.AmountMinor, participantIDs)
}

// costPatch holds the fields that the patches of an expense and of a series have in common.
type costPatch struct {
	title       *string
	amountMinor *int64
	payerID     *uuid.UUID
	category    *string
	splitMode   *string
	shares      *[]domain.Share
}

func applyCostPatch(members database.Members, cost *database.Cost, patch costPatch) error {
	hasShares := patch.shares != nil
	if (patch.amountMinor != nil) != hasShares || (patch.splitMode != nil) != hasShares {
		return domain.NewFieldError("shares", "amountMinor, splitMode and shares must be sent together")
	}
	domain.ApplyField(&cost.Title, patch.title)
	domain.ApplyField(&cost.AmountMinor, patch.amountMinor)
	domain.ApplyField(&cost.PayerID, patch.payerID)
	domain.ApplyField(&cost.Category, patch.category)
	domain.ApplyField(&cost.SplitMode, patch.splitMode)
	domain.ApplyField(&cost.Shares, patch.shares)
	if !hasShares && patch.payerID == nil {
		return nil
	}
	return validateCost(members, *cost)
}
