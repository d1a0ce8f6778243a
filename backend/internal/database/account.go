package database

import (
	"time"

	"github.com/google/uuid"
)

// User is an account.
type User struct {
	ID             uuid.UUID  `json:"id"`
	DisplayName    string     `json:"displayName"`
	Email          *string    `json:"email"`
	AvatarRef      *uuid.UUID `json:"avatarRef"`
	CreatedAt      time.Time  `json:"createdAt"`
	TrialStartedAt time.Time  `json:"trialStartedAt"`
	DeletedAt      *time.Time `json:"-"`
}

// Session is one signed-in device.
type Session struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	ExpiresAt    time.Time
	PushToken    *string
	PushPlatform *string
}

// VerificationCode is the latest mailed code for one purpose and subject.
type VerificationCode struct {
	SubjectHash  []byte `gorm:"primaryKey"`
	UserID       *uuid.UUID
	Email        string
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// The kinds of access. A trial has no Entitlement row.
const (
	KindTrial     = "trial"
	KindHousemate = "housemate"
	KindWholeHome = "wholeHome"
	KindStudent   = "student"
)

// Entitlement is a verified subscription or university address.
type Entitlement struct {
	Source     string `gorm:"primaryKey"`
	ExternalID string `gorm:"primaryKey"`
	UserID     uuid.UUID
	Kind       string
	ProductID  *string
	ExpiresAt  time.Time
	VerifiedAt time.Time
}
