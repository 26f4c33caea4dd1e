// Package position defines the rows of a document and the tree that they form.
package position

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// Kind is the kind of a position.
type Kind string

// The position kinds.
const (
	KindTitle Kind = "title"
	KindLot   Kind = "lot"
	KindTrade Kind = "trade"
	KindItem  Kind = "item"
	KindText  Kind = "text"
)

// IsGroup reports whether a position of this kind may have children.
func (k Kind) IsGroup() bool { return k == KindTitle || k == KindLot || k == KindTrade }

// Position is one row of a document. Its JSON form is stored, so the tags must stay stable.
type Position struct {
	ID               uuid.UUID       `json:"id"`
	ParentID         *uuid.UUID      `json:"parentId,omitzero"`
	Sort             int             `json:"sort,omitzero"`
	Kind             Kind            `json:"kind"`
	ItemNumber       string          `json:"itemNumber,omitzero"`
	SourcePositionID *uuid.UUID      `json:"sourcePositionId,omitzero"`
	Text             string          `json:"text,omitzero"`
	Description      string          `json:"description,omitzero"`
	ProductID        *uuid.UUID      `json:"productId,omitzero"`
	ProductNumber    string          `json:"productNumber,omitzero"`
	ProductKind      string          `json:"productKind,omitzero"`
	Qty              decimal.Decimal `json:"qty,omitzero"`
	Unit             string          `json:"unit,omitzero"`
	UnitPrice        decimal.Decimal `json:"unitPrice,omitzero"`
	DiscountPct      decimal.Decimal `json:"discountPct,omitzero"`
	IsOptional       bool            `json:"isOptional,omitzero"`
	IsPriceManual    bool            `json:"isPriceManual,omitzero"`
	IsDiscountManual bool            `json:"isDiscountManual,omitzero"`
	UnitCost         decimal.Decimal `json:"unitCost,omitzero"`
	UnitLaborPrice   decimal.Decimal `json:"unitLaborPrice,omitzero"`
	Components       []Component     `json:"components,omitempty"`
	TimeEntryIDs     []uuid.UUID     `json:"timeEntryIds,omitempty"`
	// VatRate is set on every item of a stored document. The omitzero option would drop a rate of 0%.
	VatRate *decimal.Decimal `json:"vatRate,omitempty"`
	// LineNet is computed. For a group it is the sum of its children that are not optional.
	LineNet decimal.Decimal `json:"lineNet,omitzero"`
}

// Component is a bundle component as it was when its position was added.
type Component struct {
	ProductID     uuid.UUID       `json:"productId"`
	ProductNumber string          `json:"productNumber,omitzero"`
	ProductKind   string          `json:"productKind,omitzero"`
	Name          string          `json:"name,omitzero"`
	Unit          string          `json:"unit,omitzero"`
	QtyPerUnit    decimal.Decimal `json:"qtyPerUnit"`
	UnitPrice     decimal.Decimal `json:"unitPrice,omitzero"`
	UnitCost      decimal.Decimal `json:"unitCost,omitzero"`
}

// IsCharged reports whether the position is an item that counts in the totals.
func (p *Position) IsCharged() bool { return p.Kind == KindItem && !p.IsOptional }
