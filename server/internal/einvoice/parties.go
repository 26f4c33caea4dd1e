package einvoice

import (
	"cmp"
	"regexp"
	"strings"

	"golang.org/x/text/language"

	"corbel/server/internal/printable"
	"corbel/server/internal/xmltree"
)

// The schemes of a tax registration.
const (
	schemeVATID     = "VA"
	schemeTaxNumber = "FC"
)

var (
	identifierSeparators = regexp.MustCompile(`[\s.-]`)
	vatIDPattern         = regexp.MustCompile(`^[A-Z]{2}[0-9A-Z+*]{2,13}$`)
)

func (i *invoice) buildSeller() *xmltree.Node {
	company := i.Company
	seller := xmltree.NewElement("ram:SellerTradeParty")
	vatID, isVATID := parseVATID(company.TaxID)
	registration := buildTaxRegistration(schemeVATID, vatID)
	if !isVATID {
		// Rule BR-CO-26 requires an identifier of a seller who has no VAT ID.
		seller.Append(xmltree.NewText("ram:ID", company.TaxID))
		registration = buildTaxRegistration(schemeTaxNumber, company.TaxID)
	}
	return seller.Append(
		xmltree.NewText("ram:Name", company.Name),
		xmltree.NewElement("ram:DefinedTradeContact",
			xmltree.NewText("ram:PersonName", cmp.Or(strings.TrimSpace(company.OwnerName), company.Name)),
			xmltree.NewOptional("ram:TelephoneUniversalCommunication", xmltree.NewText("ram:CompleteNumber", company.Phone)),
			xmltree.NewOptional("ram:EmailURIUniversalCommunication", xmltree.NewText("ram:URIID", company.Email)),
		),
		i.buildAddress(company.Address),
		buildElectronicAddress(company.Email),
		registration,
	)
}

func (i *invoice) buildBuyer() *xmltree.Node {
	var organization, registration *xmltree.Node
	if vatID, isVATID := parseVATID(i.Contact.TaxID); isVATID {
		registration = buildTaxRegistration(schemeVATID, vatID)
	} else {
		organization = xmltree.NewOptional("ram:SpecifiedLegalOrganization", xmltree.NewText("ram:ID", i.Contact.TaxID))
	}
	return xmltree.NewElement("ram:BuyerTradeParty",
		xmltree.NewText("ram:Name", i.Contact.Name),
		organization,
		i.buildAddress(i.Contact.Address),
		buildElectronicAddress(i.Contact.Email),
		registration,
	)
}

// buildSite omits an address without postcode or city, which XRechnung rejects.
func (i *invoice) buildSite() *xmltree.Node {
	var address *xmltree.Node
	if areSet(i.Site.Address.Zip, i.Site.Address.City) {
		address = i.buildAddress(i.Site.Address)
	}
	return xmltree.NewOptional("ram:ShipToTradeParty", xmltree.NewText("ram:Name", i.Site.Name), address)
}

// buildAddress treats an address without a country as domestic.
func (i *invoice) buildAddress(address printable.Address) *xmltree.Node {
	return xmltree.NewElement("ram:PostalTradeAddress",
		xmltree.NewText("ram:PostcodeCode", address.Zip),
		xmltree.NewText("ram:LineOne", address.Street),
		xmltree.NewText("ram:CityName", address.City),
		xmltree.NewText("ram:CountryID", cmp.Or(address.Country, i.Company.Address.Country)),
	)
}

func buildElectronicAddress(email string) *xmltree.Node {
	return xmltree.NewOptional("ram:URIUniversalCommunication", xmltree.NewText("ram:URIID", email).AddAttribute("schemeID", "EM"))
}

func buildTaxRegistration(scheme, id string) *xmltree.Node {
	return xmltree.NewElement("ram:SpecifiedTaxRegistration", xmltree.NewText("ram:ID", id).AddAttribute("schemeID", scheme))
}

// parseVATID reports whether taxID has the country prefix that rule BR-CO-09 requires of a VAT ID.
// Greece uses the prefix EL, and Northern Ireland XI.
func parseVATID(taxID string) (vatID string, isVATID bool) {
	vatID = removeSeparators(taxID)
	if !vatIDPattern.MatchString(vatID) {
		return "", false
	}
	prefix := vatID[:2]
	region, err := language.ParseRegion(prefix)
	return vatID, prefix == "EL" || prefix == "XI" || err == nil && region.IsCountry() && region.Canonicalize() == region
}

func removeSeparators(identifier string) string {
	return strings.ToUpper(identifierSeparators.ReplaceAllString(identifier, ""))
}
