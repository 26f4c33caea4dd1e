// Package bill stores and posts supplier bills and expenses, with their payments.
package bill

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/collection"
)

// Bill is a supplier's invoice or the receipt of an expense.
type Bill struct {
	collection.Base

	// Written by clients.
	Date             civil.Date `gorm:"not null"`
	DueDate          *civil.Date
	Description      string     `gorm:"not null"`
	Reference        string     `gorm:"not null"`
	ContactID        *uuid.UUID `gorm:"type:uuid"`
	SiteID           *uuid.UUID `gorm:"type:uuid"`
	PurchaseOrderID  *uuid.UUID `gorm:"type:uuid"`
	IsReverseCharge  bool       `gorm:"not null"`
	IsOpeningBalance bool       `gorm:"not null"`
	Lines            []Line     `gorm:"type:jsonb;serializer:json"`
	Payments         []Payment  `gorm:"type:jsonb;serializer:json"`
	ReceiptURLs      []string   `gorm:"column:receipt_urls;type:jsonb;serializer:json"`

	// Computed on every save. ContactName serves the search and the journal.
	ContactName string          `gorm:"not null"`
	NetTotal    decimal.Decimal `gorm:"type:numeric;not null"`
	// GrossTotal is owed to the supplier, so it excludes reverse-charge VAT.
	GrossTotal decimal.Decimal `gorm:"type:numeric;not null"`
	Balance    decimal.Decimal `gorm:"type:numeric;not null"`
	// IsVatDeductible is false for a company that was exempt from VAT when the bill's VAT was entered.
	IsVatDeductible bool `gorm:"not null"`
}

// Line is the part of a bill that posts to one account at one rate. Vat is stored as the supplier
// states it, since only that amount is deductible.
type Line struct {
	AccountID *uuid.UUID      `json:"accountId"`
	Net       decimal.Decimal `json:"net"`
	Vat       decimal.Decimal `json:"vat"`
	VatRate   decimal.Decimal `json:"vatRate"`
}

// Payment is money paid to the supplier. A refund has a negative amount.
type Payment struct {
	ID     uuid.UUID       `json:"id"`
	Date   civil.Date      `json:"date"`
	Amount decimal.Decimal `json:"amount"`
	Method string          `json:"method"`
	Note   string          `json:"note"`
	// IsCashDiscount marks an amount that was deducted, not paid.
	IsCashDiscount bool `json:"isCashDiscount"`
}

func (b *Bill) getOwedAmount(line Line) decimal.Decimal {
	if b.IsReverseCharge {
		return line.Net
	}
	return line.Net.Add(line.Vat)
}

func (b *Bill) hasVat() bool {
	return slices.ContainsFunc(b.Lines, func(line Line) bool { return !line.Vat.IsZero() })
}

func (b *Bill) calculateTotals() {
	b.NetTotal, b.GrossTotal = decimal.Zero, decimal.Zero
	for _, line := range b.Lines {
		b.NetTotal = b.NetTotal.Add(line.Net)
		b.GrossTotal = b.GrossTotal.Add(b.getOwedAmount(line))
	}
	b.Balance = b.GrossTotal
	for _, payment := range b.Payments {
		b.Balance = b.Balance.Sub(payment.Amount)
	}
}
