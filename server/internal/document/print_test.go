package document_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func getPreviewText(workspace *testrecords.Workspace, request fields) string {
	var text strings.Builder
	for _, page := range testserver.Decode[api.Preview](workspace.Post("/previews", request)).Pages {
		for _, element := range page.Elements {
			text.WriteString(element.Text + "\n")
		}
	}
	return text.String()
}

func TestGetPDFRendersDraft(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	response := workspace.Get(getPath(workspace.CreateDraft(fields{"contactId": nil})) + "/pdf").RequireStatus(http.StatusOK)

	assert.Equal(t, "application/pdf", http.DetectContentType(response.Body))
}

func TestGetPDFDoesNotRenderAgainOnceStored(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	fileName := "documents/" + invoice.ID.String() + ".pdf"
	expected, err := workspace.Server.App.Files.WriteOnce(workspace.CompanyID, fileName, []byte("%PDF-1.4 from an earlier release"))
	require.NoError(t, err)

	assert.Equal(t, expected, workspace.Get(*invoice.PdfURL).Body)
}

func TestGetPDFOfFinalDocumentIgnoresLaterChanges(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	expected := workspace.Get(*invoice.PdfURL).RequireStatus(http.StatusOK).Body
	workspace.UpdateCompany(fields{"name": "Southfield Roofing"})
	workspace.CreatePayment(invoice, nil)

	response := workspace.Get(*invoice.PdfURL)

	assert.Equal(t, expected, response.Body)
	assert.Equal(t, "inline; filename=INV-0001.pdf", response.Header.Get("Content-Disposition"))
}

func TestGetPDFKeepsLogoFromTimeOfFinalizing(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	var logo bytes.Buffer
	require.NoError(t, png.Encode(&logo, image.NewGray(image.Rect(0, 0, 40, 40))))
	workspace.UpdateCompany(fields{"logoUrl": testserver.Decode[fields](workspace.Upload("/media", logo.Bytes(), nil))["url"]})
	invoice := workspace.CreateFinalDocument(nil)

	workspace.UpdateCompany(fields{"logoUrl": nil})

	assert.True(t, bytes.Contains(workspace.Get(*invoice.PdfURL).Body, []byte("/Subtype /Image")), "the PDF has no image")
}

func TestPreviewOfFinalDocumentIgnoresLaterEdits(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	workspace.UpdateCompany(fields{"name": "Renamed company"})
	workspace.Update("/contacts/"+workspace.Customer.ID.String(), fields{"name": "Renamed contact"}).RequireStatus(http.StatusOK)

	text := getPreviewText(workspace, fields{"documentId": invoice.ID})

	assert.Contains(t, text, "Mill Lane Estates")
	assert.NotContains(t, text, "Renamed")
}

func TestPreviewPrintsNumberOfOrder(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	draft := workspace.CreateDraft(fields{"sourceDocId": workspace.CreateFinalDocument(fields{"type": "order"}).ID})

	assert.Contains(t, getPreviewText(workspace, fields{"documentId": draft.ID}), "ORD-0001")
}

func TestPreviewComputesTotalsOfUnsavedDocument(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	unsaved := fields{"version": 0, "type": "offer", "positions": []fields{buildItem(nil)}}

	assert.Contains(t, getPreviewText(workspace, fields{"document": unsaved}), "€1,190.00")
}

func TestPreviewOfSamplePrintsOwnCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	assert.Contains(t, getPreviewText(workspace, fields{"docType": "invoice"}), "office@northfield.example")
}

func TestPreviewRequiresData(t *testing.T) {
	testrecords.StartWorkspace(t).Post("/previews", fields{}).RequireFieldError("documentId")
}

func TestPreviewScalesLaborShareWithFixedPrice(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	draft := workspace.CreateDraft(fields{"fixedPrice": "900", "positions": []fields{buildItem(fields{"unitLaborPrice": "600"})}})

	assert.Contains(t, getPreviewText(workspace, fields{"documentId": draft.ID}), "€642.60")
}

func TestPreviewCallsLaborShareMinimumIfLineMayHoldMore(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	for name, testCase := range map[string]struct {
		otherItem fields
		expected  string
	}{
		"material":                 {fields{"productKind": "material"}, "labor of €1,190.00"},
		"service":                  {fields{"productKind": "service"}, "labor of at least €1,190.00"},
		"typed line":               {nil, "labor of at least €1,190.00"},
		"service with labor price": {fields{"productKind": "service", "unitLaborPrice": "100"}, "labor of €1,309.00"},
	} {
		draft := workspace.CreateDraft(fields{"positions": []fields{buildItem(fields{"productKind": "labor"}), buildItem(testCase.otherItem)}})

		assert.Contains(t, getPreviewText(workspace, fields{"documentId": draft.ID}), testCase.expected, name)
	}
}

func TestRepairOrderWithoutLinesPrintsItsFault(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	repairOrder := workspace.CreateFinalDocument(fields{"type": "repairOrder", "fault": "Ceiling is damp", "positions": []fields{}})

	assert.Contains(t, getPreviewText(workspace, fields{"documentId": repairOrder.ID}), "Ceiling is damp")
}

func TestTreeOf200LevelsTotalsAndPrints(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	var positions []fields
	var parentID *uuid.UUID
	for range 200 {
		id := uuid.New()
		positions = append(positions, fields{"id": id, "parentId": parentID, "kind": "title", "text": "Level"})
		parentID = &id
	}
	positions = append(positions, testrecords.BuildItem(fields{"parentId": parentID, "text": "Deepest"}))

	offer := workspace.CreateFinalDocument(fields{"type": "offer", "positions": positions})

	assert.Equal(t, "1000", offer.Positions[0].LineNet.String())
	assert.Contains(t, getPreviewText(workspace, fields{"documentId": offer.ID}), "Deepest")
}
