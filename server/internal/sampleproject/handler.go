package sampleproject

import (
	"context"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// Handler serves /sample-projects.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service and adds sample projects to the change feed.
func NewHandler(service *Service) *Handler {
	service.RegisterFeed(func(sample *SampleProject) any { return encodeSample(sample) })
	return &Handler{service: service}
}

// ListSampleProjects implements GET /sample-projects.
func (h *Handler) ListSampleProjects(ctx context.Context, request api.ListSampleProjectsRequestObject) (api.ListSampleProjectsResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor, Search: params.Search}
	page, err := h.service.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListSampleProjects200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeSample), NextCursor: page.NextCursor}, nil
}

// GetSampleProject implements GET /sample-projects/{id}.
func (h *Handler) GetSampleProject(ctx context.Context, request api.GetSampleProjectRequestObject) (api.GetSampleProjectResponseObject, error) {
	sample, err := h.service.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSampleProject200JSONResponse(encodeSample(sample)), nil
}

// PutSampleProject implements PUT /sample-projects/{id}.
func (h *Handler) PutSampleProject(ctx context.Context, request api.PutSampleProjectRequestObject) (api.PutSampleProjectResponseObject, error) {
	sample, err := h.service.Put(ctx, httpapi.GetCompanyID(ctx), decodeSample(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutSampleProject200JSONResponse(encodeSample(sample)), nil
}

// DeleteSampleProject implements DELETE /sample-projects/{id}.
func (h *Handler) DeleteSampleProject(ctx context.Context, request api.DeleteSampleProjectRequestObject) (api.DeleteSampleProjectResponseObject, error) {
	if err := h.service.Delete(ctx, httpapi.GetCompanyID(ctx), request.ID, request.Params.Version); err != nil {
		return nil, err
	}
	return api.DeleteSampleProject204Response{}, nil
}
