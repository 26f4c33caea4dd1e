package masterdata

import (
	"regexp"
	"slices"
	"strings"
)

const ignoredFieldKey = "ignore"

// headerNotePattern matches what follows a field's name in "Price (EUR)", "Price in €" or "Name (s.nom)".
var headerNotePattern = regexp.MustCompile(`(?i)\s*[(\[].*$|(\s+in)?[\s_]*([€$£]|\b(eur|usd|gbp|chf))$`)

// neutralNotePattern matches a normalized note that leaves a number's meaning as it is, unlike "gross" or "per 100".
var neutralNotePattern = regexp.MustCompile(`^(in|euro?|usd|gbp|chf|net|netto|(ex|ex[ck]l|excluding|without|plus|zzgl|ohne)(vat|tax|mwst|ust)|` +
	`per|pro|je|each|unit|piece|pcs|einheit|stuck|stk|m|m2|qm|m3|l|kg|h)*$`)

// schema lists the fields of records of type R and recognizes their headers.
type schema[R any] struct {
	fields []field[R]
	// nameKeys are the fields of which a mapping needs at least one.
	nameKeys []string
	// suggestOtherField returns the field of a header that matches no alias.
	suggestOtherField func(header string) string

	aliasByWord map[string]alias
}

type alias struct {
	fieldKey string
	// rank decides between columns that match the same field. The lowest wins.
	rank int
}

func newSchema[R any](fields []field[R], nameKeys []string, suggestOtherField func(string) string) *schema[R] {
	aliasByWord := map[string]alias{}
	for _, field := range slices.Backward(fields) {
		words := slices.Concat([]string{normalizeWord(field.label)}, strings.Fields(field.aliases))
		for rank, word := range slices.Backward(words) {
			aliasByWord[word] = alias{fieldKey: field.key, rank: rank}
		}
	}
	return &schema[R]{fields: fields, nameKeys: nameKeys, suggestOtherField: suggestOtherField, aliasByWord: aliasByWord}
}

func (s *schema[R]) findField(key string) *field[R] {
	index := slices.IndexFunc(s.fields, func(candidate field[R]) bool { return candidate.key == key })
	if index < 0 {
		return nil
	}
	return &s.fields[index]
}

func (s *schema[R]) findAlias(header string) (alias, bool) {
	header = strings.ReplaceAll(header, "#", " no")
	if match, isFound := s.aliasByWord[normalizeWord(header)]; isFound {
		return match, true
	}
	note := headerNotePattern.FindString(header)
	match, isFound := s.aliasByWord[normalizeWord(strings.TrimSuffix(header, note))]
	if isFound && s.findField(match.fieldKey).isNumeric {
		return match, neutralNotePattern.MatchString(normalizeWord(note))
	}
	return match, isFound
}

func (s *schema[R]) isKnownHeader(header string) bool {
	_, isFound := s.findAlias(header)
	return isFound
}

// suggestFields sets the field of each column from its header. An empty column is ignored.
func (s *schema[R]) suggestFields(columns []*column) {
	type assignment struct {
		column *column
		rank   int
	}
	bestByKey := map[string]assignment{}
	for _, current := range columns {
		current.Field = ignoredFieldKey
		if len(current.Samples) == 0 || !current.hasHeader {
			continue
		}
		current.Field = s.suggestOtherField(current.Header)
		match, isFound := s.findAlias(current.Header)
		if !isFound {
			continue
		}
		if s.findField(match.fieldKey).isRepeatable {
			current.Field = match.fieldKey
		} else if best, isAssigned := bestByKey[match.fieldKey]; !isAssigned || match.rank < best.rank {
			bestByKey[match.fieldKey] = assignment{current, match.rank}
		}
	}
	for key, best := range bestByKey {
		best.column.Field = key
	}
}
