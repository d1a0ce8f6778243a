package database_test

import (
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"hallway/backend/internal/database"
)

func TestLostConnectionIsUnavailable(t *testing.T) {
	for _, cause := range []error{
		io.ErrUnexpectedEOF,
		pgconn.ErrConnClosed,
		driver.ErrBadConn,
		&net.OpError{Op: "read", Err: syscall.ECONNRESET},
		&pgconn.PgError{Code: "57P01", Message: "terminating connection due to administrator command"},
	} {
		assert.True(t, database.IsUnavailable(fmt.Errorf("lock home: %w", cause)), "cause: %v", cause)
	}
}

func TestFailedStatementIsNotUnavailable(t *testing.T) {
	for _, cause := range []error{&pgconn.PgError{Code: "42703", Message: "column does not exist"}, errors.New("scan a row")} {
		assert.False(t, database.IsUnavailable(cause), "cause: %v", cause)
	}
}
