package bill_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type (
	fields   = testrecords.Fields
	balances = map[string]string
)

func getPath(bill api.Bill) string { return "/bills/" + bill.ID.String() }

func buildLines(line fields) []fields { return []fields{testrecords.BuildBillLine(line)} }

func buildPayments(payment fields) []fields { return []fields{testrecords.BuildBillPayment(payment)} }

func TestPutBillPosts(t *testing.T) {
	server := testserver.Start(t)
	for name, testCase := range map[string]struct {
		bill     fields
		expected balances
	}{
		"expense, input VAT and payable": {nil, balances{"6900": "200", "1300": "38", "2000": "-238"}},
		"cash payment": {
			fields{"payments": buildPayments(fields{"method": "cash"})},
			balances{"6900": "200", "1300": "38", "1000": "-238"},
		},
		"partial bank payment": {
			fields{"payments": buildPayments(fields{"amount": "100"})},
			balances{"6900": "200", "1300": "38", "1010": "-100", "2000": "-138"},
		},
		"cash discount": {
			fields{"payments": buildPayments(fields{"amount": "4.76", "isCashDiscount": true})},
			balances{"6900": "196", "1300": "37.24", "2000": "-233.24"},
		},
		"cash discount under reverse charge": {
			fields{"isReverseCharge": true, "payments": buildPayments(fields{"amount": "4", "isCashDiscount": true})},
			balances{"6900": "196", "1330": "37.24", "2230": "-37.24", "2000": "-196"},
		},
		"reverse charge":  {fields{"isReverseCharge": true}, balances{"6900": "200", "1330": "38", "2230": "-38", "2000": "-200"}},
		"opening balance": {fields{"isOpeningBalance": true}, balances{"3900": "238", "2000": "-238"}},
		"supplier credit": {
			fields{"lines": buildLines(fields{"net": "-200", "vat": "-38"})},
			balances{"6900": "-200", "1300": "-38", "2000": "238"},
		},
	} {
		workspace := testrecords.NewWorkspace(server)

		workspace.CreateBill(testCase.bill)

		assert.Equal(t, testCase.expected, workspace.GetAccountBalances(), name)
	}
}

func TestPutBillRejectsInvalidFields(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	accounts := workspace.GetAccountsByNumber()
	payment := testrecords.BuildBillPayment(nil)
	otherWorkspace := testrecords.NewWorkspace(workspace.Server)

	for _, testCase := range []struct {
		bill          fields
		expectedField string
	}{
		{fields{"description": " "}, "description"},
		{fields{"lines": buildLines(fields{"net": "0", "vat": "0"})}, "lines.0.net"},
		{fields{"lines": buildLines(fields{"vat": "45"})}, "lines.0.vat"},
		{fields{"lines": buildLines(fields{"vatRate": "0", "vat": "0.5"})}, "lines.0.vat"},
		{fields{"lines": buildLines(fields{"accountId": accounts["4000"].ID})}, "lines.0.accountId"},
		{fields{"lines": buildLines(fields{"accountId": accounts["1100"].ID})}, "lines.0.accountId"},
		{fields{"payments": []fields{payment, payment}}, "payments.1.id"},
		{fields{"contactId": otherWorkspace.Customer.ID}, "contactId"},
		{fields{"siteId": uuid.New()}, "siteId"},
		{fields{"purchaseOrderId": workspace.CreateDraft(fields{"type": "purchaseOrder"}).ID}, "purchaseOrderId"},
	} {
		workspace.PutBill(testCase.bill).RequireFieldError(testCase.expectedField)
	}
	assert.Empty(t, workspace.QueryJournal(""))
}

func TestChangedAmountReversesOnlyTheCostEntry(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	bill := workspace.CreateBill(fields{"payments": buildPayments(nil)})

	workspace.Update(getPath(bill), fields{"lines": buildLines(fields{"net": "300", "vat": "57"})}).RequireStatus(http.StatusOK)

	entries := workspace.QueryJournal("billId=" + bill.ID.String())
	require.Len(t, entries, 4)
	payment, reversal, original := entries[0], entries[2], entries[3]
	assert.False(t, payment.IsReversed)
	assert.True(t, original.IsReversed)
	assert.Equal(t, &original.ID, reversal.ReversedEntryID)
	assert.Equal(t, balances{"6900": "300", "1300": "57", "1010": "-238", "2000": "-119"}, workspace.GetAccountBalances())
}

