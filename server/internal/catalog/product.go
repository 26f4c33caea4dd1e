// Package catalog holds products, services, labor rates and bundles.
package catalog

import (
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/collection"
)

// Kind is the kind of a product.
type Kind string

// The product kinds.
const (
	KindMaterial Kind = "material"
	KindService  Kind = "service"
	KindLabor    Kind = "labor"
	KindBundle   Kind = "bundle"
)

// Product is one catalog item.
type Product struct {
	collection.Base
	collection.ArchiveState
	Number string `gorm:"not null"`
	// NumberKey is Number in lower case, and unique among a company's products that are not deleted.
	NumberKey        string            `gorm:"not null"`
	Kind             Kind              `gorm:"not null"`
	Name             string            `gorm:"not null"`
	Description      string            `gorm:"not null"`
	TechData         map[string]string `gorm:"type:jsonb;serializer:json"`
	BuyPrice         decimal.Decimal   `gorm:"type:numeric;not null"`
	BuyUnit          string            `gorm:"not null"`
	SellPrice        decimal.Decimal   `gorm:"type:numeric;not null"`
	SellUnit         string            `gorm:"not null"`
	UnitFactor       decimal.Decimal   `gorm:"type:numeric;not null"`
	BuyMin           decimal.Decimal   `gorm:"type:numeric;not null"`
	BuyMultiple      decimal.Decimal   `gorm:"type:numeric;not null"`
	SellMin          decimal.Decimal   `gorm:"type:numeric;not null"`
	SellMultiple     decimal.Decimal   `gorm:"type:numeric;not null"`
	VatRate          *decimal.Decimal  `gorm:"type:numeric"`
	SupplierID       *uuid.UUID        `gorm:"type:uuid"`
	RevenueAccountID *uuid.UUID        `gorm:"type:uuid"`
	ImageURLs        []string          `gorm:"column:image_urls;type:jsonb;serializer:json"`
	DiscountTiers    []DiscountTier    `gorm:"type:jsonb;serializer:json"`
	BundleItems      []BundleItem      `gorm:"type:jsonb;serializer:json"`
}

// DiscountTier is the discount that applies from a quantity on.
type DiscountTier struct {
	MinQty  decimal.Decimal `json:"minQty"`
	Percent decimal.Decimal `json:"percent"`
}

// BundleItem is one component of a bundle.
type BundleItem struct {
	ProductID  uuid.UUID       `json:"productId"`
	QtyPerUnit decimal.Decimal `json:"qtyPerUnit"`
}

func (p *Product) listComponentIDs() []uuid.UUID {
	ids := make([]uuid.UUID, len(p.BundleItems))
	for index, item := range p.BundleItems {
		ids[index] = item.ProductID
	}
	return ids
}

func (p *Product) listSearchTerms() []string {
	terms := []string{p.Number, p.Name}
	for _, key := range slices.Sorted(maps.Keys(p.TechData)) {
		terms = append(terms, key, p.TechData[key])
	}
	return terms
}
