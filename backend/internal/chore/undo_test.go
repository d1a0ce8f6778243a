package chore_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/access"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

func TestUndoRestoresTheDateAndTheAssignee(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	completionPath := completeChore(h.Cleo, addChore(h, nil), "2027-01-12")

	h.Cleo.Delete(completionPath).RequireSuccess()

	assertTurn(t, h, "2027-01-12", h.Ana)
	assert.True(t, listCompletions(h)[0].IsDeleted())
}

func TestUndoReopensAOneTimeChore(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	completionPath := completeChore(h.Cleo, addChore(h, apitest.Object{"repeatRule": "none"}), "2027-01-12")

	h.Ana.Delete(completionPath).RequireSuccess()

	assert.Equal(t, database.ChorePending, getChore(h).Status)
}

func TestUndoKeepsTheOccurrenceDoneWhileAnotherCompletionRemains(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)
	firstPath := completeChore(h.Ana, path, "2027-01-12")
	completeChore(h.Cleo, path, "2027-01-12")

	h.Ana.Delete(firstPath).RequireSuccess()

	assertTurn(t, h, "2027-01-19", h.Ben)
}

func TestUndoingBothCompletionsOfAnOccurrenceReopensIt(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)
	firstPath, secondPath := completeChore(h.Ana, path, "2027-01-12"), completeChore(h.Cleo, path, "2027-01-12")

	h.Ana.Delete(firstPath).RequireSuccess()
	h.Cleo.Delete(secondPath).RequireSuccess()

	assertTurn(t, h, "2027-01-12", h.Ana)
}

func TestUndoOfAStaleCompletionLeavesTheChore(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	completionPath := completeChore(h.Cleo, addChore(h, nil), "2027-01-05")

	h.Cleo.Delete(completionPath).RequireSuccess()

	assertTurn(t, h, "2027-01-12", h.Ana)
}

func TestRepeatedUndoLeavesALaterCompletion(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)
	completionPath := completeChore(h.Cleo, path, "2027-01-12")
	h.Cleo.Delete(completionPath).RequireSuccess()
	completeChore(h.Ana, path, "2027-01-12")

	h.Cleo.Delete(completionPath).RequireSuccess()

	assertTurn(t, h, "2027-01-19", h.Ben)
}

func TestUndoDoesNotReassignAMemberWhoHasLeft(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	completionPath := completeChore(h.Ben, addChore(h, apitest.Object{"rotationIndex": 2}), "2027-01-12")
	h.Cleo.Post(h.Home.Path("leave"), nil).RequireSuccess()

	h.Ben.Delete(completionPath).RequireSuccess()

	assertTurn(t, h, "2027-01-12", h.Ana)
}

func TestOnlyTheLatestOccurrenceCanBeUndone(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)
	earlierPath := completeChore(h.Ana, path, "2027-01-12")
	completeChore(h.Ben, path, "2027-01-19")

	response := h.Ana.Delete(earlierPath)

	response.RequireError(http.StatusConflict, domain.CodeNotLatestCompletion)
}

func TestLateCompletionOfAnEarlierOccurrenceDoesNotBlockUndo(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path, now := addChore(h, nil), h.Clock.Now()
	completeChoreAt(h.Ana, path, "2027-01-12", now.Add(-3*time.Hour))
	latestPath := completeChoreAt(h.Ben, path, "2027-01-19", now.Add(-2*time.Hour))
	completeChoreAt(h.Cleo, path, "2027-01-12", now.Add(-time.Hour))

	h.Ben.Delete(latestPath).RequireSuccess()

	assertTurn(t, h, "2027-01-19", h.Ben)
}

func TestSecondOfTwoOfflineCompletionsIsTheLatest(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path, now := addChore(h, nil), h.Clock.Now()
	completeChoreAt(h.Ana, path, "2027-01-12", now.Add(-time.Hour))
	completeChoreAt(h.Cleo, path, "2027-01-12", now.Add(-3*time.Hour))
	latestPath := completeChoreAt(h.Cleo, path, "2027-01-19", now.Add(-2*time.Hour))

	h.Cleo.Delete(latestPath).RequireSuccess()

	assertTurn(t, h, "2027-01-19", h.Ben)
}

func TestUndoKeepsTheEditedDateOfAOneTimeChore(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"repeatRule": "none"})
	h.Ben.Patch(path, apitest.Object{"dueAt": "2027-01-20"}).RequireSuccess()
	completionPath := completeChore(h.Cleo, path, "2027-01-12")

	h.Cleo.Delete(completionPath).RequireSuccess()

	assertTurn(t, h, "2027-01-20", h.Ana)
}

func TestUndoNeedsTheAuthorOrAnAdmin(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	completionPath := completeChore(h.Cleo, addChore(h, nil), "2027-01-12")

	response := h.Ben.Delete(completionPath)

	response.RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestUndoThroughAnotherChoreIsNotFound(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	completeChore(h.Ben, addChore(h, nil), "2027-01-12")

	response := h.Ben.Delete(addChore(h, nil) + "/completions/" + listCompletions(h)[0].ID.String())

	response.RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestAuthorUndoesWhenReadOnly(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	completionPath := completeChore(h.Cleo, addChore(h, nil), "2027-01-12")
	h.AdvanceTime(access.TrialDuration)

	h.Cleo.Delete(completionPath).RequireSuccess()

	assertTurn(t, h, "2027-01-12", h.Ana)
}
