package media_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
)

func TestUploadThatIsDeletedWhileItIsWrittenLeavesNoFile(t *testing.T) {
	t.Parallel()
	files := &interceptedFiles{}
	h := apitest.NewHousehold(t, files.install)
	files.beforeWrite = func() error { return h.App.Services.Media.DeleteUserPhotos(t.Context(), h.Ben.ID) }

	response := h.Ben.UploadImage(h.Home, apitest.EncodePNG(t, 8, 8))

	response.RequireError(http.StatusNotFound, domain.CodeNotFound)
	assert.Empty(t, h.Files.ListNames())
}

func TestAccountDeletionClearsTheRefsOfTheUsersPhotos(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addReceipt(h, h.Home, h.Cleo.UploadPhoto(h.Home))
	addCompletionPhoto(h, h.Cleo.UploadPhoto(h.Home))
	version := h.Ana.Sync(h.Home).ToVersion

	h.Cleo.Delete("/me").RequireSuccess()

	changes := h.Ana.SyncSince(h.Home, version)
	assert.Nil(t, changes.Expenses[0].ReceiptRef)
	assert.Nil(t, changes.ChoreCompletions[0].PhotoRef)
}

func TestAccountDeletionRemovesOnlyTheUsersFiles(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addReceipt(h, h.Home, h.Ana.UploadPhoto(h.Home))
	expected := h.Files.ListNames()
	addReceipt(h, h.Home, h.Cleo.UploadPhoto(h.Home))
	setAvatar(h.Cleo)

	h.Cleo.Delete("/me").RequireSuccess()

	assert.ElementsMatch(t, expected, h.Files.ListNames())
}

func TestUploadThatStartedBeforeAnAccountDeletionLeavesNoFile(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ben.Delete("/me").RequireSuccess()

	// A request that is past its authentication continues in the service.
	_, err := h.App.Services.Media.Upload(t.Context(), h.Ben.ID, nil, apitest.EncodePNG(t, 8, 8))

	assert.True(t, domain.HasCode(err, domain.CodeUnauthenticated), "error: %v", err)
	assert.Empty(t, h.Files.ListNames())
}
