package ledgerreport

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/ledger"
)

// ProfitAndLoss states the revenue and expenses of a period, by account and by interval.
type ProfitAndLoss struct {
	Period
	Revenue      Section
	Expenses     Section
	Profit       decimal.Decimal
	IntervalUnit IntervalUnit
	Intervals    []ProfitInterval
}

// ProfitInterval is one group of bars of the chart.
type ProfitInterval struct {
	Period
	Revenue  decimal.Decimal
	Expenses decimal.Decimal
}

func (s source) calculateProfitAndLoss() (ProfitAndLoss, error) {
	report := ProfitAndLoss{Period: s.period, IntervalUnit: chooseIntervalUnit(s.period)}
	balances, err := s.sumResultsByInterval(report.IntervalUnit)
	if err != nil {
		return report, err
	}

	balancesByAccount := map[uuid.UUID]decimal.Decimal{}
	intervalsByEndDate := map[civil.Date]ProfitInterval{}
	for _, row := range balances {
		balancesByAccount[row.AccountID] = balancesByAccount[row.AccountID].Add(row.Balance)
		endDate := report.IntervalUnit.getEndDate(row.Date)
		interval := intervalsByEndDate[endDate]
		if row.Type == ledger.TypeRevenue {
			interval.Revenue = interval.Revenue.Sub(row.Balance)
		} else {
			interval.Expenses = interval.Expenses.Add(row.Balance)
		}
		intervalsByEndDate[endDate] = interval
	}

	for _, period := range splitPeriod(s.period, report.IntervalUnit) {
		interval := intervalsByEndDate[report.IntervalUnit.getEndDate(period.StartDate)]
		interval.Period = period
		report.Intervals = append(report.Intervals, interval)
	}
	for _, account := range s.accounts {
		if account.Type == ledger.TypeRevenue {
			report.Revenue.addRow(account, balancesByAccount[account.ID].Neg())
		} else {
			report.Expenses.addRow(account, balancesByAccount[account.ID])
		}
	}
	report.Profit = report.Revenue.Total.Sub(report.Expenses.Total)
	return report, nil
}

// intervalBalance holds the debits minus credits of an account in the interval that contains Date.
type intervalBalance struct {
	AccountID uuid.UUID
	Type      ledger.AccountType
	Date      civil.Date
	Balance   decimal.Decimal
}

// sumResultsByInterval groups by day first, so that date_trunc runs once a day and not once a line.
func (s source) sumResultsByInterval(unit IntervalUnit) ([]intervalBalance, error) {
	var balances []intervalBalance
	err := s.db.Raw(`
		SELECT days.account_id, accounts.type, min(days.date) AS date, sum(days.balance) AS balance
		FROM (
			SELECT account_id, date, sum(debit) - sum(credit) AS balance FROM journal_lines
			WHERE company_id = ? AND date BETWEEN ? AND ? GROUP BY account_id, date
		) days
		JOIN accounts ON accounts.company_id = ? AND accounts.id = days.account_id
		WHERE accounts.type IN ('revenue', 'expense')
		GROUP BY days.account_id, accounts.type, date_trunc(?, days.date::timestamp)`,
		s.owner.ID, s.period.StartDate, s.period.EndDate, s.owner.ID, string(unit)).Scan(&balances).Error
	if err != nil {
		return nil, fmt.Errorf("sum revenue and expenses by %s: %w", unit, err)
	}
	return balances, nil
}
