package project

import (
	"bytes"
	"context"

	"corbel/server/api"
	"corbel/server/internal/httpapi"
)

// Handler serves /reports/project-accounting.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service.
func NewHandler(service *Service) *Handler { return &Handler{service: service} }

// GetProjectAccounting implements GET /reports/project-accounting.
func (h *Handler) GetProjectAccounting(
	ctx context.Context, request api.GetProjectAccountingRequestObject,
) (api.GetProjectAccountingResponseObject, error) {
	accounting, err := h.service.Calculate(ctx, httpapi.GetCompanyID(ctx), Selector(request.Params))
	if err != nil {
		return nil, err
	}
	return api.GetProjectAccounting200JSONResponse(encodeAccounting(accounting)), nil
}

// GetProjectAccountingPdf implements GET /reports/project-accounting/pdf.
func (h *Handler) GetProjectAccountingPdf(
	ctx context.Context, request api.GetProjectAccountingPdfRequestObject,
) (api.GetProjectAccountingPdfResponseObject, error) {
	content, err := h.service.RenderPDF(ctx, httpapi.GetCompanyID(ctx), Selector(request.Params))
	if err != nil {
		return nil, err
	}
	return api.GetProjectAccountingPdf200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

func encodeAccounting(accounting *Accounting) api.ProjectAccounting {
	return api.ProjectAccounting{
		QuotedTotal:       accounting.QuotedTotal,
		InvoicedTotal:     accounting.InvoicedTotal,
		WrittenOffTotal:   accounting.WrittenOffTotal,
		PaidTotal:         accounting.PaidTotal,
		Balance:           accounting.Balance,
		Minutes:           accounting.Minutes,
		HourlyCost:        accounting.HourlyCost,
		LaborCost:         accounting.LaborCost,
		MaterialCost:      accounting.MaterialCost,
		MaterialBillTotal: accounting.MaterialBillTotal,
		OtherBillTotal:    accounting.OtherBillTotal,
		StockMaterialCost: accounting.StockMaterialCost,
		CostTotal:         accounting.CostTotal,
		Margin:            accounting.Margin,
		MarginPct:         accounting.MarginPct,
		IsSiteShared:      accounting.IsSiteShared,
		HourlyCostSource:  api.HourlyCostSource(accounting.HourlyCostSource),
		DocumentIds:       httpapi.EnsureSlice(accounting.DocumentIDs),
		BillIds:           httpapi.EnsureSlice(accounting.BillIDs),
	}
}
