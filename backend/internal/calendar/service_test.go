package calendar_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
)

func newEvent(startAt, endAt string, isAllDay bool) apitest.Object {
	return apitest.Object{"id": uuid.New(), "title": "House meeting", "type": "meeting", "startAt": startAt, "endAt": endAt, "allDay": isAllDay}
}

func assertPeriod(t *testing.T, h *apitest.Household, startAt, endAt domain.WallClock) {
	t.Helper()
	event := h.Ana.Sync(h.Home).Events[0]
	assert.Equal(t, startAt, event.StartAt)
	assert.Equal(t, endAt, event.EndAt)
}

func TestAllDayEventKeepsItsDateInEveryTimeZone(t *testing.T) {
	t.Parallel()
	for _, timeZone := range []string{"Pacific/Auckland", "America/Vancouver"} {
		t.Run(timeZone, func(t *testing.T) {
			t.Parallel()
			h := apitest.NewHousehold(t)
			h.Ben.CreateRow(h.Home, "events", newEvent("2027-02-06", "2027-02-06", true))

			h.Ana.Patch(h.Home.Path(), apitest.Object{"timeZone": timeZone}).RequireSuccess()

			assertPeriod(t, h, "2027-02-06", "2027-02-06")
		})
	}
}

func TestAllDayEventDropsItsTimes(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ben.CreateRow(h.Home, "events", newEvent("2027-02-06T19:00", "2027-02-06T08:00", true))

	assertPeriod(t, h, "2027-02-06", "2027-02-06")
}

func TestEndBeforeTheStartIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	response := h.Ben.Post(h.Home.Path("events"), newEvent("2027-02-06T19:00", "2027-02-06T18:59", false))

	response.RequireInvalidField("endAt")
}

func TestTimedEventNeedsBothTimes(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ben.Post(h.Home.Path("events"), newEvent("2027-02-06", "2027-02-06T20:00", false)).RequireInvalidField("startAt")
	h.Ben.Post(h.Home.Path("events"), newEvent("2027-02-06T19:00", "2027-02-07", false)).RequireInvalidField("endAt")
}

func TestEditReplacesThePeriod(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := h.Ben.CreateRow(h.Home, "events", newEvent("2027-02-06", "2027-02-06", true))

	h.Ben.Patch(path, apitest.Object{"startAt": "2027-02-07T22:00", "endAt": "2027-02-08T02:00", "allDay": false}).RequireSuccess()

	assertPeriod(t, h, "2027-02-07T22:00", "2027-02-08T02:00")
}

func TestEditOfPartOfThePeriodIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := h.Ben.CreateRow(h.Home, "events", newEvent("2027-02-06", "2027-02-06", true))

	response := h.Ben.Patch(path, apitest.Object{"endAt": "2027-02-08"})

	response.RequireInvalidField("startAt")
}
