package database

import (
	"fmt"
	"strings"

	"gorm.io/gorm"
)

// relpages is the size at the last ANALYZE. Any plan is fast on a table of 16 pages or fewer.
const grownTablesSQL = `
	SELECT oid::regclass::text FROM pg_class
	WHERE relkind = 'r' AND relnamespace = current_schema()::regnamespace
		AND pg_relation_size(oid) / current_setting('block_size')::int > greatest(2 * relpages, 16)`

// analyzeSampleSQL reads 3,000 rows of each table, a tenth of the sample that autovacuum takes later.
const analyzeSampleSQL = "SELECT set_config('default_statistics_target', '10', true); ANALYZE (SKIP_LOCKED) "

// AnalyzeGrownTables updates the planner statistics of each table that has doubled in size since
// its last ANALYZE. With the statistics of a small table, PostgreSQL finds a record by ID by
// scanning all records of its company, and a prepared statement keeps that plan.
func AnalyzeGrownTables(db *gorm.DB) error {
	var quotedNames []string
	if err := db.Raw(grownTablesSQL).Scan(&quotedNames).Error; err != nil {
		return fmt.Errorf("list grown tables: %w", err)
	}
	if len(quotedNames) == 0 {
		return nil
	}
	if err := db.Exec(analyzeSampleSQL + strings.Join(quotedNames, ", ")).Error; err != nil {
		return fmt.Errorf("analyze tables %v: %w", quotedNames, err)
	}
	return nil
}
