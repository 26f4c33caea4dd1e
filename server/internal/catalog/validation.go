package catalog

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
)

// Normalize trims the product's text and fills in defaults.
func (p *Product) Normalize() {
	p.setNumber(strings.TrimSpace(p.Number))
	p.Name = strings.TrimSpace(p.Name)
	p.Kind = cmp.Or(p.Kind, KindMaterial)
	if p.UnitFactor.IsZero() {
		p.UnitFactor = decimal.NewFromInt(1)
	}
}

// Validate checks the rules of a normalized product that need no other record.
func (p *Product) Validate() error {
	if p.Name == "" {
		return apperror.NewInvalidField("name", "Enter a name.")
	}
	return cmp.Or(p.validateQuantities(), p.validateDiscountTiers(), p.validateBundleItems())
}

func (p *Product) setNumber(number string) {
	p.Number, p.NumberKey = number, strings.ToLower(number)
}

func (p *Product) validateQuantities() error {
	quantities := []struct {
		field string
		value decimal.Decimal
	}{
		{"unitFactor", p.UnitFactor},
		{"buyMin", p.BuyMin},
		{"buyMultiple", p.BuyMultiple},
		{"sellMin", p.SellMin},
		{"sellMultiple", p.SellMultiple},
	}
	for _, quantity := range quantities {
		if quantity.value.IsNegative() {
			return apperror.NewInvalidField(quantity.field, "This quantity can't be negative.")
		}
	}
	return nil
}

func (p *Product) validateDiscountTiers() error {
	for index, tier := range p.DiscountTiers {
		field := fmt.Sprintf("discountTiers.%d.minQty", index)
		if tier.MinQty.IsNegative() {
			return apperror.NewInvalidField(field, "This quantity can't be negative.")
		}
		if slices.ContainsFunc(p.DiscountTiers[:index], func(earlier DiscountTier) bool { return earlier.MinQty.Equal(tier.MinQty) }) {
			return apperror.NewInvalidField(field, "Another discount already starts at this quantity.")
		}
	}
	return nil
}

func (p *Product) validateBundleItems() error {
	if p.Kind != KindBundle && len(p.BundleItems) > 0 {
		return apperror.NewInvalidField("bundleItems", "Only a bundle can have components.")
	}
	for index, item := range p.BundleItems {
		if !item.QtyPerUnit.IsPositive() {
			return apperror.NewInvalidField(fmt.Sprintf("bundleItems.%d.qtyPerUnit", index), "Enter a quantity above zero.")
		}
	}
	return nil
}
