package document_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func createSite(workspace *testrecords.Workspace) api.Site {
	return testserver.Decode[api.Site](workspace.Put("/sites/"+uuid.NewString(), fields{"version": 0, "name": "Boathouse"}))
}

func TestPutDocumentRejectsSiteOfAnotherCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	foreignSite := createSite(testrecords.NewWorkspace(workspace.Server))

	workspace.PutDraft(fields{"siteId": foreignSite.ID}).RequireFieldError("siteId")
}

func TestDocumentPrintsItsSite(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	invoice := workspace.CreateFinalDocument(fields{"siteId": createSite(workspace).ID})

	assert.Contains(t, getPreviewText(workspace, fields{"documentId": invoice.ID}), "Site: Boathouse")
}

func TestDeleteRejectsSiteOfFinalDocument(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	site := createSite(workspace)
	workspace.CreateFinalDocument(fields{"siteId": site.ID})

	workspace.DeleteRecord("/sites/" + site.ID.String()).RequireStatus(http.StatusConflict)
}

func TestHourlyReportPrintsItsTimeEntries(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	item := testrecords.BuildItem(fields{"timeEntryIds": []any{workspace.CreateTimeEntry(fields{"activity": "Sanding doors"}).ID}})

	report := workspace.CreateFinalDocument(fields{"type": "hourlyReport", "positions": []fields{item}})

	assert.Contains(t, getPreviewText(workspace, fields{"documentId": report.ID}), "Sanding doors")
}
