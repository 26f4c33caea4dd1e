package contact

import (
	"fmt"
	"strings"
	"unicode"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
)

// maxSameNameCount bounds the comparisons for one contact. Beyond it only equal identities match.
const maxSameNameCount = 100

// Identity holds the normalized values that tell contacts apart.
type Identity struct {
	name, email, phone, street, zip, city string
}

// GetIdentity returns the identity of the contact.
func (c *Contact) GetIdentity() Identity {
	normalize := func(text string) string { return strings.Join(strings.Fields(collection.FoldText(text)), "") }
	address := c.GetBillingAddress()
	phoneDigits := strings.FieldsFunc(c.Phone, func(character rune) bool { return !unicode.IsDigit(character) })
	return Identity{
		name: normalize(c.Name), email: normalize(c.Email), phone: strings.Join(phoneDigits, ""),
		street: normalize(address.Street), zip: normalize(address.Zip), city: normalize(address.City),
	}
}

// isCompatible compares contacts of one name by email address if both have one, else by address, else by phone.
func (i Identity) isCompatible(other Identity) bool {
	isConflict := func(a, b string) bool { return a != "" && b != "" && a != b }
	if i.email != "" && other.email != "" {
		return i.email == other.email
	}
	if isConflict(i.street, other.street) || isConflict(i.zip, other.zip) || isConflict(i.city, other.city) {
		return false
	}
	return (i.street != "" && i.street == other.street) || !isConflict(i.phone, other.phone)
}

// Matcher finds the stored contact that an imported one duplicates.
type Matcher struct {
	contactsByIdentity map[Identity][]*Contact
	identitiesByName   map[string][]Identity
}

// LoadMatcher returns a matcher of all the company's contacts.
func (s *Service) LoadMatcher(tx *changefeed.Tx) (*Matcher, error) {
	var contacts []*Contact
	if err := s.Select(tx).Order("created_at, id").Find(&contacts).Error; err != nil {
		return nil, fmt.Errorf("load contacts to match: %w", err)
	}
	matcher := &Matcher{contactsByIdentity: map[Identity][]*Contact{}, identitiesByName: map[string][]Identity{}}
	for _, contact := range contacts {
		matcher.AddContact(contact)
	}
	return matcher, nil
}

// AddContact makes contact a candidate of later matches.
func (m *Matcher) AddContact(contact *Contact) {
	identity := contact.GetIdentity()
	if contacts := m.contactsByIdentity[identity]; len(contacts) < maxSameNameCount {
		m.contactsByIdentity[identity] = append(contacts, contact)
	}
	if identities := m.identitiesByName[identity.name]; len(identities) < maxSameNameCount {
		m.identitiesByName[identity.name] = append(identities, identity)
	}
}

// FindMatches returns the contacts with the identity of imported, else with the oldest compatible identity, oldest first.
func (m *Matcher) FindMatches(imported *Contact) []*Contact {
	identity := imported.GetIdentity()
	if matches := m.contactsByIdentity[identity]; matches != nil {
		return matches
	}
	for _, candidate := range m.identitiesByName[identity.name] {
		if identity.isCompatible(candidate) {
			return m.contactsByIdentity[candidate]
		}
	}
	return nil
}
