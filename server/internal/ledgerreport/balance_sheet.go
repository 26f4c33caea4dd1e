package ledgerreport

import (
	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/ledger"
)

// BalanceSheet states the balances at the end of Date.
type BalanceSheet struct {
	Date        civil.Date
	Assets      Section
	Liabilities Section
	// Equity.Total includes RetainedProfit and CurrentProfit.
	Equity         Section
	RetainedProfit decimal.Decimal
	CurrentProfit  decimal.Decimal
}

func (s source) calculateBalanceSheet() (BalanceSheet, error) {
	s.period.StartDate = getYearStart(s.period.EndDate)
	balances, err := s.calculateTrialBalance()
	if err != nil {
		return BalanceSheet{}, err
	}

	// The tax accounts are one position towards the tax office, so they stay on one side.
	taxType := ledger.TypeLiability
	if sumTaxBalances(balances).IsPositive() {
		taxType = ledger.TypeAsset
	}
	sheet := BalanceSheet{Date: s.period.EndDate, RetainedProfit: balances.RetainedProfit}
	for _, row := range balances.Rows {
		accountType := row.Account.Type
		if accountType == ledger.TypeTax {
			accountType = taxType
		}
		switch accountType {
		case ledger.TypeAsset:
			sheet.Assets.addRow(row.Account, row.ClosingBalance)
		case ledger.TypeLiability:
			sheet.Liabilities.addRow(row.Account, row.ClosingBalance.Neg())
		case ledger.TypeEquity:
			sheet.Equity.addRow(row.Account, row.ClosingBalance.Neg())
		default:
			sheet.CurrentProfit = sheet.CurrentProfit.Sub(row.ClosingBalance)
		}
	}
	sheet.Equity.Total = decimal.Sum(sheet.Equity.Total, sheet.RetainedProfit, sheet.CurrentProfit)
	return sheet, nil
}

func sumTaxBalances(balances TrialBalance) decimal.Decimal {
	total := decimal.Zero
	for _, row := range balances.Rows {
		if row.Account.Type == ledger.TypeTax {
			total = total.Add(row.ClosingBalance)
		}
	}
	return total
}
