package collection

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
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

// filterByWords keeps the rows whose search text contains every word of search.
func filterByWords(statement *gorm.DB, search string) *gorm.DB {
	for word := range strings.FieldsSeq(FoldText(search)) {
		statement = statement.Where("search_text LIKE ?", "%"+likeEscaper.Replace(word)+"%")
	}
	return statement
}
