package document

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/apperror"
	"corbel/server/internal/balance"
	"corbel/server/internal/collection"
	"corbel/server/internal/design"
	"corbel/server/internal/doctype"
	"corbel/server/internal/drawing"
	"corbel/server/internal/httpapi"
)

// Handler serves /documents and /previews.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service and adds documents and signatures to the change feed.
func NewHandler(service *Service) *Handler {
	service.RegisterFeed(func(document *Document) any { return EncodeDocument(document) })
	service.signatures.RegisterFeed(func(signature *Signature) any { return encodeSignature(signature) })
	return &Handler{service: service}
}

// ListDocuments implements GET /documents.
func (h *Handler) ListDocuments(ctx context.Context, request api.ListDocumentsRequestObject) (api.ListDocumentsResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor, Search: params.Search}
	query.Filter = collection.FilterByExample(&Document{
		Type:      doctype.Type(params.Type),
		Status:    balance.Status(params.Status),
		ContactID: params.ContactID,
	})
	page, err := h.service.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListDocuments200JSONResponse{Items: httpapi.ConvertSlice(page.Items, EncodeDocument), NextCursor: page.NextCursor}, nil
}

// GetDocument implements GET /documents/{id}.
func (h *Handler) GetDocument(ctx context.Context, request api.GetDocumentRequestObject) (api.GetDocumentResponseObject, error) {
	document, err := h.service.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetDocument200JSONResponse(EncodeDocument(document)), nil
}

