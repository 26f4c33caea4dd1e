package document_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testcases"
	"corbel/server/internal/testrecords"
)

type deductionCase struct {
	Name      string
	Documents []struct {
		Type           string
		SourceIndex    *int
		Lines          []fields
		PriceMode      string
		FixedPrice     *string
		IsCancellation bool
	}
	Expected map[string]string
}

// buildFollowUp returns a document made from source, with one line of net at 19%.
func buildFollowUp(documentType string, source api.Document, net string) fields {
	return fields{"type": documentType, "sourceDocId": source.ID, "positions": []fields{testrecords.BuildItem(fields{"unitPrice": net})}}
}

// createPartlyInvoicedOrder returns an order of 11,900.00 and its partial invoice of 3,570.00.
func createPartlyInvoicedOrder(workspace *testrecords.Workspace) (order, partialInvoice api.Document) {
	order = workspace.CreateFinalDocument(fields{"type": "order", "positions": []fields{testrecords.BuildItem(fields{"unitPrice": "10000"})}})
	return order, workspace.CreateFinalDocument(buildFollowUp("partialInvoice", order, "3000"))
}

func TestDeductionsMatchSharedCases(t *testing.T) {
	cases := testcases.Read[deductionCase](t, "deductions.json")
	workspace := testrecords.StartWorkspace(t)

	for _, testCase := range cases {
		var documents []api.Document
		for _, input := range testCase.Documents {
			var positions []fields
			for _, line := range input.Lines {
				positions = append(positions, testrecords.BuildItem(line))
			}
			request := fields{"type": input.Type, "positions": positions, "isCancellation": input.IsCancellation}
			if input.SourceIndex != nil {
				request["sourceDocId"] = documents[*input.SourceIndex].ID
			}
			if input.FixedPrice != nil {
				request["priceMode"], request["fixedPrice"] = input.PriceMode, input.FixedPrice
			}
			documents = append(documents, workspace.CreateFinalDocument(request))
		}

		last := documents[len(documents)-1]
		actual := map[string]string{
			"netTotal": last.NetTotal.StringFixed(2), "vatTotal": last.VatTotal.StringFixed(2), "grossTotal": last.GrossTotal.StringFixed(2),
		}
		assert.Equal(t, testCase.Expected, actual, testCase.Name)
	}
}

func TestFinalInvoicePostsOnlyTheRemainder(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	order, _ := createPartlyInvoicedOrder(workspace)
	sameAmountInvoice := workspace.CreateFinalDocument(fields{"positions": []fields{testrecords.BuildItem(fields{"unitPrice": "7000"})}})

	finalInvoice := workspace.CreateFinalDocument(buildFollowUp("finalInvoice", order, "10000"))

	assert.Equal(t, workspace.FormatLatestEntry(sameAmountInvoice), workspace.FormatLatestEntry(finalInvoice))
}

func TestFinalInvoiceReversesRevenueOfAnotherTaxTreatment(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	order, partialInvoice := createPartlyInvoicedOrder(workspace)
	request := buildFollowUp("finalInvoice", order, "10000")
	request["taxTreatment"] = "reverseCharge"
	wholeInvoice := workspace.CreateFinalDocument(fields{"taxTreatment": "reverseCharge", "positions": request["positions"]})

	finalInvoice := workspace.CreateFinalDocument(request)

	assert.Equal(t, sumPostings(workspace, wholeInvoice), sumPostings(workspace, partialInvoice, finalInvoice))
}

func TestFinalizeDeductsInvoiceIssuedAfterTheDraftWasSaved(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	order, _ := createPartlyInvoicedOrder(workspace)
	draft := workspace.CreateDraft(buildFollowUp("finalInvoice", order, "10000"))
	workspace.CreateFinalDocument(buildFollowUp("partialInvoice", order, "1000"))

	workspace.Finalize(draft).RequireStatus(http.StatusOK)

	assert.Equal(t, "7140", workspace.ReloadDocument(draft).Balance.String())
}

