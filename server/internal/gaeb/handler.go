package gaeb

import (
	"bytes"
	"context"
	"mime"

	"corbel/server/api"
	"corbel/server/internal/httpapi"
)

// Handler serves /imports/gaeb and /documents/{id}/gaeb.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service.
func NewHandler(service *Service) *Handler { return &Handler{service: service} }

// ImportTender implements POST /imports/gaeb.
func (h *Handler) ImportTender(ctx context.Context, request api.ImportTenderRequestObject) (api.ImportTenderResponseObject, error) {
	parts, err := httpapi.ReadFormParts(request.Body)
	if err != nil {
		return nil, err
	}
	report, err := h.service.ImportTender(ctx, httpapi.GetCompanyID(ctx), parts["file"])
	if err != nil {
		return nil, err
	}
	return api.ImportTender200JSONResponse{
		DocumentID: report.DocumentID,
		Subject:    report.Subject,
		ItemCount:  report.ItemCount,
		GroupCount: report.GroupCount,
		Notices:    encodeNotices(report.Notices),
	}, nil
}

// ExportBid implements GET /documents/{id}/gaeb.
func (h *Handler) ExportBid(ctx context.Context, request api.ExportBidRequestObject) (api.ExportBidResponseObject, error) {
	bid, err := h.service.ExportBid(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	disposition := mime.FormatMediaType("attachment", map[string]string{"filename": bid.FileName})
	return api.ExportBid200ApplicationXMLResponse{
		Body:          bytes.NewReader(bid.Content),
		ContentLength: int64(len(bid.Content)),
		Headers:       api.ExportBid200ResponseHeaders{ContentDisposition: disposition},
	}, nil
}

// ListBidNotices implements GET /documents/{id}/gaeb/notices.
func (h *Handler) ListBidNotices(ctx context.Context, request api.ListBidNoticesRequestObject) (api.ListBidNoticesResponseObject, error) {
	bid, err := h.service.ExportBid(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.ListBidNotices200JSONResponse{Items: encodeNotices(bid.Notices)}, nil
}

func encodeNotices(notices []Notice) []api.TenderNotice {
	return httpapi.ConvertSlice(notices, func(notice Notice) api.TenderNotice {
		return api.TenderNotice{Title: notice.Title, Message: notice.Message, ItemNumbers: httpapi.EnsureSlice(notice.ItemNumbers)}
	})
}
