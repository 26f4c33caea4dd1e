package searchindex

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

var (
	idGenerator   = rapid.Map(rapid.ByteMax(20), func(firstByte byte) uuid.UUID { return uuid.UUID{firstByte} })
	wordGenerator = rapid.StringMatching(`[abλ]{1,3}`)
)

func generateKey(t *rapid.T) Key {
	return Key{SortKey: wordGenerator.Draw(t, "sortKey"), ID: idGenerator.Draw(t, "id")}
}

func generateEntry(t *rapid.T) entry {
	searchText := rapid.StringMatching(`[abλ ]{0,12}`).Draw(t, "searchText")
	return entry{Key: generateKey(t), searchText: searchText, signature: buildSignature(searchText)}
}

func scanEntries(order index, entryByID map[uuid.UUID]entry, query Query) (keys []Key) {
	for _, current := range slices.SortedFunc(maps.Values(entryByID), func(a, b entry) int { return order.compareKeys(a.Key, b.Key) }) {
		isAfterCursor := query.After == nil || order.compareKeys(current.Key, *query.After) > 0
		if isAfterCursor && current.hasAllWords(query.Words) && len(keys) < query.Limit {
			keys = append(keys, current.Key)
		}
	}
	return keys
}

func TestUpdatedIndexFindsSameKeysAsFullScan(t *testing.T) {
	entriesGenerator := rapid.SliceOfNDistinct(rapid.Custom(generateEntry), 0, 10, func(current entry) uuid.UUID { return current.ID })
	rapid.Check(t, func(t *rapid.T) {
		actual, entryByID := index{isDescending: rapid.Bool().Draw(t, "isDescending")}, map[uuid.UUID]entry{}
		for _, addedEntries := range rapid.SliceOf(entriesGenerator).Draw(t, "updates") {
			changedIDs := []uuid.UUID{idGenerator.Draw(t, "deletedID")}
			delete(entryByID, changedIDs[0])
			for _, added := range addedEntries {
				changedIDs, entryByID[added.ID] = append(changedIDs, added.ID), added
			}
			actual = actual.replaceEntries(changedIDs, addedEntries)
		}
		query := Query{
			Words: rapid.SliceOfN(wordGenerator, 0, 2).Draw(t, "words"),
			After: rapid.Ptr(rapid.Custom(generateKey), true).Draw(t, "after"),
			Limit: rapid.IntRange(1, 30).Draw(t, "limit"),
		}

		assert.Equal(t, scanEntries(actual, entryByID, query), actual.findKeys(query))
	})
}
