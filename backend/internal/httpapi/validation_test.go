package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
)

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ben.Post(h.Home.Path("shopping-items"), apitest.Object{"id": uuid.New(), "name": strings.Repeat("a", 500_000)})

	require.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, domain.CodeTooLarge).Message, "262144")
}

func TestPropertyInAnotherCaseCannotBypassValidation(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	changes := h.Ben.Post(h.Home.Path("shopping-items"),
		apitest.Object{"id": uuid.New(), "name": "Milk", "QUANTITY": strings.Repeat("9", 100)}).RequireChanges()

	require.Empty(t, changes.ShoppingItems[0].Quantity)
}

func TestTextIsTrimmed(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	changes := h.Ben.Post(h.Home.Path("shopping-items"), apitest.Object{"id": uuid.New(), "name": " Milk\n"}).RequireChanges()

	require.Equal(t, "Milk", changes.ShoppingItems[0].Name)
}
