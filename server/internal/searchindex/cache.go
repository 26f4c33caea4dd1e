// Package searchindex finds records by substrings of their search texts, which it caches in memory.
// A trigram index in PostgreSQL would double the time of an import, and cannot serve words of fewer
// than three letters.
package searchindex

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/maypok86/otter/v2"
	"gorm.io/gorm"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/database"
)

const (
	// maxCacheBytes bounds the indexes of one entity type. 50,000 products take about 10 MB.
	maxCacheBytes = 64 << 20
	maxIdleTime   = 10 * time.Minute
)

// Source describes the records of one entity type.
type Source struct {
	EntityType   string
	IsDescending bool
	// Select starts a query on the undeleted records of a company.
	Select func(db *gorm.DB, companyID uuid.UUID) *gorm.DB
}

// Query selects the first Limit records that contain all Words. After is nil for the first page.
type Query struct {
	Words []string
	After *Key
	Limit int
}

// indexStore hides otter's generic type, which every package that imports it would compile again.
type indexStore interface {
	GetIfPresent(companyID uuid.UUID) (index, bool)
	Set(companyID uuid.UUID, current index) (index, bool)
}

// Cache holds the indexes of the companies that searched recently.
type Cache struct {
	feed    *changefeed.Feed
	source  Source
	indexes indexStore
}

// NewCache returns an empty cache for the records of source.
func NewCache(feed *changefeed.Feed, source Source) *Cache {
	indexes := otter.Must(&otter.Options[uuid.UUID, index]{
		MaximumWeight:    maxCacheBytes,
		Weigher:          func(_ uuid.UUID, cached index) uint32 { return cached.estimateSize() },
		ExpiryCalculator: otter.ExpiryAccessing[uuid.UUID, index](maxIdleTime),
	})
	return &Cache{feed: feed, source: source, indexes: indexes}
}

// FindKeys returns the matches in list order. It first applies the change feed to the index, so it
// sees every committed write, also those of other instances.
func (c *Cache) FindKeys(ctx context.Context, companyID uuid.UUID, query Query) ([]Key, error) {
	cached, isCached := c.indexes.GetIfPresent(companyID)
	var current index
	var err error
	if isCached {
		current, err = c.updateIndex(ctx, companyID, cached)
	} else {
		current, err = c.buildIndex(ctx, companyID)
	}
	if err != nil {
		return nil, fmt.Errorf("load search index of entity type %q: %w", c.source.EntityType, err)
	}
	if current.revision > cached.revision {
		c.indexes.Set(companyID, current)
	}
	return current.findKeys(query), nil
}

// buildIndex reads the revision first, so that a concurrent write is applied twice and never missed.
func (c *Cache) buildIndex(ctx context.Context, companyID uuid.UUID) (index, error) {
	revision, err := c.feed.GetRevision(ctx, companyID)
	if err != nil {
		return index{}, err
	}
	entries, err := readEntries(c.source.Select(c.feed.DB(ctx), companyID))
	return index{revision: revision, isDescending: c.source.IsDescending}.replaceEntries(nil, entries), err
}

func (c *Cache) updateIndex(ctx context.Context, companyID uuid.UUID, cached index) (index, error) {
	changedIDs, revision, err := c.feed.ListChangedIDs(ctx, companyID, c.source.EntityType, cached.revision)
	cached.revision = revision
	if err != nil || len(changedIDs) == 0 {
		return cached, err
	}
	entries, err := readEntries(c.source.Select(c.feed.DB(ctx), companyID).Where("id = ANY(?)", database.UUIDArray(changedIDs)))
	return cached.replaceEntries(changedIDs, entries), err
}

func readEntries(query *gorm.DB) (entries []entry, err error) {
	rows, err := query.Select("id, sort_key, search_text").Rows()
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	for rows.Next() {
		var current entry
		if err := rows.Scan(&current.ID, &current.SortKey, &current.searchText); err != nil {
			return nil, err
		}
		current.signature = buildSignature(current.searchText)
		entries = append(entries, current)
	}
	return entries, rows.Err()
}
