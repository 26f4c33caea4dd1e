package layout_test

import (
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"corbel/server/internal/printable"
	"corbel/server/internal/template/builtin"
	"corbel/server/internal/template/sample"
)

func TestEveryBuiltInTemplateRendersWithoutWarnings(t *testing.T) {
	for _, localeTag := range []string{"en-GB", "en-US", "de-DE", "de-CH"} {
		for _, docType := range printable.ListTypes() {
			t.Run(localeTag+"/"+docType, func(t *testing.T) {
				result := renderScope(t, builtin.Build(docType, localeTag), sample.BuildScope(docType, buildCompany(localeTag)))

				requireValidPages(t, result.Pages)
				assert.Empty(t, result.Warnings)
			})
		}
	}
}

func TestBuiltInTemplatePrintsContentOfItsType(t *testing.T) {
	for _, testCase := range []struct{ docType, expected string }{
		{"invoice", "Net|€3,528.00|VAT 20%|€705.60|Amount due|€4,233.60"},
		{"invoice", "labor of €2,280.00 (net €1,900.00, VAT €380.00)"},
		{"offer", "1.2|Masking tape|60 m|€2.00|€108.00|10% discount"},
		{"finalInvoice", "Total|€4,233.60|Less 2027-0036|(net €1,000.00, VAT €200.00)|−€1,200.00|Amount due|€3,033.60"},
		{"finalInvoice", "2027-0036|8 Feb 2027|€1,200.00|€900.00|€150.00|€300.00"},
		{"creditNote", "For invoice 2027-0036 of 8 Feb 2027"},
		{"hourlyReport", "Total|12:30 h"},
		{"repairOrder", "Reported fault|Water stains"},
		{"reminder", "−€2,000.00|Reminder fee|15 Mar 2027|€5.00|Amount due|€2,238.60"},
		{"profitAndLoss", "Revenue|€48,000.00|Expenses|€31,500.00|Profit|€16,500.00"},
	} {
		t.Run(testCase.docType, func(t *testing.T) {
			result := renderScope(t, builtin.Build(testCase.docType, "en-IE"), sample.BuildScope(testCase.docType, buildCompany("en-IE")))

			assert.Contains(t, joinText(result.Pages...), testCase.expected)
		})
	}
}

func TestGermanInvoiceUsesGermanLabelsAndFormats(t *testing.T) {
	result := renderBuiltIn(t, sample.BuildDocument("invoice", buildCompany("de-DE")))

	assert.Contains(t, joinText(result.Pages...), "USt. 20 %|705,60 €|Zahlbetrag|4.233,60 €")
}

func TestFooterUsesTermsOfCompanysCountry(t *testing.T) {
	for _, testCase := range []struct{ country, expected string }{
		{"GB", "VAT number 123456782"},
		{"GB", "Sort code 60-16-13"},
		{"IN", "GSTIN 123456782"},
		{"IN", "IFSC 601613"},
	} {
		t.Run(testCase.expected, func(t *testing.T) {
			company := buildCompany("en-GB")
			company.Address.Country, company.TaxID, company.BankCode = testCase.country, "123456782", "601613"

			assert.Contains(t, joinText(renderBuiltIn(t, sample.BuildDocument("invoice", company)).Pages...), testCase.expected)
		})
	}
}

func TestSenderLineKeepsPostalCodeOnOneLine(t *testing.T) {
	company := buildCompany("en-GB")
	company.Name = "Pennine Roofing Ltd"
	company.Address = printable.Address{Street: "Unit 4, Canal Wharf", City: "Hebden Bridge", Zip: "HX7 8NN", Country: "GB"}

	assert.Contains(t, joinText(renderBuiltIn(t, sample.BuildDocument("invoice", company)).Pages...), "· Hebden Bridge|HX7 8NN")
}

func TestAmericanInvoicePrintsOnLetterPaper(t *testing.T) {
	page := renderBuiltIn(t, sample.BuildDocument("invoice", buildCompany("en-US"))).Pages[0]

	assert.Equal(t, []float64{612, 792}, []float64{page.Width, page.Height})
}

func TestHiddenPricesPrintNoAmount(t *testing.T) {
	for _, docType := range []string{"offer", "invoice", "finalInvoice"} {
		document := buildDocument(docType)
		document.ArePricesHidden = true

		assert.NotContains(t, joinText(renderBuiltIn(t, document).Pages...), "€", docType)
	}
}

func TestDeliveryNotePrintsNoAmount(t *testing.T) {
	assert.NotContains(t, joinText(renderBuiltIn(t, buildDocument("deliveryNote")).Pages...), "€")
}

func TestTaxTreatmentReplacesVatWithLegalNote(t *testing.T) {
	for treatment, expected := range map[string]string{
		"reverseCharge": "Steuerschuldnerschaft des Leistungsempfängers (§ 13b UStG).",
		"exempt":        "Steuerbefreiung für Kleinunternehmer (§ 19 UStG).",
	} {
		t.Run(treatment, func(t *testing.T) {
			document := sample.BuildDocument("invoice", buildCompany("de-DE"))
			document.TaxTreatment = treatment

			text := joinText(renderBuiltIn(t, document).Pages...)

			assert.Contains(t, text, expected)
			assert.NotContains(t, text, "|USt. ")
		})
	}
}

func TestFixedPriceAdjustmentPrintsAsOwnLine(t *testing.T) {
	document := buildDocument("offer")
	document.AdjustmentNet = decimal.NewFromInt(-72)

	assert.Contains(t, joinText(renderBuiltIn(t, document).Pages...), "€3,600.00|Fixed price adjustment|−€72.00|Net|€3,528.00")
}

func TestSeveralVatRatesAddRateColumn(t *testing.T) {
	document := buildDocument("invoice")
	document.VatBreakdown = append(document.VatBreakdown, printable.VatAmount{VatRate: decimal.NewFromInt(7)})

	assert.Contains(t, joinText(renderBuiltIn(t, document).Pages...), "€15.00|20%|€1,800.00")
}

func TestItemNumberReplacesOutlineNumber(t *testing.T) {
	document := buildDocument("offer")
	document.Positions[1].ItemNumber = "01.02.0010"

	assert.Contains(t, joinText(renderBuiltIn(t, document).Pages...), "|01.02.0010|Walls, two coats")
}

func TestTextLineTakesNoOutlineNumber(t *testing.T) {
	document := buildDocument("offer")
	document.Positions = []printable.Position{{Kind: "text", Text: "Note"}, buildItem("Paint", 0)}

	assert.Contains(t, joinText(renderBuiltIn(t, document).Pages...), "|Net|Note|1|Paint")
}

func TestForeignAddressNamesCountry(t *testing.T) {
	document := buildDocument("offer")
	document.Contact.Address.Country = "AT"

	assert.Contains(t, joinText(renderBuiltIn(t, document).Pages...), "12345 Sampletown|Austria")
}

func TestLongestValuesNeverOverlap(t *testing.T) {
	longText, largeAmount := strings.Repeat("W", 200), decimal.RequireFromString("999999999999.99")
	document := buildDocument("finalInvoice")
	document.Company.Name, document.Contact.Name, document.Subject, document.BuyerReference = longText, longText, longText, longText
	document.GrossTotal, document.Deductions[0].Net = largeAmount, largeAmount
	document.Positions[1] = printable.Position{
		Kind: "item", Text: longText, Unit: longText[:20], Qty: largeAmount, UnitPrice: largeAmount, LineNet: largeAmount,
	}

	requireValidPages(t, renderBuiltIn(t, document).Pages)
}
