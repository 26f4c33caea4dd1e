package ledger

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/company"
)

var errPeriodLocked = apperror.NewInvalid("period_locked", "Your books are locked for this date. Choose a date after the lock date.")

// Posting describes a journal entry whose accounts are not resolved yet.
type Posting struct {
	Date          civil.Date
	Description   string
	DocumentID    *uuid.UUID
	PaymentID     *uuid.UUID
	WriteOffID    *uuid.UUID
	BillID        *uuid.UUID
	BillPaymentID *uuid.UUID
	ManualEntryID *uuid.UUID
	// ContactID and Reference are needed only without DocumentID.
	ContactID *uuid.UUID
	Reference string
	// TaxTreatment is that of the invoice or bill. It selects the tax category of write-off and
	// expense lines; empty means standard.
	TaxTreatment string
	Lines        []PostingLine
}

// PostingLine is one line of a Posting.
type PostingLine struct {
	Role Role
	// AccountID replaces the account that is assigned to Role and VatRate.
	AccountID *uuid.UUID
	// Amount is positive for a debit and negative for a credit.
	Amount decimal.Decimal
	// VatRate is set on VAT lines and on the lines that form their base.
	VatRate *decimal.Decimal
	// OpenItemID is required for RoleReceivables.
	OpenItemID *uuid.UUID
}

// GetFirstOpenDate returns date, or the day after the lock date of owner if date is locked.
func GetFirstOpenDate(owner *company.Company, date civil.Date) civil.Date {
	if owner.LockDate != nil && !date.After(*owner.LockDate) {
		return owner.LockDate.AddDays(1)
	}
	return date
}

// Post appends posting to the journal of owner. It drops lines of zero and stores nothing if no
// line remains. An unbalanced posting and a locked date are errors.
func (j *Journal) Post(tx *changefeed.Tx, owner *company.Company, posting Posting) error {
	assignments, err := loadAssignments(tx.DB, tx.CompanyID)
	if err != nil {
		return err
	}
	entry := buildEntry(tx, posting, assignments)
	if err := appendEntry(tx, owner, entry); err != nil {
		return err
	}
	if owner.HasPostings || len(entry.Lines) == 0 {
		return nil
	}
	owner.HasPostings = true
	return j.companies.UpdateKeepingVersion(tx, owner, "has_postings")
}

func appendEntry(tx *changefeed.Tx, owner *company.Company, entry *JournalEntry) error {
	if GetFirstOpenDate(owner, entry.Date) != entry.Date {
		return errPeriodLocked
	}
	if err := checkBalanced(entry); err != nil || len(entry.Lines) == 0 {
		return err
	}
	if err := tx.DB.Create(entry).Error; err != nil {
		return fmt.Errorf("insert journal entry %q: %w", entry.Description, err)
	}
	if err := tx.DB.Create(entry.Lines).Error; err != nil {
		return fmt.Errorf("insert lines of journal entry %q: %w", entry.Description, err)
	}
	return nil
}

func checkBalanced(entry *JournalEntry) error {
	difference := decimal.Zero
	for _, line := range entry.Lines {
		difference = difference.Add(line.GetAmount())
	}
	if difference.IsZero() {
		return nil
	}
	rejection := apperror.NewInvalid("posting_unbalanced", "This couldn't be booked because the amounts don't add up. Nothing was changed.")
	return fmt.Errorf("post %q: debit minus credit is %s: %w", entry.Description, difference, rejection)
}

func buildEntry(tx *changefeed.Tx, posting Posting, assignments assignmentIndex) *JournalEntry {
	entry := &JournalEntry{
		CompanyID:     tx.CompanyID,
		ID:            uuid.Must(uuid.NewV7()),
		Date:          posting.Date,
		Description:   posting.Description,
		DocumentID:    posting.DocumentID,
		PaymentID:     posting.PaymentID,
		WriteOffID:    posting.WriteOffID,
		BillID:        posting.BillID,
		BillPaymentID: posting.BillPaymentID,
		ManualEntryID: posting.ManualEntryID,
		ContactID:     posting.ContactID,
		Reference:     posting.Reference,
		CreatedAt:     tx.Now,
	}
	for _, line := range posting.Lines {
		if line.Amount.IsZero() {
			continue
		}
		accountID := assignments.getAccountID(line.Role, line.VatRate)
		if line.AccountID != nil {
			accountID = *line.AccountID
		}
		entry.Lines = append(entry.Lines, JournalLine{
			CompanyID:   entry.CompanyID,
			EntryID:     entry.ID,
			LineIndex:   len(entry.Lines),
			Date:        entry.Date,
			AccountID:   accountID,
			Role:        line.Role,
			Debit:       decimal.Max(line.Amount, decimal.Zero),
			Credit:      decimal.Max(line.Amount.Neg(), decimal.Zero),
			VatRate:     line.VatRate,
			TaxCategory: getTaxCategory(line, posting.TaxTreatment),
			OpenItemID:  line.OpenItemID,
		})
	}
	return entry
}
