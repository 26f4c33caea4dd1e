package document_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

// renderFromStoredSnapshot deletes the stored PDF of document, and has another instance render it.
func renderFromStoredSnapshot(t *testing.T, workspace *testrecords.Workspace, document api.Document) []byte {
	t.Helper()
	companyDirectory := filepath.Join(workspace.Server.Settings.MediaDirectory, workspace.CompanyID.String())
	require.NoError(t, os.Remove(filepath.Join(companyDirectory, "documents", document.ID.String()+".pdf")))
	return workspace.Server.StartSecondInstance().NewClient(workspace.Token).Get(*document.PdfURL).RequireStatus(http.StatusOK).Body
}

func TestPrerenderedPDFEqualsThatOfStoredSnapshot(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	item := buildItem(fields{"qty": "2.500", "unitPrice": "10.5000", "discountPct": "5.00"})
	invoice := workspace.CreateFinalDocument(fields{"positions": []fields{item}})

	actual := workspace.Get(*invoice.PdfURL).Body

	assert.Equal(t, renderFromStoredSnapshot(t, workspace, invoice), actual)
}

func TestPrerenderedPDFBelongsToRequestedDocument(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateFinalDocument(fields{"subject": "Loft"})
	invoice := workspace.CreateFinalDocument(fields{"subject": "Stairwell"})
	workspace.CreateFinalDocument(fields{"subject": "Garage"})

	actual := workspace.Get(*invoice.PdfURL).Body

	assert.Equal(t, renderFromStoredSnapshot(t, workspace, invoice), actual)
}

func TestPDFIgnoresPrerenderingOfRolledBackFinalization(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.UpdateCompany(fields{"lockDate": "2027-02-28"})
	draft := workspace.CreateDraft(fields{"date": "2027-02-28"})
	workspace.Finalize(draft).RequireProblem(http.StatusUnprocessableEntity, "period_locked")
	redated := testserver.Decode[api.Document](workspace.Update(getPath(draft), fields{"date": "2027-03-01"}))
	invoice := testserver.Decode[api.Document](workspace.Finalize(redated))

	actual := workspace.Get(*invoice.PdfURL).Body

	assert.Equal(t, renderFromStoredSnapshot(t, workspace, invoice), actual)
}
