package timeentry_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testcases"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

func getEntryPath(entry api.TimeEntry) string { return "/time-entries/" + entry.ID.String() }

type sharedCase struct {
	Name     string
	Input    fields
	Expected struct {
		Minutes      int
		InvalidField string
	}
}

func TestPutTimeEntryMatchesSharedCases(t *testing.T) {
	cases := testcases.Read[sharedCase](t, "timeEntries.json")

	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			response := testrecords.StartWorkspace(t).PutTimeEntry(testCase.Input)

			if testCase.Expected.InvalidField != "" {
				response.RequireFieldError(testCase.Expected.InvalidField)
			} else {
				assert.Equal(t, testCase.Expected.Minutes, testserver.Decode[api.TimeEntry](response).Minutes)
			}
		})
	}
}

func TestPutTimeEntryRejectsTimePastMidnight(t *testing.T) {
	testrecords.StartWorkspace(t).PutTimeEntry(fields{"end": "24:01"}).RequireFieldError("end")
}

func TestPutTimeEntryIgnoresComputedFields(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	entry := workspace.CreateTimeEntry(fields{"minutes": 5, "documentId": workspace.CreateDraft(nil).ID})

	assert.Equal(t, 480, entry.Minutes)
	assert.Nil(t, entry.DocumentID)
}

func TestPutTimeEntryRejectsSiteOfAnotherCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	foreignSiteID := testrecords.NewWorkspace(workspace.Server).CreateSite(nil).ID

	workspace.PutTimeEntry(fields{"siteId": foreignSiteID}).RequireFieldError("siteId")
}

func TestListTimeEntriesAppliesEveryFilter(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	siteID := workspace.CreateSite(nil).ID
	expected := workspace.CreateTimeEntry(fields{"siteId": siteID, "worker": "Ana"})
	workspace.CreateTimeEntry(fields{"worker": "Ana"})
	workspace.CreateTimeEntry(fields{"siteId": siteID, "worker": "Ben"})
	workspace.CreateTimeEntry(fields{"siteId": siteID, "worker": "Ana", "date": "2027-01-03"})
	workspace.CreateTimeEntry(fields{"siteId": siteID, "worker": "Ana", "date": "2027-01-05"})

	response := workspace.Get("/time-entries?startDate=2027-01-04&endDate=2027-01-04&worker=Ana&siteId=" + siteID.String())

	entries := testserver.Decode[api.TimeEntryPage](response).Items
	require.Len(t, entries, 1)
	assert.Equal(t, expected.ID, entries[0].ID)
}

func TestExportTimeEntriesListsWorkersInCompanyLocale(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.UpdateCompany(fields{"locale": "de-DE"})
	siteID := workspace.CreateSite(fields{"name": "Mühlweg 14"}).ID
	workspace.CreateTimeEntry(fields{"worker": "Ben", "activity": "=1+1"})
	workspace.CreateTimeEntry(fields{"worker": "Ana", "siteId": siteID, "date": "2027-01-05", "end": "08:50"})

	response := workspace.Get("/exports/time-entries").RequireStatus(http.StatusOK)

	expected := "\ufeffMitarbeiter;Datum;Beginn;Ende;Pause (Min.);Minuten;Stunden;Baustelle;Tätigkeit\n" +
		"Ana;2027-01-05;07:30;08:50;30;50;0,83;Mühlweg 14;\n" +
		"Ben;2027-01-04;07:30;16:00;30;480;8,00;;'=1+1\n"
	assert.Equal(t, expected, string(response.Body))
}

func TestExportTimeEntriesOmitsDeletedAndForeignEntries(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.DeleteRecord(getEntryPath(workspace.CreateTimeEntry(nil))).RequireStatus(http.StatusNoContent)
	testrecords.NewWorkspace(workspace.Server).CreateTimeEntry(nil)

	response := workspace.Get("/exports/time-entries").RequireStatus(http.StatusOK)

	assert.NotContains(t, string(response.Body), "2027-01-04")
}

func TestExportTimeEntriesRejectsReversedPeriod(t *testing.T) {
	testrecords.StartWorkspace(t).Get("/exports/time-entries?startDate=2027-02-01&endDate=2027-01-01").RequireFieldError("endDate")
}

func TestDeleteSiteRejectsSiteWithTimeEntries(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	siteID := workspace.CreateSite(nil).ID
	workspace.CreateTimeEntry(fields{"siteId": siteID})

	workspace.DeleteRecord("/sites/"+siteID.String()).RequireProblem(http.StatusConflict, "record_in_use")
}
