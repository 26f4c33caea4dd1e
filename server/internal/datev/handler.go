package datev

import (
	"bytes"
	"context"
	"fmt"
	"mime"

	"corbel/server/api"
	"corbel/server/internal/httpapi"
)

// Handler serves /exports/datev.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service.
func NewHandler(service *Service) *Handler { return &Handler{service: service} }

// ExportDatevBatch implements GET /exports/datev.
func (h *Handler) ExportDatevBatch(ctx context.Context, request api.ExportDatevBatchRequestObject) (api.ExportDatevBatchResponseObject, error) {
	content, err := h.service.WriteBatch(ctx, httpapi.GetCompanyID(ctx), Request(request.Params))
	if err != nil {
		return nil, err
	}
	fileName := fmt.Sprintf("EXTF_Buchungsstapel_%s_%s.csv", request.Params.StartDate, request.Params.EndDate)
	disposition := mime.FormatMediaType("attachment", map[string]string{"filename": fileName})
	return api.ExportDatevBatch200TextCsvResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       api.ExportDatevBatch200ResponseHeaders{ContentDisposition: disposition},
	}, nil
}
