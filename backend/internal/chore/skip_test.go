package chore_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
)

func TestSkipMovesToTheFirstDateFromTodayWithTheSameAssignee(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"dueAt": "2026-12-01T09:00", "rotationIndex": 2})

	h.Cleo.Post(path+"/skip", apitest.Object{"dueAt": "2026-12-01T09:00", "today": "2027-01-12"}).RequireSuccess()

	assertTurn(t, h, "2027-01-12T09:00", h.Cleo)
	assert.Empty(t, h.Ben.Sync(h.Home).ChoreCompletions)
}

func TestSkippingOneOccurrenceTwiceMovesItOnce(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path, input := addChore(h, nil), apitest.Object{"dueAt": "2027-01-12", "today": "2027-01-12"}

	h.Ben.Post(path+"/skip", input).RequireSuccess()
	h.Ana.Post(path+"/skip", input).RequireSuccess()

	assertTurn(t, h, "2027-01-19", h.Ana)
}

func TestSkipLeavesAOneTimeChoreUnchanged(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"repeatRule": "none"})

	changes := h.Ben.Post(path+"/skip", apitest.Object{"dueAt": "2027-01-12", "today": "2027-02-01"}).RequireChanges()

	assert.Empty(t, changes.Chores)
}

func TestSkipNeedsTheCreatorAnAdminOrTheAssignee(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)

	response := h.Cleo.Post(path+"/skip", apitest.Object{"dueAt": "2027-01-12", "today": "2027-01-12"})

	response.RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestSkipPastTheLastYearIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"dueAt": "2100-12-30"})

	response := h.Ben.Post(path+"/skip", apitest.Object{"dueAt": "2100-12-30", "today": "2027-01-12"})

	response.RequireInvalidField("dueAt")
}
