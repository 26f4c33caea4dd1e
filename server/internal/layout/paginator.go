package layout

import (
	"slices"

	"corbel/server/internal/drawing"
)

// maxGroupHeight is the height up to which keepWithNext is honored. A longer chain, such as the
// headings of a very deep tree, is split.
const maxGroupHeight = 300

// paginator fills pages from the top. It starts a page only for content, so no page is blank.
type paginator struct {
	renderer   *renderer
	createPage func(pageIndex int) *page
	pages      []*page
	current    *page
	y          float64
	hasContent bool
	// isBreakPending is set between a page break block and the next content.
	isBreakPending bool
}

func (r *renderer) distributeFragments(fragments []fragment, createPage func(pageIndex int) *page) []*page {
	p := &paginator{renderer: r, createPage: createPage}
	p.startPage()
	for len(fragments) > 0 && !r.isOverLimit() {
		if fragments[0].isPageBreak {
			p.isBreakPending = p.hasContent
			fragments = fragments[1:]
			continue
		}
		group := fragments[:countGroupFragments(fragments)]
		fragments = fragments[len(group):]
		reservedHeight := 0.0
		if len(fragments) > 0 && fragments[0].continuation != nil {
			reservedHeight = fragments[0].continuation.closingHeight
		}
		p.addGroup(group, reservedHeight)
	}
	return p.pages
}

// countGroupFragments returns how many of the leading fragments belong on the same page.
func countGroupFragments(fragments []fragment) int {
	height := fragments[0].height
	for count := 1; count < len(fragments); count++ {
		previous, next := &fragments[count-1], &fragments[count]
		height += next.height
		isLinked := previous.keepWithNext || previous.isSpacing()
		if !isLinked || next.isPageBreak || height > maxGroupHeight {
			return count
		}
	}
	return len(fragments)
}

// addGroup puts group on the current page if reservedHeight remains free below it, else on a new one.
func (p *paginator) addGroup(group []fragment, reservedHeight float64) {
	contentIndex := slices.IndexFunc(group, func(current fragment) bool { return !current.isSpacing() })
	if contentIndex < 0 {
		if p.hasRoom(sumHeights(group) + reservedHeight) {
			p.appendFragments(group)
		} else {
			p.y = p.current.bottom
		}
		return
	}
	if p.isBreakPending {
		p.startPage()
	}
	blockID := group[contentIndex].elements[0].BlockID
	if !p.hasRoom(sumHeights(group) + reservedHeight) {
		group = group[contentIndex:]
		p.breakPage(group[0].continuation)
	}
	if !p.hasRoom(sumHeights(group)) {
		p.renderer.addWarning(blockID, drawing.WarningOverflow, "This block is taller than the space on a page.")
	}
	p.appendFragments(group)
	p.hasContent = true
}

func (p *paginator) breakPage(table *continuation) {
	switch {
	case !p.hasContent:
		p.current.body, p.y = nil, p.current.top
	case table == nil:
		p.startPage()
	default:
		closing, opening := table.layOut()
		p.appendFragments(closing)
		p.startPage()
		p.appendFragments(opening)
	}
}

func (p *paginator) startPage() {
	p.current = p.createPage(len(p.pages))
	p.pages = append(p.pages, p.current)
	p.y, p.hasContent, p.isBreakPending = p.current.top, false, false
}

func (p *paginator) hasRoom(height float64) bool { return p.y+height <= p.current.bottom }

func (p *paginator) appendFragments(fragments []fragment) {
	p.current.body = append(p.current.body, fragments...)
	p.y += sumHeights(fragments)
}
