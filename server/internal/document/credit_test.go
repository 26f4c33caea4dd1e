package document_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/internal/testrecords"
)

func TestPartialCreditLowersTheBalanceOfItsInvoice(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)

	creditNote := workspace.CreateFinalDocument(buildFollowUp("creditNote", invoice, "100"))

	assert.Equal(t, "final, balance 1071", workspace.FormatState(invoice))
	assert.Equal(t, "final, balance 0", workspace.FormatState(creditNote))
}

func TestFullCreditCancelsItsInvoiceAndLeavesPaymentsAsCredit(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	workspace.CreatePayment(invoice, fields{"amount": "500"})

	workspace.CreateFinalDocument(buildFollowUp("creditNote", invoice, "1000"))

	assert.Equal(t, "cancelled, balance -500", workspace.FormatState(invoice))
}

func TestFullCreditWaivesUnpaidFees(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.UpdateCompany(fields{"dunningLevels": []fields{{"level": 1, "days": 7, "fee": "5"}}})
	invoice := workspace.CreateFinalDocument(fields{"date": "2027-01-04"})
	reminder := workspace.CreateReminder(invoice, nil)

	creditNote := workspace.CreateFinalDocument(buildFollowUp("creditNote", invoice, "1000"))

	assert.Equal(t, "cancelled, balance 0", workspace.FormatState(invoice))
	assert.Empty(t, sumPostings(workspace, invoice, reminder, creditNote))
}

func TestFullCreditReversesTheAccountsThatTheInvoiceUsed(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	product := workspace.CreateProduct(fields{"revenueAccountId": workspace.CreateAccount(nil).ID})
	positions := []fields{testrecords.BuildItem(fields{"productId": product.ID})}
	invoice := workspace.CreateFinalDocument(fields{"positions": positions})
	workspace.Update("/products/"+product.ID.String(), fields{"revenueAccountId": nil}).RequireStatus(http.StatusOK)

	creditNote := workspace.CreateFinalDocument(fields{"type": "creditNote", "sourceDocId": invoice.ID, "positions": positions})

	assert.Empty(t, sumPostings(workspace, invoice, creditNote))
}

func TestCancellationReversesWhatEarlierCreditsLeft(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	partialCredit := workspace.CreateFinalDocument(buildFollowUp("creditNote", invoice, "33.33"))

	cancellation := workspace.CreateFinalDocument(fields{"type": "creditNote", "sourceDocId": invoice.ID, "isCancellation": true})

	assert.Equal(t, "cancelled, balance 0", workspace.FormatState(invoice))
	assert.Empty(t, sumPostings(workspace, invoice, partialCredit, cancellation))
}

func TestCreditNoteWithoutSourceIsAnOpenItem(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	creditNote := workspace.CreateFinalDocument(fields{"type": "creditNote"})

	assert.Equal(t, "final, balance -1190", workspace.FormatState(creditNote))
	assert.Empty(t, sumPostings(workspace, creditNote, workspace.CreateFinalDocument(nil)))
}

func TestFinalizeRejectsCreditsThatExceedTheInvoice(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	workspace.CreateFinalDocument(buildFollowUp("creditNote", invoice, "600"))

	response := workspace.Finalize(workspace.CreateDraft(buildFollowUp("creditNote", invoice, "1000")))

	assert.Contains(t, response.RequireProblem(http.StatusUnprocessableEntity, "credit_exceeds_invoice").Detail, "€476.00")
}

func TestFinalizeRejectsCreditAtARateThatTheInvoiceLacks(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(fields{"positions": []fields{testrecords.BuildItem(fields{"vatRate": "7"})}})

	response := workspace.Finalize(workspace.CreateDraft(buildFollowUp("creditNote", invoice, "100")))

	response.RequireProblem(http.StatusUnprocessableEntity, "credit_exceeds_invoice")
}

func TestFinalizeRejectsCreditForAnotherContact(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	request := buildFollowUp("creditNote", workspace.CreateFinalDocument(nil), "100")
	request["contactId"] = workspace.CreateContact(nil).ID

	workspace.Finalize(workspace.CreateDraft(request)).RequireFieldError("contactId")
}

func TestFinalizeRejectsCreditOnADeductedInvoice(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	order, partialInvoice := createPartlyInvoicedOrder(workspace)
	workspace.CreateFinalDocument(buildFollowUp("finalInvoice", order, "10000"))

	response := workspace.Finalize(workspace.CreateDraft(buildFollowUp("creditNote", partialInvoice, "100")))

	response.RequireProblem(http.StatusConflict, "invoice_deducted")
}

func TestFinalizeRejectsLastCreditThatLeavesVatPosted(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)
	for range 2 {
		workspace.CreateFinalDocument(buildFollowUp("creditNote", invoice, "0.03"))
	}

	draft := workspace.CreateDraft(fields{"type": "creditNote", "sourceDocId": invoice.ID, "priceMode": "gross", "fixedPrice": "1189.92"})

	workspace.Finalize(draft).RequireProblem(http.StatusUnprocessableEntity, "credit_vat_differs")
}
