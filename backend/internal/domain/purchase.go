package domain

import (
	"time"

	"github.com/google/uuid"
)

// Purchase is the state of a subscription as its store reported it.
type Purchase struct {
	// SubscriptionID is constant across renewals: the App Store's original transaction id, or
	// Play's purchase token.
	SubscriptionID string
	// ReplacedSubscriptionID names the subscription that a plan change ended, if any.
	ReplacedSubscriptionID string
	ProductID              string
	// UserID is the account that the app named when buying, or uuid.Nil if the store has none.
	UserID uuid.UUID
	// PeriodStartedAt is the start of the billing period that the report describes. It is zero
	// for a store that always reports the current period.
	PeriodStartedAt time.Time
	// ExpiresAt is the end of access, including any grace period.
	ExpiresAt time.Time
	// IsRevoked is set if the store withdrew access, as it does after a refund.
	IsRevoked bool
	// NextProductID is the product that the subscription renews as, or "" once it is cancelled. It
	// is nil if the report does not say.
	NextProductID *string
	// ReportedAt orders two reports of one billing period.
	ReportedAt time.Time
	// NeedsAcknowledgement is set while the store waits for confirmation that access was granted.
	NeedsAcknowledgement bool
}
