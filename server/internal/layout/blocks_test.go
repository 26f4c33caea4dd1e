package layout_test

import (
	"image"
	"image/draw"
	"testing"
	"time"

	qr "github.com/piglig/go-qr"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
	"corbel/server/internal/printable"
)

func TestConditionSelectsBranchAndReportsOutcome(t *testing.T) {
	condition := design.Block{
		ID: "condition", Type: design.TypeCondition, Expression: "grossTotal > 1000",
		Blocks: []design.Block{newTextBlock("Above")}, ElseBlocks: []design.Block{newTextBlock("Not above")},
	}
	for grossTotal, expected := range map[string]string{"1000.01": "Above", "1000": "Not above"} {
		t.Run(grossTotal, func(t *testing.T) {
			document := buildDocument("invoice")
			document.GrossTotal = decimal.RequireFromString(grossTotal)

			result := renderBlocks(t, document, condition)

			assert.Equal(t, expected, joinText(result.Pages...))
			assert.Equal(t, []drawing.Condition{{BlockID: "condition", IsShown: expected == "Above"}}, result.Conditions)
		})
	}
}

func TestUnknownPlaceholderPrintsEmptyAndIsFlagged(t *testing.T) {
	result := renderBlocks(t, buildDocument("offer"), newTextBlock("Dear [{{contact.nickname}}]"))

	assert.Equal(t, "Dear []", joinText(result.Pages...))
	requireWarning(t, result, "text", drawing.WarningUnknownField)
}

func TestUnknownFieldPrintsEmptyAndIsFlagged(t *testing.T) {
	result := renderBlocks(t, buildDocument("offer"), design.Block{ID: "field", Type: design.TypeField, Field: "margin"})

	assert.Empty(t, joinText(result.Pages...))
	requireWarning(t, result, "field", drawing.WarningUnknownField)
}

func TestLineWithOnlyEmptyPlaceholdersIsOmitted(t *testing.T) {
	result := renderBlocks(t, buildDocument("offer"), newTextBlock("Phone {{company.phone}}\nTax ID {{company.taxId}}"))

	assert.Equal(t, "Tax ID DE123456789", joinText(result.Pages...))
}

func TestPlaceholderInDocumentTextStaysText(t *testing.T) {
	document := buildDocument("offer")
	document.Subject = "{{grossTotal}}"

	assert.Equal(t, "{{grossTotal}}", joinText(renderBlocks(t, document, newTextBlock("{{subject}}")).Pages...))
}

func TestFormulaRoundsMoneyToCents(t *testing.T) {
	formula := design.Block{Type: design.TypeFormula, Label: "Cash discount", Expression: "grossTotal * 0.03"}

	assert.Equal(t, "Cash discount|€127.01", joinText(renderBlocks(t, buildDocument("invoice"), formula).Pages...))
}

func TestDivisionByZeroIsFlaggedAtItsBlock(t *testing.T) {
	formula := design.Block{ID: "formula", Type: design.TypeFormula, Expression: "grossTotal / 0"}

	requireWarning(t, renderBlocks(t, buildDocument("invoice"), formula), "formula", drawing.WarningInvalidExpression)
}

func TestCharactersOutsideManropePrintInMontserrat(t *testing.T) {
	result := renderBlocks(t, buildDocument("offer"), newTextBlock("⅜″ pipe"))

	assert.Equal(t, "⅜″| pipe", joinText(result.Pages...))
	assert.Equal(t, "Montserrat-Regular", result.Pages[0].Elements[0].Font)
	assert.Empty(t, result.Warnings)
}

func TestCharactersWithEquivalentsAreSubstituted(t *testing.T) {
	result := renderBlocks(t, buildDocument("offer"), newTextBlock("⌀\u202f12\tTu\u0308r"))

	assert.Equal(t, "∅ 12 Tür", joinText(result.Pages...))
}

func TestMissingGlyphPrintsMarkAndIsFlagged(t *testing.T) {
	result := renderBlocks(t, buildDocument("offer"), newTextBlock("🎨"))

	assert.Equal(t, "□", joinText(result.Pages...))
	assert.Positive(t, result.Pages[0].Elements[0].Width)
	requireWarning(t, result, "text", drawing.WarningMissingGlyph)
}

func TestNestedBlockInheritsTextStyle(t *testing.T) {
	style := design.Style{FontSize: 14, Weight: design.WeightBold, Color: "#112233"}
	box := design.Block{Type: design.TypeBox, Style: style, Blocks: []design.Block{newTextBlock("Nested")}}

	element := renderBlocks(t, buildDocument("offer"), box).Pages[0].Elements[0]

	assert.Equal(t, []any{14.0, "Manrope-Bold", "#112233"}, []any{element.FontSize, element.Font, element.Fill})
}

