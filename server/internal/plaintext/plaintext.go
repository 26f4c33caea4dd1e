// Package plaintext joins and shortens strings.
package plaintext

import (
	"slices"
	"strings"
)

// RemoveEmpty returns the texts that are not empty. It modifies a slice that is passed as texts.
func RemoveEmpty(texts ...string) []string {
	return slices.DeleteFunc(texts, func(text string) bool { return text == "" })
}

// JoinNonEmpty joins the result of RemoveEmpty with separator.
func JoinNonEmpty(separator string, parts ...string) string {
	return strings.Join(RemoveEmpty(parts...), separator)
}

// JoinDetails joins the parts of a one-line description.
func JoinDetails(parts ...string) string {
	return JoinNonEmpty(" · ", parts...)
}

// Truncate returns the first maxLength characters of text.
func Truncate(text string, maxLength int) string {
	characterCount := 0
	for offset := range text {
		if characterCount == maxLength {
			return text[:offset]
		}
		characterCount++
	}
	return text
}
