package payment

import (
	"context"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/document"
	"corbel/server/internal/httpapi"
)

// Handler serves /payments, /write-offs and /opening-receivables.
type Handler struct {
	payments  *Service
	writeOffs *WriteOffs
	documents *document.Service
}

// NewHandler returns the handler and adds payments and write-offs to the change feed.
func NewHandler(payments *Service) *Handler {
	payments.RegisterFeed(func(payment *Payment) any { return encodePayment(payment) })
	payments.writeOffs.RegisterFeed(func(writeOff *WriteOff) any { return encodeWriteOff(writeOff) })
	return &Handler{payments: payments, writeOffs: payments.writeOffs, documents: payments.documents}
}

// ListPayments implements GET /payments.
func (h *Handler) ListPayments(ctx context.Context, request api.ListPaymentsRequestObject) (api.ListPaymentsResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor}
	query.Filter = collection.FilterByExample(&Payment{DocumentID: params.DocumentID})
	page, err := h.payments.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListPayments200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodePayment), NextCursor: page.NextCursor}, nil
}

// CreatePayment implements POST /payments.
func (h *Handler) CreatePayment(ctx context.Context, request api.CreatePaymentRequestObject) (api.CreatePaymentResponseObject, error) {
	payment, err := h.payments.Create(ctx, httpapi.GetCompanyID(ctx), decodePayment(request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreatePayment200JSONResponse(encodePayment(payment)), nil
}

// ReversePayment implements POST /payments/{id}/reverse.
func (h *Handler) ReversePayment(ctx context.Context, request api.ReversePaymentRequestObject) (api.ReversePaymentResponseObject, error) {
	payment, err := h.payments.Reverse(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ReversePayment200JSONResponse(encodePayment(payment)), nil
}

// ListWriteOffs implements GET /write-offs.
func (h *Handler) ListWriteOffs(ctx context.Context, request api.ListWriteOffsRequestObject) (api.ListWriteOffsResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor}
	query.Filter = collection.FilterByExample(&WriteOff{DocumentID: params.DocumentID})
	page, err := h.writeOffs.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListWriteOffs200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeWriteOff), NextCursor: page.NextCursor}, nil
}

// CreateWriteOff implements POST /write-offs.
func (h *Handler) CreateWriteOff(ctx context.Context, request api.CreateWriteOffRequestObject) (api.CreateWriteOffResponseObject, error) {
	writeOff, err := h.writeOffs.Create(ctx, httpapi.GetCompanyID(ctx), decodeWriteOff(request.Body), request.Body.Amount)
	if err != nil {
		return nil, err
	}
	return api.CreateWriteOff200JSONResponse(encodeWriteOff(writeOff)), nil
}

// ReverseWriteOff implements POST /write-offs/{id}/reverse.
func (h *Handler) ReverseWriteOff(ctx context.Context, request api.ReverseWriteOffRequestObject) (api.ReverseWriteOffResponseObject, error) {
	writeOff, err := h.writeOffs.Reverse(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ReverseWriteOff200JSONResponse(encodeWriteOff(writeOff)), nil
}

// CreateOpeningReceivable implements POST /opening-receivables.
func (h *Handler) CreateOpeningReceivable(ctx context.Context, request api.CreateOpeningReceivableRequestObject) (api.CreateOpeningReceivableResponseObject, error) {
	invoice, err := h.documents.CreateOpeningReceivable(ctx, httpapi.GetCompanyID(ctx), decodeOpeningReceivable(request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateOpeningReceivable200JSONResponse(document.EncodeDocument(invoice)), nil
}

// CancelOpeningReceivable implements POST /opening-receivables/{id}/cancel.
func (h *Handler) CancelOpeningReceivable(ctx context.Context, request api.CancelOpeningReceivableRequestObject) (api.CancelOpeningReceivableResponseObject, error) {
	invoice, err := h.documents.CancelOpeningReceivable(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.CancelOpeningReceivable200JSONResponse(document.EncodeDocument(invoice)), nil
}
