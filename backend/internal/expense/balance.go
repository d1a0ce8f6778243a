package expense

import (
	"fmt"

	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// LoadNetBalances returns the net of each current and former member of a locked home, in minor
// units. A positive net means that the member is owed money.
func LoadNetBalances(tx *changefeed.Tx) (map[uuid.UUID]int64, error) {
	var rows []database.Expense
	err := tx.Scope().Select("payer_id", "amount_minor", "shares").Find(&rows, "deleted_at IS NULL").Error
	if err != nil {
		return nil, fmt.Errorf("list the expenses of home %s: %w", tx.Home.ID, err)
	}
	expenses := make([]domain.Expense, len(rows))
	for index, row := range rows {
		expenses[index] = domain.Expense{PayerID: row.PayerID, AmountMinor: row.AmountMinor, Shares: row.Shares}
	}

	var settlements []domain.Settlement
	if err := tx.Scope().Model(&database.Settlement{}).Find(&settlements, "deleted_at IS NULL").Error; err != nil {
		return nil, fmt.Errorf("list the settlements of home %s: %w", tx.Home.ID, err)
	}
	return domain.ComputeNetBalances(expenses, settlements), nil
}
