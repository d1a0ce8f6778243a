package lifecycle_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/access"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

func leaveHome(user *apitest.User, home *apitest.Home, settlements ...apitest.Object) *apitest.Response {
	return user.Post(home.Path("leave"), apitest.Object{"settlements": append([]apitest.Object{}, settlements...)})
}

// addDebt makes debtor owe creditor 10.00, and returns the route of the expense.
func addDebt(h *apitest.Household, debtor, creditor *apitest.User) string {
	return creditor.CreateRow(h.Home, "expenses", apitest.NewExpense(creditor, 1000, debtor))
}

func promoteBen(h *apitest.Household) {
	h.Ana.Patch(h.Home.Path("members", h.Ben.ID), apitest.Object{"role": "admin"}).RequireSuccess()
}

func listCurrentMembers(viewer *apitest.User, home *apitest.Home) database.Members {
	return database.Members(viewer.Sync(home).Members).FilterCurrent()
}

func TestMemberWhoLeftLosesTheHome(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	leaveHome(h.Cleo, h.Home).RequireSuccess()

	h.Cleo.Get(h.Home.Path("sync")).RequireError(http.StatusForbidden, domain.CodeNotMember)
	assert.Nil(t, listCurrentMembers(h.Ana, h.Home).Find(h.Cleo.ID))
}

func TestRetriedLeaveSucceeds(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	client := h.Cleo.WithKey("leave")
	client.Post(h.Home.Path("leave"), nil).RequireSuccess()

	response := client.Post(h.Home.Path("leave"), nil)

	assert.Equal(t, http.StatusNoContent, response.Status)
}

func TestNeitherDebtorNorCreditorMayLeave(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addDebt(h, h.Cleo, h.Ben)

	leaveHome(h.Cleo, h.Home).RequireError(http.StatusConflict, domain.CodeBalanceNotZero)
	leaveHome(h.Ben, h.Home).RequireError(http.StatusConflict, domain.CodeBalanceNotZero)
}

func TestDeletedRowsDoNotCountTowardsTheBalance(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ben.Delete(addDebt(h, h.Cleo, h.Ben)).RequireSuccess()
	h.Cleo.Delete(h.Cleo.CreateRow(h.Home, "settlements", apitest.NewSettlement(h.Cleo, h.Ana, 70))).RequireSuccess()

	leaveHome(h.Cleo, h.Home).RequireSuccess()
}

func TestSimplifiedPaymentLetsBothDebtorsLeave(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addDebt(h, h.Ben, h.Ana)
	addDebt(h, h.Cleo, h.Ben)
	h.Cleo.CreateRow(h.Home, "settlements", apitest.NewSettlement(h.Cleo, h.Ana, 1000))

	leaveHome(h.Ben, h.Home).RequireSuccess()
	leaveHome(h.Cleo, h.Home).RequireSuccess()

	assert.Empty(t, h.Ana.GetNetBalances(h.Home))
}

func TestSettleAndLeaveWorksWhenReadOnly(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addDebt(h, h.Cleo, h.Ben)
	h.AdvanceTime(access.TrialDuration)

	leaveHome(h.Cleo, h.Home, apitest.NewSettlement(h.Cleo, h.Ben, 1000)).RequireSuccess()

	assert.Empty(t, h.Ana.GetNetBalances(h.Home))
}

func TestRefusedLeaveRecordsNoSettlement(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addDebt(h, h.Cleo, h.Ben)

	response := leaveHome(h.Cleo, h.Home, apitest.NewSettlement(h.Cleo, h.Ben, 999))

	response.RequireError(http.StatusConflict, domain.CodeBalanceNotZero)
	assert.Empty(t, h.Ana.Sync(h.Home).Settlements)
}

func TestClosingSettlementMustInvolveTheCaller(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := leaveHome(h.Cleo, h.Home, apitest.NewSettlement(h.Ana, h.Ben, 1000))

	response.RequireInvalidField("settlements")
}

