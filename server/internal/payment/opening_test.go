package payment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func cancelOpeningReceivable(workspace *testrecords.Workspace, invoice api.Document) *testserver.Response {
	return workspace.Post("/opening-receivables/"+invoice.ID.String()+"/cancel", nil)
}

func TestOpeningReceivablePostsToOpeningBalance(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	invoice := workspace.CreateOpeningReceivable(nil)

	assert.Equal(t, []string{"1100 debit 1190.00", "3900 credit 1190.00"}, workspace.FormatLatestEntry(invoice))
}

func TestOpeningReceivableCanBePaid(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateOpeningReceivable(nil)

	workspace.CreatePayment(invoice, nil)

	assert.Equal(t, "paid, balance 0", workspace.FormatState(invoice))
}

func TestRepeatedOpeningReceivableIDPostsOnce(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateOpeningReceivable(nil)

	workspace.CreateOpeningReceivable(fields{"id": invoice.ID})

	assert.Len(t, workspace.ListJournalEntries(invoice), 1)
}

func TestOpeningReceivableRejectsInvalidFields(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	for field, value := range map[string]string{"number": " ", "amount": "0", "date": "2027-03-16", "dueDate": "2026-11-30"} {
		workspace.PostOpeningReceivable(fields{field: value}).RequireFieldError(field)
	}
}

func TestOpeningReceivableRejectsNumbersOfRange(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateFinalDocument(nil)

	for _, number := range []string{"inv-0001", "INV-0007"} {
		workspace.PostOpeningReceivable(fields{"number": number}).RequireFieldError("number")
	}
}

func TestCancelOpeningReceivableReversesItsPosting(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateOpeningReceivable(nil)

	cancelOpeningReceivable(workspace, invoice).RequireStatus(http.StatusOK)

	assert.Equal(t, "cancelled, balance 0", workspace.FormatState(invoice))
	assert.Equal(t, []string{"1100 credit 1190.00", "3900 debit 1190.00"}, workspace.FormatLatestEntry(invoice))
}

func TestCancelOpeningReceivableFreesItsNumber(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateOpeningReceivable(nil)

	cancelOpeningReceivable(workspace, invoice)

	workspace.PostOpeningReceivable(fields{"number": invoice.Number}).RequireStatus(http.StatusOK)
}

func TestPaidOpeningReceivableCannotBeCancelled(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateOpeningReceivable(nil)
	workspace.CreatePayment(invoice, fields{"amount": "1"})

	cancelOpeningReceivable(workspace, invoice).RequireStatus(http.StatusConflict)
}

func TestIssuedInvoiceCannotBeCancelledAsOpeningReceivable(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	cancelOpeningReceivable(workspace, workspace.CreateFinalDocument(nil)).RequireStatus(http.StatusNotFound)
}
