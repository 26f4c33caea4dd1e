package balance_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"corbel/server/internal/balance"
	"corbel/server/internal/doctype"
	"corbel/server/internal/testcases"
)

type sharedCase struct {
	Name  string
	Input struct {
		balance.Settlement
		Type                                                      doctype.Type
		GrossTotal                                                decimal.Decimal
		SourceDocID, FinalizedAt, SentAt, CancelledAt, ArchivedAt *string
	}
	Expected struct {
		Balance string
		Status  balance.Status
	}
}

func TestBalanceAndStatusMatchSharedCases(t *testing.T) {
	cases := testcases.Read[sharedCase](t, "balance.json")

	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			input := testCase.Input
			facts := balance.Facts{
				Settlement:  input.Settlement,
				Type:        input.Type,
				GrossTotal:  input.GrossTotal,
				HasSource:   input.SourceDocID != nil,
				IsFinal:     input.FinalizedAt != nil,
				IsSent:      input.SentAt != nil,
				IsCancelled: input.CancelledAt != nil,
				IsArchived:  input.ArchivedAt != nil,
			}

			assert.Equal(t, testCase.Expected.Balance, balance.CalculateBalance(facts).StringFixed(2))
			assert.Equal(t, testCase.Expected.Status, balance.DeriveStatus(facts))
		})
	}
}
