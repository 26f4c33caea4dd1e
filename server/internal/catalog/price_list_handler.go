package catalog

import (
	"context"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// ListPriceLists implements GET /price-lists.
func (h *Handler) ListPriceLists(ctx context.Context, request api.ListPriceListsRequestObject) (api.ListPriceListsResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor, Search: params.Search}
	page, err := h.service.PriceLists.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListPriceLists200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodePriceList), NextCursor: page.NextCursor}, nil
}

// GetPriceList implements GET /price-lists/{id}.
func (h *Handler) GetPriceList(ctx context.Context, request api.GetPriceListRequestObject) (api.GetPriceListResponseObject, error) {
	list, err := h.service.PriceLists.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetPriceList200JSONResponse(encodePriceList(list)), nil
}

// PutPriceList implements PUT /price-lists/{id}.
func (h *Handler) PutPriceList(ctx context.Context, request api.PutPriceListRequestObject) (api.PutPriceListResponseObject, error) {
	list, err := h.service.PriceLists.Put(ctx, httpapi.GetCompanyID(ctx), decodePriceList(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutPriceList200JSONResponse(encodePriceList(list)), nil
}

// DeletePriceList implements DELETE /price-lists/{id}.
func (h *Handler) DeletePriceList(ctx context.Context, request api.DeletePriceListRequestObject) (api.DeletePriceListResponseObject, error) {
	if err := h.service.PriceLists.Delete(ctx, httpapi.GetCompanyID(ctx), request.ID, request.Params.Version); err != nil {
		return nil, err
	}
	return api.DeletePriceList204Response{}, nil
}
