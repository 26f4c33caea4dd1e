package app_test

import (
	"flag"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/doctype"
	"corbel/server/internal/ledger"
	"corbel/server/internal/testserver"
)

const stepCount = 80

var seedCount = flag.Uint64("seeds", 8, "number of seeds for TestRandomActivityKeepsLedgerInvariants")

func TestRandomActivityKeepsLedgerInvariants(t *testing.T) {
	server := testserver.Start(t)
	acceptedCounts := map[string]int{}

	for seed := range *seedCount {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			s := newSimulation(server, seed)

			runSteps(t, s, acceptedCounts)

			assertEntriesBalance(t, s)
			assertBalanceSheetBalances(t, s)
			assertReceivablesEqualOpenItems(t, s)
			assertPayablesEqualUnpaidBills(t, s)
			assertTaxSummaryEqualsTaxAccounts(t, s)
			assertOutputVatEqualsDocuments(t, s)
			assertCancelledInvoicesLeaveNoVat(t, s)
		})
	}
	assert.Len(t, acceptedCounts, len(actions), "every action must be accepted at least once")
	t.Logf("accepted requests: %v", acceptedCounts)
}

func runSteps(t *testing.T, s *simulation, acceptedCounts map[string]int) {
	t.Helper()
	// Settling is drawn more often than issuing, so that each invoice has a long history.
	names := append(slices.Sorted(maps.Keys(actions)), "payment", "payment", "write-off", "write-off", "reversal", "reminder", "credit")
	for step := range stepCount {
		if step == stepCount/2 {
			s.UpdateCompany(fields{"lockDate": periodEnd.AddDays(-periodDayCount * 2 / 3)})
		}
		name := pickOne(s, names...)
		response := actions[name](s)
		if response == nil {
			continue
		}
		require.Less(t, response.Status, http.StatusInternalServerError, "step %d, %s: %s", step, name, response.Body)
		if response.Status < http.StatusMultipleChoices {
			acceptedCounts[name]++
		}
	}
}

func listDocuments(s *simulation) []api.Document {
	return testserver.Decode[api.DocumentPage](s.Get("/documents?limit=500")).Items
}

// sumLines returns debits minus credits of the stored journal lines that match condition.
func sumLines(t *testing.T, s *simulation, condition string, arguments ...any) decimal.Decimal {
	t.Helper()
	var sum decimal.Decimal
	err := s.Server.DB.Table("journal_lines").Select("coalesce(sum(debit - credit), 0)").
		Joins("JOIN accounts ON (accounts.company_id, accounts.id) = (journal_lines.company_id, account_id)").
		Where("journal_lines.company_id = ?", s.CompanyID).Where(condition, arguments...).Row().Scan(&sum)
	require.NoError(t, err)
	return sum
}

func sumRoleAccount(t *testing.T, s *simulation, role ledger.Role) decimal.Decimal {
	t.Helper()
	return sumLines(t, s, "account_id IN (SELECT account_id FROM account_assignments WHERE company_id = ? AND role = ?)", s.CompanyID, role)
}

func assertEntriesBalance(t *testing.T, s *simulation) {
	t.Helper()
	for _, entry := range testserver.Decode[api.JournalEntryPage](s.Get("/journal-entries?limit=500")).Items {
		difference := decimal.Zero
		for _, line := range entry.Lines {
			difference = difference.Add(line.Debit).Sub(line.Credit)
		}
		assert.Equal(t, "0", difference.String(), entry.Description)
	}
}

func assertBalanceSheetBalances(t *testing.T, s *simulation) {
	t.Helper()
	for dayCount := 0; dayCount <= periodDayCount; dayCount += 30 {
		sheet := testserver.Decode[api.BalanceSheet](s.Get("/reports/balance-sheet?date=" + periodEnd.AddDays(-dayCount).String()))
		assert.Equal(t, sheet.AssetTotal.String(), sheet.LiabilityTotal.Add(sheet.EquityTotal).String(), "balance sheet of %s", sheet.Date)
	}
}

func assertReceivablesEqualOpenItems(t *testing.T, s *simulation) {
	t.Helper()
	expected := decimal.Zero
	for _, document := range listDocuments(s) {
		expected = expected.Add(document.Balance)
		assert.Equal(t, document.Balance.String(), sumLines(t, s, "open_item_id = ?", document.ID).String(), "open item %s", document.ID)
	}
	assert.Equal(t, expected.String(), sumRoleAccount(t, s, ledger.RoleReceivables).String(), "receivables")
}

func assertPayablesEqualUnpaidBills(t *testing.T, s *simulation) {
	t.Helper()
	expected := decimal.Zero
	for _, bill := range testserver.Decode[api.BillPage](s.Get("/bills?limit=500")).Items {
		expected = expected.Sub(bill.Balance)
	}
	assert.Equal(t, expected.String(), sumRoleAccount(t, s, ledger.RolePayables).String(), "payables")
}

func assertTaxSummaryEqualsTaxAccounts(t *testing.T, s *simulation) {
	t.Helper()
	for _, dayCount := range []int{periodDayCount, periodDayCount / 2} {
		startDate := periodEnd.AddDays(-dayCount)
		summary := testserver.Decode[api.TaxSummary](s.Get(fmt.Sprintf("/reports/tax-summary?startDate=%s&endDate=%s", startDate, periodEnd)))
		expected := sumLines(t, s, "accounts.type = ? AND date >= ?", ledger.TypeTax, startDate).Neg()
		assert.Equal(t, expected.String(), summary.VatPayable.String(), "tax summary from %s", startDate)
	}
}

func assertOutputVatEqualsDocuments(t *testing.T, s *simulation) {
	t.Helper()
	expected := decimal.Zero
	for _, document := range listDocuments(s) {
		switch documentType := doctype.Type(document.Type); {
		case document.FinalizedAt == nil || document.IsOpening:
		case documentType.IsInvoice():
			expected = expected.Add(document.VatTotal)
		case documentType == doctype.CreditNote:
			expected = expected.Sub(document.VatTotal)
		}
	}
	for _, writeOff := range testserver.Decode[api.WriteOffPage](s.Get("/write-offs?limit=500")).Items {
		for _, amount := range writeOff.VatBreakdown {
			if writeOff.ReversedAt == nil {
				expected = expected.Sub(amount.Vat)
			}
		}
	}
	assert.Equal(t, expected.String(), sumLines(t, s, "role = ?", ledger.RoleOutputVat).Neg().String(), "output VAT")
}

func assertCancelledInvoicesLeaveNoVat(t *testing.T, s *simulation) {
	t.Helper()
	const condition = `role = @role AND entry_id IN (
		SELECT entries.id FROM journal_entries entries
		JOIN documents ON (documents.company_id, documents.id) = (entries.company_id, entries.document_id)
		WHERE documents.company_id = @companyID AND @invoiceID IN (documents.id, documents.source_doc_id))`
	for _, invoice := range listDocuments(s) {
		if invoice.CancelledAt != nil {
			arguments := map[string]any{"role": ledger.RoleOutputVat, "companyID": s.CompanyID, "invoiceID": invoice.ID}
			assert.Equal(t, "0", sumLines(t, s, condition, arguments).String(), "VAT of cancelled %s", *invoice.Number)
		}
	}
}
