package collection

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
)

// Write is Feed.Write for a mutation that returns a record. A replay returns that record as it is now.
func (c *Collection[R]) Write(ctx context.Context, companyID uuid.UUID, write func(tx *changefeed.Tx) (R, error)) (R, error) {
	var record R
	isReplay := true
	id, err := changefeed.WriteWithResult(ctx, c.feed, companyID, func(tx *changefeed.Tx) (id uuid.UUID, err error) {
		isReplay = false
		if record, err = write(tx); err != nil {
			return uuid.Nil, err
		}
		return record.GetBase().ID, nil
	})
	if err == nil && isReplay {
		return c.Get(ctx, companyID, id)
	}
	return record, err
}

// Put creates or replaces record, whose Version is zero or the version that the client last read.
func (c *Collection[R]) Put(ctx context.Context, companyID uuid.UUID, record R) (R, error) {
	return c.Write(ctx, companyID, func(tx *changefeed.Tx) (R, error) {
		return record, c.PutIn(tx, record)
	})
}

// PutIn is Put inside a transaction.
func (c *Collection[R]) PutIn(tx *changefeed.Tx, record R) error {
	base := record.GetBase()
	var rows []R
	err := c.selectWithDeleted(tx.DB, tx.CompanyID).Where("id = ?", base.ID).Find(&rows).Error
	if err != nil {
		return err
	}
	var stored R
	hasRow := len(rows) > 0
	if hasRow && rows[0].GetBase().DeletedAt == nil {
		stored = rows[0]
		if err := c.checkPreconditions(stored, base.Version); err != nil {
			return err
		}
	} else if base.Version > 0 {
		return apperror.NewNotFound(c.options.Label)
	}

	base.CompanyID = tx.CompanyID
	if c.options.BeforePut != nil {
		if err := c.options.BeforePut(tx, record, stored); err != nil {
			return err
		}
	}
	if hasRow {
		base.Version, base.CreatedAt = rows[0].GetBase().Version, rows[0].GetBase().CreatedAt
		err = c.Update(tx, record)
	} else {
		err = c.Insert(tx, record)
	}
	if err != nil || c.options.AfterPut == nil {
		return err
	}
	return c.options.AfterPut(tx, record, stored)
}

// Delete deletes a record if it still has expectedVersion.
func (c *Collection[R]) Delete(ctx context.Context, companyID, id uuid.UUID, expectedVersion int) error {
	return c.feed.Write(ctx, companyID, func(tx *changefeed.Tx) error {
		return c.deleteIn(tx, id, expectedVersion)
	})
}

func (c *Collection[R]) deleteIn(tx *changefeed.Tx, id uuid.UUID, expectedVersion int) error {
	stored, err := c.Find(tx, id)
	if err != nil {
		return err
	}
	if err := c.checkPreconditions(stored, expectedVersion); err != nil {
		return err
	}
	if c.options.BeforeDelete != nil {
		if err := c.options.BeforeDelete(tx, stored); err != nil {
			return err
		}
	}
	for _, hook := range c.deleteHooks {
		if err := hook(tx, id); err != nil {
			return err
		}
	}
	return c.Remove(tx, stored)
}

// CheckVersion returns a stale_version error unless stored has expectedVersion.
func (c *Collection[R]) CheckVersion(stored R, expectedVersion int) error {
	if stored.GetBase().Version == expectedVersion {
		return nil
	}
	detail := fmt.Sprintf("This %s was changed on another device.", c.options.Label)
	return apperror.NewConflict(apperror.CodeStaleVersion, detail)
}

func (c *Collection[R]) checkPreconditions(stored R, expectedVersion int) error {
	if c.options.CheckWritable != nil {
		if err := c.options.CheckWritable(stored); err != nil {
			return err
		}
	}
	return c.CheckVersion(stored, expectedVersion)
}
