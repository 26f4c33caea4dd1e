// Package payment records and posts the payments and refunds of open items.
package payment

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/collection"
)

// Method is the way in which money was transferred.
type Method string

// The methods that select an account. Every other method posts like MethodBank.
const (
	MethodBank Method = "bank"
	MethodCash Method = "cash"
)

// Payment is money received for a document. A refund has a negative amount.
type Payment struct {
	collection.Base
	DocumentID uuid.UUID       `gorm:"type:uuid;not null"`
	Date       civil.Date      `gorm:"not null"`
	Amount     decimal.Decimal `gorm:"type:numeric;not null"`
	Method     Method          `gorm:"not null"`
	Note       string          `gorm:"not null"`
}
