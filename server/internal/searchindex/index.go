package searchindex

import (
	"bytes"
	"math"
	"slices"
	"sort"
	"strings"

	"github.com/google/uuid"
)

// entryOverheadBytes is the size of an entry without the content of its strings.
const entryOverheadBytes = 80

// Key is the position of a record in a list.
type Key struct {
	SortKey string
	ID      uuid.UUID
}

type entry struct {
	Key
	searchText string
	signature  signature
}

func (e *entry) hasAllWords(words []string) bool {
	return !slices.ContainsFunc(words, func(word string) bool { return !strings.Contains(e.searchText, word) })
}

// index is an immutable copy of the search texts of one company's records, in list order.
// It includes every change up to revision.
type index struct {
	revision     int64
	isDescending bool
	entries      []entry
}

// compareKeys agrees with PostgreSQL, because sort_key has the collation "C".
func (i index) compareKeys(a, b Key) int {
	if i.isDescending {
		a, b = b, a
	}
	if order := strings.Compare(a.SortKey, b.SortKey); order != 0 {
		return order
	}
	return bytes.Compare(a.ID[:], b.ID[:])
}

// replaceEntries returns a copy that has addedEntries, and none of the earlier entries of removedIDs.
func (i index) replaceEntries(removedIDs []uuid.UUID, addedEntries []entry) index {
	isRemoved := make(map[uuid.UUID]bool, len(removedIDs))
	for _, id := range removedIDs {
		isRemoved[id] = true
	}
	slices.SortFunc(addedEntries, func(a, b entry) int { return i.compareKeys(a.Key, b.Key) })

	merged, remaining := make([]entry, 0, len(i.entries)+len(addedEntries)), i.entries
	for _, added := range addedEntries {
		precedingCount := i.countEntriesUpTo(remaining, added.Key)
		merged = append(appendKeptEntries(merged, remaining[:precedingCount], isRemoved), added)
		remaining = remaining[precedingCount:]
	}
	i.entries = appendKeptEntries(merged, remaining, isRemoved)
	return i
}

func appendKeptEntries(target, entries []entry, isRemoved map[uuid.UUID]bool) []entry {
	for _, current := range entries {
		if !isRemoved[current.ID] {
			target = append(target, current)
		}
	}
	return target
}

// countEntriesUpTo includes an entry that has key.
func (i index) countEntriesUpTo(entries []entry, key Key) int {
	return sort.Search(len(entries), func(entryIndex int) bool { return i.compareKeys(entries[entryIndex].Key, key) > 0 })
}

func (i index) findKeys(query Query) []Key {
	candidates := i.entries
	if query.After != nil {
		candidates = candidates[i.countEntriesUpTo(candidates, *query.After):]
	}
	var keys []Key
	querySignature := buildSignature(query.Words...)
	for _, candidate := range candidates {
		if !candidate.signature.hasAllBits(&querySignature) || !candidate.hasAllWords(query.Words) {
			continue
		}
		if keys = append(keys, candidate.Key); len(keys) == query.Limit {
			break
		}
	}
	return keys
}

func (i index) estimateSize() uint32 {
	byteCount := entryOverheadBytes
	for _, current := range i.entries {
		byteCount += entryOverheadBytes + len(current.SortKey) + len(current.searchText)
	}
	return uint32(min(byteCount, math.MaxInt32))
}
