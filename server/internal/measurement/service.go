// Package measurement stores measurements and prints them. It calculates plain areas and volumes;
// clients calculate the other results.
package measurement

import (
	"github.com/google/uuid"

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

// NewService returns the service. Deleting a site deletes its measurements.
func NewService(feed *changefeed.Feed, companies *company.Service, sites *site.Service, templates *template.Service) *Service {
	service := &Service{feed: feed, companies: companies, sites: sites, templates: templates}
	service.Collection = collection.New(feed, collection.Options[*Measurement]{
		EntityType:      "measurement",
		Label:           "measurement",
		ListSearchTerms: func(measurement *Measurement) []string { return []string{measurement.Label} },
		BeforePut:       service.prepareMeasurement,
	})
	sites.AddDeleteHook(func(tx *changefeed.Tx, siteID uuid.UUID) error {
		return service.RemoveWhere(tx, "site_id = ?", siteID)
	})
	return service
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
