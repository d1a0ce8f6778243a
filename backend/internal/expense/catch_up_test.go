package expense_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
)

func runJobsOn(h *apitest.Household, date domain.Date) {
	h.SetTime(string(date) + "T09:00:00Z")
	h.RunJobs()
}

func TestMonthlySeriesReturnsToItsAnchorDay(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addSeries(h, "2027-01-31", nil)

	runJobsOn(h, "2027-04-30")

	assert.Equal(t, []domain.Date{"2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"}, listDates(h))
}

func TestFutureFirstExpenseIsTheCopyForItsOwnDate(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.SetTime("2027-01-20T09:00:00Z")
	addSeries(h, "2027-02-01", nil)

	runJobsOn(h, "2027-02-01")
	runJobsOn(h, "2027-02-01")

	assert.Equal(t, []domain.Date{"2027-02-01"}, listDates(h))
	assert.EqualValues(t, "2027-03-01", getSeries(h).NextRunOn)
}

func TestCopyIsDueAtTheMidnightOfItsHome(t *testing.T) {
	t.Parallel()
	for timeZone, midnight := range map[string]string{
		"Pacific/Kiritimati": "2027-02-11T10:00:00Z",
		"America/Vancouver":  "2027-02-12T08:00:00Z",
	} {
		t.Run(timeZone, func(t *testing.T) {
			t.Parallel()
			h := apitest.NewHousehold(t)
			h.Ana.Patch(h.Home.Path(), apitest.Object{"timeZone": timeZone}).RequireSuccess()
			addSeries(h, "2027-01-12", nil)
			h.SetTime(midnight)

			h.AdvanceTime(-time.Second)
			h.RunJobs()
			require.Len(t, listExpenses(h), 1)
			h.AdvanceTime(time.Second)
			h.RunJobs()

			assert.Len(t, listExpenses(h), 2)
		})
	}
}

func TestJobRunsForAReadOnlyHome(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addSeries(h, "2027-01-12", nil)

	runJobsOn(h, "2027-02-12")

	require.False(t, h.Ben.GetAccess(h.Home).IsActive())
	assert.Len(t, listExpenses(h), 2)
}

func TestJobPublishesItsCopiesToSockets(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addSeries(h, "2027-01-12", nil)
	version, socket := h.Ana.Sync(h.Home).ToVersion, h.OpenSocket(h.Ana, h.Home)

	runJobsOn(h, "2027-02-12")

	assert.Len(t, socket.ReadVersion(version+1).Expenses, 1)
}

func TestFailingHomesDoNotStopTheOthers(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addSeries(h, "2027-01-12", nil)
	for range 5 {
		failingHome := h.Ben.CreateHome()
		h.Ben.CreateRow(failingHome, "expenses", apitest.Merge(apitest.NewExpense(h.Ben, 100, h.Ben), apitest.Object{"repeatRule": "monthly"}))
	}
	require.NoError(t, h.App.DB.Exec("UPDATE homes SET time_zone = 'Invalid/Zone' WHERE id <> ?", h.Home.ID).Error)
	h.SetTime("2027-02-12T09:00:00Z")

	err := h.App.RunJobs(t.Context())

	require.ErrorContains(t, err, "Invalid/Zone")
	assert.Len(t, listExpenses(h), 2)
}

func TestSeriesStopsAfterItsLastDateInTheLastYear(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addSeries(h, "2100-11-12", nil)

	runJobsOn(h, "2101-02-01")

	h.Ana = h.SignIn("Ana")
	assert.Equal(t, []domain.Date{"2100-11-12", "2100-12-12"}, listDates(h))
	assert.True(t, getSeries(h).IsDeleted())
}

func TestFourteenMonthsOfRentCreateEachCopyOnce(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.GrantAccess(h.Ana, h.Ben, h.Cleo)
	path := addSeries(h, "2027-01-31", apitest.NewEqualSplit(100000, h.Ana, h.Ben, h.Cleo))
	replica := h.StartReplica()

	for date := domain.Date("2027-01-13"); date <= "2028-03-12"; date = date.AddDays(1) {
		h.SetTime(string(date) + "T09:00:00Z")
		switch date {
		case "2027-05-15":
			h.Ben.Patch(path, apitest.NewEqualSplit(110001, h.Ana, h.Ben, h.Cleo)).RequireSuccess()
		case "2027-10-10":
			debtMinor := -h.Cleo.GetNetBalances(h.Home)[h.Cleo.ID]
			h.Cleo.Post(h.Home.Path("leave"), apitest.Object{"settlements": []any{apitest.NewSettlement(h.Cleo, h.Ben, debtMinor)}}).RequireSuccess()
			// Sessions that stay idle for a year expire.
			h.Ana = h.SignIn("Ana")
		}
		if isDown := "2027-07-27" <= date && date <= "2027-08-05"; isDown {
			continue
		}
		var group sync.WaitGroup
		for _, server := range []*apitest.Server{h.Server, replica} {
			group.Go(func() { assert.NoError(t, server.App.Services.Expenses.CatchUpHomes(t.Context())) })
		}
		group.Wait()
	}

	initial, increased, afterDeparture := newShares(h, 33334, 33333, 33333), newShares(h, 36667, 36667, 36667), newShares(h, 55001, 55000)
	expected := map[domain.Date][]domain.Share{
		"2027-01-31": initial, "2027-02-28": initial, "2027-03-31": initial, "2027-04-30": initial,
		"2027-05-31": increased, "2027-06-30": increased, "2027-07-31": increased, "2027-08-31": increased, "2027-09-30": increased,
		"2027-10-31": afterDeparture, "2027-11-30": afterDeparture, "2027-12-31": afterDeparture,
		"2028-01-31": afterDeparture, "2028-02-29": afterDeparture,
	}
	expenses, actual := listExpenses(h), map[domain.Date][]domain.Share{}
	for _, expense := range expenses {
		actual[expense.Date] = expense.Shares
	}
	assert.Len(t, expenses, len(expected))
	assert.Equal(t, expected, actual)
}
