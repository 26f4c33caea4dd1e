package payment

import (
	"fmt"

	"github.com/shopspring/decimal"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/doctype"
	"corbel/server/internal/document"
	"corbel/server/internal/totals"
)

// loadUncorrectedAmounts returns the net amount and VAT of each rate of invoice, less its credit
// notes and write-offs.
func (w *WriteOffs) loadUncorrectedAmounts(tx *changefeed.Tx, invoice *document.Document) ([]totals.VatAmount, error) {
	var creditNotes []*document.Document
	err := w.documents.Select(tx).
		Where("source_doc_id = ? AND type = ? AND finalized_at IS NOT NULL", invoice.ID, doctype.CreditNote).
		Find(&creditNotes).Error
	if err != nil {
		return nil, fmt.Errorf("load credit notes of document %s: %w", invoice.ID, err)
	}
	writeOffs, err := w.listActive(tx, invoice, "kind <> ?", KindFeeWaiver)
	if err != nil {
		return nil, err
	}

	amounts := invoice.GetBilledBreakdown()
	for _, creditNote := range creditNotes {
		amounts = totals.SubtractBreakdown(amounts, creditNote.GetBilledBreakdown())
	}
	for _, writeOff := range writeOffs {
		amounts = totals.SubtractBreakdown(amounts, writeOff.VatBreakdown)
	}
	return amounts, nil
}

// splitByRate shares gross among the rates of base in proportion. It scales the VAT of base instead
// of applying the rate, so that writing off all of base reverses its VAT to the cent.
func splitByRate(gross decimal.Decimal, base []totals.VatAmount) []totals.VatAmount {
	weights := make([]decimal.Decimal, len(base))
	for index, amount := range base {
		weights[index] = amount.Gross()
	}
	var breakdown []totals.VatAmount
	for index, allocation := range totals.AllocateAmount(gross, weights) {
		if allocation.IsZero() {
			continue
		}
		vat := allocation.Mul(base[index].Vat).DivRound(weights[index], totals.AmountScale)
		breakdown = append(breakdown, totals.VatAmount{VatRate: base[index].VatRate, Net: allocation.Sub(vat), Vat: vat})
	}
	return breakdown
}
