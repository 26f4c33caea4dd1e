package pdf_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"corbel/server/internal/design"
	"corbel/server/internal/layout"
	"corbel/server/internal/pdf"
	"corbel/server/internal/printable"
	"corbel/server/internal/template/sample"
)

var blockTypes = []design.BlockType{
	design.TypeColumns, design.TypeBox, design.TypeTable, design.TypeChart, design.TypeTotals,
	design.TypeText, design.TypeField, design.TypeFormula, design.TypeImage, design.TypeCondition,
	design.TypeLine, design.TypeSpacer, design.TypePageBreak, design.TypeSignature, design.TypePaymentQR,
}

func drawOneOf[T any](t *rapid.T, values ...T) T { return rapid.SampledFrom(values).Draw(t, "value") }

// drawBlocks returns blocks whose styles are at the limits of the API contract.
func drawBlocks(t *rapid.T, depth int) []design.Block {
	if depth == 0 {
		return nil
	}
	blocks := make([]design.Block, rapid.IntRange(0, 4).Draw(t, "blockCount"))
	for index := range blocks {
		blocks[index] = design.Block{
			Type: drawOneOf(t, blockTypes...), Text: "{{title}}\n\n{{company.name}}", Label: "Label", Field: "title", Expression: "1",
			ChartType: drawOneOf(t, "bar", "line", "pie"),
			Source:    drawOneOf(t, "", design.SourceTimeEntries, design.SourceDeductions, design.SourceReminder),
			Blocks:    drawBlocks(t, depth-1),
			Style: design.Style{
				FontSize: drawOneOf(t, 0.0, 5, 48), Padding: drawOneOf(t, 0.0, 40), CornerRadius: drawOneOf(t, 0.0, 40),
				Width: drawOneOf(t, 0, 0.001, 30, 600), Height: drawOneOf(t, 0, 0.001, 300), SpaceBefore: drawOneOf(t, 0.0, 200),
				BackgroundColor: drawOneOf(t, "", design.ColorPanel), KeepWithNext: drawOneOf(t, false, true),
			},
		}
	}
	return blocks
}

func TestAnyTemplateEncodesAsPreviewAndPDF(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		template := design.Template{Header: drawBlocks(t, 1), Blocks: drawBlocks(t, 3), Footer: drawBlocks(t, 1)}
		scope := sample.BuildScope(drawOneOf(t, printable.ListTypes()...), buildInvoice(0).Company)

		result, err := layout.Render(template, scope, nil)

		require.NoError(t, err)
		_, err = json.Marshal(result)
		require.NoError(t, err)
		_, err = pdf.Write(pdf.Document{Pages: result.Pages})
		require.NoError(t, err)
	})
}
