package contact

import (
	"corbel/server/internal/collection"
)

// Role is the relation of a contact to the company.
type Role string

// The roles of a contact.
const (
	RoleProspect Role = "prospect"
	RoleSupplier Role = "supplier"
	RoleCustomer Role = "customer"
)

// AddressTypeBilling marks the address that documents print.
const AddressTypeBilling = "billing"

// Contact is a prospect, supplier or customer. A nil PaymentTermDays or TaxTreatment selects the
// company's default.
type Contact struct {
	collection.Base
	collection.ArchiveState
	Name            string
	Roles           []Role `gorm:"type:jsonb;serializer:json"`
	Email           string
	Phone           string
	Persons         []Person          `gorm:"type:jsonb;serializer:json"`
	Addresses       []Address         `gorm:"type:jsonb;serializer:json"`
	Attributes      map[string]string `gorm:"type:jsonb;serializer:json"`
	VATID           string            `gorm:"column:vat_id"`
	BuyerReference  string
	PaymentTermDays *int
	TaxTreatment    *string
}

// Person is someone to talk to at a contact.
type Person struct {
	Email string `json:"email"`
	Name  string `json:"name"`
	Phone string `json:"phone"`
}

// Address is a postal address. Country is an ISO 3166-1 alpha-2 code.
type Address struct {
	Type    string `json:"type"`
	Street  string `json:"street"`
	Zip     string `json:"zip"`
	City    string `json:"city"`
	Country string `json:"country"`
}

// GetBillingAddress returns the first billing address, else the first address, else the zero value.
func (c *Contact) GetBillingAddress() Address {
	for _, address := range c.Addresses {
		if address.Type == AddressTypeBilling {
			return address
		}
	}
	if len(c.Addresses) > 0 {
		return c.Addresses[0]
	}
	return Address{}
}

func listSearchTerms(contact *Contact) []string {
	terms := []string{contact.Name, contact.Email, contact.Phone}
	for _, person := range contact.Persons {
		terms = append(terms, person.Name, person.Email, person.Phone)
	}
	for _, address := range contact.Addresses {
		terms = append(terms, address.Street, address.Zip, address.City)
	}
	return terms
}
