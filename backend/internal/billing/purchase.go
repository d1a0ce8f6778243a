package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

const (
	// Play sends this server no notifications, so a subscription is read daily, and more often from
	// renewalLeadTime before its expiry until refreshInterval after it.
	refreshInterval        = 24 * time.Hour
	renewalLeadTime        = time.Hour
	renewalRefreshInterval = 5 * time.Minute
	// expiredTokenLifetime is how long Play answers for a subscription that has expired.
	expiredTokenLifetime = 60 * 24 * time.Hour
)

// RecordPurchase verifies a purchase of userID with its store and stores the entitlement.
func (s *Service) RecordPurchase(ctx context.Context, userID uuid.UUID, input api.PurchaseInput) error {
	purchase, err := s.verifyPurchase(ctx, input.Store, input.Receipt)
	if err != nil {
		return err
	}
	if err := s.applyPurchase(ctx, userID, input.Store, purchase); err != nil {
		return err
	}
	if input.HomeID == nil || getProductKind(purchase.ProductID) != database.KindWholeHome {
		return nil
	}
	// The user has paid, so the purchase succeeds even if it cannot cover that home.
	return ignoreRefusals(s.SetCoverage(ctx, userID, *input.HomeID), domain.CodeAlreadyCovered, domain.CodeNotMember, domain.CodeNoEntitlement)
}

// ApplyAppStoreNotification follows a renewal, plan change, grace period or refund. It succeeds
// for a subscription of no known account, since the App Store would otherwise retry for days.
func (s *Service) ApplyAppStoreNotification(ctx context.Context, signedNotification string) error {
	if s.AppStore == nil {
		return newStoreOffError(database.SourceAppStore)
	}
	purchase, err := s.AppStore.VerifyNotification(ctx, signedNotification)
	if err != nil || purchase == nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	stored, err := findEntitlement(db, database.SourceAppStore, purchase.SubscriptionID)
	if err != nil {
		return err
	}
	ownerID, err := findOwnerID(db, stored, *purchase)
	if err != nil || ownerID == uuid.Nil || getProductKind(purchase.ProductID) == "" {
		return err
	}
	return s.applyPurchase(ctx, ownerID, database.SourceAppStore, *purchase)
}

// RefreshPlaySubscriptions follows renewals and refunds on Play, and retries acknowledgements.
func (s *Service) RefreshPlaySubscriptions(ctx context.Context) error {
	if s.PlayStore == nil {
		return nil
	}
	now := s.Clock.Now()
	var entitlements []database.Entitlement
	err := s.DB.WithContext(ctx).
		Where("source = ? AND NOT is_replaced AND expires_at > ?", database.SourcePlay, now.Add(-expiredTokenLifetime)).
		Where("verified_at <= ? OR (verified_at <= ? AND (is_unacknowledged OR expires_at BETWEEN ? AND ?))",
			now.Add(-refreshInterval), now.Add(-renewalRefreshInterval), now.Add(-refreshInterval), now.Add(renewalLeadTime)).
		Order("expires_at").Find(&entitlements).Error
	if err != nil {
		return fmt.Errorf("list the Play subscriptions to refresh: %w", err)
	}
	var failures []error
	for _, entitlement := range entitlements {
		if err := s.refreshPlaySubscription(ctx, entitlement); err != nil {
			failures = append(failures, fmt.Errorf("refresh a subscription of user %s: %w", entitlement.UserID, err))
		}
	}
	return errors.Join(failures...)
}

func (s *Service) refreshPlaySubscription(ctx context.Context, entitlement database.Entitlement) error {
	purchase, err := s.PlayStore.VerifyPurchase(ctx, entitlement.ExternalID)
	if domain.HasCode(err, domain.CodeInvalidPurchase) {
		// A wrong package name gives this answer too, so the entitlement is left to expire.
		return s.DB.WithContext(ctx).Model(&entitlement).Update("verified_at", s.Clock.Now()).Error
	}
	if err != nil {
		return err
	}
	return s.applyPurchase(ctx, entitlement.UserID, database.SourcePlay, purchase)
}

func (s *Service) verifyPurchase(ctx context.Context, store, receipt string) (domain.Purchase, error) {
	switch {
	case store == database.SourceAppStore && s.AppStore != nil:
		return s.AppStore.VerifyPurchase(ctx, receipt)
	case store == database.SourcePlay && s.PlayStore != nil:
		return s.PlayStore.VerifyPurchase(ctx, receipt)
	default:
		return domain.Purchase{}, newStoreOffError(store)
	}
}

// applyPurchase stores purchase, then ends the subscription that it replaces and acknowledges it.
func (s *Service) applyPurchase(ctx context.Context, userID uuid.UUID, store string, purchase domain.Purchase) error {
	if err := s.storeEntitlement(ctx, userID, store, purchase); err != nil {
		return err
	}
	if purchase.ReplacedSubscriptionID != "" {
		if err := s.endReplacedEntitlement(ctx, store, purchase.ReplacedSubscriptionID); err != nil {
			return err
		}
	}
	if purchase.NeedsAcknowledgement {
		if err := s.PlayStore.AcknowledgePurchase(ctx, purchase); err != nil {
			s.Logger.Warn("acknowledge a Play purchase; the refresh job will retry", "userId", userID, "error", err)
		}
	}
	return nil
}

func ignoreRefusals(err error, codes ...domain.ErrorCode) error {
	for _, code := range codes {
		if domain.HasCode(err, code) {
			return nil
		}
	}
	return err
}

func newStoreOffError(store string) error {
	return domain.NewError(domain.CodeUnavailable, "store %s is not configured on this server", store)
}
