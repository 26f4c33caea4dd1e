// Package site stores construction sites with their pins and photos.
package site

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/contact"
)

// maxPhotoCount equals maxItems of SitePhotoUrls in the contract.
const maxPhotoCount = 1000

// Service reads and writes sites.
type Service struct {
	*collection.Collection[*Site]
	contacts *contact.Service
}

// NewService returns the service.
func NewService(feed *changefeed.Feed, contacts *contact.Service) *Service {
	service := &Service{contacts: contacts}
	service.Collection = collection.New(feed, collection.Options[*Site]{
		EntityType:      "site",
		Label:           "site",
		IsSoftDeleted:   true,
		BuildSortKey:    func(site *Site) string { return site.Name },
		ListSearchTerms: listSearchTerms,
		BeforePut:       service.prepareSite,
		BeforeRestore:   service.requireContact,
	})
	contacts.AddChildType(collection.ChildType{EntityType: "site", Select: service.Select, ParentColumn: "contact_id"})
	contacts.AddDeleteHook(service.detachContact)
	return service
}

// ChangePhotos appends those of addedURLs that the site lacks, and drops removedURLs.
func (s *Service) ChangePhotos(ctx context.Context, companyID, id uuid.UUID, addedURLs, removedURLs []string) (*Site, error) {
	return s.Write(ctx, companyID, func(tx *changefeed.Tx) (*Site, error) {
		if len(addedURLs) > 0 {
			if err := s.RestoreIfDeleted(tx, id); err != nil {
				return nil, err
			}
		}
		site, err := s.Find(tx, id)
		if err != nil {
			return nil, err
		}
		for _, url := range addedURLs {
			if !slices.Contains(site.PhotoURLs, url) {
				site.PhotoURLs = append(site.PhotoURLs, url)
			}
		}
		site.PhotoURLs = slices.DeleteFunc(site.PhotoURLs, func(url string) bool { return slices.Contains(removedURLs, url) })
		if len(site.PhotoURLs) > maxPhotoCount {
			return nil, apperror.NewInvalidField("added", fmt.Sprintf("A site can have up to %d photos.", maxPhotoCount))
		}
		return site, s.Update(tx, site, "photo_urls")
	})
}

func (s *Service) prepareSite(tx *changefeed.Tx, site, stored *Site) error {
	if stored != nil {
		site.ArchivedAt = stored.ArchivedAt
	}
	site.Name = strings.TrimSpace(site.Name)
	switch {
	case site.Name == "":
		return apperror.NewInvalidField("name", "Enter the site's name.")
	case site.Lat == nil && site.Lng != nil:
		return apperror.NewInvalidField("lat", "Enter the latitude too.")
	case site.Lat != nil && site.Lng == nil:
		return apperror.NewInvalidField("lng", "Enter the longitude too.")
	}
	return s.requireContact(tx, site)
}

func (s *Service) requireContact(tx *changefeed.Tx, site *Site) error {
	if site.ContactID == nil {
		return nil
	}
	return s.contacts.RequireReferences(tx, "contactId", *site.ContactID)
}

// detachContact keeps the sites of a deleted contact, since they hold photos, measurements and hours.
func (s *Service) detachContact(tx *changefeed.Tx, contactID uuid.UUID) error {
	var sites []*Site
	if err := s.Select(tx).Where("contact_id = ?", contactID).Find(&sites).Error; err != nil {
		return fmt.Errorf("load sites of contact %s: %w", contactID, err)
	}
	for _, site := range sites {
		site.ContactID = nil
		if err := s.Update(tx, site, "contact_id"); err != nil {
			return err
		}
	}
	return nil
}
