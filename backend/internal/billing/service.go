// Package billing turns purchases that a store confirmed into entitlements, and assigns Whole
// Home coverage.
package billing

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"hallway/backend/api"
	"hallway/backend/internal/access"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// AppStore verifies what Apple signed.
type AppStore interface {
	VerifyPurchase(ctx context.Context, signedTransaction string) (domain.Purchase, error)
	// VerifyNotification returns nil for a notification that concerns no subscription.
	VerifyNotification(ctx context.Context, signedNotification string) (*domain.Purchase, error)
}

// PlayStore reads and acknowledges Google Play subscriptions.
type PlayStore interface {
	VerifyPurchase(ctx context.Context, purchaseToken string) (domain.Purchase, error)
	AcknowledgePurchase(ctx context.Context, purchase domain.Purchase) error
}

// Service implements the membership routes. A store that is not configured is nil.
type Service struct {
	DB        *gorm.DB
	Clock     domain.Clock
	Logger    *slog.Logger
	Feed      *changefeed.Feed
	AppStore  AppStore
	PlayStore PlayStore
}

const lapsedHomesQuery = `
SELECT homes.id FROM members JOIN homes ON homes.id = members.home_id
WHERE members.user_id = ? AND members.left_at IS NULL AND homes.covered_by_user_id IS NOT NULL
  AND NOT EXISTS (SELECT FROM entitlements WHERE user_id = homes.covered_by_user_id AND kind = 'wholeHome' AND expires_at > ?)`

// GetMembership returns the entitlements of a user, the latest expiry first, and then the trial.
func (s *Service) GetMembership(ctx context.Context, userID uuid.UUID) (api.Membership, error) {
	db := s.DB.WithContext(ctx)
	user, err := database.LoadUser(db, userID)
	if err != nil {
		return api.Membership{}, err
	}
	var entitlements []database.Entitlement
	if err := db.Order("expires_at DESC").Find(&entitlements, "user_id = ?", userID).Error; err != nil {
		return api.Membership{}, fmt.Errorf("list the entitlements of user %s: %w", userID, err)
	}
	var coveredHomeID *uuid.UUID
	if err := db.Raw("SELECT (SELECT id FROM homes WHERE covered_by_user_id = ?)", userID).Row().Scan(&coveredHomeID); err != nil {
		return api.Membership{}, fmt.Errorf("find the home that user %s covers: %w", userID, err)
	}

	membership := api.Membership{CheckedAt: s.Clock.Now(), CoveredHomeID: toNullable(coveredHomeID)}
	if err := db.Raw(lapsedHomesQuery, userID, membership.CheckedAt).Scan(&membership.LapsedHomeIds).Error; err != nil {
		return api.Membership{}, fmt.Errorf("list the homes of user %s with lapsed coverage: %w", userID, err)
	}
	trial := database.Entitlement{Kind: database.KindTrial, Source: database.KindTrial, ExpiresAt: user.TrialStartedAt.Add(access.TrialDuration)}
	for _, entitlement := range append(entitlements, trial) {
		membership.Entitlements = append(membership.Entitlements, toAPIEntitlement(entitlement))
	}
	return membership, nil
}

func toAPIEntitlement(entitlement database.Entitlement) api.Entitlement {
	converted := api.Entitlement{
		Kind:      entitlement.Kind,
		Source:    api.EntitlementSource(entitlement.Source),
		ProductID: toNullable(entitlement.ProductID),
		ExpiresAt: entitlement.ExpiresAt,
	}
	if isSubscription := entitlement.ProductID != nil; isSubscription {
		converted.WillRenew = &entitlement.WillRenew
	}
	return converted
}

func toNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(*value)
}
