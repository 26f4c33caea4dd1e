// Package printable defines the values that templates print. The types know neither the database
// nor the API. Their JSON is stored in the snapshots of final documents, so a field may be added
// but never renamed.
package printable

import (
	"time"

	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/doctype"
)

// Address is a postal address. Country is an ISO 3166-1 alpha-2 code.
type Address struct {
	Street  string `json:"street,omitempty"`
	Zip     string `json:"zip,omitempty"`
	City    string `json:"city,omitempty"`
	Country string `json:"country,omitempty"`
}

// Company is the issuer. Locale and Currency select the language and the formats.
type Company struct {
	Name              string  `json:"name"`
	Tagline           string  `json:"tagline,omitempty"`
	OwnerName         string  `json:"ownerName,omitempty"`
	TaxID             string  `json:"taxId,omitempty"`
	Email             string  `json:"email,omitempty"`
	Phone             string  `json:"phone,omitempty"`
	Website           string  `json:"website,omitempty"`
	Address           Address `json:"address,omitzero"`
	BankName          string  `json:"bankName,omitempty"`
	IBAN              string  `json:"iban,omitempty"`
	BIC               string  `json:"bic,omitempty"`
	BankAccountNumber string  `json:"bankAccountNumber,omitempty"`
	BankCode          string  `json:"bankCode,omitempty"`
	LogoURL           string  `json:"logoUrl,omitempty"`
	Locale            string  `json:"locale"`
	Currency          string  `json:"currency"`
}

// Contact is the recipient.
type Contact struct {
	Name       string            `json:"name,omitempty"`
	PersonName string            `json:"personName,omitempty"`
	TaxID      string            `json:"taxId,omitempty"`
	Email      string            `json:"email,omitempty"`
	Phone      string            `json:"phone,omitempty"`
	Address    Address           `json:"address,omitzero"`
	Attributes map[string]string `json:"attributes,omitempty"`
}

// Site is the construction site of a document.
type Site struct {
	Name    string  `json:"name,omitempty"`
	Address Address `json:"address,omitzero"`
}

// Position is one row of the position tree.
type Position struct {
	// Kind is title, lot, trade, item or text.
	Kind string `json:"kind"`
	// Depth is zero at the top level.
	Depth int `json:"depth,omitempty"`
	// ItemNumber, such as a GAEB item number, replaces the computed outline number.
	ItemNumber    string          `json:"itemNumber,omitempty"`
	ProductNumber string          `json:"productNumber,omitempty"`
	Text          string          `json:"text,omitempty"`
	Description   string          `json:"description,omitempty"`
	Qty           decimal.Decimal `json:"qty,omitzero"`
	Unit          string          `json:"unit,omitempty"`
	UnitPrice     decimal.Decimal `json:"unitPrice,omitzero"`
	DiscountPct   decimal.Decimal `json:"discountPct,omitzero"`
	VatRate       decimal.Decimal `json:"vatRate,omitzero"`
	// LineNet of a group is the sum of its children.
	LineNet    decimal.Decimal `json:"lineNet,omitzero"`
	IsOptional bool            `json:"isOptional,omitempty"`
}

// IsItem reports whether the position has a quantity and a price.
func (p *Position) IsItem() bool { return p.Kind == "item" }

// IsGroup reports whether the position is a title, lot or trade.
func (p *Position) IsGroup() bool { return !p.IsItem() && p.Kind != "text" }

// VatAmount is the net amount and the VAT of one rate.
type VatAmount struct {
	VatRate decimal.Decimal `json:"vatRate"`
	Net     decimal.Decimal `json:"net"`
	Vat     decimal.Decimal `json:"vat"`
}

// Deduction is an earlier invoice, less its credit notes, that a final invoice deducts.
type Deduction struct {
	Number string          `json:"number"`
	Date   civil.Date      `json:"date,omitzero"`
	Net    decimal.Decimal `json:"net"`
	Vat    decimal.Decimal `json:"vat"`
	// VatBreakdown divides Net and Vat by rate.
	VatBreakdown []VatAmount `json:"vatBreakdown,omitempty"`
	TaxTreatment string      `json:"taxTreatment,omitempty"`
	// Received is the gross amount paid on that invoice and includes ReceivedVat.
	Received    decimal.Decimal `json:"received,omitzero"`
	ReceivedVat decimal.Decimal `json:"receivedVat,omitzero"`
	Unpaid      decimal.Decimal `json:"unpaid,omitzero"`
}

// Payment is an amount received on a date.
type Payment struct {
	Date   civil.Date      `json:"date"`
	Amount decimal.Decimal `json:"amount"`
}

// Reminder is the statement of an overdue invoice. The new deadline is Document.DueDate.
type Reminder struct {
	Level          int             `json:"level"`
	InvoiceNumber  string          `json:"invoiceNumber"`
	InvoiceDate    civil.Date      `json:"invoiceDate,omitzero"`
	InvoiceDueDate civil.Date      `json:"invoiceDueDate,omitzero"`
	InvoiceGross   decimal.Decimal `json:"invoiceGross"`
	Payments       []Payment       `json:"payments,omitempty"`
	// CreditedTotal is the sum of credit notes and write-offs.
	CreditedTotal decimal.Decimal `json:"creditedTotal,omitzero"`
	EarlierFees   decimal.Decimal `json:"earlierFees,omitzero"`
	Fee           decimal.Decimal `json:"fee,omitzero"`
	Balance       decimal.Decimal `json:"balance"`
}

