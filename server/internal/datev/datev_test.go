package datev_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"

	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

const exportPath = "/exports/datev?adviserNumber=1001&clientNumber=456&startDate=2027-03-01&endDate=2027-03-31"

func newWorkspace(server *testserver.Server) *testrecords.Workspace {
	workspace := testrecords.NewWorkspace(server)
	workspace.UpdateCompany(fields{"chartTemplate": "skr03"})
	return workspace
}

// exportFields returns the fields of each line of the batch for March, with their quotes.
func exportFields(t *testing.T, workspace *testrecords.Workspace) [][]string {
	t.Helper()
	content, err := charmap.Windows1252.NewDecoder().Bytes(workspace.Get(exportPath).RequireStatus(http.StatusOK).Body)
	require.NoError(t, err)
	var lines [][]string
	for line := range strings.SplitSeq(strings.TrimSuffix(string(content), "\r\n"), "\r\n") {
		lines = append(lines, strings.Split(line, ";"))
	}
	return lines
}

// exportPostings returns amount, side, account, contra account and tax key of each row.
func exportPostings(t *testing.T, workspace *testrecords.Workspace) []string {
	t.Helper()
	var postings []string
	for _, row := range exportFields(t, workspace)[2:] {
		posting := strings.Join([]string{row[0], row[1], row[6], row[7], row[8]}, " ")
		postings = append(postings, strings.TrimSpace(strings.ReplaceAll(posting, `"`, "")))
	}
	return postings
}

func TestBatchHasHeaderAndColumnsOfVersion13(t *testing.T) {
	workspace := newWorkspace(testserver.Start(t))
	workspace.CreateFinalDocument(nil)

	lines := exportFields(t, workspace)

	assert.Regexp(t, `^"EXTF";700;21;"Buchungsstapel";13;\d{17};;"CB";"Corbel";;1001;456;20270101;4;20270301;20270331;`+
		`"Corbel 01.03.-31.03.2027";;1;0;0;"EUR";;;;;"03";;;;$`, strings.Join(lines[0], ";"))
	assert.Equal(t, []int{31, 125, 125}, []int{len(lines[0]), len(lines[1]), len(lines[2])})
}

func TestInvoiceExportsOneGrossRowForEachRate(t *testing.T) {
	workspace := newWorkspace(testserver.Start(t))
	workspace.CreateFinalDocument(fields{"positions": []fields{testrecords.BuildItem(nil), testrecords.BuildItem(fields{"vatRate": "7"})}})

	assert.ElementsMatch(t, []string{"1190,00 S 10001 8400", "1070,00 S 10001 8300"}, exportPostings(t, workspace))
}

func TestRateWithoutTaxKeyExportsItsVatSeparately(t *testing.T) {
	workspace := newWorkspace(testserver.Start(t))
	workspace.CreateFinalDocument(fields{"positions": []fields{testrecords.BuildItem(fields{"vatRate": "20"})}})

	assert.Equal(t, []string{"1000,00 S 10001 8200", "200,00 S 10001 1770"}, exportPostings(t, workspace))
}

func TestPaymentCarriesTheInvoiceNumber(t *testing.T) {
	workspace := newWorkspace(testserver.Start(t))
	workspace.CreatePayment(workspace.CreateFinalDocument(fields{"date": "2027-02-01"}), fields{"date": "2027-03-05"})

	assert.Equal(t, `1190,00;"S";;;;;1200;10001;"";0503;"INV-0001"`, strings.Join(exportFields(t, workspace)[2][:11], ";"))
}

func TestCashDiscountExportsGrossOnItsAutomaticAccount(t *testing.T) {
	workspace := newWorkspace(testserver.Start(t))
	invoice := workspace.CreateFinalDocument(fields{"date": "2027-02-01"})
	workspace.CreateWriteOff(invoice, fields{"kind": "cashDiscount", "amount": "23.80"})

	assert.Equal(t, []string{"23,80 H 10001 8736"}, exportPostings(t, workspace))
}

func TestReminderFeeCarriesInvoiceNumberAndDunningCase(t *testing.T) {
	workspace := newWorkspace(testserver.Start(t))
	workspace.UpdateCompany(fields{"dunningLevels": []fields{{"level": 1, "days": 7, "fee": "5"}}})
	workspace.CreateReminder(workspace.CreateFinalDocument(fields{"date": "2027-01-04"}), nil)

	row := exportFields(t, workspace)[2]

	assert.Equal(t, []string{"5,00", "10001", "2700", `"INV-0001"`, "40"}, []string{row[0], row[6], row[7], row[10], row[17]})
}

func TestCustomerKeepsItsAccountAcrossPeriods(t *testing.T) {
	workspace := newWorkspace(testserver.Start(t))
	workspace.CreateFinalDocument(fields{"date": "2027-02-01"})
	workspace.CreateFinalDocument(fields{"date": "2027-03-01", "contactId": workspace.CreateContact(nil).ID})
	workspace.CreateFinalDocument(fields{"date": "2027-03-02"})

	assert.Equal(t, []string{"1190,00 S 10002 8400", "1190,00 S 10001 8400"}, exportPostings(t, workspace))
}

