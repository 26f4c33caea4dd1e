package masterdata

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"corbel/server/api"
	"corbel/server/internal/catalog"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/company"
	"corbel/server/internal/contact"
	"corbel/server/internal/csvtable"
	"corbel/server/internal/database"
	"corbel/server/internal/plaintext"
)

// productImport is the state of one import of products.
type productImport struct {
	*importJob[*productRow]
	*Service
	tx    *changefeed.Tx
	owner *company.Company

	storedIDByNumber map[string]uuid.UUID
	// storedIDsByName matches the rows that have no number.
	storedIDsByName    map[string][]uuid.UUID
	importedIDByNumber map[string]uuid.UUID
	rowNumberByID      map[uuid.UUID]int
	contactIDByName    map[string]uuid.UUID
	contactNameByID    map[uuid.UUID]string
	accountIDByNumber  map[string]uuid.UUID
	numbers            *catalog.NumberSequence

	pendingSuppliers []*contact.Contact
	pendingProducts  []*catalog.Product
	pendingBundles   []parsedProduct
	// savePreviousBatch stores the suppliers and products of the batch that was parsed last.
	savePreviousBatch func() error
}

// parsedProduct is a valid row.
type parsedProduct struct {
	*productRow
	rowNumber int
	isUpdate  bool
	isChanged bool
}

// ImportProducts creates a product for each valid row, or updates the one with its number.
func (s *Service) ImportProducts(ctx context.Context, companyID uuid.UUID, request ImportRequest) (api.CsvImportReport, error) {
	job, err := newImportJob(request, buildProductSchema, refineProductSuggestion)
	if err != nil {
		return api.CsvImportReport{}, err
	}
	return runImport(ctx, s.Feed, companyID, job, func(tx *changefeed.Tx) error {
		return (&productImport{importJob: job, Service: s, tx: tx, savePreviousBatch: func() error { return nil }}).importRows()
	})
}

func (p *productImport) importRows() (err error) {
	if p.owner, err = p.Companies.Find(p.tx, p.tx.CompanyID); err != nil {
		return err
	}
	if err := p.loadIndexes(); err != nil {
		return err
	}
	batch := make([]csvtable.Row, 0, batchSize)
	for row := range p.table.IterateRows() {
		if batch = append(batch, row); len(batch) == batchSize || row.Number == p.table.LastRowNumber {
			if err := p.importBatch(batch); err != nil {
				return err
			}
			batch = batch[:0]
		}
	}
	if err := p.savePreviousBatch(); err != nil {
		return err
	}
	if !p.IsDryRun && p.report.UpdatedCount > 0 {
		if err := p.Products.RepriceBundles(p.tx); err != nil {
			return err
		}
	}
	return p.importBundles()
}

func (p *productImport) loadIndexes() error {
	references, err := p.loadProductReferences(p.tx.DB, p.tx.CompanyID)
	if err != nil {
		return err
	}
	p.storedIDByNumber = indexByLabel(references.productNumbers, strings.ToLower)
	p.contactIDByName, p.contactNameByID = indexByLabel(references.contactNames, normalizeName), indexByID(references.contactNames)
	p.accountIDByNumber = indexByLabel(references.accountNumbers, normalizeName)
	p.importedIDByNumber, p.rowNumberByID = map[string]uuid.UUID{}, map[uuid.UUID]int{}

	if p.numbers, err = catalog.LoadNumberSequence(p.tx); err != nil {
		return err
	}
	hasUnnumberedRow := false
	for row := range p.table.IterateRows() {
		number := strings.TrimSpace(p.getCell(row, "number"))
		p.numbers.ReserveNumber(number)
		hasUnnumberedRow = hasUnnumberedRow || number == ""
	}
	if hasUnnumberedRow {
		return p.loadNameIndex()
	}
	return nil
}

func (p *productImport) loadNameIndex() error {
	names, err := loadLabels(p.Products.Select(p.tx), "name")
	p.storedIDsByName = map[string][]uuid.UUID{}
	for _, name := range names {
		key := normalizeName(name.Label)
		p.storedIDsByName[key] = append(p.storedIDsByName[key], name.ID)
	}
	return err
}

func (p *productImport) getCell(row csvtable.Row, fieldKey string) string {
	if source := findColumn(p.columns, fieldKey); source != nil {
		return row.GetCell(source.index)
	}
	return ""
}

// findStoredIDs returns the products that existed before the import and match row.
func (p *productImport) findStoredIDs(row csvtable.Row) []uuid.UUID {
	number := strings.TrimSpace(p.getCell(row, "number"))
	if number == "" {
		return p.storedIDsByName[normalizeName(p.getCell(row, "name"))]
	}
	if id, isFound := p.storedIDByNumber[strings.ToLower(number)]; isFound {
		return []uuid.UUID{id}
	}
	return nil
}

