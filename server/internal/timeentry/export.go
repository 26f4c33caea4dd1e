package timeentry

import (
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/locale"
	"corbel/server/internal/spreadsheet"
)

const siteNameSQL = `COALESCE((SELECT name FROM sites
	WHERE sites.company_id = time_entries.company_id AND sites.id = time_entries.site_id), '') AS site_name`

type exportRow struct {
	TimeEntry
	SiteName string
}

// ExportCSV writes one row for each entry that matches filter, ordered by worker and then by time.
func (s *Service) ExportCSV(ctx context.Context, companyID uuid.UUID, filter Filter, output io.Writer) error {
	if !filter.EndDate.IsZero() && filter.EndDate.Before(filter.StartDate) {
		return apperror.NewInvalidField("endDate", "The last day can't be before the first day.")
	}
	employer, err := s.companies.Get(ctx, companyID, companyID)
	if err != nil {
		return err
	}
	var rows []exportRow
	err = filter.applyTo(s.SelectIn(s.feed.DB(ctx), companyID)).Select("*, " + siteNameSQL).Order("worker, sort_key, id").Scan(&rows).Error
	if err != nil {
		return fmt.Errorf("list time entries for export: %w", err)
	}
	return writeRows(output, locale.New(employer.Locale, employer.Currency), rows)
}

func writeRows(output io.Writer, format locale.Locale, rows []exportRow) error {
	writer := spreadsheet.NewWriter(output, format)
	writer.WriteHeader(
		format.Translate("Worker", "Mitarbeiter"),
		format.Translate("Date", "Datum"),
		format.Translate("Start", "Beginn"),
		format.Translate("End", "Ende"),
		format.Translate("Break (min)", "Pause (Min.)"),
		format.Translate("Minutes", "Minuten"),
		format.Translate("Hours", "Stunden"),
		format.Translate("Site", "Baustelle"),
		format.Translate("Activity", "Tätigkeit"),
	)
	for _, row := range rows {
		writer.WriteRow(
			spreadsheet.Text(row.Worker),
			spreadsheet.Date(row.Date),
			spreadsheet.Text(row.Start),
			spreadsheet.Text(row.End),
			spreadsheet.Integer(row.BreakMin),
			spreadsheet.Integer(row.Minutes),
			spreadsheet.Amount(ConvertToHours(row.Minutes)),
			spreadsheet.Text(row.SiteName),
			spreadsheet.Text(row.Activity),
		)
	}
	return writer.Flush()
}
