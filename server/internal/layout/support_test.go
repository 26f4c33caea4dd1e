package layout_test

import (
	"fmt"
	"image"
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
	"corbel/server/internal/fields"
	"corbel/server/internal/layout"
	"corbel/server/internal/printable"
	"corbel/server/internal/template/builtin"
	"corbel/server/internal/template/sample"
)

const (
	logoURL = "/media/logo"
	// roundingTolerance covers coordinates that were rounded to two fraction digits.
	roundingTolerance = 0.03
)

func buildCompany(localeTag string) printable.Company {
	return printable.Company{
		Name: "Northfield Painting", TaxID: "DE123456789", IBAN: "DE89370400440532013000", LogoURL: logoURL,
		Address: printable.Address{Street: "Yard Road 3", Zip: "12345", City: "Northfield", Country: "DE"},
		Locale:  localeTag, Currency: "EUR",
	}
}

func buildDocument(docType string) *printable.Document {
	return sample.BuildDocument(docType, buildCompany("en-IE"))
}

func buildItem(text string, depth int) printable.Position {
	price := decimal.NewFromInt(10)
	return printable.Position{Kind: "item", Depth: depth, Text: text, Qty: decimal.NewFromInt(1), UnitPrice: price, LineNet: price}
}

// buildLongInvoice returns items of 10.00 with varying heights, under a heading for every three.
func buildLongInvoice(itemCount int) *printable.Document {
	document := buildDocument("invoice")
	document.Positions = nil
	for index := range itemCount {
		if index%3 == 0 {
			document.Positions = append(document.Positions, printable.Position{Kind: "title", Text: "Heading"})
		}
		item := buildItem(fmt.Sprintf("Item #%d;", index), 1)
		item.Description = strings.Repeat("Fill, sand and prime. ", index%4*3)
		document.Positions = append(document.Positions, item)
	}
	return document
}

func renderScope(t *testing.T, template design.Template, scope *fields.Scope) drawing.Result {
	t.Helper()
	result, err := layout.Render(template, scope, map[string]image.Point{logoURL: {X: 400, Y: 200}})
	require.NoError(t, err)
	return result
}

func renderBuiltIn(t *testing.T, document *printable.Document) drawing.Result {
	t.Helper()
	return renderScope(t, builtin.Build(document.Type, document.Company.Locale), fields.NewDocumentScope(document))
}

func renderBlocks(t *testing.T, document *printable.Document, blocks ...design.Block) drawing.Result {
	t.Helper()
	return renderScope(t, design.Template{Blocks: blocks}, fields.NewDocumentScope(document))
}

func newTextBlock(text string) design.Block {
	return design.Block{ID: "text", Type: design.TypeText, Text: text}
}

func filterElements(kind drawing.Kind, pages ...drawing.Page) []drawing.Element {
	var elements []drawing.Element
	for _, page := range pages {
		for _, element := range page.Elements {
			if element.Kind == kind {
				elements = append(elements, element)
			}
		}
	}
	return elements
}

// joinText returns the text elements in drawing order, separated by "|", with ordinary spaces.
func joinText(pages ...drawing.Page) string {
	var texts []string
	for _, element := range filterElements(drawing.KindText, pages...) {
		texts = append(texts, element.Text)
	}
	return strings.ReplaceAll(strings.Join(texts, "|"), "\u00a0", " ")
}

// requireValidPages fails if text or images overlap or leave the page, or a page has no body.
func requireValidPages(t *testing.T, pages []drawing.Page) {
	t.Helper()
	for pageIndex, page := range pages {
		elements := append(filterElements(drawing.KindText, page), filterElements(drawing.KindImage, page)...)
		hasBody := false
		for index, element := range elements {
			hasBody = hasBody || !strings.HasPrefix(element.BlockID, "header") && !strings.HasPrefix(element.BlockID, "footer")
			if element.X < 0 || element.Y < 0 || element.X+element.Width > page.Width || element.Y+element.Height > page.Height {
				t.Fatalf("page %d: %q lies outside the page", pageIndex+1, element.Text)
			}
			for _, other := range elements[:index] {
				if areOverlapping(element, other) {
					t.Fatalf("page %d: %q overlaps %q", pageIndex+1, element.Text, other.Text)
				}
			}
		}
		require.True(t, hasBody, "page %d is blank", pageIndex+1)
	}
}

func areOverlapping(a, b drawing.Element) bool {
	return min(a.X+a.Width, b.X+b.Width)-max(a.X, b.X) > roundingTolerance &&
		min(a.Y+a.Height, b.Y+b.Height)-max(a.Y, b.Y) > roundingTolerance
}

func requireWarning(t *testing.T, result drawing.Result, blockID string, code drawing.WarningCode) {
	t.Helper()
	require.Len(t, result.Warnings, 1)
	require.Equal(t, blockID, result.Warnings[0].BlockID)
	require.Equal(t, code, result.Warnings[0].Code)
}
