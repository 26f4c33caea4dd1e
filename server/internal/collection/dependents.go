package collection

import (
	"github.com/google/uuid"

	"corbel/server/internal/changefeed"
)

// DeleteHook runs before the record id is deleted. An error rejects the deletion.
type DeleteHook func(tx *changefeed.Tx, id uuid.UUID) error

// AddDeleteHook lets a package that refers to this collection's records take part in Delete.
// Call it during start-up only.
func (c *Collection[R]) AddDeleteHook(hook DeleteHook) {
	c.deleteHooks = append(c.deleteHooks, hook)
}

// RemoveWhere removes each record that matches the SQL condition.
func (c *Collection[R]) RemoveWhere(tx *changefeed.Tx, condition string, arguments ...any) error {
	records, err := c.loadRecords(c.Select(tx).Where(condition, arguments...))
	if err != nil {
		return err
	}
	for _, record := range records {
		if err := c.Remove(tx, record); err != nil {
			return err
		}
	}
	return nil
}
