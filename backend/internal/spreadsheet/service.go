// Package spreadsheet imports and exports a home's expenses as CSV.
package spreadsheet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
)

// Service implements the import and export routes.
type Service struct {
	DB   *gorm.DB
	Feed *changefeed.Feed
}

func loadHomeAsMember(db *gorm.DB, homeID, userID uuid.UUID) (*database.Home, *database.Membership, error) {
	membership, err := database.LoadCurrentMembership(db, homeID, userID)
	if err != nil {
		return nil, nil, err
	}
	home, err := database.LoadHome(db, homeID)
	return home, membership, err
}
