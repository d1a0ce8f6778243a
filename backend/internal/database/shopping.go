package database

import (
	"time"

	"github.com/google/uuid"
)

// The statuses of a shopping item.
const (
	ItemPending   = "pending"
	ItemPurchased = "purchased"
)

// ShoppingItem is an entry of the shopping list.
type ShoppingItem struct {
	Record
	Name        string     `json:"name"`
	Quantity    string     `json:"quantity"`
	Category    string     `json:"category"`
	Urgent      bool       `json:"urgent"`
	Status      string     `json:"status"`
	AddedBy     uuid.UUID  `json:"addedBy"`
	CreatedAt   time.Time  `json:"createdAt"`
	PurchaseID  *uuid.UUID `json:"purchaseId"`
	PurchasedBy *uuid.UUID `json:"purchasedBy"`
	PurchasedAt *time.Time `json:"purchasedAt"`
}

// GetOwnerID implements OwnedRow.
func (i *ShoppingItem) GetOwnerID() uuid.UUID { return i.AddedBy }

// AppendTo implements Row.
func (i *ShoppingItem) AppendTo(changes *ChangeSet) {
	changes.ShoppingItems = append(changes.ShoppingItems, i)
}

// ConcurrentPurchase is a purchase of an item that shows a later one. Phones do not sync it.
type ConcurrentPurchase struct {
	ItemID      uuid.UUID `gorm:"primaryKey"`
	PurchaseID  uuid.UUID `gorm:"primaryKey"`
	PurchasedBy uuid.UUID
	PurchasedAt time.Time
}
