// Package spreadsheet writes CSV that opens correctly in a spreadsheet of a given locale, and in
// which no text is evaluated as a formula.
package spreadsheet

import (
	"encoding/csv"
	"fmt"
	"io"
	"regexp"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"
	"golang.org/x/text/encoding/unicode"

	"corbel/server/internal/civil"
	"corbel/server/internal/locale"
)

const escapePrefix = "'"

// formulaPattern also matches text that is already escaped, which makes escaping reversible.
var formulaPattern = regexp.MustCompile(`^['\s]*[=+\-@\t\r]`)

// Cell is one value of a row. The zero value is an empty cell.
type Cell struct {
	content  string
	isNumber bool
}

// Text returns a cell that is never a formula: text that could be one gets a leading apostrophe.
func Text(text string) Cell { return Cell{content: EscapeText(text)} }

// Number returns a cell with every significant fraction digit of number.
func Number(number decimal.Decimal) Cell { return Cell{content: number.String(), isNumber: true} }

// Amount returns a cell with two fraction digits.
func Amount(amount decimal.Decimal) Cell { return Cell{content: amount.StringFixed(2), isNumber: true} }

// Integer returns a cell with a whole number.
func Integer(number int) Cell { return Cell{content: strconv.Itoa(number)} }

// Date returns a cell in the form YYYY-MM-DD, which every locale parses. The zero date is empty.
func Date(date civil.Date) Cell {
	if date.IsZero() {
		return Cell{}
	}
	return Cell{content: date.String()}
}

// EscapeText prefixes an apostrophe to text that a spreadsheet could evaluate as a formula.
func EscapeText(text string) string {
	if formulaPattern.MatchString(text) {
		return escapePrefix + text
	}
	return text
}

// UnescapeText is the inverse of EscapeText. An importer applies it to every cell.
func UnescapeText(content string) string {
	if formulaPattern.MatchString(content) {
		return strings.TrimPrefix(content, escapePrefix)
	}
	return content
}

// Writer writes rows as UTF-8 with a byte order mark, without which Excel assumes a legacy encoding.
type Writer struct {
	csvWriter        *csv.Writer
	decimalSeparator string
}

// NewWriter returns a writer that uses the separators of format.
func NewWriter(output io.Writer, format locale.Locale) *Writer {
	csvWriter := csv.NewWriter(unicode.UTF8BOM.NewEncoder().Writer(output))
	csvWriter.Comma = format.ListSeparator()
	return &Writer{csvWriter: csvWriter, decimalSeparator: format.DecimalSeparator()}
}

// WriteHeader writes a row of text cells.
func (w *Writer) WriteHeader(labels ...string) {
	cells := make([]Cell, len(labels))
	for index, label := range labels {
		cells[index] = Text(label)
	}
	w.WriteRow(cells...)
}

// WriteRow writes one row. Flush reports a failure.
func (w *Writer) WriteRow(cells ...Cell) {
	record := make([]string, len(cells))
	for index, cell := range cells {
		record[index] = cell.content
		if cell.isNumber {
			record[index] = strings.Replace(cell.content, ".", w.decimalSeparator, 1)
		}
	}
	// csv.Writer retains its first write error, which Flush returns.
	_ = w.csvWriter.Write(record)
}

// Flush writes the buffered rows and returns the first error of any write.
func (w *Writer) Flush() error {
	w.csvWriter.Flush()
	if err := w.csvWriter.Error(); err != nil {
		return fmt.Errorf("write CSV: %w", err)
	}
	return nil
}
