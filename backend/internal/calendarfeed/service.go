// Package calendarfeed serves each member's private iCalendar feed.
package calendarfeed

import (
	"gorm.io/gorm"

	"hallway/backend/internal/domain"
)

// Service implements the calendar feed routes.
type Service struct {
	DB        *gorm.DB
	Clock     domain.Clock
	PublicURL string
}
