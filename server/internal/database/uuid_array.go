package database

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
)

// UUIDArray is the single parameter of "id = ANY(?)". With "id IN ?", GORM passes one parameter for
// each ID, so PostgreSQL prepares another statement for each length.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(a).Strings(), ",") + "}", nil
}
