package shopping_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// addItem adds Milk as Ben and returns its route.
func addItem(h *apitest.Household) string {
	id := uuid.New()
	h.Ben.Post(h.Home.Path("shopping-items"), apitest.Object{"id": id, "name": "Milk"}).RequireSuccess()
	return h.Home.Path("shopping-items", id)
}

func getItem(h *apitest.Household) *database.ShoppingItem {
	return h.Ana.Sync(h.Home).ShoppingItems[0]
}

func setStatus(user *apitest.User, path, status string, purchaseID uuid.UUID) {
	user.Patch(path, apitest.Object{"status": status, "purchaseId": purchaseID}).RequireSuccess()
}

func TestCreatedItemSyncsExactlyAsReturned(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	created := h.Ben.Post(h.Home.Path("shopping-items"),
		apitest.Object{"id": uuid.New(), "name": "Milk", "quantity": "2", "urgent": true}).RequireChanges()

	require.Len(t, created.ShoppingItems, 1)
	assert.Equal(t, created.ShoppingItems, h.Ana.Sync(h.Home).ShoppingItems)
}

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

func TestOtherMemberCannotEditAnItem(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Cleo.Patch(addItem(h), apitest.Object{"name": "Beer"}).RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestOtherMemberCannotDeleteAnItem(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Cleo.Delete(addItem(h)).RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestDeleteWinsOverAnEdit(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addItem(h)
	h.Ana.Delete(path).RequireSuccess()

	h.Ben.Patch(path, apitest.Object{"name": "Oat milk"}).RequireSuccess()

	item := getItem(h)
	assert.True(t, item.IsDeleted())
	assert.Equal(t, "Milk", item.Name)
}

func TestRestoreUndoesADelete(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addItem(h)
	h.Ben.Delete(path).RequireSuccess()

	h.Ben.Post(path+"/restore", nil).RequireSuccess()

	assert.False(t, getItem(h).IsDeleted())
}

func TestInvalidNameIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	for name, expectedCause := range map[string]string{
		" \u00a0\t":             "blank",
		"Mi\x00lk":              "NUL",
		strings.Repeat("a", 61): "60",
	} {
		response := h.Ben.Post(h.Home.Path("shopping-items"), apitest.Object{"id": uuid.New(), "name": name})

		assert.Contains(t, response.RequireInvalidField("name").Message, expectedCause)
	}
}

func TestNameLengthCountsCodePoints(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	name := strings.Repeat("🥛", 60)

	h.Ben.Post(h.Home.Path("shopping-items"), apitest.Object{"id": uuid.New(), "name": name}).RequireSuccess()

	assert.Equal(t, name, getItem(h).Name)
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
