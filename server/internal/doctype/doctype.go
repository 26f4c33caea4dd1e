// Package doctype defines the document types and the conversions between them.
package doctype

import "slices"

// Type is the type of a document.
type Type string

// The document types.
const (
	Inquiry        Type = "inquiry"
	Offer          Type = "offer"
	Order          Type = "order"
	PurchaseOrder  Type = "purchaseOrder"
	DeliveryNote   Type = "deliveryNote"
	Invoice        Type = "invoice"
	PartialInvoice Type = "partialInvoice"
	FinalInvoice   Type = "finalInvoice"
	CreditNote     Type = "creditNote"
	HourlyReport   Type = "hourlyReport"
	RepairOrder    Type = "repairOrder"
	Reminder       Type = "reminder"
)

var conversionTargets = map[Type][]Type{
	Inquiry:        {Offer, PurchaseOrder},
	Offer:          {Order, Invoice},
	Order:          {DeliveryNote, PurchaseOrder, PartialInvoice, FinalInvoice, Invoice},
	PurchaseOrder:  {DeliveryNote},
	DeliveryNote:   {Invoice},
	HourlyReport:   {Invoice},
	RepairOrder:    {Invoice},
	Invoice:        {CreditNote},
	PartialInvoice: {CreditNote},
	FinalInvoice:   {CreditNote},
}

// IsInvoice reports whether a final document of this type posts a receivable.
func (t Type) IsInvoice() bool {
	return t == Invoice || t == PartialInvoice || t == FinalInvoice
}

// CanConvertTo reports whether a document of this type may be the source of a target document.
func (t Type) CanConvertTo(target Type) bool {
	return slices.Contains(conversionTargets[t], target)
}

// IsSignable reports whether a customer can sign a final document of this type.
func (t Type) IsSignable() bool {
	return t == Offer || t == HourlyReport || t == DeliveryNote || t == RepairOrder
}
