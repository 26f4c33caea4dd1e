package document

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/doctype"
)

// finalization is the state that the steps of Finalize share.
type finalization struct {
	tx           *changefeed.Tx
	document     *Document
	related      relations
	confirmation Confirmation
}

// Confirmation identifies the content that the user asked to finalize.
type Confirmation struct {
	Version int
	// GrossTotal is optional. Deductions can change it without changing Version.
	GrossTotal *decimal.Decimal
}

// Finalize numbers, snapshots, posts and locks a draft in one transaction, so a failure uses no
// number. It returns a document that is already final unchanged, whatever confirmation is.
func (s *Service) Finalize(ctx context.Context, companyID, id uuid.UUID, confirmation Confirmation) (*Document, error) {
	return s.Write(ctx, companyID, func(tx *changefeed.Tx) (*Document, error) {
		document, err := s.Find(tx, id)
		if err != nil || document.IsFinal() {
			return document, err
		}
		if err := s.CheckVersion(document, confirmation.Version); err != nil {
			return nil, err
		}
		return document, s.finalizeDraft(tx, document, confirmation)
	})
}

func (s *Service) finalizeDraft(tx *changefeed.Tx, draft *Document, confirmation Confirmation) error {
	steps := []func(*finalization) error{
		s.resolveRelations,
		checkSource,
		checkOrderOpen,
		checkRemainder,
		checkCredit,
		checkComplete,
		checkConfirmedTotal,
		s.assignNumber,
		s.claimTimeEntries,
		s.storeSnapshot,
		s.postRevenue,
		s.lockDocument,
		s.applyCredit,
		s.acceptSourceOffer,
	}
	state := &finalization{tx: tx, document: draft, confirmation: confirmation}
	for _, runStep := range steps {
		if err := runStep(state); err != nil {
			return fmt.Errorf("finalize document %s: %w", draft.ID, err)
		}
	}
	return nil
}

func (s *Service) resolveRelations(f *finalization) error {
	related, err := s.requireRelations(f.tx, f.document)
	if err != nil {
		return err
	}
	f.related = related
	f.document.applyFinalDefaults(related)
	return f.document.applyDeductions(related)
}

func (s *Service) assignNumber(f *finalization) error {
	number, err := s.deps.Numbers.AllocateNumber(f.tx, f.document.Type, f.document.Date)
	f.document.Number = &number
	return err
}

// claimTimeEntries leaves the entries of a deducted invoice with that invoice.
func (s *Service) claimTimeEntries(f *finalization) error {
	invoice := f.document
	if !invoice.Type.IsInvoice() || len(invoice.TimeEntryIDs) == 0 {
		return nil
	}
	deductedIDs := make([]uuid.UUID, len(invoice.Deductions))
	for index, deduction := range invoice.Deductions {
		deductedIDs[index] = deduction.DocumentID
	}
	return s.deps.TimeEntries.Claim(f.tx, invoice.ID, invoice.TimeEntryIDs, deductedIDs...)
}

func (s *Service) storeSnapshot(f *finalization) error {
	snapshot, err := s.buildSnapshot(f.tx.DB, f.document, f.related, nil)
	if err != nil {
		return err
	}
	s.prerenderer.startRendering(f.tx, snapshot)
	return f.tx.DB.Create(snapshot).Error
}

func (s *Service) lockDocument(f *finalization) error {
	f.document.FinalizedAt = &f.tx.Now
	f.document.deriveState()
	return s.Update(f.tx, f.document)
}

// applyFinalDefaults fills in the values that follow the date and the relations while the
// document is a draft.
func (d *Document) applyFinalDefaults(related relations) {
	if related.contact != nil {
		d.ContactName = related.contact.Name
		d.BuyerReference = cmp.Or(d.BuyerReference, related.contact.BuyerReference)
	}
	if d.Type == doctype.Offer {
		d.DueDate = cmp.Or(d.DueDate, new(d.Date.AddDays(related.company.OfferValidityDays)))
	}
	if d.Type.IsInvoice() {
		d.DueDate = cmp.Or(d.DueDate, new(d.Date.AddDays(related.getPaymentTermDays())))
		d.ServiceStartDate = cmp.Or(d.ServiceStartDate, d.ServiceEndDate, new(d.Date))
		d.ServiceEndDate = cmp.Or(d.ServiceEndDate, d.ServiceStartDate)
	}
}
