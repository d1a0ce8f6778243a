package apitest

import (
	"maps"

	"github.com/google/uuid"

	"hallway/backend/internal/domain"
)

// NewExpense returns the input of an expense that is split equally among participants, who must be
// in join order.
func NewExpense(payer *User, amountMinor int64, participants ...*User) Object {
	return Merge(NewEqualSplit(amountMinor, participants...),
		Object{"id": uuid.New(), "title": "Groceries", "payerId": payer.ID, "category": "groceries", "date": "2027-01-12"})
}

// NewEqualSplit returns the three fields of a split among participants, who must be in join order.
func NewEqualSplit(amountMinor int64, participants ...*User) Object {
	return Object{"amountMinor": amountMinor, "splitMode": "equal", "shares": domain.SplitEqually(amountMinor, GetIDs(participants...))}
}

// NewSettlement returns the input of a settlement.
func NewSettlement(sender, recipient *User, amountMinor int64) Object {
	return Object{"id": uuid.New(), "fromUserId": sender.ID, "toUserId": recipient.ID, "amountMinor": amountMinor}
}

// GetNetBalances returns the nets that a phone computes from the synced rows of a home, without those that are zero.
func (c *Client) GetNetBalances(home *Home) map[uuid.UUID]int64 {
	c.server.t.Helper()
	rows := c.Sync(home)
	var expenses []domain.Expense
	for _, row := range rows.Expenses {
		if !row.IsDeleted() {
			expenses = append(expenses, domain.Expense{PayerID: row.PayerID, AmountMinor: row.AmountMinor, Shares: row.Shares})
		}
	}
	var settlements []domain.Settlement
	for _, row := range rows.Settlements {
		if !row.IsDeleted() {
			settlements = append(settlements, domain.Settlement{FromUserID: row.FromUserID, ToUserID: row.ToUserID, AmountMinor: row.AmountMinor})
		}
	}
	nets := domain.ComputeNetBalances(expenses, settlements)
	maps.DeleteFunc(nets, func(_ uuid.UUID, netMinor int64) bool { return netMinor == 0 })
	return nets
}
