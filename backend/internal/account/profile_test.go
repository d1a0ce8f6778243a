package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

func TestProfileIsRestampedInCurrentAndFormerHomes(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	formerHome := h.Ana.CreateHome(h.Ben)
	h.Ben.Post(formerHome.Path("leave"), nil).RequireSuccess()
	versionsByHome := map[*apitest.Home]int64{h.Home: h.Ana.Sync(h.Home).ToVersion, formerHome: h.Ana.Sync(formerHome).ToVersion}
	avatarRef := h.Ben.UploadPhoto(nil)

	h.Ben.Patch("/me", apitest.Object{"displayName": "Benjamin", "avatarRef": avatarRef}).RequireSuccess()

	for home, version := range versionsByHome {
		members := h.Ana.SyncSince(home, version).Members
		require.Len(t, members, 1)
		assert.Equal(t, "Benjamin", members[0].DisplayName)
		assert.Equal(t, &avatarRef, members[0].AvatarRef)
	}
}

func TestNullRemovesAvatar(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignIn("Ana")
	ana.Patch("/me", apitest.Object{"avatarRef": ana.UploadPhoto(nil)}).RequireSuccess()

	ana.Patch("/me", apitest.Object{"avatarRef": nil}).RequireSuccess()

	assert.Nil(t, apitest.Decode[database.User](ana.Get("/me")).AvatarRef)
}

func TestAvatarMustBeTheUsersOwnUpload(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ben.Patch("/me", apitest.Object{"avatarRef": h.Ana.UploadPhoto(nil)})

	response.RequireError(http.StatusUnprocessableEntity, domain.CodePhotoNotFound)
}

func TestInvalidDisplayNameIsRefused(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignIn("Ana")

	for _, displayName := range []string{"  ", "A\x00na", strings.Repeat("a", 41)} {
		ana.Patch("/me", apitest.Object{"displayName": displayName}).RequireInvalidField("displayName")
	}
}
