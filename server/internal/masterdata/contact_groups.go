package masterdata

import (
	"fmt"
	"strings"

	"corbel/server/internal/contact"
)

var addressTypeByWord = indexWords(map[string]string{
	contact.AddressTypeBilling: "billing work rechnung", "delivery": "delivery shipping lieferung", "other": "other home sonstige",
})

// groupAliases holds the headers that other programs give to the fields of addresses and persons.
var groupAliases = map[string]string{
	"addresses.0.street": "street streetaddress address address1 address2 addressline1 addressline2 address1extendedaddress billingstreet billingaddress " +
		"billingaptsuite businessstreet businessstreet2 poaddressline1 poaddressline2 strasse str strassenr strassehausnummer strasseundhausnummer " +
		"adresse anschrift strassegeschaftlich strassegeschaftlich2",
	"addresses.0.zip": "postleitzahlgeschaftlich businesspostalcode billingpostalcode billingzip popostalcode zip zipcode postcode postalcode " +
		"address1postalcode plz postleitzahl",
	"addresses.0.city":    "ortgeschaftlich businesscity billingcity pocity city town towncity ort stadt wohnort",
	"addresses.0.country": "landregiongeschaftlich businesscountryregion billingcountry pocountry country countrycode land",
	"addresses.1.street":  "shippingstreet shippingaddress shippingaptsuite homestreet saaddressline1 saaddressline2 strasseprivat strasseprivat2",
	"addresses.1.zip":     "shippingpostalcode shippingzip homepostalcode sapostalcode address2postalcode postleitzahlprivat",
	"addresses.1.city":    "shippingcity homecity sacity ortprivat",
	"addresses.1.country": "shippingcountry homecountryregion sacountry landregionprivat",
	"persons.0.name":      "contactperson contact ansprechpartner ansprechpartnerin kontaktperson",
}

// ensureElement grows items so that it has an element at index, and returns that element.
func ensureElement[T any](items *[]T, index int) *T {
	*items = append(*items, make([]T, max(0, index+1-len(*items)))...)
	return &(*items)[index]
}

func buildGroupField(key, label string, getTarget func(*contactRow) *string) field[*contactRow] {
	return buildTextField(key, label, groupAliases[key], maxShortTextLength, getTarget)
}

func buildAddressFields(index int) []field[*contactRow] {
	getAddress := func(row *contactRow) *contact.Address { return ensureElement(&row.Addresses, index) }
	key, label := fmt.Sprintf("addresses.%d.", index), fmt.Sprintf("Address %d: ", index+1)

	street := buildGroupField(key+"street", label+"street", func(row *contactRow) *string { return &getAddress(row).Street })
	street.isRepeatable = true
	street.parse = func(row *contactRow, input cell) (err error) {
		address := getAddress(row)
		if strings.HasPrefix(strings.ToLower(input.header), "shipping") {
			address.Type = "delivery"
		}
		if !row.markFilled(street.key) {
			input.text = address.Street + ", " + input.text
		}
		address.Street, err = input.parseText(maxShortTextLength)
		return err
	}
	country := buildGroupField(key+"country", label+"country", func(row *contactRow) *string { return &getAddress(row).Country })
	country.parse = func(row *contactRow, input cell) (err error) {
		getAddress(row).Country, err = parseChoice(input, getCountryByWord(), "a country's name or two-letter code")
		return err
	}
	addressType := buildGroupField(key+"type", label+"type", func(row *contactRow) *string { return &getAddress(row).Type })
	addressType.parse = func(row *contactRow, input cell) (err error) {
		getAddress(row).Type, err = parseChoice(input, addressTypeByWord, "billing, delivery or other")
		return err
	}
	return []field[*contactRow]{
		street,
		buildGroupField(key+"zip", label+"postcode", func(row *contactRow) *string { return &getAddress(row).Zip }),
		buildGroupField(key+"city", label+"city", func(row *contactRow) *string { return &getAddress(row).City }),
		country,
		addressType,
	}
}

func buildPersonFields(index int) []field[*contactRow] {
	getPerson := func(row *contactRow) *contact.Person { return ensureElement(&row.Persons, index) }
	key, label := fmt.Sprintf("persons.%d.", index), fmt.Sprintf("Person %d: ", index+1)
	return []field[*contactRow]{
		buildGroupField(key+"name", label+"name", func(row *contactRow) *string { return &getPerson(row).Name }),
		buildGroupField(key+"email", label+"email", func(row *contactRow) *string { return &getPerson(row).Email }),
		buildGroupField(key+"phone", label+"phone", func(row *contactRow) *string { return &getPerson(row).Phone }),
	}
}
