package ledger

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/company"
)

// JournalEntry is a balanced set of lines. PostgreSQL rejects every change to a stored one.
type JournalEntry struct {
	CompanyID uuid.UUID `gorm:"type:uuid;primaryKey"`
	// ID is a version 7 UUID, so the entries of one date sort in posting order.
	ID            uuid.UUID  `gorm:"type:uuid;primaryKey"`
	Date          civil.Date `gorm:"not null"`
	Description   string     `gorm:"not null"`
	DocumentID    *uuid.UUID `gorm:"type:uuid"`
	PaymentID     *uuid.UUID `gorm:"type:uuid"`
	WriteOffID    *uuid.UUID `gorm:"type:uuid"`
	BillID        *uuid.UUID `gorm:"type:uuid"`
	BillPaymentID *uuid.UUID `gorm:"type:uuid"`
	ManualEntryID *uuid.UUID `gorm:"type:uuid"`
	// ContactID and Reference name the other party and the voucher of an entry without a document.
	ContactID *uuid.UUID `gorm:"type:uuid"`
	Reference string     `gorm:"not null"`
	// ReversedEntryID names the entry that this one reverses. IsReversed is computed by Journal.List.
	ReversedEntryID *uuid.UUID    `gorm:"type:uuid"`
	IsReversed      bool          `gorm:"-"`
	CreatedAt       time.Time     `gorm:"not null"`
	Lines           []JournalLine `gorm:"-"`
}

// JournalLine is a debit or a credit. It repeats the date of its entry so that reports need no join.
type JournalLine struct {
	CompanyID   uuid.UUID        `gorm:"type:uuid;primaryKey"`
	EntryID     uuid.UUID        `gorm:"type:uuid;primaryKey"`
	LineIndex   int              `gorm:"primaryKey;autoIncrement:false"`
	Date        civil.Date       `gorm:"not null"`
	AccountID   uuid.UUID        `gorm:"type:uuid;not null"`
	Role        Role             `gorm:"not null"`
	Debit       decimal.Decimal  `gorm:"type:numeric;not null"`
	Credit      decimal.Decimal  `gorm:"type:numeric;not null"`
	VatRate     *decimal.Decimal `gorm:"type:numeric"`
	TaxCategory TaxCategory      `gorm:"not null"`
	OpenItemID  *uuid.UUID       `gorm:"type:uuid"`
}

// GetAmount returns the debit as a positive amount, or the credit as a negative one.
func (l JournalLine) GetAmount() decimal.Decimal { return l.Debit.Sub(l.Credit) }

// Journal appends and reads journal entries.
type Journal struct {
	feed      *changefeed.Feed
	companies *company.Service
}

// NewJournal returns the journal.
func NewJournal(feed *changefeed.Feed, companies *company.Service) *Journal {
	return &Journal{feed: feed, companies: companies}
}
