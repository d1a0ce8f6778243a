package calendarfeed_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/emersion/go-ical"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/api"
	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
)

func createFeed(h *apitest.Household, user *apitest.User) string {
	feed := apitest.Decode[api.CalendarFeed](user.Post(h.Home.Path("calendar-feed"), nil))
	return strings.TrimPrefix(feed.URL.MustGet(), "https://hallway.test")
}

// readEntries parses the feed with another library than the one that writes it.
func readEntries(t *testing.T, h *apitest.Household, path string) []ical.Event {
	calendar, err := ical.NewDecoder(bytes.NewReader(h.NewClient().Get(path).RequireSuccess().Body)).Decode()
	require.NoError(t, err)
	return calendar.Events()
}

func listValues(entries []ical.Event, property string) []string {
	var values []string
	for _, entry := range entries {
		values = append(values, entry.Props.Get(property).Value)
	}
	return values
}

func addEvent(h *apitest.Household, title, startAt, endAt string) {
	h.Ana.Post(h.Home.Path("events"), apitest.Object{
		"id": uuid.New(), "title": title, "type": "event", "startAt": startAt, "endAt": endAt, "allDay": !strings.Contains(startAt, "T"),
	}).RequireSuccess()
}

func TestFeedKeepsWallClockTimesAcrossDaylightSaving(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addEvent(h, "Before", "2027-03-27T09:00", "2027-03-27T10:00")
	addEvent(h, "After", "2027-03-28T09:00", "2027-03-28T10:00")

	entries := readEntries(t, h, createFeed(h, h.Ben))

	assert.Equal(t, []string{"20270327T080000Z", "20270328T070000Z"}, listValues(entries, ical.PropDateTimeStart))
}

func TestAllDayEventIncludesItsEndDate(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addEvent(h, "Trip", "2027-02-06", "2027-02-07")

	entries := readEntries(t, h, createFeed(h, h.Ben))

	assert.Equal(t, []string{"20270206"}, listValues(entries, ical.PropDateTimeStart))
	assert.Equal(t, []string{"20270208"}, listValues(entries, ical.PropDateTimeEnd))
}

func TestFeedListsOnlyTheMembersOwnTurns(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ana.Post(h.Home.Path("chores"), apitest.Object{
		"id": uuid.New(), "title": "Oven", "difficulty": 3, "dueAt": "2027-01-15", "repeatRule": "weekly", "repeatInterval": 3,
		"rotation": []uuid.UUID{h.Ana.ID, h.Ben.ID},
	}).RequireSuccess()

	entries := readEntries(t, h, createFeed(h, h.Ben))

	assert.Equal(t, []string{"20270205", "20270319"}, listValues(entries, ical.PropDateTimeStart))
}

func TestFeedListsAOneTimeChoreOnce(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ana.Post(h.Home.Path("chores"), apitest.Object{
		"id": uuid.New(), "title": "Oven", "difficulty": 3, "dueAt": "2027-01-15T18:00", "assigneeId": h.Ben.ID,
	}).RequireSuccess()

	entries := readEntries(t, h, createFeed(h, h.Ben))

	assert.Equal(t, []string{"20270115T170000Z"}, listValues(entries, ical.PropDateTimeStart))
}

func TestTitleStaysTextInTheFeed(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addEvent(h, "Party; a, b\r\nEND:VEVENT\rBEGIN:VEVENT", "2027-02-06", "2027-02-06")

	entries := readEntries(t, h, createFeed(h, h.Ben))

	require.Len(t, entries, 1)
	summary, err := entries[0].Props.Text(ical.PropSummary)
	require.NoError(t, err)
	assert.Equal(t, "Party; a, b\nEND:VEVENT\nBEGIN:VEVENT", summary)
}

func TestNewAddressRevokesThePreviousOne(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	previousPath := createFeed(h, h.Ben)

	createFeed(h, h.Ben)

	h.NewClient().Get(previousPath).RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestDeletedFeedStops(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := createFeed(h, h.Ben)

	h.Ben.Delete(h.Home.Path("calendar-feed")).RequireSuccess()

	h.NewClient().Get(path).RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestFeedStopsWhenTheMemberLeaves(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := createFeed(h, h.Ben)

	h.Ben.Post(h.Home.Path("leave"), nil).RequireSuccess()

	h.NewClient().Get(path).RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestMemberDoesNotSeeAnotherMembersAddress(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	createFeed(h, h.Ben)

	feed := apitest.Decode[api.CalendarFeed](h.Ana.Get(h.Home.Path("calendar-feed")))

	assert.True(t, feed.URL.IsNull())
}

func TestEventThatStartsInASkippedHourDoesNotEndBeforeItsStart(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	addEvent(h, "Night train", "2027-03-28T02:30", "2027-03-28T03:15")

	entries := readEntries(t, h, createFeed(h, h.Ben))

	assert.GreaterOrEqual(t, listValues(entries, ical.PropDateTimeEnd)[0], listValues(entries, ical.PropDateTimeStart)[0])
}

func TestHomeNameStaysTextInTheFeed(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ana.Patch(h.Home.Path(), apitest.Object{"name": "Flat\nBEGIN:VEVENT\nEND:VEVENT"}).RequireSuccess()

	assert.Empty(t, readEntries(t, h, createFeed(h, h.Ben)))
}
