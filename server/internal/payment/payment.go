// Package payment records and posts the payments, refunds and write-offs of open items.
package payment

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/collection"
	"corbel/server/internal/totals"
)

const defaultMethod = "bank"

// Payment is money received for a document. A refund has a negative amount.
type Payment struct {
	collection.Base
	DocumentID uuid.UUID       `gorm:"type:uuid;not null"`
	Date       civil.Date      `gorm:"not null"`
	Amount     decimal.Decimal `gorm:"type:numeric;not null"`
	Method     string          `gorm:"not null"`
	Note       string          `gorm:"not null"`
	// Recoveries holds the bad debts that the payment replaced.
	Recoveries []Recovery `gorm:"type:jsonb;serializer:json"`
	ReversedAt *time.Time
}

// WriteOffKind is the reason for which an amount is no longer owed.
type WriteOffKind string

// The kinds of write-off.
const (
	KindCashDiscount WriteOffKind = "cashDiscount"
	KindBadDebt      WriteOffKind = "badDebt"
	KindFeeWaiver    WriteOffKind = "feeWaiver"
)

// WriteOff settles part of an invoice, or of its reminder fees, without money.
type WriteOff struct {
	collection.Base
	DocumentID uuid.UUID `gorm:"type:uuid;not null"`
	// PaymentID names the payment whose reversal also reverses the write-off.
	PaymentID *uuid.UUID      `gorm:"type:uuid"`
	Kind      WriteOffKind    `gorm:"not null"`
	Date      civil.Date      `gorm:"not null"`
	Amount    decimal.Decimal `gorm:"type:numeric;not null"`
	// VatBreakdown splits Amount by VAT rate. It is empty for a fee waiver.
	VatBreakdown []totals.VatAmount `gorm:"type:jsonb;serializer:json"`
	ReversedAt   *time.Time
}
