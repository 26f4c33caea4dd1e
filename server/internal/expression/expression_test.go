package expression_test

import (
	"strings"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/civil"
	"corbel/server/internal/expression"
	"corbel/server/internal/locale"
	"corbel/server/internal/printable"
)

type mapScope map[string]printable.Value

func (s mapScope) LookupField(path string) (printable.Value, bool) {
	value, exists := s[path]
	return value, exists
}

var scope = mapScope{
	"grossTotal":   printable.Money(decimal.NewFromInt(1190)),
	"netTotal":     printable.Money(decimal.NewFromInt(1000)),
	"itemCount":    printable.Integer(0),
	"date":         printable.Date(civil.NewDate(2027, time.March, 15)),
	"subject":      printable.Text(""),
	"contact.name": printable.Text("Müller"),
}

func TestEvaluateReturnsValue(t *testing.T) {
	format := locale.New("en-IE", "EUR")
	for source, expected := range map[string]string{
		`grossTotal > 1000`:                          "Yes",
		`grossTotal > 1190`:                          "No",
		`grossTotal >= 1190.00`:                      "Yes",
		`0.1 + 0.2 == 0.3`:                           "Yes",
		`9007199254740993.01 - 9007199254740993`:     "0.01",
		`2 + 3 * (4 - 1)`:                            "11",
		`-grossTotal * 0.02`:                         "−€23.80",
		`grossTotal / netTotal`:                      "1.19",
		`contact.name == "Müller" and 1.5 > 1`:       "Yes",
		`not subject or false`:                       "Yes",
		`date < "2027-04-01"`:                        "Yes",
		`if(grossTotal > 1000, "large", "small")`:    "large",
		`IF(itemCount > 0, netTotal / itemCount, 0)`: "0",
		`itemCount > 0 and netTotal / itemCount > 5`: "No",
	} {
		t.Run(source, func(t *testing.T) {
			actual, err := expression.Evaluate(source, scope)

			require.NoError(t, err)
			assert.Equal(t, expected, format.FormatValue(actual))
		})
	}
}

func TestEvaluateRejectsNodesOutsideAllowlist(t *testing.T) {
	for _, source := range []string{
		`len(subject)`, `now()`, `contact.name.Upper()`, `1..1000000`, `[1, 2]`, `{a: 1}`, `2 ** 99`, `5 % 2`, `nil`,
		`subject matches "a"`, `subject[0]`, `let x = 1; x`, `1; 2`, `subject ?? "a"`, `true ? 1 : 2`, `if(true, 1, now())`,
	} {
		t.Run(source, func(t *testing.T) {
			_, err := expression.Evaluate(source, scope)

			assert.ErrorContains(t, err, "can only use")
		})
	}
}

func TestEvaluateExplainsInvalidExpression(t *testing.T) {
	for name, testCase := range map[string]struct{ source, expected string }{
		"empty":              {" ", "is empty"},
		"syntax":             {"grossTotal >", "can’t be read"},
		"exponent":           {"1e300", "can’t be read"},
		"division by zero":   {"grossTotal / itemCount", "divides by zero"},
		"unknown field":      {"contact.age > 1", "“contact.age” is not a field"},
		"text arithmetic":    {"subject + 1", "Only numbers"},
		"mixed comparison":   {"subject > 1", "different kinds"},
		"date literal":       {`date > "soon"`, "2027-01-31"},
		"missing if branch":  {"if(true, 1)", "three parts"},
		"length":             {strings.Repeat("1+", 500) + "1", "1,000 characters"},
		"nested comparisons": {strings.Repeat("1<(", 60) + "1" + strings.Repeat(")<2", 60), "1,000 characters"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := expression.Evaluate(testCase.source, scope)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

func FuzzEvaluate(f *testing.F) {
	for _, source := range []string{
		`grossTotal > 1000`, `if(not subject, -.5, 1.) / 3`, `contact["name"] != "é" and 1.25 < 2 <= 3`, `date == "2027-03-15"`,
	} {
		f.Add(source)
	}
	f.Fuzz(func(t *testing.T, source string) {
		value, err := expression.Evaluate(source, scope)
		if err == nil {
			require.NotEmpty(t, value.Kind)
			return
		}
		var expressionError *expression.Error
		require.ErrorAs(t, err, &expressionError)
	})
}
