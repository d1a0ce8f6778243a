// Package media stores photos and serves them to the members who may see them.
package media

import (
	"io"

	"gorm.io/gorm"

	"hallway/backend/internal/domain"
)

// FileStore keeps files by name. Open reports a missing file as fs.ErrNotExist; Remove accepts one.
type FileStore interface {
	Write(name string, content []byte) error
	Open(name string) (io.ReadCloser, error)
	Remove(name string) error
}

// Service implements the media routes.
type Service struct {
	DB    *gorm.DB
	Clock domain.Clock
	Files FileStore
}
