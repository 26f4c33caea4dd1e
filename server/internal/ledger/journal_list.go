package ledger

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/database"
)

const (
	defaultPageLimit = 100
	// lineBatchSize is the number of entries whose lines one statement reads.
	lineBatchSize = 2000
)

// EntryQuery selects one page of the journal. Every field is optional.
type EntryQuery struct {
	Limit int
	// Cursor is the ID of the last entry of the previous page.
	Cursor string
	Filter EntryFilter
}

// EntryPage is one page of the journal. NextCursor is nil on the last page.
type EntryPage struct {
	Items      []*JournalEntry
	NextCursor *string
}

// List returns entries with their lines, newest first.
func (j *Journal) List(ctx context.Context, companyID uuid.UUID, query EntryQuery) (page EntryPage, err error) {
	err = database.ReadSnapshot(j.feed.DB(ctx), func(snapshot *gorm.DB) error {
		// A cached generic plan assumes a short period, and reads every matching line to return one page.
		if err := database.ForceCustomPlans(snapshot); err != nil {
			return err
		}
		page, err = readPage(snapshot, companyID, query)
		return err
	})
	return page, err
}

func readPage(db *gorm.DB, companyID uuid.UUID, query EntryQuery) (EntryPage, error) {
	statement := query.Filter.selectEntries(db, companyID)
	if query.Cursor != "" {
		lastID, err := uuid.Parse(query.Cursor)
		if err != nil {
			return EntryPage{}, apperror.NewInvalidField("cursor", "Pass the nextCursor of the previous page as the cursor.")
		}
		statement = statement.Where("(date, id) < (SELECT date, id FROM journal_entries WHERE company_id = ? AND id = ?)", companyID, lastID)
	}

	var page EntryPage
	limit := cmp.Or(query.Limit, defaultPageLimit)
	if err := statement.Order("date DESC, id DESC").Limit(limit + 1).Find(&page.Items).Error; err != nil {
		return EntryPage{}, fmt.Errorf("list journal entries: %w", err)
	}
	if len(page.Items) > limit {
		page = EntryPage{Items: page.Items[:limit], NextCursor: new(page.Items[limit-1].ID.String())}
	}
	if err := markReversed(db, companyID, page.Items); err != nil {
		return EntryPage{}, err
	}
	return page, loadLines(db, companyID, page.Items)
}

// ListEntries returns every entry that matches filter with its lines, oldest first.
func ListEntries(db *gorm.DB, companyID uuid.UUID, filter EntryFilter) ([]*JournalEntry, error) {
	var entries []*JournalEntry
	if err := filter.selectEntries(db, companyID).Order("date, id").Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("list journal entries: %w", err)
	}
	for batch := range slices.Chunk(entries, lineBatchSize) {
		if err := loadLines(db, companyID, batch); err != nil {
			return nil, err
		}
	}
	return entries, nil
}

func indexEntries(entries []*JournalEntry) ([]uuid.UUID, map[uuid.UUID]*JournalEntry) {
	ids := make([]uuid.UUID, len(entries))
	entriesByID := make(map[uuid.UUID]*JournalEntry, len(entries))
	for index, entry := range entries {
		ids[index], entriesByID[entry.ID] = entry.ID, entry
	}
	return ids, entriesByID
}

func markReversed(db *gorm.DB, companyID uuid.UUID, entries []*JournalEntry) error {
	ids, entriesByID := indexEntries(entries)
	var reversedIDs []uuid.UUID
	err := db.Model(&JournalEntry{}).Where("company_id = ? AND reversed_entry_id IN ?", companyID, ids).
		Pluck("reversed_entry_id", &reversedIDs).Error
	if err != nil {
		return fmt.Errorf("find reversals of %d journal entries: %w", len(ids), err)
	}
	for _, id := range reversedIDs {
		entriesByID[id].IsReversed = true
	}
	return nil
}

func loadLines(db *gorm.DB, companyID uuid.UUID, entries []*JournalEntry) error {
	ids, entriesByID := indexEntries(entries)
	var lines []JournalLine
	if err := db.Where("company_id = ? AND entry_id IN ?", companyID, ids).Order("line_index").Find(&lines).Error; err != nil {
		return fmt.Errorf("load lines of %d journal entries: %w", len(ids), err)
	}
	for _, line := range lines {
		entry := entriesByID[line.EntryID]
		entry.Lines = append(entry.Lines, line)
	}
	return nil
}
