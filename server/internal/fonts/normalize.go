package fonts

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// MissingGlyphMark prints in place of a character that neither font has.
const MissingGlyphMark = '□'

// Normalize returns text with only line feeds and characters that the typeface prints, and the
// characters that it replaced with MissingGlyphMark.
func (t *Typeface) Normalize(text string) (normalized string, missing []rune) {
	text = norm.NFC.String(strings.ReplaceAll(text, "\r\n", "\n"))
	normalized = strings.Map(func(character rune) rune {
		character = substituteRune(character)
		switch {
		case character == '\n', character >= ' ' && character <= '~':
			return character
		case unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
			return -1
		case t.selectFont(character).hasGlyph(character):
			return character
		case unicode.IsSpace(character):
			return ' '
		default:
			missing = append(missing, character)
			return MissingGlyphMark
		}
	}, text)
	return normalized, missing
}

func substituteRune(character rune) rune {
	switch character {
	case '\r', '\u2028', '\u2029':
		return '\n'
	case '\t':
		return ' '
	case '\u202f':
		return '\u00a0'
	case '\u2011':
		return '-'
	case '⌀':
		return '∅'
	default:
		return character
	}
}
