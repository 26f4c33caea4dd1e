package einvoice

import (
	"fmt"
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/locale"
	"corbel/server/internal/printable"
)

// invoice is a document in the terms of EN 16931: flat lines, and amounts by tax class.
type invoice struct {
	*printable.Document
	language locale.Locale
	lines    []line
	// adjustments hold the difference that a fixed price makes to the net amount of each class.
	adjustments []taxAmount
	// taxes hold what remains of each class after the deductions.
	taxes []taxAmount
}

type line struct {
	printable.Position
	class      taxClass
	groupTitle string
}

type taxAmount struct {
	class    taxClass
	net, vat decimal.Decimal
}

// buildInvoice only adds and subtracts stored amounts, so its totals equal those of document.
func buildInvoice(document *printable.Document) *invoice {
	result := &invoice{Document: document, language: locale.New(document.Company.Locale, document.Company.Currency)}
	netByClass := result.addItems()
	for _, amount := range document.VatBreakdown {
		class := classifyTax(document.TaxTreatment, amount.VatRate)
		result.addTax(class, amount.Net, amount.Vat)
		if adjustment := amount.Net.Sub(netByClass[class]); !adjustment.IsZero() {
			result.adjustments = append(result.adjustments, taxAmount{class: class, net: adjustment})
		}
	}
	for _, deduction := range document.Deductions {
		result.addDeduction(deduction)
	}
	return result
}

// addItems adds a line for each charged item, and returns their net amounts by tax class.
func (i *invoice) addItems() map[taxClass]decimal.Decimal {
	netByClass := map[taxClass]decimal.Decimal{}
	titlesByDepth := map[int]string{}
	for _, position := range i.Positions {
		if position.IsGroup() {
			titlesByDepth[position.Depth] = position.Text
		}
		if !position.IsItem() || position.IsOptional {
			continue
		}
		class := classifyTax(i.TaxTreatment, position.VatRate)
		netByClass[class] = netByClass[class].Add(position.LineNet)
		i.addLine(line{Position: position, class: class, groupTitle: titlesByDepth[position.Depth-1]})
	}
	return netByClass
}

func (i *invoice) addDeduction(deduction printable.Deduction) {
	text := fmt.Sprintf(i.language.Translate("Less %s of %s", "Abzüglich %s vom %s"), deduction.Number, i.language.FormatDate(deduction.Date))
	for _, amount := range deduction.VatBreakdown {
		class := classifyTax(deduction.TaxTreatment, amount.VatRate)
		position := printable.Position{Text: text, Qty: decimal.NewFromInt(-1), UnitPrice: amount.Net, LineNet: amount.Net.Neg()}
		i.addLine(line{Position: position, class: class})
		i.addTax(class, amount.Net.Neg(), amount.Vat.Neg())
	}
}

// addLine moves the sign of a negative price to the quantity, as rule BR-27 requires.
func (i *invoice) addLine(added line) {
	if added.UnitPrice.IsNegative() {
		added.Qty, added.UnitPrice = added.Qty.Neg(), added.UnitPrice.Neg()
	}
	i.lines = append(i.lines, added)
}

func (i *invoice) addTax(class taxClass, net, vat decimal.Decimal) {
	index := slices.IndexFunc(i.taxes, func(tax taxAmount) bool { return tax.class == class })
	if index < 0 {
		i.taxes = append(i.taxes, taxAmount{class: class, net: net, vat: vat})
		return
	}
	i.taxes[index].net, i.taxes[index].vat = i.taxes[index].net.Add(net), i.taxes[index].vat.Add(vat)
}
