package site

import (
	"context"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// Handler serves /sites.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service and adds sites to the change feed.
func NewHandler(service *Service) *Handler {
	service.RegisterFeed(func(site *Site) any { return encodeSite(site) })
	return &Handler{service: service}
}

// ListSites implements GET /sites.
func (h *Handler) ListSites(ctx context.Context, request api.ListSitesRequestObject) (api.ListSitesResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor, Search: params.Search}
	if params.ContactID != uuid.Nil {
		query.Filter = collection.FilterByExample(&Site{ContactID: &params.ContactID})
	}
	page, err := h.service.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListSites200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeSite), NextCursor: page.NextCursor}, nil
}

// GetSite implements GET /sites/{id}.
func (h *Handler) GetSite(ctx context.Context, request api.GetSiteRequestObject) (api.GetSiteResponseObject, error) {
	site, err := h.service.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSite200JSONResponse(encodeSite(site)), nil
}

// PutSite implements PUT /sites/{id}.
func (h *Handler) PutSite(ctx context.Context, request api.PutSiteRequestObject) (api.PutSiteResponseObject, error) {
	site, err := h.service.Put(ctx, httpapi.GetCompanyID(ctx), decodeSite(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutSite200JSONResponse(encodeSite(site)), nil
}

// DeleteSite implements DELETE /sites/{id}.
func (h *Handler) DeleteSite(ctx context.Context, request api.DeleteSiteRequestObject) (api.DeleteSiteResponseObject, error) {
	params := request.Params
	if err := h.service.DeleteParent(ctx, httpapi.GetCompanyID(ctx), request.ID, params.Version, params.SeenCursor); err != nil {
		return nil, err
	}
	return api.DeleteSite204Response{}, nil
}

// ArchiveSite implements POST /sites/{id}/archive.
func (h *Handler) ArchiveSite(ctx context.Context, request api.ArchiveSiteRequestObject) (api.ArchiveSiteResponseObject, error) {
	site, err := collection.SetArchived(ctx, h.service.Collection, httpapi.GetCompanyID(ctx), request.ID, true)
	if err != nil {
		return nil, err
	}
	return api.ArchiveSite200JSONResponse(encodeSite(site)), nil
}

// RestoreSite implements POST /sites/{id}/restore.
func (h *Handler) RestoreSite(ctx context.Context, request api.RestoreSiteRequestObject) (api.RestoreSiteResponseObject, error) {
	site, err := collection.SetArchived(ctx, h.service.Collection, httpapi.GetCompanyID(ctx), request.ID, false)
	if err != nil {
		return nil, err
	}
	return api.RestoreSite200JSONResponse(encodeSite(site)), nil
}

// ChangeSitePhotos implements POST /sites/{id}/photos.
func (h *Handler) ChangeSitePhotos(ctx context.Context, request api.ChangeSitePhotosRequestObject) (api.ChangeSitePhotosResponseObject, error) {
	site, err := h.service.ChangePhotos(ctx, httpapi.GetCompanyID(ctx), request.ID, request.Body.Added, request.Body.Removed)
	if err != nil {
		return nil, err
	}
	return api.ChangeSitePhotos200JSONResponse(encodeSite(site)), nil
}
