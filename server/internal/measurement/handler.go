package measurement

import (
	"bytes"
	"context"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// Handler serves /measurements.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service and adds measurements to the change feed.
func NewHandler(service *Service) *Handler {
	service.RegisterFeed(func(measurement *Measurement) any { return encodeMeasurement(measurement) })
	return &Handler{service: service}
}

// ListMeasurements implements GET /measurements.
func (h *Handler) ListMeasurements(ctx context.Context, request api.ListMeasurementsRequestObject) (api.ListMeasurementsResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor, Search: params.Search}
	page, err := h.service.ListBySite(ctx, httpapi.GetCompanyID(ctx), params.SiteID, query)
	if err != nil {
		return nil, err
	}
	return api.ListMeasurements200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeMeasurement), NextCursor: page.NextCursor}, nil
}

// GetMeasurement implements GET /measurements/{id}.
func (h *Handler) GetMeasurement(ctx context.Context, request api.GetMeasurementRequestObject) (api.GetMeasurementResponseObject, error) {
	measurement, err := h.service.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetMeasurement200JSONResponse(encodeMeasurement(measurement)), nil
}

// PutMeasurement implements PUT /measurements/{id}.
func (h *Handler) PutMeasurement(ctx context.Context, request api.PutMeasurementRequestObject) (api.PutMeasurementResponseObject, error) {
	input, err := decodeMeasurement(request.ID, request.Body)
	if err != nil {
		return nil, err
	}
	measurement, err := h.service.Put(ctx, httpapi.GetCompanyID(ctx), input)
	if err != nil {
		return nil, err
	}
	return api.PutMeasurement200JSONResponse(encodeMeasurement(measurement)), nil
}

// DeleteMeasurement implements DELETE /measurements/{id}.
func (h *Handler) DeleteMeasurement(ctx context.Context, request api.DeleteMeasurementRequestObject) (api.DeleteMeasurementResponseObject, error) {
	if err := h.service.Delete(ctx, httpapi.GetCompanyID(ctx), request.ID, request.Params.Version); err != nil {
		return nil, err
	}
	return api.DeleteMeasurement204Response{}, nil
}

// GetMeasurementSheet implements GET /sites/{id}/measurement-sheet.
func (h *Handler) GetMeasurementSheet(ctx context.Context, request api.GetMeasurementSheetRequestObject) (api.GetMeasurementSheetResponseObject, error) {
	content, err := h.service.RenderSheet(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetMeasurementSheet200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}
