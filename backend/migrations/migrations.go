// Package migrations holds the numbered SQL migrations and applies them.
package migrations

import (
	"context"
	"database/sql"
	"embed"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
)

//go:embed *.sql
var files embed.FS

const (
	lockRetrySeconds = 1
	lockRetryCount   = 600
)

// Apply runs the pending migrations. An advisory lock on the schema serializes replicas that start
// together.
func Apply(ctx context.Context, db *sql.DB) error {
	var lockID int64
	err := db.QueryRowContext(ctx, "SELECT hashtext('migrations ' || current_schema())").Scan(&lockID)
	if err != nil {
		return fmt.Errorf("derive the migration lock id: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker(
		lock.WithLockID(lockID), lock.WithLockTimeout(lockRetrySeconds, lockRetryCount))
	if err != nil {
		return fmt.Errorf("create the migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, db, files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
