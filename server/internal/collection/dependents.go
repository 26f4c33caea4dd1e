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