// TimeEntry is one span of work. Start and End have the form HH:mm.
type TimeEntry struct {
	Date     civil.Date `json:"date"`
	Start    string     `json:"start"`
	End      string     `json:"end"`
	BreakMin int        `json:"breakMin,omitempty"`
	Minutes  int        `json:"minutes"`
	Activity string     `json:"activity,omitempty"`
	Worker   string     `json:"worker,omitempty"`
}

// Signature is a customer's signature, as strokes or as an uploaded image.
type Signature struct {
	SignerName string `json:"signerName,omitempty"`
	// SignedAt prints in its own location, which should be the company's time zone.
	SignedAt time.Time `json:"signedAt"`
	// Strokes holds polylines of x, y points in any unit, with y growing downwards.
	Strokes  [][][2]float64 `json:"strokes,omitempty"`
	ImageURL string         `json:"imageUrl,omitempty"`
}

// Document holds every value that a document prints. Zero dates are not set.
type Document struct {
	// Type is a DocumentType of the API, such as finalInvoice.
	Type string `json:"type"`
	// Number is empty for a draft.
	Number           string     `json:"number,omitempty"`
	Date             civil.Date `json:"date,omitzero"`
	DueDate          civil.Date `json:"dueDate,omitzero"`
	ServiceStartDate civil.Date `json:"serviceStartDate,omitzero"`
	ServiceEndDate   civil.Date `json:"serviceEndDate,omitzero"`
	Subject          string     `json:"subject,omitempty"`
	IntroText        string     `json:"introText,omitempty"`
	ClosingText      string     `json:"closingText,omitempty"`
	BuyerReference   string     `json:"buyerReference,omitempty"`
	OrderNumber      string     `json:"orderNumber,omitempty"`
	// SourceNumber and SourceDate identify the source document, such as a credit note's invoice.
	SourceNumber string     `json:"sourceNumber,omitempty"`
	SourceDate   civil.Date `json:"sourceDate,omitzero"`

	Company Company `json:"company"`
	Contact Contact `json:"contact,omitzero"`
	Site    Site    `json:"site,omitzero"`

	// Positions are in print order: each group is followed by its descendants.
	Positions       []Position `json:"positions,omitempty"`
	ArePricesHidden bool       `json:"arePricesHidden,omitempty"`

	// TaxTreatment is standard, reverseCharge or exempt, and selects the tax note.
	TaxTreatment  string          `json:"taxTreatment,omitempty"`
	AdjustmentNet decimal.Decimal `json:"adjustmentNet,omitzero"`
	// VatBreakdown includes AdjustmentNet and does not subtract Deductions.
	VatBreakdown []VatAmount `json:"vatBreakdown,omitempty"`
	Deductions   []Deduction `json:"deductions,omitempty"`
	// NetTotal, VatTotal and GrossTotal are what remains after Deductions.
	NetTotal   decimal.Decimal `json:"netTotal"`
	VatTotal   decimal.Decimal `json:"vatTotal"`
	GrossTotal decimal.Decimal `json:"grossTotal"`
	// LaborNet and LaborVat are the labor share of the totals.
	LaborNet decimal.Decimal `json:"laborNet,omitzero"`
	LaborVat decimal.Decimal `json:"laborVat,omitzero"`
	// IsLaborIncomplete is set if a line may hold labor that LaborNet lacks.
	IsLaborIncomplete bool `json:"isLaborIncomplete,omitempty"`

	Fault       string      `json:"fault,omitempty"`
	WorkDone    string      `json:"workDone,omitempty"`
	TimeEntries []TimeEntry `json:"timeEntries,omitempty"`
	Reminder    Reminder    `json:"reminder,omitzero"`
	Signature   *Signature  `json:"signature,omitempty"`
}

// IsReminder reports whether the document is a reminder.
func (d *Document) IsReminder() bool { return doctype.Type(d.Type) == doctype.Reminder }

// IsCreditNote reports whether the document is a credit note.
func (d *Document) IsCreditNote() bool { return doctype.Type(d.Type) == doctype.CreditNote }

// AmountDue returns the amount that the document asks the recipient to pay.
func (d *Document) AmountDue() decimal.Decimal {
	if d.IsReminder() {
		return d.Reminder.Balance
	}
	return d.GrossTotal
}

// PaymentReference returns the invoice number that a transfer should quote.
func (d *Document) PaymentReference() string {
	if d.IsReminder() {
		return d.Reminder.InvoiceNumber
	}
	return d.Number
}

// RequestsPayment reports whether the document is an invoice of any type or a reminder.
func (d *Document) RequestsPayment() bool {
	return doctype.Type(d.Type).IsInvoice() || d.IsReminder()
}

// ShowsPrices reports whether tables, totals and charts print amounts.
func (d *Document) ShowsPrices() bool {
	return !d.ArePricesHidden && doctype.Type(d.Type) != doctype.DeliveryNote
}
