package changefeed_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/access"
	"hallway/backend/internal/database"
)

func TestFirstSyncHasTheHomeAndItsMembers(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	page := h.Cleo.Sync(h.Home)

	assert.Equal(t, &h.Home.Home, page.Home)
	assert.Len(t, page.Members, 3)
}

func TestSyncReturnsOnlyRowsChangedSinceTheCursor(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addItem(h.Ana.Client, h.Home, uuid.New()).RequireSuccess()
	written := addItem(h.Ana.Client, h.Home, uuid.New()).RequireChanges()

	page := h.Ben.SyncSince(h.Home, written.FromVersion)

	page.Access = nil
	assert.Equal(t, written, page)
}

func TestEmptySyncCarriesAccess(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	now := h.Clock.Now()

	page := h.Ben.SyncSince(h.Home, h.Ben.Sync(h.Home).ToVersion)

	assert.Equal(t, &database.Access{Source: "trial", ExpiresAt: now.Add(access.TrialDuration), CheckedAt: now}, page.Access)
}

func TestSyncDeliversTombstones(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	id := uuid.New()
	cursor := addItem(h.Ana.Client, h.Home, id).RequireChanges().ToVersion
	h.Ana.Delete(h.Home.Path("shopping-items", id)).RequireSuccess()

	items := h.Ben.SyncSince(h.Home, cursor).ShoppingItems

	require.Len(t, items, 1)
	assert.True(t, items[0].IsDeleted())
}

func TestCursorAheadOfTheHomeGetsTheHomesVersion(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	version := h.Ben.Sync(h.Home).ToVersion

	page := h.Ben.SyncSince(h.Home, version+100)

	assert.Equal(t, []int64{version, version}, []int64{page.FromVersion, page.ToVersion})
}
