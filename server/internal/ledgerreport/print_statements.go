package ledgerreport

import (
	"fmt"
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/ledger"
	"corbel/server/internal/printable"
)

func (p printer) newStatementTable(rows ...[]printable.Row) printable.Table {
	columns := []printable.Column{p.newFlexibleColumn("Account", "Konto"), p.newAmountColumn("Amount", "Betrag")}
	return printable.Table{Columns: columns, Rows: slices.Concat(rows...)}
}

func buildSectionRows(heading printable.Value, section Section) []printable.Row {
	rows := []printable.Row{newRow(printable.RowGroup, heading, section.Total)}
	for _, row := range section.Rows {
		rows = append(rows, newRow(printable.RowItem, newAccountText(row.Account), row.Amount))
	}
	return rows
}

func (p printer) printProfitAndLoss() (printable.Report, error) {
	report, err := p.calculateProfitAndLoss()
	if err != nil {
		return printable.Report{}, err
	}
	profit := p.newFigure("profit", "Profit", "Gewinn", report.Profit)
	if report.Profit.IsNegative() {
		profit.Label = p.language.Translate("Loss", "Verlust")
	}
	return printable.Report{
		StartDate: report.StartDate,
		KeyFigures: []printable.Figure{
			p.newFigure("revenueTotal", "Revenue", "Erträge", report.Revenue.Total),
			p.newFigure("expenseTotal", "Expenses", "Aufwendungen", report.Expenses.Total),
			profit,
		},
		Chart: p.buildProfitChart(report),
		Tables: []printable.Table{p.newStatementTable(
			buildSectionRows(p.newText("Revenue", "Erträge"), report.Revenue),
			buildSectionRows(p.newText("Expenses", "Aufwendungen"), report.Expenses),
			[]printable.Row{newRow(printable.RowTotal, printable.Text(profit.Label), report.Profit)},
		)},
	}, nil
}

func (p printer) buildProfitChart(report ProfitAndLoss) printable.Chart {
	revenue := printable.Series{Name: p.language.Translate("Revenue", "Erträge")}
	expenses := printable.Series{Name: p.language.Translate("Expenses", "Aufwendungen")}
	var labels []string
	for _, interval := range report.Intervals {
		labels = append(labels, p.formatInterval(interval.Period, report.IntervalUnit))
		revenue.Values, expenses.Values = append(revenue.Values, interval.Revenue), append(expenses.Values, interval.Expenses)
	}
	return printable.Chart{Labels: labels, Series: []printable.Series{revenue, expenses}}
}

func (p printer) formatInterval(interval Period, unit IntervalUnit) string {
	start := interval.StartDate.Time()
	switch unit {
	case UnitWeek:
		_, week := start.ISOWeek()
		return fmt.Sprintf("%s %d", p.language.Translate("Week", "KW"), week)
	case UnitMonth:
		return start.Format("01/06")
	case UnitQuarter:
		return fmt.Sprintf("Q%d/%s", getQuarter(interval.StartDate), start.Format("06"))
	default:
		return start.Format("2006")
	}
}

func (p printer) printBalanceSheet() (printable.Report, error) {
	sheet, err := p.calculateBalanceSheet()
	if err != nil {
		return printable.Report{}, err
	}
	return printable.Report{
		KeyFigures: []printable.Figure{
			p.newFigure("assetTotal", "Assets", "Vermögen", sheet.Assets.Total),
			p.newFigure("liabilityTotal", "Liabilities", "Verbindlichkeiten", sheet.Liabilities.Total),
			p.newFigure("equityTotal", "Equity", "Eigenkapital", sheet.Equity.Total),
		},
		Tables: []printable.Table{p.newStatementTable(
			buildSectionRows(p.newText("Assets", "Aktiva"), sheet.Assets),
			buildSectionRows(p.newText("Liabilities", "Verbindlichkeiten"), sheet.Liabilities),
			buildSectionRows(p.newText("Equity", "Eigenkapital"), sheet.Equity),
			[]printable.Row{
				newRow(printable.RowItem, p.newText("Result of earlier years", "Ergebnisvortrag"), sheet.RetainedProfit),
				newRow(printable.RowItem, p.newText("Result of this year", "Jahresergebnis"), sheet.CurrentProfit),
				newRow(printable.RowTotal, p.newText("Liabilities and equity", "Summe Passiva"), sheet.Liabilities.Total.Add(sheet.Equity.Total)),
			},
		)},
	}, nil
}

