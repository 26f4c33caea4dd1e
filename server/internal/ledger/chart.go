package ledger

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/company"
)

// The chart templates that differ from "general".
const (
	templateNone  = "none"
	templateSKR03 = "skr03"
	templateSKR04 = "skr04"
)

// applyChartTemplate creates the accounts and assignments that the company's chart template lacks.
// Accounts of an earlier template are renumbered, so their postings stay with them.
func (a *Accounts) applyChartTemplate(tx *changefeed.Tx, saved, previous *company.Company) error {
	template := saved.ChartTemplate
	if previous != nil && (template == previous.ChartTemplate || template == templateNone) {
		return nil
	}
	var existing []*Account
	if err := a.Select(tx).Find(&existing).Error; err != nil {
		return fmt.Errorf("load accounts: %w", err)
	}

	assigned, err := loadAssignments(tx.DB, tx.CompanyID)
	if err != nil {
		return err
	}

	var created []*Account
	var assignments []*AccountAssignment
	for _, definition := range chartAccounts {
		index := slices.IndexFunc(existing, func(account *Account) bool { return account.TemplateKey == definition.generalNumber })
		if index >= 0 {
			if err := a.renumberAccount(tx, existing[index], definition, template); err != nil {
				return err
			}
		} else if definition.isPartOf(template) {
			account := definition.buildAccount(template)
			created = append(created, account)
			if _, isAssigned := assigned[assignmentKey{definition.role, definition.vatRate}]; definition.role != "" && !isAssigned {
				assignments = append(assignments, definition.buildAssignment(account.ID))
			}
		}
	}

	if err := checkUniqueNumbers(slices.Concat(existing, created)); err != nil {
		return err
	}
	if err := a.Insert(tx, created...); err != nil {
		return err
	}
	return a.Assignments.Insert(tx, assignments...)
}

// renumberAccount gives account its number in template, and its name unless the user renamed it.
func (a *Accounts) renumberAccount(tx *changefeed.Tx, account *Account, definition chartAccount, template string) error {
	target := definition.buildAccount(template)
	if account.Number == target.Number && account.Name == target.Name {
		return nil
	}
	account.Number = target.Number
	if account.Name == definition.englishName || account.Name == definition.germanName {
		account.Name = target.Name
	}
	return a.Update(tx, account, "number", "name")
}

func checkUniqueNumbers(accounts []*Account) error {
	isTaken := make(map[string]bool, len(accounts))
	for _, account := range accounts {
		if isTaken[account.Number] {
			message := fmt.Sprintf("This chart needs the number %s. Give your own account another number first.", account.Number)
			return apperror.NewInvalidField("chartTemplate", message)
		}
		isTaken[account.Number] = true
	}
	return nil
}

func (c chartAccount) isPartOf(template string) bool {
	switch c.scope {
	case scopeStandard:
		return template != templateNone
	case scopeGerman:
		return template == templateSKR03 || template == templateSKR04
	default:
		return true
	}
}

func (c chartAccount) buildAccount(template string) *Account {
	account := &Account{Base: collection.Base{ID: uuid.New()}, Type: c.accountType, TemplateKey: c.generalNumber}
	switch template {
	case templateSKR03:
		account.Number, account.Name = c.skr03Number, c.germanName
	case templateSKR04:
		account.Number, account.Name = c.skr04Number, c.germanName
	default:
		account.Number, account.Name = c.generalNumber, c.englishName
	}
	return account
}

func (c chartAccount) buildAssignment(accountID uuid.UUID) *AccountAssignment {
	assignment := &AccountAssignment{Base: collection.Base{ID: uuid.New()}, Role: c.role, AccountID: accountID}
	if c.vatRate != "" {
		assignment.VatRate = new(decimal.RequireFromString(c.vatRate))
	}
	return assignment
}
