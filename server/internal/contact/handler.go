package contact

import (
	"context"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// Handler serves /contacts.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service and adds contacts to the change feed.
func NewHandler(service *Service) *Handler {
	service.RegisterFeed(func(contact *Contact) any { return EncodeContact(contact) })
	return &Handler{service: service}
}

// ListContacts implements GET /contacts.
func (h *Handler) ListContacts(ctx context.Context, request api.ListContactsRequestObject) (api.ListContactsResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor, Search: params.Search}
	page, err := h.service.ListByRole(ctx, httpapi.GetCompanyID(ctx), Role(params.Role), query)
	if err != nil {
		return nil, err
	}
	return api.ListContacts200JSONResponse{Items: httpapi.ConvertSlice(page.Items, EncodeContact), NextCursor: page.NextCursor}, nil
}

// GetContact implements GET /contacts/{id}.
func (h *Handler) GetContact(ctx context.Context, request api.GetContactRequestObject) (api.GetContactResponseObject, error) {
	contact, err := h.service.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetContact200JSONResponse(EncodeContact(contact)), nil
}

// PutContact implements PUT /contacts/{id}.
func (h *Handler) PutContact(ctx context.Context, request api.PutContactRequestObject) (api.PutContactResponseObject, error) {
	contact, err := h.service.Put(ctx, httpapi.GetCompanyID(ctx), DecodeContact(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutContact200JSONResponse(EncodeContact(contact)), nil
}

// DeleteContact implements DELETE /contacts/{id}.
func (h *Handler) DeleteContact(ctx context.Context, request api.DeleteContactRequestObject) (api.DeleteContactResponseObject, error) {
	params := request.Params
	if err := h.service.DeleteParent(ctx, httpapi.GetCompanyID(ctx), request.ID, params.Version, params.SeenCursor); err != nil {
		return nil, err
	}
	return api.DeleteContact204Response{}, nil
}

// ArchiveContact implements POST /contacts/{id}/archive.
func (h *Handler) ArchiveContact(ctx context.Context, request api.ArchiveContactRequestObject) (api.ArchiveContactResponseObject, error) {
	contact, err := collection.SetArchived(ctx, h.service.Collection, httpapi.GetCompanyID(ctx), request.ID, true)
	if err != nil {
		return nil, err
	}
	return api.ArchiveContact200JSONResponse(EncodeContact(contact)), nil
}

// RestoreContact implements POST /contacts/{id}/restore.
func (h *Handler) RestoreContact(ctx context.Context, request api.RestoreContactRequestObject) (api.RestoreContactResponseObject, error) {
	contact, err := collection.SetArchived(ctx, h.service.Collection, httpapi.GetCompanyID(ctx), request.ID, false)
	if err != nil {
		return nil, err
	}
	return api.RestoreContact200JSONResponse(EncodeContact(contact)), nil
}
