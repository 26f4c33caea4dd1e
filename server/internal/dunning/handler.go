package dunning

import (
	"context"

	"corbel/server/api"
	"corbel/server/internal/document"
	"corbel/server/internal/httpapi"
)

// Handler serves /documents/{id}/reminders.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service.
func NewHandler(service *Service) *Handler { return &Handler{service: service} }

// CreateReminder implements POST /documents/{id}/reminders.
func (h *Handler) CreateReminder(ctx context.Context, request api.CreateReminderRequestObject) (api.CreateReminderResponseObject, error) {
	reminder, err := h.service.CreateReminder(ctx, httpapi.GetCompanyID(ctx), Request{
		ReminderID:     request.Body.ID,
		InvoiceID:      request.ID,
		InvoiceVersion: request.Body.Version,
		Recipients:     request.Body.Recipients,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateReminder200JSONResponse(document.EncodeDocument(reminder)), nil
}
