package ledger

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/company"
	"corbel/server/internal/database"
)

// JournalEntry is a balanced set of lines. PostgreSQL rejects every change to a stored one.
type JournalEntry struct {
	CompanyID uuid.UUID `gorm:"type:uuid;primaryKey"`
	// ID is a version 7 UUID, so the entries of one date sort in posting order.
	ID          uuid.UUID  `gorm:"type:uuid;primaryKey"`
	Date        civil.Date `gorm:"not null"`
	Description string     `gorm:"not null"`
	DocumentID  *uuid.UUID `gorm:"type:uuid"`
	PaymentID   *uuid.UUID `gorm:"type:uuid"`
	BillID      *uuid.UUID `gorm:"type:uuid"`
	// ContactID and Reference name the other party and the voucher of an entry without a document.
	ContactID *uuid.UUID `gorm:"type:uuid"`
	Reference string     `gorm:"not null"`
	IsManual  bool       `gorm:"not null"`
	// ReversedEntryID names the entry that this one reverses. IsReversed is computed by Journal.List.
	ReversedEntryID *uuid.UUID    `gorm:"type:uuid"`
	IsReversed      bool          `gorm:"->;-:migration"`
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
	feed *changefeed.Feed
}

// NewJournal returns the journal and fixes the currency of each company that has an entry.
func NewJournal(feed *changefeed.Feed, companies *company.Service) *Journal {
	companies.OnSave(checkCurrencyChange)
	return &Journal{feed: feed}
}

func checkCurrencyChange(tx *changefeed.Tx, saved, previous *company.Company) error {
	if previous == nil || saved.Currency == previous.Currency {
		return nil
	}
	hasEntries, err := database.HasRows(tx.DB.Model(&JournalEntry{}).Where("company_id = ?", tx.CompanyID))
	if err != nil {
		return fmt.Errorf("check for journal entries: %w", err)
	}
	if hasEntries {
		message := fmt.Sprintf("Your books already have entries in %s, so the currency can't change.", previous.Currency)
		return apperror.NewInvalidField("currency", message)
	}
	return nil
}
