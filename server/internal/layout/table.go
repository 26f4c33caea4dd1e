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
