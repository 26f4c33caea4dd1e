package document

import (
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/catalog"
	"corbel/server/internal/doctype"
	"corbel/server/internal/position"
	"corbel/server/internal/totals"
)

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

// hasUnknownLaborShare reports whether item is a service or a typed line without a labor price, a
// bundle that contains a service, or a lump sum of a partial invoice, whose order may have any of these.
func (d *Document) hasUnknownLaborShare(item position.Position) bool {
	if !item.IsCharged() || !item.LineNet.IsPositive() {
		return false
	}
	switch catalog.Kind(item.ProductKind) {
	case catalog.KindMaterial, catalog.KindLabor:
		return false
	case catalog.KindBundle:
		return slices.ContainsFunc(item.Components, func(component position.Component) bool {
			return catalog.Kind(component.ProductKind) == catalog.KindService
		})
	case catalog.KindService:
		return item.UnitLaborPrice.IsZero()
	default:
		return item.UnitLaborPrice.IsZero() || d.Type == doctype.PartialInvoice
	}
}
