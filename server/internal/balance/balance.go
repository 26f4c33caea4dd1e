// Package balance derives the open amount and the status of a document from its stored facts.
package balance

import (
	"github.com/shopspring/decimal"

	"corbel/server/internal/doctype"
)

// Status is the derived state of a document.
type Status string

// The statuses, in the order in which they are matched.
const (
	StatusArchived   Status = "archived"
	StatusCancelled  Status = "cancelled"
	StatusPaid       Status = "paid"
	StatusPartlyPaid Status = "partlyPaid"
	StatusSent       Status = "sent"
	StatusFinal      Status = "final"
	StatusDraft      Status = "draft"
)

// Settlement holds the amounts that change what is owed on a final document.
type Settlement struct {
	PaidTotal       decimal.Decimal `gorm:"type:numeric;not null"`
	CreditedTotal   decimal.Decimal `gorm:"type:numeric;not null"`
	WrittenOffTotal decimal.Decimal `gorm:"type:numeric;not null"`
	FeeTotal        decimal.Decimal `gorm:"type:numeric;not null"`
}

// Add returns the field-wise sum of s and delta.
func (s Settlement) Add(delta Settlement) Settlement {
	return Settlement{
		PaidTotal:       s.PaidTotal.Add(delta.PaidTotal),
		CreditedTotal:   s.CreditedTotal.Add(delta.CreditedTotal),
		WrittenOffTotal: s.WrittenOffTotal.Add(delta.WrittenOffTotal),
		FeeTotal:        s.FeeTotal.Add(delta.FeeTotal),
	}
}

// Facts are the stored values from which balance and status derive.
type Facts struct {
	Settlement
	Type        doctype.Type
	GrossTotal  decimal.Decimal
	HasSource   bool
	IsFinal     bool
	IsSent      bool
	IsCancelled bool
	IsArchived  bool
}

// IsOpenItem reports whether the document carries a balance and accepts payments. A credit note
// with a source is not an open item, because it lowers the balance of its invoice instead.
func (f Facts) IsOpenItem() bool {
	return f.IsFinal && (f.Type.IsInvoice() || f.Type == doctype.CreditNote && !f.HasSource)
}

// CalculateBalance returns what the contact owes. A negative result is owed to the contact.
func CalculateBalance(facts Facts) decimal.Decimal {
	if !facts.IsOpenItem() {
		return decimal.Zero
	}
	return facts.applySign(facts.GrossTotal).Add(facts.FeeTotal).Sub(facts.sumSettled())
}

// CalculateUnpaidFees returns the fees in the balance of an invoice. Payments cover the invoice first.
func CalculateUnpaidFees(facts Facts) decimal.Decimal {
	return decimal.Max(decimal.Zero, decimal.Min(facts.FeeTotal, CalculateBalance(facts)))
}

// DeriveStatus returns the first status that matches facts. Fees do not affect it.
func DeriveStatus(facts Facts) Status {
	switch {
	case facts.IsArchived:
		return StatusArchived
	case facts.IsCancelled:
		return StatusCancelled
	case facts.IsOpenItem() && facts.applySign(facts.sumSettled()).GreaterThanOrEqual(facts.GrossTotal):
		return StatusPaid
	case facts.IsOpenItem() && facts.applySign(facts.PaidTotal).IsPositive():
		return StatusPartlyPaid
	case facts.IsSent:
		return StatusSent
	case facts.IsFinal:
		return StatusFinal
	default:
		return StatusDraft
	}
}

func (f Facts) sumSettled() decimal.Decimal {
	return f.PaidTotal.Add(f.CreditedTotal).Add(f.WrittenOffTotal)
}

// applySign negates amount for a credit note, whose total is positive and whose refunds are negative.
func (f Facts) applySign(amount decimal.Decimal) decimal.Decimal {
	if f.Type == doctype.CreditNote {
		return amount.Neg()
	}
	return amount
}
