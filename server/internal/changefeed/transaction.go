package changefeed

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const lockRevisionSQL = `
	INSERT INTO company_revisions (company_id, revision) VALUES (?, 0)
	ON CONFLICT (company_id) DO UPDATE SET revision = company_revisions.revision
	RETURNING revision`

// publishChangesSQL takes one round trip for any number of changes. DISTINCT ON keeps the last
// change of a record that the transaction changed several times.
const publishChangesSQL = `
	WITH upserted_changes AS (
		INSERT INTO changes (company_id, entity_type, entity_id, revision, is_deleted, estimated_bytes)
		SELECT DISTINCT ON (entity_type, entity_id)
			$1::uuid, entity_type, entity_id, $2::bigint + ordinal, is_deleted, estimated_bytes
		FROM unnest($3::text[], $4::uuid[], $5::boolean[], $6::bigint[]) WITH ORDINALITY
			AS change (entity_type, entity_id, is_deleted, estimated_bytes, ordinal)
		ORDER BY entity_type, entity_id, ordinal DESC
		ON CONFLICT (company_id, entity_type, entity_id) DO UPDATE SET
			revision = excluded.revision,
			is_deleted = excluded.is_deleted,
			estimated_bytes = greatest(changes.estimated_bytes, excluded.estimated_bytes)
	), updated_revision AS (
		UPDATE company_revisions SET revision = $2 + cardinality($3) WHERE company_id = $1
	)
	SELECT pg_notify($7, $8)`

// Tx is a transaction that holds the write lock of one company.
type Tx struct {
	DB        *gorm.DB
	CompanyID uuid.UUID
	Now       time.Time

	changes         []Change
	commitCallbacks []func()
}

// RecordChange publishes a created or updated record on commit. The feed keeps the largest
// estimatedBytes of a record, so an update of a partly loaded record may pass less.
func (tx *Tx) RecordChange(entityType string, id uuid.UUID, estimatedBytes int) {
	tx.changes = append(tx.changes, Change{EntityType: entityType, EntityID: id, EstimatedBytes: estimatedBytes})
}

// RecordDeletion publishes a tombstone on commit.
func (tx *Tx) RecordDeletion(entityType string, id uuid.UUID) {
	tx.changes = append(tx.changes, Change{EntityType: entityType, EntityID: id, IsDeleted: true})
}

// AfterCommit calls callback once the transaction has committed and released the lock.
func (tx *Tx) AfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// Transact calls write in a transaction under the company's lock. It ignores the Idempotency-Key, so
// it suits jobs and side effects; the mutation that a request asks for goes through Write.
func (f *Feed) Transact(ctx context.Context, companyID uuid.UUID, write func(tx *Tx) error) error {
	tx := &Tx{CompanyID: companyID}
	writeUnderLock := func(db *gorm.DB) error {
		var revision int64
		if err := db.Raw(lockRevisionSQL, companyID).Scan(&revision).Error; err != nil {
			return fmt.Errorf("lock revision of company %s: %w", companyID, err)
		}
		tx.DB, tx.Now = db, f.Now()
		if err := write(tx); err != nil {
			return err
		}
		return tx.publishChanges(ctx, revision)
	}
	err := f.limiter.runWrite(ctx, companyID, func() error { return f.DB(ctx).Transaction(writeUnderLock) })
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}

// publishChanges gives each change a revision of its own, so that a page can end inside an import.
func (tx *Tx) publishChanges(ctx context.Context, previousRevision int64) error {
	changeCount := len(tx.changes)
	if changeCount == 0 {
		return nil
	}
	entityTypes, entityIDs := make([]string, changeCount), make([][16]byte, changeCount)
	deletionFlags, sizes := make([]bool, changeCount), make([]int, changeCount)
	for index, change := range tx.changes {
		entityTypes[index], entityIDs[index] = change.EntityType, change.EntityID
		deletionFlags[index], sizes[index] = change.IsDeleted, change.EstimatedBytes
	}
	payload, err := json.Marshal(Notification{CompanyID: tx.CompanyID, Revision: previousRevision + int64(changeCount)})
	if err != nil {
		return err
	}
	// GORM's Exec would expand each slice into a list of parameters; the connection passes arrays.
	_, err = tx.DB.Statement.ConnPool.ExecContext(ctx, publishChangesSQL, tx.CompanyID, previousRevision,
		entityTypes, entityIDs, deletionFlags, sizes, NotificationChannel, string(payload))
	if err != nil {
		return fmt.Errorf("publish %d changes of company %s: %w", changeCount, tx.CompanyID, err)
	}
	return nil
}
