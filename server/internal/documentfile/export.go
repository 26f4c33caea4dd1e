// Package documentfile exports documents as versioned JSON and imports such files as drafts.
package documentfile

import (
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/api"
	"corbel/server/internal/catalog"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/company"
	"corbel/server/internal/contact"
	"corbel/server/internal/document"
	"corbel/server/internal/jsonstream"
	"corbel/server/internal/site"
)

const (
	formatName = "corbel-documents"
	// formatVersion changes when a field is removed or changes its meaning. Import must read all earlier ones.
	formatVersion  = 1
	exportPageSize = 20
)

// Service exports and imports document files.
type Service struct {
	Feed      *changefeed.Feed
	Companies *company.Service
	Contacts  *contact.Service
	Sites     *site.Service
	Products  *catalog.Service
	Documents *document.Service
}

// Filter selects documents. The zero value selects all.
type Filter struct {
	DocumentID         uuid.UUID
	StartDate, EndDate civil.Date
}

type exportedEntry struct {
	Document api.Document `json:"document"`
	Contact  *api.Contact `json:"contact,omitempty"`
}

func (f Filter) applyTo(query *gorm.DB) *gorm.DB {
	if f.DocumentID != uuid.Nil {
		query = query.Where("id = ?", f.DocumentID)
	}
	if !f.StartDate.IsZero() {
		query = query.Where("date >= ?", f.StartDate)
	}
	if !f.EndDate.IsZero() {
		query = query.Where("date <= ?", f.EndDate)
	}
	return query
}

// ExportDocuments writes the document file of the documents that match filter, oldest first.
func (s *Service) ExportDocuments(ctx context.Context, companyID uuid.UUID, filter Filter, output io.Writer) error {
	issuer, err := s.Companies.Get(ctx, companyID, companyID)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, `{"format":%q,"formatVersion":%d,"currency":%q,"documents":`, formatName, formatVersion, issuer.Currency)
	if err != nil {
		return err
	}
	err = jsonstream.WriteArray(output, func(visit func(exportedEntry) error) error {
		return s.forEachEntry(s.Feed.DB(ctx), companyID, filter, visit)
	})
	if err != nil {
		return err
	}
	_, err = io.WriteString(output, "}\n")
	return err
}

func (s *Service) forEachEntry(db *gorm.DB, companyID uuid.UUID, filter Filter, visit func(exportedEntry) error) error {
	selectDocuments := func() *gorm.DB { return filter.applyTo(s.Documents.SelectIn(db, companyID)) }
	var contacts []*contact.Contact
	if err := s.Contacts.SelectIn(db, companyID).Where("id IN (?)", selectDocuments().Select("contact_id")).Find(&contacts).Error; err != nil {
		return fmt.Errorf("load contacts of exported documents: %w", err)
	}
	contactByID := make(map[uuid.UUID]*api.Contact, len(contacts))
	for _, record := range contacts {
		contactByID[record.ID] = new(contact.EncodeContact(record))
	}
	return s.Documents.ForEach(selectDocuments(), exportPageSize, func(record *document.Document) error {
		entry := exportedEntry{Document: document.EncodeDocument(record)}
		if record.ContactID != nil {
			entry.Contact = contactByID[*record.ContactID]
		}
		return visit(entry)
	})
}
