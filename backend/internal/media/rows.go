package media

import (
	"fmt"

	"gorm.io/gorm"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
)

// updateRows applies change to each row that query finds, and stores it.
func updateRows[R database.Row](tx *changefeed.Tx, query *gorm.DB, change func(R)) error {
	var rows []R
	if err := query.Find(&rows).Error; err != nil {
		return fmt.Errorf("list %T in home %s: %w", rows, tx.Home.ID, err)
	}
	for _, row := range rows {
		change(row)
		if err := tx.Update(row); err != nil {
			return err
		}
	}
	return nil
}
