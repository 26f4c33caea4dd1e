package collection

import (
	"time"

	"corbel/server/internal/civil"
)

// BuildDateSortKey orders records by date, and those of one date by creation time.
func BuildDateSortKey(date civil.Date, createdAt time.Time) string {
	return date.String() + " " + createdAt.UTC().Format(sortableTimeLayout)
}
