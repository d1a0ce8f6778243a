package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"hallway/backend/internal/domain"
)

func TestGetNextOccurrenceMatchesVectors(t *testing.T) {
	for _, vector := range loadVectors[[]struct {
		Name                      string
		Date                      domain.WallClock
		RepeatRule                domain.RepeatRule
		RepeatInterval, AnchorDay int
		ExpectedDates             []domain.WallClock
	}](t, "next-occurrence.json") {
		t.Run(vector.Name, func(t *testing.T) {
			recurrence := domain.Recurrence{Rule: vector.RepeatRule, Interval: vector.RepeatInterval, AnchorDay: vector.AnchorDay}
			occurrence := vector.Date

			for _, expected := range vector.ExpectedDates {
				occurrence = occurrence.WithDate(recurrence.GetNextOccurrence(occurrence.Date()))
				assert.Equal(t, expected, occurrence)
			}
		})
	}
}

func TestMonthlyStepsDoNotDriftFromAnchorDay(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		startDate := domain.Date("2000-01-01").AddDays(rapid.IntRange(0, 30_000).Draw(t, "dayOffset"))
		stepCount := rapid.IntRange(1, 60).Draw(t, "stepCount")
		recurrence := domain.Recurrence{Rule: domain.RepeatMonthly, Interval: 1, AnchorDay: startDate.Day()}

		occurrence := startDate
		for range stepCount {
			occurrence = recurrence.GetNextOccurrence(occurrence)
		}

		assert.Equal(t, startDate.AddMonths(stepCount, startDate.Day()), occurrence)
	})
}
