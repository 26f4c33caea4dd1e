package ledgerreport

import (
	"bytes"
	"cmp"
	"context"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/locale"
	"corbel/server/internal/printable"
	"corbel/server/internal/spreadsheet"
)

// FormatPDF is the Export.Format of a PDF. Any other format is CSV.
const FormatPDF = "pdf"

const maxPDFRowCount = 20_000

// Export selects a report and its file format. AccountID applies to an account ledger.
type Export struct {
	Type      string
	Format    string
	Period    Period
	AccountID uuid.UUID
}

var printFunctions = map[string]func(printer) (printable.Report, error){
	"profitAndLoss": printer.printProfitAndLoss,
	"balanceSheet":  printer.printBalanceSheet,
	"taxSummary":    printer.printTaxSummary,
	"trialBalance":  printer.printTrialBalance,
	"journal":       printer.printJournal,
	"accountLedger": printer.printAccountLedger,
}

// WriteFile returns the content of the file that export describes.
func (s *Service) WriteFile(ctx context.Context, companyID uuid.UUID, export Export) ([]byte, error) {
	var language locale.Locale
	report, err := readReport(ctx, s, companyID, export.Period, func(view source) (printable.Report, error) {
		language = locale.New(view.owner.Locale, view.owner.Currency)
		report, err := printFunctions[export.Type](printer{source: view, language: language, export: export})
		report.Type, report.EndDate = cmp.Or(report.Type, export.Type), view.period.EndDate
		return report, err
	})
	if err != nil {
		return nil, err
	}
	if export.Format != FormatPDF {
		return writeCSV(report.Tables, language)
	}
	if len(report.Tables[0].Rows) > maxPDFRowCount {
		return nil, apperror.NewTooLarge("A PDF can hold 20,000 lines. Choose a shorter period, or share it as CSV.")
	}
	return s.templates.RenderReportPDF(ctx, companyID, report)
}

// writeCSV separates tables by an empty row.
func writeCSV(tables []printable.Table, language locale.Locale) ([]byte, error) {
	var content bytes.Buffer
	writer := spreadsheet.NewWriter(&content, language)
	for tableIndex, table := range tables {
		if tableIndex > 0 {
			writer.WriteRow()
		}
		labels := make([]string, len(table.Columns))
		for index, column := range table.Columns {
			labels[index] = column.Label
		}
		writer.WriteHeader(labels...)
		for _, row := range table.Rows {
			cells := make([]spreadsheet.Cell, len(table.Columns))
			for index, value := range row.Cells {
				cells[index] = convertValue(value)
			}
			writer.WriteRow(cells...)
		}
	}
	if err := writer.Flush(); err != nil {
		return nil, err
	}
	return content.Bytes(), nil
}

func convertValue(value printable.Value) spreadsheet.Cell {
	switch value.Kind {
	case printable.KindMoney:
		return spreadsheet.Amount(value.Number)
	case printable.KindPercent:
		return spreadsheet.Number(value.Number)
	case printable.KindDate:
		return spreadsheet.Date(value.Date)
	default:
		return spreadsheet.Text(value.Text)
	}
}
