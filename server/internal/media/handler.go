package media

import (
	"bytes"
	"context"
	"net/http"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/apperror"
	"corbel/server/internal/httpapi"
)

// Handler serves /media.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service.
func NewHandler(service *Service) *Handler { return &Handler{service: service} }

// UploadMedia implements POST /media.
func (h *Handler) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	parts, err := httpapi.ReadFormParts(request.Body)
	if err != nil {
		return nil, err
	}
	companyID := httpapi.GetCompanyID(ctx)
	id, err := chooseImageID(companyID, string(parts["id"]), request.Params.IdempotencyKey)
	if err != nil {
		return nil, apperror.NewInvalidField("id", "The ID must be a UUID.")
	}
	url, err := h.service.StoreImage(ctx, companyID, id, parts["file"])
	if err != nil {
		return nil, err
	}
	return api.UploadMedia200JSONResponse{URL: url}, nil
}

// GetMedia implements GET /media/{id}.
func (h *Handler) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	size := variantFull
	if request.Params.Size == api.MediaSizeThumbnail {
		size = variantThumbnail
	}
	content, err := h.service.readVariant(httpapi.GetCompanyID(ctx), request.ID, size)
	if err != nil {
		return nil, err
	}
	return api.GetMedia200ImageResponse{
		Body:          bytes.NewReader(content),
		ContentType:   http.DetectContentType(content),
		ContentLength: int64(len(content)),
	}, nil
}

// chooseImageID derives a missing ID from idempotencyKey, so that a replay finds the stored image.
func chooseImageID(companyID uuid.UUID, requestedID, idempotencyKey string) (uuid.UUID, error) {
	switch {
	case requestedID != "":
		return uuid.Parse(requestedID)
	case idempotencyKey != "":
		return uuid.NewSHA1(companyID, []byte(idempotencyKey)), nil
	default:
		return uuid.New(), nil
	}
}
