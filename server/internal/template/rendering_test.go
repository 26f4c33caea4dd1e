package template_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
	"corbel/server/internal/media"
	"corbel/server/internal/printable"
	"corbel/server/internal/template"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func uploadImage(t *testing.T, client *testserver.Client) string {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewNRGBA(image.Rect(0, 0, 40, 20))))
	return testserver.Decode[map[string]string](client.Upload("/media", content.Bytes(), nil))["url"]
}

func previewOffer(client *testserver.Client, blocks ...design.Block) api.Preview {
	return testserver.Decode[api.Preview](client.Post("/previews", api.PreviewRequest{DocType: "offer", Blocks: blocks}))
}

func listTexts(preview api.Preview) []string {
	var texts []string
	for _, element := range preview.Pages[0].Elements {
		texts = append(texts, element.Text)
	}
	return texts
}

func TestPreviewUsesCompanyTemplate(t *testing.T) {
	client := testserver.Start(t).SignIn()

	createTemplate(client, api.TemplateInput{DocType: "offer", Blocks: buildTextBlocks("Our price: {{grossTotal}}")})

	assert.Contains(t, listTexts(previewOffer(client)), "Our price: €4,233.60")
}

func TestDeletingTemplateRestoresBuiltInOne(t *testing.T) {
	client := testserver.Start(t).SignIn()
	expected := previewOffer(client)
	created := createTemplate(client, api.TemplateInput{DocType: "offer", Blocks: buildTextBlocks("Custom")})

	client.Delete("/templates/" + created.ID.String() + "?version=1").RequireStatus(204)

	assert.Equal(t, expected, previewOffer(client))
}

func TestEditingTemplateLeavesFinalDocumentUnchanged(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(testrecords.Fields{"type": "invoice"})
	request := api.PreviewRequest{DocumentID: &invoice.ID}
	expected := testserver.Decode[api.Preview](workspace.Post("/previews", request))

	createTemplate(workspace.Client, api.TemplateInput{DocType: "invoice", Blocks: buildTextBlocks("Redesigned")})

	assert.Equal(t, expected, testserver.Decode[api.Preview](workspace.Post("/previews", request)))
}

func TestPreviewFlagsImageOfAnotherCompany(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()

	preview := previewOffer(client,
		design.Block{ID: "own", Type: design.TypeImage, ImageURL: uploadImage(t, client)},
		design.Block{ID: "foreign", Type: design.TypeImage, ImageURL: uploadImage(t, server.SignIn())},
	)

	require.Len(t, preview.Warnings, 1)
	assert.Equal(t, "foreign", preview.Warnings[0].BlockID)
	assert.Equal(t, drawing.WarningMissingImage, preview.Warnings[0].Code)
}

func TestReportPDFEmbedsImageOfCompanyLetterhead(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	header := []design.Block{{Type: design.TypeImage, ImageURL: uploadImage(t, client)}}
	createTemplate(client, api.TemplateInput{DocType: "journal", Header: header})
	renderer := template.NewRenderer(media.NewService(server.App.Files))
	service := template.NewService(server.App.Feed, server.App.Companies, renderer)

	file, err := service.RenderReportPDF(t.Context(), client.CompanyID, printable.Report{Type: "journal"})

	require.NoError(t, err)
	assert.Contains(t, string(file), "/Subtype /Image")
}

func TestEditingTemplateLogoOrContactLeavesPDFBytesUnchanged(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(testrecords.Fields{"type": "invoice"})
	expected := workspace.Get(*invoice.PdfURL).RequireStatus(http.StatusOK).Body

	createTemplate(workspace.Client, api.TemplateInput{DocType: "invoice", Blocks: buildTextBlocks("Redesigned")})
	workspace.UpdateCompany(testrecords.Fields{"logoUrl": uploadImage(t, workspace.Client)})
	workspace.Update("/contacts/"+workspace.Customer.ID.String(), testrecords.Fields{"name": "Renamed"}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, workspace.Get(*invoice.PdfURL).Body)
}
