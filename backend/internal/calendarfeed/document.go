package calendarfeed

import (
	"fmt"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

const (
	// projectedDayCount is how far ahead the turns of repeating chores are listed.
	projectedDayCount = 90
	choreDuration     = 30 * time.Minute
	wallClockLayout   = "2006-01-02T15:04"
)

// document is an iCalendar document for one home. Times are written in UTC, which every reader
// understands without a time zone definition.
type document struct {
	calendar *ics.Calendar
	location *time.Location
	now      time.Time
}

func renderDocument(db *gorm.DB, feed database.CalendarFeed, now time.Time) (string, error) {
	home, err := database.LoadHome(db, feed.HomeID)
	if err != nil {
		return "", err
	}
	location, err := time.LoadLocation(home.TimeZone)
	if err != nil {
		return "", err
	}
	liveRows := db.Where("home_id = ? AND deleted_at IS NULL", home.ID).Session(&gorm.Session{})
	var events []database.Event
	if err := liveRows.Order("start_at, id").Find(&events).Error; err != nil {
		return "", fmt.Errorf("load the events of home %s: %w", home.ID, err)
	}
	var chores []database.Chore
	if err := liveRows.Order("id").Find(&chores, "status = ?", database.ChorePending).Error; err != nil {
		return "", fmt.Errorf("load the chores of home %s: %w", home.ID, err)
	}
	absences, err := database.ListAbsences(db, home.ID)
	if err != nil {
		return "", err
	}

	result := document{calendar: ics.NewCalendarFor("Hallway"), location: location, now: now}
	result.calendar.SetXWRCalName(normalizeLineBreaks(home.Name))
	result.calendar.SetXPublishedTTL("PT1H")
	for _, event := range events {
		result.addEvent(event)
	}
	for _, chore := range chores {
		result.addTurns(chore, feed.UserID, absences)
	}
	return result.calendar.Serialize(ics.WithNewLineWindows), nil
}

func (d document) addEvent(event database.Event) {
	entry := d.addEntry(event.ID.String(), event.Title, event.Notes)
	if event.Location != "" {
		entry.SetLocation(normalizeLineBreaks(event.Location))
	}
	if event.AllDay {
		setDates(entry, event.StartAt.Date(), event.EndAt.Date())
		return
	}
	startAt, endAt := d.toInstant(event.StartAt), d.toInstant(event.EndAt)
	// A time in the hour that daylight saving skips is shifted, which can reverse the two.
	if endAt.Before(startAt) {
		endAt = startAt
	}
	entry.SetStartAt(startAt)
	entry.SetEndAt(endAt)
}

// addTurns adds the current and the projected occurrences of a chore that fall to userID.
func (d document) addTurns(chore database.Chore, userID uuid.UUID, absences []domain.Absence) {
	today := domain.NewDate(d.now.In(d.location))
	lastDate := today.AddDays(projectedDayCount)
	if chore.IsAssignedTo(userID) {
		d.addChore(chore)
	}
	if !chore.IsRepeating() {
		return
	}
	for chore.Advance(absences); chore.DueAt.Date() <= lastDate; chore.Advance(absences) {
		if chore.IsAssignedTo(userID) && chore.DueAt.Date() >= today {
			d.addChore(chore)
		}
	}
}

func (d document) addChore(chore database.Chore) {
	date := chore.DueAt.Date()
	entry := d.addEntry(fmt.Sprintf("%s-%s", chore.ID, date), chore.Title, chore.Notes)
	entry.SetTimeTransparency(ics.TransparencyTransparent)
	if !chore.DueAt.HasTime() {
		setDates(entry, date, date)
		return
	}
	entry.SetStartAt(d.toInstant(chore.DueAt))
	entry.SetEndAt(d.toInstant(chore.DueAt).Add(choreDuration))
}

func (d document) addEntry(id, title, notes string) *ics.VEvent {
	entry := d.calendar.AddEvent(id + "@hallway")
	entry.SetDtStampTime(d.now)
	entry.SetSummary(normalizeLineBreaks(title))
	if notes != "" {
		entry.SetDescription(normalizeLineBreaks(notes))
	}
	return entry
}

// toInstant takes a wall-clock value with a time of day, which was validated when it was stored.
func (d document) toInstant(wallClock domain.WallClock) time.Time {
	instant, _ := time.ParseInLocation(wallClockLayout, string(wallClock), d.location)
	return instant
}

// setDates makes an all-day entry. iCalendar's end date is exclusive.
func setDates(entry *ics.VEvent, firstDate, lastDate domain.Date) {
	entry.SetAllDayStartAt(firstDate.Time())
	entry.SetAllDayEndAt(lastDate.AddDays(1).Time())
}

// normalizeLineBreaks removes carriage returns, which the library does not escape and a reader
// could take for the end of a property.
func normalizeLineBreaks(text string) string {
	return strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(text)
}
