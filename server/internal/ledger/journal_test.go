package ledger_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/ledger"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

// insertLines writes a debit and a credit directly, bypassing the checks of Journal.Post.
func insertLines(workspace *testrecords.Workspace, entryID uuid.UUID, firstIndex int, debit, credit int64) error {
	debitLine := ledger.JournalLine{CompanyID: workspace.CompanyID, EntryID: entryID, AccountID: workspace.GetAccountsByNumber()["1000"].ID}
	creditLine := debitLine
	debitLine.LineIndex, debitLine.Debit = firstIndex, decimal.NewFromInt(debit)
	creditLine.LineIndex, creditLine.Credit = firstIndex+1, decimal.NewFromInt(credit)
	return workspace.Server.DB.Create([]ledger.JournalLine{debitLine, creditLine}).Error
}

func TestDatabaseRejectsChangesToJournal(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateFinalDocument(nil)

	for _, statement := range []string{
		"UPDATE journal_lines SET debit = debit * 2, credit = credit * 2 WHERE company_id = ?",
		"DELETE FROM journal_lines WHERE company_id = ?",
		"UPDATE journal_entries SET date = '2020-01-01' WHERE company_id = ?",
		"DELETE FROM journal_entries WHERE company_id = ?",
	} {
		assert.ErrorContains(t, workspace.Server.DB.Exec(statement, workspace.CompanyID).Error, "append-only", statement)
	}
}

func TestDatabaseRejectsUnbalancedEntry(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	entry := &ledger.JournalEntry{CompanyID: workspace.CompanyID, ID: uuid.New()}
	require.NoError(t, workspace.Server.DB.Create(entry).Error)

	assert.ErrorContains(t, insertLines(workspace, entry.ID, 0, 100, 99), "must balance")
}

func TestDatabaseRejectsLinesAddedToEarlierEntry(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	entry := workspace.ListJournalEntries(workspace.CreateFinalDocument(nil))[0]

	assert.ErrorContains(t, insertLines(workspace, entry.ID, len(entry.Lines), 100, 100), "in one statement")
}

func TestListJournalEntriesPagesNewestFirst(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	for _, date := range []string{"2027-02-01", "2027-03-01", "2027-02-01"} {
		workspace.CreateFinalDocument(fields{"date": date})
	}

	firstPage := testserver.Decode[api.JournalEntryPage](workspace.Get("/journal-entries?limit=2"))
	lastPage := testserver.Decode[api.JournalEntryPage](workspace.Get("/journal-entries?limit=2&cursor=" + *firstPage.NextCursor))

	var numbers []string
	for _, entry := range append(firstPage.Items, lastPage.Items...) {
		numbers = append(numbers, strings.Fields(entry.Description)[0])
	}
	assert.Equal(t, []string{"INV-0002", "INV-0003", "INV-0001"}, numbers)
	assert.Nil(t, lastPage.NextCursor)
}

func TestCurrencyIsFixedOnceAnythingIsPosted(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.UpdateCompany(fields{"currency": "GBP"})
	workspace.CreateFinalDocument(nil)

	workspace.Update("/company", fields{"currency": "EUR"}).RequireFieldError("currency")
}
