package home

import (
	"math"

	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
)

// addToDefaultSplit gives userID the mean weight of the home's default split, rounded to an integer.
// An empty default split already includes every member.
func addToDefaultSplit(tx *changefeed.Tx, userID uuid.UUID) error {
	weights := tx.Home.DefaultSplit
	if len(weights) == 0 {
		return nil
	}
	totalWeight := 0
	for _, entry := range weights {
		totalWeight += entry.Weight
	}
	meanWeight := int(math.Round(float64(totalWeight) / float64(len(weights))))
	tx.Home.DefaultSplit = append(tx.Home.DefaultSplit, database.SplitWeight{UserID: userID, Weight: meanWeight})
	return tx.Update(tx.Home)
}
