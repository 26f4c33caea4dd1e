package masterdata

import (
	"maps"
	"reflect"
	"slices"

	"corbel/server/internal/contact"
	"corbel/server/internal/csvtable"
)

// contactUpdate is a copy of a stored contact with the values of a row.
type contactUpdate struct {
	record    *contact.Contact
	isChanged bool
}

func (c *contactImport) updateContact(row csvtable.Row, matches []*contact.Contact) error {
	if !c.UpdateExisting {
		return newRowError("“%s” is already in your contacts.", matches[0].Name)
	}
	update, err := c.selectUpdate(row, matches)
	if err != nil {
		return err
	}
	if update.isChanged {
		c.pendingContacts = append(c.pendingContacts, update.record)
	}
	c.rowNumberByID[update.record.ID] = row.Number
	c.recordSuccess(buildContactPreview(row, update.record))
	return nil
}

// selectUpdate chooses among the matches that no earlier row took: the one that equals row, else the only one.
func (c *contactImport) selectUpdate(row csvtable.Row, matches []*contact.Contact) (contactUpdate, error) {
	var updates []contactUpdate
	for _, stored := range matches {
		if c.rowNumberByID[stored.ID] != 0 {
			continue
		}
		update, err := c.buildUpdate(row, stored)
		if err != nil || !update.isChanged {
			return update, err
		}
		updates = append(updates, update)
	}
	switch len(updates) {
	case 0:
		return contactUpdate{}, newRowError("Row %d already updates this contact.", c.rowNumberByID[matches[0].ID])
	case 1:
		return updates[0], nil
	default:
		return contactUpdate{}, newRowError("Several of your contacts have this name and address. Open the right one and change it there.")
	}
}

func (c *contactImport) buildUpdate(row csvtable.Row, stored *contact.Contact) (contactUpdate, error) {
	record := *stored
	record.Roles, record.Attributes = slices.Clone(stored.Roles), maps.Clone(stored.Attributes)
	record.Addresses, record.Persons = slices.Clone(stored.Addresses), slices.Clone(stored.Persons)
	// A file without address types means the billing address by its first one.
	if index := slices.Index(record.Addresses, record.GetBillingAddress()); index > 0 && findColumn(c.columns, "addresses.0.type") == nil {
		record.Addresses[0], record.Addresses[index] = record.Addresses[index], record.Addresses[0]
	}
	err := c.parseContact(row, &record)
	// The encoded forms are compared, since they don't distinguish a nil list from an empty one.
	return contactUpdate{record: &record, isChanged: !reflect.DeepEqual(contact.EncodeContact(stored), contact.EncodeContact(&record))}, err
}
