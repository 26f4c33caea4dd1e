package document

import (
	"bytes"
	"context"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// CreateSignature implements POST /documents/{id}/signatures.
func (h *Handler) CreateSignature(ctx context.Context, request api.CreateSignatureRequestObject) (api.CreateSignatureResponseObject, error) {
	signature, err := h.service.AddSignature(ctx, httpapi.GetCompanyID(ctx), &Signature{
		Base:       collection.Base{ID: request.Body.ID},
		DocumentID: request.ID,
		SignerName: request.Body.SignerName,
		SignedAt:   request.Body.SignedAt,
		Strokes:    request.Body.Strokes,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateSignature200JSONResponse(encodeSignature(signature)), nil
}

// GetSignedPdf implements GET /documents/{id}/signatures/{signatureId}/pdf.
func (h *Handler) GetSignedPdf(ctx context.Context, request api.GetSignedPdfRequestObject) (api.GetSignedPdfResponseObject, error) {
	pdf, err := h.service.GetSignedPDF(ctx, httpapi.GetCompanyID(ctx), request.ID, request.SignatureID)
	if err != nil {
		return nil, err
	}
	return api.GetSignedPdf200ApplicationPdfResponse{
		Body:          bytes.NewReader(pdf.Content),
		ContentLength: int64(len(pdf.Content)),
		Headers:       api.GetSignedPdf200ResponseHeaders{ContentDisposition: pdf.formatDisposition()},
	}, nil
}

// GetSignedPreview implements GET /documents/{id}/signatures/{signatureId}/preview.
func (h *Handler) GetSignedPreview(ctx context.Context, request api.GetSignedPreviewRequestObject) (api.GetSignedPreviewResponseObject, error) {
	preview, err := h.service.PreviewSignedCopy(ctx, httpapi.GetCompanyID(ctx), request.ID, request.SignatureID)
	if err != nil {
		return nil, err
	}
	return api.GetSignedPreview200JSONResponse(preview), nil
}

func encodeSignature(signature *Signature) api.Signature {
	return api.Signature{
		ID:         signature.ID,
		Version:    signature.Version,
		CreatedAt:  signature.CreatedAt,
		UpdatedAt:  signature.UpdatedAt,
		DocumentID: signature.DocumentID,
		SignerName: signature.SignerName,
		SignedAt:   signature.SignedAt,
		Strokes:    signature.Strokes,
	}
}
