package layout_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
	"corbel/server/internal/fields"
	"corbel/server/internal/layout"
	"corbel/server/internal/printable"
)

func TestOneToEightyLinesNeverOverlapOrLeaveBlankPage(t *testing.T) {
	for _, localeTag := range []string{"de-DE", "en-US"} {
		for itemCount := 1; itemCount <= 80; itemCount++ {
			t.Run(fmt.Sprint(localeTag, "/", itemCount), func(t *testing.T) {
				document := buildLongInvoice(itemCount)
				document.Company.Locale = localeTag

				pages := renderBuiltIn(t, document).Pages

				requireValidPages(t, pages)
				assert.Equal(t, itemCount, strings.Count(joinText(pages...), "Item #"))
			})
		}
	}
}

func TestHeadingIsNeverLastRowOfPage(t *testing.T) {
	for introLineCount := range 20 {
		document := buildLongInvoice(40)
		document.IntroText = strings.Repeat("Intro\n", introLineCount)

		for _, page := range renderBuiltIn(t, document).Pages {
			text := joinText(page)
			assert.LessOrEqual(t, strings.LastIndex(text, "Heading"), strings.LastIndex(text, "Item #"))
		}
	}
}

func TestLastItemSharesPageWithTotalsAndPaymentDetails(t *testing.T) {
	for itemCount := 1; itemCount <= 30; itemCount++ {
		pages := renderBuiltIn(t, buildLongInvoice(itemCount)).Pages

		assert.Regexp(t, fmt.Sprintf("Item #%d;.*Amount due.*Please pay by", itemCount-1), joinText(pages[len(pages)-1]))
	}
}

func TestSignatureSharesPageWithTotals(t *testing.T) {
	for itemCount := 1; itemCount <= 30; itemCount++ {
		offer := buildLongInvoice(itemCount)
		offer.Type = "offer"

		pages := renderBuiltIn(t, offer).Pages

		assert.Contains(t, joinText(pages[len(pages)-1]), "|Total|€4,233.60|Offer accepted")
	}
}

func TestTableHeaderRepeatsOnNextPage(t *testing.T) {
	pages := renderBuiltIn(t, buildLongInvoice(30)).Pages

	assert.Contains(t, joinText(pages[1]), "No.|Description|Quantity|Unit price|Net")
}

func TestSubtotalWithoutOptionalItemsIsCarriedOver(t *testing.T) {
	document := buildLongInvoice(30)
	document.Positions[1].IsOptional = true

	pages := renderBuiltIn(t, document).Pages

	expected := fmt.Sprintf("€%d.00", 10*(strings.Count(joinText(pages[0]), "Item #")-1))
	assert.Contains(t, joinText(pages[0]), "Carried forward|"+expected)
	assert.Contains(t, joinText(pages[1]), "Brought forward|"+expected)
}

func TestFooterNumbersEveryPage(t *testing.T) {
	pages := renderBuiltIn(t, buildLongInvoice(60)).Pages

	require.Greater(t, len(pages), 2)
	for index, page := range pages {
		assert.Contains(t, joinText(page), fmt.Sprintf("Page %d of %d", index+1, len(pages)))
	}
}

func TestLongTextFlowsAcrossPages(t *testing.T) {
	const wordCount = 3000
	text := strings.Repeat("mortar ", wordCount)
	document := buildDocument("invoice")
	document.Positions[1].Description = text
	panel := design.Style{Padding: 8, BackgroundColor: design.ColorPanel, BorderColor: design.ColorBrand}
	for name, block := range map[string]design.Block{
		"text":      newTextBlock(text),
		"table row": {Type: design.TypeTable},
		"box":       {Type: design.TypeBox, Style: panel, Blocks: []design.Block{newTextBlock(text)}},
		"columns":   {Type: design.TypeColumns, Blocks: []design.Block{{Type: design.TypeImage}, newTextBlock(text)}},
	} {
		t.Run(name, func(t *testing.T) {
			pages := renderBlocks(t, document, block).Pages

			requireValidPages(t, pages)
			assert.Greater(t, len(pages), 1)
			assert.Equal(t, wordCount, strings.Count(joinText(pages...), "mortar"))
		})
	}
}

func TestTreeOfTwoHundredLevelsPrints(t *testing.T) {
	document := buildLongInvoice(0)
	for depth := range 200 {
		document.Positions = append(document.Positions, printable.Position{Kind: "lot", Depth: depth, Text: "Heading"})
	}
	document.Positions = append(document.Positions, buildItem("Leaf", 200))

	pages := renderBuiltIn(t, document).Pages

	requireValidPages(t, pages)
	assert.Equal(t, 200, strings.Count(joinText(pages...), "Heading"))
	assert.Contains(t, joinText(pages...), "1.1.1…1.1.1|Leaf")
}

func TestPageBreaksCreateNoBlankPage(t *testing.T) {
	pageBreak := design.Block{Type: design.TypePageBreak}

	pages := renderBlocks(t, buildDocument("offer"),
		pageBreak, newTextBlock("First"), pageBreak, pageBreak, newTextBlock("Second"), pageBreak, design.Block{Type: design.TypeSpacer},
	).Pages

	require.Len(t, pages, 2)
	assert.Equal(t, "Second", joinText(pages[1]))
}

func TestOversizedHeaderIsCutOffAndFlagged(t *testing.T) {
	template := design.Template{
		Header: []design.Block{{ID: "header", Type: design.TypeText, Text: strings.Repeat("Line\n", 100)}},
		Blocks: []design.Block{newTextBlock("Body")},
	}

	result := renderScope(t, template, fields.NewDocumentScope(buildDocument("offer")))

	requireValidPages(t, result.Pages)
	requireWarning(t, result, "header", drawing.WarningOverflow)
}

func TestRenderRejectsOutputBeyondElementLimit(t *testing.T) {
	template := design.Template{Blocks: slices.Repeat([]design.Block{newTextBlock(strings.Repeat("\n", 19999) + "x")}, 30)}

	_, err := layout.Render(template, fields.NewDocumentScope(buildDocument("offer")), nil)

	assert.ErrorIs(t, err, layout.ErrTooLarge)
}
