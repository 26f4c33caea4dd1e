package documentfile_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

const partlyValidFile = `{"format": "corbel-documents", "formatVersion": 1, "documents": [
	{"document": {"version": 0, "type": "receipt", "number": "R-1"}},
	{"contact": {"version": 0, "name": "Alder Homes"}, "document": {"version": 0, "type": "offer", "positions": [
		{"id": "0b0e7c0c-58d4-4f0b-9d0e-3f1f6a1c2b01", "kind": "item", "qty": "2", "unitPrice": "5"}]}}]}`

func importFile(client *testserver.Client, content []byte) api.DocumentImportReport {
	return testserver.Decode[api.DocumentImportReport](client.Upload("/imports/documents", content, nil))
}

func getDraft(client *testserver.Client, result api.DocumentImportResult) api.Document {
	return testserver.Decode[api.Document](client.Get("/documents/" + result.DraftID.String()))
}

func TestFinalInvoiceImportsAsDraftWithoutPosting(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)

	draft := getDraft(workspace.Client, importFile(workspace.Client, workspace.Get("/exports/documents").Body).Results[0])

	assert.Equal(t, []any{api.DocumentStatusDraft, (*string)(nil), invoice.ContactID}, []any{draft.Status, draft.Number, draft.ContactID})
	assert.Empty(t, workspace.ListJournalEntries(draft))
}

func TestImportIntoAnotherCompanyKeepsPositionsAndAddsTheContact(t *testing.T) {
	source, titleID := testrecords.StartWorkspace(t), uuid.New()
	original := source.CreateDraft(fields{"positions": []fields{
		{"id": titleID, "kind": "title", "text": "Hall"},
		testrecords.BuildItem(fields{"parentId": titleID, "productId": source.CreateProduct(nil).ID}),
	}})
	target := source.Server.SignIn()

	result := importFile(target, source.Get("/exports/documents").Body).Results[0]

	original.Positions[1].ProductID = nil
	assert.Equal(t, original.Positions, getDraft(target, result).Positions)
	assert.Equal(t, []string{"“Mill Lane Estates” was added to your contacts."}, result.Notes)
}

func TestRepeatedImportCreatesNoDuplicates(t *testing.T) {
	client := testserver.Start(t).SignIn()
	importFile(client, []byte(partlyValidFile))

	assert.Zero(t, importFile(client, []byte(partlyValidFile)).CreatedCount)
}

func TestImportSkipsAndNamesAnInvalidDocument(t *testing.T) {
	report := importFile(testserver.Start(t).SignIn(), []byte(partlyValidFile))

	require.Equal(t, 1, report.CreatedCount)
	assert.Equal(t, "R-1", report.Results[0].Label)
	assert.Contains(t, report.Results[0].Notes[0], "document.type")
}

func TestImportRejectsUnusableFiles(t *testing.T) {
	client := testserver.Start(t).SignIn()

	for content, expected := range map[string]string{
		"Name,City": "isn't a complete document file",
		`{"format": "corbel-documents", "formatVersion": 2}`:                    "version 2",
		`{"format": "corbel-documents", "formatVersion": 1, "currency": "NZD"}`: "in NZD",
	} {
		assert.Contains(t, client.Upload("/imports/documents", []byte(content), nil).RequireFieldError("file"), expected)
	}
}

func TestExportListsEveryDocumentOfThePeriod(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateDraft(fields{"date": "2027-01-31"})
	for range 21 {
		workspace.CreateDraft(fields{"date": "2027-02-01"})
	}

	file := testserver.Decode[api.DocumentFile](workspace.Get("/exports/documents?startDate=2027-02-01&endDate=2027-02-01"))

	assert.Len(t, file.Documents, 21)
}

func FuzzImportDocuments(f *testing.F) {
	f.Add([]byte(partlyValidFile))
	// The first server migrates the database, which can exceed the time limit of one input.
	testserver.Start(f)
	f.Fuzz(func(t *testing.T, content []byte) {
		response := testserver.Start(t).SignIn().Upload("/imports/documents", content, nil)

		require.Less(t, response.Status, http.StatusInternalServerError)
	})
}
