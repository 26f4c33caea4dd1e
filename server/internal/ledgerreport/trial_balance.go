package ledgerreport

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/ledger"
)

// turnover holds the sums of one account's lines.
type turnover struct {
	Debit  decimal.Decimal
	Credit decimal.Decimal
}

func (t turnover) getBalance() decimal.Decimal { return t.Debit.Sub(t.Credit) }

// sumByAccount returns the turnover in period, which has no lower bound if its StartDate is unset.
func (s source) sumByAccount(period Period) (map[uuid.UUID]turnover, error) {
	var rows []struct {
		AccountID     uuid.UUID
		Debit, Credit decimal.Decimal
	}
	err := s.db.Raw(`
		SELECT account_id, sum(debit) AS debit, sum(credit) AS credit FROM journal_lines
		WHERE company_id = ? AND date BETWEEN ? AND ? GROUP BY account_id`,
		s.owner.ID, period.StartDate, period.EndDate).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("sum journal lines from %s to %s: %w", period.StartDate, period.EndDate, err)
	}
	turnovers := make(map[uuid.UUID]turnover, len(rows))
	for _, row := range rows {
		turnovers[row.AccountID] = turnover{row.Debit, row.Credit}
	}
	return turnovers, nil
}

// TrialBalance lists each account that has a balance or a turnover in the period.
type TrialBalance struct {
	Period
	Rows []TrialBalanceRow
	// RetainedProfit is the profit of earlier years, and equals the sum of the balances of Rows.
	RetainedProfit decimal.Decimal
}

// TrialBalanceRow states balances as debits minus credits.
type TrialBalanceRow struct {
	Account        *ledger.Account
	OpeningBalance decimal.Decimal
	Debit          decimal.Decimal
	Credit         decimal.Decimal
	ClosingBalance decimal.Decimal
}

// calculateTrialBalance starts revenue and expense accounts at zero on 1 January.
func (s source) calculateTrialBalance() (TrialBalance, error) {
	report := TrialBalance{Period: s.period}
	yearStart := getYearStart(s.period.StartDate)
	earlierYears, err := s.sumByAccount(Period{EndDate: yearStart.AddDays(-1)})
	if err != nil {
		return report, err
	}
	earlierDays, err := s.sumByAccount(Period{yearStart, s.period.StartDate.AddDays(-1)})
	if err != nil {
		return report, err
	}
	current, err := s.sumByAccount(s.period)
	if err != nil {
		return report, err
	}

	for _, account := range s.accounts {
		opening := earlierDays[account.ID].getBalance()
		if isResultAccount(account) {
			report.RetainedProfit = report.RetainedProfit.Sub(earlierYears[account.ID].getBalance())
		} else {
			opening = opening.Add(earlierYears[account.ID].getBalance())
		}
		if sums, hasLines := current[account.ID]; hasLines || !opening.IsZero() {
			report.Rows = append(report.Rows, TrialBalanceRow{account, opening, sums.Debit, sums.Credit, opening.Add(sums.getBalance())})
		}
	}
	return report, nil
}
