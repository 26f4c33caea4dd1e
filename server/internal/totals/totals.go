// Package totals computes the line amounts, VAT and totals of a document.
// Every rounding is half away from zero.
package totals

import "github.com/shopspring/decimal"

// AmountScale is the number of decimal digits of an amount of money.
const AmountScale = 2

var hundred = decimal.NewFromInt(100)

// PriceMode is the basis of a fixed price.
type PriceMode string

// The price modes.
const (
	PriceModeNet   PriceMode = "net"
	PriceModeGross PriceMode = "gross"
)

// Line is a priced line.
type Line struct {
	Qty         decimal.Decimal
	UnitPrice   decimal.Decimal
	DiscountPct decimal.Decimal
	VatRate     decimal.Decimal
	IsOptional  bool
}

// Input holds everything that affects the totals.
type Input struct {
	Lines []Line
	// IsTaxFree counts every line at 0%.
	IsTaxFree  bool
	PriceMode  PriceMode
	FixedPrice *decimal.Decimal
	// Deductions lower the totals, but not the VAT breakdown.
	Deductions []VatAmount
}

// VatAmount is the net amount and the VAT of one rate.
type VatAmount struct {
	VatRate decimal.Decimal `json:"vatRate"`
	Net     decimal.Decimal `json:"net"`
	Vat     decimal.Decimal `json:"vat"`
}

// Gross returns the net amount plus VAT.
func (a VatAmount) Gross() decimal.Decimal { return a.Net.Add(a.Vat) }

// Result holds the computed amounts.
type Result struct {
	// LineNets is parallel to Input.Lines and includes optional lines.
	LineNets []decimal.Decimal
	// VatBreakdown is sorted by ascending rate.
	VatBreakdown  []VatAmount
	AdjustmentNet decimal.Decimal
	NetTotal      decimal.Decimal
	VatTotal      decimal.Decimal
	GrossTotal    decimal.Decimal
	// IsFixedPriceIgnored is set when the computed total is not positive, so that the fixed price
	// has no proportions to follow.
	IsFixedPriceIgnored bool
}

// Calculate computes the amounts of input.
func Calculate(input Input) Result {
	result := Result{LineNets: make([]decimal.Decimal, len(input.Lines))}
	for index, line := range input.Lines {
		result.LineNets[index] = CalculateLineNet(line)
	}
	result.VatBreakdown = sumByRate(input, result.LineNets)
	computedNet, _ := SumBreakdown(result.VatBreakdown)

	if input.FixedPrice != nil {
		var isApplied bool
		result.VatBreakdown, isApplied = applyFixedPrice(result.VatBreakdown, *input.FixedPrice, input.PriceMode)
		result.IsFixedPriceIgnored = !isApplied
	}

	adjustedNet, _ := SumBreakdown(result.VatBreakdown)
	result.AdjustmentNet = adjustedNet.Sub(computedNet)
	result.NetTotal, result.VatTotal = SumBreakdown(SubtractBreakdown(result.VatBreakdown, input.Deductions))
	result.GrossTotal = result.NetTotal.Add(result.VatTotal)
	return result
}

// CalculateLineNet returns quantity times unit price less discount, rounded once.
func CalculateLineNet(line Line) decimal.Decimal {
	return calculatePercentage(line.Qty.Mul(line.UnitPrice), hundred.Sub(line.DiscountPct))
}

func calculatePercentage(base, percent decimal.Decimal) decimal.Decimal {
	return base.Mul(percent).Shift(-2).Round(AmountScale)
}

func sumByRate(input Input, lineNets []decimal.Decimal) []VatAmount {
	breakdown := []VatAmount{}
	for lineIndex, line := range input.Lines {
		if line.IsOptional {
			continue
		}
		rate := line.VatRate
		if input.IsTaxFree {
			rate = decimal.Zero
		}
		var index int
		breakdown, index = findOrInsertRate(breakdown, rate)
		breakdown[index].Net = breakdown[index].Net.Add(lineNets[lineIndex])
	}
	for index, amount := range breakdown {
		breakdown[index].Vat = calculatePercentage(amount.Net, amount.VatRate)
	}
	return breakdown
}
