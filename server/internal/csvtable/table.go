// Package csvtable reads CSV files as people save them: in several encodings, with any common
// delimiter, and with titles and empty rows around the data.
package csvtable

import (
	"fmt"
	"iter"
	"slices"
	"strings"
	"unicode"

	"corbel/server/internal/apperror"
)

const (
	maxRowCount    = 200_000
	maxColumnCount = 2000
	maxLineBytes   = 2 << 20
	// The header is searched within these limits.
	headerSearchRows  = 50
	headerSearchBytes = 1 << 20
)

var delimiters = []rune{',', ';', '\t', '|'}

// Table is a CSV file. It parses its rows on each iteration instead of holding them.
type Table struct {
	// Headers has one entry for each column.
	Headers []string
	// LastRowNumber is the number of the last data row.
	LastRowNumber int
	// HasFootnote reports whether the last row is a single cell below an empty row.
	HasFootnote bool

	text         string
	delimiter    rune
	firstDataRow int
}

// Options describes the header of a file.
type Options struct {
	// IsKnownHeader reports whether a cell names a field. The row with the most such cells is the header.
	IsKnownHeader func(cell string) bool
	// IsHeaderless treats the row that looks most like a header as the first data row.
	IsHeaderless bool
}

// Read locates the delimiter and the header of content, and checks the limits.
func Read(content []byte, options Options) (*Table, error) {
	text, err := decodeText(content)
	if err != nil {
		return nil, err
	}
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return nil, apperror.NewTooLarge("A row of this file is too long. The limit is 2 MB.")
		}
	}
	header := findHeader(text[:min(len(text), headerSearchBytes)], options.IsKnownHeader)
	table := &Table{Headers: header.row.Cells, text: text, delimiter: header.delimiter, firstDataRow: header.row.Number + 1}
	if options.IsHeaderless {
		table.Headers, table.firstDataRow = nil, header.row.Number
	}
	rowCount, columnCount := 0, len(table.Headers)
	for row := range table.IterateRows() {
		if rowCount++; rowCount > maxRowCount {
			return nil, apperror.NewTooLarge("This file has too many rows. The limit is 200,000, so split it into several files.")
		}
		if len(row.Cells) > maxColumnCount || columnCount > maxColumnCount {
			return nil, apperror.NewTooLarge("This file has too many columns. The limit is 2,000.")
		}
		table.HasFootnote = rowCount > 1 && columnCount > 2 && len(row.Cells) == 1 && row.Number > table.LastRowNumber+1
		table.LastRowNumber = row.Number
		if options.IsHeaderless {
			columnCount = max(columnCount, len(row.Cells))
		}
	}
	if columnCount == 0 || strings.Trim(text, string(delimiters)+" \n") == "" {
		return nil, apperror.NewInvalidField("file", "This file is empty.")
	}
	table.Headers = append(table.Headers, make([]string, columnCount-len(table.Headers))...)
	return table, nil
}

// IterateRows yields the data rows.
func (t *Table) IterateRows() iter.Seq[Row] {
	return func(yield func(Row) bool) {
		for row := range parseRows(t.text, t.delimiter) {
			if row.Number < t.firstDataRow || t.isDecoration(row) {
				continue
			}
			if len(row.Cells) > len(t.Headers) {
				row.Problem = fmt.Sprintf("This row has %d cells, but there are %d headings. A value that contains the separator needs quotation marks.",
					len(row.Cells), len(t.Headers))
			}
			if !yield(row) {
				return
			}
		}
	}
}

// isDecoration reports whether row repeats the header or has only punctuation, such as a rule.
func (t *Table) isDecoration(row Row) bool {
	return row.Problem == "" && (slices.Equal(row.Cells, t.Headers) || !slices.ContainsFunc(row.Cells, hasLetterOrDigit))
}

func hasLetterOrDigit(cell string) bool {
	return strings.ContainsFunc(cell, func(character rune) bool { return unicode.IsLetter(character) || unicode.IsDigit(character) })
}

type headerCandidate struct {
	row        Row
	delimiter  rune
	knownCount int
	valueCount int
}

func findHeader(text string, isKnownHeader func(string) bool) headerCandidate {
	candidates := make([]headerCandidate, len(delimiters))
	for index, delimiter := range delimiters {
		candidates[index] = findHeaderForDelimiter(text, delimiter, isKnownHeader)
	}
	return slices.MaxFunc(candidates, func(a, b headerCandidate) int {
		return slices.Compare([]int{a.knownCount, a.valueCount}, []int{b.knownCount, b.valueCount})
	})
}

func findHeaderForDelimiter(text string, delimiter rune, isKnownHeader func(string) bool) headerCandidate {
	var candidates []headerCandidate
	best, maxValueCount := headerCandidate{delimiter: delimiter}, 0
	for row := range parseRows(text, delimiter) {
		candidate := headerCandidate{row, delimiter, row.countCells(isKnownHeader), row.countCells(hasValue)}
		maxValueCount = max(maxValueCount, candidate.valueCount)
		if candidate.knownCount > best.knownCount {
			best = candidate
		}
		if candidates = append(candidates, candidate); len(candidates) == headerSearchRows {
			break
		}
	}
	if best.knownCount >= 2 {
		return best
	}
	// One known word may be a title or a value, so the first row that fills half the columns wins.
	for _, candidate := range candidates {
		if 2*candidate.valueCount+candidate.knownCount > maxValueCount {
			return candidate
		}
	}
	return best
}
