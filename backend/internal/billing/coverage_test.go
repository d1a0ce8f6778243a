package billing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// newExpiredHousehold returns a household whose trials have ended.
func newExpiredHousehold(t *testing.T) *apitest.Household {
	t.Helper()
	h := apitest.NewHousehold(t)
	h.AdvanceTime(15 * day)
	return h
}

func setCoverage(user *apitest.User, home *apitest.Home) *apitest.Response {
	return user.Put("/me/coverage", apitest.Object{"homeId": home.ID})
}

func TestWholeHomePurchaseByAnyMemberCoversEveryone(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)

	membership := h.Ben.Buy(wholeHomeMonthly, h.Home)

	assert.Equal(t, h.Home.ID, membership.CoveredHomeID.MustGet())
	assert.Equal(t, database.PlanWholeHome, h.Cleo.Sync(h.Home).Home.PlanType)
	addItem(h.Cleo, h.Home).RequireSuccess()
}

func TestPayerWithTwoHomesCoversOnlyTheChosenOne(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)
	secondHome := h.Ben.CreateHome(h.Cleo)

	h.Ben.Buy(wholeHomeMonthly, secondHome)

	addItem(h.Cleo, secondHome).RequireSuccess()
	requireReadOnly(h.Cleo, h.Home)
}

func TestMovingCoverageEndsItInThePreviousHome(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)
	secondHome := h.Ben.CreateHome(h.Cleo)
	h.Ben.Buy(wholeHomeMonthly, h.Home)

	setCoverage(h.Ben, secondHome).RequireSuccess()

	addItem(h.Cleo, secondHome).RequireSuccess()
	requireReadOnly(h.Cleo, h.Home)
	assert.Nil(t, h.Cleo.Sync(h.Home).Home.CoveredByUserID)
}

func TestCoverageNeedsActiveWholeHomeEntitlement(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)
	h.Ben.Buy(housemateAnnual, nil)
	h.Ben.Buy(wholeHomeMonthly, nil)
	h.AdvanceTime(32 * day)

	setCoverage(h.Ben, h.Home).RequireError(http.StatusConflict, domain.CodeNoEntitlement)
}

func TestCoverageNeedsMembership(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)
	dara := h.SignIn("Dara")
	dara.Buy(wholeHomeMonthly, nil)

	setCoverage(dara, h.Home).RequireError(http.StatusForbidden, domain.CodeNotMember)
}

func TestActiveCoverageOfAnotherPayerIsKept(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)
	h.Ben.Buy(wholeHomeMonthly, h.Home)
	h.Cleo.Buy(wholeHomeMonthly, nil)

	setCoverage(h.Cleo, h.Home).RequireError(http.StatusConflict, domain.CodeAlreadyCovered)
}

func TestPurchaseForCoveredHomeIsStoredUnassigned(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)
	h.Ben.Buy(wholeHomeMonthly, h.Home)

	membership := h.Cleo.Buy(wholeHomeMonthly, h.Home)

	assert.Equal(t, database.KindWholeHome, membership.Entitlements[0].Kind)
	assert.True(t, membership.CoveredHomeID.IsNull())
}

func TestAnotherPayerReplacesExpiredCoverage(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)
	h.Ben.Buy(wholeHomeMonthly, h.Home)
	h.AdvanceTime(32 * day)

	h.Cleo.Buy(wholeHomeMonthly, h.Home)

	assert.Equal(t, &h.Cleo.ID, h.Ana.Sync(h.Home).Home.CoveredByUserID)
}

func TestMembershipListsOnlyTheHomesWhoseCoverageLapsed(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)
	h.Ben.Buy(wholeHomeMonthly, h.Home)
	h.AdvanceTime(32 * day)
	h.Ana.Buy(wholeHomeMonthly, h.Ana.CreateHome(h.Cleo))
	h.Cleo.CreateHome()

	assert.Equal(t, []uuid.UUID{h.Home.ID}, getMembership(h.Cleo).LapsedHomeIds)
}

func TestPayerLeavingEndsCoverage(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)
	h.Ben.Buy(wholeHomeMonthly, h.Home)

	h.Ben.Post(h.Home.Path("leave"), nil).RequireSuccess()

	requireReadOnly(h.Cleo, h.Home)
}

func TestHousematePlanTypeEndsCoverage(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)
	h.Ben.Buy(wholeHomeMonthly, h.Home)

	h.Ana.Patch(h.Home.Path(), apitest.Object{"planType": "housemate"}).RequireSuccess()

	requireReadOnly(h.Cleo, h.Home)
}

func TestWholeHomePlanTypeAloneGrantsNoAccess(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)
	h.Ben.Buy(wholeHomeMonthly, nil)

	h.Ana.Patch(h.Home.Path(), apitest.Object{"planType": "wholeHome"}).RequireSuccess()

	requireReadOnly(h.Cleo, h.Home)
}
