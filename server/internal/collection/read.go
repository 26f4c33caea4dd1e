package collection

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/database"
)

// Get returns one record, or a not_found error.
func (c *Collection[R]) Get(ctx context.Context, companyID, id uuid.UUID) (record R, err error) {
	if c.options.LoadChildren == nil {
		return c.findIn(c.feed.DB(ctx), companyID, id)
	}
	err = database.ReadSnapshot(c.feed.DB(ctx), func(snapshot *gorm.DB) error {
		record, err = c.findIn(snapshot, companyID, id)
		return err
	})
	return record, err
}

// Find is Get inside a transaction.
func (c *Collection[R]) Find(tx *changefeed.Tx, id uuid.UUID) (R, error) {
	return c.findIn(tx.DB, tx.CompanyID, id)
}

// Select starts a query on the undeleted records of the transaction's company.
func (c *Collection[R]) Select(tx *changefeed.Tx) *gorm.DB {
	return c.SelectIn(tx.DB, tx.CompanyID)
}

// SelectIn is Select for reads outside a write transaction.
func (c *Collection[R]) SelectIn(db *gorm.DB, companyID uuid.UUID) *gorm.DB {
	return c.selectWithDeleted(db, companyID).Where("deleted_at IS NULL")
}

func (c *Collection[R]) selectWithDeleted(db *gorm.DB, companyID uuid.UUID) *gorm.DB {
	return db.Model(&[]R{}).Where("company_id = ?", companyID)
}

func (c *Collection[R]) findIn(db *gorm.DB, companyID, id uuid.UUID) (record R, err error) {
	records, err := c.loadRecords(c.SelectIn(db, companyID).Where("id = ?", id))
	if err != nil {
		return record, err
	}
	if len(records) == 0 {
		return record, apperror.NewNotFound(c.options.Label)
	}
	return records[0], nil
}

func (c *Collection[R]) loadRecords(query *gorm.DB) ([]R, error) {
	var records []R
	if err := query.Find(&records).Error; err != nil {
		return nil, err
	}
	if c.options.LoadChildren == nil || len(records) == 0 {
		return records, nil
	}
	return records, c.options.LoadChildren(query.Session(&gorm.Session{NewDB: true}), records)
}
