// Package media stores photos and serves them to the members who may see them.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hallway/backend/internal/access"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/ratelimit"
)

// MaxUploadBytes is the size of the largest file that may be uploaded as a photo.
const MaxUploadBytes = 10 << 20

// Size names one of the files that are stored for each photo.
type Size string

// The sizes of a photo.
const (
	SizeFull      Size = "full"
	SizeThumbnail Size = "thumbnail"
)

// FileStore keeps files by name. Open reports a missing file as fs.ErrNotExist; Remove accepts one.
type FileStore interface {
	Write(name string, content []byte) error
	Open(name string) (io.ReadCloser, error)
	Remove(name string) error
}

// Dependencies are what a Service is built from.
type Dependencies struct {
	DB      *gorm.DB
	Clock   domain.Clock
	Feed    *changefeed.Feed
	Files   FileStore
	Limiter *ratelimit.Limiter
	Limits  ratelimit.Limits
}

// Service implements the media routes and the cleanup job.
type Service struct {
	Dependencies
	converter *converter
}

// NewService returns a service with no conversion in progress.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, converter: newConverter()}
}

// Upload stores content as a photo of a home, or as an avatar if homeID is nil, and returns its ref.
func (s *Service) Upload(ctx context.Context, userID uuid.UUID, homeID *uuid.UUID, content []byte) (uuid.UUID, error) {
	if homeID != nil {
		if err := s.requireFullAccess(ctx, *homeID, userID); err != nil {
			return uuid.Nil, err
		}
	}
	counter := ratelimit.Counter{Name: "photos per user per day", Subject: userID.String(), Limit: s.Limits.PhotosPerUserPerDay, Window: 24 * time.Hour}
	if err := s.Limiter.Consume(ctx, counter); err != nil {
		return uuid.Nil, err
	}
	contentBySize, err := s.converter.convertUpload(ctx, content)
	if err != nil {
		return uuid.Nil, err
	}

	// The row comes first, so that the cleanup job finds the files of an upload that fails halfway.
	photo := database.Photo{Ref: uuid.New(), HomeID: homeID, UploadedBy: userID, IsAvatar: homeID == nil, CreatedAt: s.Clock.Now()}
	if err := s.insertPhoto(ctx, &photo); err != nil {
		return uuid.Nil, err
	}
	for size, encoded := range contentBySize {
		if err := s.Files.Write(getFileName(photo.Ref, size), encoded); err != nil {
			return uuid.Nil, fmt.Errorf("write photo %s in size %s: %w", photo.Ref, size, err)
		}
	}
	return photo.Ref, s.confirmUpload(ctx, photo.Ref)
}

// visibleCondition matches an avatar for its owner and for the current members of any home that
// lists the owner, and any other photo for the current members of its home.
const visibleCondition = `
(is_avatar AND uploaded_by = @viewer) OR EXISTS (
  SELECT FROM members viewer
  WHERE viewer.user_id = @viewer AND viewer.left_at IS NULL AND (
    viewer.home_id = photos.home_id
    OR photos.is_avatar AND viewer.home_id IN (SELECT home_id FROM members WHERE user_id = photos.uploaded_by)))`

// Open returns a photo as JPEG. One that the user may not see is reported as missing, so that refs
// cannot be probed.
func (s *Service) Open(ctx context.Context, userID, ref uuid.UUID, size Size) (io.ReadCloser, error) {
	err := s.DB.WithContext(ctx).Where("ref = ?", ref).Where(visibleCondition, map[string]any{"viewer": userID}).
		Take(&database.Photo{}).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, newNotFoundError(ref)
	}
	if err != nil {
		return nil, fmt.Errorf("find photo %s: %w", ref, err)
	}
	file, err := s.Files.Open(getFileName(ref, size))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, newNotFoundError(ref)
	}
	return file, err
}

func (s *Service) requireFullAccess(ctx context.Context, homeID, userID uuid.UUID) error {
	membership, err := database.LoadCurrentMembership(s.DB.WithContext(ctx), homeID, userID)
	if err != nil {
		return err
	}
	if !access.Compute(membership, s.Clock.Now()).IsActive() {
		return access.NewReadOnlyError(homeID, userID)
	}
	return nil
}

// insertPhoto locks the uploader, so that an account deletion either refuses the photo or removes it.
func (s *Service) insertPhoto(ctx context.Context, photo *database.Photo) error {
	return s.Feed.WriteAsUser(ctx, photo.UploadedBy, func(batch *changefeed.Batch, _ *database.User) error {
		if err := batch.DB.Create(photo).Error; err != nil {
			return fmt.Errorf("insert photo %s: %w", photo.Ref, err)
		}
		return nil
	})
}

// confirmUpload removes the files of a photo whose home or account was deleted while they were
// written. The lock waits for a removal that is in progress.
func (s *Service) confirmUpload(ctx context.Context, ref uuid.UUID) error {
	err := s.DB.WithContext(ctx).Clauses(clause.Locking{Strength: "KEY SHARE"}).Take(&database.Photo{}, "ref = ?", ref).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errors.Join(newNotFoundError(ref), s.removeFiles(ref))
	}
	return err
}

func (s *Service) removeFiles(ref uuid.UUID) error {
	return errors.Join(s.Files.Remove(getFileName(ref, SizeFull)), s.Files.Remove(getFileName(ref, SizeThumbnail)))
}

func getFileName(ref uuid.UUID, size Size) string {
	return fmt.Sprintf("%s-%s.jpg", ref, size)
}

func newNotFoundError(ref uuid.UUID) error {
	return domain.NewError(domain.CodeNotFound, "ref %s is not a photo that the caller may see", ref)
}
