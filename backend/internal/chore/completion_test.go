package chore_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/access"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// completeChore completes the occurrence at dueAt and returns the route of the completion.
func completeChore(user *apitest.User, chorePath, dueAt string) string {
	return postCompletion(user, chorePath, apitest.Object{"dueAt": dueAt})
}

// completeChoreAt is completeChore for a completion that was queued at doneAt.
func completeChoreAt(user *apitest.User, chorePath, dueAt string, doneAt time.Time) string {
	return postCompletion(user, chorePath, apitest.Object{"dueAt": dueAt, "doneAt": doneAt})
}

func postCompletion(user *apitest.User, chorePath string, fields apitest.Object) string {
	id := uuid.New()
	user.Post(chorePath+"/completions", apitest.Merge(apitest.Object{"id": id}, fields)).RequireSuccess()
	return fmt.Sprintf("%s/completions/%s", chorePath, id)
}

func listCompletions(h *apitest.Household) []*database.ChoreCompletion {
	return h.Ben.Sync(h.Home).ChoreCompletions
}

func TestCompletionAdvancesTheDueDate(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		rule     string
		interval int
		// dueDates are the first due date and the expected later ones.
		dueDates []string
	}{
		"across a daylight saving change": {"weekly", 1, []string{"2027-03-27T09:00", "2027-04-03T09:00"}},
		"by one interval when overdue":    {"daily", 3, []string{"2026-06-01", "2026-06-04"}},
		"back to the anchor day":          {"monthly", 1, []string{"2027-01-31", "2027-02-28", "2027-03-31"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			h := apitest.NewHousehold(t)
			path := addChore(h, apitest.Object{"dueAt": testCase.dueDates[0], "repeatRule": testCase.rule, "repeatInterval": testCase.interval})

			for index, expected := range testCase.dueDates[1:] {
				completeChore(h.Ana, path, testCase.dueDates[index])

				assert.EqualValues(t, expected, getChore(h).DueAt)
			}
		})
	}
}

func TestCompletionWrapsTheRotation(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"rotationIndex": 2})

	completeChore(h.Ana, path, "2027-01-12")

	assertTurn(t, h, "2027-01-19", h.Ana)
}

func TestCompletionRecordsItsAuthorAndTheAssignee(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"rotationIndex": 2})

	completeChore(h.Ana, path, "2027-01-12")

	completion := listCompletions(h)[0]
	assert.Equal(t, h.Ana.ID, completion.DoneBy)
	assert.Equal(t, &h.Cleo.ID, completion.AssigneeID)
}

func TestSingleAssigneeKeepsARepeatingChore(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"rotation": []uuid.UUID{}, "assigneeId": h.Cleo.ID})

	completeChore(h.Cleo, path, "2027-01-12")

	assert.Equal(t, &h.Cleo.ID, getChore(h).AssigneeID)
}

func TestCompletionFinishesAOneTimeChore(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"repeatRule": "none"})

	completeChore(h.Cleo, path, "2027-01-12")

	assert.Equal(t, database.ChoreCompleted, getChore(h).Status)
}

func TestLastOccurrenceOfTheLastYearFinishesARepeatingChore(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"dueAt": "2100-12-30"})

	completeChore(h.Ana, path, "2100-12-30")

	assert.Equal(t, database.ChoreCompleted, getChore(h).Status)
}

func TestTwoCompletionsOfOneOccurrenceAdvanceOnce(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)

	var group sync.WaitGroup
	group.Go(func() { completeChore(h.Ana, path, "2027-01-12") })
	group.Go(func() { completeChore(h.Ben, path, "2027-01-12") })
	group.Wait()

	assertTurn(t, h, "2027-01-19", h.Ben)
	assert.Len(t, listCompletions(h), 2)
}

func TestCompletionOfADeletedChoreChangesNothing(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)
	h.Ben.Delete(path).RequireSuccess()
	expected := h.Ben.Sync(h.Home)

	completeChore(h.Ana, path, "2027-01-12")

	assert.Equal(t, expected, h.Ben.Sync(h.Home))
}

func TestWritesQueuedAfterADroppedCompletionSucceed(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)
	h.Ben.Delete(path).RequireSuccess()
	completionPath := completeChore(h.Ana, path, "2027-01-12")

	h.Ana.Patch(completionPath, apitest.Object{"photoRef": h.Ana.UploadPhoto(h.Home)}).RequireSuccess()
	h.Ana.Delete(completionPath).RequireSuccess()
}

func TestFutureDoneAtIsCappedAtTheServerTime(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)

	completeChoreAt(h.Ana, path, "2027-01-12", h.Clock.Now().Add(time.Hour))

	assert.Equal(t, h.Clock.Now(), listCompletions(h)[0].DoneAt)
}

func TestRequiredPhotoBlocksACompletionWithoutOne(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, apitest.Object{"photoRequired": true})

	response := h.Ana.Post(path+"/completions", apitest.Object{"id": uuid.New(), "dueAt": "2027-01-12"})

	response.RequireError(http.StatusUnprocessableEntity, domain.CodePhotoRequired)
}

func TestUploadedPhotoSatisfiesARequiredPhoto(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path, ref := addChore(h, apitest.Object{"photoRequired": true}), h.Ana.UploadPhoto(h.Home)

	h.Ana.Post(path+"/completions", apitest.Object{"id": uuid.New(), "dueAt": "2027-01-12", "photoRef": ref}).RequireSuccess()

	assert.Equal(t, &ref, listCompletions(h)[0].PhotoRef)
}

func TestPendingPhotoIsAttachedLater(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path, id := addChore(h, apitest.Object{"photoRequired": true}), uuid.New()
	h.Cleo.Post(path+"/completions", apitest.Object{"id": id, "dueAt": "2027-01-12", "photoPending": true}).RequireSuccess()
	ref := h.Cleo.UploadPhoto(h.Home)

	h.Cleo.Patch(path+"/completions/"+id.String(), apitest.Object{"photoRef": ref}).RequireSuccess()

	completion := listCompletions(h)[0]
	assert.Equal(t, &ref, completion.PhotoRef)
	assert.False(t, completion.PhotoPending)
}

func TestCompletionRefusesThePhotoOfAnotherHome(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path, ref := addChore(h, nil), h.Ana.UploadPhoto(h.Ana.CreateHome())

	response := h.Ana.Post(path+"/completions", apitest.Object{"id": uuid.New(), "dueAt": "2027-01-12", "photoRef": ref})

	response.RequireError(http.StatusUnprocessableEntity, domain.CodePhotoNotFound)
}

func TestAttachingThePhotoOfAnotherHomeIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	completionPath := completeChore(h.Ana, addChore(h, nil), "2027-01-12")

	response := h.Ana.Patch(completionPath, apitest.Object{"photoRef": h.Ana.UploadPhoto(h.Ana.CreateHome())})

	response.RequireError(http.StatusUnprocessableEntity, domain.CodePhotoNotFound)
}

func TestAttachingAPhotoNeedsTheAuthorOrAnAdmin(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	completionPath := completeChore(h.Cleo, addChore(h, nil), "2027-01-12")

	response := h.Ben.Patch(completionPath, apitest.Object{"photoRef": h.Ben.UploadPhoto(h.Home)})

	response.RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestCompletingIsBlockedWhenReadOnly(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addChore(h, nil)
	h.AdvanceTime(access.TrialDuration)

	response := h.Ben.Post(path+"/completions", apitest.Object{"id": uuid.New(), "dueAt": "2027-01-12"})

	response.RequireError(http.StatusForbidden, domain.CodeReadOnly)
}
