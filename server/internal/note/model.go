package note

import (
	"time"

	"github.com/google/uuid"

	"corbel/server/internal/collection"
)

// TargetType is the entity type that a note belongs to.
type TargetType string

// The entity types that have notes.
const (
	TargetContact TargetType = "contact"
	TargetProduct TargetType = "product"
	TargetSite    TargetType = "site"
)

// Note is a free text on a contact, product or site.
type Note struct {
	collection.Base
	TargetType TargetType `gorm:"not null"`
	TargetID   uuid.UUID  `gorm:"type:uuid;not null"`
	Text       string     `gorm:"not null"`
	WrittenAt  time.Time  `gorm:"not null"`
}
