package expense_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// addSeries is addExpense for a monthly expense from date. It returns the route of the series.
func addSeries(h *apitest.Household, date string, fields apitest.Object) string {
	id := uuid.New()
	addExpense(h, apitest.Merge(apitest.Object{"id": id, "date": date, "repeatRule": "monthly"}, fields))
	return h.Home.Path("expense-series", id)
}

func getSeries(h *apitest.Household) *database.ExpenseSeries {
	return h.Ana.Sync(h.Home).ExpenseSeries[0]
}

// listExpenses returns the expenses that are not deleted, in date order.
func listExpenses(h *apitest.Household) []*database.Expense {
	expenses := slices.DeleteFunc(h.Ana.Sync(h.Home).Expenses, (*database.Expense).IsDeleted)
	slices.SortFunc(expenses, func(left, right *database.Expense) int { return left.Date.Time().Compare(right.Date.Time()) })
	return expenses
}

func listDates(h *apitest.Household) []domain.Date {
	var dates []domain.Date
	for _, expense := range listExpenses(h) {
		dates = append(dates, expense.Date)
	}
	return dates
}

func TestSeriesHasTheIDOfItsFirstExpense(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	addSeries(h, "2027-01-12", nil)

	expense := getExpense(h)
	assert.Equal(t, expense.ID, getSeries(h).ID)
	assert.Equal(t, &expense.ID, expense.SeriesID)
}

func TestBackdatedSeriesCreatesItsDueCopies(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	addSeries(h, "2026-12-29", apitest.Object{"repeatRule": "weekly"})

	assert.Equal(t, []domain.Date{"2026-12-29", "2027-01-05", "2027-01-12"}, listDates(h))
	assert.EqualValues(t, "2027-01-19", getSeries(h).NextRunOn)
}

func TestCopyHasNoReceipt(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	addSeries(h, "2026-12-12", apitest.Object{"receiptRef": h.Ben.UploadPhoto(h.Home)})

	assert.Nil(t, listExpenses(h)[1].ReceiptRef)
}

func TestBackdatedSeriesMayCreate120Copies(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	addSeries(h, "2017-01-12", nil)

	assert.Len(t, listExpenses(h), 121)
}

func TestSeriesWithMoreThan120DueCopiesIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ben.Post(h.Home.Path("expenses"), newExpense(h, apitest.Object{"date": "2016-12-12", "repeatRule": "monthly"}))

	response.RequireError(http.StatusUnprocessableEntity, domain.CodeTooManyCopies)
	assert.Empty(t, listExpenses(h))
}

func TestSeriesWithNoSecondDateByTheLastYearIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ben.Post(h.Home.Path("expenses"), newExpense(h, apitest.Object{"date": "2100-12-12", "repeatRule": "monthly"}))

	response.RequireInvalidField("repeatRule")
}

func TestEditStartsASeries(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addExpense(h, apitest.Object{"date": "2026-01-10"})

	h.Ben.Patch(path, apitest.Object{"repeatRule": "yearly"}).RequireSuccess()

	assert.Equal(t, []domain.Date{"2026-01-10", "2027-01-10"}, listDates(h))
}

func TestEditOfOneCopyLeavesItsSeries(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addSeries(h, "2027-01-12", nil)
	expected := getSeries(h)

	h.Ben.Patch(h.Home.Path("expenses", expected.ID), apitest.Merge(apitest.NewEqualSplit(10, h.Ben), apitest.Object{"repeatRule": "weekly"})).RequireSuccess()

	assert.Equal(t, []*database.ExpenseSeries{expected}, h.Ana.Sync(h.Home).ExpenseSeries)
}

func TestSeriesEditChangesOnlyFutureCopies(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addSeries(h, "2027-01-12", nil)

	h.Ben.Patch(path, apitest.NewEqualSplit(3300, h.Ana, h.Ben, h.Cleo)).RequireSuccess()
	runJobsOn(h, "2027-02-12")

	expenses := listExpenses(h)
	assert.EqualValues(t, 3000, expenses[0].AmountMinor)
	assert.EqualValues(t, 3300, expenses[1].AmountMinor)
}

func TestEditedNextDateBecomesTheAnchorDay(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addSeries(h, "2027-01-12", nil)

	h.Ben.Patch(path, apitest.Object{"nextRunOn": "2027-02-20"}).RequireSuccess()
	runJobsOn(h, "2027-03-20")

	assert.Equal(t, []domain.Date{"2027-01-12", "2027-02-20", "2027-03-20"}, listDates(h))
}

func TestWeeklySeriesMadeMonthlyRepeatsFromItsNextDate(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addSeries(h, "2027-01-12", apitest.Object{"repeatRule": "weekly"})

	h.Ben.Patch(path, apitest.Object{"repeatRule": "monthly"}).RequireSuccess()
	runJobsOn(h, "2027-02-19")

	assert.Equal(t, []domain.Date{"2027-01-12", "2027-01-19", "2027-02-19"}, listDates(h))
}

func TestDeletedCopyIsNeverGeneratedAgain(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addSeries(h, "2026-11-12", nil)
	h.Ben.Delete(h.Home.Path("expenses", listExpenses(h)[1].ID)).RequireSuccess()

	h.Ben.Patch(path, apitest.Object{"nextRunOn": "2026-11-12"}).RequireSuccess()

	assert.Equal(t, []domain.Date{"2026-11-12", "2027-01-12"}, listDates(h))
}

func TestStoppedSeriesCreatesNoCopies(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addSeries(h, "2027-01-12", nil)

	h.Ben.Delete(path).RequireSuccess()
	runJobsOn(h, "2027-03-12")

	assert.Equal(t, []domain.Date{"2027-01-12"}, listDates(h))
}

func TestRestoredSeriesDropsAMemberWhoLeftMeanwhile(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := addSeries(h, "2027-01-12", nil)
	h.Ben.Delete(path).RequireSuccess()
	removeCleo(h)

	h.Ben.Post(path+"/restore", nil).RequireSuccess()

	assert.Equal(t, newShares(h, 1500, 1500), getSeries(h).Shares)
}

func TestSeriesWithAFormerMemberStartsPaused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	removeCleo(h)

	addSeries(h, "2026-11-12", nil)
	runJobsOn(h, "2027-01-13")

	assert.Equal(t, database.SeriesPaused, getSeries(h).Status)
	assert.Equal(t, []domain.Date{"2026-11-12"}, listDates(h))
}

func TestReviewedSeriesResumesAndCatchesUp(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	removeCleo(h)
	path := addSeries(h, "2026-11-12", nil)

	h.Ben.Patch(path, apitest.NewEqualSplit(3000, h.Ana, h.Ben)).RequireSuccess()

	assert.Equal(t, database.SeriesActive, getSeries(h).Status)
	assert.Equal(t, []domain.Date{"2026-11-12", "2026-12-12", "2027-01-12"}, listDates(h))
}

func removeCleo(h *apitest.Household) {
	h.Ana.Delete(h.Home.Path("members", h.Cleo.ID)).RequireSuccess()
}
