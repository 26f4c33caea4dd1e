package document_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/internal/testrecords"
)

func TestPutDocumentRejectsSiteOfAnotherCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	foreignSite := testrecords.NewWorkspace(workspace.Server).CreateSite(nil)

	workspace.PutDraft(fields{"siteId": foreignSite.ID}).RequireFieldError("siteId")
}

func TestDocumentPrintsItsSite(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	invoice := workspace.CreateFinalDocument(fields{"siteId": workspace.CreateSite(fields{"name": "Boathouse"}).ID})

	assert.Contains(t, getPreviewText(workspace, fields{"documentId": invoice.ID}), "Site: Boathouse")
}

func TestDeleteRejectsSiteOfFinalDocument(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	site := workspace.CreateSite(nil)
	workspace.CreateFinalDocument(fields{"siteId": site.ID})

	workspace.DeleteRecord("/sites/" + site.ID.String()).RequireStatus(http.StatusConflict)
}

func TestHourlyReportPrintsItsTimeEntries(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	item := testrecords.BuildItem(fields{"timeEntryIds": []any{workspace.CreateTimeEntry(fields{"activity": "Sanding doors"}).ID}})

	report := workspace.CreateFinalDocument(fields{"type": "hourlyReport", "positions": []fields{item}})

	assert.Contains(t, getPreviewText(workspace, fields{"documentId": report.ID}), "Sanding doors")
}
