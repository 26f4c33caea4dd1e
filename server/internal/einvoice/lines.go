package einvoice

import (
	"cmp"
	"strconv"
	"strings"

	"corbel/server/internal/totals"
	"corbel/server/internal/xmltree"
)

func (i *invoice) buildLines() []*xmltree.Node {
	elements := make([]*xmltree.Node, len(i.lines))
	for index := range i.lines {
		elements[index] = i.buildLine(&i.lines[index], index+1)
	}
	return elements
}

func (i *invoice) buildLine(item *line, ordinal int) *xmltree.Node {
	unitCode := findUnitCode(item.Unit)
	return xmltree.NewElement("ram:IncludedSupplyChainTradeLineItem",
		xmltree.NewElement("ram:AssociatedDocumentLineDocument",
			xmltree.NewText("ram:LineID", cmp.Or(strings.TrimSpace(item.ItemNumber), strconv.Itoa(ordinal))),
			buildNote(item.groupTitle),
		),
		i.buildProduct(item, unitCode),
		xmltree.NewElement("ram:SpecifiedLineTradeAgreement",
			xmltree.NewElement("ram:NetPriceProductTradePrice", xmltree.NewText("ram:ChargeAmount", item.UnitPrice.String())),
		),
		xmltree.NewElement("ram:SpecifiedLineTradeDelivery",
			xmltree.NewText("ram:BilledQuantity", item.Qty.String()).AddAttribute("unitCode", unitCode),
		),
		xmltree.NewElement("ram:SpecifiedLineTradeSettlement",
			buildTaxClass("ram:ApplicableTradeTax", item.class),
			i.buildDiscount(item),
			xmltree.NewElement("ram:SpecifiedTradeSettlementLineMonetarySummation", buildAmount("ram:LineTotalAmount", item.LineNet)),
		),
	)
}

// buildProduct states a unit that has no code as an attribute of the item.
func (i *invoice) buildProduct(item *line, unitCode string) *xmltree.Node {
	product := xmltree.NewElement("ram:SpecifiedTradeProduct",
		xmltree.NewText("ram:SellerAssignedID", item.ProductNumber),
		xmltree.NewText("ram:Name", cmp.Or(strings.TrimSpace(item.Text), i.language.Translate("Item", "Position"))),
		xmltree.NewText("ram:Description", item.Description),
	)
	if unitCode == unitCodeOne && areSet(item.Unit) {
		product.Append(xmltree.NewElement("ram:ApplicableProductCharacteristic",
			xmltree.NewText("ram:Description", i.language.Translate("Unit", "Einheit")),
			xmltree.NewText("ram:Value", item.Unit),
		))
	}
	return product
}

func (i *invoice) buildDiscount(item *line) *xmltree.Node {
	if item.DiscountPct.IsZero() {
		return nil
	}
	basis := item.Qty.Mul(item.UnitPrice).Round(totals.AmountScale)
	return xmltree.NewElement("ram:SpecifiedTradeAllowanceCharge",
		buildChargeIndicator(false),
		xmltree.NewText("ram:CalculationPercent", item.DiscountPct.String()),
		buildAmount("ram:BasisAmount", basis),
		buildAmount("ram:ActualAmount", basis.Sub(item.LineNet)),
		xmltree.NewText("ram:Reason", i.language.Translate("Discount", "Rabatt")),
	)
}

func buildChargeIndicator(isCharge bool) *xmltree.Node {
	return xmltree.NewElement("ram:ChargeIndicator", xmltree.NewText("udt:Indicator", strconv.FormatBool(isCharge)))
}

func buildTaxClass(name string, class taxClass) *xmltree.Node {
	return xmltree.NewElement(name,
		xmltree.NewText("ram:TypeCode", "VAT"),
		xmltree.NewText("ram:CategoryCode", class.category),
		xmltree.NewText("ram:RateApplicablePercent", class.rate),
	)
}
