package ledger

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/company"
	"corbel/server/internal/locale"
)

const isReversedExpression = `EXISTS (
	SELECT FROM journal_entries reversals
	WHERE reversals.company_id = journal_entries.company_id AND reversals.reversed_entry_id = journal_entries.id)`

// ReversePayment reverses every entry that was posted with paymentID, such as a payment and its write-off.
func (j *Journal) ReversePayment(tx *changefeed.Tx, owner *company.Company, paymentID uuid.UUID) error {
	return reverseEntries(tx, owner, "payment_id = ?", paymentID)
}

// ReverseBill reverses every entry that was posted with billID.
func (j *Journal) ReverseBill(tx *changefeed.Tx, owner *company.Company, billID uuid.UUID) error {
	return reverseEntries(tx, owner, "bill_id = ?", billID)
}

// reverseEntries appends the reversal of each matching entry that has none and is not one itself.
func reverseEntries(tx *changefeed.Tx, owner *company.Company, condition string, arguments ...any) error {
	var entries []*JournalEntry
	err := tx.DB.Where("company_id = ? AND reversed_entry_id IS NULL AND NOT "+isReversedExpression, tx.CompanyID).
		Where(condition, arguments...).Order("id").Find(&entries).Error
	if err != nil {
		return fmt.Errorf("find journal entries where %s: %w", condition, err)
	}
	if err := loadLines(tx.DB, tx.CompanyID, entries); err != nil {
		return err
	}
	for _, entry := range entries {
		if err := appendEntry(tx, owner, buildReversal(tx, owner, entry)); err != nil {
			return err
		}
	}
	return nil
}

// buildReversal keeps the date of original unless it is locked, so that the error leaves the
// reports of the period in which it was made.
func buildReversal(tx *changefeed.Tx, owner *company.Company, original *JournalEntry) *JournalEntry {
	reversal := *original
	reversal.ID, reversal.ReversedEntryID = uuid.Must(uuid.NewV7()), &original.ID
	reversal.Date, reversal.CreatedAt = GetFirstOpenDate(owner, original.Date), tx.Now
	reversal.Description = locale.New(owner.Locale, owner.Currency).Translate("Reversal: ", "Storno: ") + original.Description
	reversal.Lines = slices.Clone(original.Lines)
	for index := range reversal.Lines {
		line := &reversal.Lines[index]
		line.EntryID, line.Date = reversal.ID, reversal.Date
		line.Debit, line.Credit = line.Credit, line.Debit
	}
	return &reversal
}
