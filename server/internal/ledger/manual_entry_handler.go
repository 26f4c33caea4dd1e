package ledger

import (
	"context"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// ListManualEntries implements GET /manual-entries.
func (h *Handler) ListManualEntries(ctx context.Context, request api.ListManualEntriesRequestObject) (api.ListManualEntriesResponseObject, error) {
	query := collection.Query{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	page, err := h.manualEntries.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListManualEntries200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeManualEntry), NextCursor: page.NextCursor}, nil
}

// GetManualEntry implements GET /manual-entries/{id}.
func (h *Handler) GetManualEntry(ctx context.Context, request api.GetManualEntryRequestObject) (api.GetManualEntryResponseObject, error) {
	entry, err := h.manualEntries.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetManualEntry200JSONResponse(encodeManualEntry(entry)), nil
}

// PutManualEntry implements PUT /manual-entries/{id}.
func (h *Handler) PutManualEntry(ctx context.Context, request api.PutManualEntryRequestObject) (api.PutManualEntryResponseObject, error) {
	entry, err := h.manualEntries.Put(ctx, httpapi.GetCompanyID(ctx), decodeManualEntry(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutManualEntry200JSONResponse(encodeManualEntry(entry)), nil
}

// DeleteManualEntry implements DELETE /manual-entries/{id}.
func (h *Handler) DeleteManualEntry(ctx context.Context, request api.DeleteManualEntryRequestObject) (api.DeleteManualEntryResponseObject, error) {
	if err := h.manualEntries.Delete(ctx, httpapi.GetCompanyID(ctx), request.ID, request.Params.Version); err != nil {
		return nil, err
	}
	return api.DeleteManualEntry204Response{}, nil
}

func decodeManualEntry(id uuid.UUID, input *api.ManualEntryInput) *ManualEntry {
	return &ManualEntry{
		Base:             collection.Base{ID: id, Version: input.Version},
		Date:             input.Date,
		Description:      input.Description,
		Reference:        input.Reference,
		IsOpeningBalance: input.IsOpeningBalance,
		Lines:            httpapi.ConvertSlice(input.Lines, func(line api.ManualEntryLine) ManualEntryLine { return ManualEntryLine(line) }),
	}
}

func encodeManualEntry(entry *ManualEntry) api.ManualEntry {
	return api.ManualEntry{
		ID:               entry.ID,
		Version:          entry.Version,
		CreatedAt:        entry.CreatedAt,
		UpdatedAt:        entry.UpdatedAt,
		Date:             entry.Date,
		Description:      entry.Description,
		Reference:        entry.Reference,
		IsOpeningBalance: entry.IsOpeningBalance,
		Lines:            httpapi.ConvertSlice(entry.Lines, func(line ManualEntryLine) api.ManualEntryLine { return api.ManualEntryLine(line) }),
	}
}
