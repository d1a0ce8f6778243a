package chore_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
)

func newAbsence(userID uuid.UUID, startDate, endDate string) apitest.Object {
	return apitest.Object{"id": uuid.New(), "userId": userID, "startDate": startDate, "endDate": endDate}
}

// addAbsence has the admin record an absence of user and returns its route.
func addAbsence(h *apitest.Household, user *apitest.User, startDate, endDate string) string {
	return h.Ana.CreateRow(h.Home, "absences", newAbsence(user.ID, startDate, endDate))
}

func TestRotationPassesOverAMemberWhoIsAbsentOnTheNewDate(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)
	addAbsence(h, h.Ben, "2027-01-19", "2027-01-19")

	completeChore(h.Ana, path, "2027-01-12")

	assertTurn(t, h, "2027-01-19", h.Cleo)
}

func TestOrderIsUnchangedIfEveryoneIsAbsent(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)
	for _, user := range []*apitest.User{h.Ana, h.Ben, h.Cleo} {
		addAbsence(h, user, "2027-01-15", "2027-01-25")
	}

	completeChore(h.Ana, path, "2027-01-12")

	assertTurn(t, h, "2027-01-19", h.Ben)
}

func TestDeletedAbsenceDoesNotAffectTheRotation(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)
	h.Ben.Delete(addAbsence(h, h.Ben, "2027-01-15", "2027-01-25")).RequireSuccess()

	completeChore(h.Ana, path, "2027-01-12")

	assertTurn(t, h, "2027-01-19", h.Ben)
}

func TestAbsencePassesOnATurnThatIsDueOnItsLastDay(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addChore(h, apitest.Object{"dueAt": "2027-01-20T18:00"})

	addAbsence(h, h.Ana, "2027-01-15", "2027-01-20")

	assertTurn(t, h, "2027-01-20T18:00", h.Ben)
}

func TestAbsenceKeepsATurnOutsideItsRange(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addChore(h, nil)

	addAbsence(h, h.Ana, "2027-01-13", "2027-01-20")

	assertTurn(t, h, "2027-01-12", h.Ana)
}

func TestAbsenceKeepsASingleAssignee(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addChore(h, apitest.Object{"rotation": []uuid.UUID{}, "assigneeId": h.Cleo.ID})

	addAbsence(h, h.Cleo, "2027-01-10", "2027-01-20")

	assert.Equal(t, &h.Cleo.ID, getChore(h).AssigneeID)
}

func TestPassedTurnStaysPassedAfterTheAbsenceIsDeleted(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addChore(h, nil)
	absencePath := addAbsence(h, h.Ana, "2027-01-10", "2027-01-20")

	h.Ana.Delete(absencePath).RequireSuccess()

	assertTurn(t, h, "2027-01-12", h.Ben)
}

func TestRestoredAbsencePassesOnATurnInItsRange(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	absencePath := addAbsence(h, h.Ana, "2027-01-10", "2027-01-20")
	h.Ana.Delete(absencePath).RequireSuccess()
	addChore(h, nil)

	h.Ana.Post(absencePath+"/restore", nil).RequireSuccess()

	assertTurn(t, h, "2027-01-12", h.Ben)
}

func TestOnlyAnAdminRecordsAnAbsenceForSomeoneElse(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ben.Post(h.Home.Path("absences"), newAbsence(h.Cleo.ID, "2027-01-10", "2027-01-20"))

	response.RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestAbsenceOfAFormerMemberIsDropped(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Cleo.Post(h.Home.Path("leave"), nil).RequireSuccess()

	addAbsence(h, h.Cleo, "2027-01-10", "2027-01-20")

	assert.Empty(t, h.Ana.Sync(h.Home).Absences)
}

func TestTurnOfADepartedAssigneePassesOverAnAbsentMember(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addChore(h, apitest.Object{"rotationIndex": 2})
	addAbsence(h, h.Ana, "2027-01-10", "2027-01-20")

	h.Cleo.Post(h.Home.Path("leave"), nil).RequireSuccess()

	assertTurn(t, h, "2027-01-12", h.Ben)
}

func TestAbsentAssigneeKeepsTheTurnWhenAnotherMemberLeaves(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addAbsence(h, h.Ana, "2027-01-10", "2027-01-20")
	addChore(h, nil)

	h.Cleo.Post(h.Home.Path("leave"), nil).RequireSuccess()

	assertTurn(t, h, "2027-01-12", h.Ana)
}

func TestAbsenceThatEndsBeforeItsStartIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ana.Post(h.Home.Path("absences"), newAbsence(h.Ana.ID, "2027-01-20", "2027-01-19")).RequireInvalidField("endDate")
}

func TestAbsenceOfANonMemberIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ana.Post(h.Home.Path("absences"), newAbsence(uuid.New(), "2027-01-10", "2027-01-20")).RequireInvalidField("userId")
}
