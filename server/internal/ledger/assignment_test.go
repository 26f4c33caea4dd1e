package ledger_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func getAssignmentPath(workspace *testrecords.Workspace, role api.PostingRole) string {
	assignments := testserver.Decode[api.AccountAssignmentPage](workspace.Get("/account-assignments")).Items
	index := slices.IndexFunc(assignments, func(assignment api.AccountAssignment) bool { return assignment.Role == role })
	return "/account-assignments/" + assignments[index].ID.String()
}

func assignRevenueRate(workspace *testrecords.Workspace, vatRate string, account api.Account) *testserver.Response {
	return workspace.Put("/account-assignments/"+uuid.NewString(), fields{"version": 0, "role": "revenue", "vatRate": vatRate, "accountId": account.ID})
}

func TestRateAssignmentAppliesToLaterPostings(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateFinalDocument(nil)

	assignRevenueRate(workspace, "19.0", workspace.CreateAccount(fields{"number": "4019"})).RequireStatus(http.StatusOK)
	workspace.CreateFinalDocument(nil)

	assert.Subset(t, workspace.GetAccountBalances(), map[string]string{"4000": "-1000", "4019": "-1000"})
}

func TestPutAssignmentRejectsDuplicateRate(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	account := workspace.CreateAccount(nil)
	assignRevenueRate(workspace, "19", account).RequireStatus(http.StatusOK)

	assignRevenueRate(workspace, "19.00", account).RequireFieldError("vatRate")
}

func TestPutAssignmentRejectsUnsuitableAccount(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	accounts := workspace.GetAccountsByNumber()

	for role, accountNumber := range map[api.PostingRole]string{"outputVat": "4000", "bank": "1100", "receivables": "1010"} {
		workspace.Update(getAssignmentPath(workspace, role), fields{"accountId": accounts[accountNumber].ID}).RequireFieldError("accountId")
	}
}

func TestReceivablesAssignmentIsFixedOncePosted(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateFinalDocument(nil)
	account := workspace.CreateAccount(fields{"type": "asset"})

	workspace.Update(getAssignmentPath(workspace, "receivables"), fields{"accountId": account.ID}).RequireFieldError("accountId")
}

func TestDeleteRejectsDefaultAssignment(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	workspace.DeleteRecord(getAssignmentPath(workspace, "bank")).RequireProblem(http.StatusConflict, "record_in_use")
}
