package layout

import (
	"cmp"
	"encoding/hex"
	"fmt"
	"math"
	"strings"

	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
	"corbel/server/internal/fonts"
)

const (
	defaultFontSize = 9.5
	captionScale    = 0.85
	hairlineWidth   = 0.6
)

// frame is the horizontal extent and the text style in which a block is laid out.
type frame struct {
	blockID  string
	x        float64
	width    float64
	fontSize float64
	isBold   bool
	color    string
	align    string
}

func (f frame) enterBlock(block *design.Block) frame {
	style := block.Style
	f.blockID = block.ID
	f.fontSize = cmp.Or(style.FontSize, f.fontSize)
	f.color = cmp.Or(style.Color, f.color)
	f.align = cmp.Or(style.Align, f.align)
	if style.Weight != "" {
		f.isBold = style.Weight == design.WeightBold
	}
	if style.Width > 0 {
		return f.withMaxWidth(style.Width)
	}
	return f
}

// withMaxWidth narrows the frame to at most width, positioned according to its alignment.
func (f frame) withMaxWidth(width float64) frame {
	width = min(width, f.width)
	return f.withExtent(f.getAlignedX(width), width)
}

func (f frame) withExtent(x, width float64) frame {
	f.x, f.width = x, max(width, 1)
	return f
}

func (f frame) withInset(inset float64) frame { return f.withExtent(f.x+inset, f.width-2*inset) }

func (f frame) withAlign(align string) frame {
	f.align = align
	return f
}

func (f frame) withBoldText(color string, scale float64) frame {
	f.isBold, f.color, f.fontSize = true, color, f.fontSize*scale
	return f
}

func (f frame) withCaptionText() frame {
	f.isBold, f.color, f.fontSize = false, design.ColorMuted, f.fontSize*captionScale
	return f
}

func (f frame) getAlignedX(contentWidth float64) float64 {
	switch f.align {
	case design.AlignRight:
		return f.x + f.width - contentWidth
	case design.AlignCenter:
		return f.x + (f.width-contentWidth)/2
	default:
		return f.x
	}
}

func (f frame) getLineHeight() float64 { return f.fontSize*1.2 + 2.5 }

func (f frame) measureText(text string) float64 {
	typeface := fonts.GetTypeface(f.isBold)
	normalized, _ := typeface.Normalize(text)
	return typeface.MeasureText(normalized) * f.fontSize
}

// newRect returns a filled rectangle as wide as the frame.
func (f frame) newRect(y, height float64, fill string) drawing.Element {
	return drawing.Element{Kind: drawing.KindRect, BlockID: f.blockID, X: f.x, Y: y, Width: f.width, Height: height, Fill: fill}
}

// newPath returns an unpainted path through points, of which there is at least one.
func (f frame) newPath(points [][2]float64) drawing.Element {
	origin, size := measureBounds(points)
	relativePoints := make([][2]float64, len(points))
	for index, point := range points {
		relativePoints[index] = [2]float64{roundLength(point[0] - origin[0]), roundLength(point[1] - origin[1])}
	}
	return drawing.Element{
		Kind: drawing.KindPath, BlockID: f.blockID,
		X: origin[0], Y: origin[1], Width: size[0], Height: size[1], Points: relativePoints,
	}
}

func measureBounds(points [][2]float64) (origin, size [2]float64) {
	left, top, right, bottom := points[0][0], points[0][1], points[0][0], points[0][1]
	for _, point := range points {
		left, right = min(left, point[0]), max(right, point[0])
		top, bottom = min(top, point[1]), max(bottom, point[1])
	}
	return [2]float64{left, top}, [2]float64{right - left, bottom - top}
}

// roundLength rounds to the two fraction digits that the PDF stores.
func roundLength(length float64) float64 { return math.Round(length*100) / 100 }

// tintColor returns color as it appears on white paper at opacity.
func tintColor(color string, opacity float64) string {
	channels := decodeColor(color)
	for index, channel := range channels {
		channels[index] = byte(255 - math.Round(float64(255-channel)*opacity))
	}
	return fmt.Sprintf("#%X", channels)
}

// getContrastColor returns a text color that is readable on background.
func getContrastColor(background string) string {
	channels := decodeColor(background)
	if 0.299*float64(channels[0])+0.587*float64(channels[1])+0.114*float64(channels[2]) > 140 {
		return design.ColorText
	}
	return design.ColorPaper
}

func decodeColor(color string) (channels [3]byte) {
	if decoded, err := hex.DecodeString(strings.TrimPrefix(color, "#")); err == nil {
		copy(channels[:], decoded)
	}
	return channels
}
