package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// getProductKind returns the kind of entitlement that productID grants, or "" for an unknown product.
func getProductKind(productID string) string {
	switch productID {
	case "hallway.housemate.monthly", "hallway.housemate.annual":
		return database.KindHousemate
	case "hallway.wholehome.monthly", "hallway.wholehome.annual":
		return database.KindWholeHome
	default:
		return ""
	}
}

// storeEntitlement records what a store reported, unless a newer report is already stored.
func (s *Service) storeEntitlement(ctx context.Context, userID uuid.UUID, store string, purchase domain.Purchase) error {
	reported := &database.Entitlement{
		Source:           store,
		ExternalID:       purchase.SubscriptionID,
		UserID:           userID,
		Kind:             getProductKind(purchase.ProductID),
		ProductID:        &purchase.ProductID,
		ExpiresAt:        domain.NormalizeInstant(purchase.ExpiresAt),
		PeriodStartedAt:  domain.NormalizeInstant(purchase.PeriodStartedAt),
		VerifiedAt:       domain.NormalizeInstant(purchase.ReportedAt),
		IsUnacknowledged: purchase.NeedsAcknowledgement,
		WillRenew:        willRenew(purchase),
	}
	if store == database.SourcePlay && reported.WillRenew {
		reported.ExpiresAt = reported.ExpiresAt.Add(renewalMargin)
	}
	if reported.Kind == "" {
		return domain.NewError(domain.CodeInvalidPurchase, "productId %q is not a membership", purchase.ProductID)
	}
	inUseError := domain.NewError(domain.CodePurchaseInUse, "the subscription belongs to another account")

	return s.Feed.WriteAsUser(ctx, userID, func(batch *changefeed.Batch, _ *database.User) error {
		stored, err := findEntitlement(batch.DB, store, purchase.SubscriptionID)
		if err != nil {
			return err
		}
		ownerID, err := findOwnerID(batch.DB, stored, purchase)
		if err != nil {
			return err
		}
		if ownerID != uuid.Nil && ownerID != userID {
			return inUseError
		}
		if stored != nil && !reconcileReport(reported, stored, purchase) {
			return nil
		}

		isSaved, err := database.SaveEntitlement(batch.DB, reported, reported.PeriodStartedAt)
		switch {
		case err != nil:
			return err
		case !isSaved:
			return inUseError
		case stored != nil && stored.Kind == reported.Kind && stored.WillRenew == reported.WillRenew && stored.ExpiresAt.Equal(reported.ExpiresAt):
			return nil
		default:
			return batch.RequireSyncForUser(userID)
		}
	})
}

// willRenew reports whether purchase renews as the same kind, which it assumes unless the store says otherwise.
func willRenew(purchase domain.Purchase) bool {
	if purchase.IsRevoked {
		return false
	}
	return purchase.NextProductID == nil || getProductKind(*purchase.NextProductID) == getProductKind(purchase.ProductID)
}

// reconcileReport returns false if reported is outdated. Otherwise it keeps a grace period or a
// cancellation that stored has: only notifications carry these, and a restored transaction must
// not remove them.
func reconcileReport(reported, stored *database.Entitlement, purchase domain.Purchase) (isCurrent bool) {
	isSamePeriod := reported.PeriodStartedAt.Equal(stored.PeriodStartedAt)
	if stored.IsReplaced || reported.PeriodStartedAt.Before(stored.PeriodStartedAt) || (isSamePeriod && reported.VerifiedAt.Before(stored.VerifiedAt)) {
		return false
	}
	if !isSamePeriod || purchase.IsRevoked || reported.Source != database.SourceAppStore {
		return true
	}
	if stored.ExpiresAt.After(reported.ExpiresAt) {
		reported.ExpiresAt = stored.ExpiresAt
	}
	if purchase.NextProductID == nil {
		reported.WillRenew = stored.WillRenew
	}
	return true
}

// findOwnerID returns the account that purchase belongs to, or uuid.Nil if any account may claim
// it. A subscription stays with its account until it has lapsed and another account buys it again,
// for which the App Store reuses the id. A deleted account owns nothing.
func findOwnerID(db *gorm.DB, stored *database.Entitlement, purchase domain.Purchase) (uuid.UUID, error) {
	if stored != nil && stored.ExpiresAt.After(purchase.PeriodStartedAt) {
		return stored.UserID, nil
	}
	var buyerCount int64
	if err := db.Model(&database.User{}).Where("id = ? AND deleted_at IS NULL", purchase.UserID).Count(&buyerCount).Error; err != nil {
		return uuid.Nil, fmt.Errorf("find buyer %s: %w", purchase.UserID, err)
	}
	switch {
	case buyerCount > 0:
		return purchase.UserID, nil
	case stored != nil:
		return stored.UserID, nil
	default:
		return uuid.Nil, nil
	}
}

// endReplacedEntitlement ends a subscription that a plan change replaced, whichever account has it.
func (s *Service) endReplacedEntitlement(ctx context.Context, store, subscriptionID string) error {
	replaced, err := findEntitlement(s.DB.WithContext(ctx), store, subscriptionID)
	if err != nil || replaced == nil || replaced.IsReplaced {
		return err
	}
	return s.Feed.WriteAsUser(ctx, replaced.UserID, func(batch *changefeed.Batch, user *database.User) error {
		columns := map[string]any{"is_replaced": true, "will_renew": false, "expires_at": gorm.Expr("least(expires_at, ?)", batch.Now)}
		if err := batch.DB.Model(replaced).Updates(columns).Error; err != nil {
			return fmt.Errorf("end a replaced subscription of user %s: %w", user.ID, err)
		}
		return batch.RequireSyncForUser(user.ID)
	})
}

// findEntitlement returns nil if the subscription is not stored.
func findEntitlement(db *gorm.DB, store, subscriptionID string) (*database.Entitlement, error) {
	var entitlement database.Entitlement
	found := db.Find(&entitlement, "source = ? AND external_id = ?", store, subscriptionID)
	if found.RowsAffected == 0 {
		return nil, found.Error
	}
	return &entitlement, found.Error
}
