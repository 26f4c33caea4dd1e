package ledgerreport

import (
	"github.com/shopspring/decimal"

	"corbel/server/internal/ledger"
	"corbel/server/internal/locale"
	"corbel/server/internal/printable"
)

// printer converts reports to tables in the company's language.
type printer struct {
	source
	language locale.Locale
	export   Export
}

func (p printer) newText(english, german string) printable.Value {
	return printable.Text(p.language.Translate(english, german))
}

func (p printer) newFigure(key, english, german string, amount decimal.Decimal) printable.Figure {
	return printable.Figure{Key: key, Label: p.language.Translate(english, german), Value: printable.Money(amount)}
}

func (p printer) newColumn(english, german string) printable.Column {
	return printable.Column{Label: p.language.Translate(english, german)}
}

func (p printer) newFlexibleColumn(english, german string) printable.Column {
	return printable.Column{Label: p.language.Translate(english, german), IsFlexible: true}
}

func (p printer) newAmountColumn(english, german string) printable.Column {
	return printable.Column{Label: p.language.Translate(english, german), IsNumeric: true}
}

func newRow(kind printable.RowKind, label printable.Value, amounts ...decimal.Decimal) printable.Row {
	row := printable.Row{Kind: kind, Cells: []printable.Value{label}}
	for _, amount := range amounts {
		row.Cells = append(row.Cells, printable.Money(amount))
	}
	return row
}

func newAccountText(account *ledger.Account) printable.Value {
	return printable.Text(account.Number + " " + account.Name)
}

// newOptionalMoney leaves the unused side of a journal line empty.
func newOptionalMoney(amount decimal.Decimal) printable.Value {
	if amount.IsZero() {
		return printable.Value{}
	}
	return printable.Money(amount)
}
