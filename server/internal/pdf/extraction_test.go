package pdf_test

import (
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

var (
	objectPattern       = regexp.MustCompile(`(?s)(\d+) 0 obj\n(.*?)endobj\n`)
	fontResourcePattern = regexp.MustCompile(`/(F\d+) (\d+) 0 R`)
	toUnicodePattern    = regexp.MustCompile(`/ToUnicode (\d+) 0 R`)
	glyphRangePattern   = regexp.MustCompile(`<(\w{4})><\w{4}><(\w{4})>`)
	contentsPattern     = regexp.MustCompile(`/Contents\s+(\d+) 0 R`)
	textPattern         = regexp.MustCompile(`(?s)/(F\d+) .*?\[<(\w*)>\] TJ`)
)

// extractText reads text as a PDF reader does: it maps the glyphs in each uncompressed
// content stream through the ToUnicode table of their font.
func extractText(t *testing.T, file []byte) string {
	t.Helper()
	content := string(file)
	objects := map[string]string{}
	for _, match := range objectPattern.FindAllStringSubmatch(content, -1) {
		objects[match[1]] = match[2]
	}
	charactersByFont := map[string]map[string]rune{}
	for _, match := range fontResourcePattern.FindAllStringSubmatch(content, -1) {
		charactersByFont[match[1]] = parseToUnicode(t, objects[toUnicodePattern.FindStringSubmatch(objects[match[2]])[1]])
	}
	var text strings.Builder
	for _, page := range contentsPattern.FindAllStringSubmatch(content, -1) {
		for _, match := range textPattern.FindAllStringSubmatch(objects[page[1]], -1) {
			for glyphs := match[2]; glyphs != ""; glyphs = glyphs[4:] {
				text.WriteRune(charactersByFont[match[1]][glyphs[:4]])
			}
		}
	}
	return text.String()
}

func parseToUnicode(t *testing.T, object string) map[string]rune {
	t.Helper()
	characters := map[string]rune{}
	for _, match := range glyphRangePattern.FindAllStringSubmatch(object, -1) {
		codePoint, err := strconv.ParseInt(match[2], 16, 32)
		require.NoError(t, err)
		characters[match[1]] = rune(codePoint)
	}
	return characters
}
