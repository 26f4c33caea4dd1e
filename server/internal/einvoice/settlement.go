package einvoice

import (
	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/fields"
	"corbel/server/internal/xmltree"
)

func (i *invoice) buildSettlement() *xmltree.Node {
	settlement := xmltree.NewElement("ram:ApplicableHeaderTradeSettlement",
		xmltree.NewText("ram:PaymentReference", i.Number),
		xmltree.NewText("ram:InvoiceCurrencyCode", i.Company.Currency),
		i.buildPaymentMeans(),
	)
	for _, tax := range i.taxes {
		settlement.Append(i.buildTax(tax))
	}
	settlement.Append(xmltree.NewOptional("ram:BillingSpecifiedPeriod",
		buildDate("ram:StartDateTime", i.ServiceStartDate),
		buildDate("ram:EndDateTime", i.ServiceEndDate),
	))
	for _, adjustment := range i.adjustments {
		settlement.Append(i.buildAdjustment(adjustment))
	}
	return settlement.Append(i.buildPaymentTerms(), i.buildTotals(), i.buildPrecedingInvoice())
}

func (i *invoice) buildPaymentMeans() *xmltree.Node {
	means := xmltree.NewElement("ram:SpecifiedTradeSettlementPaymentMeans")
	company := i.Company
	if i.IsCreditNote() || !areSet(company.IBAN+company.BankAccountNumber) {
		return means.Append(xmltree.NewText("ram:TypeCode", paymentUndefined))
	}
	code, account, bankID := paymentTransfer, xmltree.NewText("ram:ProprietaryID", company.BankAccountNumber), company.BankCode
	if areSet(company.IBAN) {
		account, bankID = xmltree.NewText("ram:IBANID", removeSeparators(company.IBAN)), company.BIC
		if company.Currency == "EUR" {
			code = paymentSEPATransfer
		}
	}
	return means.Append(
		xmltree.NewText("ram:TypeCode", code),
		xmltree.NewElement("ram:PayeePartyCreditorFinancialAccount", account),
		xmltree.NewOptional("ram:PayeeSpecifiedCreditorFinancialInstitution", xmltree.NewText("ram:BICID", removeSeparators(bankID))),
	)
}

func (i *invoice) buildTax(tax taxAmount) *xmltree.Node {
	var reason, reasonCode string
	switch tax.class.category {
	case categoryReverseCharge:
		reason, reasonCode = fields.GetTaxNote(treatmentReverseCharge, i.Company.Address.Country, i.language), "VATEX-EU-AE"
	case categoryExempt:
		reason = fields.GetTaxNote(treatmentExempt, i.Company.Address.Country, i.language)
	}
	return xmltree.NewElement("ram:ApplicableTradeTax",
		buildAmount("ram:CalculatedAmount", tax.vat),
		xmltree.NewText("ram:TypeCode", "VAT"),
		xmltree.NewText("ram:ExemptionReason", reason),
		buildAmount("ram:BasisAmount", tax.net),
		xmltree.NewText("ram:CategoryCode", tax.class.category),
		xmltree.NewText("ram:ExemptionReasonCode", reasonCode),
		xmltree.NewText("ram:RateApplicablePercent", tax.class.rate),
	)
}

func (i *invoice) buildAdjustment(adjustment taxAmount) *xmltree.Node {
	return xmltree.NewElement("ram:SpecifiedTradeAllowanceCharge",
		buildChargeIndicator(adjustment.net.IsPositive()),
		buildAmount("ram:ActualAmount", adjustment.net.Abs()),
		xmltree.NewText("ram:Reason", i.language.Translate("Fixed-price adjustment", "Festpreisanpassung")),
		buildTaxClass("ram:CategoryTradeTax", adjustment.class),
	)
}

func (i *invoice) buildPaymentTerms() *xmltree.Node {
	terms := xmltree.NewElement("ram:SpecifiedTradePaymentTerms")
	if i.IsCreditNote() {
		description := i.language.Translate("The amount will be offset or refunded.", "Der Betrag wird verrechnet oder erstattet.")
		return terms.Append(xmltree.NewText("ram:Description", description))
	}
	return terms.Append(buildDate("ram:DueDateDateTime", i.DueDate))
}

// buildTotals states no prepaid amount: that means money received, and deductions are lines.
func (i *invoice) buildTotals() *xmltree.Node {
	var lineTotal, chargeTotal, allowanceTotal decimal.Decimal
	for index := range i.lines {
		lineTotal = lineTotal.Add(i.lines[index].LineNet)
	}
	for _, adjustment := range i.adjustments {
		if adjustment.net.IsPositive() {
			chargeTotal = chargeTotal.Add(adjustment.net)
		} else {
			allowanceTotal = allowanceTotal.Sub(adjustment.net)
		}
	}
	return xmltree.NewElement("ram:SpecifiedTradeSettlementHeaderMonetarySummation",
		buildAmount("ram:LineTotalAmount", lineTotal),
		buildAmount("ram:ChargeTotalAmount", chargeTotal),
		buildAmount("ram:AllowanceTotalAmount", allowanceTotal),
		buildAmount("ram:TaxBasisTotalAmount", i.NetTotal),
		buildAmount("ram:TaxTotalAmount", i.VatTotal).AddAttribute("currencyID", i.Company.Currency),
		buildAmount("ram:GrandTotalAmount", i.GrossTotal),
		buildAmount("ram:DuePayableAmount", i.GrossTotal),
	)
}

// buildPrecedingInvoice refers to the last deducted invoice only, since D16B allows one reference.
func (i *invoice) buildPrecedingInvoice() *xmltree.Node {
	if i.IsCreditNote() {
		return buildInvoiceReference(i.SourceNumber, i.SourceDate)
	}
	if len(i.Deductions) == 0 {
		return nil
	}
	last := i.Deductions[len(i.Deductions)-1]
	return buildInvoiceReference(last.Number, last.Date)
}

func buildInvoiceReference(number string, date civil.Date) *xmltree.Node {
	return xmltree.NewOptional("ram:InvoiceReferencedDocument",
		xmltree.NewText("ram:IssuerAssignedID", number),
		xmltree.NewOptional("ram:FormattedIssueDateTime", buildDateString("qdt:DateTimeString", date)),
	)
}
