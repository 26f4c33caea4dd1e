package document

import (
	"errors"
	"fmt"

	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/company"
	"corbel/server/internal/contact"
	"corbel/server/internal/doctype"
	"corbel/server/internal/site"
)

// relations holds the records that a document refers to. All but company may be nil.
type relations struct {
	company *company.Company
	contact *contact.Contact
	site    *site.Site
	source  *Document
	// billingDocuments are the final invoices and credit notes that an invoice or a credit note follows.
	billingDocuments []*Document
}

// requireRelations loads the relations of draft, and restores its contact and site if they were deleted.
func (s *Service) requireRelations(tx *changefeed.Tx, draft *Document) (relations, error) {
	related, err := loadRelations(tx.DB, draft)
	if err != nil {
		return related, err
	}
	if related.contact != nil && related.contact.DeletedAt != nil {
		if err := s.deps.Contacts.RequireReferences(tx, "contactId", related.contact.ID); err != nil {
			return related, err
		}
	}
	if related.site != nil && related.site.DeletedAt != nil {
		if err := s.deps.Sites.RequireReferences(tx, "siteId", related.site.ID); err != nil {
			return related, err
		}
	}
	return related, nil
}

// loadRelations reads through db, so it serves both a transaction and a preview without a lock.
// It also sets the OrderID of document.
func loadRelations(db *gorm.DB, document *Document) (relations, error) {
	var related relations
	if err := db.Where("company_id = ?", document.CompanyID).Take(&related.company).Error; err != nil {
		return related, fmt.Errorf("load company %s: %w", document.CompanyID, err)
	}
	if document.ContactID != nil {
		err := db.Where("company_id = ? AND id = ?", document.CompanyID, *document.ContactID).Take(&related.contact).Error
		if err != nil {
			return related, wrapReferenceError(err, "contactId", "This contact doesn't exist.")
		}
	}
	if document.SiteID != nil {
		err := db.Where("company_id = ? AND id = ?", document.CompanyID, *document.SiteID).Take(&related.site).Error
		if err != nil {
			return related, wrapReferenceError(err, "siteId", "This site doesn't exist.")
		}
	}
	if document.SourceDocID != nil {
		err := db.Where("company_id = ? AND id = ?", document.CompanyID, *document.SourceDocID).Take(&related.source).Error
		if err != nil {
			return related, wrapReferenceError(err, "sourceDocId", "The document that this one was made from doesn't exist.")
		}
		document.inheritOrder(related.source)
	}
	var err error
	related.billingDocuments, err = loadBillingDocuments(db, document)
	return related, err
}

// loadBillingDocuments returns, oldest first, the credit notes of a credit note's invoice, or the
// invoices and credit notes of an invoice's order.
func loadBillingDocuments(db *gorm.DB, document *Document) ([]*Document, error) {
	query := db.Where("company_id = ? AND finalized_at IS NOT NULL", document.CompanyID)
	switch {
	case document.Type == doctype.CreditNote && document.SourceDocID != nil:
		query = query.Where("source_doc_id = ? AND type = ?", *document.SourceDocID, doctype.CreditNote)
	case document.Type.IsInvoice() && document.OrderID != nil:
		billingTypes := []doctype.Type{doctype.Invoice, doctype.PartialInvoice, doctype.FinalInvoice, doctype.CreditNote}
		query = query.Where("order_id = ? AND type IN ?", *document.OrderID, billingTypes)
	default:
		return nil, nil
	}
	var documents []*Document
	if err := query.Order("finalized_at, number").Find(&documents).Error; err != nil {
		return nil, fmt.Errorf("load billing documents of document %s: %w", document.ID, err)
	}
	return documents, nil
}

func wrapReferenceError(err error, field, notFoundMessage string) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NewInvalidField(field, notFoundMessage)
	}
	return fmt.Errorf("load %s: %w", field, err)
}

func (r relations) getDefaultTaxTreatment() TaxTreatment {
	if r.source != nil {
		return r.source.TaxTreatment
	}
	if r.contact != nil && r.contact.TaxTreatment != nil {
		return TaxTreatment(*r.contact.TaxTreatment)
	}
	return TaxTreatment(r.company.TaxTreatment)
}

func (r relations) getPaymentTermDays() int {
	if r.contact != nil && r.contact.PaymentTermDays != nil {
		return *r.contact.PaymentTermDays
	}
	return r.company.PaymentTermDays
}
