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
