package layout

import (
	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
)

// The left margin puts the address inside the window of both a DL and a No. 10 envelope.
const (
	marginLeft      = 68
	marginRight     = 48
	marginTop       = 42
	marginBottom    = 28
	footerGap       = 14
	maxHeaderHeight = 200
	maxFooterHeight = 140
	maxPassCount    = 8
)

type paper struct{ width, height float64 }

func getPaper(size design.PageSize) paper {
	if size == design.PageLetter {
		return paper{612, 792}
	}
	return paper{595.28, 841.89}
}

func (p paper) getContentFrame() frame {
	return frame{x: marginLeft, width: p.width - marginLeft - marginRight, fontSize: defaultFontSize, color: design.ColorText}
}

// page holds the fragments of one page. Its body extends from top to bottom.
type page struct {
	header, body, footer []fragment
	top, bottom          float64
}

// paginate repeats the distribution until the page count that headers and footers printed is the
// actual one. A page's body never grows between passes, so that the count cannot oscillate.
func (r *renderer) paginate(template design.Template, size paper, body []fragment) []drawing.Page {
	var pages []*page
	bodyConditionCount := len(r.conditions)
	for range maxPassCount {
		r.conditions = r.conditions[:bodyConditionCount]
		previousPages, pageCount := pages, max(len(pages), 1)
		pages = r.distributeFragments(body, func(pageIndex int) *page {
			r.scope.SetPage(pageIndex+1, pageCount)
			created := r.createPage(template, size)
			if pageIndex < len(previousPages) {
				created.top = max(created.top, previousPages[pageIndex].top)
				created.bottom = min(created.bottom, previousPages[pageIndex].bottom)
			}
			return created
		})
		if len(pages) == pageCount {
			break
		}
	}
	drawnPages := make([]drawing.Page, len(pages))
	for index, current := range pages {
		drawnPages[index] = current.draw(size)
	}
	return drawnPages
}

func (r *renderer) createPage(template design.Template, size paper) *page {
	header := r.layOutSection(template.Header, size, maxHeaderHeight, "The header is too tall, so this block is cut off.")
	footer := r.layOutSection(template.Footer, size, maxFooterHeight, "The footer is too tall, so this block is cut off.")
	return &page{
		header: header,
		footer: footer,
		top:    marginTop + sumHeights(header),
		bottom: size.height - marginBottom - sumHeights(footer) - footerGap,
	}
}

// layOutSection lays out a header or footer and cuts it off at maxHeight.
func (r *renderer) layOutSection(blocks []design.Block, size paper, maxHeight float64, overflowMessage string) []fragment {
	var section []fragment
	height := 0.0
	for _, current := range r.layOutBlocks(blocks, size.getContentFrame()) {
		if height += current.height; height <= maxHeight {
			section = append(section, current)
		} else if !current.isSpacing() {
			r.addWarning(current.elements[0].BlockID, drawing.WarningOverflow, overflowMessage)
		}
	}
	return section
}

func (p *page) draw(size paper) drawing.Page {
	elements := make([]drawing.Element, 0, countElements(p.header)+countElements(p.body)+countElements(p.footer))
	elements = appendElements(elements, p.header, marginTop)
	elements = appendElements(elements, p.body, p.top)
	elements = appendElements(elements, p.footer, size.height-marginBottom-sumHeights(p.footer))
	for index := range elements {
		element := &elements[index]
		element.X, element.Y = roundLength(element.X), roundLength(element.Y)
		element.Width, element.Height = roundLength(element.Width), roundLength(element.Height)
	}
	return drawing.Page{Width: size.width, Height: size.height, Elements: elements}
}
