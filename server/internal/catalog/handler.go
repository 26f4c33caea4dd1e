package catalog

import (
	"context"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// Handler serves /products and /price-lists.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service and adds its collections to the change feed.
func NewHandler(service *Service) *Handler {
	service.RegisterFeed(func(product *Product) any { return encodeProduct(product) })
	service.PriceLists.RegisterFeed(func(list *PriceList) any { return encodePriceList(list) })
	return &Handler{service: service}
}

// ListProducts implements GET /products.
func (h *Handler) ListProducts(ctx context.Context, request api.ListProductsRequestObject) (api.ListProductsResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor, Search: params.Search}
	query.Filter = collection.FilterByExample(&Product{Kind: Kind(params.Kind)})
	page, err := h.service.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListProducts200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeProduct), NextCursor: page.NextCursor}, nil
}

// GetProduct implements GET /products/{id}.
func (h *Handler) GetProduct(ctx context.Context, request api.GetProductRequestObject) (api.GetProductResponseObject, error) {
	product, err := h.service.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetProduct200JSONResponse(encodeProduct(product)), nil
}

// PutProduct implements PUT /products/{id}.
func (h *Handler) PutProduct(ctx context.Context, request api.PutProductRequestObject) (api.PutProductResponseObject, error) {
	product, err := h.service.Put(ctx, httpapi.GetCompanyID(ctx), decodeProduct(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutProduct200JSONResponse(encodeProduct(product)), nil
}

// DeleteProduct implements DELETE /products/{id}.
func (h *Handler) DeleteProduct(ctx context.Context, request api.DeleteProductRequestObject) (api.DeleteProductResponseObject, error) {
	params := request.Params
	if err := h.service.DeleteParent(ctx, httpapi.GetCompanyID(ctx), request.ID, params.Version, params.SeenCursor); err != nil {
		return nil, err
	}
	return api.DeleteProduct204Response{}, nil
}

// ArchiveProduct implements POST /products/{id}/archive.
func (h *Handler) ArchiveProduct(ctx context.Context, request api.ArchiveProductRequestObject) (api.ArchiveProductResponseObject, error) {
	product, err := collection.SetArchived(ctx, h.service.Collection, httpapi.GetCompanyID(ctx), request.ID, true)
	if err != nil {
		return nil, err
	}
	return api.ArchiveProduct200JSONResponse(encodeProduct(product)), nil
}

// RestoreProduct implements POST /products/{id}/restore.
func (h *Handler) RestoreProduct(ctx context.Context, request api.RestoreProductRequestObject) (api.RestoreProductResponseObject, error) {
	product, err := collection.SetArchived(ctx, h.service.Collection, httpapi.GetCompanyID(ctx), request.ID, false)
	if err != nil {
		return nil, err
	}
	return api.RestoreProduct200JSONResponse(encodeProduct(product)), nil
}
