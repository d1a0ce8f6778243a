package domain

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// The range of years that input may use.
const (
	MinYear = 2000
	MaxYear = 2100
)

// Date is a calendar date as YYYY-MM-DD. Valid dates compare chronologically as strings.
type Date string

// NewDate returns the calendar date of instant in the location of instant.
func NewDate(instant time.Time) Date {
	return Date(instant.Format(time.DateOnly))
}

// GetToday returns the date of now in the IANA zone timeZone.
func GetToday(now time.Time, timeZone string) (Date, error) {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return "", fmt.Errorf("load time zone %q: %w", timeZone, err)
	}
	return NewDate(now.In(location)), nil
}

// ValidateTimeZone returns an error for field unless timeZone is an IANA zone name.
func ValidateTimeZone(field, timeZone string) error {
	// LoadLocation reads "" as UTC and "Local" as the server's own zone.
	if _, err := time.LoadLocation(timeZone); err != nil || timeZone == "" || timeZone == "Local" {
		return NewFieldError(field, "%s must be an IANA time zone name, got %.64q", field, timeZone)
	}
	return nil
}

// Validate returns an error for field unless the date exists and its year is in range.
func (d Date) Validate(field string) error {
	parsed, err := time.Parse(time.DateOnly, string(d))
	if err != nil {
		return NewFieldError(field, "%s must be an existing date as YYYY-MM-DD, got %.32q", field, string(d))
	}
	if parsed.Year() < MinYear || parsed.Year() > MaxYear {
		return NewFieldError(field, "%s must be in the years %d to %d, got %s", field, MinYear, MaxYear, d)
	}
	return nil
}

// Time returns midnight UTC of the date, or the zero time if the date is malformed.
func (d Date) Time() time.Time {
	parsed, _ := time.Parse(time.DateOnly, string(d))
	return parsed
}

// Day returns the day of the month.
func (d Date) Day() int {
	return d.Time().Day()
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return NewDate(d.Time().AddDate(0, 0, dayCount))
}

// AddMonths returns anchorDay of the month monthCount months later, clamped to the last day of
// that month.
func (d Date) AddMonths(monthCount, anchorDay int) Date {
	year, month, _ := d.Time().Date()
	firstDay := time.Date(year, month+time.Month(monthCount), 1, 0, 0, 0, 0, time.UTC)
	lastDay := firstDay.AddDate(0, 1, -1).Day()
	return NewDate(firstDay.AddDate(0, 0, min(anchorDay, lastDay)-1))
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return string(d), nil
}

// Scan implements sql.Scanner for date and text columns.
func (d *Date) Scan(source any) error {
	switch value := source.(type) {
	case time.Time:
		*d = NewDate(value)
	case string:
		*d = Date(value)
	default:
		return fmt.Errorf("cannot scan %T into Date", source)
	}
	return nil
}
