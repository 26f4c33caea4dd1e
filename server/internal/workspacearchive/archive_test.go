package workspacearchive_test

import (
	"archive/zip"
	"bytes"
	"image"
	"image/png"
	"io/fs"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func downloadArchive(t *testing.T, client *testserver.Client) *zip.Reader {
	content := client.Get("/exports/archive").RequireStatus(http.StatusOK).Body
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	return archive
}

func readFile(t *testing.T, archive *zip.Reader, name string) string {
	content, err := fs.ReadFile(archive, name)
	require.NoError(t, err)
	return string(content)
}

func TestArchiveHoldsRecordsAndJournal(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)

	archive := downloadArchive(t, workspace.Client)

	for _, name := range []string{"documents.json", "records/document.json", "records/journalEntry.json"} {
		assert.Contains(t, readFile(t, archive, name), invoice.ID.String())
	}
	assert.Contains(t, readFile(t, archive, "contacts.csv"), workspace.Customer.Name)
}

func TestArchiveHoldsTheIssuedAndTheSignedPDF(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	offer := workspace.CreateFinalDocument(testrecords.Fields{"type": "offer"})
	signature := testrecords.Fields{"id": offer.ID, "signerName": "Helen Marsh", "strokes": [][][2]int{{{0, 10}, {20, 0}}}}
	workspace.Post(testrecords.GetDocumentPath(offer)+"/signatures", signature).RequireStatus(http.StatusOK)

	archive := downloadArchive(t, workspace.Client)

	assert.Equal(t, string(workspace.Get(*offer.PdfURL).Body), readFile(t, archive, "pdf/"+*offer.Number+".pdf"))
	assert.Contains(t, readFile(t, archive, "pdf/"+*offer.Number+"-signed.pdf"), "%PDF")
}

func TestArchiveHoldsTheEInvoice(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	address := testrecords.Fields{"street": "Werkstraße 1", "city": "Berlin", "country": "DE"}
	workspace.UpdateCompany(testrecords.Fields{"taxId": "DE123456789", "address": address})
	workspace.Customer = workspace.CreateContact(testrecords.Fields{"addresses": []testrecords.Fields{address}})
	invoice := workspace.CreateFinalDocument(nil)

	archive := downloadArchive(t, workspace.Client)

	expected := workspace.Get(testrecords.GetDocumentPath(invoice) + "/e-invoice").Body
	assert.Equal(t, string(expected), readFile(t, archive, "e-invoices/"+*invoice.Number+".xml"))
}

func TestArchiveHoldsImagesUnderTheirURLs(t *testing.T) {
	client := testserver.Start(t).SignIn()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 2, 2))))
	upload := testserver.Decode[api.MediaUpload](client.Upload("/media", content.Bytes(), nil))

	archive := downloadArchive(t, client)

	assert.Equal(t, string(client.Get(upload.URL).Body), readFile(t, archive, strings.TrimPrefix(upload.URL, "/")+".png"))
}

func TestArchiveOmitsOtherCompanies(t *testing.T) {
	other := testrecords.StartWorkspace(t)
	invoice := other.CreateFinalDocument(nil)

	archive := downloadArchive(t, other.Server.SignIn())

	for _, file := range archive.File {
		assert.NotRegexp(t, other.Customer.Name+"|"+*invoice.Number, file.Name+readFile(t, archive, file.Name))
	}
}
