// Package demo seeds a lived-in home by replaying two months of history through the real services.
package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"hallway/backend/dev/devserver"
	"hallway/backend/internal/app"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/httpapi"
)

const (
	timeZone = "Europe/Berlin"
	// firstDay is the day on which the home was created. Days are offsets from today.
	firstDay = -62
)

// step is one action of the history.
type step struct {
	at  time.Time
	run func(context.Context) error
}

// script collects the steps of the history in any order.
type script struct {
	services *httpapi.Handlers
	standIns *devserver.StandIns
	location *time.Location
	now      time.Time
	today    domain.Date
	homeID   uuid.UUID
	// userIDs is indexed by member, and is filled before any step that needs it runs.
	userIDs [memberCount]uuid.UUID
	steps   []step
}

// Seed creates the demo home unless the database already has a home. It moves the clock of
// standIns while it runs, so it must finish before the server starts.
func Seed(ctx context.Context, server *app.App, standIns *devserver.StandIns) error {
	var homeCount int64
	if err := server.DB.WithContext(ctx).Model(&database.Home{}).Count(&homeCount).Error; err != nil || homeCount > 0 {
		return err
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return err
	}
	now := standIns.Clock.Now()
	defer standIns.Clock.Set(now)

	history := &script{
		services: server.Services, standIns: standIns, location: location, now: now, today: domain.NewDate(now), homeID: uuid.New(),
	}
	history.addStep(firstDay, 10, history.createHome)
	history.addChores()
	history.addMoney()
	history.addShopping()
	history.addEvents()
	history.addAnnouncements()
	return history.runSteps(ctx)
}

// addStep schedules run for an hour of a day, or for now if that is still to come.
func (s *script) addStep(day, hour int, run func(context.Context) error) {
	date := s.today.AddDays(day).Time()
	at := time.Date(date.Year(), date.Month(), date.Day(), hour, 0, 0, 0, s.location)
	if at.After(s.now) {
		at = s.now
	}
	s.steps = append(s.steps, step{at: at, run: run})
}

// addWrite is addStep for one write by a member.
func (s *script) addWrite(day, hour int, author member, write func(context.Context, changefeed.Actor) (*database.ChangeSet, error)) {
	s.addStep(day, hour, func(ctx context.Context) error {
		_, err := write(ctx, s.getActor(author))
		return err
	})
}

func (s *script) runSteps(ctx context.Context) error {
	slices.SortStableFunc(s.steps, func(left, right step) int { return left.at.Compare(right.at) })
	for _, step := range s.steps {
		s.standIns.Clock.Freeze(step.at)
		if err := step.run(ctx); err != nil {
			return fmt.Errorf("seed the demo home at %s: %w", step.at.Format(time.RFC3339), err)
		}
	}
	return nil
}

func (s *script) getWallClock(day int, timeOfDay string) domain.WallClock {
	if timeOfDay == "" {
		return domain.WallClock(s.today.AddDays(day))
	}
	return domain.WallClock(fmt.Sprintf("%sT%s", s.today.AddDays(day), timeOfDay))
}
