package lifecycle_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/access"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// addRent adds a monthly 30.00 from 2027-01-12 that everyone shares equally, unless fields say otherwise.
func addRent(h *apitest.Household, payer *apitest.User, fields apitest.Object) {
	rent := apitest.Merge(apitest.NewExpense(payer, 3000, h.Ana, h.Ben, h.Cleo), apitest.Object{"repeatRule": "monthly"})
	payer.CreateRow(h.Home, "expenses", apitest.Merge(rent, fields))
}

func addWeeklyChore(h *apitest.Household, assignment apitest.Object) {
	chore := apitest.Object{"id": uuid.New(), "title": "Bins", "difficulty": 1, "dueAt": "2027-01-12", "repeatRule": "weekly"}
	h.Ben.CreateRow(h.Home, "chores", apitest.Merge(chore, assignment))
}

// removeCleo returns the rows of the home afterwards.
func removeCleo(h *apitest.Household) *database.ChangeSet {
	h.Ana.Delete(h.Home.Path("members", h.Cleo.ID)).RequireSuccess()
	return h.Ana.Sync(h.Home)
}

func TestAssigneeKeepsTheTurnWhenAnotherMemberLeaves(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addWeeklyChore(h, apitest.Object{"rotation": apitest.GetIDs(h.Ana, h.Ben, h.Cleo), "rotationIndex": 1})
	promoteBen(h)

	leaveHome(h.Ana, h.Home).RequireSuccess()

	chore := h.Ben.Sync(h.Home).Chores[0]
	assert.Equal(t, apitest.GetIDs(h.Ben, h.Cleo), chore.Rotation)
	assert.Equal(t, &h.Ben.ID, chore.AssigneeID)
}

func TestTurnWrapsAroundWhenTheLastAssigneeLeaves(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addWeeklyChore(h, apitest.Object{"rotation": apitest.GetIDs(h.Ana, h.Ben, h.Cleo), "rotationIndex": 2})

	leaveHome(h.Cleo, h.Home).RequireSuccess()

	assert.Equal(t, &h.Ana.ID, h.Ben.Sync(h.Home).Chores[0].AssigneeID)
}

func TestChoresOfOnlyTheDepartedMemberBecomeUnassigned(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addWeeklyChore(h, apitest.Object{"rotation": apitest.GetIDs(h.Cleo)})
	addWeeklyChore(h, apitest.Object{"assigneeId": h.Cleo.ID})

	chores := removeCleo(h).Chores

	assert.Nil(t, chores[0].AssigneeID)
	assert.Nil(t, chores[1].AssigneeID)
}

func TestDepartureLeavesTheChoresOfAnotherHome(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	otherHome := h.Cleo.CreateHome()
	h.Cleo.CreateRow(otherHome, "chores", apitest.Object{
		"id": uuid.New(), "title": "Bins", "difficulty": 1, "dueAt": "2027-01-12", "rotation": apitest.GetIDs(h.Cleo),
	})

	removeCleo(h)

	assert.Equal(t, &h.Cleo.ID, h.Cleo.Sync(otherHome).Chores[0].AssigneeID)
}

func TestDepartureDeletesAbsences(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Cleo.CreateRow(h.Home, "absences", apitest.Object{"id": uuid.New(), "userId": h.Cleo.ID, "startDate": "2027-02-01", "endDate": "2027-02-07"})

	assert.True(t, removeCleo(h).Absences[0].IsDeleted())
}

func TestEqualSeriesDropsTheDepartedMember(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addRent(h, h.Ana, nil)

	series := removeCleo(h).ExpenseSeries[0]

	assert.Equal(t, database.SeriesActive, series.Status)
	assert.Equal(t, domain.SplitEqually(3000, apitest.GetIDs(h.Ana, h.Ben)), series.Shares)
}

func TestCustomSeriesPausesWhenAParticipantDeparts(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addRent(h, h.Ana, apitest.Object{"splitMode": "custom"})

	assert.Equal(t, database.SeriesPaused, removeCleo(h).ExpenseSeries[0].Status)
}

func TestSeriesPausesWhenItsPayerDeparts(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addRent(h, h.Cleo, nil)

	assert.Equal(t, database.SeriesPaused, removeCleo(h).ExpenseSeries[0].Status)
}

func TestEqualSeriesPausesWhenItsOnlyParticipantDeparts(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addRent(h, h.Ana, apitest.NewEqualSplit(3000, h.Cleo))

	assert.Equal(t, database.SeriesPaused, removeCleo(h).ExpenseSeries[0].Status)
}

func TestCustomSeriesOfOtherMembersKeepsRunning(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addRent(h, h.Ana, apitest.Merge(apitest.NewEqualSplit(3000, h.Ana, h.Ben), apitest.Object{"splitMode": "custom"}))

	assert.Equal(t, database.SeriesActive, removeCleo(h).ExpenseSeries[0].Status)
}

func TestCopyThatWasDueBeforeARemovalKeepsTheMembersShare(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addRent(h, h.Ana, nil)
	h.SetTime("2027-02-12T09:00:00Z")

	removeCleo(h)

	assert.EqualValues(t, -2000, h.Ana.GetNetBalances(h.Home)[h.Cleo.ID])
}

func TestDefaultSplitDropsTheDepartedMember(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	weights := []database.SplitWeight{{UserID: h.Ana.ID, Weight: 3}, {UserID: h.Cleo.ID, Weight: 2}}
	h.Ana.Patch(h.Home.Path(), apitest.Object{"defaultSplit": weights}).RequireSuccess()

	leaveHome(h.Cleo, h.Home).RequireSuccess()

	assert.Equal(t, weights[:1], h.Ana.Sync(h.Home).Home.DefaultSplit)
}

func TestCoverageEndsWhenThePayerLeaves(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Cleo.Buy("hallway.wholehome.annual", h.Home)
	h.AdvanceTime(access.TrialDuration)

	leaveHome(h.Cleo, h.Home).RequireSuccess()

	rows := h.Ana.Sync(h.Home)
	assert.Nil(t, rows.Home.CoveredByUserID)
	assert.False(t, rows.Access.IsActive())
}

func TestPayerLeavingMakesSocketsSync(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Cleo.Buy("hallway.wholehome.annual", h.Home)
	version, socket := h.Ana.Sync(h.Home).ToVersion, h.OpenSocket(h.Ana, h.Home)

	leaveHome(h.Cleo, h.Home).RequireSuccess()

	notice := socket.ReadVersion(version + 1)
	assert.Equal(t, notice.ToVersion, notice.FromVersion)
}

func TestCoverageStaysWhenAnotherMemberDeparts(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ben.Buy("hallway.wholehome.annual", h.Home)

	assert.Equal(t, &h.Ben.ID, removeCleo(h).Home.CoveredByUserID)
}

func TestRejoiningDoesNotReviveACalendarFeed(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Cleo.Post(h.Home.Path("calendar-feed"), nil).RequireSuccess()
	leaveHome(h.Cleo, h.Home).RequireSuccess()

	h.Cleo.Join(h.Home)

	assert.JSONEq(t, `{"url": null}`, string(h.Cleo.Get(h.Home.Path("calendar-feed")).Body))
}
