// Package contact stores prospects, suppliers and customers.
package contact

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
)

// Service reads and writes contacts.
type Service struct {
	*collection.Collection[*Contact]
}

// NewService returns the service.
func NewService(feed *changefeed.Feed) *Service {
	return &Service{Collection: collection.New(feed, collection.Options[*Contact]{
		EntityType:      "contact",
		Label:           "contact",
		IsSoftDeleted:   true,
		BuildSortKey:    func(contact *Contact) string { return contact.Name },
		ListSearchTerms: listSearchTerms,
		BeforePut:       prepareContact,
	})}
}

// ListByRole returns the contacts that have role, or all contacts when role is empty.
func (s *Service) ListByRole(ctx context.Context, companyID uuid.UUID, role Role, query collection.Query) (collection.Page[*Contact], error) {
	if role != "" {
		query.Filter = func(statement *gorm.DB) *gorm.DB { return statement.Where("roles @> to_jsonb(?::text)", role) }
	}
	return s.List(ctx, companyID, query)
}

// SetArchived archives or restores a contact. Repeating it changes nothing.
func (s *Service) SetArchived(ctx context.Context, companyID, id uuid.UUID, isArchived bool) (*Contact, error) {
	return s.Write(ctx, companyID, func(tx *changefeed.Tx) (*Contact, error) {
		contact, err := s.Find(tx, id)
		if err != nil || isArchived == (contact.ArchivedAt != nil) {
			return contact, err
		}
		contact.ArchivedAt = nil
		if isArchived {
			contact.ArchivedAt = &tx.Now
		}
		return contact, s.Update(tx, contact, "archived_at")
	})
}

func prepareContact(_ *changefeed.Tx, contact, stored *Contact) error {
	if stored != nil {
		contact.ArchivedAt = stored.ArchivedAt
	}
	contact.Name, contact.Email = strings.TrimSpace(contact.Name), strings.TrimSpace(contact.Email)
	if contact.Name == "" {
		return apperror.NewInvalidField("name", "Enter the contact's name.")
	}
	return nil
}
