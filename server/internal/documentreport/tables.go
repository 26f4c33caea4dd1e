package documentreport

import (
	"cmp"

	"github.com/shopspring/decimal"

	"corbel/server/internal/layout"
	"corbel/server/internal/locale"
	"corbel/server/internal/printable"
)

type tableBuilder struct {
	locale.Locale
	document *printable.Document
}

type material struct {
	productNumber string
	name          string
	supplierName  string
	neededQty     printable.Value
	purchaseQty   printable.Value
}

// buildQuantityTable keeps the price columns without hasPrices, for a bidder to fill in.
func (b tableBuilder) buildQuantityTable(hasPrices bool) printable.Table {
	table := printable.Table{Columns: []printable.Column{
		{Label: b.Translate("No.", "Pos.")},
		{Label: b.Translate("Description", "Bezeichnung"), IsFlexible: true},
		{Label: b.Translate("Quantity", "Menge"), IsNumeric: true},
		{Label: b.Translate("Unit price", "Einzelpreis"), IsNumeric: true},
		{Label: b.Translate("Net amount", "Gesamtpreis"), IsNumeric: true},
	}}
	for index, number := range layout.ListOutlineNumbers(b.document.Positions) {
		table.Rows = append(table.Rows, b.buildPositionRow(&b.document.Positions[index], number, hasPrices))
	}
	if hasPrices {
		table.Rows = append(table.Rows, b.buildTotalRows()...)
	}
	return table
}

func (b tableBuilder) buildPositionRow(position *printable.Position, number string, hasPrices bool) printable.Row {
	row := printable.Row{Depth: position.Depth, Detail: position.Description}
	text := position.Text
	var qty, unitPrice, lineNet printable.Value
	switch {
	case position.IsGroup():
		row.Kind, lineNet = printable.RowGroup, printable.Money(position.LineNet)
	case position.IsItem():
		qty, unitPrice = printable.Quantity(position.Qty, position.Unit), printable.Money(position.UnitPrice)
		lineNet = printable.Money(position.LineNet)
		if hasPrices && !position.DiscountPct.IsZero() {
			text += " (" + b.FormatPercent(position.DiscountPct) + b.Translate(" discount)", " Rabatt)")
		}
		if position.IsOptional {
			text, lineNet = text+" (optional)", printable.Value{}
		}
	}
	row.Cells = []printable.Value{printable.Text(number), printable.Text(text), qty}
	if hasPrices {
		row.Cells = append(row.Cells, unitPrice, lineNet)
	}
	return row
}

func (b tableBuilder) buildTotalRows() []printable.Row {
	buildRow := func(kind printable.RowKind, label string, amount decimal.Decimal) printable.Row {
		return printable.Row{Kind: kind, Cells: []printable.Value{{}, printable.Text(label), {}, {}, printable.Money(amount)}}
	}
	var rows []printable.Row
	if adjustment := b.document.AdjustmentNet; !adjustment.IsZero() {
		rows = append(rows, buildRow(printable.RowItem, b.Translate("Fixed price adjustment", "Anpassung auf Festpreis"), adjustment))
	}
	netTotal := decimal.Zero
	for _, amount := range b.document.VatBreakdown {
		netTotal = netTotal.Add(amount.Net)
	}
	return append(rows, buildRow(printable.RowTotal, b.Translate("Net total", "Summe netto"), netTotal))
}

// buildMaterialTables returns one table for each supplier, in the order of materials.
func (b tableBuilder) buildMaterialTables(materials []material) []printable.Table {
	columns := []printable.Column{
		{Label: b.Translate("Item no.", "Art.-Nr.")},
		{Label: "Material", IsFlexible: true},
		{Label: b.Translate("Needed", "Bedarf"), IsNumeric: true},
		{Label: b.Translate("To order", "Bestellmenge"), IsNumeric: true},
	}
	var tables []printable.Table
	indexesBySupplier := map[string]int{}
	for _, row := range materials {
		index, exists := indexesBySupplier[row.supplierName]
		if !exists {
			index = len(tables)
			indexesBySupplier[row.supplierName] = index
			tables = append(tables, printable.Table{Title: cmp.Or(row.supplierName, b.Translate("No supplier", "Ohne Lieferant")), Columns: columns})
		}
		cells := []printable.Value{printable.Text(row.productNumber), printable.Text(row.name), row.neededQty, row.purchaseQty}
		tables[index].Rows = append(tables[index].Rows, printable.Row{Cells: cells})
	}
	return tables
}
