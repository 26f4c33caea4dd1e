package layout

import (
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/design"
	"corbel/server/internal/printable"
)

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
	header := t.padRow(joinColumns(cells, ""), t.accentColor)
	keepAllWithNext(header)
	return header
}

func (t *tableLayout) layOutRow(row tableRow) []fragment {
	cells := make([][]fragment, len(t.columns))
	for index, text := range row.cells {
		cells[index] = t.layOutText(text, t.getCellArea(row, index))
	}
	content := joinColumns(cells, "")
	if detail := t.layOutText(row.detail, t.getDetailArea(row)); len(detail) > 0 {
		keepLastWithNext(content)
		content = append(content, detail...)
	}
	fragments := t.padRow(content, t.getRowBackground(row))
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

func (t *tableLayout) getCellArea(row tableRow, index int) frame {
	area := t.cellAreas[index]
	area.isBold = area.isBold || row.kind != printable.RowItem
	if index != t.detailIndex || !t.isIndented {
		return area
	}
	indent := float64(min(row.depth, maxIndentDepth) * indentWidth)
	return area.withExtent(area.x+indent, area.width-indent)
}

// getDetailArea extends below all following columns but the last, so that long text needs fewer lines.
func (t *tableLayout) getDetailArea(row tableRow) frame {
	area := t.getCellArea(row, t.detailIndex).withCaptionText()
	lastSpanned := t.cellAreas[max(t.detailIndex, len(t.cellAreas)-2)]
	return area.withExtent(area.x, lastSpanned.x+lastSpanned.width-area.x)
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
	cells := [][]fragment{t.layOutTruncatedText(label, labelArea), t.layOutTruncatedText(amount, amountArea)}
	return t.padRow(joinColumns(cells, ""), "")
}

// padRow returns at least one fragment, also for a row without text.
func (t *tableLayout) padRow(content []fragment, background string) []fragment {
	t.elementCount++
	if len(content) == 0 {
		content = []fragment{{height: t.area.getLineHeight()}}
	}
	return decorateBox(content, t.area, design.Style{Padding: rowPadding, BackgroundColor: background})
}
