package sample

import "corbel/server/internal/printable"

func (b reportBuilder) newAccountTable(title string, rows ...printable.Row) printable.Table {
	columns := []printable.Column{b.newFlexibleColumn("Account", "Konto"), b.newNumericColumn("Amount", "Betrag")}
	return printable.Table{Title: title, Columns: columns, Rows: rows}
}

func (b reportBuilder) buildProfitAndLoss() printable.Report {
	return printable.Report{
		StartDate: periodStart, EndDate: periodEnd,
		KeyFigures: []printable.Figure{
			b.newFigure("revenueTotal", "Revenue", "Erträge", newMoney(48000)),
			b.newFigure("expenseTotal", "Expenses", "Aufwendungen", newMoney(31500)),
			b.newFigure("profit", "Profit", "Gewinn", newMoney(16500)),
		},
		Chart: printable.Chart{Labels: []string{"Jan", "Feb", b.translate("Mar", "Mär")}, Series: []printable.Series{
			newSeries(b.translate("Revenue", "Erträge"), 12500, 16000, 19500),
			newSeries(b.translate("Expenses", "Aufwendungen"), 9500, 10200, 11800),
		}},
		Tables: []printable.Table{b.newAccountTable("",
			newGroupRow(b.newText("Revenue", "Erträge"), newMoney(48000)),
			newRow(b.newText("Sales", "Umsatzerlöse"), newMoney(48000)),
			newGroupRow(b.newText("Expenses", "Aufwendungen"), newMoney(31500)),
			newRow(b.newText("Materials", "Material"), newMoney(9500)),
			newRow(b.newText("Wages", "Löhne"), newMoney(22000)),
			newTotalRow(b.newText("Profit", "Gewinn"), newMoney(16500)),
		)},
	}
}

func (b reportBuilder) buildBalanceSheet() printable.Report {
	total := newTotalRow(b.newText("Total", "Summe"), newMoney(34200))
	return printable.Report{
		EndDate: periodEnd,
		KeyFigures: []printable.Figure{
			b.newFigure("assetTotal", "Assets", "Vermögen", newMoney(34200)),
			b.newFigure("liabilityTotal", "Liabilities", "Verbindlichkeiten", newMoney(7700)),
			b.newFigure("equityTotal", "Equity", "Eigenkapital", newMoney(26500)),
		},
		Tables: []printable.Table{
			b.newAccountTable(b.translate("Assets", "Aktiva"),
				newRow(printable.Text("Bank"), newMoney(25800)),
				newRow(b.newText("Receivables", "Forderungen"), newMoney(8400)), total),
			b.newAccountTable(b.translate("Liabilities and equity", "Passiva"),
				newRow(b.newText("VAT payable", "Umsatzsteuer"), newMoney(7700)),
				newRow(b.newText("Equity", "Eigenkapital"), newMoney(26500)), total),
		},
	}
}

func (b reportBuilder) buildTaxSummary() printable.Report {
	rate := printable.Percent(vatRate)
	return printable.Report{
		StartDate: periodStart, EndDate: periodEnd,
		KeyFigures: []printable.Figure{
			b.newFigure("outputVat", "Output VAT", "Umsatzsteuer", newMoney(9600)),
			b.newFigure("inputVat", "Input VAT", "Vorsteuer", newMoney(1900)),
			b.newFigure("vatPayable", "To pay", "Zahllast", newMoney(7700)),
		},
		Tables: []printable.Table{{
			Columns: []printable.Column{
				b.newFlexibleColumn("Rate", "Steuersatz"), b.newNumericColumn("Net", "Netto"), b.newNumericColumn("Tax", "Steuer"),
			},
			Rows: []printable.Row{
				newGroupRow(b.newText("Sales", "Umsätze")),
				newRow(rate, newMoney(48000), newMoney(9600)),
				newGroupRow(b.newText("Purchases", "Einkäufe")),
				newRow(rate, newMoney(9500), newMoney(1900)),
				newTotalRow(b.newText("To pay", "Zahllast"), printable.Value{}, newMoney(7700)),
			},
		}},
	}
}

func (b reportBuilder) buildJournal() printable.Report {
	var empty printable.Value
	return printable.Report{StartDate: periodStart, EndDate: periodEnd, Tables: []printable.Table{{
		Columns: []printable.Column{
			b.newColumn("Date", "Datum"), b.newFlexibleColumn("Entry", "Buchung"),
			b.newNumericColumn("Debit", "Soll"), b.newNumericColumn("Credit", "Haben"),
		},
		Rows: []printable.Row{
			newGroupRow(printable.Date(documentDate), b.newText("Invoice 2027-0042", "Rechnung 2027-0042")),
			newRow(empty, b.newText("Receivables", "Forderungen"), newMoney(1200)),
			newRow(empty, b.newText("Sales", "Umsatzerlöse"), empty, newMoney(1000)),
			newRow(empty, b.newText("VAT payable", "Umsatzsteuer"), empty, newMoney(200)),
			newTotalRow(b.newText("Total", "Summe"), empty, newMoney(1200), newMoney(1200)),
		},
	}}}
}

func (b reportBuilder) buildAccountLedger() printable.Report {
	var empty printable.Value
	return printable.Report{
		Subtitle: "Bank", StartDate: periodStart, EndDate: periodEnd,
		KeyFigures: []printable.Figure{
			b.newFigure("openingBalance", "Opening balance", "Anfangssaldo", newMoney(25000)),
			b.newFigure("closingBalance", "Closing balance", "Endsaldo", newMoney(25800)),
		},
		Tables: []printable.Table{{
			Columns: []printable.Column{
				b.newColumn("Date", "Datum"), b.newFlexibleColumn("Entry", "Buchung"), b.newNumericColumn("Debit", "Soll"),
				b.newNumericColumn("Credit", "Haben"), b.newNumericColumn("Balance", "Saldo"),
			},
			Rows: []printable.Row{
				newRow(printable.Date(documentDate), b.newText("Customer payment", "Kundenzahlung"), newMoney(1200), empty, newMoney(26200)),
				newRow(printable.Date(periodEnd), b.newText("Materials", "Material"), empty, newMoney(400), newMoney(25800)),
			},
		}},
	}
}
