package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
)

// DetachUserPhotos clears every reference in a locked home to a photo that the user uploaded, and
// takes those photos out of the home, so that nobody can read or attach them again.
func DetachUserPhotos(tx *changefeed.Tx, userID uuid.UUID) error {
	refs := tx.Scope().Model(&database.Photo{}).Select("ref").Where("uploaded_by = ?", userID)
	err := updateRows(tx, tx.Scope().Where("receipt_ref IN (?)", refs),
		func(expense *database.Expense) { expense.ReceiptRef = nil })
	if err != nil {
		return err
	}
	err = updateRows(tx, tx.Scope().Where("photo_ref IN (?)", refs),
		func(completion *database.ChoreCompletion) { completion.PhotoRef = nil })
	if err != nil {
		return err
	}
	if err := tx.Scope().Model(&database.Photo{}).Where("uploaded_by = ?", userID).Update("home_id", nil).Error; err != nil {
		return fmt.Errorf("detach the photos of user %s: %w", userID, err)
	}
	return nil
}

// DeleteUserPhotos removes the rows and files of a user's photos that no row references. Account
// deletion calls it after it has committed DetachUserPhotos and cleared the avatar.
func (s *Service) DeleteUserPhotos(ctx context.Context, userID uuid.UUID) error {
	return s.deletePhotos(ctx, "uploaded_by = ?", userID)
}
