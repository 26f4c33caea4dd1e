package layout

import (
	"cmp"
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/design"
	"corbel/server/internal/printable"
)

const (
	defaultTotalsWidth = 312
	totalRowPadding    = 2.3
	noteGap            = 3
	figureGap          = 8
	figurePadding      = 10
	maxFiguresPerRow   = 4
)

type totalRow struct {
	label  string
	note   string
	amount decimal.Decimal
	isBold bool
}

// layOutTotals prints the totals of a document or the key figures of a report.
func (r *renderer) layOutTotals(block *design.Block, area frame) []fragment {
	accentColor := cmp.Or(block.Style.AccentColor, design.ColorBrand)
	if r.scope.IsReport() {
		return r.layOutKeyFigures(area, accentColor)
	}
	if !r.scope.Document.ShowsPrices() {
		return nil
	}
	area.align = cmp.Or(area.align, design.AlignRight)
	area = area.withMaxWidth(cmp.Or(block.Style.Width, defaultTotalsWidth)).withInset(cellPadding).withAlign("")
	var fragments []fragment
	for _, row := range r.buildTotalRows() {
		fragments = append(fragments, r.layOutTotalRow(row, area)...)
	}
	rule := newRule(area, 1.5, cmp.Or(block.Style.BorderColor, design.ColorGold))
	fragments = append(fragments, fragment{height: 4}, rule, fragment{height: 3})
	keepAllWithNext(fragments)
	lastRow := totalRow{label: r.getGrandTotalLabel(), amount: r.scope.Document.AmountDue()}
	return append(fragments, r.layOutTotalRow(lastRow, area.withBoldText(accentColor, 1.4))...)
}

// buildTotalRows returns the rows above the grand total.
func (r *renderer) buildTotalRows() []totalRow {
	document := r.scope.Document
	if document.IsReminder() {
		return nil
	}
	net, vat := decimal.Zero, decimal.Zero
	for _, amount := range document.VatBreakdown {
		net, vat = net.Add(amount.Net), vat.Add(amount.Vat)
	}
	var rows []totalRow
	if !document.AdjustmentNet.IsZero() {
		rows = append(rows,
			totalRow{label: r.translate("Sum of items", "Summe der Positionen"), amount: net.Sub(document.AdjustmentNet)},
			totalRow{label: r.translate("Fixed price adjustment", "Anpassung auf Festpreis"), amount: document.AdjustmentNet})
	}
	if document.TaxTreatment != "exempt" && document.TaxTreatment != "reverseCharge" {
		rows = append(rows, totalRow{label: r.translate("Net", "Nettobetrag"), amount: net})
		rows = append(rows, r.buildVatRows()...)
	}
	if len(document.Deductions) > 0 {
		rows = append(rows, totalRow{label: r.translate("Total", "Gesamtbetrag"), amount: net.Add(vat), isBold: true})
	}
	for _, deduction := range document.Deductions {
		row := totalRow{label: r.translate("Less ", "Abzüglich ") + deduction.Number, amount: deduction.Net.Add(deduction.Vat).Neg()}
		if !deduction.Vat.IsZero() {
			row.note = r.scope.FormatNetAndVat(printable.VatAmount{Net: deduction.Net, Vat: deduction.Vat})
		}
		rows = append(rows, row)
	}
	return rows
}

func (r *renderer) buildVatRows() []totalRow {
	format, breakdown := r.scope.Locale, r.scope.Document.VatBreakdown
	rows := make([]totalRow, len(breakdown))
	for index, amount := range breakdown {
		rows[index] = totalRow{label: format.TaxName() + " " + format.FormatPercent(amount.VatRate), amount: amount.Vat}
		if len(breakdown) > 1 {
			rows[index].note = r.translate("on ", "auf ") + format.FormatMoney(amount.Net)
		}
	}
	return rows
}

func (r *renderer) getGrandTotalLabel() string {
	switch document := r.scope.Document; {
	case document.RequestsPayment():
		return r.translate("Amount due", "Zahlbetrag")
	case document.IsCreditNote():
		return r.translate("Total credit", "Betrag zu Ihren Gunsten")
	default:
		return r.translate("Total", "Gesamtbetrag")
	}
}

// layOutTotalRow prints the note after the label if both fit on one line, and below it otherwise.
func (r *renderer) layOutTotalRow(row totalRow, area frame) []fragment {
	area.isBold = area.isBold || row.isBold
	amount := r.scope.Locale.FormatMoney(row.amount)
	amountArea := area.withAlign(design.AlignRight).withMaxWidth(min(area.measureText(amount), area.width*0.7))
	labelArea := area.withExtent(area.x, area.width-amountArea.width-labelGap)
	label := r.layOutText(row.label, labelArea)
	noteOffset := area.measureText(row.label) + noteGap
	noteArea := labelArea.withExtent(area.x+noteOffset, labelArea.width-noteOffset).withCaptionText()
	if noteArea.measureText(row.note) <= noteArea.width {
		label = joinColumns([][]fragment{label, r.layOutText(row.note, noteArea)}, design.AlignBottom)
	} else {
		label = append(label, r.layOutText(row.note, labelArea.withCaptionText())...)
	}
	merged := mergeFragments(joinColumns([][]fragment{label, r.layOutText(amount, amountArea)}, ""))
	return decorateBox([]fragment{merged}, area, design.Style{Padding: totalRowPadding})
}

// layOutKeyFigures prints cards in rows of equal length.
func (r *renderer) layOutKeyFigures(area frame, accentColor string) []fragment {
	figures := r.scope.Report.KeyFigures
	if len(figures) == 0 {
		return nil
	}
	rowCount := (len(figures) + maxFiguresPerRow - 1) / maxFiguresPerRow
	columnCount := max(3, (len(figures)+rowCount-1)/rowCount)
	pitch := (area.width + figureGap) / float64(columnCount)
	var fragments []fragment
	for rowFigures := range slices.Chunk(figures, columnCount) {
		cards := make([][]fragment, len(rowFigures))
		for index, figure := range rowFigures {
			cards[index] = r.layOutKeyFigure(figure, area.withExtent(area.x+float64(index)*pitch, pitch-figureGap), accentColor)
		}
		fragments = append(append(fragments, joinColumns(cards, "")...), fragment{height: figureGap})
	}
	return fragments[:len(fragments)-1]
}

func (r *renderer) layOutKeyFigure(figure printable.Figure, area frame, accentColor string) []fragment {
	contentArea := area.withInset(figurePadding)
	value := r.scope.Locale.FormatValue(figure.Value)
	valueArea := contentArea.withBoldText(accentColor, 1.5)
	fullLineHeight := valueArea.getLineHeight()
	valueArea.fontSize *= min(1, valueArea.width/valueArea.measureText(value))
	content := slices.Concat(
		r.layOutTruncatedText(figure.Label, contentArea.withCaptionText()),
		[]fragment{{height: fullLineHeight - valueArea.getLineHeight()}},
		r.layOutTruncatedText(value, valueArea),
	)
	return decorateBox(content, area, design.Style{Padding: figurePadding, BackgroundColor: design.ColorPanel, CornerRadius: 6})
}
