package searchindex

import (
	"bytes"
	"math"
	"slices"
	"strings"

	"github.com/google/uuid"
)

// entryOverheadBytes is the size of an entry without the content of its strings.
const entryOverheadBytes = 48

// Key is the position of a record in a list.
type Key struct {
	SortKey string
	ID      uuid.UUID
}

type entry struct {
	Key
	searchText string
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
	keptEntries := slices.DeleteFunc(slices.Clone(i.entries), func(current entry) bool { return isRemoved[current.ID] })
	i.entries = slices.Concat(keptEntries, addedEntries)
	slices.SortFunc(i.entries, func(a, b entry) int { return i.compareKeys(a.Key, b.Key) })
	return i
}

func (i index) findIDs(query Query) []uuid.UUID {
	var ids []uuid.UUID
	for _, candidate := range i.listEntriesAfter(query.After) {
		if slices.ContainsFunc(query.Words, func(word string) bool { return !strings.Contains(candidate.searchText, word) }) {
			continue
		}
		if ids = append(ids, candidate.ID); len(ids) == query.Limit {
			break
		}
	}
	return ids
}

func (i index) listEntriesAfter(key *Key) []entry {
	if key == nil {
		return i.entries
	}
	startIndex, isFound := slices.BinarySearchFunc(i.entries, *key, func(current entry, target Key) int { return i.compareKeys(current.Key, target) })
	if isFound {
		startIndex++
	}
	return i.entries[startIndex:]
}

func (i index) estimateSize() uint32 {
	byteCount := entryOverheadBytes
	for _, current := range i.entries {
		byteCount += entryOverheadBytes + len(current.SortKey) + len(current.searchText)
	}
	return uint32(min(byteCount, math.MaxInt32))
}
