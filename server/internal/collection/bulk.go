package collection

import (
	"database/sql/driver"
	"fmt"
	"reflect"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"corbel/server/internal/changefeed"
)

// SaveAll inserts or replaces records in one statement and raises their versions. A new record has
// version 0; any other was read in tx. It calls none of the hooks in Options.
func (c *Collection[R]) SaveAll(tx *changefeed.Tx, records []R) error {
	if len(records) == 0 {
		return nil
	}
	statement := &gorm.Statement{DB: tx.DB}
	if err := statement.Parse(records[0]); err != nil {
		return err
	}
	ctx, columns := tx.DB.Statement.Context, statement.Schema.DBNames
	hasUpdates := false
	for _, record := range records {
		base := record.GetBase()
		if base.Version == 0 {
			base.CompanyID, base.CreatedAt = tx.CompanyID, tx.Now
		}
		hasUpdates = hasUpdates || base.Version > 0
		base.Version++
		c.trackChange(tx, record)
	}
	arrays := make([]any, len(columns))
	for columnIndex, column := range columns {
		field, texts := statement.Schema.FieldsByDBName[column], make([]pgtype.Text, len(records))
		for index, record := range records {
			value, _ := field.ValueOf(ctx, reflect.ValueOf(record))
			driverValue, err := driver.DefaultParameterConverter.ConvertValue(value)
			if err != nil {
				return fmt.Errorf("encode column %s.%s: %w", statement.Table, column, err)
			}
			texts[index] = encodeAsText(driverValue)
		}
		arrays[columnIndex] = pgtype.FlatArray[pgtype.Text](texts)
	}
	// GORM's Exec would expand each slice into a list of parameters; the connection passes arrays.
	if _, err := tx.DB.Statement.ConnPool.ExecContext(ctx, buildBulkSQL(statement, hasUpdates), arrays...); err != nil {
		return fmt.Errorf("save %d records of entity type %q: %w", len(records), c.options.EntityType, err)
	}
	return nil
}

// buildBulkSQL returns an INSERT whose parameters are one text array for each column.
func buildBulkSQL(statement *gorm.Statement, hasUpdates bool) string {
	var names, casts, parameters, assignments []string
	for index, column := range statement.Schema.DBNames {
		name := statement.Quote(column)
		names = append(names, name)
		casts = append(casts, name+"::"+statement.DataTypeOf(statement.Schema.FieldsByDBName[column]))
		parameters = append(parameters, fmt.Sprintf("$%d::text[]", index+1))
		assignments = append(assignments, name+" = excluded."+name)
	}
	sql := fmt.Sprintf("INSERT INTO %s (%s) SELECT %s FROM unnest(%s) AS source (%[2]s)", statement.Quote(statement.Table),
		strings.Join(names, ", "), strings.Join(casts, ", "), strings.Join(parameters, ", "))
	if hasUpdates {
		sql += " ON CONFLICT (company_id, id) DO UPDATE SET " + strings.Join(assignments, ", ")
	}
	return sql
}

func encodeAsText(value driver.Value) pgtype.Text {
	switch value := value.(type) {
	case nil:
		return pgtype.Text{}
	case string:
		return pgtype.Text{String: value, Valid: true}
	case time.Time:
		return pgtype.Text{String: value.Format(time.RFC3339Nano), Valid: true}
	default:
		return pgtype.Text{String: fmt.Sprint(value), Valid: true}
	}
}

// ForEach visits the records of query, with their children, by ascending sort key. It holds
// pageSize records at a time.
func (c *Collection[R]) ForEach(query *gorm.DB, pageSize int, visit func(record R) error) error {
	firstPage := query.Order("sort_key, id").Limit(pageSize).Session(&gorm.Session{})
	for page := firstPage; ; {
		records, err := c.loadRecords(page)
		if err != nil {
			return err
		}
		for _, record := range records {
			if err := visit(record); err != nil {
				return err
			}
		}
		if len(records) < pageSize {
			return nil
		}
		last := records[pageSize-1].GetBase()
		page = firstPage.Where("(sort_key, id) > (?, ?)", last.SortKey, last.ID)
	}
}
