package main

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"hallway/backend/internal/database"
)

// runRenewEpochs is the renew-epochs command. It needs no setting but DATABASE_URL.
func runRenewEpochs(ctx context.Context, databaseURL string) (err error) {
	// pgx reads an empty URL as the local default database.
	if databaseURL == "" {
		return errors.New("DATABASE_URL is required")
	}
	connection, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return err
	}
	db, err := database.Open(connection, 1)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	homeCount, err := renewEpochs(db.WithContext(ctx))
	if err != nil {
		return fmt.Errorf("renew the epochs in database %q: %w", connection.Database, err)
	}
	fmt.Printf("homes with a new epoch: %d\n", homeCount)
	return nil
}

// renewEpochs gives every home a new epoch and returns their number. A restored database reissues
// versions that phones already hold, and only a different epoch makes them reload.
func renewEpochs(db *gorm.DB) (int64, error) {
	result := db.Exec("UPDATE homes SET epoch = gen_random_uuid()")
	return result.RowsAffected, result.Error
}
