package collection

import (
	"context"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"corbel/server/internal/database"
	"corbel/server/internal/searchindex"
)

var (
	// letterReplacer covers the Latin letters that have no Unicode decomposition.
	letterReplacer = strings.NewReplacer("ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ı", "i")
	likeEscaper    = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)
)

// FoldText removes letter case and accents from text, for searching and sorting.
func FoldText(text string) string {
	unaccented := strings.Map(func(character rune) rune {
		if character > unicode.MaxASCII && unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	return letterReplacer.Replace(unaccented)
}

func splitWords(search string) []string { return strings.Fields(FoldText(search)) }

// filterByWords keeps the rows whose search text contains every word of search.
func filterByWords(statement *gorm.DB, search string) *gorm.DB {
	for _, word := range splitWords(search) {
		statement = statement.Where("search_text LIKE ?", "%"+likeEscaper.Replace(word)+"%")
	}
	return statement
}

// searchPage finds the matches in the search index, and reads only their rows.
func (c *Collection[R]) searchPage(ctx context.Context, companyID uuid.UUID, query Query, after *searchindex.Key) (Page[R], error) {
	keys, err := c.searchCache.FindKeys(ctx, companyID, searchindex.Query{Words: splitWords(query.Search), After: after, Limit: query.Limit + 1})
	if err != nil || len(keys) == 0 {
		return Page[R]{}, err
	}
	ids := make(database.UUIDArray, len(keys))
	for index, key := range keys {
		ids[index] = key.ID
	}
	page, err := c.readPage(c.SelectIn(c.feed.DB(ctx), companyID).Where("id = ANY(?)", ids), query, after)
	if err != nil || len(keys) <= query.Limit {
		return page, err
	}
	if page.NextCursor != nil && *page.NextCursor == encodeCursor(keys[query.Limit-1]) {
		return page, nil
	}
	// The filter or a concurrent write removed or moved a match, so PostgreSQL must scan for later ones.
	return c.readPage(c.SelectIn(c.feed.DB(ctx), companyID), query, after)
}
