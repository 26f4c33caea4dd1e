package document_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/testrecords"
)

func TestFinalizePostsRevenueAndVatPerRate(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.UpdateCompany(fields{"chartTemplate": "skr03"})

	invoice := workspace.CreateFinalDocument(fields{
		"priceMode": "gross", "fixedPrice": "1700",
		"positions": []fields{buildItem(fields{"vatRate": "19.00"}), buildItem(fields{"unitPrice": "500", "vatRate": "7"})},
	})

	expected := []string{"1400 debit 1700.00", "8300 credit 492.76", "1771 credit 34.49", "8400 credit 985.50", "1776 credit 187.25"}
	assert.Equal(t, expected, workspace.FormatLatestEntry(invoice))
}

func TestFinalizeSharesFixedPriceBetweenRevenueAccounts(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	scaffold := workspace.CreateProduct(fields{"revenueAccountId": workspace.CreateAccount(fields{"number": "4050"}).ID})

	invoice := workspace.CreateFinalDocument(fields{
		"fixedPrice": "1400",
		"positions":  []fields{buildItem(nil), buildItem(fields{"unitPrice": "500", "productId": scaffold.ID})},
	})

	expected := []string{"1100 debit 1666.00", "4000 credit 933.33", "4050 credit 466.67", "2200 credit 266.00"}
	assert.Equal(t, expected, workspace.FormatLatestEntry(invoice))
}

func TestFinalizePostsTaxTreatmentToItsOwnAccount(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	scaffold := workspace.CreateProduct(fields{"revenueAccountId": workspace.CreateAccount(nil).ID})

	for treatment, expectedLine := range map[string]string{"reverseCharge": "4100 credit 1000.00", "exempt": "4110 credit 1000.00"} {
		invoice := workspace.CreateFinalDocument(fields{"taxTreatment": treatment, "positions": []fields{buildItem(fields{"productId": scaffold.ID})}})

		assert.Equal(t, []string{"1100 debit 1000.00", expectedLine}, workspace.FormatLatestEntry(invoice))
	}
}

func TestFinalizeDebitsRateWithNegativeSum(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	invoice := workspace.CreateFinalDocument(fields{"positions": []fields{buildItem(nil), buildItem(fields{"unitPrice": "-100", "vatRate": "7"})}})

	expected := []string{"1100 debit 1083.00", "4000 debit 100.00", "2200 debit 7.00", "4000 credit 1000.00", "2200 credit 190.00"}
	assert.Equal(t, expected, workspace.FormatLatestEntry(invoice))
}

func TestFinalizePostsNothingForOffer(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	assert.Empty(t, workspace.ListJournalEntries(workspace.CreateFinalDocument(fields{"type": "offer"})))
}

func TestFinalizePostsNothingForInvoiceOfZero(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	invoice := workspace.CreateFinalDocument(fields{"positions": []fields{buildItem(fields{"discountPct": "100"})}})

	assert.Empty(t, workspace.ListJournalEntries(invoice))
}

func TestFinalizeRollsBackOnUnbalancedPosting(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	draft := workspace.CreateDraft(nil)
	require.NoError(t, workspace.Server.DB.Exec("UPDATE documents SET gross_total = 1189.99 WHERE id = ?", draft.ID).Error)

	workspace.Finalize(draft).RequireProblem(http.StatusUnprocessableEntity, "posting_unbalanced")

	assert.EqualValues(t, "draft", workspace.ReloadDocument(draft).Status)
	assert.Empty(t, workspace.ListJournalEntries(draft))
	assert.Equal(t, "INV-0001", *workspace.CreateFinalDocument(nil).Number)
}

func TestFinalizeRejectsInvoiceOnLockDate(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.UpdateCompany(fields{"lockDate": "2027-02-28"})

	workspace.Finalize(workspace.CreateDraft(fields{"date": "2027-02-28"})).RequireProblem(http.StatusUnprocessableEntity, "period_locked")
}
