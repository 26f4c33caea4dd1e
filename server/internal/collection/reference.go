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
	deletedIDs, err := c.findDeletedReferences(tx, field, ids)
	if err != nil {
		return err
	}
	for _, id := range deletedIDs {
		if err := c.RestoreIfDeleted(tx, id); err != nil {
			return err
		}
	}
	return nil
}

// CheckReferences is RequireReferences for a referrer that is complete without the records:
// soft-deleted ones are accepted and stay deleted.
func (c *Collection[R]) CheckReferences(tx *changefeed.Tx, field string, ids ...uuid.UUID) error {
	_, err := c.findDeletedReferences(tx, field, ids)
	return err
}

// findDeletedReferences returns those of ids that are soft-deleted, or an error on field if one is unknown.
func (c *Collection[R]) findDeletedReferences(tx *changefeed.Tx, field string, ids []uuid.UUID) ([]uuid.UUID, error) {
	sortedIDs := slices.SortedFunc(slices.Values(ids), func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	distinctIDs := database.UUIDArray(slices.Compact(sortedIDs))
	if len(distinctIDs) == 0 {
		return nil, nil
	}
	var activeCount int64
	err := c.Select(tx).Where("id = ANY(?)", distinctIDs).Count(&activeCount).Error
	if err != nil || int(activeCount) == len(distinctIDs) {
		return nil, err
	}

	var deletedIDs []uuid.UUID
	err = c.selectWithDeleted(tx.DB, tx.CompanyID).Where("id = ANY(?) AND deleted_at IS NOT NULL", distinctIDs).Pluck("id", &deletedIDs).Error
	if err != nil {
		return nil, err
	}
	if int(activeCount)+len(deletedIDs) < len(distinctIDs) {
		return nil, apperror.NewInvalidField(field, fmt.Sprintf("The selected %s doesn't exist.", c.options.Label))
	}
	return deletedIDs, nil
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
