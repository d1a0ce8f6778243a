package database

import (
	"time"

	"github.com/google/uuid"
)

// Announcement is a post to the whole home.
type Announcement struct {
	Record
	AuthorID  uuid.UUID  `json:"authorId"`
	Body      string     `json:"body"`
	Pinned    bool       `json:"pinned"`
	CreatedAt time.Time  `json:"createdAt"`
	EditedAt  *time.Time `json:"editedAt"`
}

// GetOwnerID implements OwnedRow.
func (a *Announcement) GetOwnerID() uuid.UUID { return a.AuthorID }

// AppendTo implements Row.
func (a *Announcement) AppendTo(changes *ChangeSet) {
	changes.Announcements = append(changes.Announcements, a)
}

// PushDelivery is an announcement that one device has yet to be notified of.
type PushDelivery struct {
	AnnouncementID uuid.UUID `gorm:"primaryKey"`
	SessionID      uuid.UUID `gorm:"primaryKey"`
	AttemptCount   int
	NextAttemptAt  time.Time
}
