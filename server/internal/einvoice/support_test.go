package einvoice_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
	"corbel/server/internal/xmltree"
)

type fields = testrecords.Fields

const customerEmail = "accounts@mill-lane.example"

// startWorkspace returns a company and a customer with all the data that XRechnung requires.
func startWorkspace(tb testing.TB) *testrecords.Workspace {
	tb.Helper()
	workspace := testrecords.StartWorkspace(tb)
	workspace.UpdateCompany(fields{
		"taxId": "DE 123 456 789", "phone": "+49 30 23125 100", "iban": "DE89 3704 0044 0532 0130 00",
		"address": fields{"street": "Werkstraße 1", "zip": "10115", "city": "Berlin", "country": "DE"},
	})
	workspace.Customer = workspace.CreateContact(fields{
		"email": customerEmail, "vatId": "DE987654321",
		"addresses": []fields{{"type": "billing", "street": "Mühlenweg 4", "zip": "10437", "city": "Berlin"}},
	})
	return workspace
}

func requestEInvoice(workspace *testrecords.Workspace, document api.Document) *testserver.Response {
	return workspace.Get(testrecords.GetDocumentPath(document) + "/e-invoice")
}

func getEInvoice(t *testing.T, workspace *testrecords.Workspace, document api.Document) *xmltree.Node {
	t.Helper()
	file, err := xmltree.Parse(requestEInvoice(workspace, document).RequireStatus(http.StatusOK).Body)
	require.NoError(t, err)
	return file.Find("CrossIndustryInvoice")
}

func getGuideline(invoice *xmltree.Node) string {
	return invoice.GetText("ExchangedDocumentContext", "GuidelineSpecifiedDocumentContextParameter", "ID")
}

func listLines(invoice *xmltree.Node) []*xmltree.Node {
	return invoice.Find("SupplyChainTradeTransaction").FindAll("IncludedSupplyChainTradeLineItem")
}

func getAgreement(invoice *xmltree.Node) *xmltree.Node {
	return invoice.Find("SupplyChainTradeTransaction", "ApplicableHeaderTradeAgreement")
}

func getSettlement(invoice *xmltree.Node) *xmltree.Node {
	return invoice.Find("SupplyChainTradeTransaction", "ApplicableHeaderTradeSettlement")
}

func buildItems(items ...fields) []fields {
	for index, item := range items {
		item["sort"] = index
		items[index] = testrecords.BuildItem(item)
	}
	return items
}

// buildTwoRateItems returns items of standardNet at 19% and reducedNet at 7%.
func buildTwoRateItems(standardNet, reducedNet string) []fields {
	return buildItems(fields{"unitPrice": standardNet}, fields{"unitPrice": reducedNet, "vatRate": "7"})
}

func createFollowUp(workspace *testrecords.Workspace, documentType string, source api.Document, items []fields) api.Document {
	return workspace.CreateFinalDocument(fields{"type": documentType, "sourceDocId": source.ID, "positions": items})
}

// createFinalInvoice returns an invoice of 1,000.00 at 19% and 500.00 at 7% that deducts 500.00 and 150.00.
func createFinalInvoice(workspace *testrecords.Workspace, taxTreatment string) api.Document {
	order := workspace.CreateFinalDocument(fields{"type": "order", "positions": buildTwoRateItems("1000", "500")})
	createFollowUp(workspace, "partialInvoice", order, buildTwoRateItems("300", "100"))
	createFollowUp(workspace, "partialInvoice", order, buildTwoRateItems("200", "50"))
	return workspace.CreateFinalDocument(fields{
		"type": "finalInvoice", "sourceDocId": order.ID, "taxTreatment": taxTreatment, "positions": buildTwoRateItems("1000", "500"),
	})
}
