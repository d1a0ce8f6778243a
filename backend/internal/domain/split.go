package domain

import "github.com/google/uuid"

// Share is one participant's part of an expense.
type Share struct {
	UserID     uuid.UUID `json:"userId"`
	ShareMinor int64     `json:"shareMinor"`
}

// SplitEqually divides amountMinor among participantIDs, which must be in join order: the
// remainder goes to the first participants, one minor unit each.
func SplitEqually(amountMinor int64, participantIDs []uuid.UUID) []Share {
	participantCount := int64(len(participantIDs))
	shares := make([]Share, participantCount)
	for index, userID := range participantIDs {
		shares[index] = Share{UserID: userID, ShareMinor: amountMinor / participantCount}
		if int64(index) < amountMinor%participantCount {
			shares[index].ShareMinor++
		}
	}
	return shares
}

// SumShares returns the total of shares in minor units.
func SumShares(shares []Share) int64 {
	var totalMinor int64
	for _, share := range shares {
		totalMinor += share.ShareMinor
	}
	return totalMinor
}
