package workspacearchive

import (
	"context"
	"io"
	"net/http"

	"corbel/server/api"
	"corbel/server/internal/httpapi"
)

// Handler serves /exports/archive.
type Handler struct {
	deps Dependencies
}

// NewHandler returns the handler.
func NewHandler(deps Dependencies) *Handler { return &Handler{deps: deps} }

type archiveResponse httpapi.Stream

func (r archiveResponse) VisitExportArchiveResponse(writer http.ResponseWriter) error {
	return r(writer)
}

// ExportArchive implements GET /exports/archive.
func (h *Handler) ExportArchive(ctx context.Context, _ api.ExportArchiveRequestObject) (api.ExportArchiveResponseObject, error) {
	return archiveResponse(httpapi.NewStream(ctx, "application/zip", func(body io.Writer) error {
		return writeArchive(ctx, h.deps, httpapi.GetCompanyID(ctx), body)
	})), nil
}
