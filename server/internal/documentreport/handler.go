// Package documentreport prints the bill of quantities and the bill of materials of a document.
package documentreport

import (
	"bytes"
	"context"
	"strings"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/document"
	"corbel/server/internal/fields"
	"corbel/server/internal/httpapi"
	"corbel/server/internal/locale"
	"corbel/server/internal/plaintext"
	"corbel/server/internal/printable"
	"corbel/server/internal/template"
)

// Handler serves the reports under /documents/{id}.
type Handler struct {
	feed      *changefeed.Feed
	documents *document.Service
	templates *template.Service
}

// NewHandler returns the handler.
func NewHandler(feed *changefeed.Feed, documents *document.Service, templates *template.Service) *Handler {
	return &Handler{feed: feed, documents: documents, templates: templates}
}

// GetBillOfQuantities implements GET /documents/{id}/bill-of-quantities.
func (h *Handler) GetBillOfQuantities(ctx context.Context, request api.GetBillOfQuantitiesRequestObject) (api.GetBillOfQuantitiesResponseObject, error) {
	content, err := h.renderReport(ctx, request.ID, "billOfQuantities", func(b tableBuilder) []printable.Table {
		return []printable.Table{b.buildQuantityTable(request.Params.HasPrices && b.document.ShowsPrices())}
	})
	if err != nil {
		return nil, err
	}
	return api.GetBillOfQuantities200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

// PrintBillOfMaterials implements POST /documents/{id}/bill-of-materials.
func (h *Handler) PrintBillOfMaterials(ctx context.Context, request api.PrintBillOfMaterialsRequestObject) (api.PrintBillOfMaterialsResponseObject, error) {
	content, err := h.renderReport(ctx, request.ID, "billOfMaterials", func(b tableBuilder) []printable.Table {
		return b.buildMaterialTables(httpapi.ConvertSlice(request.Body.Rows, decodeMaterial))
	})
	if err != nil {
		return nil, err
	}
	return api.PrintBillOfMaterials200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

func (h *Handler) renderReport(ctx context.Context, id uuid.UUID, reportType string, buildTables func(tableBuilder) []printable.Table) ([]byte, error) {
	stored, err := h.documents.Get(ctx, httpapi.GetCompanyID(ctx), id)
	if err != nil {
		return nil, err
	}
	snapshot, err := h.documents.GetSnapshot(h.feed.DB(ctx), stored)
	if err != nil {
		return nil, err
	}
	data := &snapshot.Data
	language := locale.New(data.Company.Locale, data.Company.Currency)
	return h.templates.RenderReportPDF(ctx, stored.CompanyID, printable.Report{
		Type:     reportType,
		Subtitle: formatSubtitle(data, language),
		EndDate:  data.Date,
		Tables:   buildTables(tableBuilder{Locale: language, document: data}),
	})
}

func formatSubtitle(data *printable.Document, language locale.Locale) string {
	return plaintext.JoinDetails(strings.TrimSpace(fields.GetTitle(data.Type, language)+" "+data.Number), data.Subject, data.Site.Name)
}

func decodeMaterial(row api.MaterialRow) material {
	return material{
		productNumber: row.ProductNumber,
		name:          row.Name,
		supplierName:  row.SupplierName,
		neededQty:     printable.Quantity(row.NeededQty, row.NeededUnit),
		purchaseQty:   printable.Quantity(row.PurchaseQty, row.PurchaseUnit),
	}
}
