package timeentry

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/printable"
)

// Claim locks the entries with ids as billed by the invoice with documentID. It skips deleted entries
// and those that one of allowedDocumentIDs has claimed, and fails if another invoice has claimed one.
func (s *Service) Claim(tx *changefeed.Tx, documentID uuid.UUID, ids []uuid.UUID, allowedDocumentIDs ...uuid.UUID) error {
	entries, err := s.listByIDs(tx.DB, tx.CompanyID, ids)
	if err != nil {
		return err
	}
	var unclaimed []*TimeEntry
	for _, entry := range entries {
		if entry.DocumentID == nil {
			unclaimed = append(unclaimed, entry)
		} else if !slices.Contains(allowedDocumentIDs, *entry.DocumentID) {
			detail := fmt.Sprintf("The time of %s, %s–%s, is already on another invoice. Remove its line, or cancel that invoice first.",
				entry.Date.Time().Format("2 Jan 2006"), entry.Start, entry.End)
			return apperror.NewConflict("time_entry_billed", detail)
		}
	}
	return s.setDocumentID(tx, unclaimed, &documentID)
}

// Release unlocks the entries that the invoice with documentID claimed.
func (s *Service) Release(tx *changefeed.Tx, documentID uuid.UUID) error {
	var entries []*TimeEntry
	if err := s.Select(tx).Where("document_id = ?", documentID).Find(&entries).Error; err != nil {
		return fmt.Errorf("list time entries of document %s: %w", documentID, err)
	}
	return s.setDocumentID(tx, entries, nil)
}

// ListPrintable returns the undeleted entries with ids, oldest first.
func (s *Service) ListPrintable(db *gorm.DB, companyID uuid.UUID, ids []uuid.UUID) ([]printable.TimeEntry, error) {
	entries, err := s.listByIDs(db, companyID, ids)
	if err != nil {
		return nil, err
	}
	var rows []printable.TimeEntry
	for _, entry := range entries {
		rows = append(rows, printable.TimeEntry{
			Date:     entry.Date,
			Start:    entry.Start,
			End:      entry.End,
			BreakMin: entry.BreakMin,
			Minutes:  entry.Minutes,
			Activity: entry.Activity,
			Worker:   entry.Worker,
		})
	}
	return rows, nil
}

func (s *Service) setDocumentID(tx *changefeed.Tx, entries []*TimeEntry, documentID *uuid.UUID) error {
	for _, entry := range entries {
		entry.DocumentID = documentID
		if err := s.Update(tx, entry, "document_id"); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) listByIDs(db *gorm.DB, companyID uuid.UUID, ids []uuid.UUID) ([]*TimeEntry, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	var entries []*TimeEntry
	if err := filterByIDs(s.SelectIn(db, companyID), ids).Order("sort_key, id").Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("list %d time entries: %w", len(ids), err)
	}
	return entries, nil
}

// filterByIDs binds ids as one parameter, as a document may name more than a statement can bind.
func filterByIDs(statement *gorm.DB, ids uuid.UUIDs) *gorm.DB {
	return statement.Where("id = ANY(string_to_array(?, ',')::uuid[])", strings.Join(ids.Strings(), ","))
}
