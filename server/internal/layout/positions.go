package layout

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"corbel/server/internal/design"
	"corbel/server/internal/printable"
)

// The values of design.Column.Key.
const (
	columnNumber        = "number"
	columnProductNumber = "productNumber"
	columnText          = "text"
	columnQty           = "qty"
	columnUnit          = "unit"
	columnUnitPrice     = "unitPrice"
	columnDiscount      = "discountPct"
	columnVatRate       = "vatRate"
	columnLineNet       = "lineNet"
)

// maxOutlineLevels is the number of levels beyond which the middle of an outline number is elided.
const maxOutlineLevels = 8

var (
	defaultColumns = []design.Column{{Key: columnNumber}, {Key: columnText}, {Key: columnQty}, {Key: columnUnitPrice}, {Key: columnLineNet}}
	priceColumns   = []string{columnUnitPrice, columnDiscount, columnVatRate, columnLineNet}
)

// positionTable formats positions for the columns of one table block.
type positionTable struct {
	*renderer
	columns        []design.Column
	hasGroupTotals bool
}

func (r *renderer) buildPositionTable(block *design.Block) table {
	source := positionTable{r, r.selectColumns(block), block.HasGroupTotals}
	positions := r.scope.Document.Positions
	content := table{hasSubtotals: source.hasColumn(columnLineNet), rows: make([]tableRow, len(positions))}
	for _, column := range source.columns {
		content.columns = append(content.columns, printable.Column{
			Label:      cmp.Or(column.Label, source.getColumnLabel(column.Key)),
			IsNumeric:  column.Key == columnQty || slices.Contains(priceColumns, column.Key),
			IsFlexible: column.Key == columnText,
		})
	}
	for index, number := range ListOutlineNumbers(positions) {
		content.rows[index] = source.buildRow(&positions[index], number)
	}
	return content
}

// ListOutlineNumbers returns the printed number of each position, such as 1.2.3. A text line has none.
func ListOutlineNumbers(positions []printable.Position) []string {
	numbers := make([]string, len(positions))
	var counters outlineCounters
	for index := range positions {
		if position := &positions[index]; position.IsItem() || position.IsGroup() {
			counters = counters.increment(position.Depth)
			numbers[index] = cmp.Or(position.ItemNumber, counters.String())
		}
	}
	return numbers
}

// selectColumns removes the product number if no position has one and the price columns if prices
// are hidden. It adds the VAT rate before the line net if the document has several rates.
func (r *renderer) selectColumns(block *design.Block) []design.Column {
	columns := slices.Clone(block.Columns)
	if len(columns) == 0 {
		columns = slices.Clone(defaultColumns)
	}
	document := r.scope.Document
	if !slices.ContainsFunc(document.Positions, func(position printable.Position) bool { return position.ProductNumber != "" }) {
		columns = slices.DeleteFunc(columns, func(column design.Column) bool { return column.Key == columnProductNumber })
	}
	if !document.ShowsPrices() {
		return slices.DeleteFunc(columns, func(column design.Column) bool { return slices.Contains(priceColumns, column.Key) })
	}
	netIndex := findColumn(columns, columnLineNet)
	if len(document.VatBreakdown) > 1 && netIndex >= 0 && findColumn(columns, columnVatRate) < 0 {
		return slices.Insert(columns, netIndex, design.Column{Key: columnVatRate})
	}
	return columns
}

func findColumn(columns []design.Column, key string) int {
	return slices.IndexFunc(columns, func(column design.Column) bool { return column.Key == key })
}

func (t positionTable) hasColumn(key string) bool { return findColumn(t.columns, key) >= 0 }

func (t positionTable) getColumnLabel(key string) string {
	return map[string]string{
		columnNumber:        t.translate("No.", "Pos."),
		columnProductNumber: t.translate("Item no.", "Art.-Nr."),
		columnText:          t.translate("Description", "Bezeichnung"),
		columnQty:           t.translate("Quantity", "Menge"),
		columnUnit:          t.translate("Unit", "Einheit"),
		columnUnitPrice:     t.translate("Unit price", "Einzelpreis"),
		columnDiscount:      t.translate("Discount", "Rabatt"),
		columnVatRate:       t.scope.Locale.TaxName(),
		columnLineNet:       t.translate("Net", "Netto"),
	}[key]
}

func (t positionTable) buildRow(position *printable.Position, number string) tableRow {
	row := tableRow{depth: position.Depth, cells: make([]string, len(t.columns)), detail: t.formatDetail(position)}
	if position.IsGroup() {
		row.kind = printable.RowGroup
	}
	if position.IsItem() && !position.IsOptional {
		row.amount = position.LineNet
	}
	for index, column := range t.columns {
		switch {
		case column.Key == columnNumber:
			row.cells[index] = number
		case column.Key == columnText:
			row.cells[index] = position.Text
		case position.IsItem():
			row.cells[index] = t.formatItemCell(position, column.Key)
		case position.IsGroup() && column.Key == columnLineNet && t.hasGroupTotals:
			row.cells[index] = t.scope.Locale.FormatMoney(position.LineNet)
		}
	}
	return row
}

func (t positionTable) formatItemCell(item *printable.Position, key string) string {
	format := t.scope.Locale
	switch key {
	case columnProductNumber:
		return item.ProductNumber
	case columnQty:
		if t.hasColumn(columnUnit) {
			return format.FormatQuantity(item.Qty, "")
		}
		return format.FormatQuantity(item.Qty, item.Unit)
	case columnUnit:
		return item.Unit
	case columnUnitPrice:
		return format.FormatMoney(item.UnitPrice)
	case columnDiscount:
		if item.DiscountPct.IsZero() {
			return ""
		}
		return format.FormatPercent(item.DiscountPct)
	case columnVatRate:
		return format.FormatPercent(item.VatRate)
	default:
		if item.IsOptional {
			return "(" + format.FormatMoney(item.LineNet) + ")"
		}
		return format.FormatMoney(item.LineNet)
	}
}

// formatDetail returns the description, followed by what the columns leave unexplained.
func (t positionTable) formatDetail(position *printable.Position) string {
	var notes []string
	if position.IsItem() && !position.DiscountPct.IsZero() && t.hasColumn(columnLineNet) && !t.hasColumn(columnDiscount) {
		notes = append(notes, t.scope.Locale.FormatPercent(position.DiscountPct)+t.translate(" discount", " Rabatt"))
	}
	if position.IsItem() && position.IsOptional {
		notes = append(notes, t.translate("Optional, not included in the total", "Optional, nicht in der Summe enthalten"))
	}
	if len(notes) == 0 {
		return position.Description
	}
	return strings.TrimSpace(strings.TrimSpace(position.Description) + "\n" + strings.Join(notes, " · "))
}

// outlineCounters holds the current ordinal at each depth of the position tree.
type outlineCounters []int

func (c outlineCounters) increment(depth int) outlineCounters {
	if depth >= len(c) {
		return append(c, 1)
	}
	c[depth]++
	return c[:depth+1]
}

func (c outlineCounters) String() string {
	if len(c) > maxOutlineLevels {
		return c[:3].String() + "…" + c[len(c)-3:].String()
	}
	ordinals := make([]string, len(c))
	for index, ordinal := range c {
		ordinals[index] = strconv.Itoa(ordinal)
	}
	return strings.Join(ordinals, ".")
}
