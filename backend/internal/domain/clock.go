package domain

import "time"

// Clock returns the current time.
type Clock func() time.Time

// Now returns the clock's time as a stored instant.
func (c Clock) Now() time.Time {
	return NormalizeInstant(c())
}

// NormalizeInstant converts instant to UTC with millisecond precision, which PostgreSQL and
// JavaScript both keep, so that a row reads back exactly as it was written.
func NormalizeInstant(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Millisecond)
}

// CapInstant returns the instant that a device reported, or now if it is absent or in the future.
func CapInstant(reported *time.Time, now time.Time) time.Time {
	if reported == nil || reported.After(now) {
		return now
	}
	return NormalizeInstant(*reported)
}
