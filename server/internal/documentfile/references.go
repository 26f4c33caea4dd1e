package documentfile

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/contact"
	"corbel/server/internal/database"
	"corbel/server/internal/document"
)

// referenceResolver adapts the references of imported documents to the importing company.
type referenceResolver struct {
	*Service
	tx          *changefeed.Tx
	matcher     *contact.Matcher
	isProductID map[uuid.UUID]bool
}

func (s *Service) loadResolver(tx *changefeed.Tx) (*referenceResolver, error) {
	var productIDs []uuid.UUID
	if err := s.Products.Select(tx).Pluck("id", &productIDs).Error; err != nil {
		return nil, fmt.Errorf("load product IDs: %w", err)
	}
	isProductID := make(map[uuid.UUID]bool, len(productIDs))
	for _, id := range productIDs {
		isProductID[id] = true
	}
	matcher, err := s.Contacts.LoadMatcher(tx)
	return &referenceResolver{Service: s, tx: tx, matcher: matcher, isProductID: isProductID}, err
}

// resolveReferences keeps the references to the company's own contacts, sites and products. It
// removes those to source documents and time entries, which the original has already billed.
func (r *referenceResolver) resolveReferences(draft *document.Document, contactInput *api.ContactInput) ([]string, error) {
	notes := []string{}
	draft.SourceDocID, draft.IsCancellation = nil, false
	for index := range draft.Positions {
		row := &draft.Positions[index]
		row.SourcePositionID, row.TimeEntryIDs = nil, nil
		if row.ProductID != nil && !r.isProductID[*row.ProductID] {
			row.ProductID = nil
		}
	}
	hasSite, err := database.HasRows(r.Sites.Select(r.tx).Where("id = ?", draft.SiteID))
	if err != nil {
		return nil, err
	}
	if draft.SiteID != nil && !hasSite {
		draft.SiteID, notes = nil, append(notes, "Its site isn't one of yours, so it has none.")
	}
	isCreated, err := r.resolveContact(draft, contactInput)
	if isCreated {
		notes = append(notes, fmt.Sprintf("“%s” was added to your contacts.", strings.TrimSpace(contactInput.Name)))
	}
	return notes, err
}

func (r *referenceResolver) resolveContact(draft *document.Document, input *api.ContactInput) (isCreated bool, err error) {
	hasContact, err := database.HasRows(r.Contacts.Select(r.tx).Where("id = ?", draft.ContactID))
	if err != nil || hasContact {
		return false, err
	}
	if input.Name == "" {
		draft.ContactID = nil
		return false, nil
	}
	imported := contact.DecodeContact(uuid.New(), input)
	if matches := r.matcher.FindMatches(imported); len(matches) > 0 {
		draft.ContactID = &matches[0].ID
		return false, nil
	}
	imported.Version, draft.ContactID = 0, &imported.ID
	if err := r.Contacts.PutIn(r.tx, imported); err != nil {
		return false, err
	}
	r.matcher.AddContact(imported)
	return true, nil
}
