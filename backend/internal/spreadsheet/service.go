// Package spreadsheet imports and exports a home's expenses as CSV.
package spreadsheet

import (
	"fmt"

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
	var home database.Home
	if err := db.Take(&home, "id = ?", homeID).Error; err != nil {
		return nil, nil, fmt.Errorf("load home %s: %w", homeID, err)
	}
	return &home, membership, nil
}
