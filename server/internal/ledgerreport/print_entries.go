package ledgerreport

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/ledger"
	"corbel/server/internal/printable"
)

func (p printer) listEntries(accountID uuid.UUID) ([]*ledger.JournalEntry, error) {
	filter := ledger.EntryFilter{StartDate: p.period.StartDate, EndDate: p.period.EndDate, AccountID: accountID}
	return ledger.ListEntries(p.db, p.owner.ID, filter)
}

func (p printer) printJournal() (printable.Report, error) {
	entries, err := p.listEntries(uuid.Nil)
	if err != nil {
		return printable.Report{}, err
	}
	accountTexts := make(map[uuid.UUID]printable.Value, len(p.accounts))
	for _, account := range p.accounts {
		accountTexts[account.ID] = newAccountText(account)
	}

	table := printable.Table{Columns: []printable.Column{
		p.newColumn("Date", "Datum"), p.newFlexibleColumn("Entry", "Buchung"), p.newFlexibleColumn("Account", "Konto"),
		p.newAmountColumn("Debit", "Soll"), p.newAmountColumn("Credit", "Haben"),
	}}
	var empty printable.Value
	var total turnover
	for _, entry := range entries {
		date, description := printable.Date(entry.Date), printable.Text(entry.Description)
		for _, line := range entry.Lines {
			table.Rows = append(table.Rows, printable.Row{Cells: []printable.Value{
				date, description, accountTexts[line.AccountID], newOptionalMoney(line.Debit), newOptionalMoney(line.Credit),
			}})
			total = turnover{total.Debit.Add(line.Debit), total.Credit.Add(line.Credit)}
			// A spreadsheet repeats them in every row, so that its rows can be sorted and filtered.
			if p.export.Format == FormatPDF {
				date, description = empty, empty
			}
		}
	}
	table.Rows = append(table.Rows, printable.Row{Kind: printable.RowTotal, Cells: []printable.Value{
		empty, p.newText("Total", "Summe"), empty, printable.Money(total.Debit), printable.Money(total.Credit),
	}})
	return printable.Report{StartDate: p.period.StartDate, Tables: []printable.Table{table}}, nil
}

func (p printer) printAccountLedger() (printable.Report, error) {
	sums, err := p.findAccountSums()
	if err != nil {
		return printable.Report{}, err
	}
	entries, err := p.listEntries(sums.Account.ID)
	if err != nil {
		return printable.Report{}, err
	}

	var empty printable.Value
	opening := p.newFigure("openingBalance", "Opening balance", "Anfangssaldo", sums.OpeningBalance)
	closing := p.newFigure("closingBalance", "Closing balance", "Endsaldo", sums.ClosingBalance)
	table := printable.Table{
		Columns: []printable.Column{
			p.newColumn("Date", "Datum"), p.newFlexibleColumn("Entry", "Buchung"),
			p.newAmountColumn("Debit", "Soll"), p.newAmountColumn("Credit", "Haben"), p.newAmountColumn("Balance", "Saldo"),
		},
		Rows: slices.Concat(
			[]printable.Row{{Kind: printable.RowGroup, Cells: []printable.Value{empty, printable.Text(opening.Label), empty, empty, opening.Value}}},
			buildLedgerRows(entries, sums.Account.ID, sums.OpeningBalance),
			[]printable.Row{{Kind: printable.RowTotal, Cells: []printable.Value{
				empty, printable.Text(closing.Label), printable.Money(sums.Debit), printable.Money(sums.Credit), closing.Value,
			}}},
		),
	}
	return printable.Report{
		Subtitle:   newAccountText(sums.Account).Text,
		StartDate:  p.period.StartDate,
		KeyFigures: []printable.Figure{opening, closing},
		Tables:     []printable.Table{table},
	}, nil
}

// findAccountSums returns the exported account's row of the trial balance, with zeros if it has none.
func (p printer) findAccountSums() (TrialBalanceRow, error) {
	index := slices.IndexFunc(p.accounts, func(account *ledger.Account) bool { return account.ID == p.export.AccountID })
	if index < 0 {
		return TrialBalanceRow{}, apperror.NewNotFound("account")
	}
	p.accounts = p.accounts[index : index+1]
	balances, err := p.calculateTrialBalance()
	if err != nil || len(balances.Rows) == 0 {
		return TrialBalanceRow{Account: p.accounts[0]}, err
	}
	return balances.Rows[0], nil
}

func buildLedgerRows(entries []*ledger.JournalEntry, accountID uuid.UUID, balance decimal.Decimal) []printable.Row {
	var rows []printable.Row
	for _, entry := range entries {
		for _, line := range entry.Lines {
			if line.AccountID != accountID {
				continue
			}
			balance = balance.Add(line.GetAmount())
			rows = append(rows, printable.Row{Cells: []printable.Value{
				printable.Date(entry.Date), printable.Text(entry.Description),
				newOptionalMoney(line.Debit), newOptionalMoney(line.Credit), printable.Money(balance),
			}})
		}
	}
	return rows
}
