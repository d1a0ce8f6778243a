package spreadsheet_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/api"
	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/spreadsheet"
)

const (
	header  = "Date,Description,Category,Cost,Currency,Ana Silva,Ben,Dara\n"
	teaRow  = "2026-11-02,Tea,Groceries,9.00,EUR,6.00,-3.00,-3.00\n"
	teaFile = header + teaRow
)

func importFile(h *apitest.Household, content string) api.ImportReport {
	return apitest.Decode[api.ImportReport](h.Ana.Upload(h.Home.Path("imports"), nil, []byte(content)))
}

func TestImportCreatesExpensesWithExactShares(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	memberIDs := fmt.Sprintf("%s,%s,%s", h.Ana.ID, h.Ben.ID, h.Cleo.ID)

	h.Ana.Upload(h.Home.Path("imports"), map[string]string{"memberIds": memberIDs}, []byte(teaFile)).RequireSuccess()

	expenses := h.Ben.Sync(h.Home).Expenses
	require.Len(t, expenses, 1)
	assert.Equal(t, h.Ana.ID, expenses[0].PayerID)
	assert.Equal(t, []domain.Share{
		{UserID: h.Ana.ID, ShareMinor: 300}, {UserID: h.Ben.ID, ShareMinor: 300}, {UserID: h.Cleo.ID, ShareMinor: 300},
	}, expenses[0].Shares)
}

func TestPaymentBecomesOneSettlementForEachRecipient(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	importFile(h, header+"2026-11-03,Ana paid,Zahlung,15.00,EUR,15.00,-10.00,-5.00\n")

	var amounts []int64
	for _, settlement := range h.Ana.Sync(h.Home).Settlements {
		assert.Equal(t, h.Ana.ID, settlement.FromUserID)
		amounts = append(amounts, settlement.AmountMinor)
	}
	assert.ElementsMatch(t, []int64{1000, 500}, amounts)
}

func TestPreviewMatchesNamesAndReportsBalances(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ana.Upload(h.Home.Path("imports/preview"), nil, []byte(teaFile)).RequireSuccess()

	assert.JSONEq(t, fmt.Sprintf(`{"expenseCount": 1, "settlementCount": 0, "duplicateCount": 0, "missingCount": 0, "skippedRows": [], "columns": [
		{"name": "Ana Silva", "userId": %q, "netMinor": 600},
		{"name": "Ben", "userId": %q, "netMinor": -300},
		{"name": "Dara", "userId": null, "netMinor": -300}]}`, h.Ana.ID, h.Ben.ID), string(response.Body))
}

func TestPreviewChangesNothing(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	expected := h.Ana.Sync(h.Home)

	h.Ana.Upload(h.Home.Path("imports/preview"), nil, []byte(teaFile)).RequireSuccess()

	assert.Equal(t, expected, h.Ana.Sync(h.Home))
}

func TestUnmappedNameBecomesOneFormerMember(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	version := h.Ana.Sync(h.Home).ToVersion

	importFile(h, teaFile)
	importFile(h, teaFile+teaRow)

	members := h.Ana.SyncSince(h.Home, version).Members
	require.Len(t, members, 1)
	assert.Equal(t, "Dara", members[0].DisplayName)
	assert.NotNil(t, members[0].LeftAt)
}

func TestLargeImportSyncsWholeInPages(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	importFile(h, header+strings.Repeat(teaRow, 2600))

	firstPage := h.Ben.Sync(h.Home)
	secondPage := h.Ben.SyncSince(h.Home, firstPage.ToVersion)

	assert.True(t, firstPage.HasMore)
	assert.False(t, secondPage.HasMore)
	isSeen := map[uuid.UUID]bool{}
	for _, expense := range append(firstPage.Expenses, secondPage.Expenses...) {
		isSeen[expense.ID] = true
	}
	assert.Len(t, isSeen, 2600)
}

func TestLargeImportPublishesOnlyANotice(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	version := h.Ben.Sync(h.Home).ToVersion
	socket := h.OpenSocket(h.Ben, h.Home)

	importFile(h, header+strings.Repeat(teaRow, 600))

	notice := socket.ReadVersion(version + 1)
	assert.Equal(t, version+2, notice.FromVersion)
	assert.Empty(t, notice.Expenses)
}

func TestInvalidRowImportsNothing(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ana.Upload(h.Home.Path("imports"), nil, []byte(teaFile+"soon,Tea,General,2,EUR,1,-1,0\n")).
		RequireError(http.StatusUnprocessableEntity, domain.CodeImportInvalidRow)

	assert.Empty(t, h.Ana.Sync(h.Home).Expenses)
}

func TestOneMemberCannotFillTwoColumns(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	memberIDs := fmt.Sprintf("%s,%s,", h.Ana.ID, h.Ana.ID)

	h.Ana.Upload(h.Home.Path("imports"), map[string]string{"memberIds": memberIDs}, []byte(teaFile)).RequireInvalidField("memberIds")
}

func TestOnlyAnAdminImports(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ben.Upload(h.Home.Path("imports"), nil, []byte(teaFile)).RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestImportNeedsFullAccess(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.AdvanceTime(15 * 24 * time.Hour)

	h.Ana.Upload(h.Home.Path("imports"), nil, []byte(teaFile)).RequireError(http.StatusForbidden, domain.CodeReadOnly)
}

func TestOversizedFileIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ana.Upload(h.Home.Path("imports"), nil, bytes.Repeat([]byte("a"), spreadsheet.MaxFileBytes+1)).
		RequireError(http.StatusRequestEntityTooLarge, domain.CodeTooLarge)
}

func TestFileWithTooManyRowsIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ana.Upload(h.Home.Path("imports/preview"), nil, []byte(header+strings.Repeat("note\n", 100_001)))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, domain.CodeTooLarge).Message, "100000")
}

func TestRowsThatExpandToTooManyExpensesAreRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	wideHeader := "Date,Description,Category,Cost,Currency" + strings.Repeat(",Name", 100) + "\n"
	rowWithFiftyPayers := "2026-11-02,Tea,General,100,EUR" + strings.Repeat(",1,-1", 50) + "\n"

	response := h.Ana.Upload(h.Home.Path("imports/preview"), nil, []byte(wideHeader+strings.Repeat(rowWithFiftyPayers, 2001)))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, domain.CodeTooLarge).Message, "100000")
}
