package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hallway/backend/internal/database"
)

// unreferencedLifetime is how long an upload waits for the queued write that attaches it.
const unreferencedLifetime = 7 * 24 * time.Hour

// unreferencedCondition counts deleted rows as references, since they can be restored.
const unreferencedCondition = `
NOT EXISTS (SELECT FROM expenses WHERE receipt_ref = photos.ref)
AND NOT EXISTS (SELECT FROM chore_completions WHERE photo_ref = photos.ref)
AND NOT EXISTS (SELECT FROM users WHERE avatar_ref = photos.ref)`

// DeleteUnreferenced removes the photos that no row references, once they are older than
// unreferencedLifetime or their home is deleted. A photo that it finds in use is not checked again
// until a row drops a reference to it, on which a trigger sets is_cleanup_candidate.
func (s *Service) DeleteUnreferenced(ctx context.Context) error {
	const condition = "(is_cleanup_candidate AND created_at < ?) OR (home_id IS NULL AND NOT is_avatar)"
	return s.deletePhotos(ctx, condition, s.Clock.Now().Add(-unreferencedLifetime))
}

// deletePhotos removes the unreferenced photos that match condition. One that fails does not stop the others.
func (s *Service) deletePhotos(ctx context.Context, condition string, argument any) error {
	var refs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&database.Photo{}).Where(condition, argument).Pluck("ref", &refs).Error
	if err != nil {
		return fmt.Errorf("list the photos to check: %w", err)
	}
	var failures []error
	for _, ref := range refs {
		if err := s.deleteIfUnreferenced(ctx, ref); err != nil {
			failures = append(failures, fmt.Errorf("delete photo %s: %w", ref, err))
		}
	}
	return errors.Join(failures...)
}

// deleteIfUnreferenced commits only once the files are gone, so that the next run retries a failure.
func (s *Service) deleteIfUnreferenced(ctx context.Context, ref uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		// The lock waits for a write that is attaching or dropping the photo. Only a statement that
		// starts afterwards sees that write's result.
		if err := db.Clauses(clause.Locking{Strength: "UPDATE"}).Find(&database.Photo{}, "ref = ?", ref).Error; err != nil {
			return err
		}
		result := db.Where(unreferencedCondition).Delete(&database.Photo{Ref: ref})
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return db.Model(&database.Photo{Ref: ref}).Update("is_cleanup_candidate", false).Error
		}
		return s.removeFiles(ref)
	})
}
