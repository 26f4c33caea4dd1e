package ledger

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/company"
	"corbel/server/internal/locale"
)

const isReversedExpression = `EXISTS (
	SELECT FROM journal_entries reversals
	WHERE reversals.company_id = journal_entries.company_id AND reversals.reversed_entry_id = journal_entries.id)`

// ReversePayment reverses the entry of a payment.
func (j *Journal) ReversePayment(tx *changefeed.Tx, owner *company.Company, paymentID uuid.UUID) error {
	return reverseEntries(tx, owner, map[string]any{"payment_id": paymentID}, civil.Date{})
}

// ReverseWriteOff reverses the entry of a write-off, on minDate if that is later than the entry.
func (j *Journal) ReverseWriteOff(tx *changefeed.Tx, owner *company.Company, writeOffID uuid.UUID, minDate civil.Date) error {
	return reverseEntries(tx, owner, map[string]any{"write_off_id": writeOffID}, minDate)
}

// ReverseDocument reverses every entry of a document that is not reversed yet.
func (j *Journal) ReverseDocument(tx *changefeed.Tx, owner *company.Company, documentID uuid.UUID) error {
	return reverseEntries(tx, owner, map[string]any{"document_id": documentID}, civil.Date{})
}

// Repost brings the journal in step with an edited bill or manual entry: it reverses the postings
// that are only in previous, and posts those that are only in current, each on its first open day.
// A change of Description alone posts nothing for a bill, whose Description follows the supplier's name.
func (j *Journal) Repost(tx *changefeed.Tx, owner *company.Company, previous, current []Posting) error {
	for _, posting := range previous {
		if slices.ContainsFunc(current, posting.isEquivalentTo) {
			continue
		}
		source := map[string]any{"bill_id": posting.BillID, "bill_payment_id": posting.BillPaymentID, "manual_entry_id": posting.ManualEntryID}
		if err := reverseEntries(tx, owner, source, civil.Date{}); err != nil {
			return err
		}
	}
	for _, posting := range current {
		if slices.ContainsFunc(previous, posting.isEquivalentTo) {
			continue
		}
		posting.Date = GetFirstOpenDate(owner, posting.Date)
		if err := j.Post(tx, owner, posting); err != nil {
			return err
		}
	}
	return nil
}

func (p Posting) isEquivalentTo(other Posting) bool {
	return p.Date == other.Date && p.Reference == other.Reference && p.TaxTreatment == other.TaxTreatment &&
		(p.BillID != nil || p.Description == other.Description) &&
		isSameID(p.BillPaymentID, other.BillPaymentID) && isSameID(p.ContactID, other.ContactID) &&
		slices.EqualFunc(p.Lines, other.Lines, func(a, b PostingLine) bool {
			return a.Role == b.Role && isSameID(a.AccountID, b.AccountID) && a.Amount.Equal(b.Amount) &&
				formatRate(a.VatRate) == formatRate(b.VatRate)
		})
}

func isSameID(a, b *uuid.UUID) bool { return a == b || (a != nil && b != nil && *a == *b) }

// reverseEntries appends the reversal of each entry of source that has none and is not one itself.
func reverseEntries(tx *changefeed.Tx, owner *company.Company, source map[string]any, minDate civil.Date) error {
	var entries []*JournalEntry
	err := tx.DB.Where("company_id = ? AND reversed_entry_id IS NULL AND NOT "+isReversedExpression, tx.CompanyID).
		Where(source).Order("id").Find(&entries).Error
	if err != nil {
		return fmt.Errorf("find journal entries of source %v: %w", source, err)
	}
	if err := loadLines(tx.DB, tx.CompanyID, entries); err != nil {
		return err
	}
	for _, entry := range entries {
		if err := appendEntry(tx, owner, buildReversal(tx, owner, entry, minDate)); err != nil {
			return err
		}
	}
	return nil
}

// buildReversal keeps the date of original unless it is locked or before minDate, so that the error
// leaves the reports of the period in which it was made.
func buildReversal(tx *changefeed.Tx, owner *company.Company, original *JournalEntry, minDate civil.Date) *JournalEntry {
	reversal := *original
	reversal.ID, reversal.ReversedEntryID = uuid.Must(uuid.NewV7()), &original.ID
	reversal.Date, reversal.CreatedAt = GetFirstOpenDate(owner, civil.Max(original.Date, minDate)), tx.Now
	reversal.Description = locale.New(owner.Locale, owner.Currency).Translate("Reversal: ", "Storno: ") + original.Description
	reversal.Lines = slices.Clone(original.Lines)
	for index := range reversal.Lines {
		line := &reversal.Lines[index]
		line.EntryID, line.Date = reversal.ID, reversal.Date
		line.Debit, line.Credit = line.Credit, line.Debit
	}
	return &reversal
}
