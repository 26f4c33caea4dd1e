// Package layout turns a template and its data into pages of positioned elements.
//
// Each block becomes a sequence of fragments, which are horizontal strips that a page break never
// splits. The paginator then distributes the fragments over pages, between header and footer.
package layout

import (
	"errors"
	"image"
	"slices"

	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
	"corbel/server/internal/fields"
)

const (
	// maxElementCount bounds the memory and time of one rendering. Blocks, text and expressions
	// count towards it even if they print nothing, since a header repeats their cost on every page.
	maxElementCount           = 500_000
	textBytesPerElement       = 100
	expressionBytesPerElement = 10
	maxWarningCount           = 50
)

// ErrTooLarge reports a rendering with more than maxElementCount elements.
var ErrTooLarge = errors.New("rendering exceeds the maximum element count")

// Render lays out a valid template with the data of scope. imageSizes holds the pixel size of each image
// that may be printed, by media URL. The result has at least one page.
func Render(template design.Template, scope *fields.Scope, imageSizes map[string]image.Point) (drawing.Result, error) {
	r := &renderer{
		scope:      scope,
		imageSizes: imageSizes,
		warnings:   []drawing.Warning{},
		conditions: []drawing.Condition{},
	}
	paper := getPaper(template.PageSize)
	body := r.layOutBlocks(template.Blocks, paper.getContentFrame())
	pages := r.paginate(template, paper, body)
	if r.isOverLimit() {
		return drawing.Result{}, ErrTooLarge
	}
	return drawing.Result{Pages: pages, Warnings: r.warnings, Conditions: r.conditions, Chart: r.describeChartData()}, nil
}

type renderer struct {
	scope        *fields.Scope
	imageSizes   map[string]image.Point
	warnings     []drawing.Warning
	conditions   []drawing.Condition
	elementCount int
}

func (r *renderer) isOverLimit() bool { return r.elementCount > maxElementCount }

func (r *renderer) addWarning(blockID string, code drawing.WarningCode, message string) {
	warning := drawing.Warning{BlockID: blockID, Code: code, Message: message}
	if len(r.warnings) < maxWarningCount && !slices.Contains(r.warnings, warning) {
		r.warnings = append(r.warnings, warning)
	}
}

func (r *renderer) translate(english, german string) string {
	return r.scope.Locale.Translate(english, german)
}

func (r *renderer) layOutBlocks(blocks []design.Block, parent frame) []fragment {
	var fragments []fragment
	for index := range blocks {
		// A signature never stands on a page without any of what it signs.
		if blocks[index].Type == design.TypeSignature {
			keepLastWithNext(fragments)
		}
		fragments = append(fragments, r.layOutBlock(&blocks[index], parent)...)
	}
	return fragments
}

// layOutBlock returns no fragments, and so no spacing, for a block that has nothing to print.
func (r *renderer) layOutBlock(block *design.Block, parent frame) []fragment {
	r.elementCount++
	if r.isOverLimit() {
		return nil
	}
	fragments := r.layOutContent(block, parent.enterBlock(block))
	if len(fragments) == 0 {
		return nil
	}
	if block.Style.KeepWithNext {
		keepLastWithNext(fragments)
	}
	if block.Style.SpaceBefore > 0 {
		fragments = slices.Insert(fragments, 0, fragment{height: block.Style.SpaceBefore})
	}
	if block.Style.SpaceAfter > 0 {
		fragments = append(fragments, fragment{height: block.Style.SpaceAfter})
	}
	return fragments
}

func (r *renderer) layOutContent(block *design.Block, area frame) []fragment {
	switch block.Type {
	case design.TypeText:
		return r.layOutText(r.interpolateText(block), area)
	case design.TypeField:
		return r.layOutLabelledValue(block.Label, r.formatField(block), area)
	case design.TypeFormula:
		return r.layOutLabelledValue(block.Label, r.formatFormula(block), area)
	case design.TypeImage:
		return r.layOutImage(block, area)
	case design.TypeTable:
		return r.layOutTables(block, area)
	case design.TypeTotals:
		return r.layOutTotals(block, area)
	case design.TypeCondition:
		return r.layOutBlocks(r.selectBranch(block), area)
	case design.TypeLine:
		return layOutLine(block, area)
	case design.TypeBox:
		return r.layOutBox(block, area)
	case design.TypeChart:
		return r.layOutChart(block, area)
	case design.TypeColumns:
		return r.layOutColumns(block, area)
	case design.TypeSpacer:
		return layOutSpacer(block)
	case design.TypePageBreak:
		return []fragment{{isPageBreak: true}}
	case design.TypeSignature:
		return r.layOutSignature(block, area)
	case design.TypePaymentQR:
		return r.layOutPaymentCode(block, area)
	default:
		return nil
	}
}
