package gaeb

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/company"
	"corbel/server/internal/doctype"
	"corbel/server/internal/document"
	"corbel/server/internal/position"
)

// Service imports tenders and exports bids.
type Service struct {
	feed      *changefeed.Feed
	companies *company.Service
	documents *document.Service
}

// NewService returns the GAEB service.
func NewService(feed *changefeed.Feed, companies *company.Service, documents *document.Service) *Service {
	return &Service{feed: feed, companies: companies, documents: documents}
}

// ImportReport describes the draft that an import created. It is stored as JSON for replays.
type ImportReport struct {
	DocumentID uuid.UUID `json:"documentId"`
	Subject    string    `json:"subject"`
	ItemCount  int       `json:"itemCount"`
	GroupCount int       `json:"groupCount"`
	Notices    []Notice  `json:"notices"`
}

// ImportTender stores content, an X83 file, as a draft offer without a contact.
func (s *Service) ImportTender(ctx context.Context, companyID uuid.UUID, content []byte) (ImportReport, error) {
	bidder, err := s.companies.Get(ctx, companyID, companyID)
	if err != nil {
		return ImportReport{}, err
	}
	parsed, err := parseTender(content, bidder)
	if err != nil {
		return ImportReport{}, err
	}
	offer := &document.Document{Base: collection.Base{ID: uuid.New()}, Type: doctype.Offer, Subject: parsed.subject, Positions: parsed.positions}
	parsed.tender.CompanyID, parsed.tender.ID = companyID, uuid.New()
	offer.TenderID = &parsed.tender.ID

	return changefeed.WriteWithResult(ctx, s.feed, companyID, func(tx *changefeed.Tx) (ImportReport, error) {
		if err := s.documents.PutIn(tx, offer); err != nil {
			return ImportReport{}, err
		}
		if err := tx.DB.Create(&parsed.tender).Error; err != nil {
			return ImportReport{}, fmt.Errorf("store tender of document %s: %w", offer.ID, err)
		}
		return ImportReport{
			DocumentID: offer.ID,
			Subject:    offer.Subject,
			ItemCount:  offer.ItemCount,
			GroupCount: parsed.countPositions(position.Kind.IsGroup),
			Notices:    parsed.notices,
		}, nil
	})
}

// ExportBid returns the X84 of an offer that ImportTender created, or of its copy.
func (s *Service) ExportBid(ctx context.Context, companyID, documentID uuid.UUID) (Bid, error) {
	offer, err := s.documents.Get(ctx, companyID, documentID)
	if err != nil {
		return Bid{}, err
	}
	var tender Tender
	err = s.feed.DB(ctx).Where("company_id = ? AND id = ?", companyID, offer.TenderID).Take(&tender).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Bid{}, apperror.NewConflict("no_tender", "Only an offer that was imported from an X83 file can be exported as a GAEB bid.")
	}
	if err != nil {
		return Bid{}, fmt.Errorf("load tender of document %s: %w", documentID, err)
	}
	bidder, err := s.companies.Get(ctx, companyID, companyID)
	if err != nil {
		return Bid{}, err
	}
	return writeBid(&tender, offer, bidder)
}
