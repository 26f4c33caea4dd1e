package payment_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

func TestPaymentsChangeStatusAndBalance(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	cases := map[string]struct {
		amounts  []string
		expected string
	}{
		"part payment":         {[]string{"500"}, "partlyPaid, balance 690"},
		"remaining payment":    {[]string{"500", "690"}, "paid, balance 0"},
		"overpayment":          {[]string{"1200"}, "paid, balance -10"},
		"refunded overpayment": {[]string{"1200", "-10"}, "paid, balance 0"},
	}
	for name, testCase := range cases {
		invoice := workspace.CreateFinalDocument(nil)

		for _, amount := range testCase.amounts {
			workspace.CreatePayment(invoice, fields{"amount": amount})
		}

		assert.Equal(t, testCase.expected, workspace.FormatState(invoice), name)
	}
}

func TestPaymentPostsToAccountOfItsMethod(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	for method, expectedLine := range map[string]string{"bank": "1010 debit 500.00", "card": "1010 debit 500.00", "cash": "1000 debit 500.00"} {
		invoice := workspace.CreateFinalDocument(nil)

		workspace.CreatePayment(invoice, fields{"amount": "500", "method": method})

		assert.Equal(t, []string{expectedLine, "1100 credit 500.00"}, workspace.FormatLatestEntry(invoice), method)
	}
}

func TestRepeatedPaymentIDPostsOnce(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	first := workspace.CreatePayment(invoice, fields{"amount": "500"})

	workspace.CreatePayment(invoice, fields{"id": first.ID, "amount": "500"})

	assert.Equal(t, "partlyPaid, balance 690", workspace.FormatState(invoice))
	assert.Len(t, workspace.ListJournalEntries(invoice), 2)
}

func TestRepeatedPaymentIDWithOtherAmountIsRejected(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	first := workspace.CreatePayment(invoice, fields{"amount": "500"})

	workspace.PostPayment(invoice, fields{"id": first.ID, "amount": "600"}).RequireProblem(http.StatusConflict, "payment_exists")
}

func TestConcurrentPaymentsAllCount(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)

	var requests sync.WaitGroup
	for range 10 {
		requests.Go(func() { workspace.PostPayment(invoice, fields{"amount": "119"}) })
	}
	requests.Wait()

	assert.Equal(t, "paid, balance 0", workspace.FormatState(invoice))
}

func TestPaymentInLockedPeriodPostsOnFirstOpenDay(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(fields{"date": "2027-02-01"})
	workspace.UpdateCompany(fields{"lockDate": "2027-02-28"})

	payment := workspace.CreatePayment(invoice, fields{"date": "2027-02-20"})

	assert.Equal(t, "2027-02-20", payment.Date.String())
	assert.Equal(t, "2027-03-01", workspace.ListJournalEntries(invoice)[0].Date.String())
}

func TestPaymentRequiresFinalizedInvoice(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	for _, document := range []api.Document{workspace.CreateDraft(nil), workspace.CreateFinalDocument(fields{"type": "offer"})} {
		workspace.PostPayment(document, nil).RequireFieldError("documentId")
	}
}

func TestPaymentOfZeroIsRejected(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	workspace.PostPayment(workspace.CreateFinalDocument(nil), fields{"amount": "0.00"}).RequireFieldError("amount")
}

func TestRefundAbovePaidTotalIsRejected(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	workspace.CreatePayment(invoice, fields{"amount": "500"})

	workspace.PostPayment(invoice, fields{"amount": "-500.01"}).RequireFieldError("amount")
}

func TestListPaymentsFiltersByDocument(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreatePayment(workspace.CreateFinalDocument(nil), nil)
	expected := workspace.CreatePayment(workspace.CreateFinalDocument(nil), nil)

	page := testserver.Decode[api.PaymentPage](workspace.Get("/payments?documentId=" + expected.DocumentID.String()))

	require.Len(t, page.Items, 1)
	assert.Equal(t, expected.ID, page.Items[0].ID)
}

func TestRefundSettlesCreditNoteWithoutSource(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	creditNote := workspace.CreateFinalDocument(fields{"type": "creditNote"})

	workspace.CreatePayment(creditNote, fields{"amount": "-1190"})

	assert.Equal(t, "paid, balance 0", workspace.FormatState(creditNote))
}

func TestCreditNoteRejectsIncomingPayment(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	workspace.PostPayment(workspace.CreateFinalDocument(fields{"type": "creditNote"}), nil).RequireFieldError("amount")
}

func TestPaymentWithCustomMethodPostsToBank(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)

	workspace.CreatePayment(invoice, fields{"method": "cheque"})

	assert.Equal(t, []string{"1010 debit 1190.00", "1100 credit 1190.00"}, workspace.FormatLatestEntry(invoice))
}
