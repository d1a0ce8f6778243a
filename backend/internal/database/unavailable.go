package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// The SQLSTATE prefixes of a connection exception, and of a server that is stopping or starting.
const (
	connectionExceptionPrefix = "08"
	serverShutdownPrefix      = "57P"
)

// IsUnavailable reports whether err means that a connection to PostgreSQL could not be made or was lost.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(serverError.Code, connectionExceptionPrefix) || strings.HasPrefix(serverError.Code, serverShutdownPrefix)
	}
	// pgx passes on the error of its socket without a type of its own.
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, driver.ErrBadConn)
}
