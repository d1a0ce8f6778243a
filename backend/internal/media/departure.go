package media

import (
	"errors"
	"fmt"

	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
)

// CancelPendingPhotos clears the pending flag of each row in a locked home that waits for an upload
// of userID, who is leaving and can no longer attach it.
func CancelPendingPhotos(tx *changefeed.Tx, userID uuid.UUID) error {
	var expenses []*database.Expense
	var completions []*database.ChoreCompletion
	err := errors.Join(
		tx.Scope().Find(&expenses, "receipt_pending AND receipt_pending_by = ?", userID).Error,
		tx.Scope().Find(&completions, "photo_pending AND done_by = ?", userID).Error)
	if err != nil {
		return fmt.Errorf("list the rows with pending photos of user %s: %w", userID, err)
	}
	for _, expense := range expenses {
		expense.SetReceiptPending(false, userID)
		if err := tx.Update(expense); err != nil {
			return err
		}
	}
	for _, completion := range completions {
		completion.PhotoPending = false
		if err := tx.Update(completion); err != nil {
			return err
		}
	}
	return nil
}
