package ledger_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/internal/testrecords"
)

func TestPutManualEntryPostsItsLines(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	workspace.CreateManualEntry(workspace.BuildManualLines("1000", "1010", "50"), nil)

	assert.Equal(t, map[string]string{"1000": "50", "1010": "-50"}, workspace.GetAccountBalances())
}

func TestUnbalancedCorrectionChangesNothing(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	entry := workspace.CreateManualEntry(workspace.BuildManualLines("1000", "1010", "50"), nil)
	lines := []fields{workspace.BuildManualLine("1000", "60", "0"), workspace.BuildManualLine("1010", "0", "59.99")}

	response := workspace.Update("/manual-entries/"+entry.ID.String(), fields{"lines": lines})

	response.RequireProblem(http.StatusUnprocessableEntity, "posting_unbalanced")
	assert.Len(t, workspace.QueryJournal(""), 1)
}

func TestPutManualEntryRejectsControlAccounts(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	for _, accountNumber := range []string{"1100", "2000"} {
		workspace.PutManualEntry(workspace.BuildManualLines(accountNumber, "1010", "50"), nil).RequireFieldError("lines.0.accountId")
	}
}

func TestPutManualEntryRequiresOnePositiveSide(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	for _, amounts := range [][2]string{{"0", "0"}, {"5", "5"}, {"-5", "0"}} {
		line := workspace.BuildManualLine("1000", amounts[0], amounts[1])
		workspace.PutManualEntry([]fields{line}, nil).RequireFieldError("lines.0.debit")
	}
}

func TestPutManualEntryRejectsLockedDate(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.UpdateCompany(fields{"lockDate": "2027-02-28"})

	response := workspace.PutManualEntry(workspace.BuildManualLines("1000", "1010", "50"), fields{"date": "2027-02-28"})

	response.RequireProblem(http.StatusUnprocessableEntity, "period_locked")
}

func TestDeleteManualEntryPostsReversal(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	entry := workspace.CreateManualEntry(workspace.BuildManualLines("1000", "1010", "50"), nil)

	workspace.DeleteRecord("/manual-entries/" + entry.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Reversal: Manual entry", workspace.QueryJournal("")[0].Description)
	assert.Empty(t, workspace.GetAccountBalances())
}

func TestOpeningBalancesPostDifferenceToEquity(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	lines := []fields{workspace.BuildManualLine("1010", "5000", "0"), workspace.BuildManualLine("2200", "0", "800")}

	workspace.CreateManualEntry(lines, fields{"isOpeningBalance": true})

	assert.Equal(t, map[string]string{"1010": "5000", "2200": "-800", "3900": "-4200"}, workspace.GetAccountBalances())
}

func TestSecondOpeningBalanceEntryIsRejected(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	lines := []fields{workspace.BuildManualLine("1010", "5000", "0")}
	workspace.CreateManualEntry(lines, fields{"isOpeningBalance": true})

	workspace.PutManualEntry(lines, fields{"isOpeningBalance": true}).RequireProblem(http.StatusConflict, "opening_balances_exist")
}

func TestCorrectedDescriptionReachesTheJournal(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	entry := workspace.CreateManualEntry(workspace.BuildManualLines("1000", "1010", "50"), nil)

	workspace.Update("/manual-entries/"+entry.ID.String(), fields{"description": "Cash withdrawal"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Cash withdrawal", workspace.QueryJournal("")[0].Description)
}
