package ledger

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/civil"
)

// EntryFilter selects journal entries. A field with its zero value matches every entry.
type EntryFilter struct {
	DocumentID *uuid.UUID
	BillID     *uuid.UUID
	IsManual   bool
	StartDate  civil.Date
	EndDate    civil.Date
	Search     string

	// One line of an entry must match all of these.
	AccountID     uuid.UUID
	AccountTypes  []AccountType
	TaxCategories []TaxCategory
	// VatRate is a decimal number, such as "19".
	VatRate string
}

func (f EntryFilter) selectEntries(db *gorm.DB, companyID uuid.UUID) *gorm.DB {
	statement := f.limitToPeriod(db.Model(&JournalEntry{}).Where("company_id = ?", companyID)).
		Where(&JournalEntry{DocumentID: f.DocumentID, BillID: f.BillID})
	if f.IsManual {
		statement = statement.Where("manual_entry_id IS NOT NULL")
	}
	for word := range strings.FieldsSeq(f.Search) {
		statement = statement.Where("strpos(lower(description), lower(?)) > 0", word)
	}
	if f.AccountID == uuid.Nil && len(f.AccountTypes) == 0 && len(f.TaxCategories) == 0 && f.VatRate == "" {
		return statement
	}

	lines := f.limitToPeriod(db.Model(&JournalLine{}).Where("company_id = ?", companyID)).
		Where(&JournalLine{AccountID: f.AccountID})
	if f.VatRate != "" {
		lines = lines.Where("vat_rate = ?", f.VatRate)
	}
	if len(f.TaxCategories) > 0 {
		lines = lines.Where("tax_category IN ?", f.TaxCategories)
	}
	if len(f.AccountTypes) > 0 {
		lines = lines.Where("account_id IN (SELECT id FROM accounts WHERE company_id = ? AND type IN ?)", companyID, f.AccountTypes)
	}
	return statement.Where("id IN (?)", lines.Select("entry_id"))
}

func (f EntryFilter) limitToPeriod(statement *gorm.DB) *gorm.DB {
	if !f.StartDate.IsZero() {
		statement = statement.Where("date >= ?", f.StartDate)
	}
	if !f.EndDate.IsZero() {
		statement = statement.Where("date <= ?", f.EndDate)
	}
	return statement
}
