package layout

import (
	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/design"
	"corbel/server/internal/printable"
)

func (r *renderer) buildTables(block *design.Block) []table {
	if r.scope.IsReport() {
		return r.buildReportTables()
	}
	switch block.Source {
	case design.SourceTimeEntries:
		return []table{r.buildTimeEntryTable()}
	case design.SourceDeductions:
		if !r.scope.Document.ShowsPrices() {
			return nil
		}
		return []table{r.buildDeductionTable()}
	case design.SourceReminder:
		return []table{r.buildReminderTable()}
	default:
		return []table{r.buildPositionTable(block)}
	}
}

func (r *renderer) buildReportTables() []table {
	tables := make([]table, len(r.scope.Report.Tables))
	for tableIndex, source := range r.scope.Report.Tables {
		rows := make([]tableRow, len(source.Rows))
		for rowIndex, row := range source.Rows {
			cells := make([]string, len(source.Columns))
			for index := range min(len(cells), len(row.Cells)) {
				cells[index] = r.scope.Locale.FormatValue(row.Cells[index])
			}
			rows[rowIndex] = tableRow{kind: row.Kind, depth: row.Depth, cells: cells, detail: row.Detail}
		}
		if len(rows) == 0 {
			rows = []tableRow{{cells: make([]string, len(source.Columns)), detail: r.translate("No entries", "Keine Einträge")}}
		}
		tables[tableIndex] = table{title: source.Title, columns: source.Columns, rows: rows, isIndented: true}
	}
	return tables
}

func (r *renderer) buildTimeEntryTable() table {
	format := r.scope.Locale
	content := table{columns: []printable.Column{
		{Label: r.translate("Date", "Datum")},
		{Label: r.translate("Activity", "Tätigkeit"), IsFlexible: true},
		{Label: r.translate("Time", "Zeit"), IsNumeric: true},
		{Label: r.translate("Break", "Pause"), IsNumeric: true},
		{Label: r.translate("Hours", "Stunden"), IsNumeric: true},
	}}
	totalMinutes := 0
	for _, entry := range r.scope.Document.TimeEntries {
		totalMinutes += entry.Minutes
		content.rows = append(content.rows, tableRow{detail: entry.Worker, cells: []string{
			format.FormatDate(entry.Date), entry.Activity, entry.Start + "–" + entry.End,
			format.FormatDuration(entry.BreakMin), format.FormatDuration(entry.Minutes),
		}})
	}
	if len(content.rows) > 0 {
		cells := []string{r.translate("Total", "Summe"), "", "", "", format.FormatDuration(totalMinutes)}
		content.rows = append(content.rows, tableRow{kind: printable.RowTotal, cells: cells})
	}
	return content
}

func (r *renderer) buildDeductionTable() table {
	format := r.scope.Locale
	content := table{columns: []printable.Column{
		{Label: r.translate("Invoice", "Rechnung"), IsFlexible: true},
		{Label: r.translate("Date", "Datum")},
		{Label: r.translate("Invoiced", "Berechnet"), IsNumeric: true},
		{Label: r.translate("Received", "Erhalten"), IsNumeric: true},
		{Label: r.translate("Of which ", "Davon ") + format.TaxName(), IsNumeric: true},
		{Label: r.translate("Still unpaid", "Noch offen"), IsNumeric: true},
	}}
	appendRow := func(kind printable.RowKind, deduction printable.Deduction) {
		content.rows = append(content.rows, tableRow{kind: kind, cells: []string{
			deduction.Number, format.FormatDate(deduction.Date), format.FormatMoney(deduction.Net.Add(deduction.Vat)),
			format.FormatMoney(deduction.Received), format.FormatMoney(deduction.ReceivedVat), format.FormatMoney(deduction.Unpaid),
		}})
	}
	total := printable.Deduction{Number: r.translate("Total", "Summe")}
	for _, deduction := range r.scope.Document.Deductions {
		appendRow(printable.RowItem, deduction)
		total.Net = total.Net.Add(deduction.Net)
		total.Vat = total.Vat.Add(deduction.Vat)
		total.Received = total.Received.Add(deduction.Received)
		total.ReceivedVat = total.ReceivedVat.Add(deduction.ReceivedVat)
		total.Unpaid = total.Unpaid.Add(deduction.Unpaid)
	}
	if len(content.rows) > 1 {
		appendRow(printable.RowTotal, total)
	}
	return content
}

func (r *renderer) buildReminderTable() table {
	format, reminder := r.scope.Locale, r.scope.Document.Reminder
	content := table{hasSubtotals: true, columns: []printable.Column{
		{Label: r.translate("Description", "Vorgang"), IsFlexible: true},
		{Label: r.translate("Date", "Datum"), IsNumeric: true},
		{Label: r.translate("Amount", "Betrag"), IsNumeric: true},
	}}
	appendRow := func(label string, date civil.Date, amount decimal.Decimal) {
		if !amount.IsZero() {
			cells := []string{label, format.FormatDate(date), format.FormatMoney(amount)}
			content.rows = append(content.rows, tableRow{cells: cells, amount: amount})
		}
	}
	appendRow(r.translate("Invoice ", "Rechnung ")+reminder.InvoiceNumber, reminder.InvoiceDate, reminder.InvoiceGross)
	for _, payment := range reminder.Payments {
		label := r.translate("Payment received", "Zahlungseingang")
		if payment.Amount.IsNegative() {
			label = r.translate("Payment returned", "Rückzahlung")
		}
		appendRow(label, payment.Date, payment.Amount.Neg())
	}
	appendRow(r.translate("Credits and discounts", "Korrekturen und Nachlässe"), civil.Date{}, reminder.CreditedTotal.Neg())
	appendRow(r.translate("Earlier reminder fees", "Bisherige Mahngebühren"), civil.Date{}, reminder.EarlierFees)
	appendRow(r.translate("Reminder fee", "Mahngebühr"), r.scope.Document.Date, reminder.Fee)
	return content
}
