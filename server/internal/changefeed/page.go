package changefeed

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/database"
)

// maxPageBytes bounds the records of a page. A single larger record gets a page of its own.
const maxPageBytes = 2 << 20

// Entry is a change with the JSON of its record, which is nil for a deletion.
type Entry struct {
	Change
	Record json.RawMessage
}

// Page is a run of consecutive entries.
type Page struct {
	Entries        []Entry
	LastRevision   int64
	RemainingCount int64
}

// ReadPage returns at most limit entries that follow afterRevision.
func (f *Feed) ReadPage(ctx context.Context, companyID uuid.UUID, afterRevision int64, limit int) (Page, error) {
	page := Page{LastRevision: afterRevision}
	err := database.ReadSnapshot(f.DB(ctx), func(db *gorm.DB) error {
		var changes []Change
		err := selectChanges(db, companyID, afterRevision).Order("revision").Limit(limit).Find(&changes).Error
		if err != nil || len(changes) == 0 {
			return err
		}
		// The estimates bound what is loaded; the encoded sizes bound what is sent.
		changes = truncateToPageSize(changes, func(change Change) int { return change.EstimatedBytes })
		entries, err := f.loadEntries(db, companyID, changes)
		if err != nil {
			return err
		}
		page.Entries = truncateToPageSize(entries, func(entry Entry) int { return len(entry.Record) })
		page.LastRevision = page.Entries[len(page.Entries)-1].Revision
		return selectChanges(db, companyID, page.LastRevision).Count(&page.RemainingCount).Error
	})
	return page, err
}

func selectChanges(db *gorm.DB, companyID uuid.UUID, afterRevision int64) *gorm.DB {
	return db.Model(&Change{}).Where("company_id = ? AND revision > ?", companyID, afterRevision)
}

func truncateToPageSize[T any](items []T, getSize func(T) int) []T {
	totalBytes := 0
	for index, item := range items {
		totalBytes += getSize(item)
		if index > 0 && totalBytes > maxPageBytes {
			return items[:index]
		}
	}
	return items
}

func (f *Feed) loadEntries(db *gorm.DB, companyID uuid.UUID, changes []Change) ([]Entry, error) {
	recordsByType, err := f.loadRecords(db, companyID, changes)
	if err != nil {
		return nil, err
	}
	entries := make([]Entry, len(changes))
	for index, change := range changes {
		entries[index].Change = change
		record, exists := recordsByType[change.EntityType][change.EntityID]
		if !exists {
			entries[index].IsDeleted = true
			continue
		}
		if entries[index].Record, err = json.Marshal(record); err != nil {
			return nil, fmt.Errorf("encode %s %s: %w", change.EntityType, change.EntityID, err)
		}
	}
	return entries, nil
}

func (f *Feed) loadRecords(db *gorm.DB, companyID uuid.UUID, changes []Change) (map[string]map[uuid.UUID]any, error) {
	idsByType := map[string][]uuid.UUID{}
	for _, change := range changes {
		if !change.IsDeleted {
			idsByType[change.EntityType] = append(idsByType[change.EntityType], change.EntityID)
		}
	}
	recordsByType := map[string]map[uuid.UUID]any{}
	for entityType, ids := range idsByType {
		load, isRegistered := f.loaders[entityType]
		if !isRegistered {
			return nil, fmt.Errorf("entity type %q has no registered loader", entityType)
		}
		records, err := load(db, companyID, ids)
		if err != nil {
			return nil, fmt.Errorf("load %d records of entity type %q: %w", len(ids), entityType, err)
		}
		recordsByType[entityType] = records
	}
	return recordsByType, nil
}
