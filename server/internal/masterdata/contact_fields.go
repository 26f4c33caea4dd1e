package masterdata

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"corbel/server/internal/apperror"
	"corbel/server/internal/contact"
	"corbel/server/internal/spreadsheet"
)

const (
	attributeKey       = "attribute"
	attributePrefix    = "Detail: "
	outlookEmptyDate   = "0.0.00"
	maxPaymentTermDays = 365
	// A contact file has columns for this many addresses and as many persons, at least and at most.
	minGroupCount = 2
	maxGroupCount = 100
)

var (
	roleByWord = indexWords(map[contact.Role]string{
		contact.RoleCustomer: "customer customers client kunde kundin kunden debitor",
		contact.RoleSupplier: "supplier suppliers vendor lieferant kreditor",
		contact.RoleProspect: "prospect lead interessent",
		"":                   noRolesWord,
	})
	taxTreatmentByWord = indexWords(map[string]string{"standard": "standard", "reverseCharge": "reversecharge", "exempt": "exempt steuerfrei"})

	roleSeparatorPattern = regexp.MustCompile(`[|,;/+]`)
	groupHeaderPattern   = regexp.MustCompile(`^(?:address|person)(\d{1,3})[a-z]`)
	paymentTermPattern   = regexp.MustCompile(`(?i)^(?:net\s*)?(\d{1,3})(?:[.,]00?)?\s*(?:days?|tage?)?$`)
	// Address books fill these columns with their own settings.
	settingHeaderPattern = regexp.MustCompile(`\dlabel$|\dformatted$|^email\d?(typ|type|angezeigtername|displayname)$|` +
		`^(photo|labels|prioritat|priority|privat|private|vertraulichkeit|sensitivity|geschlecht|gender|initialen|initials|jahrestag|anniversary|balance|paidtodate)$`)
)

// contactRow is a contact with the parts of its name as a file spells them.
type contactRow struct {
	*contact.Contact
	fullName, companyName, firstName, lastName string
	houseNumber                                string
	isArchived                                 bool
	// filledTargets holds the repeatable fields that an earlier cell of the row has set.
	filledTargets []string
}

// markFilled reports whether this is the row's first value for the repeatable field key.
func (r *contactRow) markFilled(key string) bool {
	isFirst := !slices.Contains(r.filledTargets, key)
	r.filledTargets = append(r.filledTargets, key)
	return isFirst
}

func buildContactSchema(headers []string) *schema[*contactRow] {
	groupCount := minGroupCount
	for _, header := range headers {
		if match := groupHeaderPattern.FindStringSubmatch(normalizeWord(header)); match != nil {
			groupNumber, _ := strconv.Atoi(match[1])
			groupCount = max(groupCount, min(groupNumber, maxGroupCount))
		}
	}
	nameKeys := []string{"name", "companyName", "firstName", "lastName", "persons.0.name"}
	return newSchema(buildContactFields(groupCount, groupCount), nameKeys, suggestOtherContactField)
}

func buildContactFields(addressCount, personCount int) []field[*contactRow] {
	fields := []field[*contactRow]{
		buildTextField("name", "Name", "contactname fullname displayname customername suppliername clientname kundenname name1",
			maxNameLength, func(row *contactRow) *string { return &row.fullName }),
		buildPartField("companyName", "Company", "companyname organizationname organization organisation businessname firma firmenname unternehmen",
			func(row *contactRow) *string { return &row.companyName }),
		buildPartField("firstName", "First name", "givenname vorname", func(row *contactRow) *string { return &row.firstName }),
		buildPartField("lastName", "Last name", "surname familyname nachname familienname", func(row *contactRow) *string { return &row.lastName }),
		{
			key: "roles", label: "Roles", aliases: "role contacttype type rolle rollen kontaktart typ art", parse: parseRoles,
			format: func(row *contactRow) spreadsheet.Cell {
				if len(row.Roles) == 0 {
					return spreadsheet.Text(noRolesWord)
				}
				return formatList(row.Roles, func(role contact.Role) string { return string(role) })
			},
		},
		buildRoleFlagField("isCustomer", "Is a customer", "customer client kunde", contact.RoleCustomer),
		buildRoleFlagField("isSupplier", "Is a supplier", "supplier vendor lieferant", contact.RoleSupplier),
		buildChannelField("email", "Email", "emailaddress mail emailadresse email1value email2value email2address email2adresse email3address email3adresse",
			func(row *contactRow) *string { return &row.Email }),
		buildChannelField("phone", "Phone", "phonenumber phoneno telephone tel telnr telefon telefonnummer phone1value phone2value businessphone workphone homephone "+
			"primaryphone mobile mobilenumber mobilephone cell telefongeschaftlich telefonfirma telefonprivat haupttelefon mobiltelefon mobil handy",
			func(row *contactRow) *string { return &row.Phone }),
		buildPartField("houseNumber", "House number", "houseno hausnummer hausnr", func(row *contactRow) *string { return &row.houseNumber }),
	}
	for index := range addressCount {
		fields = append(fields, buildAddressFields(index)...)
	}
	for index := range personCount {
		fields = append(fields, buildPersonFields(index)...)
	}
	return append(fields, billingFields...)
}

