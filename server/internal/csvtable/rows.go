package csvtable

import (
	"encoding/csv"
	"errors"
	"io"
	"iter"
	"slices"
	"strings"
	"unicode/utf8"

	"corbel/server/internal/spreadsheet"
)

const (
	quoteProblem    = "A quotation mark in this row isn't closed, or has text after it."
	encodingProblem = "This row has damaged characters. Save the file as “CSV UTF-8”."
)

// Row is a row that has at least one value.
type Row struct {
	// Number counts from 1, as a spreadsheet does: empty rows count, line breaks in a cell don't.
	Number int
	Cells  []string
	// Problem says, in the users' words, why Cells is unreliable. It is empty for a valid row.
	Problem string
}

// GetCell returns the cell at columnIndex, or "" if the row is shorter.
func (r Row) GetCell(columnIndex int) string {
	if columnIndex >= len(r.Cells) {
		return ""
	}
	return r.Cells[columnIndex]
}

func (r Row) countCells(isMatch func(cell string) bool) int {
	matchCount := 0
	for _, cell := range r.Cells {
		if isMatch(cell) {
			matchCount++
		}
	}
	return matchCount
}

func hasValue(cell string) bool { return cell != "" }

func newReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = delimiter, -1, delimiter != '\t'
	return reader
}

// parseRows limits a syntax error to its first line, so that an unclosed quote consumes no other row.
func parseRows(text string, delimiter rune) iter.Seq[Row] {
	return func(yield func(Row) bool) {
		input, rowNumber := text, 0
		reader := newReader(input, delimiter)
		for {
			unread := input[reader.InputOffset():]
			rowText := strings.TrimLeft(unread, "\n")
			rowNumber += 1 + len(unread) - len(rowText)
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				return
			}
			if err != nil {
				var line string
				line, input, _ = strings.Cut(rowText, "\n")
				reader = newReader(input, delimiter)
				if errors.Is(err, csv.ErrBareQuote) {
					cells, err = parseWithBareQuotes(line, delimiter)
				}
			}
			row := buildRow(rowNumber, cells, err)
			if (len(row.Cells) > 0 || row.Problem != "") && !yield(row) {
				return
			}
		}
	}
}

// parseWithBareQuotes accepts an unquoted inch mark, as in `Pipe 1/2"`.
func parseWithBareQuotes(line string, delimiter rune) ([]string, error) {
	reader := newReader(line, delimiter)
	reader.LazyQuotes = true
	return reader.Read()
}

func buildRow(number int, cells []string, syntaxError error) Row {
	if syntaxError != nil {
		return Row{Number: number, Problem: quoteProblem}
	}
	row := Row{Number: number}
	for index := range cells {
		if cells[index] = normalizeCell(cells[index]); cells[index] != "" {
			row.Cells = cells[:index+1]
		}
	}
	if slices.ContainsFunc(row.Cells, func(cell string) bool { return strings.Contains(cell, string(utf8.RuneError)) }) {
		row.Problem = encodingProblem
	}
	return row
}

// normalizeCell removes padding and the two ways to mark a cell as text: ="007" and a leading apostrophe.
func normalizeCell(cell string) string {
	cell = trimPadding(cell)
	if literal, isFormula := strings.CutPrefix(cell, `="`); isFormula {
		if text, rest, isClosed := strings.Cut(literal, `"`); isClosed && rest == "" {
			return text
		}
	}
	if digits, isMarked := strings.CutPrefix(cell, "'"); isMarked && isDigits(digits) {
		return digits
	}
	if strings.HasPrefix(cell, "'") {
		return unescapePadding(spreadsheet.UnescapeText(cell))
	}
	return cell
}
