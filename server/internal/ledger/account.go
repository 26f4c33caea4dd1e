// Package ledger holds the chart of accounts and the append-only journal.
package ledger

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/company"
	"corbel/server/internal/database"
)

// AccountType selects the section of the reports in which an account appears.
type AccountType string

// The account types.
const (
	TypeAsset     AccountType = "asset"
	TypeLiability AccountType = "liability"
	TypeEquity    AccountType = "equity"
	TypeRevenue   AccountType = "revenue"
	TypeExpense   AccountType = "expense"
	TypeTax       AccountType = "tax"
)

// Account is one account of a company's chart.
type Account struct {
	collection.Base
	Number string      `gorm:"not null"`
	Name   string      `gorm:"not null"`
	Type   AccountType `gorm:"not null"`
	// TemplateKey identifies the account across chart templates. It is empty for a custom account.
	TemplateKey string `gorm:"not null"`
}

// UsageCheck reports whether any record refers to the account.
type UsageCheck func(tx *changefeed.Tx, accountID uuid.UUID) (bool, error)

// Accounts stores the charts of accounts and their assignments.
type Accounts struct {
	*collection.Collection[*Account]
	Assignments *collection.Collection[*AccountAssignment]
	usageChecks []UsageCheck
}

// NewAccounts returns the account store and keeps each chart in step with its company's template.
func NewAccounts(feed *changefeed.Feed, companies *company.Service) *Accounts {
	accounts := &Accounts{usageChecks: []UsageCheck{isAccountAssigned, hasJournalLines}}
	accounts.Collection = collection.New(feed, collection.Options[*Account]{
		EntityType:      "account",
		Label:           "account",
		BuildSortKey:    func(account *Account) string { return account.Number },
		ListSearchTerms: func(account *Account) []string { return []string{account.Number, account.Name} },
		BeforePut:       accounts.prepareAccount,
		BeforeDelete:    accounts.checkDeletable,
	})
	accounts.Assignments = collection.New(feed, collection.Options[*AccountAssignment]{
		EntityType:   "accountAssignment",
		Label:        "account assignment",
		BeforePut:    accounts.prepareAssignment,
		BeforeDelete: checkAssignmentDeletable,
	})
	companies.OnSave(accounts.applyChartTemplate)
	return accounts
}

// AddUsageCheck protects the accounts for which check is true from deletion and changes of type.
func (a *Accounts) AddUsageCheck(check UsageCheck) {
	a.usageChecks = append(a.usageChecks, check)
}

// CheckPostable returns an error on field unless a user may direct postings to the account: it must
// exist, not be the account of a control role, and have one of allowedTypes if any are given.
func (a *Accounts) CheckPostable(tx *changefeed.Tx, field string, accountID uuid.UUID, allowedTypes ...AccountType) error {
	account, err := a.Find(tx, accountID)
	if apperror.HasCode(err, apperror.CodeNotFound) {
		return apperror.NewInvalidField(field, "The selected account doesn't exist.")
	}
	if err != nil {
		return err
	}
	if len(allowedTypes) > 0 && !slices.Contains(allowedTypes, account.Type) {
		return apperror.NewInvalidField(field, fmt.Sprintf("Choose an account of the type “%s”.", allowedTypes[0]))
	}
	isControlAccount, err := database.HasRows(a.Assignments.Select(tx).Where("account_id = ? AND role IN ?", accountID, controlRoles))
	if err != nil {
		return fmt.Errorf("check assignments of account %s: %w", accountID, err)
	}
	if isControlAccount {
		return apperror.NewInvalidField(field, fmt.Sprintf("“%s” changes only through invoices, bills and their payments.", account.Name))
	}
	return nil
}

func (a *Accounts) prepareAccount(tx *changefeed.Tx, account, stored *Account) error {
	account.Number, account.Name = strings.TrimSpace(account.Number), strings.TrimSpace(account.Name)
	if account.Number == "" {
		return apperror.NewInvalidField("number", "Enter an account number.")
	}
	if account.Name == "" {
		return apperror.NewInvalidField("name", "Enter a name.")
	}
	isTaken, err := database.HasRows(a.Select(tx).Where("number = ? AND id <> ?", account.Number, account.ID))
	if err != nil {
		return fmt.Errorf("check account number %q: %w", account.Number, err)
	}
	if isTaken {
		return apperror.NewInvalidField("number", "Another account already has this number.")
	}
	if stored == nil {
		return nil
	}
	account.TemplateKey = stored.TemplateKey
	if account.Type == stored.Type {
		return nil
	}
	return a.rejectIfUsed(tx, account.ID, apperror.NewInvalidField("type", "This account is in use, so its type can't change."))
}

func (a *Accounts) checkDeletable(tx *changefeed.Tx, stored *Account) error {
	return a.rejectIfUsed(tx, stored.ID, apperror.NewConflict(apperror.CodeRecordInUse, "This account is in use, so it can't be deleted."))
}

func (a *Accounts) rejectIfUsed(tx *changefeed.Tx, accountID uuid.UUID, rejection error) error {
	for _, check := range a.usageChecks {
		isUsed, err := check(tx, accountID)
		if err != nil {
			return fmt.Errorf("check usage of account %s: %w", accountID, err)
		}
		if isUsed {
			return rejection
		}
	}
	return nil
}

func isAccountAssigned(tx *changefeed.Tx, accountID uuid.UUID) (bool, error) {
	return database.HasRows(tx.DB.Model(&AccountAssignment{}).Where("company_id = ? AND account_id = ?", tx.CompanyID, accountID))
}

func hasJournalLines(tx *changefeed.Tx, accountID uuid.UUID) (bool, error) {
	return database.HasRows(tx.DB.Model(&JournalLine{}).Where("company_id = ? AND account_id = ?", tx.CompanyID, accountID))
}
