package shopping

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
)

// applyStatus lets purchased win over pending: an untick reverts only the purchase that it names,
// and the item stays purchased while any other remains.
func applyStatus(tx *changefeed.Tx, item *database.ShoppingItem, status string, purchaseID uuid.UUID) error {
	isCurrentPurchase := item.PurchaseID != nil && *item.PurchaseID == purchaseID
	switch {
	case status == database.ItemPurchased && isCurrentPurchase:
		return nil
	case status == database.ItemPurchased:
		return addPurchase(tx, item, purchaseID)
	case isCurrentPurchase:
		return revertCurrentPurchase(tx, item)
	default:
		return deleteConcurrentPurchase(tx, item.ID, purchaseID)
	}
}

func addPurchase(tx *changefeed.Tx, item *database.ShoppingItem, purchaseID uuid.UUID) error {
	if item.Status == database.ItemPurchased {
		previous := database.ConcurrentPurchase{
			ItemID: item.ID, PurchaseID: *item.PurchaseID, PurchasedBy: *item.PurchasedBy, PurchasedAt: *item.PurchasedAt,
		}
		if err := tx.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(&previous).Error; err != nil {
			return fmt.Errorf("store purchase %s of item %s: %w", previous.PurchaseID, item.ID, err)
		}
	}
	item.Status, item.PurchaseID, item.PurchasedBy, item.PurchasedAt = database.ItemPurchased, &purchaseID, &tx.UserID, &tx.Now
	return nil
}

func revertCurrentPurchase(tx *changefeed.Tx, item *database.ShoppingItem) error {
	var previous database.ConcurrentPurchase
	found := tx.DB.Order("purchased_at DESC").Limit(1).Find(&previous, "item_id = ?", item.ID)
	if found.Error != nil {
		return fmt.Errorf("find a concurrent purchase of item %s: %w", item.ID, found.Error)
	}
	if found.RowsAffected == 0 {
		item.Status, item.PurchaseID, item.PurchasedBy, item.PurchasedAt = database.ItemPending, nil, nil, nil
		return nil
	}
	item.PurchaseID, item.PurchasedBy, item.PurchasedAt = &previous.PurchaseID, &previous.PurchasedBy, &previous.PurchasedAt
	return deleteConcurrentPurchase(tx, item.ID, previous.PurchaseID)
}

func deleteConcurrentPurchase(tx *changefeed.Tx, itemID, purchaseID uuid.UUID) error {
	if err := tx.DB.Delete(&database.ConcurrentPurchase{ItemID: itemID, PurchaseID: purchaseID}).Error; err != nil {
		return fmt.Errorf("delete purchase %s of item %s: %w", purchaseID, itemID, err)
	}
	return nil
}
