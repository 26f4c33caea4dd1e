package document

import (
	"fmt"

	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/doctype"
	"corbel/server/internal/locale"
)

// maxYear is the last year that the YYYY-MM-DD format can hold. A computed due date can exceed it.
const maxYear = 9999

func checkComplete(f *finalization) error {
	document := f.document
	switch {
	case document.ContactID == nil:
		return apperror.NewInvalidField("contactId", "Choose a contact before finalizing.")
	case !document.hasContent():
		return apperror.NewInvalidField("positions", "Add at least one line before finalizing.")
	// Rounding can leave a negative cent of net after deductions, offset by a cent of VAT.
	case document.GrossTotal.IsNegative() || document.NetTotal.IsNegative() && len(document.Deductions) == 0:
		return apperror.NewInvalidField("positions", "The total can't be negative.")
	case document.IsFixedPriceIgnored:
		return apperror.NewInvalidField("fixedPrice", "A fixed price needs lines that add up to more than zero.")
	case document.ServiceEndDate != nil && document.ServiceEndDate.Before(getValueOrZero(document.ServiceStartDate)):
		return apperror.NewInvalidField("serviceEndDate", "The work can't end before it starts.")
	case getValueOrZero(document.DueDate).Time().Year() > maxYear:
		return apperror.NewInvalidField("date", "Check the year of this date.")
	default:
		return nil
	}
}

// hasContent accepts a repair order without lines, because a customer may sign it before the work starts.
func (d *Document) hasContent() bool {
	return len(d.Positions) > 0 || d.Type == doctype.RepairOrder && d.Fault+d.WorkDone != ""
}

// checkSource repeats the conversion rule, because a draft source may have changed its type.
func checkSource(f *finalization) error {
	source := f.related.source
	if source == nil {
		return nil
	}
	if !source.IsFinal() {
		return apperror.NewInvalidField("sourceDocId", "First finalize the document that this one was made from.")
	}
	return checkConversion(source, f.document)
}

func checkConversion(source, target *Document) error {
	if source.ID == target.ID || source.IsOpening || !source.Type.CanConvertTo(target.Type) {
		return apperror.NewInvalidField("sourceDocId", "That document can't be converted to this type.")
	}
	return nil
}

// checkOrderOpen rejects an invoice for an order that has an active final invoice.
func checkOrderOpen(f *finalization) error {
	if finalInvoice := findActiveFinalInvoice(f.related.billingDocuments); finalInvoice != nil {
		return apperror.NewConflict("order_closed", fmt.Sprintf("This order already has the final invoice %s.", finalInvoice.GetNumber()))
	}
	return nil
}

func findActiveFinalInvoice(documents []*Document) *Document {
	for _, document := range documents {
		if document.Type == doctype.FinalInvoice && document.CancelledAt == nil {
			return document
		}
	}
	return nil
}

// checkRemainder rejects a final invoice that is lower than the invoices that it deducts.
func checkRemainder(f *finalization) error {
	invoice := f.document
	if invoice.Type != doctype.FinalInvoice || len(invoice.Deductions) == 0 || !invoice.GrossTotal.IsNegative() {
		return nil
	}
	message := fmt.Sprintf("The earlier invoices bill more than this one. Credit %s of them first.", f.formatMoney(invoice.GrossTotal.Neg()))
	return apperror.NewInvalid("negative_remainder", message)
}

func checkConfirmedTotal(f *finalization) error {
	if confirmed := f.confirmation.GrossTotal; confirmed == nil || confirmed.Equal(f.document.GrossTotal) {
		return nil
	}
	message := fmt.Sprintf("Another invoice or credit note changed the total to %s. Check the draft and finalize it again.", f.formatMoney(f.document.GrossTotal))
	return apperror.NewConflict("totals_changed", message)
}

func (f *finalization) formatMoney(amount decimal.Decimal) string {
	return locale.New(f.related.company.Locale, f.related.company.Currency).FormatMoney(amount)
}
