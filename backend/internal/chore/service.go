// Package chore holds the rules of chores, completions and absences.
package chore

import "hallway/backend/internal/changefeed"

// Service implements the chore routes.
type Service struct {
	Feed *changefeed.Feed
}
