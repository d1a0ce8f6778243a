package media

import (
	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
)

// CancelPendingPhotos clears the pending flag of each row in a locked home that waits for an upload
// of userID, who is leaving and can no longer attach it.
func CancelPendingPhotos(tx *changefeed.Tx, userID uuid.UUID) error {
	err := updateRows(tx, tx.Scope().Where("receipt_pending AND receipt_pending_by = ?", userID),
		func(expense *database.Expense) { expense.SetReceiptPending(false, userID) })
	if err != nil {
		return err
	}
	return updateRows(tx, tx.Scope().Where("photo_pending AND done_by = ?", userID),
		func(completion *database.ChoreCompletion) { completion.PhotoPending = false })
}
