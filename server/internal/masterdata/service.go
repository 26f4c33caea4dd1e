// Package masterdata imports and exports contacts and products as CSV. One table of fields serves
// both directions, so that an export imports back unchanged.
package masterdata

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/api"
	"corbel/server/internal/catalog"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/company"
	"corbel/server/internal/contact"
	"corbel/server/internal/database"
	"corbel/server/internal/ledger"
)

// Service imports and exports the master data of a company.
type Service struct {
	Feed      *changefeed.Feed
	Companies *company.Service
	Contacts  *contact.Service
	Products  *catalog.Service
	Accounts  *ledger.Accounts
}

// runImport calls importRows in one transaction. That of a dry run is read-only and takes no lock.
func runImport[R any](ctx context.Context, feed *changefeed.Feed, companyID uuid.UUID, job *importJob[R], importRows func(tx *changefeed.Tx) error) (api.CsvImportReport, error) {
	if problem := job.checkMapping(); problem != nil {
		if !job.IsDryRun {
			return api.CsvImportReport{}, problem
		}
		job.report.MappingProblem = problem.Detail
		return job.buildReport(), nil
	}
	if job.IsDryRun {
		err := database.ReadSnapshot(feed.DB(ctx), func(db *gorm.DB) error {
			return importRows(&changefeed.Tx{DB: db, CompanyID: companyID, Now: feed.Now()})
		})
		return job.buildReport(), err
	}
	report, err := changefeed.WriteWithResult(ctx, feed, companyID, func(tx *changefeed.Tx) (api.CsvImportReport, error) {
		err := importRows(tx)
		return job.buildReport(), err
	})
	if err != nil {
		return report, err
	}
	// The import is committed, so a failure here must not fail the request.
	if err := database.AnalyzeGrownTables(feed.DB(ctx)); err != nil {
		slog.WarnContext(ctx, "analyze tables after import", "error", err)
	}
	return report, nil
}

// detectChange calls modify and reports whether it changed record.
func detectChange(record any, modify func() error) (bool, error) {
	before, err := json.Marshal(record)
	if err != nil {
		return false, err
	}
	if err := modify(); err != nil {
		return false, err
	}
	after, err := json.Marshal(record)
	return !bytes.Equal(before, after), err
}

// resolveArchivedAt keeps the time of a record that was archived before.
func resolveArchivedAt(isArchived bool, archivedAt *time.Time, now time.Time) *time.Time {
	if !isArchived {
		return nil
	}
	return cmp.Or(archivedAt, &now)
}
