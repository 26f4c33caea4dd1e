package masterdata

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/contact"
	"corbel/server/internal/csvtable"
	"corbel/server/internal/plaintext"
)

// contactImport is the state of one import of contacts.
type contactImport struct {
	*importJob[*contactRow]
	contacts *contact.Service
	tx       *changefeed.Tx

	matcher             *contact.Matcher
	rowNumberByIdentity map[contact.Identity]int
	rowNumberByID       map[uuid.UUID]int
	pendingContacts     []*contact.Contact
}

// ImportContacts creates a contact for each valid row that matches no stored contact.
func (s *Service) ImportContacts(ctx context.Context, companyID uuid.UUID, request ImportRequest) (api.CsvImportReport, error) {
	job, err := newImportJob(request, buildContactSchema, refineContactSuggestion)
	if err != nil {
		return api.CsvImportReport{}, err
	}
	return runImport(ctx, s.Feed, companyID, job, func(tx *changefeed.Tx) error {
		return (&contactImport{importJob: job, contacts: s.Contacts, tx: tx}).importRows()
	})
}

func (c *contactImport) importRows() (err error) {
	if c.matcher, err = c.contacts.LoadMatcher(c.tx); err != nil {
		return err
	}
	c.rowNumberByIdentity, c.rowNumberByID = map[contact.Identity]int{}, map[uuid.UUID]int{}
	for row := range c.table.IterateRows() {
		if err := c.recordFailure(row.Number, c.importRow(row)); err != nil {
			return err
		}
		if len(c.pendingContacts) == batchSize {
			if err := c.savePending(); err != nil {
				return err
			}
		}
	}
	return c.savePending()
}

func (c *contactImport) savePending() error {
	batch := c.pendingContacts
	c.pendingContacts = nil
	if c.IsDryRun {
		return nil
	}
	return c.contacts.SaveAll(c.tx, batch)
}

func (c *contactImport) importRow(row csvtable.Row) error {
	record := &contact.Contact{Base: collection.Base{ID: newRecordID()}}
	if err := c.parseContact(row, record); err != nil {
		return err
	}
	identity, matches := record.GetIdentity(), c.matcher.FindMatches(record)
	if earlierRowNumber, isRepeated := c.rowNumberByIdentity[identity]; isRepeated && !c.isOwnExport() {
		return newRowError("This contact is already in row %d.", earlierRowNumber)
	}
	if len(matches) > 0 {
		return c.updateContact(row, matches)
	}
	if record.Roles == nil {
		record.Roles = []contact.Role{contact.RoleCustomer}
	}
	c.rowNumberByIdentity[identity] = row.Number
	c.pendingContacts = append(c.pendingContacts, record)
	c.recordSuccess(buildContactPreview(row, record))
	return nil
}

// isOwnExport reports whether Corbel wrote the file, in which case equal rows are separate contacts.
func (c *contactImport) isOwnExport() bool {
	return slices.Contains(c.table.Headers, c.schema.findField("addresses.0.type").label)
}

func (c *contactImport) parseContact(row csvtable.Row, record *contact.Contact) error {
	parsed := &contactRow{Contact: record, isArchived: record.ArchivedAt != nil}
	if err := c.parseRow(row, parsed); err != nil {
		return err
	}
	record.ArchivedAt = resolveArchivedAt(parsed.isArchived, record.ArchivedAt, c.tx.Now)
	return cmp.Or(parsed.resolveName(), parsed.resolveAddresses())
}

// resolveName names the contact after the company if there is one. The other name is then a person's.
func (r *contactRow) resolveName() (err error) {
	personName := r.lastName
	if !strings.HasPrefix(r.lastName, r.firstName+" ") {
		personName = plaintext.JoinNonEmpty(" ", r.firstName, r.lastName)
	}
	names := slices.Compact(plaintext.RemoveEmpty(r.companyName, r.fullName, personName))
	r.Persons = slices.DeleteFunc(r.Persons, func(person contact.Person) bool { return person == contact.Person{} })
	if len(names) == 0 && len(r.Persons) > 0 {
		names = plaintext.RemoveEmpty(r.Persons[0].Name)
	}
	if len(names) == 0 || strings.TrimSpace(names[0]) == "" {
		return errNameMissing
	}
	for _, name := range names[1:] {
		if !slices.ContainsFunc(r.Persons, func(person contact.Person) bool { return person.Name == name }) {
			r.Persons = append(r.Persons, contact.Person{Name: name})
		}
	}
	r.Name = names[0]
	_, err = cell{text: personName, header: "Name"}.parseText(maxNameLength)
	return err
}

func (r *contactRow) resolveAddresses() (err error) {
	if r.houseNumber != "" {
		address := ensureElement(&r.Addresses, 0)
		street := cell{text: strings.TrimSpace(address.Street + " " + r.houseNumber), header: "Street"}
		address.Street, err = street.parseText(maxShortTextLength)
	}
	r.Addresses = slices.DeleteFunc(r.Addresses, func(address contact.Address) bool { return address == contact.Address{} })
	defaultType := contact.AddressTypeBilling
	for index := range r.Addresses {
		r.Addresses[index].Type, defaultType = cmp.Or(r.Addresses[index].Type, defaultType), "other"
	}
	return err
}

func buildContactPreview(row csvtable.Row, record *contact.Contact) api.ImportPreviewRow {
	address := record.GetBillingAddress()
	return api.ImportPreviewRow{
		RowNumber: row.Number, IsUpdate: record.Version > 0, Name: record.Name,
		Details: plaintext.RemoveEmpty(address.Street, strings.TrimSpace(address.Zip+" "+address.City), record.Email, record.Phone),
	}
}
