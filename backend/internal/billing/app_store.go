package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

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
	if purchase.IsRevoked {
		if err := saveRefund(db, *purchase); err != nil {
			return err
		}
	}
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

// verifyAppStorePurchase also applies a refund that the App Store reported after it signed
// signedTransaction, since the signature stays valid.
func (s *Service) verifyAppStorePurchase(ctx context.Context, signedTransaction string) (domain.Purchase, error) {
	purchase, err := s.AppStore.VerifyPurchase(ctx, signedTransaction)
	if err != nil {
		return domain.Purchase{}, err
	}
	var refund database.AppStoreRefund
	found := s.DB.WithContext(ctx).Find(&refund, "subscription_id = ? AND period_started_at = ? AND reported_at > ?",
		purchase.SubscriptionID, purchase.PeriodStartedAt, purchase.ReportedAt)
	if found.Error != nil {
		return domain.Purchase{}, fmt.Errorf("find the refund of a transaction: %w", found.Error)
	}
	if found.RowsAffected > 0 {
		purchase.IsRevoked, purchase.ExpiresAt, purchase.ReportedAt = true, refund.ExpiresAt, refund.ReportedAt
	}
	return purchase, nil
}

// saveRefund keeps the latest report of a refund, whether or not an account has the subscription.
func saveRefund(db *gorm.DB, purchase domain.Purchase) error {
	isNewer := gorm.Expr("app_store_refunds.reported_at < excluded.reported_at")
	err := db.Clauses(clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{isNewer}}}).
		Create(&database.AppStoreRefund{
			SubscriptionID:  purchase.SubscriptionID,
			PeriodStartedAt: purchase.PeriodStartedAt,
			ExpiresAt:       purchase.ExpiresAt,
			ReportedAt:      purchase.ReportedAt,
		}).Error
	if err != nil {
		return fmt.Errorf("save a refund: %w", err)
	}
	return nil
}
