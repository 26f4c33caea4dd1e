package collection

import (
	"bytes"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/database"
)

// RequireReferences returns an error on field unless each of ids names a record of the company.
// It restores soft-deleted ones: a device that was offline during the deletion keeps its work.
func (c *Collection[R]) RequireReferences(tx *changefeed.Tx, field string, ids ...uuid.UUID) error {
	sortedIDs := slices.SortedFunc(slices.Values(ids), func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	distinctIDs := database.UUIDArray(slices.Compact(sortedIDs))
	if len(distinctIDs) == 0 {
		return nil
	}
	var activeCount int64
	err := c.Select(tx).Where("id = ANY(?)", distinctIDs).Count(&activeCount).Error
	if err != nil || int(activeCount) == len(distinctIDs) {
		return err
	}

	var deletedIDs []uuid.UUID
	err = c.selectWithDeleted(tx.DB, tx.CompanyID).Where("id = ANY(?) AND deleted_at IS NOT NULL", distinctIDs).Pluck("id", &deletedIDs).Error
	if err != nil {
		return err
	}
	if int(activeCount)+len(deletedIDs) < len(distinctIDs) {
		return apperror.NewInvalidField(field, fmt.Sprintf("The selected %s doesn't exist.", c.options.Label))
	}
	for _, id := range deletedIDs {
		if err := c.RestoreIfDeleted(tx, id); err != nil {
			return err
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
