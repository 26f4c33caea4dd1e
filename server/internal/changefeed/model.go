package changefeed

import (
	"time"

	"github.com/google/uuid"
)

// CompanyRevision is a company's revision counter. Every write holds the lock on this row.
type CompanyRevision struct {
	CompanyID uuid.UUID `gorm:"type:uuid;primaryKey"`
	Revision  int64     `gorm:"not null"`
	// RestoreOffset is what the last restore from a backup added to every revision.
	RestoreOffset int64 `gorm:"not null;default:0"`
}

// Change is the latest change of one record, so the feed grows with records and not with edits.
type Change struct {
	CompanyID      uuid.UUID `gorm:"type:uuid;primaryKey;index:changes_order,priority:1"`
	EntityType     string    `gorm:"primaryKey"`
	EntityID       uuid.UUID `gorm:"type:uuid;primaryKey"`
	Revision       int64     `gorm:"not null;index:changes_order,priority:2"`
	IsDeleted      bool      `gorm:"not null"`
	EstimatedBytes int       `gorm:"not null"`
}

// IdempotencyKey is the Idempotency-Key of a request that succeeded.
type IdempotencyKey struct {
	CompanyID uuid.UUID `gorm:"type:uuid;primaryKey"`
	Key       string    `gorm:"primaryKey"`
	Route     string    `gorm:"not null"`
	Result    []byte    `gorm:"not null"`
	CreatedAt time.Time `gorm:"not null;index"`
}
