// Package document stores offers, orders, invoices and the other document types, and takes them
// from draft to numbered, posted, printed and sent.
package document

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/balance"
	"corbel/server/internal/civil"
	"corbel/server/internal/collection"
	"corbel/server/internal/doctype"
	"corbel/server/internal/position"
	"corbel/server/internal/totals"
)

// TaxTreatment selects whether a document charges VAT, and why not.
type TaxTreatment string

// The tax treatments.
const (
	TaxStandard      TaxTreatment = "standard"
	TaxReverseCharge TaxTreatment = "reverseCharge"
	TaxExempt        TaxTreatment = "exempt"
)

// Document is a draft or a final document. A new column that finalizing locks must also be
// named in a reject_final_column_change trigger.
type Document struct {
	collection.Base

	// Written by clients.
	Type             doctype.Type `gorm:"not null"`
	ContactID        *uuid.UUID   `gorm:"type:uuid"`
	SiteID           *uuid.UUID   `gorm:"type:uuid"`
	SourceDocID      *uuid.UUID   `gorm:"type:uuid"`
	TenderID         *uuid.UUID   `gorm:"type:uuid"`
	Date             civil.Date   `gorm:"not null"`
	DueDate          *civil.Date
	ServiceStartDate *civil.Date
	ServiceEndDate   *civil.Date
	Subject          string           `gorm:"not null"`
	IntroText        string           `gorm:"not null"`
	ClosingText      string           `gorm:"not null"`
	BuyerReference   string           `gorm:"not null"`
	Fault            string           `gorm:"not null"`
	WorkDone         string           `gorm:"not null"`
	IsCancellation   bool             `gorm:"not null"`
	TaxTreatment     TaxTreatment     `gorm:"not null"`
	PriceMode        totals.PriceMode `gorm:"not null"`
	FixedPrice       *decimal.Decimal `gorm:"type:numeric"`
	// Positions is stored as a PositionList. It is nil in lists and after FindHeader.
	Positions []position.Position `gorm:"-"`

	// Computed when a draft is saved. ContactName serves the search. VatBreakdown precedes the
	// deductions; the three totals are what remains after them.
	OrderID             *uuid.UUID         `gorm:"type:uuid"`
	ContactName         string             `gorm:"not null"`
	ItemCount           int                `gorm:"not null"`
	TimeEntryIDs        []uuid.UUID        `gorm:"type:jsonb;serializer:json"`
	PositionsSize       int                `gorm:"not null"`
	IsFixedPriceIgnored bool               `gorm:"not null"`
	AdjustmentNet       decimal.Decimal    `gorm:"type:numeric;not null"`
	VatBreakdown        []totals.VatAmount `gorm:"type:jsonb;serializer:json"`
	Deductions          []Deduction        `gorm:"type:jsonb;serializer:json"`
	NetTotal            decimal.Decimal    `gorm:"type:numeric;not null"`
	VatTotal            decimal.Decimal    `gorm:"type:numeric;not null"`
	GrossTotal          decimal.Decimal    `gorm:"type:numeric;not null"`

	// Set by commands.
	balance.Settlement
	Number *string
	// IsOpening marks an invoice carried over from an earlier ledger. It has no snapshot.
	IsOpening    bool `gorm:"not null"`
	DunningLevel int  `gorm:"not null"`
	FinalizedAt  *time.Time
	SentAt       *time.Time
	AcceptedAt   *time.Time
	DeclinedAt   *time.Time
	SignedAt     *time.Time
	CancelledAt  *time.Time
	ArchivedAt   *time.Time
	Deliveries   []Delivery `gorm:"type:jsonb;serializer:json"`

	// Status and Balance are derived on every write, and stored so that queries can filter by them.
	Status  balance.Status  `gorm:"not null"`
	Balance decimal.Decimal `gorm:"type:numeric;not null"`

	encodedPositions []byte
}

// IsFinal reports whether the document is numbered and locked.
func (d *Document) IsFinal() bool { return d.FinalizedAt != nil }

// IsOpenItem reports whether the document carries a balance and accepts payments.
func (d *Document) IsOpenItem() bool { return d.getFacts().IsOpenItem() }

// GetNumber returns the number, or "" for a draft.
func (d *Document) GetNumber() string { return getValueOrZero(d.Number) }

func (d *Document) getFacts() balance.Facts {
	return balance.Facts{
		Settlement:  d.Settlement,
		Type:        d.Type,
		GrossTotal:  d.GrossTotal,
		HasSource:   d.SourceDocID != nil,
		IsFinal:     d.IsFinal(),
		IsSent:      d.SentAt != nil,
		IsCancelled: d.CancelledAt != nil,
		IsArchived:  d.ArchivedAt != nil,
	}
}

func (d *Document) deriveState() {
	facts := d.getFacts()
	d.Status, d.Balance = balance.DeriveStatus(facts), balance.CalculateBalance(facts)
}

// getChargedRate returns the VAT rate at which the document counts item.
func (d *Document) getChargedRate(item *position.Position) decimal.Decimal {
	if d.TaxTreatment != TaxStandard {
		return decimal.Zero
	}
	return getValueOrZero(item.VatRate)
}

// inheritOrder sets OrderID to source if that is an order, and otherwise to the order of source.
func (d *Document) inheritOrder(source *Document) {
	d.OrderID = source.OrderID
	if source.Type == doctype.Order {
		d.OrderID = &source.ID
	}
}

func getValueOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}
