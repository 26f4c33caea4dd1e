package layout

import (
	"cmp"
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/design"
	"corbel/server/internal/printable"
)

const (
	cellPadding        = 6
	rowPadding         = 4.5
	numericColumnGap   = 10
	minFlexibleWidth   = 120
	maxTextColumnWidth = 110
	indentWidth        = 10
	maxIndentDepth     = 5
	minTableFontScale  = 0.6
	tableGap           = 18
)

// table is the formatted content of any table.
type table struct {
	title   string
	columns []printable.Column
	rows    []tableRow
	// hasSubtotals carries the sum of the rows' amounts over page breaks.
	hasSubtotals bool
	isIndented   bool
}

type tableRow struct {
	kind   printable.RowKind
	depth  int
	cells  []string
	detail string
	amount decimal.Decimal
}

// tableLayout holds the geometry that the rows of one table share.
type tableLayout struct {
	*renderer
	table
	area        frame
	cellAreas   []frame
	accentColor string
	// detailIndex is the column that is indented and prints the rows' details.
	detailIndex int
}

func (r *renderer) layOutTables(block *design.Block, area frame) []fragment {
	var fragments []fragment
	for _, content := range r.buildTables(block) {
		if len(content.rows) == 0 || len(content.columns) == 0 {
			continue
		}
		if len(fragments) > 0 {
			fragments = append(fragments, fragment{height: tableGap})
		}
		current := &tableLayout{
			renderer:    r,
			table:       content,
			area:        area.withAlign(""),
			accentColor: cmp.Or(block.Style.AccentColor, design.ColorBrand),
			detailIndex: max(0, slices.IndexFunc(content.columns, func(column printable.Column) bool { return column.IsFlexible })),
		}
		current.sizeColumns()
		fragments = append(fragments, current.layOutTitle()...)
		fragments = append(fragments, current.layOutRows()...)
	}
	return fragments
}

// sizeColumns fits each inflexible column to its content. In a table that is too wide, the text
// shrinks with the columns, so that amounts stay on one line.
func (t *tableLayout) sizeColumns() {
	widths := make([]float64, len(t.columns))
	for index, column := range t.columns {
		if !column.IsFlexible && index != t.detailIndex {
			widths[index] = t.measureColumn(index) + 2*cellPadding
		}
	}
	scale := distributeWidths(widths, t.area.width, minFlexibleWidth)
	t.area.fontSize *= max(scale, minTableFontScale)
	x := t.area.x
	for index, width := range widths {
		cellArea := t.area.withExtent(x, width).withInset(cellPadding * scale)
		if t.columns[index].IsNumeric {
			cellArea.align = design.AlignRight
		}
		t.cellAreas = append(t.cellAreas, cellArea)
		x += width
	}
}

func (t *tableLayout) measureColumn(index int) float64 {
	boldArea := t.area.withBoldText(t.area.color, 1)
	width := boldArea.measureText(t.columns[index].Label)
	for _, row := range t.rows {
		cellArea := boldArea
		if row.kind == printable.RowItem {
			cellArea = t.area
		}
		width = max(width, cellArea.measureText(row.cells[index]))
	}
	if t.columns[index].IsNumeric {
		return width + numericColumnGap
	}
	return min(width, maxTextColumnWidth)
}

func (t *tableLayout) layOutTitle() []fragment {
	lines := t.layOutText(t.title, t.area.withBoldText(t.area.color, 1.15))
	if len(lines) == 0 {
		return nil
	}
	keepAllWithNext(lines)
	return append(lines, fragment{height: rowPadding})
}

