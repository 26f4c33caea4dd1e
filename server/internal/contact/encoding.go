package contact

import (
	"cmp"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// DecodeContact converts the contact of a request.
func DecodeContact(id uuid.UUID, input *api.ContactInput) *Contact {
	return &Contact{
		Base:            collection.Base{ID: id, Version: input.Version},
		Name:            input.Name,
		Roles:           httpapi.ConvertSlice(input.Roles, func(role api.ContactRole) Role { return Role(role) }),
		Email:           input.Email,
		Phone:           input.Phone,
		Persons:         httpapi.ConvertSlice(input.Persons, func(person api.Person) Person { return Person(person) }),
		Addresses:       httpapi.ConvertSlice(input.Addresses, decodeAddress),
		Attributes:      input.Attributes,
		VATID:           input.VatID,
		BuyerReference:  input.BuyerReference,
		PaymentTermDays: input.PaymentTermDays,
		TaxTreatment:    (*string)(input.TaxTreatment),
	}
}

// EncodeContact returns the API representation of contact.
func EncodeContact(contact *Contact) api.Contact {
	return api.Contact{
		ID:              contact.ID,
		CompanyID:       contact.CompanyID,
		Version:         contact.Version,
		CreatedAt:       contact.CreatedAt,
		UpdatedAt:       contact.UpdatedAt,
		ArchivedAt:      contact.ArchivedAt,
		Name:            contact.Name,
		Roles:           httpapi.ConvertSlice(contact.Roles, func(role Role) api.ContactRole { return api.ContactRole(role) }),
		Email:           contact.Email,
		Phone:           contact.Phone,
		Persons:         httpapi.ConvertSlice(contact.Persons, func(person Person) api.Person { return api.Person(person) }),
		Addresses:       httpapi.ConvertSlice(contact.Addresses, encodeAddress),
		Attributes:      httpapi.EnsureMap(contact.Attributes),
		VatID:           contact.VATID,
		BuyerReference:  contact.BuyerReference,
		PaymentTermDays: contact.PaymentTermDays,
		TaxTreatment:    (*api.TaxTreatment)(contact.TaxTreatment),
	}
}

func decodeAddress(input api.ContactAddress) Address {
	return Address{
		Type:    cmp.Or(string(input.Type), AddressTypeBilling),
		Street:  input.Street,
		Zip:     input.Zip,
		City:    input.City,
		Country: input.Country,
	}
}

func encodeAddress(address Address) api.ContactAddress {
	return api.ContactAddress{
		Type:    api.AddressType(address.Type),
		Street:  address.Street,
		Zip:     address.Zip,
		City:    address.City,
		Country: address.Country,
	}
}
