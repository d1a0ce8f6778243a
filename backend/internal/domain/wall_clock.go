package domain

import (
	"strings"
	"time"
)

const timeOfDayLayout = "15:04"

// WallClock is a local time of a home without an offset: YYYY-MM-DD, or YYYY-MM-DDTHH:mm when it
// has a time of day. Valid values compare chronologically as strings.
type WallClock string

// Validate returns an error for field unless the date is valid and the time of day, if any, is HH:mm.
func (w WallClock) Validate(field string) error {
	date, timeOfDay, hasTime := strings.Cut(string(w), "T")
	if err := Date(date).Validate(field); err != nil {
		return err
	}
	if !hasTime {
		return nil
	}
	// Parse alone accepts a one-digit hour, which would not sort correctly.
	if _, err := time.Parse(timeOfDayLayout, timeOfDay); err != nil || len(timeOfDay) != len(timeOfDayLayout) {
		return NewFieldError(field, "the time of day of %s must be HH:mm, got %.32q", field, timeOfDay)
	}
	return nil
}

// Date returns the calendar date.
func (w WallClock) Date() Date {
	date, _, _ := strings.Cut(string(w), "T")
	return Date(date)
}

// HasTime reports whether the value has a time of day.
func (w WallClock) HasTime() bool {
	return strings.Contains(string(w), "T")
}

// WithDate returns the same time of day, if any, on date.
func (w WallClock) WithDate(date Date) WallClock {
	return WallClock(date) + w[len(w.Date()):]
}
