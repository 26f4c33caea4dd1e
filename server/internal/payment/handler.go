package payment

import (
	"context"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// Handler serves /payments.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service and adds payments to the change feed.
func NewHandler(service *Service) *Handler {
	service.RegisterFeed(func(payment *Payment) any { return encodePayment(payment) })
	return &Handler{service: service}
}

// ListPayments implements GET /payments.
func (h *Handler) ListPayments(ctx context.Context, request api.ListPaymentsRequestObject) (api.ListPaymentsResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor}
	query.Filter = collection.FilterByExample(&Payment{DocumentID: params.DocumentID})
	page, err := h.service.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListPayments200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodePayment), NextCursor: page.NextCursor}, nil
}

// CreatePayment implements POST /payments.
func (h *Handler) CreatePayment(ctx context.Context, request api.CreatePaymentRequestObject) (api.CreatePaymentResponseObject, error) {
	payment, err := h.service.Create(ctx, httpapi.GetCompanyID(ctx), decodePayment(request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreatePayment200JSONResponse(encodePayment(payment)), nil
}

func decodePayment(input *api.PaymentInput) *Payment {
	return &Payment{
		Base:       collection.Base{ID: input.ID},
		DocumentID: input.DocumentID,
		Date:       input.Date,
		Amount:     input.Amount,
		Method:     Method(input.Method),
		Note:       input.Note,
	}
}

func encodePayment(payment *Payment) api.Payment {
	return api.Payment{
		ID:         payment.ID,
		Version:    payment.Version,
		CreatedAt:  payment.CreatedAt,
		UpdatedAt:  payment.UpdatedAt,
		DocumentID: payment.DocumentID,
		Date:       payment.Date,
		Amount:     payment.Amount,
		Note:       payment.Note,
		Method:     api.PaymentMethod(payment.Method),
	}
}
