package csvtable

import (
	"strings"
	"unicode"
)

const paddingMark = "'"

// EscapePadding encloses text in apostrophes if it has outer spaces, which Read would otherwise trim.
func EscapePadding(text string) string {
	if hasPadding(text) {
		return paddingMark + text + paddingMark
	}
	return text
}

func unescapePadding(cell string) string {
	text, hasPrefix := strings.CutPrefix(cell, paddingMark)
	text, hasSuffix := strings.CutSuffix(text, paddingMark)
	if hasPrefix && hasSuffix && hasPadding(text) {
		return text
	}
	return cell
}

// hasPadding also matches text that is already escaped, which makes escaping reversible.
func hasPadding(text string) bool {
	text = strings.Trim(text, paddingMark)
	return trimPadding(text) != text
}

func trimPadding(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || character == '\u200b' || character == '\ufeff'
	})
}
