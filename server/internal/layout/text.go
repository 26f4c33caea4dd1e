package layout

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
	"corbel/server/internal/fonts"
)

const (
	// halfCapHeight centers capital letters in their line. Its unit is an em.
	halfCapHeight = 0.36
	// widthTolerance absorbs the float error of a width that was measured from the same text.
	widthTolerance = 0.001
	labelGap       = 10
)

// layOutText returns one fragment for each line of text after wrapping.
func (r *renderer) layOutText(text string, area frame) []fragment {
	text = strings.TrimRight(r.normalizeText(text, area), " \n")
	if text == "" {
		return nil
	}
	var lines []fragment
	for paragraph := range strings.SplitSeq(text, "\n") {
		for hasMore := true; hasMore && !r.isOverLimit(); hasMore = paragraph != "" {
			var line string
			line, paragraph = breakLine(paragraph, area)
			lines = append(lines, r.layOutTextLine(line, area))
		}
	}
	// Neither the first nor the last line stands alone on a page.
	if len(lines) > 1 {
		lines[0].keepWithNext = true
		lines[len(lines)-2].keepWithNext = true
	}
	return lines
}

// layOutTruncatedText returns text as one line, shortened with an ellipsis if it is too wide.
func (r *renderer) layOutTruncatedText(text string, area frame) []fragment {
	text = strings.ReplaceAll(r.normalizeText(text, area), "\n", " ")
	if area.measureText(text) > area.width+widthTolerance {
		text, _ = breakLine(text, area.withExtent(area.x, area.width-area.measureText("…")))
		text += "…"
	}
	return []fragment{r.layOutTextLine(text, area)}
}

// layOutLabelledValue prints label at the left and value at the right, or nothing for an empty value.
func (r *renderer) layOutLabelledValue(label, value string, area frame) []fragment {
	if label == "" || value == "" {
		return r.layOutText(value, area)
	}
	availableWidth := area.width - labelGap
	labelWidth := min(area.measureText(label), max(availableWidth/2, availableWidth-area.measureText(value)))
	labelArea := area.withExtent(area.x, labelWidth).withAlign("")
	if area.color == design.ColorText && !area.isBold {
		labelArea.color = design.ColorMuted
	}
	valueArea := area.withExtent(area.x+labelWidth+labelGap, availableWidth-labelWidth).withAlign(design.AlignRight)
	return joinColumns([][]fragment{r.layOutText(label, labelArea), r.layOutText(value, valueArea)}, "")
}

func (r *renderer) normalizeText(text string, area frame) string {
	r.elementCount += len(text) / textBytesPerElement
	normalized, missing := fonts.GetTypeface(area.isBold).Normalize(text)
	for _, character := range missing[:min(len(missing), maxWarningCount)] {
		message := fmt.Sprintf("“%c” can’t be printed and appears as %c.", character, fonts.MissingGlyphMark)
		r.addWarning(area.blockID, drawing.WarningMissingGlyph, message)
	}
	return normalized
}

func (r *renderer) layOutTextLine(line string, area frame) fragment {
	runs := fonts.GetTypeface(area.isBold).SplitRuns(line)
	r.elementCount += max(len(runs), 1)
	lineWidth := 0.0
	for _, run := range runs {
		lineWidth += run.Width * area.fontSize
	}
	x, height := area.getAlignedX(lineWidth), area.getLineHeight()
	elements := make([]drawing.Element, len(runs))
	for index, run := range runs {
		elements[index] = drawing.Element{
			Kind: drawing.KindText, BlockID: area.blockID,
			X: x, Width: run.Width * area.fontSize, Height: height,
			Text: run.Text, Font: run.Font, FontSize: roundLength(area.fontSize), Fill: area.color,
			Baseline: roundLength(height/2 + halfCapHeight*area.fontSize),
		}
		x += elements[index].Width
	}
	return fragment{height: height, elements: elements}
}

// breakLine splits paragraph at the last space or hyphen that fits area, or else inside a word.
// It consumes at least one character.
func breakLine(paragraph string, area frame) (line, remainder string) {
	typeface := fonts.GetTypeface(area.isBold)
	width, breakIndex := 0.0, 0
	for index, character := range paragraph {
		width += typeface.MeasureRune(character) * area.fontSize
		if width > area.width+widthTolerance && character != ' ' && index > 0 {
			if breakIndex == 0 {
				breakIndex = index
			}
			return strings.TrimRight(paragraph[:breakIndex], " "), strings.TrimLeft(paragraph[breakIndex:], " ")
		}
		// A hyphen at the start of a word is a minus sign.
		isHyphen := character == '-' && index > 0 && paragraph[index-1] != ' '
		if character == ' ' || isHyphen {
			breakIndex = index + utf8.RuneLen(character)
		}
	}
	return strings.TrimRight(paragraph, " "), ""
}
