package media_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/access"
	"hallway/backend/internal/app"
	"hallway/backend/internal/domain"
)

func getPhoto(user *apitest.User, ref uuid.UUID) *apitest.Response {
	return user.Get("/media/" + ref.String())
}

func setAvatar(user *apitest.User) uuid.UUID {
	ref := user.UploadPhoto(nil)
	user.Patch("/me", apitest.Object{"avatarRef": ref}).RequireSuccess()
	return ref
}

func TestHousemateReadsAPhoto(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	ref := h.Ben.UploadPhoto(h.Home)

	getPhoto(h.Cleo, ref).RequireSuccess()
}

func TestOnlyTheViewersDeviceMayCacheAPhoto(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	ref := h.Ben.UploadPhoto(h.Home)

	response := getPhoto(h.Ben, ref).RequireSuccess()

	assert.Equal(t, "private, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestPhotoStaysReadableWhenReadOnly(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	ref := h.Ben.UploadPhoto(h.Home)
	h.AdvanceTime(access.TrialDuration)

	getPhoto(h.Cleo, ref).RequireSuccess()
}

func TestPhotoIsHiddenFromTheUploadersOtherHome(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	ref := h.Ben.UploadPhoto(h.Ben.CreateHome())

	getPhoto(h.Cleo, ref).RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestPhotoIsHiddenFromAFormerMember(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	ref := h.Cleo.UploadPhoto(h.Home)
	h.Cleo.Post(h.Home.Path("leave"), nil).RequireSuccess()

	getPhoto(h.Cleo, ref).RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestUnknownSizeIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	ref := h.Ben.UploadPhoto(h.Home)

	h.Ben.Get("/media/" + ref.String() + "?size=huge").RequireInvalidField("size")
}

func TestUserWithoutAHomeReadsTheirOwnAvatar(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	dan := h.SignIn("Dan")

	getPhoto(dan, setAvatar(dan)).RequireSuccess()
}

func TestAvatarOfAFormerMemberStaysReadable(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	ref := setAvatar(h.Cleo)
	h.Cleo.Post(h.Home.Path("leave"), nil).RequireSuccess()

	getPhoto(h.Ben, ref).RequireSuccess()
}

func TestAvatarIsHiddenFromAUserWhoSharesNoHome(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	ref := setAvatar(h.Ben)
	h.Cleo.Post(h.Home.Path("leave"), nil).RequireSuccess()
	h.Cleo.CreateHome()

	getPhoto(h.Cleo, ref).RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestUploadToAHomeNeedsMembership(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.SignIn("Dan").UploadImage(h.Home, apitest.EncodePNG(t, 8, 8))

	response.RequireError(http.StatusForbidden, domain.CodeNotMember)
}

func TestUploadToAHomeNeedsFullAccess(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.AdvanceTime(access.TrialDuration)

	response := h.Ben.UploadImage(h.Home, apitest.EncodePNG(t, 8, 8))

	response.RequireError(http.StatusForbidden, domain.CodeReadOnly)
}

func TestAvatarUploadWorksWhenReadOnly(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.AdvanceTime(access.TrialDuration)

	getPhoto(h.Ana, setAvatar(h.Ben)).RequireSuccess()
}

func TestMalformedHomeIDIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ben.Upload("/media", map[string]string{"homeId": "flat-2"}, apitest.EncodePNG(t, 8, 8))

	response.RequireInvalidField("homeId")
}

func TestUploadsAreLimitedPerUser(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t, func(options *app.Options) { options.Limits.PhotosPerUserPerDay = 1 })
	h.Ben.UploadPhoto(nil)

	response := h.Ben.UploadImage(h.Home, apitest.EncodePNG(t, 8, 8))

	response.RequireError(http.StatusTooManyRequests, domain.CodeRateLimited)
}
