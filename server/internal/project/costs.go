package project

import (
	"regexp"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/catalog"
	"corbel/server/internal/doctype"
	"corbel/server/internal/document"
	"corbel/server/internal/position"
	"corbel/server/internal/timeentry"
)

const amountDecimals = 2

// hourUnitPattern also matches an empty unit. testdata/hourUnits.json keeps it equal to the app's.
var hourUnitPattern = regexp.MustCompile(`(?i)^(h|hrs?|hours?|std|stunden?)?\.?$`)

// costItem is a line, or one component of a bundle's line, at its purchase price.
type costItem struct {
	kind     catalog.Kind
	unit     string
	qty      decimal.Decimal
	unitCost decimal.Decimal
}

// selectCostDocuments returns documents that list each piece of work once. For an order that is its
// final invoice, else the order itself if it is billed in parts or not at all, else its invoices.
func selectCostDocuments(documents []*document.Document) []*document.Document {
	typesByOrderID := map[uuid.UUID][]doctype.Type{}
	for _, header := range documents {
		if header.OrderID != nil && header.CancelledAt == nil {
			typesByOrderID[*header.OrderID] = append(typesByOrderID[*header.OrderID], header.Type)
		}
	}
	var selected []*document.Document
	for _, header := range documents {
		costType := doctype.Invoice
		if header.Type == doctype.Order {
			costType = chooseCostType(typesByOrderID[header.ID])
		} else if header.OrderID != nil {
			costType = chooseCostType(typesByOrderID[*header.OrderID])
		}
		if header.Type == costType && header.CancelledAt == nil {
			selected = append(selected, header)
		}
	}
	return selected
}

func chooseCostType(followUpTypes []doctype.Type) doctype.Type {
	switch {
	case slices.Contains(followUpTypes, doctype.FinalInvoice):
		return doctype.FinalInvoice
	case slices.Contains(followUpTypes, doctype.Invoice) && !slices.Contains(followUpTypes, doctype.PartialInvoice):
		return doctype.Invoice
	default:
		return doctype.Order
	}
}

func listCostItems(positions []position.Position) []costItem {
	var items []costItem
	for _, line := range positions {
		if !line.IsCharged() {
			continue
		}
		if len(line.Components) == 0 {
			items = append(items, costItem{kind: catalog.Kind(line.ProductKind), unit: line.Unit, qty: line.Qty, unitCost: line.UnitCost})
		}
		for _, component := range line.Components {
			items = append(items, costItem{
				kind: catalog.Kind(component.ProductKind), unit: component.Unit, qty: line.Qty.Mul(component.QtyPerUnit), unitCost: component.UnitCost,
			})
		}
	}
	return items
}

// addLabor prices the recorded hours. Labor and service lines add no cost of their own, because the
// hours and the subcontractors' bills already hold it.
func (a *Accounting) addLabor(source *project) {
	catalogItems := make([]costItem, len(source.laborProducts))
	for index, product := range source.laborProducts {
		catalogItems[index] = costItem{
			kind: product.Kind, unit: product.SellUnit, qty: decimal.NewFromInt(1), unitCost: product.BuyPrice.Div(product.UnitFactor),
		}
	}
	a.Minutes, a.HourlyCostSource = source.minutes, SourceNone
	if cost := calculateHourlyCost(source.costItems); cost.IsPositive() {
		a.HourlyCost, a.HourlyCostSource = cost, SourcePositions
	} else if cost := calculateHourlyCost(catalogItems); cost.IsPositive() {
		a.HourlyCost, a.HourlyCostSource = cost, SourceCatalog
	}
	a.LaborCost = timeentry.CalculateAmount(a.Minutes, a.HourlyCost)
}

// calculateHourlyCost weights the hourly labor items that have a cost by quantity. Without any it is zero.
func calculateHourlyCost(items []costItem) decimal.Decimal {
	var hours, cost decimal.Decimal
	for _, item := range items {
		if item.kind == catalog.KindLabor && item.qty.IsPositive() && item.unitCost.IsPositive() && hourUnitPattern.MatchString(item.unit) {
			hours, cost = hours.Add(item.qty), cost.Add(item.qty.Mul(item.unitCost))
		}
	}
	if hours.IsZero() {
		return decimal.Zero
	}
	return cost.DivRound(hours, amountDecimals)
}

// addMaterialAndBills counts listed material only as far as it exceeds the bills for material.
func (a *Accounting) addMaterialAndBills(source *project) {
	for _, item := range source.costItems {
		if item.kind != catalog.KindLabor && item.kind != catalog.KindService {
			a.MaterialCost = a.MaterialCost.Add(item.qty.Mul(item.unitCost).Round(amountDecimals))
		}
	}
	for _, supplierBill := range source.bills {
		a.BillIDs = append(a.BillIDs, supplierBill.ID)
		for _, line := range supplierBill.ListCostLines() {
			if source.isMaterialAccount(line.AccountID) {
				a.MaterialBillTotal = a.MaterialBillTotal.Add(line.Net)
			} else {
				a.OtherBillTotal = a.OtherBillTotal.Add(line.Net)
			}
		}
	}
	a.StockMaterialCost = decimal.Max(decimal.Zero, a.MaterialCost.Sub(a.MaterialBillTotal))
}

// isMaterialAccount also holds where the ledger cannot tell, so that no material is counted twice.
func (p *project) isMaterialAccount(accountID *uuid.UUID) bool {
	return accountID == nil || len(p.materialAccountIDs) == 0 || slices.Contains(p.materialAccountIDs, *accountID)
}
