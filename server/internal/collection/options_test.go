package collection_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/collection"
	"corbel/server/internal/testserver"
)

// sampleRecord exercises the options that contacts do not use.
type sampleRecord struct {
	collection.Base
	Name     string
	Children []string `gorm:"-"`
}

type sampleOptions = collection.Options[*sampleRecord]

type sampleFixture struct {
	*collection.Collection[*sampleRecord]
	server    *testserver.Server
	companyID uuid.UUID
	ids       []uuid.UUID
}

// createSamples returns a collection with the records "a", "b" and "c".
func createSamples(t *testing.T, options sampleOptions) sampleFixture {
	t.Helper()
	server := testserver.Start(t)
	require.NoError(t, server.DB.AutoMigrate(&sampleRecord{}))
	options.EntityType, options.Label = "sample", "sample"
	samples := sampleFixture{Collection: collection.New(server.App.Feed, options), server: server, companyID: uuid.New()}
	samples.RegisterFeed(func(record *sampleRecord) any { return record })
	for _, name := range []string{"a", "b", "c"} {
		record, err := samples.Put(t.Context(), samples.companyID, &sampleRecord{Base: collection.Base{ID: uuid.New()}, Name: name})
		require.NoError(t, err)
		samples.ids = append(samples.ids, record.ID)
	}
	return samples
}

func TestDeleteRemovesRowByDefault(t *testing.T) {
	samples := createSamples(t, sampleOptions{})

	require.NoError(t, samples.Delete(t.Context(), samples.companyID, samples.ids[0], 1))

	var names []string
	require.NoError(t, samples.server.DB.Model(&sampleRecord{}).Where("company_id = ?", samples.companyID).Pluck("name", &names).Error)
	assert.ElementsMatch(t, []string{"b", "c"}, names)
}

func TestDescendingListEndsWithOldestRecord(t *testing.T) {
	samples := createSamples(t, sampleOptions{IsDescending: true})
	firstPage, err := samples.List(t.Context(), samples.companyID, collection.Query{Limit: 2})
	require.NoError(t, err)

	lastPage, err := samples.List(t.Context(), samples.companyID, collection.Query{Cursor: *firstPage.NextCursor})

	require.NoError(t, err)
	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, "a", lastPage.Items[0].Name)
}

func TestLockTakesPrecedenceOverStaleVersion(t *testing.T) {
	errLocked := apperror.NewConflict("sample_locked", "This sample is locked.")
	samples := createSamples(t, sampleOptions{CheckWritable: func(*sampleRecord) error { return errLocked }})

	assert.ErrorIs(t, samples.Delete(t.Context(), samples.companyID, samples.ids[0], 7), errLocked)
}

func TestGetLoadsChildren(t *testing.T) {
	samples := createSamples(t, sampleOptions{LoadChildren: func(db *gorm.DB, records []*sampleRecord) error {
		return db.Raw("SELECT 'child'").Scan(&records[0].Children).Error
	}})

	record, err := samples.Get(t.Context(), samples.companyID, samples.ids[0])

	require.NoError(t, err)
	assert.Equal(t, []string{"child"}, record.Children)
}

func TestLargeRecordGetsFeedPageOfItsOwn(t *testing.T) {
	samples := createSamples(t, sampleOptions{EstimateSize: func(*sampleRecord) int { return 8 << 20 }})

	page, err := samples.server.App.Feed.ReadPage(t.Context(), samples.companyID, 0, 500)

	require.NoError(t, err)
	assert.Len(t, page.Entries, 1)
}
