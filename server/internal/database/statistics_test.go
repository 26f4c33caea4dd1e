package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/database"
	"corbel/server/internal/testserver"
)

func TestAnalyzeGrownTablesUpdatesOnlyTablesThatDoubled(t *testing.T) {
	db, err := database.Open(t.Context(), testserver.CreateEmptyDatabase(t), 2)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	require.NoError(t, db.Exec(`
		CREATE TABLE doubled AS SELECT generate_series(1, 5000);
		CREATE TABLE stable AS SELECT generate_series(1, 5000);
		ANALYZE doubled, stable;
		INSERT INTO doubled SELECT generate_series(1, 10000);
		INSERT INTO stable SELECT generate_series(1, 1000)`).Error)

	require.NoError(t, database.AnalyzeGrownTables(db))

	var estimatedRowCounts []int
	require.NoError(t, db.Raw("SELECT reltuples::int FROM pg_class WHERE relname IN ('doubled', 'stable') ORDER BY relname").
		Scan(&estimatedRowCounts).Error)
	assert.Equal(t, []int{15000, 5000}, estimatedRowCounts)
}
