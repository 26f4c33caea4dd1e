package ledgerreport

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/ledger"
)

var categoryOrder = []ledger.TaxCategory{
	ledger.CategorySales, ledger.CategoryReverseChargeSales, ledger.CategoryExemptSales,
	ledger.CategoryPurchases, ledger.CategoryReverseChargePurchases,
}

// TaxSummary states the VAT of a period by posting date.
type TaxSummary struct {
	Period
	Rows       []TaxRow
	OutputVat  decimal.Decimal
	InputVat   decimal.Decimal
	VatPayable decimal.Decimal
	// ManualTotal is the credits minus debits of manual entries on tax accounts.
	ManualTotal decimal.Decimal
}

// GetTaxAccountTotal returns the credits minus debits of all tax accounts in the period.
func (t TaxSummary) GetTaxAccountTotal() decimal.Decimal { return t.VatPayable.Add(t.ManualTotal) }

// TaxRow holds the sums of one category at one rate.
type TaxRow struct {
	Category  ledger.TaxCategory
	VatRate   decimal.Decimal
	Net       decimal.Decimal
	OutputVat decimal.Decimal
	InputVat  decimal.Decimal
}

func (r *TaxRow) addBalance(role ledger.Role, balance decimal.Decimal) {
	switch {
	case role.IsOutputVat():
		r.OutputVat = r.OutputVat.Sub(balance)
	case role.IsInputVat():
		r.InputVat = r.InputVat.Add(balance)
	case role == ledger.RoleNonDeductibleVat:
		// It is a cost, and neither input VAT nor part of the base.
	case r.Category.IsPurchase():
		r.Net = r.Net.Add(balance)
	default:
		r.Net = r.Net.Sub(balance)
	}
}

func (s source) calculateTaxSummary() (TaxSummary, error) {
	rows, err := s.sumTaxRows()
	if err != nil {
		return TaxSummary{}, err
	}
	summary := TaxSummary{Period: s.period, Rows: rows}
	for _, row := range rows {
		summary.OutputVat, summary.InputVat = summary.OutputVat.Add(row.OutputVat), summary.InputVat.Add(row.InputVat)
	}
	summary.VatPayable = summary.OutputVat.Sub(summary.InputVat)

	err = s.db.Raw(`
		SELECT coalesce(sum(credit) - sum(debit), 0) FROM journal_lines
		WHERE company_id = ? AND date BETWEEN ? AND ? AND role = 'manual'
			AND account_id IN (SELECT id FROM accounts WHERE company_id = ? AND type = 'tax')`,
		s.owner.ID, s.period.StartDate, s.period.EndDate, s.owner.ID).Row().Scan(&summary.ManualTotal)
	if err != nil {
		return TaxSummary{}, fmt.Errorf("sum manual entries on tax accounts: %w", err)
	}
	return summary, nil
}

// sumTaxRows omits a row whose postings cancel out.
func (s source) sumTaxRows() ([]TaxRow, error) {
	var sums []struct {
		TaxCategory ledger.TaxCategory
		VatRate     decimal.Decimal
		Role        ledger.Role
		Balance     decimal.Decimal
	}
	err := s.db.Raw(`
		SELECT tax_category, vat_rate, role, sum(debit) - sum(credit) AS balance FROM journal_lines
		WHERE company_id = ? AND date BETWEEN ? AND ? AND tax_category <> ''
		GROUP BY tax_category, vat_rate, role`,
		s.owner.ID, s.period.StartDate, s.period.EndDate).Scan(&sums).Error
	if err != nil {
		return nil, fmt.Errorf("sum journal lines by tax category: %w", err)
	}

	var rows []TaxRow
	for _, sum := range sums {
		index := slices.IndexFunc(rows, func(row TaxRow) bool { return row.Category == sum.TaxCategory && row.VatRate.Equal(sum.VatRate) })
		if index < 0 {
			index, rows = len(rows), append(rows, TaxRow{Category: sum.TaxCategory, VatRate: sum.VatRate})
		}
		rows[index].addBalance(sum.Role, sum.Balance)
	}
	slices.SortFunc(rows, func(a, b TaxRow) int {
		return cmp.Or(slices.Index(categoryOrder, a.Category)-slices.Index(categoryOrder, b.Category), b.VatRate.Cmp(a.VatRate))
	})
	return slices.DeleteFunc(rows, func(row TaxRow) bool {
		return row.Net.IsZero() && row.OutputVat.IsZero() && row.InputVat.IsZero()
	}), nil
}
