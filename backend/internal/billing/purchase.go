package billing

import (
	"context"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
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

func (s *Service) verifyPurchase(ctx context.Context, store, receipt string) (domain.Purchase, error) {
	switch {
	case store == database.SourceAppStore && s.AppStore != nil:
		return s.verifyAppStorePurchase(ctx, receipt)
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
