package masterdata

import (
	"cmp"
	"fmt"
	"slices"

	"corbel/server/api"
	"corbel/server/internal/csvtable"
)

const sampleCount = 3

// column is a column of a file with its mapping.
type column struct {
	api.ImportColumn
	index     int
	hasHeader bool
	// inferredSeparator is the decimal separator that other values of the file determine.
	inferredSeparator  string
	ambiguousRowNumber int
}

func sampleColumns(table *csvtable.Table) []*column {
	columns := make([]*column, len(table.Headers))
	countByHeader := map[string]int{}
	for index, header := range table.Headers {
		description := api.ImportColumn{Header: cmp.Or(header, fmt.Sprintf("Column %d", index+1)), Samples: []string{}}
		// Headers become map keys, so a repeated one is numbered.
		if countByHeader[description.Header]++; countByHeader[description.Header] > 1 {
			description.Header += fmt.Sprintf(" (%d)", countByHeader[description.Header])
		}
		columns[index] = &column{ImportColumn: description, index: index, hasHeader: header != ""}
	}
	for row := range table.IterateRows() {
		for index, text := range row.Cells[:min(len(row.Cells), len(columns))] {
			samples := &columns[index].Samples
			if len(*samples) < sampleCount && text != "" && !slices.Contains(*samples, formatExcerpt(text)) {
				*samples = append(*samples, formatExcerpt(text))
			}
		}
	}
	return columns
}

func findColumn(columns []*column, fieldKeys ...string) *column {
	index := slices.IndexFunc(columns, func(candidate *column) bool { return slices.Contains(fieldKeys, candidate.Field) })
	if index < 0 {
		return nil
	}
	return columns[index]
}

// remapUnknownChoices moves a column such as "Type" to fallbackKey if none of its samples is in valueByWord.
func remapUnknownChoices[V any](columns []*column, fieldKey string, valueByWord map[string]V, fallbackKey string) {
	isKnown := func(sample string) bool {
		_, isFound := valueByWord[normalizeWord(roleSeparatorPattern.Split(sample, 2)[0])]
		return isFound
	}
	if candidate := findColumn(columns, fieldKey); candidate != nil && !slices.ContainsFunc(candidate.Samples, isKnown) {
		candidate.Field = fallbackKey
	}
}

// separatorSet holds the decimal separators that values have shown.
type separatorSet map[string]bool

// getOnlySeparator returns "" if the values show no separator, or both.
func (s separatorSet) getOnlySeparator() string {
	if s["."] == s[","] {
		return ""
	}
	if s["."] {
		return "."
	}
	return ","
}

// inferDecimalSeparators decides each ambiguous value by its column's other values, else by those
// of all numericColumns. It sets AmbiguousValue where neither decides.
func inferDecimalSeparators(table *csvtable.Table, numericColumns []*column) {
	fileSeparators, columnSeparators := separatorSet{}, make([]separatorSet, len(numericColumns))
	for index := range columnSeparators {
		columnSeparators[index] = separatorSet{}
	}
	for row := range table.IterateRows() {
		for index, current := range numericColumns {
			text := row.GetCell(current.index)
			number, isNumber := csvtable.ParseNumber(text)
			if !isNumber || row.Problem != "" {
				continue
			}
			if separator := number.GetDecimalSeparator(); separator != "" {
				columnSeparators[index][separator], fileSeparators[separator] = true, true
			} else if number.IsAmbiguous() && current.AmbiguousValue == "" {
				current.AmbiguousValue, current.ambiguousRowNumber = text, row.Number
			}
		}
	}
	for index, current := range numericColumns {
		current.inferredSeparator = cmp.Or(columnSeparators[index].getOnlySeparator(), fileSeparators.getOnlySeparator())
		if current.inferredSeparator != "" {
			current.AmbiguousValue = ""
		}
	}
}
