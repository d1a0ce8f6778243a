package database

import (
	"time"

	"github.com/google/uuid"
)

// Row is a model that phones sync. Its JSON form is its schema in the OpenAPI file.
type Row interface {
	// GetID identifies the row among those of its type in its home.
	GetID() uuid.UUID
	GetVersion() int64
	// Stamp records the home and the version in which the row last changed.
	Stamp(homeID uuid.UUID, version int64)
	// AppendTo adds the row to its list in changes.
	AppendTo(changes *ChangeSet)
}

// OwnedRow is a Row that its owner or an admin may edit, delete and restore.
type OwnedRow interface {
	Row
	GetOwnerID() uuid.UUID
	IsDeleted() bool
	MarkDeleted(deletedAt time.Time, deletedBy uuid.UUID)
	MarkRestored()
}

// Record holds the columns that every synced row with a client id has.
type Record struct {
	ID        uuid.UUID  `json:"id"`
	HomeID    uuid.UUID  `json:"-"`
	Version   int64      `json:"-"`
	DeletedAt *time.Time `json:"deletedAt"`
}

// GetID implements Row.
func (r *Record) GetID() uuid.UUID { return r.ID }

// GetVersion implements Row.
func (r *Record) GetVersion() int64 { return r.Version }

// Stamp implements Row.
func (r *Record) Stamp(homeID uuid.UUID, version int64) { r.HomeID, r.Version = homeID, version }

// IsDeleted implements OwnedRow.
func (r *Record) IsDeleted() bool { return r.DeletedAt != nil }

// MarkDeleted implements OwnedRow.
func (r *Record) MarkDeleted(deletedAt time.Time, _ uuid.UUID) { r.DeletedAt = &deletedAt }

// MarkRestored implements OwnedRow.
func (r *Record) MarkRestored() { r.DeletedAt = nil }

// Creation says who created a row, and when.
type Creation struct {
	CreatedBy uuid.UUID `json:"createdBy"`
	CreatedAt time.Time `json:"createdAt"`
}

// GetOwnerID implements OwnedRow.
func (c *Creation) GetOwnerID() uuid.UUID { return c.CreatedBy }
