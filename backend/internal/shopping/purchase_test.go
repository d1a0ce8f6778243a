package shopping_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/database"
)

func TestAnyMemberTicksAnItem(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	setStatus(h.Cleo, addItem(h), "purchased", uuid.New())

	item := getItem(h)
	assert.Equal(t, database.ItemPurchased, item.Status)
	assert.Equal(t, &h.Cleo.ID, item.PurchasedBy)
}

func TestUntickRevertsThePurchaseThatItNames(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path, purchaseID := addItem(h), uuid.New()
	setStatus(h.Cleo, path, "purchased", purchaseID)

	setStatus(h.Ana, path, "pending", purchaseID)

	item := getItem(h)
	assert.Equal(t, database.ItemPending, item.Status)
	assert.Nil(t, item.PurchasedBy)
}

func TestConcurrentPurchaseWinsOverAnUntick(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path, firstPurchaseID := addItem(h), uuid.New()
	setStatus(h.Ana, path, "purchased", firstPurchaseID)
	setStatus(h.Cleo, path, "purchased", uuid.New())

	setStatus(h.Ana, path, "pending", firstPurchaseID)

	assert.Equal(t, database.ItemPurchased, getItem(h).Status)
}

func TestStaleRenameKeepsAPurchase(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addItem(h)
	setStatus(h.Cleo, path, "purchased", uuid.New())

	h.Ben.Patch(path, apitest.Object{"name": "Oat milk"}).RequireSuccess()

	item := getItem(h)
	assert.Equal(t, "Oat milk", item.Name)
	assert.Equal(t, database.ItemPurchased, item.Status)
}

func TestStatusNeedsAPurchaseID(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ben.Patch(addItem(h), apitest.Object{"status": "purchased"}).RequireInvalidField("purchaseId")
}

func TestRevertedTickKeepsAConcurrentPurchase(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path, revertedPurchaseID := addItem(h), uuid.New()
	setStatus(h.Ana, path, "purchased", uuid.New())
	expected := getItem(h)
	h.AdvanceTime(time.Hour)

	setStatus(h.Cleo, path, "purchased", revertedPurchaseID)
	setStatus(h.Cleo, path, "pending", revertedPurchaseID)

	assert.Equal(t, expected, getItem(h))
}

func TestUntickingBothConcurrentPurchasesMakesTheItemPending(t *testing.T) {
	t.Parallel()
	firstID, secondID := uuid.New(), uuid.New()
	for name, untickedIDs := range map[string][]uuid.UUID{"oldest first": {firstID, secondID}, "newest first": {secondID, firstID}} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			h := apitest.NewHousehold(t)
			path := addItem(h)
			setStatus(h.Ana, path, "purchased", firstID)
			setStatus(h.Cleo, path, "purchased", secondID)

			for _, purchaseID := range untickedIDs {
				setStatus(h.Ben, path, "pending", purchaseID)
			}

			assert.Equal(t, database.ItemPending, getItem(h).Status)
		})
	}
}

func TestRepeatedTickIsOnePurchase(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path, purchaseID := addItem(h), uuid.New()
	setStatus(h.Ana, path, "purchased", purchaseID)
	setStatus(h.Ana, path, "purchased", purchaseID)

	setStatus(h.Ana, path, "pending", purchaseID)

	assert.Equal(t, database.ItemPending, getItem(h).Status)
}
