package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hallway/backend/internal/domain"
)

func TestWallClockAcceptsOptionalTimeOfDay(t *testing.T) {
	for _, wallClock := range []domain.WallClock{"2027-03-27", "2027-03-27T00:00", "2027-03-27T23:59"} {
		assert.NoError(t, wallClock.Validate("dueAt"))
	}
}

func TestWallClockRefusesMalformedTimeOfDay(t *testing.T) {
	for _, wallClock := range []domain.WallClock{"2027-03-27T", "2027-03-27T9:00", "2027-03-27T24:00", "2027-03-27T09:00:00", "2027-03-27T09:00Z"} {
		assert.ErrorContains(t, wallClock.Validate("dueAt"), "HH:mm", "wallClock %q", wallClock)
	}
}
