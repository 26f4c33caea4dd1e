// Package measurement stores measurements and prints them. It calculates plain areas and volumes;
// clients calculate the other results.
package measurement

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/company"
	"corbel/server/internal/site"
	"corbel/server/internal/template"
)

// Service reads, writes and prints measurements.
type Service struct {
	*collection.Collection[*Measurement]
	feed      *changefeed.Feed
	companies *company.Service
	sites     *site.Service
	templates *template.Service
}

// NewService returns the service. A deleted site keeps its measurements, which return when it is restored.
func NewService(feed *changefeed.Feed, companies *company.Service, sites *site.Service, templates *template.Service) *Service {
	service := &Service{feed: feed, companies: companies, sites: sites, templates: templates}
	service.Collection = collection.New(feed, collection.Options[*Measurement]{
		EntityType:      "measurement",
		Label:           "measurement",
		ListSearchTerms: func(measurement *Measurement) []string { return []string{measurement.Label} },
		BeforePut:       service.prepareMeasurement,
	})
	sites.AddChildType(collection.ChildType{EntityType: "measurement", Select: service.Select, ParentColumn: "site_id"})
	return service
}

// ListBySite returns the measurements of siteID, or all when it is the nil UUID, without those of deleted sites.
func (s *Service) ListBySite(ctx context.Context, companyID, siteID uuid.UUID, query collection.Query) (collection.Page[*Measurement], error) {
	query.Filter = func(statement *gorm.DB) *gorm.DB {
		if siteID != uuid.Nil {
			statement = statement.Where("site_id = ?", siteID)
		}
		return s.sites.OmitChildrenOfDeleted(statement, companyID, "site_id")
	}
	return s.List(ctx, companyID, query)
}

func (s *Service) prepareMeasurement(tx *changefeed.Tx, measurement, stored *Measurement) error {
	if err := measurement.validate(); err != nil {
		return err
	}
	if stored != nil && measurement.hasStaleCalculation(stored) {
		measurement.Calculation = ""
	}
	measurement.normalize()
	if measurement.SiteID == nil {
		return nil
	}
	return s.sites.RequireReferences(tx, "siteId", *measurement.SiteID)
}
