package document

import (
	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/doctype"
	"corbel/server/internal/httpapi"
	"corbel/server/internal/position"
	"corbel/server/internal/totals"
)

// DecodeDocument converts the document of a request.
func DecodeDocument(id uuid.UUID, input *api.DocumentInput) *Document {
	return &Document{
		Base:             collection.Base{ID: id, Version: input.Version},
		Type:             doctype.Type(input.Type),
		ContactID:        input.ContactID,
		SiteID:           input.SiteID,
		SourceDocID:      input.SourceDocID,
		TenderID:         input.TenderID,
		Date:             input.Date,
		DueDate:          input.DueDate,
		ServiceStartDate: input.ServiceStartDate,
		ServiceEndDate:   input.ServiceEndDate,
		Subject:          input.Subject,
		IntroText:        input.IntroText,
		ClosingText:      input.ClosingText,
		BuyerReference:   input.BuyerReference,
		Fault:            input.Fault,
		WorkDone:         input.WorkDone,
		IsCancellation:   input.IsCancellation,
		FixedPrice:       input.FixedPrice,
		TaxTreatment:     TaxTreatment(input.TaxTreatment),
		PriceMode:        totals.PriceMode(input.PriceMode),
		Positions:        httpapi.ConvertSlice(input.Positions, DecodePosition),
	}
}

// EncodeDocument returns the API representation of document.
func EncodeDocument(document *Document) api.Document {
	return api.Document{
		ID:               document.ID,
		Version:          document.Version,
		CreatedAt:        document.CreatedAt,
		UpdatedAt:        document.UpdatedAt,
		Type:             api.DocumentType(document.Type),
		ContactID:        document.ContactID,
		SiteID:           document.SiteID,
		SourceDocID:      document.SourceDocID,
		TenderID:         document.TenderID,
		Date:             document.Date,
		DueDate:          document.DueDate,
		ServiceStartDate: document.ServiceStartDate,
		ServiceEndDate:   document.ServiceEndDate,
		Subject:          document.Subject,
		IntroText:        document.IntroText,
		ClosingText:      document.ClosingText,
		BuyerReference:   document.BuyerReference,
		Fault:            document.Fault,
		WorkDone:         document.WorkDone,
		IsCancellation:   document.IsCancellation,
		FixedPrice:       document.FixedPrice,
		TaxTreatment:     api.TaxTreatment(document.TaxTreatment),
		PriceMode:        api.PriceMode(document.PriceMode),
		Positions:        encodePositions(document.Positions),
		Status:           api.DocumentStatus(document.Status),
		Number:           document.Number,
		OrderID:          document.OrderID,
		IsOpening:        document.IsOpening,
		TimeEntryIds:     append([]uuid.UUID{}, document.TimeEntryIDs...),
		ItemCount:        document.ItemCount,
		AdjustmentNet:    document.AdjustmentNet,
		VatBreakdown:     httpapi.ConvertSlice(document.VatBreakdown, encodeVatAmount),
		Deductions:       httpapi.ConvertSlice(document.Deductions, encodeDeduction),
		NetTotal:         document.NetTotal,
		VatTotal:         document.VatTotal,
		GrossTotal:       document.GrossTotal,
		PaidTotal:        document.PaidTotal,
		CreditedTotal:    document.CreditedTotal,
		WrittenOffTotal:  document.WrittenOffTotal,
		FeeTotal:         document.FeeTotal,
		Balance:          document.Balance,
		DunningLevel:     document.DunningLevel,
		FinalizedAt:      document.FinalizedAt,
		SentAt:           document.SentAt,
		AcceptedAt:       document.AcceptedAt,
		DeclinedAt:       document.DeclinedAt,
		SignedAt:         document.SignedAt,
		CancelledAt:      document.CancelledAt,
		ArchivedAt:       document.ArchivedAt,
		PdfURL:           buildPDFURL(document),
		Deliveries:       httpapi.ConvertSlice(document.Deliveries, encodeDelivery),
	}
}

func buildPDFURL(document *Document) *string {
	if !document.IsFinal() || document.IsOpening {
		return nil
	}
	return new("/documents/" + document.ID.String() + "/pdf")
}

