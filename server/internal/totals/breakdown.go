package totals

import (
	"slices"

	"github.com/shopspring/decimal"
)

// Equal reports whether the rate and both amounts match.
func (a VatAmount) Equal(other VatAmount) bool {
	return a.VatRate.Equal(other.VatRate) && a.Net.Equal(other.Net) && a.Vat.Equal(other.Vat)
}

// SumBreakdown returns the net amount and the VAT over all rates.
func SumBreakdown(breakdown []VatAmount) (net, vat decimal.Decimal) {
	for _, amount := range breakdown {
		net, vat = net.Add(amount.Net), vat.Add(amount.Vat)
	}
	return net, vat
}

// SubtractBreakdown subtracts the net amount and the VAT of each of amounts from its rate in
// breakdown. VAT is not calculated again, so the parts add up to the whole exactly.
func SubtractBreakdown(breakdown, amounts []VatAmount) []VatAmount {
	remainder := slices.Clone(breakdown)
	for _, amount := range amounts {
		var index int
		remainder, index = findOrInsertRate(remainder, amount.VatRate)
		remainder[index].Net = remainder[index].Net.Sub(amount.Net)
		remainder[index].Vat = remainder[index].Vat.Sub(amount.Vat)
	}
	return remainder
}

// findOrInsertRate returns breakdown, which ascends by rate, with an element for rate, and its index.
func findOrInsertRate(breakdown []VatAmount, rate decimal.Decimal) ([]VatAmount, int) {
	index, isFound := slices.BinarySearchFunc(breakdown, rate, func(amount VatAmount, rate decimal.Decimal) int {
		return amount.VatRate.Cmp(rate)
	})
	if !isFound {
		breakdown = slices.Insert(breakdown, index, VatAmount{VatRate: rate})
	}
	return breakdown, index
}
