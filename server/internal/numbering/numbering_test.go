package numbering_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

func updateRange(workspace *testrecords.Workspace, documentType api.DocumentType, changes fields) *testserver.Response {
	idsByType := map[api.DocumentType]uuid.UUID{}
	for _, numberRange := range testserver.Decode[api.NumberRangePage](workspace.Get("/number-ranges")).Items {
		idsByType[numberRange.DocumentType] = numberRange.ID
	}
	return workspace.Update("/number-ranges/"+idsByType[documentType].String(), changes)
}

func TestNewCompanyHasRangeForEveryType(t *testing.T) {
	client := testserver.Start(t).SignIn()

	assert.Len(t, testserver.Decode[api.NumberRangePage](client.Get("/number-ranges")).Items, 12)
}

func TestNumberFollowsPrefixYearWidthAndNextValue(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	updateRange(workspace, "invoice", fields{"prefix": "RE-", "includesYear": true, "width": 3, "nextValue": 42}).RequireStatus(http.StatusOK)

	invoice := workspace.CreateFinalDocument(fields{"date": "2026-12-31"})

	assert.Equal(t, "RE-2026-042", *invoice.Number)
}

func TestPutRangeRejectsNextValueThatWasUsed(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateFinalDocument(nil)

	message := updateRange(workspace, "invoice", fields{"nextValue": 1}).RequireFieldError("nextValue")

	assert.Contains(t, message, "INV-0001")
}

func TestPutRangeRejectsPrefixOfAnotherType(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	updateRange(workspace, "offer", fields{"prefix": "inv-", "nextValue": 500}).RequireFieldError("prefix")
}

func TestPutRangeRejectsNumbersThatAnotherTypeUsedEarlier(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateFinalDocument(nil)
	updateRange(workspace, "invoice", fields{"prefix": "RE-"}).RequireStatus(http.StatusOK)

	updateRange(workspace, "offer", fields{"prefix": "INV-"}).RequireFieldError("nextValue")
}

func restartRangeAfterInvoiceOf2026(workspace *testrecords.Workspace) {
	updateRange(workspace, "invoice", fields{"includesYear": true}).RequireStatus(http.StatusOK)
	workspace.CreateFinalDocument(fields{"date": "2026-12-30"})
	updateRange(workspace, "invoice", fields{"nextValue": 1}).RequireStatus(http.StatusOK)
}

func TestRangeWithYearRestartsInNewYear(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	restartRangeAfterInvoiceOf2026(workspace)

	assert.Equal(t, "INV-2027-0001", *workspace.CreateFinalDocument(nil).Number)
}

func TestFinalizeRejectsBackdatedDocumentWhoseNumberIsTaken(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	restartRangeAfterInvoiceOf2026(workspace)

	workspace.Finalize(workspace.CreateDraft(fields{"date": "2026-12-31"})).RequireProblem(http.StatusConflict, "number_taken")
}

func TestPutRangeCannotCreateRange(t *testing.T) {
	client := testserver.Start(t).SignIn()
	input := api.NumberRangeInput{Prefix: "X-", Width: 4, NextValue: 1}

	client.Put("/number-ranges/"+uuid.NewString(), input).RequireProblem(http.StatusNotFound, "not_found")
}
