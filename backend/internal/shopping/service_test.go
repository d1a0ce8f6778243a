package shopping_test

import (
	"net/http"
	"strings"
	"testing"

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

func TestOtherMemberCannotEditAnItem(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Cleo.Patch(addItem(h), apitest.Object{"name": "Beer"}).RequireError(http.StatusForbidden, domain.CodeForbidden)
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

	for expectedCause, name := range map[string]string{
		"blank": " \u00a0\t",
		"NUL":   "Mi\x00lk",
		"60":    strings.Repeat("a", 61),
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
