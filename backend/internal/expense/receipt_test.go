package expense_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
)

func TestAttachingAReceiptClearsReceiptPending(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path, ref := addExpense(h, apitest.Object{"receiptPending": true}), h.Ben.UploadPhoto(h.Home)

	h.Ben.Patch(path, apitest.Object{"receiptRef": ref}).RequireSuccess()

	expense := getExpense(h)
	assert.Equal(t, &ref, expense.ReceiptRef)
	assert.False(t, expense.ReceiptPending)
}

func TestDeletedExpenseTakesOnlyTheReceiptFromAnEdit(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path, ref := addExpense(h, apitest.Object{"receiptPending": true}), h.Ben.UploadPhoto(h.Home)
	h.Ben.Delete(path).RequireSuccess()

	h.Ben.Patch(path, apitest.Object{"receiptRef": ref, "title": "Pizza"}).RequireSuccess()

	expense := getExpense(h)
	assert.Equal(t, &ref, expense.ReceiptRef)
	assert.False(t, expense.ReceiptPending)
	assert.Equal(t, "Groceries", expense.Title)
	assert.True(t, expense.IsDeleted())
}

func TestNullRemovesTheReceipt(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addExpense(h, apitest.Object{"receiptRef": h.Ben.UploadPhoto(h.Home)})

	h.Ben.Patch(path, apitest.Object{"receiptRef": nil}).RequireSuccess()

	assert.Nil(t, getExpense(h).ReceiptRef)
}

func TestReceiptOfAnotherHomeIsRefusedAndNothingIsLost(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addExpense(h, apitest.Object{"receiptRef": h.Ben.UploadPhoto(h.Home)})
	foreignReceipt, expected := apitest.Object{"receiptRef": h.Ben.UploadPhoto(h.Ben.CreateHome())}, h.Ana.Sync(h.Home)

	h.Ben.Patch(path, foreignReceipt).RequireError(http.StatusUnprocessableEntity, domain.CodePhotoNotFound)
	h.Ben.Post(h.Home.Path("expenses"), newExpense(h, foreignReceipt)).RequireError(http.StatusUnprocessableEntity, domain.CodePhotoNotFound)

	assert.Equal(t, expected, h.Ana.Sync(h.Home))
}

func TestReceiptChangeRecordsNoEditor(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addExpense(h, nil)

	h.Ben.Patch(path, apitest.Object{"receiptPending": true}).RequireSuccess()
	h.Ben.Patch(path, apitest.Object{"receiptRef": h.Ben.UploadPhoto(h.Home)}).RequireSuccess()

	assert.Nil(t, getExpense(h).UpdatedBy)
}
