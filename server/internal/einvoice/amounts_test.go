package einvoice_test

import (
	"fmt"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/xmltree"
)

type documentFactory func(*testrecords.Workspace) api.Document

func createWith(request fields) documentFactory {
	return func(workspace *testrecords.Workspace) api.Document { return workspace.CreateFinalDocument(request) }
}

// Each expected tax is its category, rate, net amount and VAT.
var amountCases = []struct {
	name             string
	createDocument   documentFactory
	expectedTypeCode string
	expectedTaxes    []string
}{
	{"plain", createWith(nil), "380", []string{"S 19 1000.00 190.00"}},
	{
		"mixed rates",
		createWith(fields{"positions": buildItems(fields{}, fields{"unitPrice": "33.33", "vatRate": "7"}, fields{"unitPrice": "5", "vatRate": "0"})}),
		"380", []string{"Z 0 5.00 0.00", "S 7 33.33 2.33", "S 19 1000.00 190.00"},
	},
	{
		"discounted",
		createWith(fields{"positions": buildItems(fields{"qty": "12.345", "unit": "m²", "unitPrice": "14.9075", "discountPct": "7.5"})}),
		"380", []string{"S 19 170.23 32.34"},
	},
	{
		"rebate and optional lines",
		createWith(fields{"positions": buildItems(fields{}, fields{"unitPrice": "-100", "discountPct": "10"}, fields{"isOptional": true})}),
		"380", []string{"S 19 910.00 172.90"},
	},
	{
		"lower net fixed price", createWith(fields{"fixedPrice": "1200", "positions": buildTwoRateItems("1000", "500")}),
		"380", []string{"S 7 400.00 28.00", "S 19 800.00 152.00"},
	},
	{"higher gross fixed price", createWith(fields{"fixedPrice": "1250", "priceMode": "gross"}), "380", []string{"S 19 1050.42 199.58"}},
	{
		"reverse charge", createWith(fields{"taxTreatment": "reverseCharge", "positions": buildTwoRateItems("1000", "500")}),
		"380", []string{"AE 0 1500.00 0.00"},
	},
	{"exempt with fixed price", createWith(fields{"taxTreatment": "exempt", "fixedPrice": "950"}), "380", []string{"E 0 950.00 0.00"}},
	{"partial", func(workspace *testrecords.Workspace) api.Document {
		order := workspace.CreateFinalDocument(fields{"type": "order"})
		return createFollowUp(workspace, "partialInvoice", order, buildItems(fields{"unitPrice": "300"}))
	}, "326", []string{"S 19 300.00 57.00"}},
	{"final", func(workspace *testrecords.Workspace) api.Document {
		return createFinalInvoice(workspace, "standard")
	}, "380", []string{"S 7 350.00 24.50", "S 19 500.00 95.00"}},
	{"reverse-charge final after taxed partials", func(workspace *testrecords.Workspace) api.Document {
		return createFinalInvoice(workspace, "reverseCharge")
	}, "380", []string{"AE 0 1500.00 0.00", "S 7 -150.00 -10.50", "S 19 -500.00 -95.00"}},
	{"credit", func(workspace *testrecords.Workspace) api.Document {
		return createFollowUp(workspace, "creditNote", workspace.CreateFinalDocument(nil), buildItems(fields{"unitPrice": "100"}))
	}, "381", []string{"S 19 100.00 19.00"}},
	{"credit of a final invoice", func(workspace *testrecords.Workspace) api.Document {
		return createFollowUp(workspace, "creditNote", createFinalInvoice(workspace, "standard"), buildTwoRateItems("1000", "500"))
	}, "381", []string{"S 7 350.00 24.50", "S 19 500.00 95.00"}},
}

func getNumber(node *xmltree.Node, path ...string) decimal.Decimal {
	if node.Find(path...) == nil {
		return decimal.Zero
	}
	return decimal.RequireFromString(node.GetText(path...))
}

func formatTaxes(invoice *xmltree.Node) []string {
	var taxes []string
	for _, tax := range getSettlement(invoice).FindAll("ApplicableTradeTax") {
		taxes = append(taxes, fmt.Sprintf("%s %s %s %s",
			tax.GetText("CategoryCode"), tax.GetText("RateApplicablePercent"), tax.GetText("BasisAmount"), tax.GetText("CalculatedAmount")))
	}
	return taxes
}

// recalculateNet derives the net total from quantities, prices, allowances and charges, as a recipient does.
func recalculateNet(invoice *xmltree.Node) decimal.Decimal {
	net := decimal.Zero
	for _, line := range listLines(invoice) {
		qty := getNumber(line, "SpecifiedLineTradeDelivery", "BilledQuantity")
		price := getNumber(line, "SpecifiedLineTradeAgreement", "NetPriceProductTradePrice", "ChargeAmount")
		discount := getNumber(line, "SpecifiedLineTradeSettlement", "SpecifiedTradeAllowanceCharge", "ActualAmount")
		net = net.Add(qty.Mul(price).Round(2)).Sub(discount)
	}
	for _, adjustment := range getSettlement(invoice).FindAll("SpecifiedTradeAllowanceCharge") {
		amount := getNumber(adjustment, "ActualAmount")
		if adjustment.GetText("ChargeIndicator", "Indicator") == "false" {
			amount = amount.Neg()
		}
		net = net.Add(amount)
	}
	return net
}

func TestEInvoiceStatesStoredAmounts(t *testing.T) {
	workspace := startWorkspace(t)
	for _, testCase := range amountCases {
		document := testCase.createDocument(workspace)

		invoice := getEInvoice(t, workspace, document)

		amountDue := getSettlement(invoice).GetText("SpecifiedTradeSettlementHeaderMonetarySummation", "DuePayableAmount")
		assert.Equal(t, testCase.expectedTypeCode, invoice.GetText("ExchangedDocument", "TypeCode"), testCase.name)
		assert.Equal(t, testCase.expectedTaxes, formatTaxes(invoice), testCase.name)
		assert.Equal(t, document.GrossTotal.StringFixed(2), amountDue, testCase.name)
	}
}

func TestLinesAndAdjustmentsAddUpToNetTotal(t *testing.T) {
	workspace := startWorkspace(t)
	for _, testCase := range amountCases {
		document := testCase.createDocument(workspace)

		actual := recalculateNet(getEInvoice(t, workspace, document))

		assert.Equal(t, document.NetTotal.StringFixed(2), actual.StringFixed(2), testCase.name)
	}
}

func TestNegativePriceBecomesNegativeQuantity(t *testing.T) {
	workspace := startWorkspace(t)
	document := workspace.CreateFinalDocument(fields{"positions": buildItems(fields{}, fields{"qty": "2", "unitPrice": "-50"})})

	rebate := listLines(getEInvoice(t, workspace, document))[1]

	assert.Equal(t, "-2", rebate.GetText("SpecifiedLineTradeDelivery", "BilledQuantity"))
	assert.Equal(t, "50", rebate.GetText("SpecifiedLineTradeAgreement", "NetPriceProductTradePrice", "ChargeAmount"))
}