var billingFields = []field[*contactRow]{
	buildTextField("vatId", "VAT ID", "vatnumber vatno vatintrashort taxnumber taxid ustidnr ustid umsatzsteuerid uid",
		maxShortTextLength, func(row *contactRow) *string { return &row.VATID }),
	buildTextField("buyerReference", "Buyer reference", "leitwegid", maxShortTextLength, func(row *contactRow) *string { return &row.BuyerReference }),
	{
		key: "paymentTermDays", label: "Payment term (days)", aliases: "zahlungsziel zahlungszieltage", parse: parsePaymentTerm,
		format: func(row *contactRow) spreadsheet.Cell {
			if row.PaymentTermDays == nil {
				return spreadsheet.Cell{}
			}
			return spreadsheet.Integer(*row.PaymentTermDays)
		},
	},
	{
		key: "taxTreatment", label: "Tax treatment",
		parse: func(row *contactRow, input cell) error {
			treatment, err := parseChoice(input, taxTreatmentByWord, "standard, reverse charge or exempt")
			row.TaxTreatment = &treatment
			return err
		},
		format: func(row *contactRow) spreadsheet.Cell {
			if row.TaxTreatment == nil {
				return spreadsheet.Cell{}
			}
			return spreadsheet.Text(*row.TaxTreatment)
		},
	},
	buildArchivedField(func(row *contactRow) *bool { return &row.isArchived }),
	{key: attributeKey, label: "Extra detail", isRepeatable: true, parse: parseAttribute},
}

func parseAttribute(row *contactRow, input cell) error {
	if input.text == outlookEmptyDate {
		return nil
	}
	return setMapEntry(&row.Attributes, trimKeyPrefix(input.header, attributePrefix), input)
}

// buildPartField returns a field that is merged into another, and therefore not exported.
func buildPartField(key, label, aliases string, getTarget func(*contactRow) *string) field[*contactRow] {
	part := buildTextField(key, label, aliases, maxNameLength, getTarget)
	part.format = nil
	return part
}

// buildChannelField returns a field that takes a row's first value. Further ones become attributes.
func buildChannelField(key, label, aliases string, getTarget func(*contactRow) *string) field[*contactRow] {
	channel := buildTextField(key, label, aliases, maxShortTextLength, getTarget)
	channel.isRepeatable = true
	channel.parse = func(row *contactRow, input cell) (err error) {
		if !row.markFilled(key) {
			return parseAttribute(row, input)
		}
		*getTarget(row), err = input.parseIdentifier(maxShortTextLength)
		return err
	}
	return channel
}

func parsePaymentTerm(row *contactRow, input cell) error {
	if match := paymentTermPattern.FindStringSubmatch(input.text); match != nil {
		if days, _ := strconv.Atoi(match[1]); days <= maxPaymentTermDays {
			row.PaymentTermDays = &days
			return nil
		}
	}
	return input.buildError("isn't a number of days from 0 to 365.")
}

func suggestOtherContactField(header string) string {
	if !strings.HasPrefix(header, attributePrefix) && settingHeaderPattern.MatchString(normalizeWord(header)) {
		return ignoredFieldKey
	}
	return attributeKey
}

func refineContactSuggestion(columns []*column) *apperror.Error {
	remapUnknownChoices(columns, "roles", roleByWord, attributeKey)
	// A column "Customer" holds either flags or the names themselves.
	for _, flagKey := range []string{"isCustomer", "isSupplier"} {
		fallbackKey := "name"
		if findColumn(columns, "name") != nil {
			fallbackKey = attributeKey
		}
		remapUnknownChoices(columns, flagKey, roleFlagByWord, fallbackKey)
	}
	// German lists call the last name "Name".
	name := findColumn(columns, "name")
	if name != nil && findColumn(columns, "firstName") != nil && findColumn(columns, "lastName") == nil && normalizeWord(name.Header) == "name" {
		name.Field = "lastName"
	}
	return nil
}
