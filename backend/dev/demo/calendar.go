package demo

import (
	"context"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
)

func (s *script) addEvents() {
	s.addEvent(-52, theo, api.EventInput{
		Title: "Housewarming", Type: "event", StartAt: s.getWallClock(-45, "19:00"), EndAt: s.getWallClock(-45, "23:30"),
	})
	s.addEvent(-30, maya, api.EventInput{
		Title: "House meeting", Type: "meeting", Location: "Kitchen", StartAt: s.getWallClock(-26, "19:30"), EndAt: s.getWallClock(-26, "20:15"),
	})
	s.addEvent(-4, maya, api.EventInput{
		Title: "House meeting", Type: "meeting", Location: "Kitchen", Notes: "The heating bill, and whether we want a dishwasher.",
		StartAt: s.getWallClock(2, "19:30"), EndAt: s.getWallClock(2, "20:15"),
	})
	s.addEvent(-1, priya, api.EventInput{
		Title: "Plumber", Type: "event", Location: "Bathroom", StartAt: s.getWallClock(3, "09:00"), EndAt: s.getWallClock(3, "11:00"),
	})
	s.addEvent(-6, jonas, api.EventInput{
		Title: "Jonas's sister stays over", Type: "event", AllDay: true, StartAt: s.getWallClock(11, ""), EndAt: s.getWallClock(12, ""),
	})
}

func (s *script) addEvent(createdDay int, author member, event api.EventInput) {
	event.ID = uuid.New()
	s.addWrite(createdDay, 12, author, func(ctx context.Context, actor changefeed.Actor) (*database.ChangeSet, error) {
		return s.services.Calendar.Create(ctx, actor, event)
	})
}
