package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

const (
	// Play sends this server no notifications, so a subscription is read daily, and in every run from
	// renewalLeadTime before its expiry until refreshInterval after it.
	refreshInterval = 24 * time.Hour
	renewalLeadTime = time.Hour
	// renewalRefreshInterval is below the job's 5-minute period. An equal value would skip every
	// second run, because a subscription is read some time after its run starts.
	renewalRefreshInterval = 4 * time.Minute
	// renewalMargin extends a subscription that will renew, so that access lasts until a run has read
	// the renewal, even if two runs fail.
	renewalMargin = 15 * time.Minute
	// expiredTokenLifetime is how long Play answers for a subscription that has expired.
	expiredTokenLifetime = 60 * 24 * time.Hour
)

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
