package template

import (
	"context"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
	"corbel/server/internal/printable"
)

// Handler serves /templates and /template-types.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service and adds templates to the change feed.
func NewHandler(service *Service) *Handler {
	service.RegisterFeed(func(template *Template) any { return encodeTemplate(template) })
	return &Handler{service: service}
}

// ListTemplates implements GET /templates.
func (h *Handler) ListTemplates(ctx context.Context, request api.ListTemplatesRequestObject) (api.ListTemplatesResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor, Search: params.Search}
	page, err := h.service.ListByType(ctx, httpapi.GetCompanyID(ctx), params.DocType, query)
	if err != nil {
		return nil, err
	}
	return api.ListTemplates200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeTemplate), NextCursor: page.NextCursor}, nil
}

// GetTemplate implements GET /templates/{id}.
func (h *Handler) GetTemplate(ctx context.Context, request api.GetTemplateRequestObject) (api.GetTemplateResponseObject, error) {
	template, err := h.service.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetTemplate200JSONResponse(encodeTemplate(template)), nil
}

// PutTemplate implements PUT /templates/{id}.
func (h *Handler) PutTemplate(ctx context.Context, request api.PutTemplateRequestObject) (api.PutTemplateResponseObject, error) {
	template, err := h.service.Put(ctx, httpapi.GetCompanyID(ctx), decodeTemplate(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutTemplate200JSONResponse(encodeTemplate(template)), nil
}

// DeleteTemplate implements DELETE /templates/{id}.
func (h *Handler) DeleteTemplate(ctx context.Context, request api.DeleteTemplateRequestObject) (api.DeleteTemplateResponseObject, error) {
	if err := h.service.Delete(ctx, httpapi.GetCompanyID(ctx), request.ID, request.Params.Version); err != nil {
		return nil, err
	}
	return api.DeleteTemplate204Response{}, nil
}

// ListTemplateTypes implements GET /template-types.
func (h *Handler) ListTemplateTypes(ctx context.Context, _ api.ListTemplateTypesRequestObject) (api.ListTemplateTypesResponseObject, error) {
	issuer, err := h.service.GetPrintableCompany(ctx, httpapi.GetCompanyID(ctx))
	if err != nil {
		return nil, err
	}
	items := httpapi.ConvertSlice(printable.ListTypes(), func(docType string) api.TemplateTypeDescription {
		return describeType(docType, issuer)
	})
	return api.ListTemplateTypes200JSONResponse{Items: items}, nil
}
