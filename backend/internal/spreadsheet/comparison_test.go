package spreadsheet_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hallway/backend/api"
	"hallway/backend/dev/apitest"
)

const rentRow = "2026-10-01,Rent,Rent,900.00,EUR,600.00,-300.00,-300.00\n"

// importAsHousehold maps the three columns of content to Ana, Ben and Cleo.
func importAsHousehold(h *apitest.Household, content string) api.ImportReport {
	fields := map[string]string{"memberIds": fmt.Sprintf("%s,%s,%s", h.Ana.ID, h.Ben.ID, h.Cleo.ID)}
	return apitest.Decode[api.ImportReport](h.Ana.Upload(h.Home.Path("imports"), fields, []byte(content)))
}

func TestImportingAgainAddsOnlyNewRows(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	importFile(h, teaFile+teaRow)

	report := importFile(h, teaFile+teaRow+teaRow)

	assert.Equal(t, 2, report.DuplicateCount)
	assert.Len(t, h.Ana.Sync(h.Home).Expenses, 3)
}

func TestRowsAreDuplicatesUnderAnotherMapping(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	importFile(h, teaFile)

	report := importAsHousehold(h, teaFile)

	assert.Equal(t, 1, report.DuplicateCount)
}

func TestRowsOfARenamedMemberAreDuplicatesOnceMapped(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	file := teaFile + "2026-11-03,Dara paid Ana,Payment,3.00,EUR,-3.00,0.00,3.00\n"
	importAsHousehold(h, file)

	report := importAsHousehold(h, strings.ReplaceAll(file, "Dara", "D. Okafor")+teaRow)

	assert.Equal(t, 2, report.DuplicateCount)
	assert.Equal(t, 1, report.ExpenseCount)
}

func TestRowsOfARenamedMemberAreSkippedWhileUnmapped(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	importFile(h, teaFile)

	report := importFile(h, strings.Replace(teaFile, "Dara", "D. Okafor", 1))

	assert.Zero(t, report.ExpenseCount)
	assert.Equal(t, api.ImportSkippedRowReasonChangedSinceImport, report.SkippedRows[0].Reason)
}

func TestEditedRowIsSkippedAndReported(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	importFile(h, teaFile)

	for field, editedRow := range map[string]string{
		"cost":        "2026-11-02,Tea,Groceries,12.00,EUR,8.00,-4.00,-4.00\n",
		"payer":       "2026-11-02,Tea,Groceries,9.00,EUR,-3.00,6.00,-3.00\n",
		"description": "2026-11-02,Green tea,Groceries,9.00,EUR,6.00,-3.00,-3.00\n",
		"date":        "2026-10-27,Tea,Groceries,9.00,EUR,6.00,-3.00,-3.00\n",
	} {
		report := importFile(h, header+editedRow)

		assert.Zero(t, report.ExpenseCount, field)
		assert.Equal(t, []api.ImportSkippedRow{{
			Line: 2, Description: strings.Split(editedRow, ",")[1], Currency: "EUR", Reason: api.ImportSkippedRowReasonChangedSinceImport,
		}}, report.SkippedRows, field)
	}
}

func TestSimilarRowIsNewWhileTheFileHasTheImportedOne(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	importFile(h, teaFile)

	report := importFile(h, header+"2026-11-02,Tea,Groceries,12.00,EUR,8.00,-4.00,-4.00\n"+teaRow)

	assert.Equal(t, 1, report.ExpenseCount)
}

func TestEqualRowAWeekLaterIsNew(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	importFile(h, teaFile)

	report := importFile(h, strings.Replace(teaFile, "2026-11-02", "2026-11-09", 1))

	assert.Equal(t, 1, report.ExpenseCount)
}

func TestImportedRowThatTheFileLacksIsCountedAsMissing(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	importFile(h, teaFile+rentRow)

	assert.Equal(t, 1, importFile(h, teaFile).MissingCount)
}

func TestEditedRowIsNotCountedAsMissing(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	importFile(h, teaFile+rentRow)

	report := importFile(h, strings.Replace(teaFile, "Tea", "Green tea", 1)+rentRow)

	assert.Zero(t, report.MissingCount)
}

func TestNothingIsMissingFromAnUnrelatedFile(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	importFile(h, teaFile)

	assert.Zero(t, importFile(h, header+rentRow).MissingCount)
}

func TestRoundedRowIsADuplicateBelowANewRow(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ana.Patch(h.Home.Path(), apitest.Object{"currency": "JPY"}).RequireSuccess()
	ramenRow := "2026-11-02,Ramen,General,1000.00,JPY,666.67,-333.33,-333.34\n"
	importFile(h, header+ramenRow)

	report := importFile(h, header+strings.Replace(ramenRow, "Ramen", "Udon", 1)+ramenRow)

	assert.Equal(t, 1, report.DuplicateCount)
}
