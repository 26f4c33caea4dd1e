package totals_test

import (
	"encoding/json"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"corbel/server/internal/testcases"
	"corbel/server/internal/totals"
)

type sharedCase struct {
	Name  string
	Input struct {
		totals.Input
		TaxTreatment string
	}
	Expected totals.Result
}

// encodeResult makes results comparable regardless of the scale of their decimals.
func encodeResult(t *testing.T, result totals.Result) string {
	t.Helper()
	encoded, err := json.Marshal(result)
	require.NoError(t, err)
	return string(encoded)
}

func TestCalculateMatchesSharedCases(t *testing.T) {
	cases := testcases.Read[sharedCase](t, "totals.json")

	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			input := testCase.Input.Input
			input.IsTaxFree = testCase.Input.TaxTreatment == "reverseCharge" || testCase.Input.TaxTreatment == "exempt"

			actual := totals.Calculate(input)

			assert.JSONEq(t, encodeResult(t, testCase.Expected), encodeResult(t, actual))
		})
	}
}

func TestCalculateIgnoresFixedPriceWithoutPositiveTotal(t *testing.T) {
	actual := totals.Calculate(totals.Input{FixedPrice: new(decimal.NewFromInt(100))})

	assert.True(t, actual.IsFixedPriceIgnored)
	assert.Equal(t, "0", actual.GrossTotal.String())
}

func TestCalculateKeepsAnyGrossFixedPriceExactly(t *testing.T) {
	amounts := rapid.Map(rapid.Int64Range(1, 10_000_000), func(cents int64) decimal.Decimal {
		return decimal.New(cents, -2)
	})
	lines := rapid.Custom(func(t *rapid.T) totals.Line {
		return totals.Line{
			Qty:       decimal.NewFromInt(1),
			UnitPrice: amounts.Draw(t, "unitPrice"),
			VatRate:   decimal.New(rapid.Int64Range(0, 270).Draw(t, "vatRateTenths"), -1),
		}
	})
	rapid.Check(t, func(t *rapid.T) {
		fixedPrice := amounts.Draw(t, "fixedPrice")

		actual := totals.Calculate(totals.Input{
			Lines:      rapid.SliceOfN(lines, 1, 8).Draw(t, "lines"),
			PriceMode:  totals.PriceModeGross,
			FixedPrice: &fixedPrice,
		})

		assert.Equal(t, fixedPrice.String(), actual.GrossTotal.String())
	})
}
