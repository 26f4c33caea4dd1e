package catalog

import (
	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

func decodeProduct(id uuid.UUID, input *api.ProductInput) *Product {
	return &Product{
		Base:             collection.Base{ID: id, Version: input.Version},
		Number:           input.Number,
		Kind:             Kind(input.Kind),
		Name:             input.Name,
		Description:      input.Description,
		BuyPrice:         input.BuyPrice,
		BuyUnit:          input.BuyUnit,
		SellPrice:        input.SellPrice,
		SellUnit:         input.SellUnit,
		UnitFactor:       input.UnitFactor,
		BuyMin:           input.BuyMin,
		BuyMultiple:      input.BuyMultiple,
		SellMin:          input.SellMin,
		SellMultiple:     input.SellMultiple,
		VatRate:          input.VatRate,
		SupplierID:       input.SupplierID,
		RevenueAccountID: input.RevenueAccountID,
		TechData:         input.TechData,
		ImageURLs:        input.ImageUrls,
		DiscountTiers:    httpapi.ConvertSlice(input.DiscountTiers, func(tier api.DiscountTier) DiscountTier { return DiscountTier(tier) }),
		BundleItems:      httpapi.ConvertSlice(input.BundleItems, func(item api.BundleItem) BundleItem { return BundleItem(item) }),
	}
}

func encodeProduct(product *Product) api.Product {
	return api.Product{
		ID:               product.ID,
		Version:          product.Version,
		CreatedAt:        product.CreatedAt,
		UpdatedAt:        product.UpdatedAt,
		ArchivedAt:       product.ArchivedAt,
		Number:           product.Number,
		Kind:             api.ProductKind(product.Kind),
		Name:             product.Name,
		Description:      product.Description,
		BuyPrice:         product.BuyPrice,
		BuyUnit:          product.BuyUnit,
		SellPrice:        product.SellPrice,
		SellUnit:         product.SellUnit,
		UnitFactor:       product.UnitFactor,
		BuyMin:           product.BuyMin,
		BuyMultiple:      product.BuyMultiple,
		SellMin:          product.SellMin,
		SellMultiple:     product.SellMultiple,
		VatRate:          product.VatRate,
		SupplierID:       product.SupplierID,
		RevenueAccountID: product.RevenueAccountID,
		TechData:         httpapi.EnsureMap(product.TechData),
		ImageUrls:        httpapi.EnsureSlice(product.ImageURLs),
		DiscountTiers:    httpapi.ConvertSlice(product.DiscountTiers, func(tier DiscountTier) api.DiscountTier { return api.DiscountTier(tier) }),
		BundleItems:      httpapi.ConvertSlice(product.BundleItems, func(item BundleItem) api.BundleItem { return api.BundleItem(item) }),
	}
}

func decodePriceList(id uuid.UUID, input *api.PriceListInput) *PriceList {
	return &PriceList{
		Base:       collection.Base{ID: id, Version: input.Version},
		Name:       input.Name,
		ContactIDs: input.ContactIds,
		Entries:    httpapi.ConvertSlice(input.Entries, func(entry api.PriceListEntry) PriceListEntry { return PriceListEntry(entry) }),
	}
}

func encodePriceList(list *PriceList) api.PriceList {
	return api.PriceList{
		ID:         list.ID,
		Version:    list.Version,
		CreatedAt:  list.CreatedAt,
		UpdatedAt:  list.UpdatedAt,
		Name:       list.Name,
		ContactIds: httpapi.EnsureSlice(list.ContactIDs),
		Entries:    httpapi.ConvertSlice(list.Entries, func(entry PriceListEntry) api.PriceListEntry { return api.PriceListEntry(entry) }),
	}
}
