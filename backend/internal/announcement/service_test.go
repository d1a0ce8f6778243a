package announcement_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
)

// postAnnouncement posts as Ben and returns the announcement's id.
func postAnnouncement(h *apitest.Household) uuid.UUID {
	id := uuid.New()
	h.Ben.Post(h.Home.Path("announcements"), apitest.Object{"id": id, "body": "Plumber at 9"}).RequireSuccess()
	return id
}

func TestPostSyncsToOtherMembersExactlyAsReturned(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	created := h.Ben.Post(h.Home.Path("announcements"), apitest.Object{"id": uuid.New(), "body": "Plumber at 9", "pinned": true}).RequireChanges()

	require.Len(t, created.Announcements, 1)
	assert.Equal(t, h.Ben.ID, created.Announcements[0].AuthorID)
	assert.Equal(t, created.Announcements, h.Cleo.Sync(h.Home).Announcements)
}

func TestBodyLimitCountsCodePoints(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ben.Post(h.Home.Path("announcements"), apitest.Object{"id": uuid.New(), "body": strings.Repeat("🎉", 1000)}).RequireSuccess()
	h.Ben.Post(h.Home.Path("announcements"), apitest.Object{"id": uuid.New(), "body": strings.Repeat("a", 1001)}).RequireInvalidField("body")
}

func TestChangedBodySetsEditedAt(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	edited := h.Ben.Patch(h.Home.Path("announcements", postAnnouncement(h)), apitest.Object{"body": "Plumber at 10"}).RequireChanges()

	assert.Equal(t, "Plumber at 10", edited.Announcements[0].Body)
	assert.NotNil(t, edited.Announcements[0].EditedAt)
}

func TestPinningLeavesEditedAtUnset(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	pinned := h.Ana.Patch(h.Home.Path("announcements", postAnnouncement(h)), apitest.Object{"body": "Plumber at 9", "pinned": true}).RequireChanges()

	assert.True(t, pinned.Announcements[0].Pinned)
	assert.Nil(t, pinned.Announcements[0].EditedAt)
}

func TestAnotherMemberCannotEditPost(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Cleo.Patch(h.Home.Path("announcements", postAnnouncement(h)), apitest.Object{"body": "Cancelled"})

	response.RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestRestoreUndoesDelete(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := h.Home.Path("announcements", postAnnouncement(h))
	require.NotNil(t, h.Ben.Delete(path).RequireChanges().Announcements[0].DeletedAt)

	restored := h.Ben.Post(path+"/restore", nil).RequireChanges()

	assert.Nil(t, restored.Announcements[0].DeletedAt)
}
