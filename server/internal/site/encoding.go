package site

import (
	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

func decodeSite(id uuid.UUID, input *api.SiteInput) *Site {
	return &Site{
		Base:      collection.Base{ID: id, Version: input.Version},
		ContactID: input.ContactID,
		Name:      input.Name,
		Address:   Address(input.Address),
		Lat:       input.Lat,
		Lng:       input.Lng,
		PhotoURLs: input.PhotoUrls,
	}
}

func encodeSite(site *Site) api.Site {
	return api.Site{
		ID:         site.ID,
		Version:    site.Version,
		CreatedAt:  site.CreatedAt,
		UpdatedAt:  site.UpdatedAt,
		ContactID:  site.ContactID,
		Name:       site.Name,
		Address:    api.Address(site.Address),
		Lat:        site.Lat,
		Lng:        site.Lng,
		PhotoUrls:  httpapi.EnsureSlice(site.PhotoURLs),
		ArchivedAt: site.ArchivedAt,
	}
}
