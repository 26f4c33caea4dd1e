package payment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func createTwoRateInvoice(workspace *testrecords.Workspace) api.Document {
	positions := []fields{testrecords.BuildItem(nil), testrecords.BuildItem(fields{"unitPrice": "500", "vatRate": "7"})}
	return workspace.CreateFinalDocument(fields{"positions": positions})
}

func creditInvoice(workspace *testrecords.Workspace, invoice api.Document, net string) {
	positions := []fields{testrecords.BuildItem(fields{"unitPrice": net})}
	workspace.CreateFinalDocument(fields{"type": "creditNote", "sourceDocId": invoice.ID, "positions": positions})
}

func TestCashDiscountSettlesShortPayment(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	workspace.CreatePayment(invoice, fields{"amount": "1166.20"})

	workspace.CreateWriteOff(invoice, fields{"kind": "cashDiscount"})

	assert.Equal(t, "paid, balance 0", workspace.FormatState(invoice))
	assert.Equal(t, []string{"4500 debit 20.00", "2200 debit 3.80", "1100 credit 23.80"}, workspace.FormatLatestEntry(invoice))
}

func TestWriteOffCorrectsEachVatRate(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := createTwoRateInvoice(workspace)

	workspace.CreateWriteOff(invoice, fields{"amount": "172.50"})

	expected := []string{"6800 debit 50.00", "2200 debit 3.50", "6800 debit 100.00", "2200 debit 19.00", "1100 credit 172.50"}
	assert.Equal(t, expected, workspace.FormatLatestEntry(invoice))
}

func TestWriteOffSkipsCreditedRate(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := createTwoRateInvoice(workspace)
	creditInvoice(workspace, invoice, "1000")

	workspace.CreateWriteOff(invoice, nil)

	assert.Equal(t, []string{"6800 debit 500.00", "2200 debit 35.00", "1100 credit 535.00"}, workspace.FormatLatestEntry(invoice))
}

func TestRepeatedWriteOffIDPostsOnce(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	first := workspace.CreateWriteOff(invoice, fields{"amount": "190"})

	workspace.CreateWriteOff(invoice, fields{"id": first.ID, "amount": "190"})

	assert.Equal(t, "final, balance 1000", workspace.FormatState(invoice))
}

func TestWriteOffAmountMustBeWithinOpenAmount(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)

	for _, amount := range []string{"-1", "0", "1190.01"} {
		workspace.PostWriteOff(invoice, fields{"amount": amount}).RequireFieldError("amount")
	}
}

func TestWriteOffOfPaidInvoiceIsRejected(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	workspace.CreatePayment(invoice, nil)

	workspace.PostWriteOff(invoice, nil).RequireProblem(http.StatusConflict, "already_settled")
}

func TestWriteOffRejectsPaymentOfOtherInvoice(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	payment := workspace.CreatePayment(workspace.CreateFinalDocument(nil), nil)

	workspace.PostWriteOff(workspace.CreateFinalDocument(nil), fields{"paymentId": payment.ID}).RequireFieldError("paymentId")
}

func TestCreditNoteReplacesWriteOffFirst(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	cases := map[string]struct{ creditNet, expectedState, expectedWrittenOff string }{
		"below the write-off": {"10", "paid, balance 0", "11.9"},
		"above the write-off": {"100", "paid, balance -95.2", "0"},
		"whole invoice":       {"1000", "cancelled, balance -1166.2", "0"},
	}
	for name, testCase := range cases {
		invoice := workspace.CreateFinalDocument(nil)
		workspace.CreatePayment(invoice, fields{"amount": "1166.20"})
		workspace.CreateWriteOff(invoice, fields{"kind": "cashDiscount"})

		creditInvoice(workspace, invoice, testCase.creditNet)

		assert.Equal(t, testCase.expectedState, workspace.FormatState(invoice), name)
		assert.Equal(t, testCase.expectedWrittenOff, workspace.ReloadDocument(invoice).WrittenOffTotal.String(), name)
	}
}

func TestRemainderOfWriteOffSkipsRateOfCreditNote(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := createTwoRateInvoice(workspace)
	workspace.CreateWriteOff(invoice, nil)

	creditInvoice(workspace, invoice, "1000")

	assert.Equal(t, []string{"6800 debit 500.00", "2200 debit 35.00", "1100 credit 535.00"}, workspace.FormatLatestEntry(invoice))
}

func TestLatePaymentRecoversBadDebt(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	workspace.CreateWriteOff(invoice, nil)

	workspace.CreatePayment(invoice, fields{"amount": "119"})

	assert.Equal(t, "paid, balance 0", workspace.FormatState(invoice))
	assert.Equal(t, "1071", workspace.ReloadDocument(invoice).WrittenOffTotal.String())
}

func TestListWriteOffsFiltersByDocument(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateWriteOff(workspace.CreateFinalDocument(nil), nil)
	writeOff := workspace.CreateWriteOff(workspace.CreateFinalDocument(nil), nil)

	page := testserver.Decode[api.WriteOffPage](workspace.Get("/write-offs?documentId=" + writeOff.DocumentID.String()))

	assert.Len(t, page.Items, 1)
}
