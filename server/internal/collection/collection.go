// Package collection stores the records of one entity type: scoped to a company, versioned,
// searchable, and published to the change feed.
package collection

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/database"
	"corbel/server/internal/searchindex"
)

// Base holds the columns that every collection's model embeds. The collection maintains them.
type Base struct {
	CompanyID  uuid.UUID `gorm:"type:uuid;primaryKey;index:,composite:list_order,priority:1"`
	ID         uuid.UUID `gorm:"type:uuid;primaryKey;index:,composite:list_order,priority:3"`
	Version    int       `gorm:"not null"`
	CreatedAt  time.Time `gorm:"not null;autoCreateTime:false"`
	UpdatedAt  time.Time `gorm:"not null;autoUpdateTime:false"`
	DeletedAt  *time.Time
	SortKey    string `gorm:"type:text COLLATE \"C\";not null;index:,composite:list_order,priority:2"`
	SearchText string `gorm:"not null"`
}

// GetBase implements Record.
func (b *Base) GetBase() *Base { return b }

// Record is a pointer to a model that embeds Base.
type Record interface {
	GetBase() *Base
}

// Options describes an entity type. Only EntityType and Label are required.
type Options[R Record] struct {
	// EntityType names the records in the change feed.
	EntityType string
	// Label is the users' word for one record, used in error messages.
	Label string
	// IsSoftDeleted keeps deleted rows, so that RequireReferences can restore them.
	IsSoftDeleted bool

	// BuildSortKey returns the text that orders lists. The default order is by creation time.
	BuildSortKey func(record R) string
	// IsDescending reverses the order of lists.
	IsDescending bool
	// ListSearchTerms returns the texts that a search covers.
	ListSearchTerms func(record R) []string
	// EstimateSize returns the approximate bytes of the record's JSON. Set it for types that can be large.
	EstimateSize func(record R) int
	// LoadChildren reads rows of other tables into records. List and Put do not call it.
	LoadChildren func(db *gorm.DB, records []R) error

	// CheckWritable rejects Put and Delete on a locked record, whatever version they name.
	CheckWritable func(stored R) error
	// BeforePut validates record and copies the server's own fields from stored, which is nil on creation.
	BeforePut func(tx *changefeed.Tx, record, stored R) error
	// AfterPut runs once the row is written.
	AfterPut func(tx *changefeed.Tx, record, stored R) error
	// BeforeDelete rejects a deletion or removes dependent rows.
	BeforeDelete func(tx *changefeed.Tx, stored R) error
	// BeforeRestore adapts a soft-deleted record, for example when its unique number was reused.
	BeforeRestore func(tx *changefeed.Tx, stored R) error
}

// Collection reads and writes records of type R. Methods that take a context run on their own;
// methods that take a Tx are parts of a larger write.
type Collection[R Record] struct {
	feed        *changefeed.Feed
	options     Options[R]
	deleteHooks []DeleteHook
	childTypes  []ChildType
	searchCache *searchindex.Cache
}

// New returns the collection that options describes.
func New[R Record](feed *changefeed.Feed, options Options[R]) *Collection[R] {
	records := &Collection[R]{feed: feed, options: options}
	records.searchCache = searchindex.NewCache(feed, searchindex.Source{
		EntityType: options.EntityType, IsDescending: options.IsDescending, Select: records.SelectIn,
	})
	return records
}

// RegisterFeed makes the change feed return this collection's records as encode represents them.
func (c *Collection[R]) RegisterFeed(encode func(record R) any) {
	load := func(db *gorm.DB, companyID uuid.UUID, ids []uuid.UUID) (map[uuid.UUID]any, error) {
		records, err := c.loadRecords(c.SelectIn(db, companyID).Where("id = ANY(?)", database.UUIDArray(ids)))
		if err != nil {
			return nil, err
		}
		encodedByID := make(map[uuid.UUID]any, len(records))
		for _, record := range records {
			encodedByID[record.GetBase().ID] = encode(record)
		}
		return encodedByID, nil
	}
	c.feed.RegisterLoader(c.options.EntityType, load)
}
