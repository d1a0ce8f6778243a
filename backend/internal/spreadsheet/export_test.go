package spreadsheet_test

import (
	"bytes"
	"encoding/csv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
)

func addExpense(h *apitest.Household, title string) uuid.UUID {
	id := uuid.New()
	h.Ana.Post(h.Home.Path("expenses"), apitest.Object{
		"id": id, "title": title, "amountMinor": 1005, "date": "2027-01-11", "payerId": h.Ana.ID, "category": "other",
		"splitMode": "custom", "shares": []domain.Share{{UserID: h.Cleo.ID, ShareMinor: 1000}, {UserID: h.Ana.ID, ShareMinor: 5}},
	}).RequireSuccess()
	return id
}

func exportRecords(t *testing.T, h *apitest.Household) [][]string {
	content := h.Ben.Get(h.Home.Path("export.csv")).RequireSuccess().Body
	records, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(content, []byte("\uFEFF")))).ReadAll()
	require.NoError(t, err)
	return records
}

func TestExportListsExpensesAndSettlementsByDate(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Cleo.Post(h.Home.Path("settlements"),
		apitest.Object{"id": uuid.New(), "fromUserId": h.Cleo.ID, "toUserId": h.Ana.ID, "amountMinor": 1000}).RequireSuccess()
	addExpense(h, `Pizza, "large"`)

	assert.Equal(t, [][]string{
		{"Date", "Type", "Description", "Category", "Amount", "Currency", "Paid by", "Paid to", "Share of Ana", "Share of Ben", "Share of Cleo"},
		{"2027-01-11", "Expense", `Pizza, "large"`, "other", "10.05", "EUR", "Ana", "", "0.05", "", "10.00"},
		{"2027-01-12", "Payment", "", "", "10.00", "EUR", "Cleo", "Ana", "", "", ""},
	}, exportRecords(t, h))
}

func TestExportKeepsAFormulaAsText(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addExpense(h, "=1+1")

	assert.Equal(t, "'=1+1", exportRecords(t, h)[1][2])
}

func TestExportOmitsDeletedExpenses(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ana.Delete(h.Home.Path("expenses", addExpense(h, "Pizza"))).RequireSuccess()

	assert.Len(t, exportRecords(t, h), 1)
}

func TestExportWorksWhenReadOnly(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addExpense(h, "Pizza")
	h.AdvanceTime(15 * 24 * time.Hour)

	assert.Len(t, exportRecords(t, h), 2)
}
