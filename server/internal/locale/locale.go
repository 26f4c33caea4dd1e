// Package locale formats numbers, amounts and dates for the locales en-* and de-*.
package locale

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"corbel/server/internal/printable"
)

const (
	noBreakSpace      = "\u00a0"
	minusSign         = "−"
	maxFractionDigits = 4
)

// Locale holds the language and the formats of a company.
type Locale struct {
	isGerman bool
	region   string
	// country selects the legal terms. It is the region unless WithCountry sets it.
	country          string
	groupSeparator   string
	decimalSeparator string
	// upperGroupSize is the size of the digit groups above the thousands: 2 in India, otherwise 3.
	upperGroupSize int
	currencySymbol string
}

// New returns the locale of tag, such as de-AT, with amounts in the ISO 4217 currencyCode.
func New(tag, currencyCode string) Locale {
	languageCode, region, _ := strings.Cut(tag, "-")
	if languageCode != "de" {
		languageCode = "en"
	}
	printer := message.NewPrinter(language.Make(languageCode + "-" + region))
	// x/text formats only binary floats, so exact decimals take their symbols from a sample.
	sample := printer.Sprint(number.Decimal(1234567.5))
	separators := strings.FieldsFunc(sample, unicode.IsDigit)
	currencySymbol := currencyCode
	if unit, err := currency.ParseISO(currencyCode); err == nil {
		currencySymbol = printer.Sprint(currency.Symbol(unit))
	}
	return Locale{
		isGerman:         languageCode == "de",
		region:           region,
		country:          region,
		groupSeparator:   separators[0],
		decimalSeparator: separators[len(separators)-1],
		upperGroupSize:   len(strings.Split(sample, separators[0])[1]),
		currencySymbol:   currencySymbol,
	}
}

// Translate returns the argument that is in the language of the locale.
func (l Locale) Translate(english, german string) string {
	if !l.isGerman {
		return english
	}
	if l.isInRegion("CH", "LI") {
		return strings.ReplaceAll(german, "ß", "ss")
	}
	return german
}

// UsesLetterPaper reports whether the region prints on US Letter instead of A4.
func (l Locale) UsesLetterPaper() bool { return l.isInRegion("US", "CA") }

// FormatCountry returns the name of the country with the ISO 3166-1 code.
func (l Locale) FormatCountry(code string) string {
	region, err := language.ParseRegion(code)
	if err != nil {
		return code
	}
	if l.isGerman {
		return display.German.Regions().Name(region)
	}
	return display.English.Regions().Name(region)
}

// FormatValue formats value according to its kind.
func (l Locale) FormatValue(value printable.Value) string {
	switch value.Kind {
	case printable.KindMoney:
		return l.FormatMoney(value.Number)
	case printable.KindNumber:
		return l.FormatQuantity(value.Number, value.Text)
	case printable.KindPercent:
		return l.FormatPercent(value.Number)
	case printable.KindDate:
		return l.FormatDate(value.Date)
	case printable.KindBoolean:
		if value.Boolean {
			return l.Translate("Yes", "Ja")
		}
		return l.Translate("No", "Nein")
	default:
		return value.Text
	}
}

// FormatMoney formats amount with two fraction digits, or up to four if a unit price has them.
func (l Locale) FormatMoney(amount decimal.Decimal) string {
	sign, digits := l.formatDigits(amount, 2)
	lastCharacter, _ := utf8.DecodeLastRuneInString(l.currencySymbol)
	switch {
	case l.isGerman && !l.isInRegion("AT", "CH", "LI"):
		return sign + digits + noBreakSpace + l.currencySymbol
	case l.isGerman || unicode.IsLetter(lastCharacter):
		return sign + l.currencySymbol + noBreakSpace + digits
	default:
		return sign + l.currencySymbol + digits
	}
}

// FormatQuantity formats quantity with up to four fraction digits, followed by unit if it is set.
func (l Locale) FormatQuantity(quantity decimal.Decimal, unit string) string {
	sign, digits := l.formatDigits(quantity, 0)
	if unit == "" {
		return sign + digits
	}
	return sign + digits + noBreakSpace + unit
}

// FormatPercent formats percentage, where 19 means 19%.
func (l Locale) FormatPercent(percentage decimal.Decimal) string {
	return l.FormatQuantity(percentage, "") + l.Translate("%", noBreakSpace+"%")
}

// FormatDuration formats minutes as hours and minutes, such as 7:30 h.
func (l Locale) FormatDuration(minutes int) string {
	return fmt.Sprintf("%d:%02d%sh", minutes/60, minutes%60, noBreakSpace)
}

func (l Locale) formatDigits(value decimal.Decimal, minFractionDigits int) (sign, digits string) {
	if value.Exponent() < -maxFractionDigits {
		value = value.Round(maxFractionDigits)
	}
	text, isNegative := strings.CutPrefix(value.String(), "-")
	if isNegative {
		sign = minusSign
	}
	integer, fraction, _ := strings.Cut(text, ".")
	for index := len(integer) - 3; index > 0; index -= l.upperGroupSize {
		integer = integer[:index] + l.groupSeparator + integer[index:]
	}
	fraction += strings.Repeat("0", max(0, minFractionDigits-len(fraction)))
	if fraction == "" {
		return sign, integer
	}
	return sign, integer + l.decimalSeparator + fraction
}

func (l Locale) isInRegion(regions ...string) bool { return slices.Contains(regions, l.region) }
