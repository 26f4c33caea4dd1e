// Package einvoice writes invoices and credit notes as EN 16931 XML in the UN/CEFACT Cross Industry
// Invoice syntax, D16B. The schema fixes the order of all elements.
package einvoice

import (
	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/doctype"
	"corbel/server/internal/fields"
	"corbel/server/internal/printable"
	"corbel/server/internal/totals"
	"corbel/server/internal/xmltree"
)

const (
	namespacePrefix    = "urn:un:unece:uncefact:data:standard:"
	coreGuideline      = "urn:cen.eu:en16931:2017"
	xRechnungGuideline = coreGuideline + "#compliant#urn:xeinkauf.de:kosit:xrechnung_3.0"
	billingProcess     = "urn:fdc:peppol.eu:2017:poacc:billing:01:1.0"
)

// Write returns the XML of a final document for which IsAvailable is true.
func Write(document *printable.Document) ([]byte, error) {
	source := buildInvoice(document)
	transaction := xmltree.NewElement("rsm:SupplyChainTradeTransaction", source.buildLines()...).
		Append(source.buildAgreement(), source.buildDelivery(), source.buildSettlement())
	return xmltree.Encode(xmltree.NewElement("rsm:CrossIndustryInvoice", source.buildContext(), source.buildHeader(), transaction).
		AddAttribute("xmlns:rsm", namespacePrefix+"CrossIndustryInvoice:100").
		AddAttribute("xmlns:ram", namespacePrefix+"ReusableAggregateBusinessInformationEntity:100").
		AddAttribute("xmlns:qdt", namespacePrefix+"QualifiedDataType:100").
		AddAttribute("xmlns:udt", namespacePrefix+"UnqualifiedDataType:100"))
}

func (i *invoice) buildContext() *xmltree.Node {
	process, guideline := "", coreGuideline
	if IsXRechnung(i.Document) {
		process, guideline = billingProcess, xRechnungGuideline
	}
	return xmltree.NewElement("rsm:ExchangedDocumentContext",
		xmltree.NewOptional("ram:BusinessProcessSpecifiedDocumentContextParameter", xmltree.NewText("ram:ID", process)),
		xmltree.NewElement("ram:GuidelineSpecifiedDocumentContextParameter", xmltree.NewText("ram:ID", guideline)),
	)
}

func (i *invoice) buildHeader() *xmltree.Node {
	header := xmltree.NewElement("rsm:ExchangedDocument",
		xmltree.NewText("ram:ID", i.Number),
		xmltree.NewText("ram:TypeCode", typeCodes[doctype.Type(i.Type)]),
		buildDate("ram:IssueDateTime", i.Date),
		buildNote(i.Subject),
		buildNote(i.IntroText),
	)
	for _, position := range i.Positions {
		if !position.IsItem() && !position.IsGroup() {
			header.Append(buildNote(position.Text))
		}
	}
	return header.Append(buildNote(fields.NewDocumentScope(i.Document).FormatLaborNote()), buildNote(i.ClosingText))
}

func (i *invoice) buildAgreement() *xmltree.Node {
	return xmltree.NewElement("ram:ApplicableHeaderTradeAgreement",
		xmltree.NewText("ram:BuyerReference", i.BuyerReference),
		i.buildSeller(),
		i.buildBuyer(),
		xmltree.NewOptional("ram:SellerOrderReferencedDocument", xmltree.NewText("ram:IssuerAssignedID", i.OrderNumber)),
	)
}

func (i *invoice) buildDelivery() *xmltree.Node {
	return xmltree.NewElement("ram:ApplicableHeaderTradeDelivery",
		i.buildSite(),
		xmltree.NewOptional("ram:ActualDeliverySupplyChainEvent", buildDate("ram:OccurrenceDateTime", i.ServiceEndDate)),
	)
}

func buildNote(text string) *xmltree.Node {
	return xmltree.NewOptional("ram:IncludedNote", xmltree.NewText("ram:Content", text))
}

func buildAmount(name string, amount decimal.Decimal) *xmltree.Node {
	return xmltree.NewText(name, amount.StringFixed(totals.AmountScale))
}

func buildDate(name string, date civil.Date) *xmltree.Node {
	return xmltree.NewOptional(name, buildDateString("udt:DateTimeString", date))
}

func buildDateString(name string, date civil.Date) *xmltree.Node {
	if date.IsZero() {
		return nil
	}
	return xmltree.NewText(name, date.Time().Format("20060102")).AddAttribute("format", "102")
}
