package project_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

const reportPath = "/reports/project-accounting"

type fields = testrecords.Fields

// fixture is a site with one order of 1,000.00 net, whose material costs 300.00.
type fixture struct {
	*testrecords.Workspace
	siteID uuid.UUID
	order  api.Document
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{Workspace: testrecords.StartWorkspace(t)}
	f.UpdateCompany(fields{"chartTemplate": "general"})
	f.siteID = f.CreateSite(nil).ID
	f.order = f.createDocument("order", nil, buildMaterial("300"))
	return f
}

func buildMaterial(unitCost string) fields {
	return testrecords.BuildItem(fields{"productKind": "material", "unitCost": unitCost})
}

func buildPricedItem(unitPrice string) fields {
	return testrecords.BuildItem(fields{"unitPrice": unitPrice})
}

func (f *fixture) createDocument(docType string, sourceID *uuid.UUID, positions ...fields) api.Document {
	return f.CreateFinalDocument(fields{"type": docType, "siteId": f.siteID, "sourceDocId": sourceID, "positions": positions})
}

func (f *fixture) createBill(accountNumber, net string, references fields) {
	references["version"], references["date"], references["description"] = 0, "2027-03-01", "Delivery"
	references["lines"] = []fields{{"accountId": f.GetAccountsByNumber()[accountNumber].ID, "net": net, "vat": "0", "vatRate": "0"}}
	f.Put("/bills/"+uuid.NewString(), references).RequireStatus(http.StatusOK)
}

func (f *fixture) getOrderReport() api.ProjectAccounting {
	return testserver.Decode[api.ProjectAccounting](f.Get(reportPath + "?orderId=" + f.order.ID.String()))
}

func (f *fixture) getSiteReport() api.ProjectAccounting {
	return testserver.Decode[api.ProjectAccounting](f.Get(reportPath + "?siteId=" + f.siteID.String()))
}

func TestMarginIsInvoicedLessLaborMaterialAndBills(t *testing.T) {
	f := newFixture(t)
	f.CreateProduct(fields{"kind": "labor", "buyPrice": "35", "sellUnit": "h"})
	f.CreateTimeEntry(fields{"siteId": f.siteID})
	f.createBill("5100", "150", fields{"siteId": f.siteID})
	f.createDocument("invoice", &f.order.ID, buildMaterial("300"))

	report := f.getOrderReport()

	assert.Equal(t, "280", report.LaborCost.String())
	assert.Equal(t, "730", report.CostTotal.String())
	assert.Equal(t, "270", report.Margin.String())
	assert.Equal(t, "27", report.MarginPct.String())
}

func TestMaterialOnLinesAndBillsCountsOnce(t *testing.T) {
	for billNet, expectedCost := range map[string]string{"120": "300", "300": "300", "340": "340"} {
		t.Run(billNet, func(t *testing.T) {
			f := newFixture(t)
			f.createBill("5000", billNet, fields{"siteId": f.siteID})

			assert.Equal(t, expectedCost, f.getOrderReport().CostTotal.String())
		})
	}
}

func TestFinalInvoiceReplacesOrderAndPartialInvoices(t *testing.T) {
	f := newFixture(t)
	f.createDocument("partialInvoice", &f.order.ID, testrecords.BuildItem(fields{"qty": "0.3", "unitCost": "300"}))
	f.createDocument("finalInvoice", &f.order.ID, buildMaterial("320"))

	report := f.getOrderReport()

	assert.Equal(t, "1000", report.InvoicedTotal.String())
	assert.Equal(t, "320", report.MaterialCost.String())
}

func TestCreditNoteLowersInvoicedTotal(t *testing.T) {
	f := newFixture(t)
	invoice := f.createDocument("invoice", &f.order.ID, buildPricedItem("1000"))
	f.createDocument("creditNote", &invoice.ID, buildPricedItem("100"))

	assert.Equal(t, "900", f.getOrderReport().InvoicedTotal.String())
}

func TestPaidTotalAndBalanceIncludeVat(t *testing.T) {
	f := newFixture(t)
	f.CreatePayment(f.createDocument("invoice", &f.order.ID, buildPricedItem("1000")), fields{"amount": "500"})

	report := f.getOrderReport()

	assert.Equal(t, "500", report.PaidTotal.String())
	assert.Equal(t, "690", report.Balance.String())
}

