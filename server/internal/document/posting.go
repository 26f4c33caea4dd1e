package document

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/ledger"
	"corbel/server/internal/totals"
)

var revenueRoles = map[TaxTreatment]ledger.Role{
	TaxStandard:      ledger.RoleRevenue,
	TaxReverseCharge: ledger.RoleReverseChargeRevenue,
	TaxExempt:        ledger.RoleExemptRevenue,
}

// postInvoice debits receivables, and credits revenue and output VAT for each rate.
func (s *Service) postInvoice(f *finalization) error {
	invoice := f.document
	if !invoice.Type.IsInvoice() {
		return nil
	}
	// Revenue without VAT is reported from its own accounts, which a product must not replace.
	var accountIDsByProduct map[uuid.UUID]uuid.UUID
	if invoice.TaxTreatment == TaxStandard {
		var err error
		if accountIDsByProduct, err = s.deps.Products.FindRevenueAccountIDs(f.tx, invoice.listProductIDs()); err != nil {
			return err
		}
	}

	lines := []ledger.PostingLine{{Role: ledger.RoleReceivables, Amount: invoice.GrossTotal, OpenItemID: &invoice.ID}}
	for _, amount := range invoice.VatBreakdown {
		lines = append(lines, invoice.buildRevenueLines(amount, accountIDsByProduct)...)
		lines = append(lines, ledger.PostingLine{Role: ledger.RoleOutputVat, Amount: amount.Vat.Neg(), VatRate: &amount.VatRate})
	}
	return s.deps.Journal.Post(f.tx, f.related.company, ledger.Posting{
		Date:        invoice.Date,
		Description: invoice.FormatReference(),
		DocumentID:  &invoice.ID,
		Lines:       lines,
	})
}

// FormatReference names a final document in the journal.
func (d *Document) FormatReference() string { return d.GetNumber() + " · " + d.ContactName }

// buildRevenueLines credits amount.Net to the accounts of the items at that rate. Whatever differs
// from the sum of those items, such as a fixed-price adjustment, is shared in proportion.
func (d *Document) buildRevenueLines(amount totals.VatAmount, accountIDsByProduct map[uuid.UUID]uuid.UUID) []ledger.PostingLine {
	// uuid.Nil stands for the assigned revenue account.
	accountIDs, itemNets := []uuid.UUID{uuid.Nil}, []decimal.Decimal{decimal.Zero}
	for positionIndex := range d.Positions {
		item := &d.Positions[positionIndex]
		if !item.IsCharged() || !d.getChargedRate(item).Equal(amount.VatRate) {
			continue
		}
		accountID := accountIDsByProduct[getValueOrZero(item.ProductID)]
		if index := slices.Index(accountIDs, accountID); index >= 0 {
			itemNets[index] = itemNets[index].Add(item.LineNet)
		} else {
			accountIDs, itemNets = append(accountIDs, accountID), append(itemNets, item.LineNet)
		}
	}

	differences := totals.AllocateAmount(amount.Net.Sub(decimal.Sum(decimal.Zero, itemNets...)), itemNets)
	lines := make([]ledger.PostingLine, len(accountIDs))
	for index, accountID := range accountIDs {
		lines[index] = ledger.PostingLine{
			Role:    revenueRoles[d.TaxTreatment],
			Amount:  itemNets[index].Add(differences[index]).Neg(),
			VatRate: &amount.VatRate,
		}
		if accountID != uuid.Nil {
			lines[index].AccountID = &accountID
		}
	}
	return lines
}
