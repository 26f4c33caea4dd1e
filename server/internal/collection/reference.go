package collection

import (
	"bytes"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
)

// RequireReferences returns an error on field unless each of ids names a record of the company.
// It restores soft-deleted ones: a device that was offline during the deletion keeps its work.
func (c *Collection[R]) RequireReferences(tx *changefeed.Tx, field string, ids ...uuid.UUID) error {
	sortedIDs := slices.SortedFunc(slices.Values(ids), func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	for batch := range slices.Chunk(slices.Compact(sortedIDs), batchSize) {
		var rows []Base
		err := c.selectWithDeleted(tx.DB, tx.CompanyID).Select("id", "deleted_at").Where("id IN ?", batch).Find(&rows).Error
		if err != nil {
			return err
		}
		if len(rows) < len(batch) {
			return apperror.NewInvalidField(field, fmt.Sprintf("The selected %s doesn't exist.", c.options.Label))
		}
		for _, row := range rows {
			if row.DeletedAt == nil {
				continue
			}
			if err := c.RestoreIfDeleted(tx, row.ID); err != nil {
				return err
			}
		}
	}
	return nil
}

// RestoreIfDeleted restores the record if it is soft-deleted, and otherwise does nothing.
func (c *Collection[R]) RestoreIfDeleted(tx *changefeed.Tx, id uuid.UUID) error {
	records, err := c.loadRecords(c.selectWithDeleted(tx.DB, tx.CompanyID).Where("id = ? AND deleted_at IS NOT NULL", id))
	if err != nil || len(records) == 0 {
		return err
	}
	record := records[0]
	if c.options.BeforeRestore != nil {
		if err := c.options.BeforeRestore(tx, record); err != nil {
			return err
		}
	}
	record.GetBase().DeletedAt = nil
	return c.Update(tx, record)
}
