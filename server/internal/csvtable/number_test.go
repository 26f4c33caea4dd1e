package csvtable_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/csvtable"
)

func TestParseNumberReadsUnambiguousSpellings(t *testing.T) {
	for text, expected := range map[string]string{
		"12": "12", "12.5": "12.5", "12,50": "12.5", ".5": "0.5", "0,125": "0.125", "1234,567": "1234.567",
		"1,234.50": "1234.5", "1.234,50": "1234.5", "1\u00a0234,50": "1234.5", "1’234.50": "1234.5", "1.234.567": "1234567",
		"$1,234.50": "1234.5", "12,50 €": "12.5", "EUR 12,50": "12.5", "19 %": "19", "12,-": "12",
		"-£5.00": "-5", "(5.00)": "-5", "5,00-": "-5", "−5": "-5",
	} {
		number, isNumber := csvtable.ParseNumber(text)

		require.True(t, isNumber, text)
		assert.False(t, number.IsAmbiguous(), text)
		assert.Equal(t, expected, number.GetValue("").String(), text)
	}
}

func TestAmbiguousNumberFollowsTheGivenSeparator(t *testing.T) {
	number, _ := csvtable.ParseNumber("1,234")

	assert.True(t, number.IsAmbiguous())
	assert.Equal(t, []string{"1234", "1.234"}, []string{number.GetValue(".").String(), number.GetValue(",").String()})
}

func TestParseNumberRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "-", "€", "on request", "1.2.3", "01.02.2027", "12 5", "5-10", "1e999999", "12 kg"} {
		_, isNumber := csvtable.ParseNumber(text)

		assert.False(t, isNumber, text)
	}
}

func FuzzParseNumber(f *testing.F) {
	f.Add("(EUR 1.234,50)")
	f.Add("1,234")
	f.Fuzz(func(t *testing.T, text string) {
		if number, isNumber := csvtable.ParseNumber(text); isNumber {
			require.Equal(t, number.IsAmbiguous(), !number.GetValue(".").Equal(number.GetValue(",")))
		}
	})
}
