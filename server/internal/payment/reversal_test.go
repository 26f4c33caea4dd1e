package payment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func reversePayment(workspace *testrecords.Workspace, payment api.Payment) *testserver.Response {
	return workspace.Post("/payments/"+payment.ID.String()+"/reverse", nil)
}

func TestReversePaymentAlsoReversesItsWriteOff(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	payment := workspace.CreatePayment(invoice, fields{"amount": "1166.20"})
	workspace.CreateWriteOff(invoice, fields{"kind": "cashDiscount", "paymentId": payment.ID})

	reversed := testserver.Decode[api.Payment](reversePayment(workspace, payment))

	assert.NotNil(t, reversed.ReversedAt)
	assert.Equal(t, "final, balance 1190", workspace.FormatState(invoice))
}

func TestRepeatedReversalPostsOnce(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	payment := workspace.CreatePayment(invoice, fields{"amount": "500"})
	reversePayment(workspace, payment)

	reversePayment(workspace, payment).RequireStatus(http.StatusOK)

	assert.Len(t, workspace.ListJournalEntries(invoice), 3)
	assert.Equal(t, []string{"1010 credit 500.00", "1100 debit 500.00"}, workspace.FormatLatestEntry(invoice))
}

func TestRefundedPaymentCannotBeReversed(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	payment := workspace.CreatePayment(invoice, fields{"amount": "1200"})
	workspace.CreatePayment(invoice, fields{"amount": "-10"})

	reversePayment(workspace, payment).RequireProblem(http.StatusConflict, "payment_refunded")
}

func TestPaymentOfOtherCompanyCannotBeReversed(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	payment := workspace.CreatePayment(workspace.CreateFinalDocument(nil), nil)

	reversePayment(testrecords.NewWorkspace(workspace.Server), payment).RequireStatus(http.StatusNotFound)
}

func TestReverseWriteOffRestoresBalanceAndVat(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	writeOff := workspace.CreateWriteOff(invoice, nil)

	workspace.Post("/write-offs/"+writeOff.ID.String()+"/reverse", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, "final, balance 1190", workspace.FormatState(invoice))
	assert.Equal(t, []string{"6800 credit 1000.00", "2200 credit 190.00", "1100 debit 1190.00"}, workspace.FormatLatestEntry(invoice))
}
