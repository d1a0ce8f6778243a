package chore_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// addChore has Ben add a chore that is due weekly from 2027-01-12 and rotates Ana, Ben, Cleo,
// unless fields say otherwise. It returns the route of the chore.
func addChore(h *apitest.Household, fields apitest.Object) string {
	return h.Ben.CreateRow(h.Home, "chores", newChore(h, fields))
}

func newChore(h *apitest.Household, fields apitest.Object) apitest.Object {
	return apitest.Merge(apitest.Object{
		"id": uuid.New(), "title": "Bins", "difficulty": 2, "dueAt": "2027-01-12", "repeatRule": "weekly",
		"rotation": apitest.GetIDs(h.Ana, h.Ben, h.Cleo),
	}, fields)
}

func getChore(h *apitest.Household) *database.Chore {
	return h.Ben.Sync(h.Home).Chores[0]
}

func assertTurn(t *testing.T, h *apitest.Household, dueAt domain.WallClock, assignee *apitest.User) {
	t.Helper()
	chore := getChore(h)
	assert.Equal(t, dueAt, chore.DueAt)
	assert.Equal(t, &assignee.ID, chore.AssigneeID)
	assert.Equal(t, assignee.ID, chore.Rotation[chore.RotationIndex])
}

func TestMinimalChoreIsOneTimeAndUnassigned(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ben.CreateRow(h.Home, "chores", apitest.Object{"id": uuid.New(), "title": "Bins", "difficulty": 1, "dueAt": "2027-01-12"})

	chore := getChore(h)
	assert.False(t, chore.IsRepeating())
	assert.Nil(t, chore.AssigneeID)
	assert.Equal(t, database.ChorePending, chore.Status)
}

func TestRotationDecidesTheAssignee(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	addChore(h, apitest.Object{"rotationIndex": 2, "assigneeId": h.Ana.ID})

	assertTurn(t, h, "2027-01-12", h.Cleo)
}

func TestInvalidAssignmentIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	nonMemberID := h.SignIn("Dan").ID

	for field, fields := range map[string]apitest.Object{
		"rotation":      {"rotation": []uuid.UUID{h.Ana.ID, nonMemberID}},
		"assigneeId":    {"rotation": []uuid.UUID{}, "assigneeId": nonMemberID},
		"rotationIndex": {"rotationIndex": 3},
	} {
		h.Ben.Post(h.Home.Path("chores"), newChore(h, fields)).RequireInvalidField(field)
	}

	assert.Empty(t, h.Ben.Sync(h.Home).Chores)
}

func TestNewChoreDropsAMemberWhoHasLeft(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Cleo.Post(h.Home.Path("leave"), nil).RequireSuccess()

	addChore(h, apitest.Object{"rotationIndex": 2})

	assert.Equal(t, apitest.GetIDs(h.Ana, h.Ben), getChore(h).Rotation)
	assertTurn(t, h, "2027-01-12", h.Ana)
}

func TestRestoredChoreDropsAMemberWhoLeftMeanwhile(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"rotationIndex": 2})
	h.Ben.Delete(path).RequireSuccess()
	h.Cleo.Post(h.Home.Path("leave"), nil).RequireSuccess()

	h.Ben.Post(path+"/restore", nil).RequireSuccess()

	assert.Equal(t, apitest.GetIDs(h.Ana, h.Ben), getChore(h).Rotation)
	assertTurn(t, h, "2027-01-12", h.Ana)
}

func TestAssigneePatchReplacesTheRotation(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"rotationIndex": 1})

	h.Ben.Patch(path, apitest.Object{"assigneeId": h.Cleo.ID}).RequireSuccess()

	chore := getChore(h)
	assert.Empty(t, chore.Rotation)
	assert.Equal(t, &h.Cleo.ID, chore.AssigneeID)
}

func TestStaleTitleEditKeepsACompletion(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)
	completeChore(h.Ana, path, "2027-01-12")

	h.Ben.Patch(path, apitest.Object{"title": "Recycling"}).RequireSuccess()

	assertTurn(t, h, "2027-01-19", h.Ben)
}

func TestEditedDueDateBecomesTheAnchorDay(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"repeatRule": "monthly"})

	h.Ben.Patch(path, apitest.Object{"dueAt": "2027-01-20"}).RequireSuccess()
	completeChore(h.Ana, path, "2027-01-20")

	assert.EqualValues(t, "2027-02-20", getChore(h).DueAt)
}

func TestWeeklyChoreMadeMonthlyRepeatsFromItsDueDate(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)
	completeChore(h.Ana, path, "2027-01-12")

	h.Ben.Patch(path, apitest.Object{"repeatRule": "monthly"}).RequireSuccess()
	completeChore(h.Ben, path, "2027-01-19")

	assert.EqualValues(t, "2027-02-19", getChore(h).DueAt)
}

func TestEditOfACompletedChore(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		patch          apitest.Object
		expectedStatus string
	}{
		"a new date reopens it":          {apitest.Object{"dueAt": "2027-01-13"}, database.ChorePending},
		"a repeat rule reopens it":       {apitest.Object{"repeatRule": "daily"}, database.ChorePending},
		"a new title keeps it completed": {apitest.Object{"title": "Recycling", "dueAt": "2027-01-12"}, database.ChoreCompleted},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			h := apitest.NewHousehold(t)
			path := addChore(h, apitest.Object{"repeatRule": "none"})
			completeChore(h.Ana, path, "2027-01-12")

			h.Ben.Patch(path, testCase.patch).RequireSuccess()

			assert.Equal(t, testCase.expectedStatus, getChore(h).Status)
		})
	}
}

func TestEditedTimeOfDayKeepsTheAnchorDay(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"dueAt": "2027-01-31", "repeatRule": "monthly"})
	completeChore(h.Ana, path, "2027-01-31")

	h.Ben.Patch(path, apitest.Object{"dueAt": "2027-02-28T18:00"}).RequireSuccess()

	completeChore(h.Ben, path, "2027-02-28T18:00")
	assert.EqualValues(t, "2027-03-31T18:00", getChore(h).DueAt)
}
