package document_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func TestListDocumentsFiltersAndSearchesNewestFirst(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	bakery := workspace.CreateContact(fields{"name": "Bäckerei Roth"})
	workspace.CreateFinalDocument(fields{"subject": "Facade", "date": "2027-03-02"})
	workspace.CreateDraft(fields{"subject": "Stairwell", "date": "2027-03-03"})
	workspace.CreateDraft(fields{"subject": "Shop", "date": "2027-03-01", "type": "offer", "contactId": bakery.ID})
	cases := map[string][]string{
		"":                                {"Stairwell", "Facade", "Shop"},
		"type=invoice":                    {"Stairwell", "Facade"},
		"type=invoice&status=draft":       {"Stairwell"},
		"contactId=" + bakery.ID.String(): {"Shop"},
		"search=inv-0001":                 {"Facade"},
		"search=backerei+shop":            {"Shop"},
	}
	for query, expected := range cases {
		var actual []string
		for _, item := range testserver.Decode[api.DocumentPage](workspace.Get("/documents?" + query)).Items {
			actual = append(actual, item.Subject)
		}
		assert.Equal(t, expected, actual, "query %q", query)
	}
}

func TestListDocumentsOmitsPositions(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateDraft(nil)

	assert.NotContains(t, string(workspace.Get("/documents").RequireStatus(http.StatusOK).Body), `"positions"`)
}

func TestChangeFeedCarriesPositions(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	draft := workspace.CreateDraft(nil)

	assert.Contains(t, string(workspace.Get("/sync/changes").Body), draft.Positions[0].ID.String())
}

func TestArchiveDocumentKeepsBalance(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	archived := testserver.Decode[fields](workspace.Post(getPath(workspace.CreateFinalDocument(nil))+"/archive", nil))

	assert.Subset(t, archived, fields{"status": "archived", "balance": "1190"})
}

func TestRestoreDocumentReturnsToEarlierStatus(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	workspace.Post(getPath(invoice)+"/archive", nil).RequireStatus(http.StatusOK)

	workspace.Post(getPath(invoice)+"/restore", nil).RequireStatus(http.StatusOK)

	assert.EqualValues(t, "final", workspace.ReloadDocument(invoice).Status)
}
