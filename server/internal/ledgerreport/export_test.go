package ledgerreport_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"corbel/server/internal/testrecords"
)

func exportCSV(workspace *testrecords.Workspace, query string) []string {
	content := workspace.Get("/exports/ledger-report?format=csv&" + query).RequireStatus(http.StatusOK).Body
	return strings.Split(strings.Trim(string(content), "\ufeff\n"), "\n")
}

func TestExportWritesProfitAndLossAsCSV(t *testing.T) {
	assert.Equal(t, []string{
		"Account,Amount", "Revenue,1000.00", "4000 Sales,1000.00", "Expenses,200.00", "6900 Other expenses,200.00", "Profit,800.00",
	}, exportCSV(startWithPostings(t), "type=profitAndLoss"))
}

func TestExportWritesRunningBalanceOfLedger(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateManualEntry(workspace.BuildManualLines("1000", "1010", "80"), fields{"date": "2026-12-01"})
	workspace.CreateManualEntry(workspace.BuildManualLines("6900", "1000", "30"), fields{"description": "Stamps"})

	rows := exportCSV(workspace, "type=accountLedger&accountId="+workspace.GetAccountsByNumber()["1000"].ID.String())

	assert.Equal(t, []string{",Opening balance,,,80.00", "2027-03-10,Stamps,,30.00,50.00", ",Closing balance,0.00,30.00,50.00"}, rows[1:])
}

func TestExportEscapesFormulasInJournal(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateBill(fields{"description": "=1+1"})

	assert.Equal(t, "2027-03-10,'=1+1,6900 Other expenses,200.00,", exportCSV(workspace, "type=journal")[1])
}

func TestExportRendersEveryReportAsPDF(t *testing.T) {
	workspace := startWithPostings(t)
	accountID := workspace.GetAccountsByNumber()["1000"].ID.String()

	for _, reportType := range []string{"profitAndLoss", "balanceSheet", "taxSummary", "trialBalance", "journal", "accountLedger"} {
		response := workspace.Get("/exports/ledger-report?format=pdf&type=" + reportType + "&accountId=" + accountID)
		assert.Equal(t, "%PDF", string(response.RequireStatus(http.StatusOK).Body[:4]), reportType)
	}
}

func TestExportRejectsUnknownAccount(t *testing.T) {
	response := testrecords.StartWorkspace(t).Get("/exports/ledger-report?format=csv&type=accountLedger&accountId=" + uuid.NewString())

	response.RequireProblem(http.StatusNotFound, "not_found")
}
