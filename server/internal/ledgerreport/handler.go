package ledgerreport

import (
	"bytes"
	"context"
	"mime"

	"corbel/server/api"
	"corbel/server/internal/httpapi"
)

// Handler serves the ledger's reports and their files.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service.
func NewHandler(service *Service) *Handler { return &Handler{service: service} }

// GetProfitAndLoss implements GET /reports/profit-and-loss.
func (h *Handler) GetProfitAndLoss(ctx context.Context, request api.GetProfitAndLossRequestObject) (api.GetProfitAndLossResponseObject, error) {
	report, err := readReport(ctx, h.service, httpapi.GetCompanyID(ctx), Period(request.Params), source.calculateProfitAndLoss)
	if err != nil {
		return nil, err
	}
	return api.GetProfitAndLoss200JSONResponse{
		StartDate:    report.StartDate,
		EndDate:      report.EndDate,
		RevenueTotal: report.Revenue.Total,
		ExpenseTotal: report.Expenses.Total,
		Profit:       report.Profit,
		RevenueRows:  encodeSection(report.Revenue),
		ExpenseRows:  encodeSection(report.Expenses),
		IntervalUnit: api.ProfitIntervalUnit(report.IntervalUnit),
		Intervals:    httpapi.ConvertSlice(report.Intervals, encodeInterval),
	}, nil
}

// GetBalanceSheet implements GET /reports/balance-sheet.
func (h *Handler) GetBalanceSheet(ctx context.Context, request api.GetBalanceSheetRequestObject) (api.GetBalanceSheetResponseObject, error) {
	sheet, err := readReport(ctx, h.service, httpapi.GetCompanyID(ctx), Period{EndDate: request.Params.Date}, source.calculateBalanceSheet)
	if err != nil {
		return nil, err
	}
	return api.GetBalanceSheet200JSONResponse{
		Date:           sheet.Date,
		AssetTotal:     sheet.Assets.Total,
		LiabilityTotal: sheet.Liabilities.Total,
		EquityTotal:    sheet.Equity.Total,
		AssetRows:      encodeSection(sheet.Assets),
		LiabilityRows:  encodeSection(sheet.Liabilities),
		EquityRows:     encodeSection(sheet.Equity),
		RetainedProfit: sheet.RetainedProfit,
		CurrentProfit:  sheet.CurrentProfit,
	}, nil
}

// GetTaxSummary implements GET /reports/tax-summary.
func (h *Handler) GetTaxSummary(ctx context.Context, request api.GetTaxSummaryRequestObject) (api.GetTaxSummaryResponseObject, error) {
	summary, err := readReport(ctx, h.service, httpapi.GetCompanyID(ctx), Period(request.Params), source.calculateTaxSummary)
	if err != nil {
		return nil, err
	}
	return api.GetTaxSummary200JSONResponse{
		StartDate:       summary.StartDate,
		EndDate:         summary.EndDate,
		Rows:            httpapi.ConvertSlice(summary.Rows, encodeTaxRow),
		OutputVat:       summary.OutputVat,
		InputVat:        summary.InputVat,
		VatPayable:      summary.VatPayable,
		ManualTotal:     summary.ManualTotal,
		TaxAccountTotal: summary.GetTaxAccountTotal(),
	}, nil
}

// GetTrialBalance implements GET /reports/trial-balance.
func (h *Handler) GetTrialBalance(ctx context.Context, request api.GetTrialBalanceRequestObject) (api.GetTrialBalanceResponseObject, error) {
	report, err := readReport(ctx, h.service, httpapi.GetCompanyID(ctx), Period(request.Params), source.calculateTrialBalance)
	if err != nil {
		return nil, err
	}
	return api.GetTrialBalance200JSONResponse{
		StartDate: report.StartDate,
		EndDate:   report.EndDate,
		Rows:      httpapi.ConvertSlice(report.Rows, encodeTrialBalanceRow),
	}, nil
}

// ExportLedgerReport implements GET /exports/ledger-report.
func (h *Handler) ExportLedgerReport(ctx context.Context, request api.ExportLedgerReportRequestObject) (api.ExportLedgerReportResponseObject, error) {
	params := request.Params
	export := Export{
		Type:      string(params.Type),
		Format:    string(params.Format),
		Period:    Period{params.StartDate, params.EndDate},
		AccountID: params.AccountID,
	}
	content, err := h.service.WriteFile(ctx, httpapi.GetCompanyID(ctx), export)
	if err != nil {
		return nil, err
	}
	disposition := mime.FormatMediaType("attachment", map[string]string{"filename": export.Type + "." + export.Format})
	response := api.ExportLedgerReport200TextCsvResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       api.ExportLedgerReport200ResponseHeaders{ContentDisposition: disposition},
	}
	if export.Format == FormatPDF {
		return api.ExportLedgerReport200ApplicationPdfResponse(response), nil
	}
	return response, nil
}

func encodeSection(section Section) []api.AccountAmount {
	return httpapi.ConvertSlice(section.Rows, func(row AccountAmount) api.AccountAmount {
		return api.AccountAmount{AccountID: row.Account.ID, Number: row.Account.Number, Name: row.Account.Name, Amount: row.Amount}
	})
}

func encodeInterval(interval ProfitInterval) api.ProfitInterval {
	return api.ProfitInterval{StartDate: interval.StartDate, EndDate: interval.EndDate, Revenue: interval.Revenue, Expenses: interval.Expenses}
}

func encodeTaxRow(row TaxRow) api.TaxSummaryRow {
	return api.TaxSummaryRow{
		Category:  api.TaxCategory(row.Category),
		VatRate:   row.VatRate,
		Net:       row.Net,
		OutputVat: row.OutputVat,
		InputVat:  row.InputVat,
	}
}

func encodeTrialBalanceRow(row TrialBalanceRow) api.TrialBalanceRow {
	return api.TrialBalanceRow{
		AccountID:      row.Account.ID,
		Number:         row.Account.Number,
		Name:           row.Account.Name,
		OpeningBalance: row.OpeningBalance,
		Debit:          row.Debit,
		Credit:         row.Credit,
		ClosingBalance: row.ClosingBalance,
	}
}
