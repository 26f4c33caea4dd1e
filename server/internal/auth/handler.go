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
	if err := h.service.RevokeSession(ctx, identity, identity.SessionID); err != nil {
		return nil, err
	}
	return api.RevokeCurrentSession204Response{}, nil
}

// ListSessions implements GET /sessions.
func (h *Handler) ListSessions(ctx context.Context, _ api.ListSessionsRequestObject) (api.ListSessionsResponseObject, error) {
	identity := httpapi.GetIdentity(ctx)
	sessions, err := h.service.ListSessions(ctx, identity)
	if err != nil {
		return nil, err
	}
	items := make([]api.DeviceSession, len(sessions))
	for index, session := range sessions {
		items[index] = api.DeviceSession{
			ID:         session.ID,
			DeviceName: session.DeviceName,
			CreatedAt:  session.CreatedAt,
			LastUsedAt: session.LastUsedAt,
			IsCurrent:  session.ID == identity.SessionID,
		}
	}
	return api.ListSessions200JSONResponse{Items: items}, nil
}

// RevokeSession implements DELETE /sessions/{id}.
func (h *Handler) RevokeSession(ctx context.Context, request api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	if err := h.service.RevokeSession(ctx, httpapi.GetIdentity(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.RevokeSession204Response{}, nil
}
