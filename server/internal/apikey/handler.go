package apikey

import (
	"context"

	"corbel/server/api"
	"corbel/server/internal/httpapi"
)

// Handler serves /api-keys.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service.
func NewHandler(service *Service) *Handler { return &Handler{service: service} }

// ListAPIKeys implements GET /api-keys.
func (h *Handler) ListAPIKeys(ctx context.Context, _ api.ListAPIKeysRequestObject) (api.ListAPIKeysResponseObject, error) {
	keys, err := h.service.ListKeys(ctx, httpapi.GetCompanyID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListAPIKeys200JSONResponse{Items: httpapi.ConvertSlice(keys, encodeKey)}, nil
}

// CreateAPIKey implements POST /api-keys.
func (h *Handler) CreateAPIKey(ctx context.Context, request api.CreateAPIKeyRequestObject) (api.CreateAPIKeyResponseObject, error) {
	key, secret, err := h.service.CreateKey(ctx, httpapi.GetCompanyID(ctx), request.Body.Name)
	if err != nil {
		return nil, err
	}
	return api.CreateAPIKey200JSONResponse{Key: encodeKey(key), Secret: secret}, nil
}

// RevokeAPIKey implements DELETE /api-keys/{id}.
func (h *Handler) RevokeAPIKey(ctx context.Context, request api.RevokeAPIKeyRequestObject) (api.RevokeAPIKeyResponseObject, error) {
	if err := h.service.RevokeKey(ctx, httpapi.GetCompanyID(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.RevokeAPIKey204Response{}, nil
}

func encodeKey(key APIKey) api.APIKey {
	return api.APIKey{ID: key.ID, Name: key.Name, SecretSuffix: key.SecretSuffix, CreatedAt: key.CreatedAt, LastUsedAt: key.LastUsedAt}
}
