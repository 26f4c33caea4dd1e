package documentfile

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/database"
	"corbel/server/internal/document"
)

const codeSkipped = "document_skipped"

// ImportDocuments stores each valid document of a file as a draft. It numbers and posts nothing.
func (s *Service) ImportDocuments(ctx context.Context, companyID uuid.UUID, content []byte) (api.DocumentImportReport, error) {
	file, err := parseEnvelope(content)
	if err != nil {
		return api.DocumentImportReport{}, err
	}
	return changefeed.WriteWithResult(ctx, s.Feed, companyID, func(tx *changefeed.Tx) (api.DocumentImportReport, error) {
		if err := s.checkCurrency(tx, file.Currency); err != nil {
			return api.DocumentImportReport{}, err
		}
		return s.importEntries(tx, file.Documents)
	})
}

func (s *Service) checkCurrency(tx *changefeed.Tx, currency string) error {
	owner, err := s.Companies.Find(tx, tx.CompanyID)
	if err != nil || currency == "" || currency == owner.Currency {
		return err
	}
	return apperror.NewInvalidField("file", fmt.Sprintf("The amounts in this file are in %.3s, but your company uses %s.", currency, owner.Currency))
}

func (s *Service) importEntries(tx *changefeed.Tx, entries []json.RawMessage) (api.DocumentImportReport, error) {
	report := api.DocumentImportReport{Results: make([]api.DocumentImportResult, len(entries))}
	resolver, err := s.loadResolver(tx)
	if err != nil {
		return report, err
	}
	for index, content := range entries {
		entry, facts, err := parseEntry(content)
		result := api.DocumentImportResult{Label: facts.buildLabel(index)}
		draftID := deriveDraftID(tx.CompanyID, content)
		if err == nil {
			result.Notes, err = s.importEntry(resolver, draftID, entry, facts)
		}
		if rejection, isRejection := errors.AsType[*apperror.Error](err); isRejection {
			result.Notes = []string{rejection.Detail}
		} else if err != nil {
			return report, err
		} else {
			result.DraftID = &draftID
			report.CreatedCount++
		}
		report.Results[index] = result
	}
	return report, nil
}

// deriveDraftID gives equal entries the same ID, so that a repeated import creates no duplicates.
func deriveDraftID(companyID uuid.UUID, content json.RawMessage) uuid.UUID {
	var compacted bytes.Buffer
	// parseEnvelope has checked the syntax.
	_ = json.Compact(&compacted, content)
	return uuid.NewSHA1(companyID, compacted.Bytes())
}

func (s *Service) importEntry(resolver *referenceResolver, draftID uuid.UUID, entry api.DocumentFileEntry, facts originalFacts) (notes []string, err error) {
	isImported, err := database.HasRows(s.Documents.Select(resolver.tx).Where("id = ?", draftID))
	switch {
	case err != nil:
		return nil, err
	case isImported:
		return nil, apperror.NewInvalid(codeSkipped, "This document was imported before.")
	case facts.IsOpening:
		return nil, apperror.NewInvalid(codeSkipped, "This is an opening balance, which can't become a draft.")
	}
	draft := document.DecodeDocument(draftID, &entry.Document)
	draft.Version = 0
	if notes, err = resolver.resolveReferences(draft, &entry.Contact); err != nil {
		return nil, err
	}
	if err := s.Documents.PutIn(resolver.tx, draft); err != nil {
		return nil, err
	}
	if facts.hasOtherTotal(draft.GrossTotal) {
		notes = append(notes, "Its total differs from the original's. Earlier invoices and credit notes aren't deducted from an imported draft.")
	}
	return notes, nil
}
