package ledger

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/collection"
	"corbel/server/internal/database"
	"corbel/server/internal/plaintext"
)

// ManualEntry is the editable source of a journal entry that a user writes.
type ManualEntry struct {
	collection.Base
	Date        civil.Date `gorm:"not null"`
	Description string     `gorm:"not null"`
	Reference   string     `gorm:"not null"`
	// IsOpeningBalance balances Lines against RoleOpeningBalance.
	IsOpeningBalance bool              `gorm:"not null"`
	Lines            []ManualEntryLine `gorm:"type:jsonb;serializer:json"`
}

// ManualEntryLine is a debit or a credit of one account.
type ManualEntryLine struct {
	AccountID uuid.UUID       `json:"accountId"`
	Credit    decimal.Decimal `json:"credit"`
	Debit     decimal.Decimal `json:"debit"`
}

// ManualEntries stores manual entries and keeps the journal in step with them.
type ManualEntries struct {
	*collection.Collection[*ManualEntry]
	accounts *Accounts
	journal  *Journal
}

func newManualEntries(accounts *Accounts, journal *Journal) *ManualEntries {
	entries := &ManualEntries{accounts: accounts, journal: journal}
	entries.Collection = collection.New(journal.feed, collection.Options[*ManualEntry]{
		EntityType:    "manualEntry",
		Label:         "entry",
		IsSoftDeleted: true,
		BuildSortKey:  func(entry *ManualEntry) string { return collection.BuildDateSortKey(entry.Date, entry.CreatedAt) },
		IsDescending:  true,
		BeforePut:     entries.validateEntry,
		AfterPut:      entries.repostEntry,
		BeforeDelete:  func(tx *changefeed.Tx, stored *ManualEntry) error { return entries.repostEntry(tx, nil, stored) },
	})
	return entries
}

func (m *ManualEntries) validateEntry(tx *changefeed.Tx, entry, _ *ManualEntry) error {
	entry.Description, entry.Reference = strings.TrimSpace(entry.Description), strings.TrimSpace(entry.Reference)
	if entry.Description == "" {
		return apperror.NewInvalidField("description", "Say what this entry is for.")
	}
	if len(entry.Lines) == 0 && !entry.IsOpeningBalance {
		return apperror.NewInvalidField("lines", "An entry needs a debit and a credit.")
	}
	for index, line := range entry.Lines {
		path := fmt.Sprintf("lines.%d.", index)
		if !decimal.Min(line.Debit, line.Credit).IsZero() || line.Debit.Equal(line.Credit) {
			return apperror.NewInvalidField(path+"debit", "Enter an amount above zero as either a debit or a credit.")
		}
		if err := m.accounts.CheckPostable(tx, path+"accountId", line.AccountID); err != nil {
			return err
		}
	}
	if !entry.IsOpeningBalance {
		return nil
	}
	// Two offline devices could otherwise each enter the opening balances, which would double them.
	hasOther, err := database.HasRows(m.Select(tx).Where("is_opening_balance AND id <> ?", entry.ID))
	if err != nil || !hasOther {
		return err
	}
	return apperror.NewConflict("opening_balances_exist", "Opening balances were already entered. Change those instead.")
}

// repostEntry replaces the posting of stored with that of entry. Either may be nil.
func (m *ManualEntries) repostEntry(tx *changefeed.Tx, entry, stored *ManualEntry) error {
	owner, err := m.journal.companies.Find(tx, tx.CompanyID)
	if err != nil {
		return err
	}
	// The date of a manual entry is the user's choice of period, so it is never moved.
	if entry != nil && GetFirstOpenDate(owner, entry.Date) != entry.Date {
		return errPeriodLocked
	}
	return m.journal.Repost(tx, owner, stored.buildPostings(), entry.buildPostings())
}

func (e *ManualEntry) buildPostings() []Posting {
	if e == nil {
		return nil
	}
	posting := Posting{Date: e.Date, Description: plaintext.JoinDetails(e.Reference, e.Description), Reference: e.Reference, ManualEntryID: &e.ID}
	difference := decimal.Zero
	for _, line := range e.Lines {
		amount := line.Debit.Sub(line.Credit)
		posting.Lines = append(posting.Lines, PostingLine{Role: RoleManual, AccountID: &line.AccountID, Amount: amount})
		difference = difference.Add(amount)
	}
	if e.IsOpeningBalance {
		posting.Lines = append(posting.Lines, PostingLine{Role: RoleOpeningBalance, Amount: difference.Neg()})
	}
	return []Posting{posting}
}
