package media_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
)

// addPendingReceipt has Ben add an expense whose receipt is not uploaded yet, and returns its route.
func addPendingReceipt(h *apitest.Household) string {
	return h.Ben.CreateRow(h.Home, "expenses", apitest.Merge(apitest.NewExpense(h.Ben, 100, h.Ben), apitest.Object{"receiptPending": true}))
}

func TestLeavingCancelsAPendingReceipt(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addPendingReceipt(h)
	version := h.Ana.Sync(h.Home).ToVersion

	h.Ben.Post(h.Home.Path("leave"), nil).RequireSuccess()

	expenses := h.Ana.SyncSince(h.Home, version).Expenses
	require.Len(t, expenses, 1)
	assert.False(t, expenses[0].ReceiptPending)
}

func TestRemovalCancelsAPendingCompletionPhoto(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := h.Ben.CreateRow(h.Home, "chores", apitest.Object{"id": uuid.New(), "title": "Bins", "difficulty": 1, "dueAt": "2027-01-12"})
	h.Ben.Post(path+"/completions", apitest.Object{"id": uuid.New(), "dueAt": "2027-01-12", "photoPending": true}).RequireSuccess()

	changes := h.Ana.Delete(h.Home.Path("members", h.Ben.ID)).RequireChanges()

	require.Len(t, changes.ChoreCompletions, 1)
	assert.False(t, changes.ChoreCompletions[0].PhotoPending)
}

func TestReceiptStaysPendingWhenOnlyTheExpensesAuthorLeaves(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ana.Patch(addPendingReceipt(h), apitest.Object{"receiptPending": true}).RequireSuccess()

	h.Ben.Post(h.Home.Path("leave"), nil).RequireSuccess()

	assert.True(t, h.Ana.Sync(h.Home).Expenses[0].ReceiptPending)
}
