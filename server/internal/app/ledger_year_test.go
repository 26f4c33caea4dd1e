package app_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

const (
	yearQuery         = "startDate=2026-01-01&endDate=2026-12-31"
	firstQuarterQuery = "startDate=2026-01-01&endDate=2026-03-31"
)

// sampleYear posts one of each business case to SKR03. The expected figures do not come from the code.
type sampleYear struct{ *testrecords.Workspace }

func buildPositions(net string) []fields {
	return []fields{testrecords.BuildItem(fields{"unitPrice": net})}
}

func (y sampleYear) buildBillLines(accountNumber, net, vat string) []fields {
	return []fields{testrecords.BuildBillLine(fields{"accountId": y.GetAccountsByNumber()[accountNumber].ID, "net": net, "vat": vat})}
}

func (y sampleYear) payWithCashDiscount(invoice api.Document, date, amount string) {
	y.CreatePayment(invoice, fields{"date": date, "amount": amount})
	y.CreateWriteOff(invoice, fields{"date": date, "kind": "cashDiscount"})
}

func (y sampleYear) postFirstHalf() {
	y.CreateManualEntry([]fields{y.BuildManualLine("1200", "5000", "0")}, fields{"date": "2026-01-01", "isOpeningBalance": true})
	twoRates := append(buildPositions("1000"), testrecords.BuildItem(fields{"unitPrice": "500", "vatRate": "7"}))
	y.payWithCashDiscount(y.CreateFinalDocument(fields{"date": "2026-01-15", "positions": twoRates}), "2026-01-25", "1690.50")
	y.CreateBill(fields{
		"date": "2026-02-10", "lines": y.buildBillLines("3000", "2000", "380"),
		"payments": []fields{testrecords.BuildBillPayment(fields{"date": "2026-02-20", "amount": "2380"})},
	})
	order := y.CreateFinalDocument(fields{"type": "order", "date": "2026-02-25", "positions": buildPositions("10000")})
	partial := y.CreateFinalDocument(fields{"type": "partialInvoice", "sourceDocId": order.ID, "date": "2026-03-01", "positions": buildPositions("3000")})

	y.UpdateCompany(fields{"lockDate": "2026-03-31"})
	y.CreatePayment(partial, fields{"date": "2026-03-20"})
	y.CreateManualEntry(y.BuildManualLines("1780", "1200", "410.50"), fields{"date": "2026-04-10"})
	final := y.CreateFinalDocument(fields{"type": "finalInvoice", "sourceDocId": order.ID, "date": "2026-05-02", "positions": buildPositions("10000")})
	y.CreatePayment(final, fields{"date": "2026-05-20"})
	y.CreateFinalDocument(fields{"type": "creditNote", "sourceDocId": final.ID, "date": "2026-06-01", "positions": buildPositions("100")})
	y.CreatePayment(final, fields{"date": "2026-06-05", "amount": "-119"})
}

func (y sampleYear) postSecondHalf() {
	reverseCharge := y.CreateFinalDocument(fields{"date": "2026-07-01", "taxTreatment": "reverseCharge", "positions": buildPositions("4000")})
	y.payWithCashDiscount(reverseCharge, "2026-07-10", "3920")
	y.CreateBill(fields{"date": "2026-08-01", "isReverseCharge": true, "lines": y.buildBillLines("3120", "1500", "285")})
	y.CreateWriteOff(y.CreateFinalDocument(fields{"date": "2026-09-01", "positions": buildPositions("500")}), fields{"date": "2026-11-30"})
	y.CreateReminder(y.CreateFinalDocument(fields{"date": "2026-10-01"}), nil)
}

// formatTaxRows returns category, rate, net, output VAT and input VAT of each row.
func (y sampleYear) formatTaxRows(periodQuery string) []string {
	var rows []string
	for _, row := range testserver.Decode[api.TaxSummary](y.Get("/reports/tax-summary?" + periodQuery)).Rows {
		rows = append(rows, fmt.Sprintf("%s %s: %s %s %s", row.Category, row.VatRate, row.Net, row.OutputVat, row.InputVat))
	}
	return rows
}

