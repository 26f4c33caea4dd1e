package bill

import (
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/totals"
)

// ListCostLines returns the lines of the bill and of its cash discounts. Net includes VAT that is not deductible.
func (b *Bill) ListCostLines() []Line {
	lines := slices.Clone(b.Lines)
	for _, payment := range b.Payments {
		if payment.IsCashDiscount {
			lines = append(lines, b.splitByLine(payment.Amount.Neg())...)
		}
	}
	if !b.IsVatDeductible {
		for index, line := range lines {
			lines[index] = Line{AccountID: line.AccountID, Net: line.Net.Add(line.Vat)}
		}
	}
	return lines
}

// splitByLine shares amount among the lines in proportion to what is owed for each, and scales their VAT.
func (b *Bill) splitByLine(amount decimal.Decimal) []Line {
	weights := make([]decimal.Decimal, len(b.Lines))
	for index, line := range b.Lines {
		weights[index] = b.getOwedAmount(line)
	}
	shares := slices.Clone(b.Lines)
	for index, allocation := range totals.AllocateAmount(amount, weights) {
		share := &shares[index]
		share.Net, share.Vat = allocation, allocation.Mul(share.Vat).DivRound(weights[index], totals.AmountScale)
		if !b.IsReverseCharge {
			share.Net = allocation.Sub(share.Vat)
		}
	}
	return shares
}