func TestFinalizeRejectsTotalThatTheUserDidNotConfirm(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	order, _ := createPartlyInvoicedOrder(workspace)
	draft := workspace.CreateDraft(buildFollowUp("finalInvoice", order, "10000"))
	workspace.CreateFinalDocument(buildFollowUp("partialInvoice", order, "1000"))

	response := workspace.Post(getPath(draft)+"/finalize", fields{"version": draft.Version, "expectedGrossTotal": draft.GrossTotal})

	response.RequireProblem(http.StatusConflict, "totals_changed")
}

func TestFinalizeNamesTheAmountOfANegativeRemainder(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	order, _ := createPartlyInvoicedOrder(workspace)

	response := workspace.Finalize(workspace.CreateDraft(buildFollowUp("finalInvoice", order, "2000")))

	assert.Contains(t, response.RequireProblem(http.StatusUnprocessableEntity, "negative_remainder").Detail, "€1,190.00")
}

func TestFinalizeRejectsEveryInvoiceTypeAfterTheFinalInvoice(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	order, _ := createPartlyInvoicedOrder(workspace)
	workspace.CreateFinalDocument(buildFollowUp("finalInvoice", order, "10000"))

	for _, documentType := range []string{"invoice", "partialInvoice", "finalInvoice"} {
		draft := workspace.CreateDraft(buildFollowUp(documentType, order, "20000"))
		workspace.Finalize(draft).RequireProblem(http.StatusConflict, "order_closed")
	}
}

func TestFinalInvoicePrintsWhatWasReceivedAndWhatIsUnpaid(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	order, partialInvoice := createPartlyInvoicedOrder(workspace)
	workspace.CreatePayment(partialInvoice, fields{"amount": "1190"})

	finalInvoice := workspace.CreateFinalDocument(buildFollowUp("finalInvoice", order, "10000"))

	assert.Contains(t, getPreviewText(workspace, fields{"documentId": finalInvoice.ID}), "€1,190.00\n€190.00\n€2,380.00")
}

// sumPostings returns the nonzero balances, by account and VAT rate, that the entries of documents leave.
func sumPostings(workspace *testrecords.Workspace, documents ...api.Document) map[string]string {
	balances := map[string]decimal.Decimal{}
	for _, document := range documents {
		for _, entry := range workspace.ListJournalEntries(document) {
			for _, line := range entry.Lines {
				key := fmt.Sprint(line.AccountID, line.VatRate)
				balances[key] = balances[key].Add(line.Debit).Sub(line.Credit)
			}
		}
	}
	formatted := map[string]string{}
	for key, balance := range balances {
		if !balance.IsZero() {
			formatted[key] = balance.StringFixed(2)
		}
	}
	return formatted
}

func buildRandomLines(random *rand.Rand, minCents, maxCents int64) []fields {
	var lines []fields
	for _, vatRate := range []string{"0", "7", "8.1", "19"} {
		unitPrice := decimal.New(minCents+random.Int64N(maxCents-minCents), -2)
		lines = append(lines, testrecords.BuildItem(fields{"unitPrice": unitPrice, "vatRate": vatRate}))
	}
	return lines
}

func TestPostingsOfAnOrderEqualThoseOfOneInvoice(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	createFollowUp := func(documentType string, source api.Document, lines []fields) api.Document {
		return workspace.CreateFinalDocument(fields{"type": documentType, "sourceDocId": source.ID, "positions": lines})
	}
	for seed := range uint64(20) {
		random := rand.New(rand.NewPCG(seed, 0))
		orderLines := buildRandomLines(random, 100_000, 900_000)
		wholeInvoice := workspace.CreateFinalDocument(fields{"positions": orderLines})

		order := workspace.CreateFinalDocument(fields{"type": "order", "positions": orderLines})
		firstInvoice := createFollowUp("partialInvoice", order, buildRandomLines(random, 10_000, 50_000))
		secondInvoice := createFollowUp("partialInvoice", order, buildRandomLines(random, 1, 50_000))
		creditNote := createFollowUp("creditNote", firstInvoice, buildRandomLines(random, 1, 10_000))
		finalInvoice := createFollowUp("finalInvoice", order, orderLines)

		actual := sumPostings(workspace, firstInvoice, secondInvoice, creditNote, finalInvoice)
		require.Equal(t, sumPostings(workspace, wholeInvoice), actual, "seed %d", seed)
	}
}
