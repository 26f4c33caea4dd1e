package collection

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
)

// ChildType describes the records of another collection that users reach through a parent record.
type ChildType struct {
	EntityType string
	// Select starts a query on the records, as Collection.Select does.
	Select func(tx *changefeed.Tx) *gorm.DB
	// ParentColumn holds the ID of the parent.
	ParentColumn string
}

// AddChildType makes DeleteParent check the records of childType. Call it during start-up only.
func (c *Collection[R]) AddChildType(childType ChildType) {
	c.childTypes = append(c.childTypes, childType)
}

// DeleteParent is Delete that also fails with stale_version if a child of the record changed after
// the feed cursor seenCursor. An empty seenCursor skips that check.
func (c *Collection[R]) DeleteParent(ctx context.Context, companyID, id uuid.UUID, expectedVersion int, seenCursor string) error {
	if seenCursor == "" {
		return c.Delete(ctx, companyID, id, expectedVersion)
	}
	seenRevision, err := changefeed.ParseCursor("seenCursor", seenCursor)
	if err != nil {
		return err
	}
	return c.feed.Write(ctx, companyID, func(tx *changefeed.Tx) error {
		if err := c.checkChildrenUnchanged(tx, id, seenRevision); err != nil {
			return err
		}
		return c.deleteIn(tx, id, expectedVersion)
	})
}

func (c *Collection[R]) checkChildrenUnchanged(tx *changefeed.Tx, id uuid.UUID, seenRevision int64) error {
	for _, childType := range c.childTypes {
		idQuery := childType.Select(tx).Select("id").Where(clause.Eq{Column: childType.ParentColumn, Value: id})
		hasChange, err := tx.HasChangeAfter(seenRevision, childType.EntityType, idQuery)
		if err != nil {
			return err
		}
		if hasChange {
			detail := fmt.Sprintf("Another device has added work to this %s.", c.options.Label)
			return apperror.NewConflict(apperror.CodeStaleVersion, detail)
		}
	}
	return nil
}

// OmitChildrenOfDeleted limits statement to the rows whose parentColumn names no soft-deleted record.
func (c *Collection[R]) OmitChildrenOfDeleted(statement *gorm.DB, companyID uuid.UUID, parentColumn string) *gorm.DB {
	db := statement.Session(&gorm.Session{NewDB: true})
	deletedIDs := c.selectWithDeleted(db, companyID).Select("id").Where("deleted_at IS NOT NULL")
	return statement.Where("(? IN (?)) IS NOT TRUE", clause.Column{Name: parentColumn}, deletedIDs)
}
