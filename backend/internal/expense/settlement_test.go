package expense_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
)

func TestTwoSettlementsClearAnUnevenSplit(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ana.CreateRow(h.Home, "expenses", apitest.NewExpense(h.Ana, 200, h.Ana, h.Ben, h.Cleo))

	h.Ben.CreateRow(h.Home, "settlements", apitest.NewSettlement(h.Ben, h.Ana, 67))
	h.Cleo.CreateRow(h.Home, "settlements", apitest.NewSettlement(h.Cleo, h.Ana, 66))

	assert.Empty(t, h.Ana.GetNetBalances(h.Home))
}

func TestEitherPartyOrAnAdminRecordsASettlement(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	for _, author := range []*apitest.User{h.Ana, h.Ben, h.Cleo} {
		author.CreateRow(h.Home, "settlements", apitest.NewSettlement(h.Ben, h.Cleo, 100))
	}

	assert.Equal(t, map[uuid.UUID]int64{h.Ben.ID: 300, h.Cleo.ID: -300}, h.Ana.GetNetBalances(h.Home))
}

func TestThirdMemberCannotRecordASettlement(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Cleo.Post(h.Home.Path("settlements"), apitest.NewSettlement(h.Ben, h.Ana, 100))

	response.RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestQueuedSettlementKeepsItsTime(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ben.CreateRow(h.Home, "settlements", apitest.Merge(apitest.NewSettlement(h.Ben, h.Ana, 100), apitest.Object{"at": "2027-01-12T09:00:00+01:00"}))

	assert.Equal(t, h.Clock.Now().Add(-time.Hour), h.Ana.Sync(h.Home).Settlements[0].At)
}

func TestFormerMemberCanBeSettledWithAfterAnExpenseIsDeleted(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	expensePath := h.Ana.CreateRow(h.Home, "expenses", apitest.NewExpense(h.Ana, 3000, h.Ana, h.Ben, h.Cleo))
	h.Cleo.CreateRow(h.Home, "settlements", apitest.NewSettlement(h.Cleo, h.Ana, 1000))
	h.Cleo.Post(h.Home.Path("leave"), nil).RequireSuccess()
	h.Ana.Delete(expensePath).RequireSuccess()
	require.Equal(t, map[uuid.UUID]int64{h.Ana.ID: -1000, h.Cleo.ID: 1000}, h.Ana.GetNetBalances(h.Home))

	h.Ana.CreateRow(h.Home, "settlements", apitest.NewSettlement(h.Ana, h.Cleo, 1000))

	assert.Empty(t, h.Ana.GetNetBalances(h.Home))
}

func TestSettlementWithOneselfIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ben.Post(h.Home.Path("settlements"), apitest.NewSettlement(h.Ben, h.Ben, 100)).RequireInvalidField("toUserId")
}

func TestSettlementWithANonMemberIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	nonMember := h.SignIn("Dan")

	h.Ben.Post(h.Home.Path("settlements"), apitest.NewSettlement(h.Ben, nonMember, 100)).RequireInvalidField("toUserId")
	h.Ben.Post(h.Home.Path("settlements"), apitest.NewSettlement(nonMember, h.Ben, 100)).RequireInvalidField("fromUserId")
}
