// Package sample provides the example values that the template designer shows beside each field,
// and previews when the company has no document of a type.
package sample

import (
	"time"

	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/fields"
	"corbel/server/internal/locale"
	"corbel/server/internal/printable"
)

var (
	documentDate = civil.NewDate(2027, time.March, 15)
	vatRate      = decimal.NewFromInt(20)
)

// BuildScope returns the data of an example of any document or report type.
func BuildScope(docType string, company printable.Company) *fields.Scope {
	if printable.IsReportType(docType) {
		return fields.NewReportScope(BuildReport(docType, company))
	}
	return fields.NewDocumentScope(BuildDocument(docType, company))
}

// BuildCatalogScope is BuildScope with the optional fields of a document filled in as well.
func BuildCatalogScope(docType string, company printable.Company) *fields.Scope {
	if printable.IsReportType(docType) {
		return BuildScope(docType, company)
	}
	translate := locale.New(company.Locale, company.Currency).Translate
	document := BuildDocument(docType, company)
	document.Subject = translate("Stairwell renovation", "Renovierung Treppenhaus")
	document.IntroText = translate("As agreed on site:", "Wie vor Ort besprochen:")
	document.ClosingText = translate("Kind regards", "Mit freundlichen Grüßen")
	document.BuyerReference = "4500-118"
	document.SourceNumber, document.SourceDate = "2027-0031", documentDate.AddDays(-35)
	document.Contact.PersonName, document.Contact.TaxID = translate("Alex Miller", "Erika Muster"), "DE123456789"
	return fields.NewDocumentScope(document)
}

// BuildDocument returns an example of docType that company issues.
func BuildDocument(docType string, company printable.Company) *printable.Document {
	translate := locale.New(company.Locale, company.Currency).Translate
	city := translate("Sampletown", "Musterstadt")
	document := &printable.Document{
		Type:             docType,
		Number:           "2027-0042",
		Date:             documentDate,
		DueDate:          documentDate.AddDays(14),
		ServiceStartDate: documentDate.AddDays(-14),
		ServiceEndDate:   documentDate.AddDays(-3),
		OrderNumber:      "2027-0031",
		Company:          company,
		Contact: printable.Contact{
			Name:    translate("Sample Estates", "Muster Hausverwaltung"),
			Email:   "office@example.com",
			Phone:   "0123 456789",
			Address: printable.Address{Street: translate("8 Market Square", "Marktplatz 8"), Zip: "12345", City: city},
		},
		Site:         printable.Site{Address: printable.Address{Street: translate("14 Mill Lane", "Mühlenweg 14"), City: city}},
		Positions:    buildPositions(translate),
		VatBreakdown: []printable.VatAmount{{VatRate: vatRate, Net: decimal.NewFromInt(3528), Vat: newAmount(70560)}},
		NetTotal:     decimal.NewFromInt(3528),
		VatTotal:     newAmount(70560),
		GrossTotal:   newAmount(423360),
		LaborNet:     decimal.NewFromInt(1900),
		LaborVat:     decimal.NewFromInt(380),
	}
	addTypeDetails(document, translate)
	return document
}

type translator func(english, german string) string

func buildPositions(translate translator) []printable.Position {
	buildItem := func(productNumber, text string, qty int64, unit string, unitPrice int64) printable.Position {
		return printable.Position{
			Kind: "item", Depth: 1, ProductNumber: productNumber, Text: text, Qty: decimal.NewFromInt(qty), Unit: unit,
			UnitPrice: decimal.NewFromInt(unitPrice), VatRate: vatRate, LineNet: decimal.NewFromInt(qty * unitPrice),
		}
	}
	walls := buildItem("S-110", translate("Walls, two coats", "Wände, zweifacher Anstrich"), 120, "m²", 15)
	walls.Description = translate("Fill, sand and prime. Washable matt finish.", "Spachteln, schleifen, grundieren. Matt, waschbeständig.")
	tape := buildItem("M-204", translate("Masking tape", "Abdeckband"), 60, "m", 2)
	tape.DiscountPct, tape.LineNet = decimal.NewFromInt(10), decimal.NewFromInt(108)
	return []printable.Position{
		{Kind: "title", Text: translate("Painting", "Malerarbeiten"), LineNet: decimal.NewFromInt(2988)},
		walls,
		tape,
		buildItem("S-120", translate("Ceilings, two coats", "Decken, zweifacher Anstrich"), 60, "m²", 18),
		{Kind: "title", Text: translate("Plastering", "Putzarbeiten"), LineNet: decimal.NewFromInt(540)},
		buildItem("S-310", translate("Skim coat, stairwell", "Feinputz, Treppenhaus"), 20, "m²", 27),
	}
}

func addTypeDetails(document *printable.Document, translate translator) {
	const invoiceNumber = "2027-0036"
	invoiceDate := documentDate.AddDays(-35)
	switch document.Type {
	case "inquiry", "offer", "order":
		document.OrderNumber = ""
	case "creditNote":
		document.SourceNumber, document.SourceDate = invoiceNumber, invoiceDate
	case "finalInvoice":
		document.Deductions = []printable.Deduction{{
			Number: invoiceNumber, Date: invoiceDate, Net: decimal.NewFromInt(1000), Vat: decimal.NewFromInt(200),
			Received: decimal.NewFromInt(900), ReceivedVat: decimal.NewFromInt(150), Unpaid: decimal.NewFromInt(300),
		}}
		document.NetTotal, document.VatTotal, document.GrossTotal = decimal.NewFromInt(2528), newAmount(50560), newAmount(303360)
	case "hourlyReport":
		document.Positions = nil
		document.TimeEntries = []printable.TimeEntry{
			{Date: documentDate.AddDays(-4), Start: "07:30", End: "16:00", BreakMin: 30, Minutes: 480, Activity: translate("Sanding", "Schleifen"), Worker: "Alex"},
			{Date: documentDate.AddDays(-3), Start: "08:00", End: "12:45", BreakMin: 15, Minutes: 270, Activity: translate("Painting", "Streichen"), Worker: "Kim"},
		}
	case "repairOrder":
		document.Fault = translate("Water stains and loose plaster in the stairwell.", "Wasserflecken und loser Putz im Treppenhaus.")
		document.WorkDone = translate("Removed loose plaster, skimmed and repainted.", "Losen Putz entfernt, neu verputzt und gestrichen.")
	case "reminder":
		document.Reminder = printable.Reminder{
			Level: 1, InvoiceNumber: invoiceNumber, InvoiceDate: invoiceDate, InvoiceDueDate: invoiceDate.AddDays(14),
			InvoiceGross: document.GrossTotal, Fee: decimal.NewFromInt(5), Balance: newAmount(223860),
			Payments: []printable.Payment{{Date: invoiceDate.AddDays(10), Amount: decimal.NewFromInt(2000)}},
		}
	}
}

func newAmount(cents int64) decimal.Decimal { return decimal.New(cents, -2) }
