package auth

import (
	"time"

	"github.com/google/uuid"
)

// User is an e-mail address that can sign in to a company.
type User struct {
	CompanyID uuid.UUID `gorm:"type:uuid;primaryKey"`
	ID        uuid.UUID `gorm:"type:uuid;primaryKey"`
	Email     string    `gorm:"not null;uniqueIndex"`
	CreatedAt time.Time `gorm:"not null"`
}

// Session is one signed-in device. Deleting the row revokes its token.
type Session struct {
	CompanyID  uuid.UUID `gorm:"type:uuid;primaryKey"`
	ID         uuid.UUID `gorm:"type:uuid;primaryKey"`
	UserID     uuid.UUID `gorm:"type:uuid;not null"`
	DeviceName string    `gorm:"not null"`
	CreatedAt  time.Time `gorm:"not null"`
	LastUsedAt time.Time `gorm:"not null"`
	ExpiresAt  time.Time `gorm:"not null"`
}

// SignInCode is one requested code. The row outlives the code, because rate limits count these rows.
type SignInCode struct {
	ID            uuid.UUID `gorm:"type:uuid;primaryKey"`
	Email         string    `gorm:"not null;index"`
	ClientNetwork string    `gorm:"not null;index"`
	// CodeHash is NULL once the code is used, replaced or expired.
	CodeHash     []byte
	AttemptCount int       `gorm:"not null"`
	CreatedAt    time.Time `gorm:"not null"`
	ExpiresAt    time.Time `gorm:"not null"`
}
