package changefeed_test

import (
	"net/http"
	"slices"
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

func addItem(client *apitest.Client, home *apitest.Home, id uuid.UUID) *apitest.Response {
	return client.Post(home.Path("shopping-items"), apitest.Object{"id": id, "name": "Milk"})
}

func TestRepeatedKeyReturnsTheRecordedVersionWithoutRows(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	client, id := h.Ben.WithKey("key-1"), uuid.New()
	first := addItem(client, h.Home, id).RequireChanges()
	addItem(h.Ana.Client, h.Home, uuid.New()).RequireSuccess()

	repeated := addItem(client, h.Home, id).RequireChanges()

	assert.Equal(t, database.NewVersionNotice(first.Epoch, first.ToVersion), repeated)
}

func TestRepeatedEditDoesNotOverwriteALaterOne(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	id := uuid.New()
	addItem(h.Ben.Client, h.Home, id).RequireSuccess()
	path := h.Home.Path("shopping-items", id)
	h.Ben.WithKey("key-1").Patch(path, apitest.Object{"name": "Earlier"}).RequireSuccess()
	h.Ana.Patch(path, apitest.Object{"name": "Later"}).RequireSuccess()

	h.Ben.WithKey("key-1").Patch(path, apitest.Object{"name": "Earlier"}).RequireSuccess()

	assert.Equal(t, "Later", h.Ana.Sync(h.Home).ShoppingItems[0].Name)
}

func TestRecordedKeySucceedsAfterAccessEnds(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	client, id := h.Ben.WithKey("key-1"), uuid.New()
	addItem(client, h.Home, id).RequireSuccess()
	h.AdvanceTime(access.TrialDuration)

	assert.Equal(t, http.StatusOK, addItem(client, h.Home, id).Status)
}

func TestRefusedWriteDoesNotRecordItsKey(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	client, id := h.Ben.WithKey("key-1"), uuid.New()
	h.AdvanceTime(access.TrialDuration)
	addItem(client, h.Home, id).RequireError(http.StatusForbidden, domain.CodeReadOnly)
	h.GrantAccess(h.Ben)

	assert.Len(t, addItem(client, h.Home, id).RequireChanges().ShoppingItems, 1)
}

func TestUsersDoNotShareKeys(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	addItem(h.Ana.WithKey("key-1"), h.Home, uuid.New()).RequireSuccess()
	addItem(h.Ben.WithKey("key-1"), h.Home, uuid.New()).RequireSuccess()

	assert.Len(t, h.Ana.Sync(h.Home).ShoppingItems, 2)
}

func TestParallelRequestsWithOneKeyApplyOnce(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	var group sync.WaitGroup
	for range 12 {
		group.Go(func() { assert.Equal(t, http.StatusOK, addItem(h.Ben.WithKey("key-1"), h.Home, uuid.New()).Status) })
	}
	group.Wait()

	assert.Len(t, h.Ana.Sync(h.Home).ShoppingItems, 1)
}

func TestParallelWritesOnTwoReplicasTakeConsecutiveVersions(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	clients := []*apitest.Client{h.Ana.Client, h.Ben.WithServer(h.StartReplica())}
	startVersion := h.Ana.Sync(h.Home).ToVersion

	steps := make([]int64, 8)
	var group sync.WaitGroup
	for index := range steps {
		group.Go(func() {
			steps[index] = addItem(clients[index%2], h.Home, uuid.New()).RequireChanges().ToVersion - startVersion
		})
	}
	group.Wait()

	slices.Sort(steps)
	assert.Equal(t, []int64{1, 2, 3, 4, 5, 6, 7, 8}, steps)
}

func TestIDFromAnotherHomeIsAConflict(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	id := uuid.New()
	addItem(h.Ben.Client, h.Home, id).RequireSuccess()

	addItem(h.Ben.Client, h.Ben.CreateHome(), id).RequireError(http.StatusConflict, domain.CodeConflict)

	assert.Len(t, h.Ana.Sync(h.Home).ShoppingItems, 1)
}

func TestTrialEndsAfterExactlyFourteenDays(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.AdvanceTime(14*24*time.Hour - time.Millisecond)
	addItem(h.Ben.Client, h.Home, uuid.New()).RequireSuccess()

	h.AdvanceTime(time.Millisecond)
	addItem(h.Ben.Client, h.Home, uuid.New()).RequireError(http.StatusForbidden, domain.CodeReadOnly)
}
