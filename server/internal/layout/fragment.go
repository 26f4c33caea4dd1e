package layout

import "corbel/server/internal/drawing"

// maxUnbrokenHeight is the height up to which a table row, a box or columns stay on one page.
const maxUnbrokenHeight = 160

// fragment is a horizontal strip of content. The Y of its elements is relative to its top edge.
// A fragment without elements is spacing, which is dropped at an automatic page break.
type fragment struct {
	height       float64
	elements     []drawing.Element
	keepWithNext bool
	isPageBreak  bool
	continuation *continuation
}

// continuation describes what a table prints when the page breaks before one of its fragments.
type continuation struct {
	// closingHeight is the height that the closing fragments need on the page that ends.
	closingHeight float64
	layOut        func() (closing, opening []fragment)
}

func (f *fragment) isSpacing() bool { return len(f.elements) == 0 }

func (f *fragment) addTopPadding(padding float64) {
	f.height += padding
	for index := range f.elements {
		f.elements[index].Y += padding
	}
}

func sumHeights(fragments []fragment) float64 {
	height := 0.0
	for index := range fragments {
		height += fragments[index].height
	}
	return height
}

func countElements(fragments []fragment) int {
	elementCount := 0
	for index := range fragments {
		elementCount += len(fragments[index].elements)
	}
	return elementCount
}

// appendElements appends copies of the elements of fragments, stacked downwards from y.
func appendElements(elements []drawing.Element, fragments []fragment, y float64) []drawing.Element {
	for _, current := range fragments {
		startIndex := len(elements)
		elements = append(elements, current.elements...)
		for index := startIndex; index < len(elements); index++ {
			elements[index].Y += y
		}
		y += current.height
	}
	return elements
}

func mergeFragments(fragments []fragment) fragment {
	if len(fragments) == 1 {
		return fragment{height: fragments[0].height, elements: fragments[0].elements}
	}
	return fragment{height: sumHeights(fragments), elements: appendElements(nil, fragments, 0)}
}

func keepAllWithNext(fragments []fragment) {
	for index := range fragments {
		fragments[index].keepWithNext = true
	}
}

// keepLastWithNext marks the last fragment that is not spacing.
func keepLastWithNext(fragments []fragment) {
	for index := len(fragments) - 1; index >= 0; index-- {
		if !fragments[index].isSpacing() {
			fragments[index].keepWithNext = true
			return
		}
	}
}
