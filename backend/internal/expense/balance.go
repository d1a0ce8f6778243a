package expense

import (
	"fmt"

	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// shareTotalsQuery returns what each payer has paid for each participant, so that the number of
// result rows does not grow with the number of expenses.
const shareTotalsQuery = `
SELECT payer_id, share."userId"::uuid AS user_id, sum(share."shareMinor")::bigint AS share_minor
FROM expenses, jsonb_to_recordset(shares) AS share ("userId" text, "shareMinor" bigint)
WHERE home_id = ? AND deleted_at IS NULL
GROUP BY payer_id, share."userId"`

// LoadNetBalances returns the net of each current and former member of a locked home, in minor
// units. A positive net means that the member is owed money.
func LoadNetBalances(tx *changefeed.Tx) (map[uuid.UUID]int64, error) {
	var totals []struct {
		PayerID uuid.UUID
		domain.Share
	}
	if err := tx.DB.Raw(shareTotalsQuery, tx.Home.ID).Scan(&totals).Error; err != nil {
		return nil, fmt.Errorf("sum the expenses of home %s: %w", tx.Home.ID, err)
	}
	expenses := make([]domain.Expense, len(totals))
	for index, total := range totals {
		expenses[index] = domain.Expense{PayerID: total.PayerID, AmountMinor: total.ShareMinor, Shares: []domain.Share{total.Share}}
	}

	var settlements []domain.Settlement
	if err := tx.Scope().Model(&database.Settlement{}).Find(&settlements, "deleted_at IS NULL").Error; err != nil {
		return nil, fmt.Errorf("list the settlements of home %s: %w", tx.Home.ID, err)
	}
	return domain.ComputeNetBalances(expenses, settlements), nil
}
