package masterdata

import (
	"cmp"
	"strings"
	"unicode/utf8"

	"corbel/server/internal/catalog"
	"corbel/server/internal/collection"
	"corbel/server/internal/contact"
	"corbel/server/internal/csvtable"
)

func (p *productImport) parseProduct(row csvtable.Row, product *productRow) error {
	if err := p.parseRow(row, product); err != nil {
		return err
	}
	if err := p.resolvePrices(row, product); err != nil {
		return err
	}
	// Price lists often call the name "Description". An update must not rename a product by it.
	if product.Name == "" && findColumn(p.columns, "name") == nil && utf8.RuneCountInString(product.Description) <= maxNameLength {
		product.Name, product.Description = product.Description, ""
	}
	if len(product.components) > 0 {
		product.Kind = cmp.Or(product.Kind, catalog.KindBundle)
	}
	product.ArchivedAt = resolveArchivedAt(product.isArchived, product.ArchivedAt, p.tx.Now)
	product.Normalize()
	if product.Name == "" {
		return errNameMissing
	}
	if err := product.Validate(); err != nil {
		return err
	}
	return p.resolveReferences(product)
}

// resolveReferences sets the revenue account and the supplier, which it creates if necessary.
func (p *productImport) resolveReferences(product *productRow) error {
	if product.accountNumber != "" {
		accountID, isFound := p.accountIDByNumber[normalizeName(product.accountNumber)]
		if !isFound {
			return newRowError("You have no revenue account with the number “%s”.", formatExcerpt(product.accountNumber))
		}
		product.RevenueAccountID = &accountID
	}
	product.supplierName = strings.TrimSpace(product.supplierName)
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
