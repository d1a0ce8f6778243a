// Package lifecycle holds leaving, removal and account deletion, which span features.
package lifecycle

import "hallway/backend/internal/changefeed"

// Service implements the lifecycle routes.
type Service struct {
	Feed *changefeed.Feed
}
