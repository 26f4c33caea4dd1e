package totals

import "github.com/shopspring/decimal"

// applyFixedPrice splits fixedPrice over the rates of computed. It returns computed and false when
// the computed total is not positive.
func applyFixedPrice(computed []VatAmount, fixedPrice decimal.Decimal, mode PriceMode) ([]VatAmount, bool) {
	weights := make([]decimal.Decimal, len(computed))
	for index, amount := range computed {
		weights[index] = amount.Net
		if mode == PriceModeGross {
			weights[index] = amount.Gross()
		}
	}
	if !decimal.Sum(decimal.Zero, weights...).IsPositive() {
		return computed, false
	}

	adjusted := make([]VatAmount, len(computed))
	for index, allocation := range AllocateAmount(fixedPrice, weights) {
		rate := computed[index].VatRate
		if mode == PriceModeGross {
			adjusted[index] = SplitGross(allocation, rate)
		} else {
			adjusted[index] = VatAmount{VatRate: rate, Net: allocation, Vat: calculatePercentage(allocation, rate)}
		}
	}
	return adjusted, true
}

// SplitGross divides gross into a rounded net amount and the remaining VAT.
func SplitGross(gross, vatRate decimal.Decimal) VatAmount {
	net := gross.Mul(hundred).DivRound(hundred.Add(vatRate), AmountScale)
	return VatAmount{VatRate: vatRate, Net: net, Vat: gross.Sub(net)}
}

// AllocateAmount splits amount in proportion to weights, which must not be empty. The allocations
// are rounded and sum to amount: the largest weight, on a tie the last, takes the remainder. When
// the weights sum to zero, it takes the whole amount.
func AllocateAmount(amount decimal.Decimal, weights []decimal.Decimal) []decimal.Decimal {
	weightTotal := decimal.Sum(decimal.Zero, weights...)
	allocations := make([]decimal.Decimal, len(weights))
	remainder := amount
	largestIndex := 0
	for index, weight := range weights {
		if !weightTotal.IsZero() {
			allocations[index] = amount.Mul(weight).DivRound(weightTotal, AmountScale)
			remainder = remainder.Sub(allocations[index])
		}
		if weight.GreaterThanOrEqual(weights[largestIndex]) {
			largestIndex = index
		}
	}
	allocations[largestIndex] = allocations[largestIndex].Add(remainder)
	return allocations
}
