package document

import (
	"errors"
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/catalog"
	"corbel/server/internal/position"
	"corbel/server/internal/totals"
)

const (
	defaultPriceMode = totals.PriceModeNet
	maxVatRateCount  = 100
)

// amountLimit is the smallest magnitude that the Amount schema of the API cannot hold.
var amountLimit = decimal.New(1e17, -totals.AmountScale)

func (d *Document) buildTree() (position.Tree, error) {
	tree, err := position.BuildTree(d.Positions)
	if treeError, isTreeError := errors.AsType[*position.TreeError](err); isTreeError {
		return nil, apperror.NewInvalidField(treeError.Field, treeError.Message)
	}
	return tree, err
}

// calculateTotals sets the line amounts, the group sums and the totals.
func (d *Document) calculateTotals() error {
	if d.FixedPrice != nil && d.FixedPrice.IsNegative() {
		return apperror.NewInvalidField("fixedPrice", "A fixed price can't be negative.")
	}
	tree, err := d.buildTree()
	if err != nil {
		return err
	}

	input := totals.Input{IsTaxFree: d.TaxTreatment != TaxStandard, PriceMode: d.PriceMode, FixedPrice: d.FixedPrice}
	input.Deductions = d.listDeductedAmounts()
	var items []*position.Position
	for _, node := range tree {
		if node.Kind == position.KindItem {
			items = append(items, node.Position)
			input.Lines = append(input.Lines, buildLine(node.Position))
		}
	}
	result := totals.Calculate(input)
	for index, item := range items {
		item.LineNet = result.LineNets[index]
	}
	tree.SumGroups()

	d.ItemCount, d.IsFixedPriceIgnored = len(items), result.IsFixedPriceIgnored
	d.AdjustmentNet, d.VatBreakdown = result.AdjustmentNet, result.VatBreakdown
	d.NetTotal, d.VatTotal, d.GrossTotal = result.NetTotal, result.VatTotal, result.GrossTotal
	return d.checkLimits(tree)
}

func (d *Document) checkLimits(tree position.Tree) error {
	if len(d.VatBreakdown) > maxVatRateCount {
		return apperror.NewInvalidField("positions", "A document can have at most 100 different VAT rates.")
	}
	isLineTooLarge := func(node position.Node) bool { return isTooLarge(node.LineNet) }
	if isTooLarge(d.GrossTotal) || isTooLarge(d.AdjustmentNet) || slices.ContainsFunc(tree, isLineTooLarge) {
		return apperror.NewInvalidField("positions", "An amount has more than 15 digits. Check the quantities and prices.")
	}
	return nil
}

// calculateLaborShare returns the part of the net total and of the VAT that is labor.
// A fixed price changes it in proportion.
func (d *Document) calculateLaborShare() (net, vat decimal.Decimal) {
	input := totals.Input{IsTaxFree: d.TaxTreatment != TaxStandard}
	for index := range d.Positions {
		item := &d.Positions[index]
		isLabor := catalog.Kind(item.ProductKind) == catalog.KindLabor
		if !item.IsCharged() || !isLabor && item.UnitLaborPrice.IsZero() {
			continue
		}
		line := buildLine(item)
		if !isLabor {
			line.UnitPrice = decimal.Min(item.UnitLaborPrice, item.UnitPrice)
		}
		input.Lines = append(input.Lines, line)
	}
	labor := totals.Calculate(input)

	adjustedNet, adjustedVat := totals.SumBreakdown(d.VatBreakdown)
	if computedNet := adjustedNet.Sub(d.AdjustmentNet); !d.AdjustmentNet.IsZero() && computedNet.IsPositive() {
		input.FixedPrice = new(labor.NetTotal.Mul(adjustedNet).DivRound(computedNet, totals.AmountScale))
		labor = totals.Calculate(input)
	}
	// A rebate line or the rounding of a gross fixed price can push the share past the whole.
	return decimal.Min(labor.NetTotal, adjustedNet.Abs()), decimal.Min(labor.VatTotal, adjustedVat.Abs())
}

func buildLine(item *position.Position) totals.Line {
	return totals.Line{
		Qty:         item.Qty,
		UnitPrice:   item.UnitPrice,
		DiscountPct: item.DiscountPct,
		VatRate:     getValueOrZero(item.VatRate),
		IsOptional:  item.IsOptional,
	}
}

func isTooLarge(amount decimal.Decimal) bool { return amount.Abs().GreaterThanOrEqual(amountLimit) }