// PutDocument implements PUT /documents/{id}.
func (h *Handler) PutDocument(ctx context.Context, request api.PutDocumentRequestObject) (api.PutDocumentResponseObject, error) {
	document, err := h.service.Put(ctx, httpapi.GetCompanyID(ctx), DecodeDocument(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutDocument200JSONResponse(EncodeDocument(document)), nil
}

// DeleteDocument implements DELETE /documents/{id}.
func (h *Handler) DeleteDocument(ctx context.Context, request api.DeleteDocumentRequestObject) (api.DeleteDocumentResponseObject, error) {
	if err := h.service.Delete(ctx, httpapi.GetCompanyID(ctx), request.ID, request.Params.Version); err != nil {
		return nil, err
	}
	return api.DeleteDocument204Response{}, nil
}

// ArchiveDocument implements POST /documents/{id}/archive.
func (h *Handler) ArchiveDocument(ctx context.Context, request api.ArchiveDocumentRequestObject) (api.ArchiveDocumentResponseObject, error) {
	document, err := h.service.SetArchived(ctx, httpapi.GetCompanyID(ctx), request.ID, true)
	if err != nil {
		return nil, err
	}
	return api.ArchiveDocument200JSONResponse(EncodeDocument(document)), nil
}

// RestoreDocument implements POST /documents/{id}/restore.
func (h *Handler) RestoreDocument(ctx context.Context, request api.RestoreDocumentRequestObject) (api.RestoreDocumentResponseObject, error) {
	document, err := h.service.SetArchived(ctx, httpapi.GetCompanyID(ctx), request.ID, false)
	if err != nil {
		return nil, err
	}
	return api.RestoreDocument200JSONResponse(EncodeDocument(document)), nil
}

// AcceptOffer implements POST /documents/{id}/accept.
func (h *Handler) AcceptOffer(ctx context.Context, request api.AcceptOfferRequestObject) (api.AcceptOfferResponseObject, error) {
	offer, err := h.service.SetDecision(ctx, httpapi.GetCompanyID(ctx), request.ID, DecisionAccepted)
	if err != nil {
		return nil, err
	}
	return api.AcceptOffer200JSONResponse(EncodeDocument(offer)), nil
}

// DeclineOffer implements POST /documents/{id}/decline.
func (h *Handler) DeclineOffer(ctx context.Context, request api.DeclineOfferRequestObject) (api.DeclineOfferResponseObject, error) {
	offer, err := h.service.SetDecision(ctx, httpapi.GetCompanyID(ctx), request.ID, DecisionDeclined)
	if err != nil {
		return nil, err
	}
	return api.DeclineOffer200JSONResponse(EncodeDocument(offer)), nil
}

// ReopenOffer implements POST /documents/{id}/reopen.
func (h *Handler) ReopenOffer(ctx context.Context, request api.ReopenOfferRequestObject) (api.ReopenOfferResponseObject, error) {
	offer, err := h.service.SetDecision(ctx, httpapi.GetCompanyID(ctx), request.ID, DecisionNone)
	if err != nil {
		return nil, err
	}
	return api.ReopenOffer200JSONResponse(EncodeDocument(offer)), nil
}

// FinalizeDocument implements POST /documents/{id}/finalize.
func (h *Handler) FinalizeDocument(ctx context.Context, request api.FinalizeDocumentRequestObject) (api.FinalizeDocumentResponseObject, error) {
	confirmation := Confirmation{Version: request.Body.Version, GrossTotal: request.Body.ExpectedGrossTotal}
	document, err := h.service.Finalize(ctx, httpapi.GetCompanyID(ctx), request.ID, confirmation)
	if err != nil {
		return nil, err
	}
	return api.FinalizeDocument200JSONResponse(EncodeDocument(document)), nil
}

// GetDocumentPdf implements GET /documents/{id}/pdf.
func (h *Handler) GetDocumentPdf(ctx context.Context, request api.GetDocumentPdfRequestObject) (api.GetDocumentPdfResponseObject, error) {
	pdf, err := h.service.GetPDF(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetDocumentPdf200ApplicationPdfResponse{
		Body:          bytes.NewReader(pdf.Content),
		ContentLength: int64(len(pdf.Content)),
		Headers:       api.GetDocumentPdf200ResponseHeaders{ContentDisposition: pdf.formatDisposition()},
	}, nil
}

// SendDocument implements POST /documents/{id}/send.
func (h *Handler) SendDocument(ctx context.Context, request api.SendDocumentRequestObject) (api.SendDocumentResponseObject, error) {
	body := request.Body
	options := SendOptions{Recipients: body.Recipients, Subject: body.Subject, Message: body.Message, SignatureID: body.SignatureID}
	if err := h.service.Send(ctx, httpapi.GetCompanyID(ctx), request.ID, options); err != nil {
		return nil, err
	}
	return api.SendDocument202Response{}, nil
}

// GetDocumentMailText implements GET /documents/{id}/mail-text.
func (h *Handler) GetDocumentMailText(ctx context.Context, request api.GetDocumentMailTextRequestObject) (api.GetDocumentMailTextResponseObject, error) {
	text, err := h.service.GetMailText(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetDocumentMailText200JSONResponse{Subject: text.Subject, Message: text.Message}, nil
}

// CreatePreview implements POST /previews.
func (h *Handler) CreatePreview(ctx context.Context, request api.CreatePreviewRequestObject) (api.CreatePreviewResponseObject, error) {
	preview, err := h.buildPreview(ctx, httpapi.GetCompanyID(ctx), request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreatePreview200JSONResponse(preview), nil
}

func (h *Handler) buildPreview(ctx context.Context, companyID uuid.UUID, body *api.PreviewRequest) (drawing.Result, error) {
	overrides := design.Template{PageSize: body.PageSize, Header: body.Header, Blocks: body.Blocks, Footer: body.Footer}
	switch {
	case body.DocumentID != nil:
		return h.service.PreviewStored(ctx, companyID, *body.DocumentID, overrides)
	case body.Document != nil:
		draft := DecodeDocument(uuid.Nil, body.Document)
		draft.CompanyID = companyID
		return h.service.PreviewDocument(ctx, draft, overrides)
	case body.DocType != "":
		return h.service.PreviewSample(ctx, companyID, body.DocType, overrides)
	default:
		return drawing.Result{}, apperror.NewInvalidField("documentId", "Choose a document to preview.")
	}
}