func TestImageKeepsItsProportions(t *testing.T) {
	logo := design.Block{Type: design.TypeImage, Style: design.Style{Width: 80, Height: 80}}

	element := renderBlocks(t, buildDocument("offer"), logo).Pages[0].Elements[0]

	assert.Equal(t, []float64{80, 40}, []float64{element.Width, element.Height})
}

func TestBarHeightsAreProportionalToGroupTotals(t *testing.T) {
	result := renderBlocks(t, buildDocument("offer"), design.Block{Type: design.TypeChart, ChartType: "bar"})

	rectangles := filterElements(drawing.KindRect, result.Pages...)
	bars := rectangles[len(rectangles)-2:]
	assert.InEpsilon(t, 2988.0/540, bars[0].Height/bars[1].Height, 0.01)
}

func TestPieChartLabelsShares(t *testing.T) {
	result := renderBlocks(t, buildDocument("offer"), design.Block{Type: design.TypeChart, ChartType: "pie"})

	assert.Equal(t, "85% · Painting|15% · Plastering", joinText(result.Pages...))
}

func TestSignaturePrintsStrokesWithSignerAndTime(t *testing.T) {
	document := buildDocument("offer")
	document.Signature = &printable.Signature{
		SignerName: "Erika Muster",
		SignedAt:   time.Date(2027, time.March, 16, 9, 5, 0, 0, time.UTC),
		Strokes:    [][][2]float64{{{0, 0}, {900, 300}}, {{400, 20}}},
	}

	result := renderBlocks(t, document, design.Block{Type: design.TypeSignature})

	assert.Len(t, filterElements(drawing.KindPath, result.Pages...), 2)
	assert.Contains(t, joinText(result.Pages...), "16 Mar 2027, 09:05 · Erika Muster")
}

func TestPaymentCodeScansAsThePayload(t *testing.T) {
	const pixelsPerPoint = 4
	document := buildDocument("invoice")
	runs := renderBlocks(t, document, design.Block{Type: design.TypePaymentQR}).Pages[0].Elements
	scan := image.NewGray(image.Rect(0, 0, 800, 800))
	draw.Draw(scan, scan.Bounds(), image.White, image.Point{}, draw.Src)
	for _, run := range runs {
		topLeft := image.Pt(int(run.X*pixelsPerPoint), int(run.Y*pixelsPerPoint))
		bottomRight := image.Pt(int((run.X+run.Width)*pixelsPerPoint), int((run.Y+run.Height)*pixelsPerPoint))
		draw.Draw(scan, image.Rectangle{Min: topLeft, Max: bottomRight}, image.Black, image.Point{}, draw.Src)
	}

	payload, err := qr.Decode(scan)

	require.NoError(t, err)
	assert.Equal(t, document.BuildPaymentCode(), payload)
}

func TestPaymentCodeWithoutIBANIsFlagged(t *testing.T) {
	document := buildDocument("invoice")
	document.Company.IBAN = ""

	result := renderBlocks(t, document, design.Block{ID: "code", Type: design.TypePaymentQR})

	requireWarning(t, result, "code", drawing.WarningMissingData)
}

func TestTablePrintsChosenColumnsAndLabels(t *testing.T) {
	table := design.Block{Type: design.TypeTable, Columns: []design.Column{{Key: "text", Label: "Work"}, {Key: "qty"}, {Key: "unit"}}}

	text := joinText(renderBlocks(t, buildDocument("offer"), table).Pages...)

	assert.Contains(t, text, "Work|Quantity|Unit|Painting|Walls, two coats|120|m²|")
}

func TestExpressionComparesContactAttribute(t *testing.T) {
	document := buildDocument("offer")
	document.Contact.Attributes = map[string]string{"tier": "gold"}

	result := renderBlocks(t, document, design.Block{
		Type: design.TypeCondition, Expression: `contact.attributes.tier == "gold"`, Blocks: []design.Block{newTextBlock("Welcome")},
	})

	assert.Equal(t, "Welcome", joinText(result.Pages...))
}

func TestFieldPrintsAttributeWithBracketPath(t *testing.T) {
	document := buildDocument("offer")
	document.Contact.Attributes = map[string]string{"Customer no.": "K-17"}

	result := renderBlocks(t, document, design.Block{Type: design.TypeField, Field: `contact.attributes["Customer no."]`})

	assert.Equal(t, "K-17", joinText(result.Pages...))
}

func TestResultListsChartData(t *testing.T) {
	result := renderBlocks(t, buildDocument("offer"))

	assert.Equal(t, []string{"Painting", "Plastering"}, result.Chart.Labels)
	assert.Equal(t, "540", result.Chart.Series[0].Values[1].String())
}
