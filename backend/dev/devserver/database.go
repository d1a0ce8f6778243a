package devserver

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const defaultDatabaseURL = "postgres://localhost:5432/hallway_dev"

// The SQLSTATE codes for a missing database, and for losing the race to create one.
const (
	invalidCatalogName = "3D000"
	duplicateDatabase  = "42P04"
	uniqueViolation    = "23505"
)

// PrepareDatabase returns the configuration in DATABASE_URL, and creates that database if it is missing.
func PrepareDatabase(ctx context.Context) (*pgx.ConnConfig, error) {
	config, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	err = executeStatement(ctx, config, "SELECT 1")
	if getSQLState(err) == invalidCatalogName {
		maintenance := config.Copy()
		maintenance.Database = "postgres"
		err = executeStatement(ctx, maintenance, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize())
	}
	if state := getSQLState(err); err != nil && state != duplicateDatabase && state != uniqueViolation {
		lines := strings.Split(err.Error(), "\n")
		return nil, fmt.Errorf("cannot use PostgreSQL at %s:%d; start it or set DATABASE_URL (%s)",
			config.Host, config.Port, strings.TrimSpace(lines[len(lines)-1]))
	}
	return config, nil
}

// CreateThrowawaySchema returns a configuration that sees only a new schema, and a function that drops it.
func CreateThrowawaySchema(ctx context.Context, config *pgx.ConnConfig) (*pgx.ConnConfig, func() error, error) {
	schema := "throwaway_" + strings.ToLower(rand.Text())
	if err := executeStatement(ctx, config, "CREATE SCHEMA "+schema); err != nil {
		return nil, nil, fmt.Errorf("create schema %s: %w", schema, err)
	}
	isolated := config.Copy()
	isolated.RuntimeParams["search_path"] = schema
	dropSchema := func() error {
		return executeStatement(context.WithoutCancel(ctx), config, "DROP SCHEMA "+schema+" CASCADE")
	}
	return isolated, dropSchema, nil
}

func executeStatement(ctx context.Context, config *pgx.ConnConfig, statement string) error {
	conn, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, statement)
	return err
}

func getSQLState(err error) string {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code
	}
	return ""
}
