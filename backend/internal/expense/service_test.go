package expense_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// addExpense has Ben pay 30.00 for everyone on 2027-01-12, unless fields say otherwise. It returns
// the route of the expense.
func addExpense(h *apitest.Household, fields apitest.Object) string {
	return h.Ben.CreateRow(h.Home, "expenses", newExpense(h, fields))
}

func newExpense(h *apitest.Household, fields apitest.Object) apitest.Object {
	return apitest.Merge(apitest.NewExpense(h.Ben, 3000, h.Ana, h.Ben, h.Cleo), fields)
}

// newShares returns the shares of Ana, Ben and Cleo, as far as amounts are given.
func newShares(h *apitest.Household, amountsMinor ...int64) []domain.Share {
	userIDs := apitest.GetIDs(h.Ana, h.Ben, h.Cleo)
	shares := make([]domain.Share, len(amountsMinor))
	for index, shareMinor := range amountsMinor {
		shares[index] = domain.Share{UserID: userIDs[index], ShareMinor: shareMinor}
	}
	return shares
}

func getExpense(h *apitest.Household) *database.Expense {
	return h.Ana.Sync(h.Home).Expenses[0]
}

func TestEqualSplitGivesTheRemainderInJoinOrder(t *testing.T) {
	t.Parallel()
	for currency, testCase := range map[string]struct {
		amountMinor int64
		sharesMinor []int64
	}{
		"EUR": {200, []int64{67, 67, 66}},
		"VND": {100000, []int64{33334, 33333, 33333}},
		"KWD": {1000, []int64{334, 333, 333}},
	} {
		t.Run(currency, func(t *testing.T) {
			t.Parallel()
			h := apitest.NewHousehold(t)
			h.Ana.Patch(h.Home.Path(), apitest.Object{"currency": currency}).RequireSuccess()
			shares := newShares(h, testCase.sharesMinor...)

			addExpense(h, apitest.Object{"amountMinor": testCase.amountMinor, "shares": shares})

			assert.Equal(t, shares, getExpense(h).Shares)
		})
	}
}

func TestEqualSharesMayBeListedInAnyOrder(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	shares := newShares(h, 67, 67, 66)
	slices.Reverse(shares)

	addExpense(h, apitest.Object{"amountMinor": 200, "shares": shares})

	assert.ElementsMatch(t, shares, getExpense(h).Shares)
}

func TestEqualSplitWithTheRemainderElsewhereIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ben.Post(h.Home.Path("expenses"), newExpense(h, apitest.Object{"amountMinor": 200, "shares": newShares(h, 66, 67, 67)}))

	response.RequireInvalidField("shares")
}

func TestSharesMustSumToTheAmount(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ben.Post(h.Home.Path("expenses"), newExpense(h, apitest.Object{"splitMode": "custom", "shares": newShares(h, 1000, 1000, 1001)}))

	assert.Contains(t, response.RequireInvalidField("shares").Message, "3001")
}

func TestRepeatedParticipantIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	shares := append(newShares(h, 1500), newShares(h, 1500)...)

	response := h.Ben.Post(h.Home.Path("expenses"), newExpense(h, apitest.Object{"splitMode": "custom", "shares": shares}))

	response.RequireInvalidField("shares")
}

func TestUserWhoWasNeverAMemberIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	nonMember := h.SignIn("Dan")

	h.Ben.Post(h.Home.Path("expenses"), apitest.NewExpense(nonMember, 100, h.Ben)).RequireInvalidField("payerId")
	h.Ben.Post(h.Home.Path("expenses"), apitest.NewExpense(h.Ben, 100, nonMember)).RequireInvalidField("shares")
	h.Ben.Patch(addExpense(h, nil), apitest.Object{"payerId": nonMember.ID}).RequireInvalidField("payerId")
}

func TestFormerMemberMayTakePart(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Cleo.Post(h.Home.Path("leave"), nil).RequireSuccess()

	addExpense(h, nil)

	assert.EqualValues(t, -1000, h.Ana.GetNetBalances(h.Home)[h.Cleo.ID])
}

func TestPayerNeedNotParticipate(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	addExpense(h, apitest.Object{"splitMode": "custom", "shares": newShares(h, 3000)})

	assert.Equal(t, map[uuid.UUID]int64{h.Ana.ID: -3000, h.Ben.ID: 3000}, h.Ana.GetNetBalances(h.Home))
}

func TestAmountCannotChangeWithoutItsShares(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ben.Patch(addExpense(h, nil), apitest.Object{"amountMinor": 6000})

	response.RequireInvalidField("shares")
}

func TestEditReplacesTheSplit(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ben.Patch(addExpense(h, nil), apitest.NewEqualSplit(5000, h.Ana, h.Ben)).RequireSuccess()

	assert.Equal(t, newShares(h, 2500, 2500), getExpense(h).Shares)
}

func TestEditRecordsWhoMadeIt(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ana.Patch(addExpense(h, nil), apitest.Object{"date": "2027-01-11"}).RequireSuccess()

	expense := getExpense(h)
	assert.Equal(t, h.Ben.ID, expense.CreatedBy)
	assert.Equal(t, &h.Ana.ID, expense.UpdatedBy)
}

func TestEditThatChangesNothingRecordsNoEditor(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ana.Patch(addExpense(h, nil), apitest.NewEqualSplit(3000, h.Ana, h.Ben, h.Cleo)).RequireSuccess()

	assert.Nil(t, getExpense(h).UpdatedBy)
}

func TestDeletedExpenseRecordsWhoDeletedIt(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ana.Delete(addExpense(h, nil)).RequireSuccess()

	assert.Equal(t, &h.Ana.ID, getExpense(h).DeletedBy)
}
