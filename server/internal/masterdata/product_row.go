package masterdata

import (
	"cmp"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"corbel/server/internal/catalog"
	"corbel/server/internal/collection"
	"corbel/server/internal/contact"
	"corbel/server/internal/csvtable"
)

func (p *productImport) parseProduct(row csvtable.Row, product *productRow) error {
	if err := p.parseRow(row, product); err != nil {
		return err
	}
	if !product.priceQuantity.IsZero() {
		if product.priceQuantity.IntPart() < 1 {
			return newRowError("A price must be for one unit or more.")
		}
		p.convertToUnitPrices(row, product)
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

// convertToUnitPrices divides the prices that row states by its price quantity.
func (p *productImport) convertToUnitPrices(row csvtable.Row, product *productRow) {
	for fieldKey, price := range map[string]*decimal.Decimal{"sellPrice": &product.SellPrice, "buyPrice": &product.BuyPrice} {
		if p.getCell(row, fieldKey) != "" {
			*price = price.DivRound(product.priceQuantity, maxDecimals)
		}
	}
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
