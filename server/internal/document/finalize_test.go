package document_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func TestFinalizeNumbersAndLinksConvertedDocuments(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	offer := workspace.CreateFinalDocument(fields{"type": "offer"})
	order := workspace.CreateFinalDocument(fields{"type": "order", "sourceDocId": offer.ID})
	deliveryNote := workspace.CreateFinalDocument(fields{"type": "deliveryNote", "sourceDocId": order.ID})

	invoice := workspace.CreateFinalDocument(fields{"sourceDocId": deliveryNote.ID})

	assert.Equal(t, []string{"OFF-0001", "ORD-0001", "INV-0001"}, []string{*offer.Number, *order.Number, *invoice.Number})
	assert.Equal(t, &order.ID, invoice.OrderID)
}

func TestConcurrentFinalizesGetConsecutiveNumbers(t *testing.T) {
	const draftCount = 50
	workspace := testrecords.StartWorkspace(t)
	drafts, expected := make([]api.Document, draftCount), make([]string, draftCount)
	for index := range drafts {
		drafts[index], expected[index] = workspace.CreateDraft(nil), fmt.Sprintf("INV-%04d", index+1)
	}

	responses := make([]*testserver.Response, draftCount)
	var requests sync.WaitGroup
	for index, draft := range drafts {
		requests.Go(func() { responses[index] = workspace.Finalize(draft) })
	}
	requests.Wait()

	actual := make([]string, draftCount)
	for index, response := range responses {
		actual[index] = *testserver.Decode[api.Document](response).Number
	}
	assert.ElementsMatch(t, expected, actual)
}

func TestRepeatedFinalizeKeepsNumberAndPostsOnce(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	draft := workspace.CreateDraft(nil)
	workspace.Finalize(draft).RequireStatus(http.StatusOK)

	invoice := testserver.Decode[api.Document](workspace.Finalize(draft))

	assert.Equal(t, "INV-0001", *invoice.Number)
	assert.Len(t, workspace.ListJournalEntries(invoice), 1)
}

func TestFinalizeRejectsStaleVersion(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	draft := workspace.CreateDraft(nil)
	workspace.Update(getPath(draft), fields{"subject": "Changed on another device"}).RequireStatus(http.StatusOK)

	workspace.Finalize(draft).RequireProblem(http.StatusConflict, "stale_version")
}

func TestFinalizeFillsDueDateAndServicePeriod(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	customer := workspace.CreateContact(fields{"paymentTermDays": 30})

	invoice := workspace.CreateFinalDocument(fields{"contactId": customer.ID, "date": "2027-03-01"})

	expected := fields{"dueDate": "2027-03-31", "serviceStartDate": "2027-03-01", "serviceEndDate": "2027-03-01"}
	assert.Subset(t, testserver.Decode[fields](workspace.Get(getPath(invoice))), expected)
}

func TestFinalizeRejectsIncompleteDraft(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	cases := map[string]struct {
		input         fields
		expectedField string
	}{
		"no contact":               {fields{"contactId": nil}, "contactId"},
		"no positions":             {fields{"positions": []fields{}}, "positions"},
		"negative total":           {fields{"positions": []fields{buildItem(fields{"unitPrice": "-1"})}}, "positions"},
		"fixed price on zero":      {fields{"fixedPrice": "100", "positions": []fields{buildItem(fields{"qty": "0"})}}, "fixedPrice"},
		"reversed service period":  {fields{"serviceStartDate": "2027-03-02", "serviceEndDate": "2027-03-01"}, "serviceEndDate"},
		"due date after year 9999": {fields{"date": "9999-12-31"}, "date"},
		"draft source":             {fields{"sourceDocId": workspace.CreateDraft(fields{"type": "order"}).ID}, "sourceDocId"},
	}
	for name, testCase := range cases {
		t.Log(name)
		workspace.Finalize(workspace.CreateDraft(testCase.input)).RequireFieldError(testCase.expectedField)
	}
}

func TestFinalizeRejectsInvoiceAfterFinalInvoiceOfOrder(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	order := workspace.CreateFinalDocument(fields{"type": "order"})
	workspace.CreateFinalDocument(fields{"type": "finalInvoice", "sourceDocId": order.ID})

	workspace.Finalize(workspace.CreateDraft(fields{"sourceDocId": order.ID})).RequireProblem(http.StatusConflict, "order_closed")
}

func TestPutRejectsFinalDocument(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)

	workspace.Update(getPath(invoice), fields{"subject": "Changed"}).RequireProblem(http.StatusConflict, "document_locked")
}

func TestDeleteRejectsFinalDocument(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	workspace.DeleteRecord(getPath(workspace.CreateFinalDocument(nil))).RequireProblem(http.StatusConflict, "document_locked")
}

func TestDeleteRejectsContactOfFinalDocument(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateFinalDocument(nil)

	workspace.DeleteRecord("/contacts/"+workspace.Customer.ID.String()).RequireProblem(http.StatusConflict, "contact_has_documents")
}

func TestFinalizeRestoresDeletedContact(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	draft, contactPath := workspace.CreateDraft(nil), "/contacts/"+workspace.Customer.ID.String()
	workspace.DeleteRecord(contactPath).RequireStatus(http.StatusNoContent)

	workspace.Finalize(draft).RequireStatus(http.StatusOK)

	workspace.Get(contactPath).RequireStatus(http.StatusOK)
}

func TestDatabaseRejectsChangesToFinalContent(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateFinalDocument(fields{"type": "offer"})

	for _, statement := range []string{
		"UPDATE documents SET gross_total = 1 WHERE company_id = ?",
		"UPDATE documents SET finalized_at = NULL, number = NULL WHERE company_id = ?",
		"DELETE FROM documents WHERE company_id = ?",
		"UPDATE document_positions SET positions = '[]' WHERE company_id = ?",
		"DELETE FROM document_positions WHERE company_id = ?",
		"UPDATE document_snapshots SET data = '{}' WHERE company_id = ?",
	} {
		assert.ErrorContains(t, workspace.Server.DB.Exec(statement, workspace.CompanyID).Error, "SQLSTATE 23", statement)
	}
}
