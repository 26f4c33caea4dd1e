// Package gaeb imports a GAEB DA XML request for bids (X83) as a draft offer, and exports that offer
// as a bid (X84).
package gaeb

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// Tender is what the bid must repeat of an X83. It outlives its offer, which an offline device may
// have copied. Its JSON columns are stored, so their tags must stay stable.
type Tender struct {
	CompanyID uuid.UUID `gorm:"type:uuid;primaryKey"`
	ID        uuid.UUID `gorm:"type:uuid;primaryKey"`
	// FormatVersion is the GAEB version of the bid, and a key of versionDates.
	FormatVersion string  `gorm:"not null"`
	ProjectName   string  `gorm:"not null"`
	Name          string  `gorm:"not null"`
	Levels        []Level `gorm:"type:json;serializer:json"`
	Root          Group   `gorm:"type:json;serializer:json"`
}

// Level is one level of the numbering scheme, a BoQBkdn element.
type Level struct {
	Type      string `json:"type"`
	Label     string `json:"label,omitzero"`
	Length    int    `json:"length"`
	IsNumeric bool   `json:"isNumeric,omitzero"`
	Alignment string `json:"alignment,omitzero"`
}

// Group is the bill of quantities or one of its categories. It has either groups or items.
type Group struct {
	// Number joins the Part of each ancestor and of the group.
	Number string   `json:"number,omitzero"`
	Part   string   `json:"part,omitzero"`
	Groups []*Group `json:"groups,omitempty"`
	Items  []*Item  `json:"items,omitempty"`
	// CancelledParts holds the numbers of cancelled items, which an added item must not take.
	CancelledParts []string `json:"cancelledParts,omitempty"`
}

// Item is an item that the client wants priced. Number matches it to a position.
type Item struct {
	Number     string          `json:"number"`
	Part       string          `json:"part"`
	Index      string          `json:"index,omitzero"`
	Qty        decimal.Decimal `json:"qty,omitzero"`
	IsQtyOpen  bool            `json:"isQtyOpen,omitzero"`
	IsOptional bool            `json:"isOptional,omitzero"`
	// IsMarked makes the item part of the base of an IdentAsMark markup.
	IsMarked bool `json:"isMarked,omitzero"`
	// BidderFields holds the labels of the text fields that the bidder fills in.
	BidderFields []string `json:"bidderFields,omitempty"`
	Markup       *Markup  `json:"markup,omitzero"`
	// isAdded marks an item that exists only in the bid.
	isAdded bool
}

// Markup selects the items on which a markup item is a percentage.
type Markup struct {
	Type       string            `json:"type"`
	References []MarkupReference `json:"references,omitempty"`
}

// MarkupReference is an item of a ListInSubQty markup. A nil Qty selects its whole quantity.
type MarkupReference struct {
	Number string           `json:"number"`
	Qty    *decimal.Decimal `json:"qty,omitempty"`
}

func joinNumber(prefix, part string) string {
	if prefix == "" || part == "" {
		return prefix + part
	}
	return prefix + "." + part
}
