// Package datev writes the journal as a DATEV posting batch (EXTF Buchungsstapel).
package datev

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/company"
	"corbel/server/internal/database"
	"corbel/server/internal/ledger"
)

const maxRowCount = 99_999

// Request selects the period of a batch and names its recipient.
type Request struct {
	StartDate     civil.Date
	EndDate       civil.Date
	AdviserNumber int
	ClientNumber  int
}

// batch holds everything that a file states.
type batch struct {
	Request
	createdAt time.Time
	chart     *chart
	rows      []row
}

// Service exports posting batches.
type Service struct {
	feed      *changefeed.Feed
	companies *company.Service
}

// NewService returns the service.
func NewService(feed *changefeed.Feed, companies *company.Service) *Service {
	return &Service{feed: feed, companies: companies}
}

// WriteBatch returns the content of the file.
func (s *Service) WriteBatch(ctx context.Context, companyID uuid.UUID, request Request) ([]byte, error) {
	owner, err := s.companies.Get(ctx, companyID, companyID)
	if err != nil {
		return nil, err
	}
	if err := checkRequest(owner, request); err != nil {
		return nil, err
	}
	result := &batch{Request: request, createdAt: s.feed.Now()}
	err = database.ReadSnapshot(s.feed.DB(ctx), func(snapshot *gorm.DB) error { return result.loadRows(snapshot, owner) })
	switch {
	case err != nil:
		return nil, err
	case len(result.rows) == 0:
		return nil, apperror.NewInvalid("period_empty", "Nothing was booked in this period.")
	case len(result.rows) > maxRowCount:
		return nil, apperror.NewTooLarge("A DATEV file can hold 99,999 postings. Choose a shorter period.")
	}
	content, err := result.encode()
	if err != nil {
		return nil, fmt.Errorf("encode DATEV batch of %d rows: %w", len(result.rows), err)
	}
	return content, nil
}

func checkRequest(owner *company.Company, request Request) error {
	switch {
	case request.EndDate.Before(request.StartDate):
		return apperror.NewInvalidField("endDate", "The period can't end before it starts.")
	case request.StartDate.Time().Year() != request.EndDate.Time().Year():
		return apperror.NewInvalidField("endDate", "A DATEV file covers one calendar year at most. Export each year on its own.")
	case owner.Currency != "EUR":
		return apperror.NewInvalid("currency_unsupported", "The DATEV export needs books that are kept in euros.")
	case chartCodes[owner.ChartTemplate] == "":
		return apperror.NewInvalid("chart_unsupported", "The DATEV export needs the SKR03 or SKR04 chart of accounts. Choose one in Settings.")
	}
	return nil
}

func (b *batch) loadRows(db *gorm.DB, owner *company.Company) error {
	entries, err := ledger.ListEntries(db, owner.ID, ledger.EntryFilter{StartDate: b.StartDate, EndDate: b.EndDate})
	if err != nil {
		return err
	}
	if b.chart, err = loadChart(db, owner); err != nil {
		return err
	}
	vouchers, err := loadVouchers(db, owner.ID)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		b.rows = append(b.rows, b.chart.convertEntry(entry, vouchers.findVoucher(entry))...)
	}
	return nil
}
