package demo

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
)

func (s *script) addAnnouncements() {
	s.addAnnouncement(firstDay+1, maya, api.AnnouncementInput{Body: "Welcome to Flat 2! Rent goes out on the first, and the spare key is with the neighbors upstairs."})
	s.addAnnouncement(-20, jonas, api.AnnouncementInput{Body: "The washing machine works again. It was a sock in the filter."})
	s.addAnnouncement(-4, theo, api.AnnouncementInput{Body: "I made far too much curry. It's in the blue pot, help yourselves."})
	s.addAnnouncement(0, priya, api.AnnouncementInput{
		Body:   fmt.Sprintf("The plumber comes on %s between 9 and 11. Can someone let them in?", s.today.AddDays(3).Time().Weekday()),
		Pinned: true,
	})
}

func (s *script) addAnnouncement(day int, author member, post api.AnnouncementInput) {
	post.ID = uuid.New()
	s.addWrite(day, 8, author, func(ctx context.Context, actor changefeed.Actor) (*database.ChangeSet, error) {
		return s.services.Announcements.Create(ctx, actor, post)
	})
}
