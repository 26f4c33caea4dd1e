package masterdata

import (
	"cmp"
	"fmt"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/collection"
	"corbel/server/internal/csvtable"
	"corbel/server/internal/spreadsheet"
)

// The limits of the contract's schemas.
const (
	maxNameLength      = 200
	maxShortTextLength = 300
	maxLongTextLength  = 20000
	maxMapValueLength  = 2000
	maxMapSize         = 200
	maxDecimals        = 4
)

const (
	maxExcerptLength = 60
	listSeparator    = " | "
)

var (
	decimalLimit = decimal.New(1, 12)
	hundred      = decimal.NewFromInt(100)

	// A spreadsheet writes these in place of a failed formula or of a long number.
	formulaErrorPattern = regexp.MustCompile(`^#(N/A|NV|#{3,}|(REF|BEZUG|VALUE|WERT|DIV/0|NUM|ZAHL|NULL)!|NAME\?)$`)
	scientificPattern   = regexp.MustCompile(`^\d([.,]\d+)?E\+\d\d$`)

	booleanByWord = indexWords(map[bool]string{true: "yes y true 1 x ja j wahr", false: "no n false 0 nein falsch"})
)

// field is one property of a record of type R that a column can hold.
type field[R any] struct {
	key   string
	label string
	// aliases are normalized headers, separated by spaces, best match first. The label is one too.
	aliases      string
	isNumeric    bool
	isRepeatable bool
	// parse stores a cell, which is never empty.
	parse func(record R, input cell) error
	// format is nil for a field that exports omit.
	format func(record R) spreadsheet.Cell
}

// cell is a value with the settings of its column.
type cell struct {
	text             string
	header           string
	decimalSeparator string
}

// newRowError returns an error that skips one row.
func newRowError(format string, arguments ...any) error {
	return apperror.NewInvalid("invalid_row", fmt.Sprintf(format, arguments...))
}

func (c cell) buildError(problem string) error {
	return newRowError("“%s” in the column “%s” %s", formatExcerpt(c.text), formatExcerpt(c.header), problem)
}

func (c cell) parseText(maxLength int) (string, error) {
	if utf8.RuneCountInString(c.text) > maxLength {
		return "", c.buildError(fmt.Sprintf("has more than %d characters.", maxLength))
	}
	if formulaErrorPattern.MatchString(c.text) {
		return "", c.buildError("is a spreadsheet's error message.")
	}
	return c.text, nil
}

func (c cell) parseIdentifier(maxLength int) (string, error) {
	if scientificPattern.MatchString(c.text) {
		return "", c.buildError("lost digits in a spreadsheet. Format the column as text and save again.")
	}
	return c.parseText(maxLength)
}

func (c cell) parseDecimal() (decimal.Decimal, error) {
	number, isNumber := csvtable.ParseNumber(c.text)
	if !isNumber {
		return decimal.Zero, c.buildError("isn't a number.")
	}
	value := number.GetValue(c.decimalSeparator)
	if value.Exponent() < -maxDecimals {
		value = value.Round(maxDecimals)
	}
	if value.Abs().GreaterThanOrEqual(decimalLimit) {
		return decimal.Zero, c.buildError("has more than 12 digits.")
	}
	return value, nil
}

func (c cell) parsePercentage() (decimal.Decimal, error) {
	value, err := c.parseDecimal()
	if err == nil && (value.IsNegative() || value.GreaterThan(hundred)) {
		err = c.buildError("isn't a percentage from 0 to 100.")
	}
	return value, err
}

// parseChoice looks the cell up in valueByWord. expectedWords completes the error message.
func parseChoice[V any](input cell, valueByWord map[string]V, expectedWords string) (V, error) {
	value, isFound := valueByWord[normalizeWord(input.text)]
	if !isFound {
		return value, input.buildError("isn't " + expectedWords + ".")
	}
	return value, nil
}

// setMapEntry stores the cell under key in a contact's attributes or a product's technical data.
func setMapEntry(entries *map[string]string, key string, input cell) (err error) {
	if utf8.RuneCountInString(key) > maxShortTextLength {
		return newRowError("The name “%s” has more than %d characters.", formatExcerpt(key), maxShortTextLength)
	}
	if *entries == nil {
		*entries = map[string]string{}
	}
	(*entries)[key], err = input.parseText(maxMapValueLength)
	if len(*entries) > maxMapSize {
		return newRowError("This row has more than %d extra values.", maxMapSize)
	}
	return err
}

func formatText(text string) spreadsheet.Cell { return spreadsheet.Text(csvtable.EscapePadding(text)) }

func buildTextField[R any](key, label, aliases string, maxLength int, getTarget func(R) *string) field[R] {
	return field[R]{
		key: key, label: label, aliases: aliases,
		parse: func(record R, input cell) (err error) {
			*getTarget(record), err = input.parseText(maxLength)
			return err
		},
		format: func(record R) spreadsheet.Cell { return formatText(*getTarget(record)) },
	}
}

func buildArchivedField[R any](getTarget func(R) *bool) field[R] {
	return field[R]{
		key: "isArchived", label: "Archived", aliases: "archiviert",
		parse: func(record R, input cell) (err error) {
			*getTarget(record), err = parseChoice(input, booleanByWord, "yes or no")
			return err
		},
		format: func(record R) spreadsheet.Cell {
			if *getTarget(record) {
				return spreadsheet.Text("yes")
			}
			return spreadsheet.Cell{}
		},
	}
}

// normalizeWord keeps the letters and digits of text, without case and accents.
func normalizeWord(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, collection.FoldText(text))
}

// normalizeName returns the form in which two names are compared.
func normalizeName(name string) string {
	return strings.ToLower(strings.Join(strings.Fields(name), " "))
}

// indexWords inverts a map from values to their space-separated spellings.
func indexWords[V comparable](wordsByValue map[V]string) map[string]V {
	valueByWord := map[string]V{}
	for value, words := range wordsByValue {
		for word := range strings.FieldsSeq(words) {
			valueByWord[word] = value
		}
	}
	return valueByWord
}

func formatExcerpt(text string) string {
	if utf8.RuneCountInString(text) <= maxExcerptLength {
		return text
	}
	return fmt.Sprintf("%.*s…", maxExcerptLength, text)
}

// trimKeyPrefix returns the map key of a column that an export headed with prefix.
func trimKeyPrefix(header, prefix string) string {
	return cmp.Or(strings.TrimPrefix(header, prefix), header)
}
