// Package shopping holds the rules of the shopping list.
package shopping

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

const defaultCategory = "groceries"

// Service implements the shopping routes.
type Service struct {
	Feed *changefeed.Feed
}

// Create adds a pending item.
func (s *Service) Create(ctx context.Context, actor changefeed.Actor, input api.ShoppingItemInput) (*database.ChangeSet, error) {
	return s.Feed.Write(ctx, actor, changefeed.FullAccess, func(tx *changefeed.Tx) error {
		return changefeed.Insert(tx, &database.ShoppingItem{
			Record:    database.Record{ID: input.ID},
			Name:      input.Name,
			Quantity:  input.Quantity,
			Category:  cmp.Or(input.Category, defaultCategory),
			Urgent:    input.Urgent,
			Status:    database.ItemPending,
			AddedBy:   tx.UserID,
			CreatedAt: tx.Now,
		})
	})
}

// Update ticks or unticks an item, which any member may do, and edits its other fields.
func (s *Service) Update(ctx context.Context, actor changefeed.Actor, id uuid.UUID, patch api.ShoppingItemPatch) (*database.ChangeSet, error) {
	if (patch.Status == nil) != (patch.PurchaseID == nil) {
		return nil, domain.NewFieldError("purchaseId", "status and purchaseId must be sent together")
	}
	return s.Feed.Write(ctx, actor, changefeed.FullAccess, func(tx *changefeed.Tx) error {
		item, err := changefeed.Find[database.ShoppingItem](tx, id)
		if err != nil || item.IsDeleted() {
			return err
		}
		if patch.Name != nil || patch.Quantity != nil || patch.Category != nil || patch.Urgent != nil {
			if err := tx.RequireOwnerOrAdmin(item.AddedBy); err != nil {
				return err
			}
		}
		domain.ApplyField(&item.Name, patch.Name)
		domain.ApplyField(&item.Quantity, patch.Quantity)
		domain.ApplyField(&item.Category, patch.Category)
		domain.ApplyField(&item.Urgent, patch.Urgent)
		if patch.Status != nil {
			if err := applyStatus(tx, item, *patch.Status, *patch.PurchaseID); err != nil {
				return err
			}
		}
		return tx.Update(item)
	})
}

// Delete removes an item from the list.
func (s *Service) Delete(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Delete[database.ShoppingItem](ctx, s.Feed, actor, id)
}

// Restore undoes a delete.
func (s *Service) Restore(ctx context.Context, actor changefeed.Actor, id uuid.UUID) (*database.ChangeSet, error) {
	return changefeed.Restore[database.ShoppingItem](ctx, s.Feed, actor, id, nil)
}
