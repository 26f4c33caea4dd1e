package masterdata

import (
	"bytes"
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/catalog"
	"corbel/server/internal/contact"
	"corbel/server/internal/csvtable"
	"corbel/server/internal/database"
	"corbel/server/internal/httpapi"
	"corbel/server/internal/locale"
	"corbel/server/internal/spreadsheet"
)

// mapColumns lays out attributes or technical data: a column for each key or, for more keys than
// one record can have, pairs of a name and a value column.
type mapColumns struct {
	headers []string
	// keys is nil in the layout with pairs.
	keys []string
}

func loadMapColumns(query *gorm.DB, column, headerPrefix string) (mapColumns, error) {
	var keys []string
	err := query.Where("jsonb_typeof(" + column + ") = 'object'").Select("DISTINCT jsonb_object_keys(" + column + ")").Scan(&keys).Error
	if err != nil {
		return mapColumns{}, fmt.Errorf("list keys of %s: %w", column, err)
	}
	slices.Sort(keys)
	return mapColumns{keys: keys, headers: httpapi.ConvertSlice(keys, func(key string) string { return csvtable.EscapePadding(headerPrefix + key) })}, nil
}

func loadTechDataPairs(query *gorm.DB) (columns mapColumns, err error) {
	var pairCount int
	err = query.Where("jsonb_typeof(tech_data) = 'object'").Select("max((SELECT count(*) FROM jsonb_object_keys(tech_data)))").Scan(&pairCount).Error
	for number := 1; number <= pairCount; number++ {
		columns.headers = append(columns.headers, fmt.Sprintf("Attribute %d name", number), fmt.Sprintf("Attribute %d value", number))
	}
	return columns, err
}

func (m mapColumns) formatEntries(entries map[string]string) []spreadsheet.Cell {
	cells := make([]spreadsheet.Cell, len(m.headers))
	for index, key := range m.keys {
		cells[index] = formatText(entries[key])
	}
	if m.keys == nil {
		for index, key := range slices.Sorted(maps.Keys(entries)) {
			cells[2*index], cells[2*index+1] = formatText(key), formatText(entries[key])
		}
	}
	return cells
}

// startTable writes the header, and returns the function that writes a row.
func startTable[R any](writer *spreadsheet.Writer, fields []field[R], extras mapColumns) func(record R, entries map[string]string) {
	fields = slices.DeleteFunc(slices.Clone(fields), func(candidate field[R]) bool { return candidate.format == nil })
	writer.WriteHeader(append(httpapi.ConvertSlice(fields, func(source field[R]) string { return source.label }), extras.headers...)...)
	return func(record R, entries map[string]string) {
		cells := httpapi.ConvertSlice(fields, func(source field[R]) spreadsheet.Cell { return source.format(record) })
		writer.WriteRow(append(cells, extras.formatEntries(entries)...)...)
	}
}

// exportTable buffers the file, so that a slow client doesn't hold the snapshot's connection.
func (s *Service) exportTable(ctx context.Context, companyID uuid.UUID, writeRows func(*gorm.DB, *spreadsheet.Writer) error) (*bytes.Buffer, error) {
	owner, err := s.Companies.Get(ctx, companyID, companyID)
	if err != nil {
		return nil, err
	}
	var output bytes.Buffer
	writer := spreadsheet.NewWriter(&output, locale.New(owner.Locale, owner.Currency))
	if err := database.ReadSnapshot(s.Feed.DB(ctx), func(db *gorm.DB) error { return writeRows(db, writer) }); err != nil {
		return nil, err
	}
	return &output, writer.Flush()
}

// ExportProducts returns every product, ordered by name, as CSV.
func (s *Service) ExportProducts(ctx context.Context, companyID uuid.UUID) (*bytes.Buffer, error) {
	return s.exportTable(ctx, companyID, func(db *gorm.DB, writer *spreadsheet.Writer) error {
		references, err := s.loadProductReferences(db, companyID)
		if err != nil {
			return err
		}
		extras, err := loadMapColumns(s.Products.SelectIn(db, companyID), "tech_data", techDataPrefix)
		if err == nil && len(extras.keys) > maxMapSize {
			extras, err = loadTechDataPairs(s.Products.SelectIn(db, companyID))
		}
		if err != nil {
			return err
		}
		numberByID, nameByID, accountByID := indexByID(references.productNumbers), indexByID(references.contactNames), indexByID(references.accountNumbers)
		writeRow := startTable(writer, productFields, extras)
		return s.Products.ForEach(s.Products.SelectIn(db, companyID), batchSize, func(product *catalog.Product) error {
			row := &productRow{Product: product, isArchived: product.ArchivedAt != nil}
			if product.SupplierID != nil {
				row.supplierName = nameByID[*product.SupplierID]
			}
			if product.RevenueAccountID != nil {
				row.accountNumber = accountByID[*product.RevenueAccountID]
			}
			for _, item := range product.BundleItems {
				row.components = append(row.components, component{number: numberByID[item.ProductID], qtyPerUnit: item.QtyPerUnit})
			}
			writeRow(row, product.TechData)
			return nil
		})
	})
}

const groupCountsSQL = `
	greatest(1, max(jsonb_array_length(nullif(addresses, 'null')))) AS address_count,
	greatest(1, max(jsonb_array_length(nullif(persons, 'null')))) AS person_count`

// ExportContacts returns every contact, ordered by name, as CSV.
func (s *Service) ExportContacts(ctx context.Context, companyID uuid.UUID) (*bytes.Buffer, error) {
	return s.exportTable(ctx, companyID, func(db *gorm.DB, writer *spreadsheet.Writer) error {
		var counts struct{ AddressCount, PersonCount int }
		if err := s.Contacts.SelectIn(db, companyID).Select(groupCountsSQL).Scan(&counts).Error; err != nil {
			return fmt.Errorf("count addresses and persons: %w", err)
		}
		extras, err := loadMapColumns(s.Contacts.SelectIn(db, companyID), "attributes", attributePrefix)
		if err != nil {
			return err
		}
		writeRow := startTable(writer, buildContactFields(counts.AddressCount, counts.PersonCount), extras)
		return s.Contacts.ForEach(s.Contacts.SelectIn(db, companyID), batchSize, func(record *contact.Contact) error {
			writeRow(&contactRow{Contact: record, fullName: record.Name, isArchived: record.ArchivedAt != nil}, record.Attributes)
			return nil
		})
	})
}
