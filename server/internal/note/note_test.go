package note_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

func TestPutNoteRejectsBlankText(t *testing.T) {
	testrecords.StartWorkspace(t).PutNote(fields{"text": " \n"}).RequireFieldError("text")
}

func TestPutNoteRejectsTargetOfAnotherType(t *testing.T) {
	testrecords.StartWorkspace(t).PutNote(fields{"targetType": "site"}).RequireFieldError("targetId")
}

func TestPutNoteRejectsTargetOfAnotherCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	other := testrecords.NewWorkspace(workspace.Server)

	workspace.PutNote(fields{"targetId": other.Customer.ID}).RequireFieldError("targetId")
}

func TestPutNoteKeepsTimeOfOfflineWriting(t *testing.T) {
	expected := time.Date(2026, time.March, 2, 7, 30, 0, 0, time.UTC)

	note := testserver.Decode[api.Note](testrecords.StartWorkspace(t).PutNote(fields{"writtenAt": expected}))

	assert.Equal(t, expected, note.WrittenAt)
}

func TestListNotesFiltersByTarget(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	product := workspace.CreateProduct(nil)
	workspace.PutNote(nil).RequireStatus(http.StatusOK)
	workspace.PutNote(fields{"targetType": "product", "targetId": product.ID, "text": "Stir well"}).RequireStatus(http.StatusOK)

	page := testserver.Decode[api.NotePage](workspace.Get("/notes?targetId=" + product.ID.String()))

	require.Len(t, page.Items, 1)
	assert.Equal(t, "Stir well", page.Items[0].Text)
}

func TestListNotesOmitsThoseOfDeletedTarget(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	site := workspace.CreateSite(nil)
	workspace.PutNote(nil).RequireStatus(http.StatusOK)
	workspace.PutNote(fields{"targetType": "site", "targetId": site.ID}).RequireStatus(http.StatusOK)

	workspace.DeleteRecord(testrecords.GetSitePath(site)).RequireStatus(http.StatusNoContent)

	page := testserver.Decode[api.NotePage](workspace.Get("/notes"))
	require.Len(t, page.Items, 1)
	assert.Equal(t, workspace.Customer.ID, page.Items[0].TargetID)
}

func TestRestoredTargetHasItsNotes(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.PutNote(nil).RequireStatus(http.StatusOK)
	workspace.DeleteRecord("/contacts/" + workspace.Customer.ID.String()).RequireStatus(http.StatusNoContent)

	workspace.PutNote(nil).RequireStatus(http.StatusOK)

	assert.Len(t, testserver.Decode[api.NotePage](workspace.Get("/notes")).Items, 2)
}

func TestDeleteTargetRejectsUnseenNote(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	product := workspace.CreateProduct(nil)
	cursor := workspace.ReadCursor()
	workspace.PutNote(fields{"targetType": "product", "targetId": product.ID}).RequireStatus(http.StatusOK)

	response := workspace.Delete("/products/" + product.ID.String() + "?version=1&seenCursor=" + cursor)

	response.RequireProblem(http.StatusConflict, "stale_version")
}
