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

func reverseWriteOff(workspace *testrecords.Workspace, writeOff api.WriteOff) {
	workspace.Post("/write-offs/"+writeOff.ID.String()+"/reverse", nil).RequireStatus(http.StatusOK)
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

	reverseWriteOff(workspace, writeOff)

	assert.Equal(t, "final, balance 1190", workspace.FormatState(invoice))
	assert.Equal(t, []string{"6800 credit 1000.00", "2200 credit 190.00", "1100 debit 1190.00"}, workspace.FormatLatestEntry(invoice))
}

func TestWriteOffReversalMarksItsEntry(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)

	reverseWriteOff(workspace, workspace.CreateWriteOff(invoice, nil))

	assert.True(t, workspace.ListJournalEntries(invoice)[1].IsReversed)
}

func TestWriteOffReversalUsesTheOriginalAccounts(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	writeOff := workspace.CreateWriteOff(workspace.CreateFinalDocument(nil), nil)
	workspace.UpdateCompany(fields{"chartTemplate": "skr03"})

	reverseWriteOff(workspace, writeOff)

	assert.Equal(t, map[string]string{"1400": "1190", "8200": "-1000", "1770": "-190"}, workspace.GetAccountBalances())
}

func TestReversePaymentRestoresRecoveredBadDebt(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	workspace.CreateWriteOff(invoice, nil)
	expected := workspace.GetAccountBalances()
	payment := workspace.CreatePayment(invoice, fields{"amount": "119"})

	reversePayment(workspace, payment).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, workspace.GetAccountBalances())
}

func TestBadDebtOfReversedPaymentIsNotRestored(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	shortPayment := workspace.CreatePayment(invoice, fields{"amount": "1000"})
	workspace.CreateWriteOff(invoice, fields{"paymentId": shortPayment.ID})
	latePayment := workspace.CreatePayment(invoice, fields{"amount": "190"})
	reversePayment(workspace, shortPayment).RequireStatus(http.StatusOK)

	reversePayment(workspace, latePayment).RequireStatus(http.StatusOK)

	assert.Equal(t, "final, balance 1190", workspace.FormatState(invoice))
}
