package masterdata

import (
	"strings"

	"corbel/server/internal/catalog"
)

// importBundles saves the rows that have components, each after the bundles that it contains.
func (p *productImport) importBundles() error {
	unvisitedByNumber := map[string]parsedProduct{}
	for _, bundle := range p.pendingBundles {
		unvisitedByNumber[bundle.NumberKey] = bundle
		delete(p.importedIDByNumber, bundle.NumberKey)
	}
	var visitBundle func(numberKey string) error
	visitBundle = func(numberKey string) error {
		bundle, isUnvisited := unvisitedByNumber[numberKey]
		if !isUnvisited {
			return nil
		}
		delete(unvisitedByNumber, numberKey)
		for _, item := range bundle.components {
			if err := visitBundle(strings.ToLower(item.number)); err != nil {
				return err
			}
		}
		return p.recordFailure(bundle.rowNumber, p.importBundle(bundle))
	}
	for _, bundle := range p.pendingBundles {
		if err := visitBundle(bundle.NumberKey); err != nil {
			return err
		}
	}
	return nil
}

func (p *productImport) importBundle(bundle parsedProduct) error {
	hasNewItems, err := detectChange(&bundle.BundleItems, func() error { return p.resolveComponents(bundle.productRow) })
	if err != nil {
		return err
	}
	if !p.IsDryRun && (bundle.isChanged || hasNewItems) {
		if err := p.Products.PutIn(p.tx, bundle.Product); err != nil {
			return err
		}
	}
	p.importedIDByNumber[bundle.NumberKey] = bundle.ID
	p.recordProduct(bundle)
	return nil
}

func (p *productImport) resolveComponents(bundle *productRow) error {
	bundle.BundleItems = nil
	for _, item := range bundle.components {
		numberKey := strings.ToLower(item.number)
		productID, isFound := p.storedIDByNumber[numberKey]
		if !isFound {
			productID, isFound = p.importedIDByNumber[numberKey]
		}
		if !isFound {
			return newRowError("The component “%s” isn't in your catalog, and this file doesn't add it.", formatExcerpt(item.number))
		}
		bundle.BundleItems = append(bundle.BundleItems, catalog.BundleItem{ProductID: productID, QtyPerUnit: item.qtyPerUnit})
	}
	return bundle.Validate()
}
