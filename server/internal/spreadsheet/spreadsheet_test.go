package spreadsheet_test

import (
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/civil"
	"corbel/server/internal/locale"
	"corbel/server/internal/spreadsheet"
)

const byteOrderMark = "\ufeff"

func formatRow(t *testing.T, localeTag string, cells ...spreadsheet.Cell) string {
	t.Helper()
	var output strings.Builder
	writer := spreadsheet.NewWriter(&output, locale.New(localeTag, "EUR"))
	writer.WriteRow(cells...)
	require.NoError(t, writer.Flush())
	return output.String()
}

func TestWriterUsesSeparatorsOfLocale(t *testing.T) {
	for localeTag, expected := range map[string]string{
		"en-GB": "\"Müller, Jo\",-1234.50,2027-01-04\n",
		"de-DE": "Müller, Jo;-1234,50;2027-01-04\n",
		"de-CH": "Müller, Jo;-1234.50;2027-01-04\n",
	} {
		t.Run(localeTag, func(t *testing.T) {
			actual := formatRow(t, localeTag,
				spreadsheet.Text("Müller, Jo"), spreadsheet.Amount(decimal.RequireFromString("-1234.5")), spreadsheet.Date(civil.NewDate(2027, 1, 4)))

			assert.Equal(t, byteOrderMark+expected, actual)
		})
	}
}

func TestWriterKeepsMultibyteTextLongerThanItsBuffer(t *testing.T) {
	text := strings.Repeat("€", 10_000)

	assert.Equal(t, byteOrderMark+text+"\n", formatRow(t, "en-GB", spreadsheet.Text(text)))
}

func TestTextEscapesFormulas(t *testing.T) {
	for _, formula := range []string{"=1+1", "+1", "-1", "@SUM(A1)", "\t=1", " =1"} {
		assert.Equal(t, byteOrderMark+"'"+formula+"\n", formatRow(t, "en-GB", spreadsheet.Text(formula)))
	}
}

func FuzzUnescapeTextInvertsEscapeText(f *testing.F) {
	for _, text := range []string{"", "plain", "=1", "'=1", "''=1", "'quoted'", "' =1", " '=1", "+49 30 1234", "'"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		assert.Equal(t, text, spreadsheet.UnescapeText(spreadsheet.EscapeText(text)))
	})
}