func (p *productImport) loadStoredProducts(rows []csvtable.Row) (map[uuid.UUID]*catalog.Product, error) {
	var ids database.UUIDArray
	for _, row := range rows {
		if matches := p.findStoredIDs(row); p.UpdateExisting && len(matches) == 1 {
			ids = append(ids, matches[0])
		}
	}
	productByID := make(map[uuid.UUID]*catalog.Product, len(ids))
	if len(ids) == 0 {
		return productByID, nil
	}
	var products []*catalog.Product
	if err := p.Products.Select(p.tx).Where("id = ANY(?)", ids).Find(&products).Error; err != nil {
		return nil, fmt.Errorf("load %d products to update: %w", len(ids), err)
	}
	for _, product := range products {
		productByID[product.ID] = product
	}
	return productByID, nil
}

// importBatch parses rows while PostgreSQL stores the previous batch.
func (p *productImport) importBatch(rows []csvtable.Row) error {
	storedByID, err := p.loadStoredProducts(rows)
	if err != nil {
		return err
	}
	var previousSave errgroup.Group
	previousSave.Go(p.savePreviousBatch)
	return cmp.Or(p.parseBatch(rows, storedByID), previousSave.Wait())
}

// parseBatch must not query the database, whose connection is busy.
func (p *productImport) parseBatch(rows []csvtable.Row, storedByID map[uuid.UUID]*catalog.Product) error {
	p.pendingSuppliers, p.pendingProducts = nil, nil
	for _, row := range rows {
		if err := p.recordFailure(row.Number, p.importRow(row, storedByID)); err != nil {
			return err
		}
	}
	if p.IsDryRun {
		return nil
	}
	saveSuppliers, suppliersErr := p.Contacts.PrepareSaveAll(p.tx, p.pendingSuppliers)
	saveProducts, productsErr := p.Products.PrepareSaveAll(p.tx, p.pendingProducts)
	p.savePreviousBatch = func() error { return cmp.Or(saveSuppliers(), saveProducts()) }
	return cmp.Or(suppliersErr, productsErr)
}

func (p *productImport) importRow(row csvtable.Row, storedByID map[uuid.UUID]*catalog.Product) error {
	parsed, err := p.matchRow(row, storedByID)
	if err != nil {
		return err
	}
	if parsed.Number == "" {
		p.numbers.AssignNumber(parsed.Product)
	}
	// A cell shares the memory of its whole row, which the index must not retain.
	p.importedIDByNumber[strings.Clone(parsed.NumberKey)], p.rowNumberByID[parsed.ID] = parsed.ID, row.Number
	if len(parsed.components) > 0 {
		p.pendingBundles = append(p.pendingBundles, parsed)
		return nil
	}
	if parsed.isChanged {
		p.pendingProducts = append(p.pendingProducts, parsed.Product)
	}
	p.recordProduct(parsed)
	return nil
}

// matchRow parses row into a new product, or into a copy of the stored one that it matches.
func (p *productImport) matchRow(row csvtable.Row, storedByID map[uuid.UUID]*catalog.Product) (parsed parsedProduct, err error) {
	number, storedIDs := strings.TrimSpace(p.getCell(row, "number")), p.findStoredIDs(row)
	parsed = parsedProduct{rowNumber: row.Number, isUpdate: len(storedIDs) > 0, isChanged: true}
	importedID, isRepeated := p.importedIDByNumber[strings.ToLower(number)]
	switch {
	case isRepeated:
		err = newRowError("The number “%s” is already used in row %d.", number, p.rowNumberByID[importedID])
	case !parsed.isUpdate:
		parsed.productRow = &productRow{Product: &catalog.Product{Base: collection.Base{ID: newRecordID()}}}
		err = p.parseProduct(row, parsed.productRow)
	case !p.UpdateExisting:
		err = newRowError("“%s” is already in your catalog.", cmp.Or(number, p.getCell(row, "name")))
	case len(storedIDs) > 1:
		err = newRowError("Several items have this name. Add the number of the one to update.")
	case p.rowNumberByID[storedIDs[0]] != 0:
		err = newRowError("Row %d already updates this item.", p.rowNumberByID[storedIDs[0]])
	default:
		product := *storedByID[storedIDs[0]]
		product.TechData = maps.Clone(product.TechData)
		parsed.productRow = &productRow{Product: &product, isArchived: product.ArchivedAt != nil}
		parsed.isChanged, err = detectChange(&product, func() error { return p.parseProduct(row, parsed.productRow) })
	}
	return parsed, err
}

func (p *productImport) recordProduct(product parsedProduct) {
	if !product.isUpdate && product.SellPrice.IsZero() && len(product.components) == 0 {
		p.report.UnpricedCount++
	}
	p.recordSuccess(api.ImportPreviewRow{
		RowNumber: product.rowNumber, IsUpdate: product.isUpdate, Name: product.Name,
		Details: plaintext.RemoveEmpty(product.Number, product.SellUnit), SellPrice: product.SellPrice.String(),
	})
}
