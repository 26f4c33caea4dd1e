package testrecords

import (
	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/testserver"
)

// BuildBillLine returns a line of 200.00 net at 19% on the default expense account.
func BuildBillLine(fields Fields) Fields {
	return mergeFields(Fields{"net": "200", "vat": "38", "vatRate": "19"}, fields)
}

// BuildBillPayment returns a bank payment of 238.00.
func BuildBillPayment(fields Fields) Fields {
	return mergeFields(Fields{"id": uuid.New(), "date": "2027-03-12", "amount": "238", "method": "bank"}, fields)
}

// PutBill requests a new bill, by default an unpaid one of 238.00.
func (w *Workspace) PutBill(fields Fields) *testserver.Response {
	return w.putNew("/bills", Fields{"date": "2027-03-10", "description": "Wall paint", "lines": []Fields{BuildBillLine(nil)}}, fields)
}

// CreateBill stores a bill with the defaults of PutBill.
func (w *Workspace) CreateBill(fields Fields) api.Bill {
	return testserver.Decode[api.Bill](w.PutBill(fields))
}

// BuildManualLine returns a line of a manual entry on the account with accountNumber.
func (w *Workspace) BuildManualLine(accountNumber, debit, credit string) Fields {
	return Fields{"accountId": w.GetAccountsByNumber()[accountNumber].ID, "debit": debit, "credit": credit}
}

// BuildManualLines returns the two lines that post amount between two accounts.
func (w *Workspace) BuildManualLines(debitNumber, creditNumber, amount string) []Fields {
	return []Fields{w.BuildManualLine(debitNumber, amount, "0"), w.BuildManualLine(creditNumber, "0", amount)}
}

// PutManualEntry requests a new manual entry of lines.
func (w *Workspace) PutManualEntry(lines []Fields, fields Fields) *testserver.Response {
	return w.putNew("/manual-entries", Fields{"date": "2027-03-10", "description": "Manual entry", "lines": lines}, fields)
}

// CreateManualEntry stores a manual entry with the defaults of PutManualEntry.
func (w *Workspace) CreateManualEntry(lines []Fields, fields Fields) api.ManualEntry {
	return testserver.Decode[api.ManualEntry](w.PutManualEntry(lines, fields))
}

// GetAccountBalances returns today's debits minus credits by account number, without those of zero.
func (w *Workspace) GetAccountBalances() map[string]string {
	balances := map[string]string{}
	for _, row := range testserver.Decode[api.TrialBalance](w.Get("/reports/trial-balance")).Rows {
		if !row.ClosingBalance.IsZero() {
			balances[row.Number] = row.ClosingBalance.String()
		}
	}
	return balances
}

// QueryJournal returns the entries that match the query string, newest first.
func (w *Workspace) QueryJournal(query string) []api.JournalEntry {
	return testserver.Decode[api.JournalEntryPage](w.Get("/journal-entries?" + query)).Items
}
