package note

import (
	"context"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// Handler serves /notes.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service and adds notes to the change feed.
func NewHandler(service *Service) *Handler {
	service.RegisterFeed(func(note *Note) any { return encodeNote(note) })
	return &Handler{service: service}
}

// ListNotes implements GET /notes.
func (h *Handler) ListNotes(ctx context.Context, request api.ListNotesRequestObject) (api.ListNotesResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor, Search: params.Search}
	example := &Note{TargetType: TargetType(params.TargetType), TargetID: params.TargetID}
	page, err := h.service.ListByExample(ctx, httpapi.GetCompanyID(ctx), example, query)
	if err != nil {
		return nil, err
	}
	return api.ListNotes200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeNote), NextCursor: page.NextCursor}, nil
}

// GetNote implements GET /notes/{id}.
func (h *Handler) GetNote(ctx context.Context, request api.GetNoteRequestObject) (api.GetNoteResponseObject, error) {
	note, err := h.service.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetNote200JSONResponse(encodeNote(note)), nil
}

// PutNote implements PUT /notes/{id}.
func (h *Handler) PutNote(ctx context.Context, request api.PutNoteRequestObject) (api.PutNoteResponseObject, error) {
	note, err := h.service.Put(ctx, httpapi.GetCompanyID(ctx), decodeNote(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutNote200JSONResponse(encodeNote(note)), nil
}

// DeleteNote implements DELETE /notes/{id}.
func (h *Handler) DeleteNote(ctx context.Context, request api.DeleteNoteRequestObject) (api.DeleteNoteResponseObject, error) {
	if err := h.service.Delete(ctx, httpapi.GetCompanyID(ctx), request.ID, request.Params.Version); err != nil {
		return nil, err
	}
	return api.DeleteNote204Response{}, nil
}
