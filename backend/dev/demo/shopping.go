package demo

import (
	"context"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
)

func (s *script) addShopping() {
	s.addItem(-3, 9, theo, api.ShoppingItemInput{Name: "Washing-up liquid", Category: "cleaning"})
	s.addItem(-1, 19, maya, api.ShoppingItemInput{Name: "Tomatoes", Quantity: "6"})
	s.addItem(-1, 20, maya, api.ShoppingItemInput{Name: "Penne", Quantity: "500 g"})
	s.addItem(-1, 21, priya, api.ShoppingItemInput{Name: "Toilet paper", Category: "essentials", Urgent: true})
	s.addItem(0, 8, jonas, api.ShoppingItemInput{Name: "Milk", Quantity: "2", Urgent: true})

	s.addPurchases(-29, maya, []api.ShoppingItemInput{{Name: "Eggs", Quantity: "12"}, {Name: "Bread"}, {Name: "Bin bags", Category: "cleaning"}})
	s.addPurchases(-15, priya, []api.ShoppingItemInput{{Name: "Eggs", Quantity: "12"}, {Name: "Milk", Quantity: "2"}, {Name: "Olive oil"}})
	s.addPurchases(-8, theo, []api.ShoppingItemInput{{Name: "Bread"}, {Name: "Bin bags", Category: "cleaning"}, {Name: "Batteries", Quantity: "4 AA", Category: "other"}})
	s.addPurchases(-1, maya, []api.ShoppingItemInput{{Name: "Eggs", Quantity: "6"}, {Name: "Bread"}, {Name: "Coffee beans"}})
}

func (s *script) addItem(day, hour int, author member, item api.ShoppingItemInput) uuid.UUID {
	item.ID = uuid.New()
	s.addWrite(day, hour, author, func(ctx context.Context, actor changefeed.Actor) (*database.ChangeSet, error) {
		return s.services.Shopping.Create(ctx, actor, item)
	})
	return item.ID
}

// addPurchases has the housemates take turns to list items, which buyer ticks the next day.
func (s *script) addPurchases(day int, buyer member, items []api.ShoppingItemInput) {
	for index, item := range items {
		itemID := s.addItem(day-1, 18, (buyer+member(index))%memberCount, item)
		s.addWrite(day, 14+index, buyer, func(ctx context.Context, actor changefeed.Actor) (*database.ChangeSet, error) {
			return s.services.Shopping.Update(ctx, actor, itemID, api.ShoppingItemPatch{
				Status: new(database.ItemPurchased), PurchaseID: new(uuid.New()),
			})
		})
	}
}
