// Package migrations brings the database schema up to date.
package migrations

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"github.com/pressly/goose/v3"
	"gorm.io/gorm"
)

//go:embed steps/*.sql
var stepFiles embed.FS

// Apply runs AutoMigrate and then the pending SQL steps. Instances that start together take turns.
func Apply(ctx context.Context, db *gorm.DB) error {
	db = db.WithContext(ctx)
	// This transaction only holds the lock; the migrations run on other connections of the pool.
	return db.Transaction(func(lockHolder *gorm.DB) error {
		if err := lockHolder.Exec("SELECT pg_advisory_xact_lock(hashtext('corbel.migrations'))").Error; err != nil {
			return fmt.Errorf("acquire migration lock: %w", err)
		}
		if err := db.AutoMigrate(models...); err != nil {
			return fmt.Errorf("migrate models: %w", err)
		}
		return applySteps(ctx, db)
	})
}

func applySteps(ctx context.Context, db *gorm.DB) error {
	pool, poolErr := db.DB()
	steps, stepsErr := fs.Sub(stepFiles, "steps")
	if err := errors.Join(poolErr, stepsErr); err != nil {
		return err
	}
	// Branches merge in any order, so a step may be older than the newest applied one.
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, steps, goose.WithAllowOutofOrder(true))
	if err != nil {
		return fmt.Errorf("load migration steps: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migration steps: %w", err)
	}
	return nil
}
