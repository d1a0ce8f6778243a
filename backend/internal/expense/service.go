// Package expense holds the rules of expenses, repeating expenses and settlements.
package expense

import "hallway/backend/internal/changefeed"

// Service implements the expense routes.
type Service struct {
	Feed *changefeed.Feed
}
