package app_test

import (
	"maps"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/api"
	"corbel/server/internal/civil"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

// The simulated period ends on the test clock's date and includes a change of year.
const periodDayCount = 120

var periodEnd = civil.NewDate(2027, time.March, 15)

// simulation sends random requests to one company. The server may reject any of them.
type simulation struct {
	*testrecords.Workspace
	random          *rand.Rand
	order           api.Document
	openItems       []api.Document
	settlementPaths []string
	billPaths       []string
}

// An action returns nil if no record exists that it could apply to.
var actions = map[string]func(*simulation) *testserver.Response{
	"invoice":            (*simulation).issueInvoice,
	"order invoice":      (*simulation).billOrder,
	"opening receivable": (*simulation).addOpeningReceivable,
	"credit":             (*simulation).creditInvoice,
	"payment":            (*simulation).pay,
	"write-off":          (*simulation).writeOff,
	"reversal":           (*simulation).reverseSettlement,
	"reminder":           (*simulation).remind,
	"bill":               (*simulation).addBill,
	"bill change":        (*simulation).changeBill,
}

func pickOne[T any](s *simulation, values ...T) T { return values[s.random.IntN(len(values))] }

func newSimulation(server *testserver.Server, seed uint64) *simulation {
	s := &simulation{Workspace: testrecords.NewWorkspace(server), random: rand.New(rand.NewPCG(seed, 0))} //nolint:gosec // A seed must repeat its sequence.
	s.UpdateCompany(fields{
		"chartTemplate": pickOne(s, "none", "general", "skr03", "skr04"),
		"dunningLevels": []fields{{"level": 1, "days": 0, "fee": "2.50"}, {"level": 2, "days": 10, "fee": "40"}},
	})
	s.order = s.CreateFinalDocument(fields{"type": "order"})
	s.openItems = []api.Document{s.CreateFinalDocument(fields{"date": s.drawDate(), "positions": s.drawPositions()})}
	return s
}

func (s *simulation) drawDate() civil.Date { return periodEnd.AddDays(-s.random.IntN(periodDayCount)) }

func (s *simulation) drawAmount() decimal.Decimal {
	return decimal.New(1+s.random.Int64N(pickOne[int64](s, 100, 10_000, 500_000)), -2)
}

func (s *simulation) drawVatRate() decimal.Decimal {
	return decimal.RequireFromString(pickOne(s, "19", "19", "7", "5.5", "0"))
}

func (s *simulation) drawPositions() []fields {
	positions := make([]fields, 1+s.random.IntN(4))
	for index := range positions {
		positions[index] = testrecords.BuildItem(fields{"qty": pickOne(s, "1", "2.5", "0.333"), "unitPrice": s.drawAmount(), "vatRate": s.drawVatRate()})
	}
	return positions
}

// pickOpenItem prefers recent items, so that each collects several settlements.
func (s *simulation) pickOpenItem() api.Document {
	return s.ReloadDocument(pickOne(s, s.openItems[max(0, len(s.openItems)-3):]...))
}

func (s *simulation) trackOpenItem(response *testserver.Response) *testserver.Response {
	if response.Status == http.StatusOK {
		s.openItems = append(s.openItems, testserver.Decode[api.Document](response))
	}
	return response
}

func (s *simulation) trackSettlement(collectionPath string, response *testserver.Response) *testserver.Response {
	if response.Status == http.StatusOK {
		s.settlementPaths = append(s.settlementPaths, collectionPath+"/"+testserver.Decode[api.Payment](response).ID.String())
	}
	return response
}

func (s *simulation) issueInvoice() *testserver.Response {
	rebate := testrecords.BuildItem(fields{"qty": pickOne(s, "0", "0", "-0.1"), "unitPrice": s.drawAmount(), "vatRate": s.drawVatRate()})
	return s.trackOpenItem(s.Finalize(s.CreateDraft(fields{
		"type":         pickOne(s, "invoice", "invoice", "invoice", "creditNote"),
		"date":         s.drawDate(),
		"positions":    append(s.drawPositions(), rebate),
		"taxTreatment": pickOne(s, "standard", "standard", "standard", "reverseCharge", "exempt"),
		"priceMode":    pickOne(s, "net", "gross"),
		"fixedPrice":   pickOne(s, nil, nil, new(s.drawAmount())),
	})))
}

func (s *simulation) billOrder() *testserver.Response {
	return s.trackOpenItem(s.Finalize(s.CreateDraft(fields{
		"type":        pickOne(s, "partialInvoice", "finalInvoice"),
		"sourceDocId": s.order.ID,
		"date":        s.drawDate(),
		"positions":   s.drawPositions(),
	})))
}

func (s *simulation) addOpeningReceivable() *testserver.Response {
	if item := s.pickOpenItem(); item.IsOpening && item.CancelledAt == nil {
		return s.Post("/opening-receivables/"+item.ID.String()+"/cancel", nil)
	}
	return s.trackOpenItem(s.PostOpeningReceivable(fields{"number": uuid.NewString(), "date": s.drawDate(), "amount": s.drawAmount(), "vatRate": s.drawVatRate()}))
}

// creditInvoice credits a share of what is left of an invoice, or cancels it.
func (s *simulation) creditInvoice() *testserver.Response {
	invoice := s.pickOpenItem()
	share := decimal.RequireFromString(pickOne(s, "0.01", "0.3", "1"))
	creditNote := fields{
		"type":         "creditNote",
		"sourceDocId":  invoice.ID,
		"date":         s.drawDate(),
		"positions":    invoice.Positions,
		"taxTreatment": invoice.TaxTreatment,
		"priceMode":    "gross",
		"fixedPrice":   invoice.GrossTotal.Sub(invoice.CreditedTotal).Mul(share).Round(2),
	}
	if s.random.IntN(4) == 0 {
		maps.Copy(creditNote, fields{"isCancellation": true, "priceMode": invoice.PriceMode, "fixedPrice": invoice.FixedPrice})
	}
	draft := s.PutDraft(creditNote)
	if draft.Status != http.StatusOK {
		return draft
	}
	return s.Finalize(testserver.Decode[api.Document](draft))
}

// pay records a full, short or excess payment or a refund, and settles some short ones as cash discount.
func (s *simulation) pay() *testserver.Response {
	item, paymentID := s.pickOpenItem(), uuid.New()
	shortAmount := item.Balance.Mul(decimal.New(98, -2)).Round(2)
	amount := pickOne(s, item.Balance, shortAmount, shortAmount, s.drawAmount(), s.drawAmount().Neg())
	request := fields{"id": paymentID, "amount": amount, "date": s.drawDate(), "method": pickOne(s, "bank", "cash")}
	response := s.trackSettlement("/payments", s.PostPayment(item, request))
	if response.Status != http.StatusOK || !amount.Equal(shortAmount) {
		return response
	}
	return s.trackSettlement("/write-offs", s.PostWriteOff(item, fields{"kind": "cashDiscount", "paymentId": paymentID, "date": request["date"]}))
}

func (s *simulation) writeOff() *testserver.Response {
	request := fields{"kind": pickOne(s, "cashDiscount", "badDebt", "feeWaiver"), "amount": pickOne(s, nil, new(s.drawAmount())), "date": s.drawDate()}
	return s.trackSettlement("/write-offs", s.PostWriteOff(s.pickOpenItem(), request))
}

func (s *simulation) reverseSettlement() *testserver.Response {
	if len(s.settlementPaths) == 0 {
		return nil
	}
	return s.Post(pickOne(s, s.settlementPaths...)+"/reverse", nil)
}

func (s *simulation) remind() *testserver.Response { return s.PostReminder(s.pickOpenItem(), nil) }

func (s *simulation) drawBill() fields {
	net, vatRate := s.drawAmount().Mul(decimal.NewFromInt(pickOne[int64](s, 1, 1, 1, -1))), s.drawVatRate()
	payment := fields{"id": uuid.New(), "date": s.drawDate(), "amount": net, "method": pickOne(s, "bank", "cash")}
	payment["isCashDiscount"] = pickOne(s, false, true)
	return fields{
		"date":             s.drawDate(),
		"description":      "Paint",
		"isReverseCharge":  s.random.IntN(4) == 0,
		"isOpeningBalance": s.random.IntN(8) == 0,
		"lines":            []fields{{"net": net, "vatRate": vatRate, "vat": net.Mul(vatRate).Shift(-2).Round(2)}},
		"payments":         pickOne(s, []fields{}, []fields{payment}),
	}
}

func (s *simulation) addBill() *testserver.Response {
	path, bill := "/bills/"+uuid.NewString(), s.drawBill()
	bill["version"] = 0
	response := s.Put(path, bill)
	if response.Status == http.StatusOK {
		s.billPaths = append(s.billPaths, path)
	}
	return response
}

func (s *simulation) changeBill() *testserver.Response {
	switch {
	case len(s.billPaths) == 0:
		return nil
	case s.random.IntN(3) > 0:
		return s.Update(pickOne(s, s.billPaths...), s.drawBill())
	default:
		path := s.billPaths[0]
		s.billPaths = s.billPaths[1:]
		return s.DeleteRecord(path)
	}
}
