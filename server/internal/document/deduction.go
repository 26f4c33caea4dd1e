package document

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/doctype"
	"corbel/server/internal/printable"
	"corbel/server/internal/totals"
)

// Deduction is an earlier document whose amounts the totals leave out. Its JSON form is stored.
type Deduction struct {
	DocumentID   uuid.UUID          `json:"documentId"`
	Number       string             `json:"number"`
	Date         civil.Date         `json:"date"`
	TaxTreatment TaxTreatment       `json:"taxTreatment"`
	VatBreakdown []totals.VatAmount `json:"vatBreakdown"`
}

// GetBilledBreakdown returns the net amount and the VAT of each rate after the deductions.
func (d *Document) GetBilledBreakdown() []totals.VatAmount {
	return totals.SubtractBreakdown(d.VatBreakdown, d.listDeductedAmounts())
}

func (d *Document) listDeductedAmounts() []totals.VatAmount {
	var amounts []totals.VatAmount
	for _, deduction := range d.Deductions {
		amounts = append(amounts, deduction.VatBreakdown...)
	}
	return amounts
}

// applyDeductions brings the deductions and the totals of a computed draft up to date.
func (d *Document) applyDeductions(related relations) error {
	deductions := d.listDeductions(related)
	if len(deductions) == 0 && len(d.Deductions) == 0 {
		return nil
	}
	d.Deductions = deductions
	return d.calculateTotals()
}

func (d *Document) listDeductions(related relations) []Deduction {
	if d.Type == doctype.FinalInvoice {
		return listInvoiceDeductions(related.billingDocuments)
	}
	if !d.mirrorsInvoice(related.source) {
		return nil
	}
	deductions := slices.Clone(related.source.Deductions)
	if d.IsCancellation {
		for _, creditNote := range related.billingDocuments {
			deductions = append(deductions, buildDeduction(creditNote, creditNote.GetBilledBreakdown()))
		}
	}
	return deductions
}

// mirrorsInvoice reports whether d is a credit note whose lines repeat the amounts of invoice.
func (d *Document) mirrorsInvoice(invoice *Document) bool {
	return d.Type == doctype.CreditNote && invoice != nil && slices.EqualFunc(d.VatBreakdown, invoice.VatBreakdown, totals.VatAmount.Equal)
}

func listInvoiceDeductions(billingDocuments []*Document) []Deduction {
	var deductions []Deduction
	for _, invoice := range billingDocuments {
		if invoice.Type.IsInvoice() && invoice.CancelledAt == nil {
			deductions = append(deductions, buildDeduction(invoice, subtractCredits(invoice, billingDocuments)))
		}
	}
	return deductions
}

// subtractCredits returns what invoice bills, less those of billingDocuments that credit it.
func subtractCredits(invoice *Document, billingDocuments []*Document) []totals.VatAmount {
	remainder := invoice.GetBilledBreakdown()
	for _, document := range billingDocuments {
		if document.Type == doctype.CreditNote && getValueOrZero(document.SourceDocID) == invoice.ID {
			remainder = totals.SubtractBreakdown(remainder, document.GetBilledBreakdown())
		}
	}
	return remainder
}

func buildDeduction(deducted *Document, breakdown []totals.VatAmount) Deduction {
	return Deduction{
		DocumentID:   deducted.ID,
		Number:       deducted.GetNumber(),
		Date:         deducted.Date,
		TaxTreatment: deducted.TaxTreatment,
		VatBreakdown: breakdown,
	}
}

// buildPrintable adds what was received on the deducted invoice and what is unpaid, fees aside.
func (d Deduction) buildPrintable(billingDocuments []*Document) printable.Deduction {
	row := printable.Deduction{Number: d.Number, Date: d.Date, TaxTreatment: string(d.TaxTreatment)}
	for _, amount := range d.VatBreakdown {
		row.VatBreakdown = append(row.VatBreakdown, printable.VatAmount(amount))
	}
	row.Net, row.Vat = totals.SumBreakdown(d.VatBreakdown)
	gross := row.Net.Add(row.Vat)
	index := slices.IndexFunc(billingDocuments, func(document *Document) bool { return document.ID == d.DocumentID && document.Type.IsInvoice() })
	if index < 0 || !gross.IsPositive() {
		return row
	}
	invoice := billingDocuments[index]
	payable := gross.Sub(invoice.WrittenOffTotal)
	paidFees := decimal.Min(invoice.FeeTotal, decimal.Max(decimal.Zero, invoice.PaidTotal.Sub(payable)))
	row.Received = invoice.PaidTotal.Sub(paidFees)
	row.ReceivedVat = row.Vat.Mul(decimal.Min(row.Received, gross)).DivRound(gross, totals.AmountScale)
	row.Unpaid = payable.Sub(row.Received)
	return row
}
