package bill_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"corbel/server/internal/bill"
)

func TestListCostLines(t *testing.T) {
	lines := []bill.Line{{Net: decimal.NewFromInt(200), Vat: decimal.NewFromInt(38)}}
	discounts := []bill.Payment{{Amount: decimal.RequireFromString("4.76"), IsCashDiscount: true}}
	for name, testCase := range map[string]struct {
		source   bill.Bill
		expected []string
	}{
		"non-deductible VAT": {bill.Bill{Lines: lines}, []string{"238"}},
		"cash discount":      {bill.Bill{Lines: lines, Payments: discounts, IsVatDeductible: true}, []string{"200", "-4"}},
	} {
		var actual []string
		for _, line := range testCase.source.ListCostLines() {
			actual = append(actual, line.Net.String())
		}

		assert.Equal(t, testCase.expected, actual, name)
	}
}
