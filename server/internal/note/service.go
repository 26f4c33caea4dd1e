// Package note stores notes on contacts, products and sites.
package note

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
)

// Target is the collection of one TargetType.
type Target interface {
	RequireReferences(tx *changefeed.Tx, field string, ids ...uuid.UUID) error
	AddChildType(childType collection.ChildType)
	OmitChildrenOfDeleted(statement *gorm.DB, companyID uuid.UUID, parentColumn string) *gorm.DB
}

// Service reads and writes notes.
type Service struct {
	*collection.Collection[*Note]
	targets map[TargetType]Target
}

// NewService returns the service. A deleted target keeps its notes, which return when it is restored.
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
	for _, target := range service.targets {
		target.AddChildType(collection.ChildType{EntityType: "note", Select: service.Select, ParentColumn: "target_id"})
	}
	return service
}

// ListByExample returns the notes that match each non-zero field of example, without those of deleted targets.
func (s *Service) ListByExample(ctx context.Context, companyID uuid.UUID, example *Note, query collection.Query) (collection.Page[*Note], error) {
	query.Filter = func(statement *gorm.DB) *gorm.DB {
		for _, target := range s.targets {
			statement = target.OmitChildrenOfDeleted(statement, companyID, "target_id")
		}
		return statement.Where(example)
	}
	return s.List(ctx, companyID, query)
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
