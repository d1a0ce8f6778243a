package demo

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
)

// pastWeekCount is a whole number of rounds for every rotation below, so that each chore is back
// at the first member of its rotation today.
const pastWeekCount = 8

type rotatingChore struct {
	title, notes  string
	difficulty    int
	dueDay        int
	weekInterval  int
	rotation      []member
	photoRequired bool
}

func (s *script) addChores() {
	for _, chore := range []rotatingChore{
		{title: "Take out the bins", notes: "Paper and glass go in the courtyard.", difficulty: 1, dueDay: -2, weekInterval: 1, rotation: []member{jonas, priya, theo, maya}},
		{title: "Clean the bathroom", notes: "Shower, sink and floor. Spray is under the sink.", difficulty: 3, dueDay: 0, weekInterval: 1, rotation: []member{maya, jonas, priya, theo}, photoRequired: true},
		{title: "Vacuum the living room", difficulty: 2, dueDay: 2, weekInterval: 1, rotation: []member{priya, theo, maya, jonas}},
		{title: "Water the plants", notes: "Not the cactus.", difficulty: 1, dueDay: 3, weekInterval: 1, rotation: []member{theo, priya}},
		{title: "Wipe down the fridge", difficulty: 2, dueDay: 4, weekInterval: 2, rotation: []member{maya, theo, jonas, priya}},
	} {
		s.addRotatingChore(chore)
	}
	s.addOneTimeChore("Descale the kettle", theo, 10)
	shelfID := s.addOneTimeChore("Put up the hallway shelf", jonas, -9)
	s.addCompletion(shelfID, jonas, -9, -9, false)

	s.addWrite(-5, 20, theo, func(ctx context.Context, actor changefeed.Actor) (*database.ChangeSet, error) {
		return s.services.Chores.CreateAbsence(ctx, actor, api.AbsenceInput{
			ID: uuid.New(), UserID: actor.UserID, StartDate: s.today.AddDays(15), EndDate: s.today.AddDays(19),
		})
	})
}

func (s *script) addRotatingChore(chore rotatingChore) {
	choreID, firstDueDay := uuid.New(), chore.dueDay-7*pastWeekCount
	s.addWrite(firstDay, 18, maya, func(ctx context.Context, actor changefeed.Actor) (*database.ChangeSet, error) {
		return s.services.Chores.Create(ctx, actor, api.ChoreInput{
			ID: choreID, Title: chore.title, Notes: chore.notes, Difficulty: chore.difficulty,
			DueAt: s.getWallClock(firstDueDay, ""), RepeatRule: "weekly", RepeatInterval: chore.weekInterval,
			Rotation: s.getUserIDs(chore.rotation), PhotoRequired: chore.photoRequired,
		})
	})
	lateDayCounts := [pastWeekCount]int{0, 0, 2, 0, 0, 0, 1, 0}
	for turn := range pastWeekCount / chore.weekInterval {
		dueDay := firstDueDay + 7*chore.weekInterval*turn
		s.addCompletion(choreID, chore.rotation[turn%len(chore.rotation)], dueDay, dueDay+lateDayCounts[turn], chore.photoRequired)
	}
}

func (s *script) addOneTimeChore(title string, assignee member, dueDay int) uuid.UUID {
	choreID := uuid.New()
	s.addWrite(-12, 18, assignee, func(ctx context.Context, actor changefeed.Actor) (*database.ChangeSet, error) {
		return s.services.Chores.Create(ctx, actor, api.ChoreInput{
			ID: choreID, Title: title, Difficulty: 2, DueAt: s.getWallClock(dueDay, ""),
			AssigneeID: nullable.NewNullableWithValue(actor.UserID),
		})
	})
	return choreID
}

func (s *script) addCompletion(choreID uuid.UUID, author member, dueDay, doneDay int, hasPhoto bool) {
	s.addWrite(doneDay, 19, author, func(ctx context.Context, actor changefeed.Actor) (_ *database.ChangeSet, err error) {
		input := api.ChoreCompletionInput{ID: uuid.New(), DueAt: s.getWallClock(dueDay, "")}
		if hasPhoto {
			if input.PhotoRef, err = s.uploadImage(ctx, actor, drawBathroom()); err != nil {
				return nil, err
			}
		}
		return s.services.Chores.Complete(ctx, actor, choreID, input)
	})
}
