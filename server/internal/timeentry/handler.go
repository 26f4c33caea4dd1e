package timeentry

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// Handler serves /time-entries and their export.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service and adds time entries to the change feed.
func NewHandler(service *Service) *Handler {
	service.RegisterFeed(func(entry *TimeEntry) any { return encodeEntry(entry) })
	return &Handler{service: service}
}

// ListTimeEntries implements GET /time-entries.
func (h *Handler) ListTimeEntries(ctx context.Context, request api.ListTimeEntriesRequestObject) (api.ListTimeEntriesResponseObject, error) {
	params := request.Params
	filter := Filter{StartDate: params.StartDate, EndDate: params.EndDate, SiteID: params.SiteID, Worker: params.Worker}
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor, Search: params.Search, Filter: filter.applyTo}
	page, err := h.service.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListTimeEntries200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeEntry), NextCursor: page.NextCursor}, nil
}

// GetTimeEntry implements GET /time-entries/{id}.
func (h *Handler) GetTimeEntry(ctx context.Context, request api.GetTimeEntryRequestObject) (api.GetTimeEntryResponseObject, error) {
	entry, err := h.service.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetTimeEntry200JSONResponse(encodeEntry(entry)), nil
}

// PutTimeEntry implements PUT /time-entries/{id}.
func (h *Handler) PutTimeEntry(ctx context.Context, request api.PutTimeEntryRequestObject) (api.PutTimeEntryResponseObject, error) {
	entry, err := h.service.Put(ctx, httpapi.GetCompanyID(ctx), decodeEntry(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutTimeEntry200JSONResponse(encodeEntry(entry)), nil
}

// DeleteTimeEntry implements DELETE /time-entries/{id}.
func (h *Handler) DeleteTimeEntry(ctx context.Context, request api.DeleteTimeEntryRequestObject) (api.DeleteTimeEntryResponseObject, error) {
	if err := h.service.Delete(ctx, httpapi.GetCompanyID(ctx), request.ID, request.Params.Version); err != nil {
		return nil, err
	}
	return api.DeleteTimeEntry204Response{}, nil
}

// ExportTimeEntries implements GET /exports/time-entries.
func (h *Handler) ExportTimeEntries(ctx context.Context, request api.ExportTimeEntriesRequestObject) (api.ExportTimeEntriesResponseObject, error) {
	var content bytes.Buffer
	if err := h.service.ExportCSV(ctx, httpapi.GetCompanyID(ctx), Filter(request.Params), &content); err != nil {
		return nil, err
	}
	return api.ExportTimeEntries200TextCsvResponse{Body: &content, ContentLength: int64(content.Len())}, nil
}

func decodeEntry(id uuid.UUID, input *api.TimeEntryInput) *TimeEntry {
	return &TimeEntry{
		Base:          collection.Base{ID: id, Version: input.Version},
		SiteID:        input.SiteID,
		Date:          input.Date,
		Start:         input.Start,
		End:           input.End,
		BreakMin:      input.BreakMin,
		Activity:      input.Activity,
		Worker:        input.Worker,
		IsNonBillable: input.IsNonBillable,
	}
}

func encodeEntry(entry *TimeEntry) api.TimeEntry {
	return api.TimeEntry{
		ID:            entry.ID,
		Version:       entry.Version,
		CreatedAt:     entry.CreatedAt,
		UpdatedAt:     entry.UpdatedAt,
		SiteID:        entry.SiteID,
		Date:          entry.Date,
		Start:         entry.Start,
		End:           entry.End,
		BreakMin:      entry.BreakMin,
		Activity:      entry.Activity,
		Worker:        entry.Worker,
		IsNonBillable: entry.IsNonBillable,
		Minutes:       entry.Minutes,
		DocumentID:    entry.DocumentID,
	}
}
