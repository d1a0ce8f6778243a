package database

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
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

// LoadUser returns an account, deleted or not.
func LoadUser(db *gorm.DB, userID uuid.UUID) (*User, error) {
	var user User
	if err := db.Take(&user, "id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("load user %s: %w", userID, err)
	}
	return &user, nil
}

// Session is one signed-in device.
type Session struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	ExpiresAt    time.Time
	PushToken    *string
	PushPlatform *string
}

// ClearPushToken removes token from the session that has it, if any.
func ClearPushToken(db *gorm.DB, token string) error {
	return db.Exec("UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE push_token = ?", token).Error
}

// AppleIdentity is an Apple sign-in of an account.
type AppleIdentity struct {
	Subject      string `gorm:"primaryKey"`
	UserID       uuid.UUID
	RefreshToken *string
}

// AppleNonce is a nonce that no Apple sign-in has used yet.
type AppleNonce struct {
	Nonce     string `gorm:"primaryKey"`
	ExpiresAt time.Time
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
