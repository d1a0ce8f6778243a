package database

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// The kinds of access. A trial has no Entitlement row.
const (
	KindTrial     = "trial"
	KindHousemate = "housemate"
	KindWholeHome = "wholeHome"
	KindStudent   = "student"
)

// The sources of an Entitlement.
const (
	SourceAppStore = "appStore"
	SourcePlay     = "play"
	SourceStudent  = "student"
)

// Entitlement is a verified subscription or university address.
type Entitlement struct {
	Source     string `gorm:"primaryKey"`
	ExternalID string `gorm:"primaryKey"`
	UserID     uuid.UUID
	Kind       string
	ProductID  *string
	ExpiresAt  time.Time
	// WillRenew is set while the store is expected to extend this kind of access past ExpiresAt.
	WillRenew bool
	// PeriodStartedAt, then VerifiedAt, order a store's reports about the subscription.
	PeriodStartedAt time.Time
	VerifiedAt      time.Time
	// IsReplaced is set once a plan change has ended the subscription for good.
	IsReplaced       bool
	IsUnacknowledged bool
}

// SaveEntitlement inserts or overwrites entitlement. It stores nothing and returns false if the
// row belongs to another user and expires after transferCutoff.
func SaveEntitlement(db *gorm.DB, entitlement *Entitlement, transferCutoff time.Time) (bool, error) {
	isAvailable := gorm.Expr("entitlements.user_id = excluded.user_id OR entitlements.expires_at <= ?", transferCutoff)
	saved := db.Clauses(clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{isAvailable}}}).Create(entitlement)
	if saved.Error != nil {
		return false, fmt.Errorf("save an entitlement of user %s: %w", entitlement.UserID, saved.Error)
	}
	return saved.RowsAffected == 1, nil
}

// AppStoreRefund is a billing period that the App Store revoked.
type AppStoreRefund struct {
	SubscriptionID  string    `gorm:"primaryKey"`
	PeriodStartedAt time.Time `gorm:"primaryKey"`
	// ExpiresAt is the end of access after the refund.
	ExpiresAt  time.Time
	ReportedAt time.Time
}