func TestCashDiscountLowersMarginByItsNetAmount(t *testing.T) {
	f := newFixture(t)
	invoice := f.createDocument("invoice", &f.order.ID, buildPricedItem("1000"))
	f.Post("/write-offs", fields{"id": uuid.New(), "documentId": invoice.ID, "kind": "cashDiscount", "amount": "23.80"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "980", f.getOrderReport().Margin.String())
}

func TestBundleGivesMaterialCostAndHourlyCost(t *testing.T) {
	f := newFixture(t)
	productID := f.CreateProduct(nil).ID
	f.createDocument("invoice", &f.order.ID, testrecords.BuildItem(fields{"productKind": "bundle", "qty": "10", "unitCost": "26", "components": []fields{
		{"productId": productID, "productKind": "material", "qtyPerUnit": "2", "unitCost": "3"},
		{"productId": productID, "productKind": "labor", "unit": "h", "qtyPerUnit": "0.5", "unitCost": "40"},
	}}))

	report := f.getOrderReport()

	assert.Equal(t, "60", report.MaterialCost.String())
	assert.Equal(t, "40", report.HourlyCost.String())
}

func TestHoursWithoutHourlyCostAreFlagged(t *testing.T) {
	f := newFixture(t)
	f.CreateProduct(fields{"kind": "labor", "buyPrice": "280", "sellUnit": "day"})
	f.CreateTimeEntry(fields{"siteId": f.siteID})

	assert.Equal(t, api.HourlyCostSourceNone, f.getOrderReport().HourlyCostSource)
}

func TestOrderOnSharedSiteCountsOnlyItsOwnHoursAndBills(t *testing.T) {
	f := newFixture(t)
	f.createDocument("order", nil, buildPricedItem("500"))
	f.CreateTimeEntry(fields{"siteId": f.siteID})
	billedEntry := f.CreateTimeEntry(fields{"siteId": f.siteID, "end": "09:00"})
	f.createDocument("invoice", &f.order.ID, testrecords.BuildItem(fields{"timeEntryIds": []uuid.UUID{billedEntry.ID}}))
	f.createBill("5100", "70", fields{"siteId": f.siteID})
	f.createBill("5100", "40", fields{"purchaseOrderId": f.createDocument("purchaseOrder", &f.order.ID, buildPricedItem("40")).ID})

	report := f.getOrderReport()

	assert.True(t, report.IsSiteShared)
	assert.Equal(t, 60, report.Minutes)
	assert.Equal(t, "40", report.OtherBillTotal.String())
}

func TestSiteQuotesEachJobOnce(t *testing.T) {
	f := newFixture(t)
	offer := f.createDocument("offer", nil, buildPricedItem("500"))
	f.createDocument("order", &offer.ID, buildPricedItem("500"))
	f.createDocument("offer", nil, buildPricedItem("9000"))

	assert.Equal(t, "1500", f.getSiteReport().QuotedTotal.String())
}

func TestDraftsDoNotCount(t *testing.T) {
	f := newFixture(t)
	f.CreateDraft(fields{"siteId": f.siteID})

	assert.Equal(t, "0", f.getSiteReport().InvoicedTotal.String())
}

func TestReportRequiresOrderOrSite(t *testing.T) {
	testrecords.StartWorkspace(t).Get(reportPath).RequireFieldError("orderId")
}

func TestReportHidesProjectsOfAnotherCompany(t *testing.T) {
	f := newFixture(t)
	otherWorkspace := testrecords.NewWorkspace(f.Server)

	otherWorkspace.Get(reportPath + "?orderId=" + f.order.ID.String()).RequireStatus(http.StatusNotFound)
	otherWorkspace.Get(reportPath + "?siteId=" + f.siteID.String()).RequireStatus(http.StatusNotFound)
}

func TestReportPrintsAsPDF(t *testing.T) {
	f := newFixture(t)

	response := f.Get(reportPath + "/pdf?siteId=" + f.siteID.String()).RequireStatus(http.StatusOK)

	assert.True(t, strings.HasPrefix(string(response.Body), "%PDF-"))
}
