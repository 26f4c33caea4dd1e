package document

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/doctype"
	"corbel/server/internal/ledger"
	"corbel/server/internal/totals"
)

var revenueRoles = map[TaxTreatment]ledger.Role{
	TaxStandard:      ledger.RoleRevenue,
	TaxReverseCharge: ledger.RoleReverseChargeRevenue,
	TaxExempt:        ledger.RoleExemptRevenue,
}

// postRevenue posts an invoice to receivables, revenue and output VAT, and a credit note in reverse.
func (s *Service) postRevenue(f *finalization) error {
	var lines []ledger.PostingLine
	var err error
	switch document := f.document; {
	case document.Type.IsInvoice():
		lines, err = s.buildInvoiceLines(f.tx, document, document.ID)
	case document.mirrorsInvoice(f.related.source):
		lines, err = loadPostedLines(f.tx, append([]*Document{f.related.source}, f.related.billingDocuments...))
		negateLines(lines)
	case document.Type == doctype.CreditNote:
		lines, err = s.buildInvoiceLines(f.tx, document, *cmp.Or(document.SourceDocID, &document.ID))
		negateLines(lines)
	default:
		return nil
	}
	if err != nil {
		return err
	}
	return s.postLines(f, lines)
}

func (s *Service) postLines(f *finalization, lines []ledger.PostingLine) error {
	return s.deps.Journal.Post(f.tx, f.related.company, ledger.Posting{
		Date:        f.document.Date,
		Description: f.document.FormatReference(),
		DocumentID:  &f.document.ID,
		Lines:       lines,
	})
}

// buildInvoiceLines debits receivables, and credits revenue and output VAT with what remains of
// each rate after the deductions.
func (s *Service) buildInvoiceLines(tx *changefeed.Tx, document *Document, openItemID uuid.UUID) ([]ledger.PostingLine, error) {
	// Revenue without VAT is reported from its own accounts, which a product must not replace.
	var accountIDsByProduct map[uuid.UUID]uuid.UUID
	if document.TaxTreatment == TaxStandard {
		var err error
		if accountIDsByProduct, err = s.deps.Products.FindRevenueAccountIDs(tx, document.listProductIDs()); err != nil {
			return nil, err
		}
	}

	lines := []ledger.PostingLine{{Role: ledger.RoleReceivables, Amount: document.GrossTotal, OpenItemID: &openItemID}}
	remainder := document.VatBreakdown
	for _, deduction := range document.Deductions {
		if deduction.TaxTreatment == document.TaxTreatment {
			remainder = totals.SubtractBreakdown(remainder, deduction.VatBreakdown)
		} else {
			lines = append(lines, deduction.buildReversalLines()...)
		}
	}
	for _, amount := range remainder {
		lines = append(lines, document.buildRevenueLines(amount, accountIDsByProduct)...)
		lines = append(lines, ledger.PostingLine{Role: ledger.RoleOutputVat, Amount: amount.Vat.Neg(), VatRate: &amount.VatRate})
	}
	return lines, nil
}

// buildReversalLines debits the revenue accounts of the deducted invoice's own tax treatment.
func (d Deduction) buildReversalLines() []ledger.PostingLine {
	var lines []ledger.PostingLine
	for _, amount := range d.VatBreakdown {
		lines = append(lines,
			ledger.PostingLine{Role: revenueRoles[d.TaxTreatment], Amount: amount.Net, VatRate: &amount.VatRate},
			ledger.PostingLine{Role: ledger.RoleOutputVat, Amount: amount.Vat, VatRate: &amount.VatRate})
	}
	return lines
}

// loadPostedLines sums, by account, the entries that finalizing posted for documents. Each is the
// first entry of its document.
func loadPostedLines(tx *changefeed.Tx, documents []*Document) ([]ledger.PostingLine, error) {
	ids := make([]uuid.UUID, len(documents))
	for index, document := range documents {
		ids[index] = document.ID
	}
	entryIDs := tx.DB.Model(&ledger.JournalEntry{}).Select("DISTINCT ON (document_id) id").
		Where("company_id = ? AND document_id IN ? AND payment_id IS NULL", tx.CompanyID, ids).Order("document_id, id")
	var lines []ledger.PostingLine
	err := tx.DB.Model(&ledger.JournalLine{}).Select("role, account_id, vat_rate, open_item_id, sum(debit - credit) AS amount").
		Where("company_id = ? AND entry_id IN (?)", tx.CompanyID, entryIDs).
		Group("role, account_id, vat_rate, open_item_id").Order("min(line_index)").Scan(&lines).Error
	if err != nil {
		return nil, fmt.Errorf("load journal lines of documents %v: %w", ids, err)
	}
	return lines, nil
}

func negateLines(lines []ledger.PostingLine) {
	for index := range lines {
		lines[index].Amount = lines[index].Amount.Neg()
	}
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