func TestBillExports(t *testing.T) {
	server := testserver.Start(t)
	for name, testCase := range map[string]struct {
		accountNumber   string
		line            fields
		isReverseCharge bool
		expected        []string
	}{
		"with tax key":                      {"3000", nil, false, []string{"238,00 H 70001 3000 9"}},
		"on automatic account":              {"3400", nil, false, []string{"238,00 H 70001 3400"}},
		"other rate than automatic account": {"3400", fields{"vatRate": "7", "vat": "14"}, false, []string{"200,00 H 70001 3400 40", "14,00 H 70001 1571"}},
		"VAT that DATEV would not derive":   {"3000", fields{"vat": "38.10"}, false, []string{"200,00 H 70001 3000", "38,10 H 70001 1576"}},
		"reverse charge":                    {"3100", nil, true, []string{"200,00 H 70001 3100 94"}},
	} {
		workspace := newWorkspace(server)
		line := testrecords.BuildBillLine(testCase.line)
		line["accountId"] = workspace.GetAccountsByNumber()[testCase.accountNumber].ID

		workspace.CreateBill(fields{"contactId": workspace.Customer.ID, "isReverseCharge": testCase.isReverseCharge, "lines": []fields{line}})

		assert.Equal(t, testCase.expected, exportPostings(t, workspace), name)
	}
}

func TestReverseChargeBillOfExemptCompanyExportsKeyWithoutDeduction(t *testing.T) {
	workspace := newWorkspace(testserver.Start(t))
	workspace.UpdateCompany(fields{"taxTreatment": "exempt"})
	workspace.CreateBill(fields{"isReverseCharge": true})

	assert.Equal(t, []string{"200,00 H 70000 4900 95"}, exportPostings(t, workspace))
}

func TestReverseChargeBadDebtExportsKeyOfItsSale(t *testing.T) {
	workspace := newWorkspace(testserver.Start(t))
	workspace.CreateWriteOff(workspace.CreateFinalDocument(fields{"date": "2027-02-01", "taxTreatment": "reverseCharge"}), nil)

	assert.Equal(t, []string{"1000,00 H 10001 2400 46"}, exportPostings(t, workspace))
}

func TestReversalExportsTheOppositeSide(t *testing.T) {
	workspace := newWorkspace(testserver.Start(t))
	workspace.DeleteRecord("/bills/" + workspace.CreateBill(nil).ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"238,00 H 70000 4900 9", "238,00 S 70000 4900 9"}, exportPostings(t, workspace))
}

func TestManualEntryDisablesAutomaticVat(t *testing.T) {
	workspace := newWorkspace(testserver.Start(t))
	workspace.CreateManualEntry(workspace.BuildManualLines("1000", "8400", "50"), nil)

	assert.Equal(t, []string{"50,00 S 1000 8400 40"}, exportPostings(t, workspace))
}

func TestTextFieldsAreLimitedToWhatDatevAccepts(t *testing.T) {
	workspace := newWorkspace(testserver.Start(t))
	workspace.CreateBill(fields{"reference": "=RE 1.2", "description": "Tür \"Łódź\"\n" + strings.Repeat("x", 60)})

	row := exportFields(t, workspace)[2]

	assert.Equal(t, `"RE-1-2"`, row[10])
	assert.Equal(t, `"'=RE 1.2 · Tür ""?ód?"" `+strings.Repeat("x", 38)+`"`, row[13])
}

func TestExportRejectsPeriodAcrossYears(t *testing.T) {
	newWorkspace(testserver.Start(t)).Get(strings.Replace(exportPath, "2027-03-01", "2026-12-01", 1)).RequireFieldError("endDate")
}

func TestExportRejectsUnsupportedLedger(t *testing.T) {
	server := testserver.Start(t)
	for expectedCode, company := range map[string]fields{
		"period_empty":         nil,
		"chart_unsupported":    {"chartTemplate": "general"},
		"currency_unsupported": {"currency": "GBP"},
	} {
		workspace := newWorkspace(server)
		workspace.UpdateCompany(company)

		workspace.Get(exportPath).RequireProblem(http.StatusUnprocessableEntity, expectedCode)
	}
}

func TestExportNamesAccountWithUnsupportedNumber(t *testing.T) {
	workspace := newWorkspace(testserver.Start(t))
	workspace.CreateAccount(fields{"number": "84A0", "name": "Scaffolding"})
	workspace.CreateManualEntry(workspace.BuildManualLines("1000", "84A0", "50"), nil)

	problem := workspace.Get(exportPath).RequireProblem(http.StatusUnprocessableEntity, "account_number_unsupported")

	assert.Contains(t, problem.Detail, "84A0 Scaffolding")
}
