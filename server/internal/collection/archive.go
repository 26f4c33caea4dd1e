package collection

import (
	"context"
	"time"

	"github.com/google/uuid"

	"corbel/server/internal/changefeed"
)

// ArchiveState is embedded in the models that can be archived.
type ArchiveState struct {
	ArchivedAt *time.Time
}

// GetArchiveState implements ArchivableRecord.
func (a *ArchiveState) GetArchiveState() *ArchiveState {
	return a
}

// ArchivableRecord is a pointer to a model that embeds Base and ArchiveState.
type ArchivableRecord interface {
	Record
	GetArchiveState() *ArchiveState
}

// SetArchived moves a record into or out of the archive. Repeating it changes nothing.
func SetArchived[R ArchivableRecord](ctx context.Context, records *Collection[R], companyID, id uuid.UUID, isArchived bool) (R, error) {
	return records.Write(ctx, companyID, func(tx *changefeed.Tx) (R, error) {
		record, err := records.Find(tx, id)
		if err != nil {
			return record, err
		}
		state := record.GetArchiveState()
		if isArchived == (state.ArchivedAt != nil) {
			return record, nil
		}
		state.ArchivedAt = nil
		if isArchived {
			state.ArchivedAt = &tx.Now
		}
		return record, records.Update(tx, record, "archived_at")
	})
}
