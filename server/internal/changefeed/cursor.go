package changefeed

import (
	"cmp"
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/database"
)

// ParseCursor returns the revision that cursor names, zero if it is empty, or an error on field.
func ParseCursor(field, cursor string) (int64, error) {
	revision, err := strconv.ParseInt(cmp.Or(cursor, "0"), 10, 64)
	if err != nil || revision < 0 {
		return 0, apperror.NewInvalidField(field, "Pass the nextCursor of the previous page as the cursor.")
	}
	return revision, nil
}

// checkRevision rejects a revision that a client received before the database was restored from a backup.
func (f *Feed) checkRevision(ctx context.Context, companyID uuid.UUID, revision int64) error {
	if revision == 0 {
		return nil
	}
	var current CompanyRevision
	if err := f.DB(ctx).Find(&current, "company_id = ?", companyID).Error; err != nil {
		return fmt.Errorf("read revision of company %s: %w", companyID, err)
	}
	if revision < current.RestoreOffset || revision > current.Revision {
		return apperror.NewConflict("feed_reset", "The server was restored from a backup. Read the changes again without a cursor.")
	}
	return nil
}

// HasChangeAfter reports whether one of the records that idQuery selects changed after revision.
func (tx *Tx) HasChangeAfter(revision int64, entityType string, idQuery *gorm.DB) (bool, error) {
	return database.HasRows(selectChanges(tx.DB, tx.CompanyID, revision).Where("entity_type = ? AND entity_id IN (?)", entityType, idQuery))
}

// ListChangedIDs returns the records of entityType that were written or deleted after afterRevision,
// and the revision up to which that list is complete.
func (f *Feed) ListChangedIDs(ctx context.Context, companyID uuid.UUID, entityType string, afterRevision int64) ([]uuid.UUID, int64, error) {
	var changes []Change
	if err := selectChanges(f.DB(ctx), companyID, afterRevision).Find(&changes).Error; err != nil {
		return nil, 0, fmt.Errorf("list changes after revision %d: %w", afterRevision, err)
	}
	var ids []uuid.UUID
	lastRevision := afterRevision
	for _, change := range changes {
		lastRevision = max(lastRevision, change.Revision)
		if change.EntityType == entityType {
			ids = append(ids, change.EntityID)
		}
	}
	return ids, lastRevision, nil
}
