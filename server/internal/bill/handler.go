package bill

import (
	"context"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// Handler serves /bills.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service and adds bills to the change feed.
func NewHandler(service *Service) *Handler {
	service.RegisterFeed(func(bill *Bill) any { return encodeBill(bill) })
	return &Handler{service: service}
}

// ListBills implements GET /bills.
func (h *Handler) ListBills(ctx context.Context, request api.ListBillsRequestObject) (api.ListBillsResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor, Search: params.Search}
	query.Filter = collection.FilterByExample(&Bill{SiteID: params.SiteID, PurchaseOrderID: params.PurchaseOrderID})
	page, err := h.service.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListBills200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeBill), NextCursor: page.NextCursor}, nil
}

// GetBill implements GET /bills/{id}.
func (h *Handler) GetBill(ctx context.Context, request api.GetBillRequestObject) (api.GetBillResponseObject, error) {
	bill, err := h.service.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetBill200JSONResponse(encodeBill(bill)), nil
}

// PutBill implements PUT /bills/{id}.
func (h *Handler) PutBill(ctx context.Context, request api.PutBillRequestObject) (api.PutBillResponseObject, error) {
	bill, err := h.service.Put(ctx, httpapi.GetCompanyID(ctx), decodeBill(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutBill200JSONResponse(encodeBill(bill)), nil
}

// DeleteBill implements DELETE /bills/{id}.
func (h *Handler) DeleteBill(ctx context.Context, request api.DeleteBillRequestObject) (api.DeleteBillResponseObject, error) {
	if err := h.service.Delete(ctx, httpapi.GetCompanyID(ctx), request.ID, request.Params.Version); err != nil {
		return nil, err
	}
	return api.DeleteBill204Response{}, nil
}

func decodeBill(id uuid.UUID, input *api.BillInput) *Bill {
	return &Bill{
		Base:             collection.Base{ID: id, Version: input.Version},
		Date:             input.Date,
		DueDate:          input.DueDate,
		Description:      input.Description,
		Reference:        input.Reference,
		ContactID:        input.ContactID,
		SiteID:           input.SiteID,
		PurchaseOrderID:  input.PurchaseOrderID,
		IsReverseCharge:  input.IsReverseCharge,
		IsOpeningBalance: input.IsOpeningBalance,
		Lines:            httpapi.ConvertSlice(input.Lines, func(line api.BillLine) Line { return Line(line) }),
		Payments:         httpapi.ConvertSlice(input.Payments, decodePayment),
		ReceiptURLs:      input.ReceiptUrls,
	}
}

func encodeBill(bill *Bill) api.Bill {
	return api.Bill{
		ID:               bill.ID,
		Version:          bill.Version,
		CreatedAt:        bill.CreatedAt,
		UpdatedAt:        bill.UpdatedAt,
		Date:             bill.Date,
		DueDate:          bill.DueDate,
		Description:      bill.Description,
		Reference:        bill.Reference,
		ContactID:        bill.ContactID,
		SiteID:           bill.SiteID,
		PurchaseOrderID:  bill.PurchaseOrderID,
		IsReverseCharge:  bill.IsReverseCharge,
		IsOpeningBalance: bill.IsOpeningBalance,
		Lines:            httpapi.ConvertSlice(bill.Lines, func(line Line) api.BillLine { return api.BillLine(line) }),
		Payments:         httpapi.ConvertSlice(bill.Payments, encodePayment),
		ReceiptUrls:      httpapi.EnsureSlice(bill.ReceiptURLs),
		NetTotal:         bill.NetTotal,
		GrossTotal:       bill.GrossTotal,
		Balance:          bill.Balance,
	}
}

func decodePayment(payment api.BillPayment) Payment {
	return Payment{
		ID: payment.ID, Date: payment.Date, Amount: payment.Amount,
		Method: payment.Method, IsCashDiscount: payment.IsCashDiscount, Note: payment.Note,
	}
}

func encodePayment(payment Payment) api.BillPayment {
	return api.BillPayment{
		ID: payment.ID, Date: payment.Date, Amount: payment.Amount,
		Method: payment.Method, IsCashDiscount: payment.IsCashDiscount, Note: payment.Note,
	}
}
