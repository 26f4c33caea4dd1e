// Package fonts holds the fonts of printed pages and measures text in them. The app bundles the
// same files under the same PostScript names.
package fonts

import (
	_ "embed"
	"fmt"
	"sync"

	"golang.org/x/image/font"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
)

// codePointCount is the size of the Basic Multilingual Plane, which contains all that the fonts cover.
const codePointCount = 0x10000

const missingAdvance = -1

var (
	//go:embed Manrope-Regular.ttf
	manropeRegular []byte
	//go:embed Manrope-Bold.ttf
	manropeBold []byte
	//go:embed Montserrat-Regular.ttf
	montserratRegular []byte
	//go:embed Montserrat-Bold.ttf
	montserratBold []byte
)

// Files maps each PostScript name to its TrueType file.
var Files = map[string][]byte{
	"Manrope-Regular":    manropeRegular,
	"Manrope-Bold":       manropeBold,
	"Montserrat-Regular": montserratRegular,
	"Montserrat-Bold":    montserratBold,
}

var (
	loadRegular = sync.OnceValue(func() *Typeface { return newTypeface("Regular") })
	loadBold    = sync.OnceValue(func() *Typeface { return newTypeface("Bold") })
)

// Typeface is one weight of Manrope, with Montserrat for the characters that Manrope lacks.
type Typeface struct {
	primary  metrics
	fallback metrics
}

// Run is a part of a text that one font prints. Width is in ems.
type Run struct {
	Font  string
	Text  string
	Width float64
}

// GetTypeface returns the regular or the bold typeface.
func GetTypeface(isBold bool) *Typeface {
	if isBold {
		return loadBold()
	}
	return loadRegular()
}

// MeasureRune returns the advance of character in ems, or zero if neither font has it.
func (t *Typeface) MeasureRune(character rune) float64 {
	selected := t.selectFont(character)
	if !selected.hasGlyph(character) {
		return 0
	}
	return float64(selected.advances[character]) / 1000
}

// MeasureText returns the width of text in ems.
func (t *Typeface) MeasureText(text string) float64 {
	width := 0.0
	for _, character := range text {
		width += t.MeasureRune(character)
	}
	return width
}

// SplitRuns splits normalized text wherever the font changes.
func (t *Typeface) SplitRuns(text string) []Run {
	var runs []Run
	startIndex := 0
	for index, character := range text {
		name := t.selectFont(character).name
		if len(runs) == 0 || runs[len(runs)-1].Font != name {
			if len(runs) > 0 {
				runs[len(runs)-1].Text = text[startIndex:index]
			}
			runs = append(runs, Run{Font: name, Text: text[index:]})
			startIndex = index
		}
		runs[len(runs)-1].Width += t.MeasureRune(character)
	}
	return runs
}

func (t *Typeface) selectFont(character rune) *metrics {
	if t.primary.hasGlyph(character) {
		return &t.primary
	}
	return &t.fallback
}

func newTypeface(weight string) *Typeface {
	return &Typeface{mustParseMetrics("Manrope-" + weight), mustParseMetrics("Montserrat-" + weight)}
}

type metrics struct {
	name string
	// advances is indexed by code point. Its unit is a thousandth of an em, truncated as in the PDF.
	advances []int16
}

func (m *metrics) hasGlyph(character rune) bool {
	return character < codePointCount && m.advances[character] != missingAdvance
}

func mustParseMetrics(name string) metrics {
	parsed, err := sfnt.Parse(Files[name])
	if err != nil {
		panic(fmt.Errorf("parse embedded font %s: %w", name, err))
	}
	var buffer sfnt.Buffer
	advances := make([]int16, codePointCount)
	for character := range rune(codePointCount) {
		advances[character] = missingAdvance
		glyphIndex, err := parsed.GlyphIndex(&buffer, character)
		if err != nil || glyphIndex == 0 {
			continue
		}
		advance, err := parsed.GlyphAdvance(&buffer, glyphIndex, fixed.I(1000), font.HintingNone)
		if err == nil {
			advances[character] = int16(advance.Floor()) //nolint:gosec // No glyph is 32 ems wide.
		}
	}
	return metrics{name, advances}
}
