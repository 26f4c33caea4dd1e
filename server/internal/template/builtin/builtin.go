// Package builtin holds the standard template of every document and report type.
package builtin

import (
	"strconv"

	"corbel/server/internal/design"
	"corbel/server/internal/locale"
	"corbel/server/internal/printable"
)

const (
	captionSize   = 8
	paragraphGap  = 10
	sectionGap    = 14
	titleFontSize = 20
)

// Build returns the template of docType in the language and paper size of localeTag.
func Build(docType, localeTag string) design.Template {
	b := builder{locale.New(localeTag, "")}
	template := design.Template{PageSize: design.PageA4, Header: b.buildHeader(), Footer: b.buildFooter()}
	if b.UsesLetterPaper() {
		template.PageSize = design.PageLetter
	}
	if printable.IsReportType(docType) {
		template.Blocks = b.buildReport(docType)
	} else {
		template.Blocks = b.buildDocument(docType)
	}
	assignIDs("header", template.Header)
	assignIDs("body", template.Blocks)
	assignIDs("footer", template.Footer)
	return template
}

type builder struct{ locale.Locale }

func (b builder) buildReport(docType string) []design.Block {
	blocks := []design.Block{
		newText("Title", "{{title}}", getTitleStyle(sectionGap)),
		newText("Subtitle and period", "{{subtitle}}\n{{period}}", design.Style{Color: design.ColorMuted}),
		{Type: design.TypeTotals, Name: "Key figures", Style: design.Style{SpaceBefore: sectionGap}},
	}
	if docType == "profitAndLoss" || docType == "projectAccounting" {
		blocks = append(blocks, design.Block{Type: design.TypeChart, ChartType: "bar", Style: design.Style{SpaceBefore: 18}})
	}
	return append(blocks, newTable("Tables", design.SourceReport, design.Style{FontSize: 9, SpaceBefore: 18}))
}

// assignIDs numbers each section separately, so that a letterhead copied between templates keeps
// unique IDs.
func assignIDs(prefix string, blocks []design.Block) {
	blockCount := 0
	design.Template{Blocks: blocks}.VisitBlocks(func(block *design.Block, _ int) {
		blockCount++
		block.ID = prefix + "-" + strconv.Itoa(blockCount)
	})
}

func getTitleStyle(spaceBefore float64) design.Style {
	return design.Style{FontSize: titleFontSize, Weight: design.WeightBold, Color: design.ColorBrand, SpaceBefore: spaceBefore}
}

func newText(name, text string, style design.Style) design.Block {
	return design.Block{Type: design.TypeText, Name: name, Text: text, Style: style}
}

func newParagraph(name, text string) design.Block {
	return newText(name, text, design.Style{SpaceBefore: paragraphGap})
}

func newHeading(text string) design.Block {
	return newText("", text, design.Style{Weight: design.WeightBold, SpaceBefore: sectionGap, KeepWithNext: true})
}

func newField(label, path string) design.Block {
	return design.Block{Type: design.TypeField, Label: label, Field: path}
}

func newTable(name, source string, style design.Style) design.Block {
	return design.Block{Type: design.TypeTable, Name: name, Source: source, Style: style}
}

func newBox(name string, style design.Style, blocks ...design.Block) design.Block {
	return design.Block{Type: design.TypeBox, Name: name, Style: style, Blocks: blocks}
}

func newColumns(name string, style design.Style, blocks ...design.Block) design.Block {
	return design.Block{Type: design.TypeColumns, Name: name, Style: style, Blocks: blocks}
}

func newCondition(name, expression string, blocks ...design.Block) design.Block {
	return design.Block{Type: design.TypeCondition, Name: name, Expression: expression, Blocks: blocks}
}

func newConditionWithElse(name, expression string, block, elseBlock design.Block) design.Block {
	condition := newCondition(name, expression, block)
	condition.ElseBlocks = []design.Block{elseBlock}
	return condition
}
