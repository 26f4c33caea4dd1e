package einvoice_test

import (
	"bytes"
	"io"
	"net/http"
	"testing"

	pdfcpu "github.com/pdfcpu/pdfcpu/pkg/api"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/model"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

const (
	coreGuideline  = "urn:cen.eu:en16931:2017"
	buyerReference = "04011000-12345-34"
)

func mailDocument(workspace *testrecords.Workspace, document api.Document) testserver.Mail {
	workspace.Post(testrecords.GetDocumentPath(document)+"/send", fields{"recipients": []string{customerEmail}}).RequireStatus(http.StatusAccepted)
	return workspace.Server.Inbox.WaitForMail(customerEmail)
}

func TestBuyerReferenceSelectsXRechnung(t *testing.T) {
	workspace := startWorkspace(t)

	invoice := getEInvoice(t, workspace, workspace.CreateFinalDocument(fields{"buyerReference": buyerReference}))

	assert.Equal(t, coreGuideline+"#compliant#urn:xeinkauf.de:kosit:xrechnung_3.0", getGuideline(invoice))
	assert.Equal(t, buyerReference, getAgreement(invoice).GetText("BuyerReference"))
}

func TestIncompleteXRechnungFallsBackToCoreGuideline(t *testing.T) {
	workspace := startWorkspace(t)
	workspace.UpdateCompany(fields{"phone": ""})

	invoice := getEInvoice(t, workspace, workspace.CreateFinalDocument(fields{"buyerReference": buyerReference}))

	assert.Equal(t, coreGuideline, getGuideline(invoice))
}

func TestTaxNumberIdentifiesSellerWithoutVATID(t *testing.T) {
	workspace := startWorkspace(t)
	workspace.UpdateCompany(fields{"taxId": "21/815/08150"})

	seller := getAgreement(getEInvoice(t, workspace, workspace.CreateFinalDocument(nil))).Find("SellerTradeParty")

	assert.Equal(t, "21/815/08150", seller.GetText("ID"))
	assert.Equal(t, "FC", seller.Find("SpecifiedTaxRegistration", "ID").GetAttribute("schemeID"))
}

func TestCreditNoteRefersToItsInvoice(t *testing.T) {
	workspace := startWorkspace(t)
	creditNote := createFollowUp(workspace, "creditNote", workspace.CreateFinalDocument(nil), buildItems(fields{}))

	settlement := getSettlement(getEInvoice(t, workspace, creditNote))

	assert.Equal(t, "INV-0001", settlement.GetText("InvoiceReferencedDocument", "IssuerAssignedID"))
}

func TestUnitsBecomeCodes(t *testing.T) {
	workspace := startWorkspace(t)
	items := buildItems(fields{"unit": "m²"}, fields{"unit": "Std."}, fields{"unit": "lump sum"}, fields{"unit": "window"})

	var codes []string
	for _, line := range listLines(getEInvoice(t, workspace, workspace.CreateFinalDocument(fields{"positions": items}))) {
		codes = append(codes, line.Find("SpecifiedLineTradeDelivery", "BilledQuantity").GetAttribute("unitCode"))
	}

	assert.Equal(t, []string{"MTK", "HUR", "LS", "C62"}, codes)
}

func TestMarkupInTextStaysText(t *testing.T) {
	workspace := startWorkspace(t)
	document := workspace.CreateFinalDocument(fields{"positions": buildItems(fields{"text": "</ram:Name> & \x01 ⅜″"})})

	line := listLines(getEInvoice(t, workspace, document))[0]

	assert.Equal(t, "</ram:Name> & \uFFFD ⅜″", line.GetText("SpecifiedTradeProduct", "Name"))
}

func TestEInvoiceIgnoresChangesAfterFinalizing(t *testing.T) {
	workspace := startWorkspace(t)
	document := workspace.CreateFinalDocument(nil)

	workspace.UpdateCompany(fields{"name": "Southfield Roofing"})

	assert.Equal(t, "Northfield Painting", getAgreement(getEInvoice(t, workspace, document)).GetText("SellerTradeParty", "Name"))
}

func TestIncompleteInvoiceNamesMissingDetails(t *testing.T) {
	workspace := startWorkspace(t)
	document := workspace.CreateFinalDocument(fields{"contactId": workspace.CreateContact(nil).ID, "taxTreatment": "reverseCharge"})

	problem := requestEInvoice(workspace, document).RequireProblem(http.StatusUnprocessableEntity, "e_invoice_incomplete")

	assert.Contains(t, problem.Detail, "the customer's address, the customer's VAT ID")
}

func TestDraftHasNoEInvoice(t *testing.T) {
	workspace := startWorkspace(t)

	requestEInvoice(workspace, workspace.CreateDraft(nil)).RequireProblem(http.StatusConflict, "document_not_final")
}

func TestOfferAndOpeningReceivableHaveNoEInvoice(t *testing.T) {
	workspace := startWorkspace(t)

	for _, document := range []api.Document{workspace.CreateFinalDocument(fields{"type": "offer"}), workspace.CreateOpeningReceivable(nil)} {
		requestEInvoice(workspace, document).RequireProblem(http.StatusConflict, "e_invoice_unsupported")
	}
}

func TestEInvoiceIsHiddenFromOtherCompanies(t *testing.T) {
	workspace := startWorkspace(t)

	requestEInvoice(testrecords.NewWorkspace(workspace.Server), workspace.CreateFinalDocument(nil)).RequireStatus(http.StatusNotFound)
}

func TestPDFEmbedsTheEInvoice(t *testing.T) {
	workspace := startWorkspace(t)
	document := workspace.CreateFinalDocument(nil)
	file := bytes.NewReader(workspace.Get(*document.PdfURL).Body)

	attachments, err := pdfcpu.ExtractAttachmentsRaw(t.Context(), file, "", []string{"factur-x.xml"}, model.NewStatelessConfiguration())

	require.NoError(t, err)
	require.Len(t, attachments, 1)
	embedded, err := io.ReadAll(attachments[0])
	require.NoError(t, err)
	assert.Equal(t, requestEInvoice(workspace, document).Body, embedded)
}

func TestPDFOfIncompleteInvoiceEmbedsNothing(t *testing.T) {
	workspace := startWorkspace(t)
	workspace.UpdateCompany(fields{"taxId": ""})

	file := workspace.Get(*workspace.CreateFinalDocument(nil).PdfURL).RequireStatus(http.StatusOK).Body

	assert.False(t, bytes.Contains(file, []byte("factur-x.xml")))
}

func TestMailAttachesXRechnung(t *testing.T) {
	workspace := startWorkspace(t)
	document := workspace.CreateFinalDocument(fields{"buyerReference": buyerReference})

	attachments := mailDocument(workspace, document).Attachments

	require.Len(t, attachments, 2)
	assert.Equal(t, "INV-0001.xml", attachments[1].Name)
	assert.Equal(t, requestEInvoice(workspace, document).Body, attachments[1].Content)
}

func TestMailWithoutBuyerReferenceAttachesOnlyPDF(t *testing.T) {
	workspace := startWorkspace(t)

	assert.Len(t, mailDocument(workspace, workspace.CreateFinalDocument(nil)).Attachments, 1)
}
