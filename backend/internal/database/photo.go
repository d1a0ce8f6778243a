package database

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hallway/backend/internal/domain"
)

// Photo is a stored image. HomeID is nil for an avatar and after its home is deleted.
type Photo struct {
	Ref        uuid.UUID `gorm:"primaryKey"`
	HomeID     *uuid.UUID
	UploadedBy uuid.UUID
	IsAvatar   bool
	CreatedAt  time.Time
}

// RequireHomePhoto refuses unless ref is nil or a photo of the home.
func RequireHomePhoto(db *gorm.DB, homeID uuid.UUID, ref *uuid.UUID) error {
	return requirePhoto(db.Where("home_id = ?", homeID), ref)
}

// RequireAvatar refuses unless ref is nil or an avatar that the user uploaded.
func RequireAvatar(db *gorm.DB, userID uuid.UUID, ref *uuid.UUID) error {
	return requirePhoto(db.Where("is_avatar AND uploaded_by = ?", userID), ref)
}

// requirePhoto locks the photo, so that the cleanup job cannot remove it before the commit.
func requirePhoto(candidates *gorm.DB, ref *uuid.UUID) error {
	if ref == nil {
		return nil
	}
	var photos []Photo
	if err := candidates.Clauses(clause.Locking{Strength: "KEY SHARE"}).Find(&photos, "ref = ?", ref).Error; err != nil {
		return fmt.Errorf("find photo %s: %w", ref, err)
	}
	if len(photos) == 0 {
		return domain.NewError(domain.CodePhotoNotFound, "ref %s is not a photo that was uploaded for this use", ref)
	}
	return nil
}
