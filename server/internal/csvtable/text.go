package csvtable

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html/charset"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"corbel/server/internal/apperror"
)

// charsetSampleBytes is the length that charset.DetermineEncoding examines.
const charsetSampleBytes = 1024

var lineBreakReplacer = strings.NewReplacer("\r\r\n", "\n", "\r\n", "\n", "\r", "\n")

// decodeText returns content as UTF-8 with LF line breaks.
func decodeText(content []byte) (string, error) {
	// The sample starts at the first byte that differs between the encodings. DetermineEncoding
	// ignores its last character, hence the line break.
	start := max(0, slices.IndexFunc(content, func(value byte) bool { return value >= utf8.RuneSelf }))
	sample := slices.Concat(content[start:min(len(content), start+charsetSampleBytes)], []byte("\n"))
	encoding, _, _ := charset.DetermineEncoding(sample, "text/csv")
	decoded, _, err := transform.Bytes(unicode.BOMOverride(encoding.NewDecoder()), content)
	if err != nil {
		return "", fmt.Errorf("decode CSV of %d bytes: %w", len(content), err)
	}
	isPlainText := strings.HasPrefix(http.DetectContentType(decoded), "text/plain") && bytes.IndexByte(decoded, 0) < 0
	if !isPlainText || json.Valid(decoded) {
		return "", apperror.NewInvalidField("file", "This isn't a CSV file. In your spreadsheet, choose Save As and then “CSV UTF-8”.")
	}
	return lineBreakReplacer.Replace(strings.ToValidUTF8(string(decoded), string(utf8.RuneError))), nil
}