func TestCopyThatIsDueBlocksLeavingAndBecomesVisible(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addRent(h, h.Ana, nil)
	h.Cleo.CreateRow(h.Home, "settlements", apitest.NewSettlement(h.Cleo, h.Ana, 1000))
	h.SetTime("2027-02-12T09:00:00Z")

	response := leaveHome(h.Cleo, h.Home)

	response.RequireError(http.StatusConflict, domain.CodeBalanceNotZero)
	assert.EqualValues(t, -1000, h.Cleo.GetNetBalances(h.Home)[h.Cleo.ID])
}

func TestLastAdminCannotLeave(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := leaveHome(h.Ana, h.Home)

	response.RequireError(http.StatusConflict, domain.CodeLastAdmin)
}

func TestOneOfTwoAdminsLeavingAtOnceIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	promoteBen(h)
	statuses := make([]int, 2)

	var group sync.WaitGroup
	for index, admin := range []*apitest.User{h.Ana, h.Ben} {
		group.Go(func() { statuses[index] = leaveHome(admin, h.Home).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, statuses)
	assert.True(t, listCurrentMembers(h.Cleo, h.Home).HasOtherAdmin(h.Cleo.ID))
}

func TestSoleMemberLeavingDeletesTheHomeWhateverTheBalance(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addRent(h, h.Ana, apitest.Object{"receiptRef": h.Ana.UploadPhoto(h.Home)})
	h.Ana.Delete(h.Home.Path("members", h.Ben.ID)).RequireSuccess()
	inviteCode := h.Ana.Delete(h.Home.Path("members", h.Cleo.ID)).RequireChanges().Home.InviteCode

	h.Ana.WithKey("leave").Post(h.Home.Path("leave"), nil).RequireSuccess()

	h.Ben.Post("/homes/join", apitest.Object{"code": inviteCode}).RequireError(http.StatusNotFound, domain.CodeInviteCodeNotFound)
}

func TestRemovedMemberKeepsTheirBalance(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addDebt(h, h.Cleo, h.Ben)

	removeCleo(h)

	assert.EqualValues(t, -1000, h.Ana.GetNetBalances(h.Home)[h.Cleo.ID])
}

func TestAdminRemovesAMemberWhenReadOnly(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.AdvanceTime(access.TrialDuration)

	removeCleo(h)

	assert.Nil(t, listCurrentMembers(h.Ana, h.Home).Find(h.Cleo.ID))
}

func TestRemovedMemberCannotRejoinWithTheOldCode(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ana.Delete(h.Home.Path("members", h.Cleo.ID)).RequireSuccess()

	response := h.Cleo.Post("/homes/join", apitest.Object{"code": h.Home.InviteCode})

	response.RequireError(http.StatusNotFound, domain.CodeInviteCodeNotFound)
}

func TestRemovalClosesTheSocketOfTheMember(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	socket := h.OpenSocket(h.Cleo, h.Home)

	h.Ana.Delete(h.Home.Path("members", h.Cleo.ID)).RequireSuccess()

	assert.Equal(t, 4403, socket.ReadCloseCode())
}

func TestRemovingAMemberWhoJustLeftReplacesOnlyTheCode(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	leaveHome(h.Cleo, h.Home).RequireSuccess()

	changes := h.Ana.Delete(h.Home.Path("members", h.Cleo.ID)).RequireChanges()

	assert.Empty(t, changes.Members)
	assert.NotEqual(t, h.Home.InviteCode, changes.Home.InviteCode)
}

func TestOnlyAnAdminRemovesAMember(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ben.Delete(h.Home.Path("members", h.Cleo.ID))

	response.RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestAdminCannotRemoveThemselves(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ana.Delete(h.Home.Path("members", h.Ana.ID))

	response.RequireInvalidField("userId")
}

func TestRemovingAUserWhoWasNeverAMemberIsNotFound(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ana.Delete(h.Home.Path("members", uuid.New()))

	response.RequireError(http.StatusNotFound, domain.CodeNotFound)
}
