package migrations_test

import (
	"context"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"corbel/server/internal/database"
	"corbel/server/internal/testserver"
	"corbel/server/migrations"
)

const minPoolSize = 2

func openDatabase(t *testing.T, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL, minPoolSize)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}

func applyWithTimeout(ctx context.Context, db *gorm.DB) error {
	ctx, cancel := context.WithTimeout(ctx, time.Minute)
	defer cancel()
	return migrations.Apply(ctx, db)
}

func TestInstancesCanMigrateConcurrently(t *testing.T) {
	databaseURL := testserver.CreateEmptyDatabase(t)

	var instances sync.WaitGroup
	for range 3 {
		db := openDatabase(t, databaseURL)
		instances.Go(func() { assert.NoError(t, applyWithTimeout(t.Context(), db)) })
	}
	instances.Wait()
}

// AutoMigrate reverts a step that contradicts a model's tags, and it does so only at the second start.
func TestSecondRunChangesNoTable(t *testing.T) {
	db := openDatabase(t, testserver.CreateEmptyDatabase(t))
	require.NoError(t, applyWithTimeout(t.Context(), db))
	var statements []string
	require.NoError(t, db.Callback().Raw().Register("record_statement", func(db *gorm.DB) {
		if statement := db.Statement.SQL.String(); !strings.HasPrefix(statement, "SELECT") {
			statements = append(statements, statement)
		}
	}))

	require.NoError(t, applyWithTimeout(t.Context(), db))

	assert.Empty(t, statements)
}
