package masterdata

import (
	"cmp"
	"context"
	"fmt"
	"mime/multipart"
	"strconv"

	"corbel/server/api"
	"corbel/server/internal/apperror"
	"corbel/server/internal/httpapi"
)

// Handler serves the CSV routes under /imports and /exports.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service.
func NewHandler(service *Service) *Handler { return &Handler{service: service} }

// ImportContacts implements POST /imports/contacts.
func (h *Handler) ImportContacts(ctx context.Context, request api.ImportContactsRequestObject) (api.ImportContactsResponseObject, error) {
	importRequest, err := decodeImportRequest(request.Body)
	if err != nil {
		return nil, err
	}
	report, err := h.service.ImportContacts(ctx, httpapi.GetCompanyID(ctx), importRequest)
	return api.ImportContacts200JSONResponse(report), err
}

// ImportProducts implements POST /imports/products.
func (h *Handler) ImportProducts(ctx context.Context, request api.ImportProductsRequestObject) (api.ImportProductsResponseObject, error) {
	importRequest, err := decodeImportRequest(request.Body)
	if err != nil {
		return nil, err
	}
	report, err := h.service.ImportProducts(ctx, httpapi.GetCompanyID(ctx), importRequest)
	return api.ImportProducts200JSONResponse(report), err
}

// ExportContacts implements GET /exports/contacts.
func (h *Handler) ExportContacts(ctx context.Context, _ api.ExportContactsRequestObject) (api.ExportContactsResponseObject, error) {
	content, err := h.service.ExportContacts(ctx, httpapi.GetCompanyID(ctx))
	return api.ExportContacts200TextCsvResponse{Body: content}, err
}

// ExportProducts implements GET /exports/products.
func (h *Handler) ExportProducts(ctx context.Context, _ api.ExportProductsRequestObject) (api.ExportProductsResponseObject, error) {
	content, err := h.service.ExportProducts(ctx, httpapi.GetCompanyID(ctx))
	return api.ExportProducts200TextCsvResponse{Body: content}, err
}

func decodeImportRequest(form *multipart.Reader) (request ImportRequest, err error) {
	parts, err := httpapi.ReadFormParts(form)
	if err != nil {
		return request, err
	}
	if mapping := parts["mapping"]; len(mapping) > 0 {
		if err := httpapi.DecodeJSON(mapping, "ImportMapping", &request.Mapping); err != nil {
			return request, apperror.NewInvalidField("mapping", `The mapping must be a JSON array with an entry such as {"field": "name"} for each column.`)
		}
	}
	hasHeader, headerErr := decodeFlag(parts, "hasHeader", true)
	updateExisting, updateErr := decodeFlag(parts, "updateExisting", false)
	isDryRun, dryRunErr := decodeFlag(parts, "dryRun", false)
	request.Content, request.IsHeaderless, request.UpdateExisting, request.IsDryRun = parts["file"], !hasHeader, updateExisting, isDryRun
	return request, cmp.Or(headerErr, updateErr, dryRunErr)
}

func decodeFlag(parts map[string][]byte, name string, defaultValue bool) (bool, error) {
	if len(parts[name]) == 0 {
		return defaultValue, nil
	}
	value, err := strconv.ParseBool(string(parts[name]))
	if err != nil {
		return false, apperror.NewInvalidField(name, fmt.Sprintf("Set %s to true or false.", name))
	}
	return value, nil
}
