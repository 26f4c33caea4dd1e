package locale_test

import (
	"strings"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"corbel/server/internal/civil"
	"corbel/server/internal/locale"
)

func TestFormatMoneyFollowsLocale(t *testing.T) {
	for _, testCase := range []struct{ tag, currency, amount, expected string }{
		{"en-IE", "EUR", "1234567.8", "€1,234,567.80"},
		{"en-GB", "GBP", "-5", "−£5.00"},
		{"en-US", "USD", "0.1255", "$0.1255"},
		{"en-AU", "AUD", "999", "$999.00"},
		{"en-GB", "CHF", "1000", "CHF 1,000.00"},
		{"en-IN", "INR", "1234567", "₹12,34,567.00"},
		{"de-DE", "EUR", "1190", "1.190,00 €"},
		{"de-AT", "EUR", "190.5", "€ 190,50"},
		{"de-CH", "CHF", "1190", "CHF 1’190.00"},
	} {
		t.Run(testCase.expected, func(t *testing.T) {
			actual := locale.New(testCase.tag, testCase.currency).FormatMoney(decimal.RequireFromString(testCase.amount))

			assert.Equal(t, testCase.expected, strings.ReplaceAll(actual, "\u00a0", " "))
		})
	}
}

func TestFormatPeriodOmitsSharedMonth(t *testing.T) {
	startDate := civil.NewDate(2026, time.December, 7)
	for _, testCase := range []struct {
		tag      string
		dayCount int
		expected string
	}{
		{"en-GB", 0, "7 Dec 2026"},
		{"en-GB", 11, "7–18 Dec 2026"},
		{"en-GB", 30, "7 Dec 2026 – 6 Jan 2027"},
		{"en-US", 11, "Dec 7–18, 2026"},
		{"de-DE", 11, "07.–18.12.2026"},
	} {
		t.Run(testCase.expected, func(t *testing.T) {
			actual := locale.New(testCase.tag, "EUR").FormatPeriod(startDate, startDate.AddDays(testCase.dayCount))

			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestEveryRegionFormatsNumbers(t *testing.T) {
	number := decimal.RequireFromString("1234.5")
	for _, language := range []string{"en-", "de-"} {
		for index := range rune(26 * 26) {
			tag := language + string([]rune{'A' + index/26, 'A' + index%26})

			assert.Regexp(t, `^1\D234[.,]5$`, locale.New(tag, "EUR").FormatQuantity(number, ""), tag)
		}
	}
}
