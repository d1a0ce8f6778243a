package media_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/app"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/media"
)

const sevenDays = 7 * 24 * time.Hour

// addReceipt has Ben add an expense with a receipt, and returns the route of that expense.
func addReceipt(h *apitest.Household, home *apitest.Home, ref uuid.UUID) string {
	return h.Ben.CreateRow(home, "expenses", apitest.Merge(apitest.NewExpense(h.Ben, 100, h.Ben), apitest.Object{"receiptRef": ref}))
}

// addCompletionPhoto has Ben complete a chore with a photo, and returns the route of that completion.
func addCompletionPhoto(h *apitest.Household, ref uuid.UUID) string {
	path := h.Ben.CreateRow(h.Home, "chores", apitest.Object{"id": uuid.New(), "title": "Bins", "difficulty": 1, "dueAt": "2027-01-12"})
	completionID := uuid.NewString()
	h.Ben.Post(path+"/completions", apitest.Object{"id": completionID, "dueAt": "2027-01-12", "photoRef": ref}).RequireSuccess()
	return path + "/completions/" + completionID
}

// interceptedFiles runs beforeWrite ahead of each write, and fails that write with its error.
type interceptedFiles struct {
	media.FileStore
	beforeWrite func() error
}

func (f *interceptedFiles) Write(name string, content []byte) error {
	if err := f.beforeWrite(); err != nil {
		return err
	}
	return f.FileStore.Write(name, content)
}

func (f *interceptedFiles) install(options *app.Options) {
	f.FileStore, options.Files = options.Files, f
}

func TestUnreferencedPhotoIsKeptForSevenDays(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	ref := h.Ben.UploadPhoto(h.Home)
	h.AdvanceTime(sevenDays)

	h.RunJobs()

	getPhoto(h.Ben, ref).RequireSuccess()
}

func TestUnreferencedPhotosAreRemovedAfterSevenDays(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ben.UploadPhoto(h.Home)
	h.Ben.UploadPhoto(nil)
	h.AdvanceTime(sevenDays + time.Second)

	h.RunJobs()

	assert.Empty(t, h.Files.ListNames())
}

func TestReferencedPhotosAreKept(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	receiptRef, deletedReceiptRef, completionRef := h.Ben.UploadPhoto(h.Home), h.Ben.UploadPhoto(h.Home), h.Ben.UploadPhoto(h.Home)
	addReceipt(h, h.Home, receiptRef)
	h.Ben.Delete(addReceipt(h, h.Home, deletedReceiptRef)).RequireSuccess()
	addCompletionPhoto(h, completionRef)
	avatarRef := setAvatar(h.Ben)
	h.AdvanceTime(2 * sevenDays)

	h.RunJobs()

	for _, ref := range []uuid.UUID{receiptRef, deletedReceiptRef, completionRef, avatarRef} {
		getPhoto(h.Ana, ref).RequireSuccess()
	}
}

func TestPhotoInUseIsCheckedOnlyOnce(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addReceipt(h, h.Home, h.Ben.UploadPhoto(h.Home))
	h.AdvanceTime(sevenDays + time.Second)

	h.RunJobs()
	h.Ben.Patch(path, apitest.Object{"title": "Tea"}).RequireSuccess()

	var candidateCount int64
	require.NoError(t, h.App.DB.Table("photos").Where("is_cleanup_candidate").Count(&candidateCount).Error)
	assert.Zero(t, candidateCount)
}

func TestCheckedPhotosAreRemovedOnceTheirRowsDropThem(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	receiptRef, completionRef, avatarRef := h.Ben.UploadPhoto(h.Home), h.Ben.UploadPhoto(h.Home), setAvatar(h.Ben)
	expensePath, completionPath := addReceipt(h, h.Home, receiptRef), addCompletionPhoto(h, completionRef)
	h.AdvanceTime(sevenDays + time.Second)
	h.RunJobs()
	h.Ben.Patch(expensePath, apitest.Object{"receiptRef": nil}).RequireSuccess()
	h.Ben.Patch(completionPath, apitest.Object{"photoRef": h.Ben.UploadPhoto(h.Home)}).RequireSuccess()
	setAvatar(h.Ben)

	h.RunJobs()

	for _, ref := range []uuid.UUID{receiptRef, completionRef, avatarRef} {
		getPhoto(h.Ben, ref).RequireError(http.StatusNotFound, domain.CodeNotFound)
	}
}

func TestPhotosOfADeletedHomeAreRemoved(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	home := h.Ben.CreateHome()
	addReceipt(h, home, h.Ben.UploadPhoto(home))
	h.Ben.Post(home.Path("leave"), nil).RequireSuccess()

	h.RunJobs()

	assert.Empty(t, h.Files.ListNames())
}

func TestCleanupKeepsAPhotoThatIsBeingAttached(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	ref := h.Ben.UploadPhoto(nil)
	h.AdvanceTime(sevenDays + time.Second)
	attach := h.App.DB.Begin()
	defer attach.Rollback()
	require.NoError(t, attach.Exec("UPDATE users SET avatar_ref = ? WHERE id = ?", ref, h.Ben.ID).Error)
	var attachPID int
	require.NoError(t, attach.Raw("SELECT pg_backend_pid()").Scan(&attachPID).Error)

	result := make(chan error, 1)
	go func() { result <- h.App.Services.Media.DeleteUnreferenced(t.Context()) }()
	require.Eventually(t, func() bool {
		var isBlocking bool
		h.App.DB.Raw("SELECT EXISTS (SELECT FROM pg_stat_activity WHERE ? = ANY (pg_blocking_pids(pid)))", attachPID).Scan(&isBlocking)
		return isBlocking
	}, time.Minute, 10*time.Millisecond)
	require.NoError(t, attach.Commit().Error)

	require.NoError(t, <-result)
	getPhoto(h.Ben, ref).RequireSuccess()
}

func TestFileOfAnUploadThatFailedHalfwayIsRemoved(t *testing.T) {
	t.Parallel()
	files := &interceptedFiles{}
	h := apitest.NewHousehold(t, files.install)
	files.beforeWrite = func() error {
		if len(h.Files.ListNames()) > 0 {
			return errors.New("the disk is full")
		}
		return nil
	}
	h.Ben.UploadImage(h.Home, apitest.EncodePNG(t, 8, 8)).RequireError(http.StatusInternalServerError, domain.CodeInternal)
	h.AdvanceTime(sevenDays + time.Second)

	h.RunJobs()

	assert.Empty(t, h.Files.ListNames())
}
