package csvtable

import (
	"strings"
	"unicode"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
)

const (
	groupLength        = 3
	currencyCodeLength = 3
	maxNumberLength    = 60
)

var symbolReplacer = strings.NewReplacer("\u00a0", " ", "\u202f", " ", "\u2009", " ", "’", "'", "−", "-", "–", "-")

// Number is the text of a number, read with each of the two decimal separators.
type Number struct {
	withPoint, withComma string
}

// ParseNumber accepts grouping, a currency sign or code, and a percent sign. It reports false if
// text is a number with neither decimal separator.
func ParseNumber(text string) (Number, bool) {
	if len(text) > maxNumberLength {
		return Number{}, false
	}
	sign, digits := splitSign(symbolReplacer.Replace(text))
	number := Number{withPoint: canonicalizeNumber(sign, digits, "."), withComma: canonicalizeNumber(sign, digits, ",")}
	return number, number != Number{}
}

// IsAmbiguous reports whether the value depends on the decimal separator, as that of 1,234 does.
func (n Number) IsAmbiguous() bool {
	return n.withPoint != "" && n.withComma != "" && n.withPoint != n.withComma
}

// GetDecimalSeparator returns the only separator with which the text is valid, or "" if both are.
func (n Number) GetDecimalSeparator() string {
	switch {
	case n.withComma == "":
		return "."
	case n.withPoint == "":
		return ","
	default:
		return ""
	}
}

// GetValue returns the value. decimalSeparator matters only for an ambiguous number.
func (n Number) GetValue(decimalSeparator string) decimal.Decimal {
	if n.withPoint == "" || (n.withComma != "" && decimalSeparator == ",") {
		return decimal.RequireFromString(n.withComma)
	}
	return decimal.RequireFromString(n.withPoint)
}

// splitSign also reads the accounting forms (5) and 5-, and the German 5,- for 5,00.
func splitSign(text string) (sign, digits string) {
	text = trimUnit(text)
	switch {
	case strings.HasPrefix(text, "(") && strings.HasSuffix(text, ")"):
		return "-", trimUnit(text[1 : len(text)-1])
	case strings.HasPrefix(text, "-"):
		return "-", trimUnit(text[1:])
	case strings.HasSuffix(text, ",-") || strings.HasSuffix(text, ".-"):
		return "", text[:len(text)-1] + "00"
	case strings.HasSuffix(text, "-"):
		return "-", trimUnit(text[:len(text)-1])
	default:
		return "", trimUnit(strings.TrimPrefix(text, "+"))
	}
}

func trimUnit(text string) string {
	if len(text) > currencyCodeLength {
		if isCurrencyCode(text[:currencyCodeLength]) {
			text = text[currencyCodeLength:]
		} else if codeIndex := len(text) - currencyCodeLength; isCurrencyCode(text[codeIndex:]) {
			text = text[:codeIndex]
		}
	}
	return strings.TrimFunc(text, func(character rune) bool {
		return character == ' ' || character == '%' || unicode.Is(unicode.Sc, character)
	})
}

func isCurrencyCode(text string) bool {
	_, err := currency.ParseISO(text)
	return err == nil
}

// canonicalizeNumber returns the form -1234.5, or "" if digits is invalid with decimalSeparator.
func canonicalizeNumber(sign, digits, decimalSeparator string) string {
	integer, fraction, hasFraction := strings.Cut(digits, decimalSeparator)
	if hasFraction {
		if !isDigits(fraction) {
			return ""
		}
		fraction = "." + fraction
		if integer == "" {
			integer = "0"
		}
	}
	if integer = removeGrouping(integer); !isDigits(integer) {
		return ""
	}
	return sign + integer + fraction
}

// removeGrouping returns "" unless the groups are those of 1,234,567 or of the Indian 12,34,567.
func removeGrouping(integer string) string {
	separatorIndex := strings.IndexAny(integer, ".,' ")
	if separatorIndex < 0 {
		return integer
	}
	groups := strings.Split(integer, integer[separatorIndex:separatorIndex+1])
	lastIndex := len(groups) - 1
	if separatorIndex == 0 || separatorIndex > groupLength || integer[0] == '0' || len(groups[lastIndex]) != groupLength {
		return ""
	}
	for _, group := range groups[1:lastIndex] {
		if len(group) != groupLength && len(group) != groupLength-1 {
			return ""
		}
	}
	return strings.Join(groups, "")
}

func isDigits(text string) bool { return text != "" && strings.Trim(text, "0123456789") == "" }
