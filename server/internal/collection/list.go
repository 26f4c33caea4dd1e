package collection

import (
	"cmp"
	"context"
	"encoding/base64"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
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
	if query.Search != "" {
		return c.searchPage(c.feed.DB(ctx), companyID, query)
	}
	return c.readPage(c.feed.DB(ctx), companyID, query)
}

func (c *Collection[R]) readPage(db *gorm.DB, companyID uuid.UUID, query Query) (Page[R], error) {
	candidates, err := c.selectAfterCursor(db, companyID, query.Cursor)
	if err != nil {
		return Page[R]{}, err
	}
	return c.findMatches(candidates, query)
}

func (c *Collection[R]) selectAfterCursor(db *gorm.DB, companyID uuid.UUID, cursor string) (*gorm.DB, error) {
	statement := c.SelectIn(db, companyID)
	if cursor == "" {
		return statement, nil
	}
	sortKey, id, err := decodeCursor(cursor)
	if err != nil {
		return nil, apperror.NewInvalidField("cursor", "Pass the nextCursor of the previous page as the cursor.")
	}
	if c.options.IsDescending {
		return statement.Where("(sort_key, id) < (?, ?)", sortKey, id), nil
	}
	return statement.Where("(sort_key, id) > (?, ?)", sortKey, id), nil
}

func (c *Collection[R]) findMatches(candidates *gorm.DB, query Query) (Page[R], error) {
	statement := filterByWords(candidates, query.Search)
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
	return Page[R]{Items: records[:query.Limit], NextCursor: new(encodeCursor(records[query.Limit-1].GetBase()))}, nil
}

func (c *Collection[R]) getListOrder() string {
	if c.options.IsDescending {
		return "sort_key DESC, id DESC"
	}
	return "sort_key, id"
}

func encodeCursor(last *Base) string {
	return base64.RawURLEncoding.EncodeToString([]byte(last.ID.String() + " " + last.SortKey))
}

func decodeCursor(cursor string) (sortKey string, id uuid.UUID, err error) {
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return "", id, err
	}
	idText, sortKey, _ := strings.Cut(string(decoded), " ")
	id, err = uuid.Parse(idText)
	return sortKey, id, err
}
