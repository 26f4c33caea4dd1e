package project

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/doctype"
	"corbel/server/internal/document"
)

// HourlyCostSource names the labor items whose purchase prices give the cost of an hour.
type HourlyCostSource string

// The sources of the hourly cost.
const (
	SourcePositions HourlyCostSource = "positions"
	SourceCatalog   HourlyCostSource = "catalog"
	SourceNone      HourlyCostSource = "none"
)

// Accounting holds the figures of a project. Only PaidTotal and Balance include VAT.
type Accounting struct {
	Title        string
	IsSiteShared bool
	DocumentIDs  []uuid.UUID
	BillIDs      []uuid.UUID

	QuotedTotal     decimal.Decimal
	InvoicedTotal   decimal.Decimal
	WrittenOffTotal decimal.Decimal
	PaidTotal       decimal.Decimal
	Balance         decimal.Decimal

	Minutes          int
	HourlyCost       decimal.Decimal
	HourlyCostSource HourlyCostSource
	LaborCost        decimal.Decimal

	// MaterialCost is the listed material at purchase prices. StockMaterialCost is the part of it
	// that MaterialBillTotal does not cover.
	MaterialCost      decimal.Decimal
	StockMaterialCost decimal.Decimal
	MaterialBillTotal decimal.Decimal
	OtherBillTotal    decimal.Decimal

	CostTotal decimal.Decimal
	Margin    decimal.Decimal
	// MarginPct is nil unless InvoicedTotal is positive.
	MarginPct *decimal.Decimal
}

func calculateAccounting(source *project) *Accounting {
	accounting := &Accounting{Title: source.title, IsSiteShared: source.isSiteShared}
	accounting.addRevenue(source)
	accounting.addLabor(source)
	accounting.addMaterialAndBills(source)
	accounting.addMargin()
	return accounting
}

// addRevenue includes cancelled invoices, which their credit notes offset. The total of a final
// invoice is already net of its partial invoices.
func (a *Accounting) addRevenue(source *project) {
	quotes := selectQuotes(source.documents)
	for _, header := range source.documents {
		switch {
		case slices.Contains(quotes, header):
			a.QuotedTotal = a.QuotedTotal.Add(header.NetTotal)
		case header.Type.IsInvoice():
			a.InvoicedTotal = a.InvoicedTotal.Add(header.NetTotal)
		case header.Type == doctype.CreditNote:
			a.InvoicedTotal = a.InvoicedTotal.Sub(header.NetTotal)
		default:
			continue
		}
		a.DocumentIDs = append(a.DocumentIDs, header.ID)
		a.PaidTotal, a.Balance = a.PaidTotal.Add(header.PaidTotal), a.Balance.Add(header.Balance)
	}
	for _, writeOff := range source.writeOffs {
		for _, amount := range writeOff.VatBreakdown {
			a.WrittenOffTotal = a.WrittenOffTotal.Add(amount.Net)
		}
	}
}

func (a *Accounting) addMargin() {
	a.CostTotal = decimal.Sum(a.LaborCost, a.MaterialBillTotal, a.StockMaterialCost, a.OtherBillTotal)
	a.Margin = a.InvoicedTotal.Sub(a.WrittenOffTotal).Sub(a.CostTotal)
	if a.InvoicedTotal.IsPositive() {
		a.MarginPct = new(a.Margin.Mul(decimal.NewFromInt(100)).DivRound(a.InvoicedTotal, 1))
	}
}

// selectQuotes returns the orders, and the offers that were accepted or invoiced without an order.
// If there are none, it returns the last undeclined offer of documents, which are oldest first.
func selectQuotes(documents []*document.Document) []*document.Document {
	typesBySourceID := map[uuid.UUID][]doctype.Type{}
	for _, header := range documents {
		if header.SourceDocID != nil {
			typesBySourceID[*header.SourceDocID] = append(typesBySourceID[*header.SourceDocID], header.Type)
		}
	}
	var agreed, proposed []*document.Document
	for _, header := range documents {
		followUpTypes := typesBySourceID[header.ID]
		isUnorderedOffer := header.Type == doctype.Offer && !slices.Contains(followUpTypes, doctype.Order)
		switch {
		case header.Type == doctype.Order, isUnorderedOffer && (header.AcceptedAt != nil || len(followUpTypes) > 0):
			agreed = append(agreed, header)
		case isUnorderedOffer && header.DeclinedAt == nil:
			proposed = []*document.Document{header}
		}
	}
	if len(agreed) == 0 {
		return proposed
	}
	return agreed
}
