package ledger_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

func getAccountPath(account api.Account) string { return "/accounts/" + account.ID.String() }

func TestChartTemplateSelectsPostingAccounts(t *testing.T) {
	server := testserver.Start(t)
	cases := map[string][]string{
		"none":    {"1100 debit 1190.00", "4000 credit 1000.00", "2200 credit 190.00"},
		"general": {"1100 debit 1190.00", "4000 credit 1000.00", "2200 credit 190.00"},
		"skr03":   {"1400 debit 1190.00", "8400 credit 1000.00", "1776 credit 190.00"},
		"skr04":   {"1200 debit 1190.00", "4400 credit 1000.00", "3806 credit 190.00"},
	}
	for template, expected := range cases {
		workspace := testrecords.NewWorkspace(server)
		workspace.UpdateCompany(fields{"chartTemplate": template})

		invoice := workspace.CreateFinalDocument(nil)

		assert.Equal(t, expected, workspace.FormatLatestEntry(invoice), "chart template %s", template)
	}
}

func TestChartTemplateChangesKeepPostingsWithTheirAccounts(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.CreateFinalDocument(nil)

	for _, template := range []string{"skr03", "general", "skr04"} {
		workspace.UpdateCompany(fields{"chartTemplate": template})
	}

	assert.Equal(t, []string{"1200 debit 1190.00", "4200 credit 1000.00", "3800 credit 190.00"}, workspace.FormatLatestEntry(invoice))
}

func TestChartTemplateRejectsNumberOfCustomAccount(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateAccount(fields{"number": "8400"})

	message := workspace.Update("/company", fields{"chartTemplate": "skr03"}).RequireFieldError("chartTemplate")

	assert.Contains(t, message, "8400")
}

func TestPutAccountRejectsDuplicateNumber(t *testing.T) {
	testrecords.StartWorkspace(t).PutAccount(fields{"number": "4000"}).RequireFieldError("number")
}

func TestPutAccountRejectsTypeChangeOfAssignedAccount(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	workspace.Update(getAccountPath(workspace.GetAccountsByNumber()["1100"]), fields{"type": "expense"}).RequireFieldError("type")
}

func TestDeleteAccountRejectsAssignedAccount(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	workspace.DeleteRecord(getAccountPath(workspace.GetAccountsByNumber()["1100"])).RequireProblem(http.StatusConflict, "record_in_use")
}

func TestDeleteAccountRejectsRevenueAccountOfProduct(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	account := workspace.CreateAccount(nil)
	workspace.CreateProduct(fields{"revenueAccountId": account.ID})

	workspace.DeleteRecord(getAccountPath(account)).RequireProblem(http.StatusConflict, "record_in_use")
}

func TestDeleteAccountIgnoresDeletedProduct(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	account := workspace.CreateAccount(nil)
	product := workspace.CreateProduct(fields{"revenueAccountId": account.ID})
	workspace.DeleteRecord("/products/" + product.ID.String()).RequireStatus(http.StatusNoContent)

	workspace.DeleteRecord(getAccountPath(account)).RequireStatus(http.StatusNoContent)
}
