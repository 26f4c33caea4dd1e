package numbering

import (
	"context"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// Handler serves /number-ranges.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service and adds number ranges to the change feed.
func NewHandler(service *Service) *Handler {
	service.RegisterFeed(func(numberRange *NumberRange) any { return encodeNumberRange(numberRange) })
	return &Handler{service: service}
}

// ListNumberRanges implements GET /number-ranges.
func (h *Handler) ListNumberRanges(ctx context.Context, request api.ListNumberRangesRequestObject) (api.ListNumberRangesResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor, Search: params.Search}
	page, err := h.service.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListNumberRanges200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeNumberRange), NextCursor: page.NextCursor}, nil
}

// GetNumberRange implements GET /number-ranges/{id}.
func (h *Handler) GetNumberRange(ctx context.Context, request api.GetNumberRangeRequestObject) (api.GetNumberRangeResponseObject, error) {
	numberRange, err := h.service.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetNumberRange200JSONResponse(encodeNumberRange(numberRange)), nil
}

// PutNumberRange implements PUT /number-ranges/{id}.
func (h *Handler) PutNumberRange(ctx context.Context, request api.PutNumberRangeRequestObject) (api.PutNumberRangeResponseObject, error) {
	numberRange, err := h.service.Put(ctx, httpapi.GetCompanyID(ctx), decodeNumberRange(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutNumberRange200JSONResponse(encodeNumberRange(numberRange)), nil
}

func decodeNumberRange(id uuid.UUID, input *api.NumberRangeInput) *NumberRange {
	return &NumberRange{
		Base:         collection.Base{ID: id, Version: input.Version},
		Prefix:       input.Prefix,
		IncludesYear: input.IncludesYear,
		Width:        input.Width,
		NextValue:    input.NextValue,
	}
}

func encodeNumberRange(numberRange *NumberRange) api.NumberRange {
	return api.NumberRange{
		ID:           numberRange.ID,
		Version:      numberRange.Version,
		CreatedAt:    numberRange.CreatedAt,
		UpdatedAt:    numberRange.UpdatedAt,
		Prefix:       numberRange.Prefix,
		IncludesYear: numberRange.IncludesYear,
		Width:        numberRange.Width,
		NextValue:    numberRange.NextValue,
		DocumentType: api.DocumentType(numberRange.DocumentType),
	}
}
