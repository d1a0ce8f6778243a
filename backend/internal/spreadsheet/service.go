// Package spreadsheet imports and exports a home's expenses as CSV.
package spreadsheet

import (
	"gorm.io/gorm"

	"hallway/backend/internal/changefeed"
)

// Service implements the import and export routes.
type Service struct {
	DB   *gorm.DB
	Feed *changefeed.Feed
}
