package changefeed

import (
	"context"
	"encoding/json"
	"maps"
	"slices"

	"github.com/google/uuid"
)

const exportPageLimit = 500

// ListEntityTypes returns the types that the feed can return, sorted.
func (f *Feed) ListEntityTypes() []string { return slices.Sorted(maps.Keys(f.loaders)) }

// ForEachRecord visits the JSON of each of a company's records of entityType.
func (f *Feed) ForEachRecord(ctx context.Context, companyID uuid.UUID, entityType string, visit func(record json.RawMessage) error) error {
	for lastID := uuid.Nil; ; {
		var changes []Change
		err := f.DB(ctx).Where("company_id = ? AND entity_type = ? AND entity_id > ? AND NOT is_deleted", companyID, entityType, lastID).
			Order("entity_id").Limit(exportPageLimit).Find(&changes).Error
		if err != nil || len(changes) == 0 {
			return err
		}
		entries, err := f.loadEntries(f.DB(ctx), companyID, truncateToPageSize(changes, func(change Change) int { return change.EstimatedBytes }))
		if err != nil {
			return err
		}
		for _, entry := range entries {
			if lastID = entry.EntityID; entry.IsDeleted {
				continue
			}
			if err := visit(entry.Record); err != nil {
				return err
			}
		}
	}
}
