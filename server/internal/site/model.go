package site

import (
	"github.com/google/uuid"

	"corbel/server/internal/collection"
)

// Site is a place of work. Lat and Lng are both set or both nil.
type Site struct {
	collection.Base
	collection.ArchiveState
	ContactID *uuid.UUID `gorm:"type:uuid"`
	Name      string     `gorm:"not null"`
	Address   Address    `gorm:"type:jsonb;serializer:json"`
	Lat       *float64   `gorm:"type:double precision"`
	Lng       *float64   `gorm:"type:double precision"`
	PhotoURLs []string   `gorm:"column:photo_urls;type:jsonb;serializer:json"`
}

// Address is a postal address. Country is an ISO 3166-1 alpha-2 code.
type Address struct {
	City    string `json:"city"`
	Country string `json:"country"`
	Street  string `json:"street"`
	Zip     string `json:"zip"`
}

func listSearchTerms(site *Site) []string {
	return []string{site.Name, site.Address.Street, site.Address.Zip, site.Address.City}
}