var categoryLabels = map[ledger.TaxCategory]struct{ english, german string }{
	ledger.CategorySales:                  {"Sales", "Umsätze"},
	ledger.CategoryReverseChargeSales:     {"Sales, reverse charge", "Umsätze mit Steuerschuld des Empfängers"},
	ledger.CategoryExemptSales:            {"Sales without VAT", "Steuerfreie Umsätze"},
	ledger.CategoryPurchases:              {"Purchases", "Einkäufe"},
	ledger.CategoryReverseChargePurchases: {"Purchases, reverse charge", "Einkäufe mit eigener Steuerschuld"},
}

func (p printer) printTaxSummary() (printable.Report, error) {
	summary, err := p.calculateTaxSummary()
	if err != nil {
		return printable.Report{}, err
	}
	var empty printable.Value
	rates := printable.Table{Columns: []printable.Column{
		p.newFlexibleColumn("Category", "Art"), p.newAmountColumn("Rate", "Steuersatz"), p.newAmountColumn("Net", "Netto"),
		p.newAmountColumn("Output VAT", "Umsatzsteuer"), p.newAmountColumn("Input VAT", "Vorsteuer"),
	}}
	for _, row := range summary.Rows {
		label := categoryLabels[row.Category]
		rates.Rows = append(rates.Rows, printable.Row{Cells: []printable.Value{
			p.newText(label.english, label.german), printable.Percent(row.VatRate), printable.Money(row.Net),
			newOptionalMoney(row.OutputVat), newOptionalMoney(row.InputVat),
		}})
	}
	rates.Rows = append(rates.Rows, printable.Row{Kind: printable.RowTotal, Cells: []printable.Value{
		p.newText("Total", "Summe"), empty, empty, printable.Money(summary.OutputVat), printable.Money(summary.InputVat),
	}})

	reconciliation := printable.Table{
		Columns: []printable.Column{p.newFlexibleColumn("Tax accounts", "Steuerkonten"), p.newAmountColumn("Amount", "Betrag")},
		Rows: []printable.Row{
			newRow(printable.RowItem, p.newText("Output VAT less input VAT", "Umsatzsteuer abzüglich Vorsteuer"), summary.VatPayable),
			newRow(printable.RowItem, p.newText("Payments and manual entries", "Zahlungen und manuelle Buchungen"), summary.ManualTotal),
			newRow(printable.RowTotal, p.newText("Change in the period", "Veränderung im Zeitraum"), summary.GetTaxAccountTotal()),
		},
	}
	return printable.Report{
		StartDate: summary.StartDate,
		KeyFigures: []printable.Figure{
			p.newFigure("outputVat", "Output VAT", "Umsatzsteuer", summary.OutputVat),
			p.newFigure("inputVat", "Input VAT", "Vorsteuer", summary.InputVat),
			p.newFigure("vatPayable", "To pay", "Zahllast", summary.VatPayable),
		},
		Tables: []printable.Table{rates, reconciliation},
	}, nil
}

func (p printer) printTrialBalance() (printable.Report, error) {
	report, err := p.calculateTrialBalance()
	if err != nil {
		return printable.Report{}, err
	}
	table := printable.Table{Columns: []printable.Column{
		p.newFlexibleColumn("Account", "Konto"), p.newAmountColumn("Opening", "Anfangssaldo"),
		p.newAmountColumn("Debit", "Soll"), p.newAmountColumn("Credit", "Haben"), p.newAmountColumn("Closing", "Endsaldo"),
	}}
	var total turnover
	for _, row := range report.Rows {
		table.Rows = append(table.Rows,
			newRow(printable.RowItem, newAccountText(row.Account), row.OpeningBalance, row.Debit, row.Credit, row.ClosingBalance))
		total = turnover{total.Debit.Add(row.Debit), total.Credit.Add(row.Credit)}
	}
	if retained := report.RetainedProfit.Neg(); !retained.IsZero() {
		table.Rows = append(table.Rows,
			newRow(printable.RowItem, p.newText("Result of earlier years", "Ergebnisvortrag"), retained, decimal.Zero, decimal.Zero, retained))
	}
	table.Rows = append(table.Rows,
		newRow(printable.RowTotal, p.newText("Total", "Summe"), decimal.Zero, total.Debit, total.Credit, total.getBalance()))
	return printable.Report{
		Type:      "journal",
		Title:     p.language.Translate("Trial balance", "Summen- und Saldenliste"),
		StartDate: report.StartDate,
		Tables:    []printable.Table{table},
	}, nil
}
