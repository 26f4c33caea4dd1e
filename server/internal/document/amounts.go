package document

import (
	"errors"
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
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
