// Package timeentry stores working time, locks it once it is billed, and exports it for payroll.
package timeentry

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/collection"
	"corbel/server/internal/company"
	"corbel/server/internal/database"
	"corbel/server/internal/site"
)

// Service reads and writes time entries.
type Service struct {
	*collection.Collection[*TimeEntry]
	feed      *changefeed.Feed
	companies *company.Service
	sites     *site.Service
}

// NewService returns the service.
func NewService(feed *changefeed.Feed, companies *company.Service, sites *site.Service) *Service {
	service := &Service{feed: feed, companies: companies, sites: sites}
	service.Collection = collection.New(feed, collection.Options[*TimeEntry]{
		EntityType:      "timeEntry",
		Label:           "time entry",
		IsSoftDeleted:   true,
		BuildSortKey:    func(entry *TimeEntry) string { return entry.Date.String() + " " + entry.Start },
		IsDescending:    true,
		ListSearchTerms: func(entry *TimeEntry) []string { return []string{entry.Activity, entry.Worker} },
		CheckWritable:   checkUnclaimed,
		BeforePut:       service.prepareEntry,
	})
	sites.AddDeleteHook(service.checkSiteDeletable)
	return service
}

// Filter selects time entries. A zero field matches every entry, and EndDate is inclusive.
type Filter struct {
	StartDate civil.Date
	EndDate   civil.Date
	SiteID    uuid.UUID
	Worker    string
}

func (f Filter) applyTo(statement *gorm.DB) *gorm.DB {
	if !f.StartDate.IsZero() {
		statement = statement.Where("date >= ?", f.StartDate)
	}
	if !f.EndDate.IsZero() {
		statement = statement.Where("date <= ?", f.EndDate)
	}
	if f.SiteID != uuid.Nil {
		statement = statement.Where("site_id = ?", f.SiteID)
	}
	if f.Worker != "" {
		statement = statement.Where("worker = ?", f.Worker)
	}
	return statement
}

func (s *Service) prepareEntry(tx *changefeed.Tx, entry, _ *TimeEntry) (err error) {
	entry.Activity, entry.Worker = strings.TrimSpace(entry.Activity), strings.TrimSpace(entry.Worker)
	if entry.Minutes, err = CalculateMinutes(entry.Start, entry.End, entry.BreakMin); err != nil {
		return err
	}
	if entry.SiteID == nil {
		return nil
	}
	return s.sites.RequireReferences(tx, "siteId", *entry.SiteID)
}

func checkUnclaimed(stored *TimeEntry) error {
	if stored.DocumentID == nil {
		return nil
	}
	return apperror.NewConflict("time_entry_locked", "This time is on an invoice, so it can't be changed. Cancel the invoice first.")
}

func (s *Service) checkSiteDeletable(tx *changefeed.Tx, siteID uuid.UUID) error {
	hasEntries, err := database.HasRows(s.Select(tx).Where("site_id = ?", siteID))
	if err != nil || !hasEntries {
		return err
	}
	return apperror.NewConflict(apperror.CodeRecordInUse, "This site has time entries, so it can't be deleted. Archive it instead.")
}
