// Package calendar holds the rules of events.
package calendar

import "hallway/backend/internal/changefeed"

// Service implements the calendar routes.
type Service struct {
	Feed *changefeed.Feed
}
