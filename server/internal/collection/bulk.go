package collection

import (
	"database/sql/driver"
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"corbel/server/internal/changefeed"
)

// SaveAll inserts or replaces many records with one statement. It calls none of the hooks in Options.
func (c *Collection[R]) SaveAll(tx *changefeed.Tx, records []R) error {
	save, err := c.PrepareSaveAll(tx, records)
	if err != nil {
		return err
	}
	return save()
}

// PrepareSaveAll encodes records, raises their versions and returns the rest of SaveAll. A new record
// has version 0; any other was read in tx. It does not use the connection, so it can run while
// another goroutine saves the previous batch.
func (c *Collection[R]) PrepareSaveAll(tx *changefeed.Tx, records []R) (save func() error, err error) {
	if len(records) == 0 {
		return func() error { return nil }, nil
	}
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
	statement := tx.DB.Model(records[0]).Statement
	if err := statement.Parse(records[0]); err != nil {
		return nil, err
	}
	expressions, parameters, err := encodeColumns(statement, records)
	if err != nil {
		return nil, err
	}
	sql, rowCount := buildBulkSQL(statement, expressions, hasUpdates), len(records)
	return func() error {
		// GORM's Exec would expand each slice into a list of parameters; the connection passes arrays.
		if _, err := statement.ConnPool.ExecContext(statement.Context, sql, parameters...); err != nil {
			return fmt.Errorf("save %d rows of %s: %w", rowCount, statement.Table, err)
		}
		return nil
	}, nil
}

// encodeColumns returns an SQL expression and its parameter for each column. The parameter is a text
// array, or one text if all records have the same value, as they do in most columns of an import.
func encodeColumns[R Record](statement *gorm.Statement, records []R) (expressions []string, parameters []any, err error) {
	for columnIndex, column := range statement.Schema.DBNames {
		field, texts := statement.Schema.FieldsByDBName[column], make([]pgtype.Text, len(records))
		for index, record := range records {
			value, _ := field.ValueOf(statement.Context, reflect.ValueOf(record))
			driverValue, err := driver.DefaultParameterConverter.ConvertValue(value)
			if err != nil {
				return nil, nil, fmt.Errorf("encode column %s.%s: %w", statement.Table, column, err)
			}
			texts[index] = encodeAsText(driverValue)
		}
		// Unlike in a FROM clause, unnest in the select list does not materialize the array.
		format, parameter := "unnest($%d::text[])::%s", any(pgtype.FlatArray[pgtype.Text](texts))
		if !slices.ContainsFunc(texts, func(text pgtype.Text) bool { return text != texts[0] }) {
			format, parameter = "(SELECT $%d::text::%s)", texts[0]
		}
		expressions = append(expressions, fmt.Sprintf(format, columnIndex+1, statement.DataTypeOf(field)))
		parameters = append(parameters, parameter)
	}
	return expressions, parameters, nil
}

func buildBulkSQL(statement *gorm.Statement, expressions []string, hasUpdates bool) string {
	var names, assignments []string
	for _, column := range statement.Schema.DBNames {
		name := statement.Quote(column)
		names = append(names, name)
		assignments = append(assignments, name+" = excluded."+name)
	}
	sql := fmt.Sprintf("INSERT INTO %s (%s) SELECT %s", statement.Quote(statement.Table), strings.Join(names, ", "), strings.Join(expressions, ", "))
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
