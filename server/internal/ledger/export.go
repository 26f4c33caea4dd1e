package ledger

import (
	"context"

	"github.com/google/uuid"

	"corbel/server/api"
)

const exportPageLimit = 500

// ForEachEntry visits the API representation of each of a company's journal entries.
func (j *Journal) ForEachEntry(ctx context.Context, companyID uuid.UUID, visit func(entry api.JournalEntry) error) error {
	for query := (EntryQuery{Limit: exportPageLimit}); ; {
		page, err := j.List(ctx, companyID, query)
		if err != nil {
			return err
		}
		for _, entry := range page.Items {
			if err := visit(encodeEntry(entry)); err != nil {
				return err
			}
		}
		if page.NextCursor == nil {
			return nil
		}
		query.Cursor = *page.NextCursor
	}
}
