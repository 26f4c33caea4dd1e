// Package template stores the companies' templates and renders documents and reports with them.
package template

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/company"
	"corbel/server/internal/design"
	"corbel/server/internal/fields"
	"corbel/server/internal/printable"
	"corbel/server/internal/template/builtin"
)

// estimatedBlockBytes is the typical size of a block's JSON without its text.
const estimatedBlockBytes = 150

var errTooComplex = apperror.NewInvalidField("blocks", fmt.Sprintf(
	"A template can have up to %d blocks, %d levels of nesting and %d pictures.",
	design.MaxBlockCount, design.MaxDepth, design.MaxImageCount))

// Service reads and writes templates, and renders reports.
type Service struct {
	*collection.Collection[*Template]
	feed      *changefeed.Feed
	companies *company.Service
	renderer  *Renderer
}

// NewService returns the service.
func NewService(feed *changefeed.Feed, companies *company.Service, renderer *Renderer) *Service {
	service := &Service{feed: feed, companies: companies, renderer: renderer}
	service.Collection = collection.New(feed, collection.Options[*Template]{
		EntityType:      "template",
		Label:           "template",
		ListSearchTerms: func(template *Template) []string { return []string{template.Name, template.DocType} },
		EstimateSize:    estimateSize,
		BeforePut:       service.prepareTemplate,
	})
	return service
}

// ListByType returns the templates of docType, or all templates when docType is empty.
func (s *Service) ListByType(ctx context.Context, companyID uuid.UUID, docType string, query collection.Query) (collection.Page[*Template], error) {
	if docType != "" {
		query.Filter = func(statement *gorm.DB) *gorm.DB { return statement.Where("doc_type = ?", docType) }
	}
	return s.List(ctx, companyID, query)
}

// RenderReportPDF prints report with the company's template of report.Type. It sets report.Company.
func (s *Service) RenderReportPDF(ctx context.Context, companyID uuid.UUID, report printable.Report) ([]byte, error) {
	issuer, err := s.GetPrintableCompany(ctx, companyID)
	if err != nil {
		return nil, err
	}
	report.Company = issuer
	template, err := Resolve(s.feed.DB(ctx), companyID, Selector{DocType: report.Type, Locale: issuer.Locale})
	if err != nil {
		return nil, err
	}
	return s.renderer.renderPDF(ctx, companyID, template, fields.NewReportScope(&report))
}

// GetPrintableCompany returns the company as templates print it.
func (s *Service) GetPrintableCompany(ctx context.Context, companyID uuid.UUID) (printable.Company, error) {
	issuer, err := s.companies.Get(ctx, companyID, companyID)
	if err != nil {
		return printable.Company{}, err
	}
	return ToPrintableCompany(*issuer), nil
}

func (s *Service) prepareTemplate(tx *changefeed.Tx, template, _ *Template) error {
	issuer, err := s.companies.Find(tx, tx.CompanyID)
	if err != nil {
		return err
	}
	complete := builtin.Build(template.DocType, issuer.Locale).Override(template.toDesign())
	if complete.Validate() != nil {
		return errTooComplex
	}
	template.PageSize, template.Header = complete.PageSize, complete.Header
	template.Blocks, template.Footer = complete.Blocks, complete.Footer
	if template.IsVariant {
		return nil
	}
	return s.demotePreviousDefault(tx, template)
}

// demotePreviousDefault keeps both designs when two offline clients each create a default.
func (s *Service) demotePreviousDefault(tx *changefeed.Tx, template *Template) error {
	var previous []*Template
	err := s.Select(tx).Where("doc_type = ? AND NOT is_variant AND id <> ?", template.DocType, template.ID).Find(&previous).Error
	if err != nil || len(previous) == 0 {
		return err
	}
	previous[0].IsVariant = true
	return s.Update(tx, previous[0], "is_variant")
}

func estimateSize(template *Template) int {
	byteCount := 0
	template.toDesign().VisitBlocks(func(block *design.Block, _ int) { byteCount += estimatedBlockBytes + len(block.Text) })
	return byteCount
}
