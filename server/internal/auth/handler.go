package auth

import (
	"context"

	"corbel/server/api"
	"corbel/server/internal/httpapi"
)

// Handler serves the /auth routes.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service.
func NewHandler(service *Service) *Handler { return &Handler{service: service} }

// RequestSignInCode implements POST /auth/request.
func (h *Handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	if err := h.service.RequestCode(ctx, request.Body.Email, httpapi.GetClientIP(ctx)); err != nil {
		return nil, err
	}
	return api.RequestSignInCode202Response{}, nil
}

// VerifySignInCode implements POST /auth/verify.
func (h *Handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	result, err := h.service.SignIn(ctx, request.Body.Email, request.Body.Code, request.Body.DeviceName)
	if err != nil {
		return nil, err
	}
	return api.VerifySignInCode200JSONResponse{Token: result.Token, IsNew: result.IsNew, CompanyID: result.CompanyID}, nil
}

// RevokeCurrentSession implements POST /auth/sign-out.
func (h *Handler) RevokeCurrentSession(ctx context.Context, _ api.RevokeCurrentSessionRequestObject) (api.RevokeCurrentSessionResponseObject, error) {
	identity := httpapi.GetIdentity(ctx)
	if err := h.service.RevokeSession(ctx, identity.CompanyID, identity.SessionID); err != nil {
		return nil, err
	}
	return api.RevokeCurrentSession204Response{}, nil
}
