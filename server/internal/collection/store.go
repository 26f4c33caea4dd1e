package collection

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/database"
)

const (
	// batchSize keeps a statement under PostgreSQL's 65,535 parameters for up to 131 columns.
	batchSize = 500
	// maxSortKeyBytes keeps an index entry and a cursor within their limits.
	maxSortKeyBytes    = 400
	sortableTimeLayout = "20060102150405.000000"
)

var maintainedColumns = []string{"version", "updated_at", "sort_key", "search_text"}

// Insert stores new records at version 1, in batches. It calls none of the hooks in Options.
func (c *Collection[R]) Insert(tx *changefeed.Tx, records ...R) error {
	for batch := range slices.Chunk(records, batchSize) {
		for _, record := range batch {
			base := record.GetBase()
			// GORM leaves a zero key out of the WHERE clause of an update or deletion.
			if base.ID == uuid.Nil {
				return apperror.NewInvalidField("id", "The ID must not be the nil UUID.")
			}
			base.CompanyID, base.Version, base.CreatedAt = tx.CompanyID, 1, tx.Now
			c.trackChange(tx, record)
		}
		if err := tx.DB.Create(batch).Error; err != nil {
			return fmt.Errorf("insert %d records of entity type %q: %w", len(batch), c.options.EntityType, err)
		}
	}
	return nil
}

// Update writes the named columns of a record read in tx, or all columns, and raises its version.
func (c *Collection[R]) Update(tx *changefeed.Tx, record R, columns ...string) error {
	record.GetBase().Version++
	return c.UpdateKeepingVersion(tx, record, columns...)
}

// UpdateKeepingVersion is Update for columns that clients never write, and that therefore must not
// make their next request stale.
func (c *Collection[R]) UpdateKeepingVersion(tx *changefeed.Tx, record R, columns ...string) error {
	c.trackChange(tx, record)
	selection := []string{"*"}
	if len(columns) > 0 {
		selection = slices.Concat(columns, maintainedColumns)
	}
	id := record.GetBase().ID
	result := tx.DB.Model(record).Where("company_id = ? AND id = ?", tx.CompanyID, id).Select(selection).Updates(record)
	if result.Error != nil {
		return fmt.Errorf("update %s %s: %w", c.options.EntityType, id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound(c.options.Label)
	}
	return nil
}

// Remove deletes a record read in tx and publishes its tombstone.
func (c *Collection[R]) Remove(tx *changefeed.Tx, record R) error {
	id := record.GetBase().ID
	tx.RecordDeletion(c.options.EntityType, id)
	statement := tx.DB.Model(record).Where("company_id = ? AND id = ?", tx.CompanyID, id)
	if c.options.IsSoftDeleted {
		return statement.Update("deleted_at", tx.Now).Error
	}
	err := statement.Delete(record).Error
	if database.IsForeignKeyViolation(err) {
		detail := fmt.Sprintf("This %s is in use, so it can't be deleted.", c.options.Label)
		return apperror.NewConflict(apperror.CodeRecordInUse, detail)
	}
	return err
}

// trackChange refreshes the derived columns of record and adds it to the transaction's changes.
func (c *Collection[R]) trackChange(tx *changefeed.Tx, record R) {
	base := record.GetBase()
	base.UpdatedAt = tx.Now
	base.SortKey = c.buildSortKey(record)
	if c.options.ListSearchTerms != nil {
		base.SearchText = FoldText(strings.Join(c.options.ListSearchTerms(record), " "))
	}
	estimatedBytes := len(base.SearchText)
	if c.options.EstimateSize != nil {
		estimatedBytes = c.options.EstimateSize(record)
	}
	tx.RecordChange(c.options.EntityType, base.ID, estimatedBytes)
}

func (c *Collection[R]) buildSortKey(record R) string {
	if c.options.BuildSortKey == nil {
		return record.GetBase().CreatedAt.Format(sortableTimeLayout)
	}
	sortKey := FoldText(c.options.BuildSortKey(record))
	return strings.ToValidUTF8(sortKey[:min(len(sortKey), maxSortKeyBytes)], "")
}
