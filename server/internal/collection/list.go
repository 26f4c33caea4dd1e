package collection

import (
	"cmp"
	"context"
	"encoding/base64"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/searchindex"
)

const defaultPageLimit = 100

// Query selects one page of a list. Every field is optional.
type Query struct {
	Limit  int
	Cursor string
	Search string
	// Filter adds conditions with Where, or omits large columns.
	Filter func(statement *gorm.DB) *gorm.DB
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[R Record] struct {
	Items      []R
	NextCursor *string
}

// List returns the records that match query, in the order of their sort keys.
func (c *Collection[R]) List(ctx context.Context, companyID uuid.UUID, query Query) (Page[R], error) {
	query.Limit = cmp.Or(query.Limit, defaultPageLimit)
	after, err := decodeCursor(query.Cursor)
	if err != nil {
		return Page[R]{}, apperror.NewInvalidField("cursor", "Pass the nextCursor of the previous page as the cursor.")
	}
	if query.Search != "" {
		return c.searchPage(ctx, companyID, query, after)
	}
	return c.readPage(c.SelectIn(c.feed.DB(ctx), companyID), query, after)
}

// readPage returns the candidates that match query. after is nil for the first page.
func (c *Collection[R]) readPage(candidates *gorm.DB, query Query, after *searchindex.Key) (Page[R], error) {
	statement := filterByWords(c.selectAfter(candidates, after), query.Search)
	if query.Filter != nil {
		statement = query.Filter(statement)
	}
	var records []R
	if err := statement.Order(c.getListOrder()).Limit(query.Limit + 1).Find(&records).Error; err != nil {
		return Page[R]{}, err
	}
	if len(records) <= query.Limit {
		return Page[R]{Items: records}, nil
	}
	last := records[query.Limit-1].GetBase()
	nextCursor := encodeCursor(searchindex.Key{SortKey: last.SortKey, ID: last.ID})
	return Page[R]{Items: records[:query.Limit], NextCursor: &nextCursor}, nil
}

func (c *Collection[R]) selectAfter(statement *gorm.DB, after *searchindex.Key) *gorm.DB {
	switch {
	case after == nil:
		return statement
	case c.options.IsDescending:
		return statement.Where("(sort_key, id) < (?, ?)", after.SortKey, after.ID)
	default:
		return statement.Where("(sort_key, id) > (?, ?)", after.SortKey, after.ID)
	}
}

func (c *Collection[R]) getListOrder() string {
	if c.options.IsDescending {
		return "sort_key DESC, id DESC"
	}
	return "sort_key, id"
}

func encodeCursor(last searchindex.Key) string {
	return base64.RawURLEncoding.EncodeToString([]byte(last.ID.String() + " " + last.SortKey))
}

// decodeCursor returns nil for an empty cursor.
func decodeCursor(cursor string) (*searchindex.Key, error) {
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || cursor == "" {
		return nil, err
	}
	idText, sortKey, _ := strings.Cut(string(decoded), " ")
	id, err := uuid.Parse(idText)
	return &searchindex.Key{SortKey: sortKey, ID: id}, err
}
