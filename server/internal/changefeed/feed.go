// Package changefeed serializes each company's writes and lists them in commit order.
package changefeed

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// NotificationChannel is the PostgreSQL channel on which every commit sends a Notification as JSON.
const NotificationChannel = "company_revisions"

// Notification announces a company's revision after a commit.
type Notification struct {
	CompanyID uuid.UUID `json:"companyId"`
	Revision  int64     `json:"revision"`
}

// Loader returns the API representation of the records with the given IDs.
type Loader func(db *gorm.DB, companyID uuid.UUID, ids []uuid.UUID) (map[uuid.UUID]any, error)

// Feed is the entry point of every write and the source of the change feed.
type Feed struct {
	db      *gorm.DB
	now     func() time.Time
	loaders map[string]Loader
	limiter writeLimiter
}

// New returns a feed on db that reads the time from now.
func New(db *gorm.DB, now func() time.Time) *Feed {
	return &Feed{db: db, now: now, loaders: map[string]Loader{}, limiter: writeLimiter{queues: map[uuid.UUID]*writeQueue{}}}
}

// DB returns the pool for reads outside a transaction. Inside one, use Tx.DB: waiting for a second
// connection while holding the company lock can exhaust the pool.
func (f *Feed) DB(ctx context.Context) *gorm.DB { return f.db.WithContext(ctx) }

// Now returns the current time in UTC, at the precision that PostgreSQL stores.
func (f *Feed) Now() time.Time { return f.now().UTC().Truncate(time.Microsecond) }

// RegisterLoader sets the loader of entityType. Call it before the server accepts requests.
func (f *Feed) RegisterLoader(entityType string, loader Loader) { f.loaders[entityType] = loader }

// GetRevision returns the latest committed revision of a company.
func (f *Feed) GetRevision(ctx context.Context, companyID uuid.UUID) (int64, error) {
	var current CompanyRevision
	err := f.DB(ctx).Take(&current, "company_id = ?", companyID).Error
	return current.Revision, err
}
