package masterdata

import (
	"strings"

	"corbel/server/internal/catalog"
	"corbel/server/internal/collection"
	"corbel/server/internal/contact"
)

// resolveReferences sets the revenue account and the supplier, which it creates if necessary.
func (p *productImport) resolveReferences(product *productRow) error {
	if product.accountNumber != "" {
		accountID, isFound := p.accountIDByNumber[normalizeName(product.accountNumber)]
		if !isFound {
			return newRowError("You have no revenue account with the number “%s”.", truncateText(product.accountNumber))
		}
		product.RevenueAccountID = &accountID
	}
	isSupplierUnchanged := product.SupplierID != nil && p.contactNameByID[*product.SupplierID] == product.supplierName
	if product.supplierName == "" || isSupplierUnchanged {
		return nil
	}
	nameKey := normalizeName(product.supplierName)
	supplierID, isFound := p.contactIDByName[nameKey]
	if !isFound {
		supplierID = newRecordID()
		p.contactIDByName[nameKey] = supplierID
		p.report.CreatedSupplierCount++
		p.pendingSuppliers = append(p.pendingSuppliers, &contact.Contact{
			Base: collection.Base{ID: supplierID}, Name: product.supplierName, Roles: []contact.Role{contact.RoleSupplier},
		})
	}
	product.SupplierID = &supplierID
	return nil
}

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
	p.recordSuccess(bundle.buildPreview())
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
			return newRowError("The component “%s” isn't in your catalog, and this file doesn't add it.", truncateText(item.number))
		}
		bundle.BundleItems = append(bundle.BundleItems, catalog.BundleItem{ProductID: productID, QtyPerUnit: item.qtyPerUnit})
	}
	return bundle.Validate()
}