func TestChangedDescriptionPostsNothing(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	bill := workspace.CreateBill(nil)

	workspace.Update(getPath(bill), fields{"description": "Primer"}).RequireStatus(http.StatusOK)

	assert.Len(t, workspace.QueryJournal(""), 1)
}

func TestRemovedPaymentIsReversed(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	keptPayment := testrecords.BuildBillPayment(fields{"amount": "119"})
	bill := workspace.CreateBill(fields{"payments": append(buildPayments(fields{"amount": "119"}), keptPayment)})

	updated := testserver.Decode[api.Bill](workspace.Update(getPath(bill), fields{"payments": []fields{keptPayment}}))

	assert.Equal(t, "119", updated.Balance.String())
	assert.Equal(t, balances{"6900": "200", "1300": "38", "1010": "-119", "2000": "-119"}, workspace.GetAccountBalances())
}

func TestDeleteBillReversesEveryEntry(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	bill := workspace.CreateBill(fields{"payments": buildPayments(nil)})

	workspace.DeleteRecord(getPath(bill)).RequireStatus(http.StatusNoContent)

	assert.Len(t, workspace.QueryJournal(""), 4)
	assert.Empty(t, workspace.GetAccountBalances())
}

func TestCorrectionOfLockedBillPostsOnFirstOpenDay(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	bill := workspace.CreateBill(fields{"date": "2027-02-10"})
	workspace.UpdateCompany(fields{"lockDate": "2027-02-28"})

	workspace.Update(getPath(bill), fields{"lines": buildLines(fields{"net": "300", "vat": "57"})}).RequireStatus(http.StatusOK)

	assert.Len(t, workspace.QueryJournal("endDate=2027-02-28"), 1)
	assert.Len(t, workspace.QueryJournal("startDate=2027-03-01&endDate=2027-03-01"), 2)
}

func TestListBillsFiltersByPurchaseOrder(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	order := workspace.CreateFinalDocument(fields{"type": "purchaseOrder"})
	expected := workspace.CreateBill(fields{"purchaseOrderId": order.ID})
	workspace.CreateBill(nil)

	page := testserver.Decode[api.BillPage](workspace.Get("/bills?purchaseOrderId=" + order.ID.String()))

	assert.Equal(t, []api.Bill{expected}, page.Items)
}

func TestDeleteContactRejectsSupplierOfBill(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateBill(fields{"contactId": workspace.Customer.ID})

	workspace.DeleteRecord("/contacts/"+workspace.Customer.ID.String()).RequireProblem(http.StatusConflict, "record_in_use")
}

func TestExemptCompanyOwesReverseChargeVatWithoutDeduction(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.UpdateCompany(fields{"taxTreatment": "exempt"})

	workspace.CreateBill(fields{"isReverseCharge": true})

	assert.Equal(t, balances{"6900": "238", "2230": "-38", "2000": "-200"}, workspace.GetAccountBalances())
}

func TestTaxSummaryOmitsNonDeductibleVat(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.UpdateCompany(fields{"taxTreatment": "exempt"})
	workspace.CreateBill(fields{"isReverseCharge": true})

	row := testserver.Decode[api.TaxSummary](workspace.Get("/reports/tax-summary")).Rows[0]

	assert.Equal(t, []string{"200", "38", "0"}, []string{row.Net.String(), row.OutputVat.String(), row.InputVat.String()})
}

func TestBillKeepsItsInputVatAfterCompanyBecomesExempt(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	bill := workspace.CreateBill(nil)
	workspace.UpdateCompany(fields{"taxTreatment": "exempt"})

	workspace.Update(getPath(bill), fields{"payments": buildPayments(nil)}).RequireStatus(http.StatusOK)

	assert.Equal(t, balances{"6900": "200", "1300": "38", "1010": "-238"}, workspace.GetAccountBalances())
}
