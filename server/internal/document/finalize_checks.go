package document

import (
	"fmt"

	"corbel/server/internal/apperror"
	"corbel/server/internal/doctype"
)

// maxYear is the last year that the YYYY-MM-DD format can hold. A computed due date can exceed it.
const maxYear = 9999

func checkComplete(f *finalization) error {
	document := f.document
	switch {
	case document.Type == doctype.CreditNote:
		return apperror.NewInvalidField("type", "This server can't book credit notes.")
	case document.ContactID == nil:
		return apperror.NewInvalidField("contactId", "Choose a contact before finalizing.")
	case len(document.Positions) == 0:
		return apperror.NewInvalidField("positions", "Add at least one line before finalizing.")
	case document.NetTotal.IsNegative() || document.GrossTotal.IsNegative():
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
	if source.ID == target.ID || !source.Type.CanConvertTo(target.Type) {
		return apperror.NewInvalidField("sourceDocId", "That document can't be converted to this type.")
	}
	return nil
}

// checkOrderInvoices rejects an invoice that would bill the work of its order twice.
func (s *Service) checkOrderInvoices(f *finalization) error {
	if !f.document.Type.IsInvoice() || f.document.OrderID == nil {
		return nil
	}
	var activeDocuments []*Document
	err := s.Select(f.tx).
		Where("order_id = ? AND finalized_at IS NOT NULL AND cancelled_at IS NULL", *f.document.OrderID).
		Find(&activeDocuments).Error
	if err != nil {
		return fmt.Errorf("load documents of order %s: %w", *f.document.OrderID, err)
	}
	for _, earlier := range activeDocuments {
		if earlier.Type == doctype.FinalInvoice {
			return apperror.NewConflict("order_closed", fmt.Sprintf("This order already has the final invoice %s.", earlier.GetNumber()))
		}
		if earlier.Type.IsInvoice() && f.document.Type == doctype.FinalInvoice {
			message := fmt.Sprintf("%s already bills part of this order. Bill the rest with an invoice.", earlier.GetNumber())
			return apperror.NewInvalidField("type", message)
		}
	}
	return nil
}
