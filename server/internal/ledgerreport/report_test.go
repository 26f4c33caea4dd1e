package ledgerreport_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

// startWithPostings posts invoices of 1,000.00 net in December and February, and a bill of 200.00 net in March.
func startWithPostings(t *testing.T) *testrecords.Workspace {
	t.Helper()
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateFinalDocument(fields{"date": "2026-12-31"})
	workspace.CreateFinalDocument(fields{"date": "2027-02-28"})
	workspace.CreateBill(fields{"date": "2027-03-01"})
	return workspace
}

func formatIntervals(workspace *testrecords.Workspace, query string) []string {
	var formatted []string
	for _, interval := range testserver.Decode[api.ProfitAndLoss](workspace.Get("/reports/profit-and-loss?" + query)).Intervals {
		formatted = append(formatted, fmt.Sprint(interval.StartDate, interval.EndDate, interval.Revenue, interval.Expenses))
	}
	return formatted
}

func formatTaxRows(workspace *testrecords.Workspace) []string {
	var formatted []string
	for _, row := range testserver.Decode[api.TaxSummary](workspace.Get("/reports/tax-summary")).Rows {
		formatted = append(formatted, fmt.Sprintf("%s %s%%: net %s, output %s, input %s", row.Category, row.VatRate, row.Net, row.OutputVat, row.InputVat))
	}
	return formatted
}

func TestProfitAndLossIncludesBothBoundsOfThePeriod(t *testing.T) {
	workspace := startWithPostings(t)

	report := testserver.Decode[api.ProfitAndLoss](workspace.Get("/reports/profit-and-loss?startDate=2027-02-28&endDate=2027-03-01"))

	assert.Equal(t, "1000 200 800", fmt.Sprint(report.RevenueTotal, report.ExpenseTotal, report.Profit))
}

func TestProfitAndLossDividesThePeriodIntoIntervals(t *testing.T) {
	workspace := startWithPostings(t)

	for query, expected := range map[string][]string{
		"startDate=2027-02-25&endDate=2027-03-03": {"2027-02-25 2027-02-28 1000 0", "2027-03-01 2027-03-03 0 200"},
		"startDate=2027-01-10&endDate=2027-03-15": {"2027-01-10 2027-01-31 0 0", "2027-02-01 2027-02-28 1000 0", "2027-03-01 2027-03-15 0 200"},
		"startDate=2026-12-01&endDate=2027-12-31": {
			"2026-12-01 2026-12-31 1000 0", "2027-01-01 2027-03-31 1000 200", "2027-04-01 2027-06-30 0 0",
			"2027-07-01 2027-09-30 0 0", "2027-10-01 2027-12-31 0 0",
		},
	} {
		assert.Equal(t, expected, formatIntervals(workspace, query), query)
	}
}

func TestReportRejectsEndBeforeStart(t *testing.T) {
	testrecords.StartWorkspace(t).Get("/reports/profit-and-loss?startDate=2027-03-02&endDate=2027-03-01").RequireFieldError("endDate")
}

func TestReportsExcludeOtherCompanies(t *testing.T) {
	otherWorkspace := testrecords.NewWorkspace(startWithPostings(t).Server)

	assert.Empty(t, otherWorkspace.GetAccountBalances())
	assert.Empty(t, formatTaxRows(otherWorkspace))
	assert.Equal(t, []string{"2027-02-28 2027-02-28 0 0"}, formatIntervals(otherWorkspace, "startDate=2027-02-28&endDate=2027-02-28"))
}

func TestBalanceSheetIncludesTheRunningResult(t *testing.T) {
	workspace := startWithPostings(t)

	for date, expected := range map[string]string{
		"2026-12-30": "assets 0, liabilities 0, equity 0, retained 0",
		"2026-12-31": "assets 1190, liabilities 190, equity 1000, retained 0",
		"2027-03-01": "assets 2380, liabilities 580, equity 1800, retained 1000",
	} {
		sheet := testserver.Decode[api.BalanceSheet](workspace.Get("/reports/balance-sheet?date=" + date))
		actual := fmt.Sprintf("assets %s, liabilities %s, equity %s, retained %s", sheet.AssetTotal, sheet.LiabilityTotal, sheet.EquityTotal, sheet.RetainedProfit)
		assert.Equal(t, expected, actual, date)
	}
}

func TestBalanceSheetShowsReclaimableVatAsAsset(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.CreateBill(nil)

	sheet := testserver.Decode[api.BalanceSheet](workspace.Get("/reports/balance-sheet"))

	assert.Equal(t, "38 238 -200", fmt.Sprint(sheet.AssetTotal, sheet.LiabilityTotal, sheet.EquityTotal))
}

func TestTrialBalanceRestartsResultAccountsEachYear(t *testing.T) {
	assert.Subset(t, startWithPostings(t).GetAccountBalances(), map[string]string{"4000": "-1000", "1100": "2380"})
}

func TestTaxSummarySeparatesCategoriesAndRates(t *testing.T) {
	workspace := startWithPostings(t)
	workspace.CreateFinalDocument(fields{"positions": []fields{testrecords.BuildItem(fields{"vatRate": "7"})}})
	workspace.CreateFinalDocument(fields{"taxTreatment": "reverseCharge"})
	workspace.CreateBill(fields{"isReverseCharge": true})

	assert.Equal(t, []string{
		"sales 19%: net 1000, output 190, input 0",
		"sales 7%: net 1000, output 70, input 0",
		"reverseChargeSales 0%: net 1000, output 0, input 0",
		"purchases 19%: net 200, output 0, input 38",
		"reverseChargePurchases 19%: net 200, output 38, input 38",
	}, formatTaxRows(workspace))
}

func TestTaxSummaryReconcilesPaymentToTaxOffice(t *testing.T) {
	workspace := startWithPostings(t)
	workspace.CreateManualEntry(workspace.BuildManualLines("2200", "1010", "100"), nil)

	summary := testserver.Decode[api.TaxSummary](workspace.Get("/reports/tax-summary"))

	assert.Equal(t, "152 -100 52", fmt.Sprint(summary.VatPayable, summary.ManualTotal, summary.TaxAccountTotal))
}