func (t *tableLayout) layOutRows() []fragment {
	header := t.layOutHeader()
	closingHeight := 0.0
	if t.hasSubtotals {
		closingHeight = t.area.getLineHeight() + 2*rowPadding
	}
	newContinuation := func(subtotal decimal.Decimal) *continuation {
		return &continuation{closingHeight, func() (closing, opening []fragment) {
			closing = t.layOutSubtotal(t.translate("Carried forward", "Übertrag"), subtotal)
			return closing, slices.Concat(header, t.layOutSubtotal(t.translate("Brought forward", "Übertrag"), subtotal))
		}}
	}
	fragments := slices.Grow(slices.Clone(header), len(t.rows))
	subtotal := decimal.Zero
	beforeRow := newContinuation(subtotal)
	for _, row := range t.rows {
		// A row's amount prints in its first fragment, so a break inside the row carries it over.
		subtotal = subtotal.Add(row.amount)
		afterAmount := newContinuation(subtotal)
		rowFragments := t.layOutRow(row)
		for index := range rowFragments {
			rowFragments[index].continuation = afterAmount
		}
		rowFragments[0].continuation = beforeRow
		fragments, beforeRow = append(fragments, rowFragments...), afterAmount
		if row.kind == printable.RowTotal {
			fragments[len(fragments)-len(rowFragments)-1].keepWithNext = true
		}
	}
	return fragments
}

func (t *tableLayout) layOutHeader() []fragment {
	cells := make([][]fragment, len(t.columns))
	for index, column := range t.columns {
		cells[index] = t.layOutText(column.Label, t.cellAreas[index].withBoldText(getContrastColor(t.accentColor), 1))
	}
	header := t.joinCells(cells, t.accentColor)
	keepAllWithNext(header)
	return header
}

func (t *tableLayout) layOutRow(row tableRow) []fragment {
	cells := make([][]fragment, len(t.columns))
	for index, cellArea := range t.cellAreas {
		cellArea.isBold = cellArea.isBold || row.kind != printable.RowItem
		if index == t.detailIndex && t.isIndented {
			indent := float64(min(row.depth, maxIndentDepth) * indentWidth)
			cellArea = cellArea.withExtent(cellArea.x+indent, cellArea.width-indent)
		}
		cells[index] = t.layOutText(row.cells[index], cellArea)
		if index == t.detailIndex && row.detail != "" {
			keepLastWithNext(cells[index])
			cells[index] = append(cells[index], t.layOutText(row.detail, cellArea.withCaptionText())...)
		}
	}
	fragments := t.joinCells(cells, t.getRowBackground(row))
	first, last := &fragments[0], &fragments[len(fragments)-1]
	if row.kind == printable.RowTotal {
		first.elements = append(first.elements, t.area.newRect(-hairlineWidth, 1, t.accentColor))
	} else {
		last.elements = append(last.elements, t.area.newRect(last.height-hairlineWidth, hairlineWidth, design.ColorDivider))
	}
	if row.kind == printable.RowGroup {
		keepAllWithNext(fragments)
	}
	return fragments
}

func (t *tableLayout) getRowBackground(row tableRow) string {
	switch {
	case row.kind != printable.RowGroup:
		return ""
	case row.depth == 0:
		return tintColor(t.accentColor, 0.1)
	default:
		return tintColor(t.accentColor, 0.04)
	}
}

func (t *tableLayout) layOutSubtotal(label string, subtotal decimal.Decimal) []fragment {
	if !t.hasSubtotals || subtotal.IsZero() {
		return nil
	}
	amount := t.scope.Locale.FormatMoney(subtotal)
	amountArea := t.area.withInset(cellPadding).withBoldText(design.ColorMuted, 1).withAlign(design.AlignRight)
	labelArea := amountArea.withExtent(amountArea.x, amountArea.width-amountArea.measureText(amount)-2*labelGap)
	labelArea.isBold = false
	return t.joinCells([][]fragment{t.layOutTruncatedText(label, labelArea), t.layOutTruncatedText(amount, amountArea)}, "")
}

// joinCells returns at least one fragment, also for a row without text.
func (t *tableLayout) joinCells(cells [][]fragment, background string) []fragment {
	t.elementCount++
	content := joinColumns(cells, "")
	if len(content) == 0 {
		content = []fragment{{height: t.area.getLineHeight()}}
	}
	return decorateBox(content, t.area, design.Style{Padding: rowPadding, BackgroundColor: background})
}
