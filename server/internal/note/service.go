// Package note stores notes on contacts, products and sites.
package note

import (
	"strings"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
)

// Target is the collection of one TargetType.
type Target interface {
	RequireReferences(tx *changefeed.Tx, field string, ids ...uuid.UUID) error
	AddDeleteHook(hook collection.DeleteHook)
}

// Service reads and writes notes.
type Service struct {
	*collection.Collection[*Note]
	targets map[TargetType]Target
}

// NewService returns the service. Deleting a record of a target deletes its notes.
func NewService(feed *changefeed.Feed, contacts, products, sites Target) *Service {
	service := &Service{targets: map[TargetType]Target{TargetContact: contacts, TargetProduct: products, TargetSite: sites}}
	service.Collection = collection.New(feed, collection.Options[*Note]{
		EntityType:      "note",
		Label:           "note",
		IsDescending:    true,
		ListSearchTerms: func(note *Note) []string { return []string{note.Text} },
		EstimateSize:    func(note *Note) int { return len(note.Text) },
		BeforePut:       service.prepareNote,
	})
	for targetType, target := range service.targets {
		target.AddDeleteHook(func(tx *changefeed.Tx, id uuid.UUID) error {
			return service.RemoveWhere(tx, "target_type = ? AND target_id = ?", targetType, id)
		})
	}
	return service
}

func (s *Service) prepareNote(tx *changefeed.Tx, note, stored *Note) error {
	note.Text = strings.TrimSpace(note.Text)
	if note.Text == "" {
		return apperror.NewInvalidField("text", "Write a note.")
	}
	if stored != nil {
		note.WrittenAt = stored.WrittenAt
	} else if note.WrittenAt.Unix() <= 0 || note.WrittenAt.After(tx.Now) {
		note.WrittenAt = tx.Now
	}
	return s.targets[note.TargetType].RequireReferences(tx, "targetId", note.TargetID)
}
