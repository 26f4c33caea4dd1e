package sample

import (
	"time"

	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/locale"
	"corbel/server/internal/printable"
)

// BuildReport returns an example of the report docType. A real report uses the same figure keys.
func BuildReport(docType string, company printable.Company) *printable.Report {
	b := reportBuilder{locale.New(company.Locale, company.Currency).Translate}
	report := map[string]func() printable.Report{
		"measurementSheet":  b.buildMeasurementSheet,
		"billOfQuantities":  b.buildBillOfQuantities,
		"billOfMaterials":   b.buildBillOfMaterials,
		"projectAccounting": b.buildProjectAccounting,
		"profitAndLoss":     b.buildProfitAndLoss,
		"balanceSheet":      b.buildBalanceSheet,
		"taxSummary":        b.buildTaxSummary,
		"journal":           b.buildJournal,
		"accountLedger":     b.buildAccountLedger,
	}[docType]()
	report.Type, report.Company = docType, company
	return &report
}

var (
	periodStart = civil.NewDate(2027, time.January, 1)
	periodEnd   = civil.NewDate(2027, time.March, 31)
)

type reportBuilder struct{ translate translator }

func (b reportBuilder) getSiteName() string { return b.translate("14 Mill Lane", "Mühlenweg 14") }

func (b reportBuilder) newText(english, german string) printable.Value {
	return printable.Text(b.translate(english, german))
}

func (b reportBuilder) newFigure(key, english, german string, value printable.Value) printable.Figure {
	return printable.Figure{Key: key, Label: b.translate(english, german), Value: value}
}

func (b reportBuilder) newColumn(english, german string) printable.Column {
	return printable.Column{Label: b.translate(english, german)}
}

func (b reportBuilder) newFlexibleColumn(english, german string) printable.Column {
	return printable.Column{Label: b.translate(english, german), IsFlexible: true}
}

func (b reportBuilder) newNumericColumn(english, german string) printable.Column {
	return printable.Column{Label: b.translate(english, german), IsNumeric: true}
}

func newMoney(amount int64) printable.Value { return printable.Money(decimal.NewFromInt(amount)) }

func newQuantity(quantity int64, unit string) printable.Value {
	return printable.Quantity(decimal.NewFromInt(quantity), unit)
}

func newRow(cells ...printable.Value) printable.Row { return printable.Row{Cells: cells} }

func newGroupRow(cells ...printable.Value) printable.Row {
	return printable.Row{Kind: printable.RowGroup, Cells: cells}
}

func newTotalRow(cells ...printable.Value) printable.Row {
	return printable.Row{Kind: printable.RowTotal, Cells: cells}
}

func newSeries(name string, values ...int64) printable.Series {
	series := printable.Series{Name: name}
	for _, value := range values {
		series.Values = append(series.Values, decimal.NewFromInt(value))
	}
	return series
}