// encodePositions keeps nil, so that a list item has no positions field instead of an empty one.
func encodePositions(positions []position.Position) []api.Position {
	if positions == nil {
		return nil
	}
	return httpapi.ConvertSlice(positions, EncodePosition)
}

func encodeVatAmount(amount totals.VatAmount) api.VatAmount {
	return api.VatAmount{VatRate: amount.VatRate, Net: amount.Net, Vat: amount.Vat}
}

func encodeDeduction(deduction Deduction) api.Deduction {
	return api.Deduction{
		DocumentID:   deduction.DocumentID,
		Number:       deduction.Number,
		VatBreakdown: httpapi.ConvertSlice(deduction.VatBreakdown, encodeVatAmount),
	}
}

func encodeDelivery(delivery Delivery) api.Delivery {
	return api.Delivery{
		ID:             delivery.ID,
		Recipients:     delivery.Recipients,
		Status:         api.DeliveryStatus(delivery.Status),
		FailureMessage: delivery.FailureMessage,
		QueuedAt:       delivery.QueuedAt,
		CompletedAt:    delivery.CompletedAt,
	}
}

// DecodePosition converts a position of a request and drops its computed fields.
func DecodePosition(input api.Position) position.Position {
	return position.Position{
		ID:               input.ID,
		ParentID:         input.ParentID,
		Sort:             input.Sort,
		Kind:             position.Kind(input.Kind),
		ItemNumber:       input.ItemNumber,
		SourcePositionID: input.SourcePositionID,
		Text:             input.Text,
		Description:      input.Description,
		ProductID:        input.ProductID,
		ProductNumber:    input.ProductNumber,
		Qty:              input.Qty,
		Unit:             input.Unit,
		UnitPrice:        input.UnitPrice,
		DiscountPct:      input.DiscountPct,
		VatRate:          input.VatRate,
		IsOptional:       input.IsOptional,
		IsPriceManual:    input.IsPriceManual,
		IsDiscountManual: input.IsDiscountManual,
		UnitCost:         input.UnitCost,
		UnitLaborPrice:   input.UnitLaborPrice,
		ProductKind:      string(input.ProductKind),
		Components:       httpapi.ConvertSlice(input.Components, decodeComponent),
		TimeEntryIDs:     input.TimeEntryIds,
	}
}

// EncodePosition returns the API representation of row.
func EncodePosition(row position.Position) api.Position {
	return api.Position{
		ID:               row.ID,
		ParentID:         row.ParentID,
		Sort:             row.Sort,
		Kind:             api.PositionKind(row.Kind),
		ItemNumber:       row.ItemNumber,
		SourcePositionID: row.SourcePositionID,
		Text:             row.Text,
		Description:      row.Description,
		ProductID:        row.ProductID,
		ProductNumber:    row.ProductNumber,
		Qty:              row.Qty,
		Unit:             row.Unit,
		UnitPrice:        row.UnitPrice,
		DiscountPct:      row.DiscountPct,
		VatRate:          row.VatRate,
		IsOptional:       row.IsOptional,
		IsPriceManual:    row.IsPriceManual,
		IsDiscountManual: row.IsDiscountManual,
		UnitCost:         row.UnitCost,
		UnitLaborPrice:   row.UnitLaborPrice,
		ProductKind:      api.ProductKind(row.ProductKind),
		Components:       httpapi.ConvertSlice(row.Components, encodeComponent),
		TimeEntryIds:     row.TimeEntryIDs,
		LineNet:          row.LineNet,
	}
}

func decodeComponent(input api.PositionComponent) position.Component {
	return position.Component{
		ProductID:     input.ProductID,
		ProductNumber: input.ProductNumber,
		Name:          input.Name,
		Unit:          input.Unit,
		QtyPerUnit:    input.QtyPerUnit,
		UnitPrice:     input.UnitPrice,
		UnitCost:      input.UnitCost,
		ProductKind:   string(input.ProductKind),
	}
}

func encodeComponent(component position.Component) api.PositionComponent {
	return api.PositionComponent{
		ProductID:     component.ProductID,
		ProductNumber: component.ProductNumber,
		Name:          component.Name,
		Unit:          component.Unit,
		QtyPerUnit:    component.QtyPerUnit,
		UnitPrice:     component.UnitPrice,
		UnitCost:      component.UnitCost,
		ProductKind:   api.ProductKind(component.ProductKind),
	}
}
