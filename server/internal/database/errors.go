package database

import (
	"errors"
	"fmt"
	"net"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	sqlStateClassAuthorization   = "28"
	sqlStateNumericOverflow      = "22003"
	sqlStateDateOverflow         = "22008"
	sqlStateInvalidByteSequence  = "22021"
	sqlStateUnsupportedEscape    = "22P05"
	sqlStateForeignKeyViolation  = "23503"
	sqlStateUnknownDatabase      = "3D000"
	sqlStateProgramLimitExceeded = "54000"
)

// IsForeignKeyViolation reports whether err is a violation of any foreign key.
func IsForeignKeyViolation(err error) bool {
	return getSQLState(err) == sqlStateForeignKeyViolation
}

// IsUnstorableValue reports whether PostgreSQL rejected a value itself, so that a retry cannot succeed.
func IsUnstorableValue(err error) bool {
	switch getSQLState(err) {
	case sqlStateNumericOverflow, sqlStateDateOverflow, sqlStateInvalidByteSequence,
		sqlStateUnsupportedEscape, sqlStateProgramLimitExceeded:
		return true
	default:
		return false
	}
}

func getSQLState(err error) string {
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); isPgError {
		return pgError.Code
	}
	return ""
}

// describeConnectError replaces the driver's multi-line error with one line that says what to set.
func describeConnectError(connConfig *pgx.ConnConfig, err error) error {
	address := net.JoinHostPort(connConfig.Host, strconv.Itoa(int(connConfig.Port)))
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	switch {
	case !isPgError:
		cause := strings.TrimSpace(err.Error()[strings.LastIndex(err.Error(), ":")+1:])
		return fmt.Errorf("cannot reach PostgreSQL at %s (%s): start it, or set DATABASE_URL", address, cause)
	case strings.HasPrefix(pgError.Code, sqlStateClassAuthorization):
		return fmt.Errorf("login of user %q to PostgreSQL at %s failed: set the user and password in DATABASE_URL",
			connConfig.User, address)
	default:
		return fmt.Errorf("cannot connect to PostgreSQL at %s (%s): check DATABASE_URL", address, pgError.Message)
	}
}
