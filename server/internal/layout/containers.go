package layout

import (
	"cmp"
	"slices"

	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
)

const (
	columnGap           = 14
	minColumnWidth      = 40
	defaultSpacerHeight = 12
	// sliceOverlap hides the anti-aliased seam between adjacent rectangles of one color.
	sliceOverlap = 0.3
)

func layOutSpacer(block *design.Block) []fragment {
	return []fragment{{height: cmp.Or(block.Style.Height, defaultSpacerHeight)}}
}

func layOutLine(block *design.Block, area frame) []fragment {
	return []fragment{newRule(area, cmp.Or(block.Style.Height, hairlineWidth), cmp.Or(block.Style.Color, design.ColorDivider))}
}

func newRule(area frame, thickness float64, color string) fragment {
	return fragment{height: thickness, elements: []drawing.Element{area.newRect(0, thickness, color)}}
}

func (r *renderer) layOutBox(block *design.Block, area frame) []fragment {
	style := block.Style
	style.Padding = min(style.Padding, area.width/4)
	content := r.layOutBlocks(block.Blocks, area.withInset(style.Padding))
	if missingHeight := style.Height - 2*style.Padding - sumHeights(content); missingHeight > 0 {
		content = append(content, fragment{height: missingHeight})
	}
	isPlain := style.BackgroundColor == "" && style.BorderColor == "" && style.Padding == 0
	if isPlain || len(content) == 0 || r.isOverLimit() {
		return content
	}
	contentElementCount := countElements(content)
	decorated := decorateBox(content, area, style)
	r.elementCount += countElements(decorated) - contentElementCount
	return decorated
}

// decorateBox adds the vertical padding, background and border of style to non-empty content.
// Content that may break across pages is decorated fragment by fragment, with square corners.
func decorateBox(content []fragment, area frame, style design.Style) []fragment {
	if sumHeights(content) <= max(maxUnbrokenHeight, style.Height) {
		content = []fragment{mergeFragments(content)}
	}
	first, last := &content[0], &content[len(content)-1]
	first.addTopPadding(style.Padding)
	last.height += style.Padding
	if style.BackgroundColor == "" && style.BorderColor == "" {
		return content
	}
	if len(content) == 1 {
		outline := area.newRect(0, first.height, style.BackgroundColor)
		outline.CornerRadius = style.CornerRadius
		if style.BorderColor != "" {
			outline.Stroke, outline.StrokeWidth = style.BorderColor, hairlineWidth
		}
		first.elements = slices.Insert(first.elements, 0, outline)
		return content
	}
	for index := range content {
		decorateSlice(&content[index], area, style)
	}
	if style.BorderColor != "" {
		first.elements = append(first.elements, area.newRect(0, hairlineWidth, style.BorderColor))
		last.elements = append(last.elements, area.newRect(last.height-hairlineWidth, hairlineWidth, style.BorderColor))
	}
	return content
}

func decorateSlice(slice *fragment, area frame, style design.Style) {
	if style.BackgroundColor != "" {
		slice.elements = slices.Insert(slice.elements, 0, area.newRect(0, slice.height+sliceOverlap, style.BackgroundColor))
	}
	if style.BorderColor == "" {
		return
	}
	for _, x := range []float64{area.x, area.x + area.width - hairlineWidth} {
		side := area.newRect(0, slice.height, style.BorderColor)
		side.X, side.Width = x, hairlineWidth
		slice.elements = append(slice.elements, side)
	}
}

func (r *renderer) layOutColumns(block *design.Block, area frame) []fragment {
	if len(block.Blocks) == 0 {
		return nil
	}
	gap := min(columnGap, area.width/float64(4*len(block.Blocks)))
	widths := make([]float64, len(block.Blocks))
	for index := range block.Blocks {
		widths[index] = block.Blocks[index].Style.Width
	}
	distributeWidths(widths, area.width-gap*float64(len(widths)-1), minColumnWidth)
	columns := make([][]fragment, len(widths))
	x := area.x
	for index, width := range widths {
		columns[index] = r.layOutBlock(&block.Blocks[index], area.withExtent(x, width))
		x += width + gap
	}
	return joinColumns(columns, block.Style.VerticalAlign)
}

// distributeWidths gives each zero in widths an equal share of what the others leave of
// availableWidth. If a share would be below minShare, it shrinks all widths and returns the factor.
func distributeWidths(widths []float64, availableWidth, minShare float64) (scale float64) {
	fixedWidth, flexibleCount := 0.0, 0.0
	for _, width := range widths {
		fixedWidth += width
		if width == 0 {
			flexibleCount++
		}
	}
	share := max(minShare, (availableWidth-fixedWidth)/max(flexibleCount, 1))
	scale = min(1, availableWidth/(fixedWidth+share*flexibleCount))
	for index, width := range widths {
		widths[index] = cmp.Or(width, share) * scale
	}
	return scale
}

// joinColumns combines columns that stand side by side into one sequence of fragments.
func joinColumns(columns [][]fragment, verticalAlign string) []fragment {
	height := 0.0
	for _, column := range columns {
		height = max(height, sumHeights(column))
	}
	if height == 0 {
		return nil
	}
	if height <= max(maxUnbrokenHeight, getTallestFirstHeight(columns)) {
		return []fragment{alignColumns(columns, height, verticalAlign)}
	}
	var joined []fragment
	for slices.ContainsFunc(columns, func(column []fragment) bool { return len(column) > 0 }) {
		joined = append(joined, popColumnSlice(columns))
	}
	return joined
}

func alignColumns(columns [][]fragment, height float64, verticalAlign string) fragment {
	// The spare capacity is for the background and the rule of a table row.
	capacity := 2
	for _, column := range columns {
		capacity += countElements(column)
	}
	elements := make([]drawing.Element, 0, capacity)
	for _, column := range columns {
		y := 0.0
		switch verticalAlign {
		case design.AlignMiddle:
			y = (height - sumHeights(column)) / 2
		case design.AlignBottom:
			y = height - sumHeights(column)
		}
		elements = appendElements(elements, column, y)
	}
	return fragment{height: height, elements: elements}
}

// popColumnSlice removes from each column the fragments that fit beside the tallest first fragment.
func popColumnSlice(columns [][]fragment) fragment {
	slice := fragment{height: getTallestFirstHeight(columns)}
	for index, column := range columns {
		count := 0
		for y := 0.0; count < len(column) && y+column[count].height <= slice.height; count++ {
			y += column[count].height
		}
		if count > 0 {
			slice.elements = appendElements(slice.elements, column[:count], 0)
			slice.keepWithNext = slice.keepWithNext || column[count-1].keepWithNext
			slice.continuation = cmp.Or(slice.continuation, column[0].continuation)
		}
		columns[index] = column[count:]
	}
	return slice
}

func getTallestFirstHeight(columns [][]fragment) float64 {
	height := 0.0
	for _, column := range columns {
		if len(column) > 0 {
			height = max(height, column[0].height)
		}
	}
	return height
}
