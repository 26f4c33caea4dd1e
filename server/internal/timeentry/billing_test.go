package timeentry_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func buildTimeDocument(docType string, entryID uuid.UUID) fields {
	return fields{"type": docType, "positions": []fields{testrecords.BuildItem(fields{"timeEntryIds": []uuid.UUID{entryID}})}}
}

func getClaimingID(workspace *testrecords.Workspace, entry api.TimeEntry) *uuid.UUID {
	return testserver.Decode[api.TimeEntry](workspace.Get(getEntryPath(entry))).DocumentID
}

func TestFinalizeInvoiceClaimsTimeEntry(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	entry := workspace.CreateTimeEntry(nil)

	invoice := workspace.CreateFinalDocument(buildTimeDocument("invoice", entry.ID))

	assert.Equal(t, &invoice.ID, getClaimingID(workspace, entry))
}

func TestFinalizeHourlyReportLeavesTimeEntryUnclaimed(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	entry := workspace.CreateTimeEntry(nil)

	workspace.CreateFinalDocument(buildTimeDocument("hourlyReport", entry.ID))

	assert.Nil(t, getClaimingID(workspace, entry))
}

func TestClaimedTimeEntryIsLocked(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	entry := workspace.CreateTimeEntry(nil)
	workspace.CreateFinalDocument(buildTimeDocument("invoice", entry.ID))

	workspace.Update(getEntryPath(entry), fields{"end": "17:00"}).RequireProblem(http.StatusConflict, "time_entry_locked")
	workspace.DeleteRecord(getEntryPath(entry)).RequireProblem(http.StatusConflict, "time_entry_locked")
}

func TestFinalizeInvoiceRejectsClaimedTimeEntry(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	entry := workspace.CreateTimeEntry(nil)
	secondDraft := workspace.CreateDraft(buildTimeDocument("invoice", entry.ID))
	workspace.CreateFinalDocument(buildTimeDocument("invoice", entry.ID))

	workspace.Finalize(secondDraft).RequireProblem(http.StatusConflict, "time_entry_billed")
}

func TestCancellingInvoiceReleasesTimeEntry(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	entry := workspace.CreateTimeEntry(nil)
	invoice := workspace.CreateFinalDocument(buildTimeDocument("invoice", entry.ID))

	workspace.CreateFinalDocument(fields{"type": "creditNote", "sourceDocId": invoice.ID, "isCancellation": true})

	assert.Nil(t, getClaimingID(workspace, entry))
}

func TestInvoiceDoesNotRestoreDeletedTimeEntry(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	entry := workspace.CreateTimeEntry(nil)
	workspace.DeleteRecord(getEntryPath(entry)).RequireStatus(http.StatusNoContent)

	workspace.CreateFinalDocument(buildTimeDocument("invoice", entry.ID))

	workspace.Get(getEntryPath(entry)).RequireStatus(http.StatusNotFound)
}

func TestDraftRejectsTimeEntryOfAnotherCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	foreignEntry := testrecords.NewWorkspace(workspace.Server).CreateTimeEntry(nil)

	workspace.PutDraft(buildTimeDocument("invoice", foreignEntry.ID)).RequireFieldError("positions")
}
