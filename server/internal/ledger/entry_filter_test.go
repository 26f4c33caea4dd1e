package ledger_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/internal/testrecords"
)

func TestListJournalEntriesFilters(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	invoice := workspace.ListJournalEntries(workspace.CreateFinalDocument(fields{"date": "2027-02-01"}))[0].Description
	bill := workspace.CreateBill(fields{"date": "2027-03-01"}).Description
	manualEntry := workspace.CreateManualEntry(workspace.BuildManualLines("2200", "1010", "50"), nil).Description

	for query, expected := range map[string][]string{
		"startDate=2027-02-01&endDate=2027-03-01": {bill, invoice},
		"search=PAINT+wall":                       {bill},
		"search=%25":                              nil,
		"accountId=" + workspace.GetAccountsByNumber()["2200"].ID.String(): {manualEntry, invoice},
		"accountTypes=revenue,expense":                                     {bill, invoice},
		"accountTypes=tax&isManual=true":                                   {manualEntry},
		"taxCategories=sales,purchases&vatRate=19":                         {bill, invoice},
		"taxCategories=sales&vatRate=0":                                    nil,
	} {
		var actual []string
		for _, entry := range workspace.QueryJournal(query) {
			actual = append(actual, entry.Description)
		}
		assert.Equal(t, expected, actual, query)
	}
}
