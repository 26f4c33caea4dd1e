package documentfile

import (
	"context"
	"io"
	"net/http"

	"corbel/server/api"
	"corbel/server/internal/httpapi"
)

// Handler serves /imports/documents and /exports/documents.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service.
func NewHandler(service *Service) *Handler { return &Handler{service: service} }

type exportResponse httpapi.Stream

func (r exportResponse) VisitExportDocumentsResponse(writer http.ResponseWriter) error {
	return r(writer)
}

// ExportDocuments implements GET /exports/documents.
func (h *Handler) ExportDocuments(ctx context.Context, request api.ExportDocumentsRequestObject) (api.ExportDocumentsResponseObject, error) {
	return exportResponse(httpapi.NewStream(ctx, "application/json", func(body io.Writer) error {
		return h.service.ExportDocuments(ctx, httpapi.GetCompanyID(ctx), Filter(request.Params), body)
	})), nil
}

// ImportDocuments implements POST /imports/documents.
func (h *Handler) ImportDocuments(ctx context.Context, request api.ImportDocumentsRequestObject) (api.ImportDocumentsResponseObject, error) {
	parts, err := httpapi.ReadFormParts(request.Body)
	if err != nil {
		return nil, err
	}
	report, err := h.service.ImportDocuments(ctx, httpapi.GetCompanyID(ctx), parts["file"])
	return api.ImportDocuments200JSONResponse(report), err
}
