package project

import (
	"fmt"

	"github.com/shopspring/decimal"

	"corbel/server/internal/locale"
	"corbel/server/internal/printable"
	"corbel/server/internal/timeentry"
)

type reportBuilder struct {
	*Accounting
	locale.Locale
}

func (b reportBuilder) buildReport() printable.Report {
	quoted := b.buildFigure("quoted", "Quoted", "Angeboten", b.QuotedTotal)
	invoiced := b.buildFigure("invoiced", "Invoiced", "Berechnet", b.InvoicedTotal)
	cost := b.buildFigure("cost", "Cost", "Kosten", b.CostTotal)
	margin := b.buildFigure("margin", "Margin", "Deckungsbeitrag", b.Margin)
	paid := b.buildFigure("paid", "Paid incl. "+b.TaxName(), "Bezahlt inkl. "+b.TaxName(), b.PaidTotal)
	hours := printable.Figure{
		Key: "hours", Label: b.Translate("Hours", "Stunden"), Value: printable.Quantity(timeentry.ConvertToHours(b.Minutes), "h"),
	}
	return printable.Report{
		Type:       "projectAccounting",
		Subtitle:   b.Title,
		KeyFigures: []printable.Figure{quoted, invoiced, paid, hours, cost, margin},
		Chart:      buildChart(quoted, invoiced, cost, margin),
		Tables:     []printable.Table{b.buildMarginTable()},
	}
}

func (b reportBuilder) buildFigure(key, english, german string, amount decimal.Decimal) printable.Figure {
	return printable.Figure{Key: key, Label: b.Translate(english, german), Value: printable.Money(amount)}
}

func buildChart(figures ...printable.Figure) printable.Chart {
	var labels []string
	var values []decimal.Decimal
	for _, figure := range figures {
		labels, values = append(labels, figure.Label), append(values, figure.Value.Number)
	}
	return printable.Chart{Labels: labels, Series: []printable.Series{{Values: values}}}
}

func (b reportBuilder) buildMarginTable() printable.Table {
	return printable.Table{
		Columns: []printable.Column{
			{Label: b.Translate("How the margin is made up", "Zusammensetzung des Deckungsbeitrags"), IsFlexible: true},
			{Label: b.Translate("Net", "Netto"), IsNumeric: true},
		},
		Rows: []printable.Row{
			buildRow(b.Translate("Invoiced", "Berechnet"), b.InvoicedTotal,
				b.Translate("Invoices less credit notes", "Rechnungen abzüglich Korrekturen")),
			buildRow(b.Translate("Written off", "Ausgebucht"), b.WrittenOffTotal.Neg(),
				b.Translate("Cash discounts and bad debts", "Skonti und Forderungsverluste")),
			buildRow(b.Translate("Labor", "Lohn"), b.LaborCost.Neg(), b.describeLabor()),
			buildRow(b.Translate("Supplier bills for material", "Eingangsrechnungen für Material"), b.MaterialBillTotal.Neg(), ""),
			buildRow(b.Translate("Material without a bill", "Material ohne Eingangsrechnung"), b.StockMaterialCost.Neg(), b.describeMaterial()),
			buildRow(b.Translate("Other supplier bills", "Sonstige Eingangsrechnungen"), b.OtherBillTotal.Neg(), ""),
			b.buildMarginRow(),
		},
	}
}

func buildRow(label string, amount decimal.Decimal, detail string) printable.Row {
	return printable.Row{Cells: []printable.Value{printable.Text(label), printable.Money(amount)}, Detail: detail}
}

func (b reportBuilder) buildMarginRow() printable.Row {
	label := b.Translate("Margin", "Deckungsbeitrag")
	if b.MarginPct != nil {
		label += " (" + b.FormatPercent(*b.MarginPct) + ")"
	}
	row := buildRow(label, b.Margin, "")
	row.Kind = printable.RowTotal
	if b.IsSiteShared {
		row.Detail = b.Translate(
			"The site has other orders. Hours and bills that name only the site are left out.",
			"Die Baustelle hat weitere Aufträge. Stunden und Rechnungen ohne Bezug zu diesem Auftrag sind nicht enthalten.",
		)
	}
	return row
}

func (b reportBuilder) describeLabor() string {
	duration := b.FormatDuration(b.Minutes)
	calculation := duration + " × " + b.FormatMoney(b.HourlyCost)
	switch b.HourlyCostSource {
	case SourcePositions:
		return calculation + b.Translate(", the average cost on the labor lines", ", mittlerer Kostensatz der Lohnpositionen")
	case SourceCatalog:
		return calculation + b.Translate(", the average labor cost in the catalog", ", mittlerer Kostensatz im Katalog")
	default:
		return duration + b.Translate(", no hourly cost in the catalog", ", kein Kostensatz im Katalog")
	}
}

func (b reportBuilder) describeMaterial() string {
	format := b.Translate("%s of material on the lines, less what the bills cover", "%s Material laut Positionen, soweit nicht berechnet")
	return fmt.Sprintf(format, b.FormatMoney(b.MaterialCost))
}