// formatDatevRows returns date, amount, side, account, contra account and tax key of each row.
func (y sampleYear) formatDatevRows() []string {
	content := y.Get("/exports/datev?adviserNumber=1001&clientNumber=1&" + yearQuery).RequireStatus(http.StatusOK).Body
	var rows []string
	for _, line := range strings.Split(strings.TrimSpace(strings.ReplaceAll(string(content), `"`, "")), "\r\n")[2:] {
		cells := strings.Split(line, ";")
		rows = append(rows, strings.TrimSpace(strings.Join([]string{cells[9], cells[0], cells[1], cells[6], cells[7], cells[8]}, " ")))
	}
	return rows
}

func TestSampleYear(t *testing.T) {
	server := testserver.Start(t)
	server.Clock.Set(time.Date(2026, time.December, 31, 12, 0, 0, 0, time.UTC))
	year := sampleYear{testrecords.NewWorkspace(server)}
	year.UpdateCompany(fields{"chartTemplate": "skr03", "dunningLevels": []fields{{"level": 1, "days": 14, "fee": "5"}}})
	year.postFirstHalf()
	year.postSecondHalf()

	t.Run("trial balance", func(t *testing.T) {
		assert.Equal(t, map[string]string{
			"1200": "19601", "1400": "1195", "1600": "-1500", "9000": "-5000",
			"1576": "380", "1577": "285", "1771": "-34.3", "1776": "-2257.2", "1780": "410.5", "1787": "-285",
			"8300": "-500", "8337": "-4000", "8400": "-12400", "8731": "10", "8736": "20", "8741": "80", "2700": "-5",
			"2406": "500", "3000": "2000", "3120": "1500",
		}, year.GetAccountBalances())
	})

	t.Run("profit and loss", func(t *testing.T) {
		report := testserver.Decode[fields](year.Get("/reports/profit-and-loss?" + yearQuery))
		assert.Subset(t, report, fields{"revenueTotal": "16795", "expenseTotal": "4000", "profit": "12795"})
	})

	t.Run("balance sheet", func(t *testing.T) {
		report := testserver.Decode[fields](year.Get("/reports/balance-sheet?date=2026-12-31"))
		assert.Subset(t, report, fields{"assetTotal": "20796", "liabilityTotal": "3001", "equityTotal": "17795"})
	})

	t.Run("tax summary", func(t *testing.T) {
		assert.Equal(t, []string{
			"sales 19: 11880 2257.2 0", "sales 7: 490 34.3 0", "reverseChargeSales 0: 3920 0 0",
			"purchases 19: 2000 0 380", "reverseChargePurchases 19: 1500 285 285",
		}, year.formatTaxRows(yearQuery))
	})

	t.Run("tax summary of the locked quarter", func(t *testing.T) {
		expected := []string{"sales 19: 3980 756.2 0", "sales 7: 490 34.3 0", "purchases 19: 2000 0 380"}
		assert.Equal(t, expected, year.formatTaxRows(firstQuarterQuery))
	})

	t.Run("DATEV batch", func(t *testing.T) {
		assert.ElementsMatch(t, []string{
			"0101 5000,00 H 9000 1200",
			"1501 1190,00 S 10001 8400", "1501 535,00 S 10001 8300",
			"2501 1690,50 S 1200 10001", "2501 23,80 H 10001 8736", "2501 10,70 H 10001 8731",
			"1002 2380,00 H 70000 3000 9", "2002 2380,00 H 1200 70000",
			"0103 3570,00 S 10001 8400", "0104 3570,00 S 1200 10001",
			"1004 410,50 S 1780 1200",
			"0205 8330,00 S 10001 8400", "2005 8330,00 S 1200 10001",
			"0106 119,00 H 10001 8400", "0506 119,00 H 1200 10001",
			"0107 4000,00 S 10001 8337", "1007 3920,00 S 1200 10001", "1007 80,00 H 10001 8741",
			"0108 1500,00 H 70000 3120",
			"0109 595,00 S 10001 8400", "3011 595,00 H 10001 2406",
			"0110 1190,00 S 10001 8400", "3112 5,00 S 10001 2700",
		}, year.formatDatevRows())
	})
}
