package database

import "github.com/google/uuid"

// CalendarFeed is the secret in the address of a member's iCalendar feed.
type CalendarFeed struct {
	HomeID uuid.UUID `gorm:"primaryKey"`
	UserID uuid.UUID `gorm:"primaryKey"`
	Token  string
}
