// Package project compares the revenue of an order or a site with its costs.
package project

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/bill"
	"corbel/server/internal/catalog"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/company"
	"corbel/server/internal/database"
	"corbel/server/internal/document"
	"corbel/server/internal/ledger"
	"corbel/server/internal/locale"
	"corbel/server/internal/site"
	"corbel/server/internal/template"
	"corbel/server/internal/timeentry"
)

// costDocumentBatchSize bounds the documents whose positions are in memory at once.
const costDocumentBatchSize = 100

// Dependencies are the services whose records a project's accounting reads.
type Dependencies struct {
	Feed        *changefeed.Feed
	Companies   *company.Service
	Sites       *site.Service
	Documents   *document.Service
	TimeEntries *timeentry.Service
	Bills       *bill.Service
	Products    *catalog.Service
	Accounts    *ledger.Accounts
	Templates   *template.Service
}

// Service calculates and prints project accounting.
type Service struct {
	deps Dependencies
}

// NewService returns the service.
func NewService(deps Dependencies) *Service { return &Service{deps: deps} }

// Selector names a project by exactly one of its fields.
type Selector struct {
	OrderID uuid.UUID
	SiteID  uuid.UUID
}

// Calculate returns the accounting of the selected project.
func (s *Service) Calculate(ctx context.Context, companyID uuid.UUID, selector Selector) (*Accounting, error) {
	source, err := s.findProject(ctx, companyID, selector)
	if err != nil {
		return nil, err
	}
	err = database.ReadSnapshot(s.deps.Feed.DB(ctx), func(db *gorm.DB) error {
		return recordLoader{Dependencies: s.deps, db: db, companyID: companyID}.loadRecords(source)
	})
	if err != nil {
		return nil, err
	}
	// The positions of a finalized document never change, so they need not be read in the snapshot.
	for batch := range slices.Chunk(selectCostDocuments(source.documents), costDocumentBatchSize) {
		if err := document.LoadPositions(s.deps.Feed.DB(ctx), batch); err != nil {
			return nil, err
		}
		for _, costDocument := range batch {
			source.costItems = append(source.costItems, listCostItems(costDocument.Positions)...)
			costDocument.Positions = nil
		}
	}
	return calculateAccounting(source), nil
}

// RenderPDF prints the accounting of the selected project as of today.
func (s *Service) RenderPDF(ctx context.Context, companyID uuid.UUID, selector Selector) ([]byte, error) {
	accounting, err := s.Calculate(ctx, companyID, selector)
	if err != nil {
		return nil, err
	}
	issuer, err := s.deps.Companies.Get(ctx, companyID, companyID)
	if err != nil {
		return nil, err
	}
	language := locale.New(issuer.Locale, issuer.Currency).WithCountry(issuer.Address.Country)
	report := reportBuilder{Accounting: accounting, Locale: language}.buildReport()
	report.EndDate = issuer.GetToday(s.deps.Feed.Now())
	return s.deps.Templates.RenderReportPDF(ctx, companyID, report)
}

func (s *Service) findProject(ctx context.Context, companyID uuid.UUID, selector Selector) (*project, error) {
	if (selector.OrderID == uuid.Nil) == (selector.SiteID == uuid.Nil) {
		return nil, apperror.NewInvalidField("orderId", "Choose either an order or a site.")
	}
	if selector.SiteID != uuid.Nil {
		projectSite, err := s.deps.Sites.Get(ctx, companyID, selector.SiteID)
		if err != nil {
			return nil, err
		}
		return &project{title: projectSite.Name, siteID: &projectSite.ID}, nil
	}
	order, err := s.deps.Documents.Get(ctx, companyID, selector.OrderID)
	if err != nil {
		return nil, err
	}
	return newOrderProject(order)
}
