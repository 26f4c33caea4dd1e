package document

import (
	"cmp"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/database"
	"corbel/server/internal/doctype"
	"corbel/server/internal/position"
)

func checkDraft(document *Document) error {
	if document.IsFinal() {
		detail := fmt.Sprintf("%s is finalized and can't be changed. Make a copy or a credit note instead.", document.GetNumber())
		return apperror.NewConflict("document_locked", detail)
	}
	return nil
}

// prepareDraft accepts incomplete drafts, because the app saves while the user types.
// checkComplete holds the rules that apply when finalizing.
func (s *Service) prepareDraft(tx *changefeed.Tx, draft, stored *Document) error {
	if draft.Type == doctype.Reminder {
		return apperror.NewInvalidField("type", "A reminder is created from its overdue invoice.")
	}
	if stored != nil {
		draft.ArchivedAt = stored.ArchivedAt
	}
	related, err := s.requireRelations(tx, draft)
	if err != nil {
		return err
	}
	if err := s.deps.Products.CheckReferences(tx, "positions", draft.listProductIDs()...); err != nil {
		return err
	}
	if err := draft.computeDraft(related, tx.Now); err != nil {
		return err
	}
	if err := s.deps.TimeEntries.CheckReferences(tx, "positions", draft.TimeEntryIDs...); err != nil {
		return err
	}

	if draft.encodedPositions, err = json.Marshal(draft.Positions); err != nil {
		return fmt.Errorf("encode positions of document %s: %w", draft.ID, err)
	}
	draft.PositionsSize = len(draft.encodedPositions)
	return nil
}

// computeDraft fills in the defaults and every computed field.
func (d *Document) computeDraft(related relations, now time.Time) error {
	if related.source != nil {
		if err := checkConversion(related.source, d); err != nil {
			return err
		}
	}
	if related.contact != nil {
		d.ContactName = related.contact.Name
	}
	d.applyDefaults(related, now)
	d.TimeEntryIDs = d.listTimeEntryIDs()
	d.deriveState()
	if err := d.calculateTotals(); err != nil {
		return err
	}
	return d.applyDeductions(related)
}

func (d *Document) applyDefaults(related relations, now time.Time) {
	d.Date = cmp.Or(d.Date, related.company.GetToday(now))
	d.PriceMode = cmp.Or(d.PriceMode, defaultPriceMode)
	d.TaxTreatment = cmp.Or(d.TaxTreatment, related.getDefaultTaxTreatment())

	defaultRate := related.company.GetDefaultVatRate()
	for index := range d.Positions {
		if item := &d.Positions[index]; item.Kind == position.KindItem && item.VatRate == nil {
			item.VatRate = &defaultRate
		}
	}
}

func (d *Document) listProductIDs() []uuid.UUID {
	isListed := map[uuid.UUID]bool{}
	for index := range d.Positions {
		if productID := d.Positions[index].ProductID; productID != nil {
			isListed[*productID] = true
		}
	}
	return slices.Collect(maps.Keys(isListed))
}

func (d *Document) listTimeEntryIDs() []uuid.UUID {
	var ids []uuid.UUID
	for index := range d.Positions {
		ids = append(ids, d.Positions[index].TimeEntryIDs...)
	}
	slices.SortFunc(ids, func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })
	return slices.Compact(ids)
}

func (s *Service) checkDeletable(tx *changefeed.Tx, draft *Document) error {
	isSource, err := database.HasRows(s.Select(tx).Where("source_doc_id = ?", draft.ID))
	if isSource {
		return apperror.NewConflict(apperror.CodeRecordInUse, "Another draft was made from this one. Delete that draft first.")
	}
	return err
}

func (s *Service) checkContactDeletable(tx *changefeed.Tx, contactID uuid.UUID) error {
	isUsed, err := database.HasRows(s.Select(tx).Where("contact_id = ? AND finalized_at IS NOT NULL", contactID))
	if isUsed {
		return apperror.NewConflict("contact_has_documents", "This contact has finalized documents, so it can't be deleted. Archive it instead.")
	}
	return err
}

func (s *Service) checkSiteDeletable(tx *changefeed.Tx, siteID uuid.UUID) error {
	isUsed, err := database.HasRows(s.Select(tx).Where("site_id = ? AND finalized_at IS NOT NULL", siteID))
	if isUsed {
		return apperror.NewConflict(apperror.CodeRecordInUse, "This site has finalized documents, so it can't be deleted. Archive it instead.")
	}
	return err
}
