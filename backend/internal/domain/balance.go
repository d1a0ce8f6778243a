package domain

import "github.com/google/uuid"

// Expense is the part of an expense that affects balances.
type Expense struct {
	PayerID     uuid.UUID
	AmountMinor int64
	Shares      []Share
}

// Settlement is a payment from one member to another.
type Settlement struct {
	FromUserID  uuid.UUID
	ToUserID    uuid.UUID
	AmountMinor int64
}

// ComputeNetBalances returns paid - shares + sent - received for each user, in minor units.
// A positive net means that the user is owed money.
func ComputeNetBalances(expenses []Expense, settlements []Settlement) map[uuid.UUID]int64 {
	nets := make(map[uuid.UUID]int64)
	for _, expense := range expenses {
		nets[expense.PayerID] += expense.AmountMinor
		for _, share := range expense.Shares {
			nets[share.UserID] -= share.ShareMinor
		}
	}
	for _, settlement := range settlements {
		nets[settlement.FromUserID] += settlement.AmountMinor
		nets[settlement.ToUserID] -= settlement.AmountMinor
	}
	return nets
}
