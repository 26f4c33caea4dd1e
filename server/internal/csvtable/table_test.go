package csvtable_test

import (
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"corbel/server/internal/csvtable"
)

var options = csvtable.Options{IsKnownHeader: func(cell string) bool { return cell == "Name" || cell == "Zip" }}

func readRows(t *testing.T, content string) []csvtable.Row {
	table, err := csvtable.Read([]byte(content), options)
	require.NoError(t, err)
	require.Equal(t, []string{"Name", "Zip"}, table.Headers)
	return slices.Collect(table.IterateRows())
}

func TestReadAcceptsEachWayToSaveAFile(t *testing.T) {
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("Name\tZip\r\nMüller\t01067\r\n")
	require.NoError(t, err)
	for name, content := range map[string]string{
		"comma":           "Name,Zip\nMüller,01067",
		"semicolon":       "Name;Zip\r\nMüller;01067\r\n",
		"carriage return": "Name,Zip\rMüller,01067\r",
		"byte order mark": "\ufeff\"Name\",Zip\nMüller,01067\n",
		"UTF-16":          utf16,
		"Windows-1252":    "Name,Zip\nM\xfcller,01067\n",
		"title rows":      "Customers, north, 2027;\n;\n\nName;Zip\nMüller;01067\n;\n",
		"separator line":  "sep=;\nName;Zip\nMüller;01067\n",
		"padding":         "Name , Zip,,\n Müller , \"01067\",,\n",
		"text formula":    "Name,Zip\nMüller,=\"01067\"\n",
		"rules":           "Name,Zip\n----,---\nMüller,01067\n```\n",
		"repeated header": "Name,Zip\nMüller,01067\nName,Zip\n",
	} {
		t.Run(name, func(t *testing.T) {
			rows := readRows(t, content)

			require.Len(t, rows, 1)
			assert.Equal(t, []string{"Müller", "01067"}, rows[0].Cells)
		})
	}
}

func TestReadDecodesFirstAccentInRow5000(t *testing.T) {
	for _, name := range []string{"Müller", "M\xfcller"} {
		rows := readRows(t, "Name,Zip\n"+strings.Repeat("Smith,1\n", 4999)+name+",2\n")

		assert.Equal(t, "Müller", rows[4999].Cells[0])
	}
}

func TestRowsAreNumberedAsInASpreadsheet(t *testing.T) {
	rows := readRows(t, "Title\n\nName,Zip\n\"Two\nlines\",1\n\nLast,2\n")

	assert.Equal(t, []int{4, 6}, []int{rows[0].Number, rows[1].Number})
}

func TestUnclosedQuoteAffectsOnlyItsRow(t *testing.T) {
	rows := readRows(t, "Name,Zip\n\"Open,1\nLast,3\n")

	assert.Contains(t, rows[0].Problem, "quotation mark")
	assert.Equal(t, []csvtable.Row{{Number: 3, Cells: []string{"Last", "3"}}}, rows[1:])
}

func TestUnquotedInchMarkIsText(t *testing.T) {
	assert.Equal(t, []string{`Pipe 1/2"`, "2"}, readRows(t, "Name,Zip\nPipe 1/2\",2\n")[0].Cells)
}

func TestRowWithSurplusCellsHasAProblem(t *testing.T) {
	assert.Contains(t, readRows(t, "Name,Zip\nSmith, John,1\n")[0].Problem, "3 cells")
}

func TestReadRejectsUnusableFiles(t *testing.T) {
	for content, expected := range map[string]string{
		"\n,,\n":                    "empty",
		"PK\x03\x04\x14\x00":        "isn't a CSV file",
		strings.Repeat("a,", 2<<20): "2 MB",
		"%PDF-1.7\n":                "isn't a CSV file",
		`[{"Name": "Smith"}]`:       "isn't a CSV file",
		"<?xml version='1.0'?>":     "isn't a CSV file",
		"Name,Zip\n" + strings.Repeat("a,1\n", 200_001): "200,000",
	} {
		_, err := csvtable.Read([]byte(content), options)

		assert.ErrorContains(t, err, expected)
	}
}

func FuzzRead(f *testing.F) {
	f.Add([]byte("Title\n\nName;Zip\n\"a\"\"b\";=\"01\"\n\"open;2\nM\xfcller;3"))
	f.Add([]byte("\xff\xfeN\x00\t\x00Z\x00\n\x00"))
	f.Fuzz(func(t *testing.T, content []byte) {
		table, err := csvtable.Read(content, options)
		if err != nil {
			return
		}
		previousNumber := 0
		for row := range table.IterateRows() {
			text := strings.Join(row.Cells, "")
			require.True(t, utf8.ValidString(text) && !strings.ContainsRune(text, 0))
			require.True(t, row.Problem != "" || len(row.Cells) <= len(table.Headers))
			require.Greater(t, row.Number, previousNumber)
			previousNumber = row.Number
		}
	})
}
