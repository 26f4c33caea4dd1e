package masterdata

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/ledger"
)

// labeledID is the ID of a record with the text by which a file refers to it.
type labeledID struct {
	ID    uuid.UUID
	Label string
}

// productReferences lists the records that a product file can refer to.
type productReferences struct {
	productNumbers, contactNames, accountNumbers []labeledID
}

func loadLabels(query *gorm.DB, labelColumn string) ([]labeledID, error) {
	var labels []labeledID
	if err := query.Select("id, " + labelColumn + " AS label").Scan(&labels).Error; err != nil {
		return nil, fmt.Errorf("load column %s: %w", labelColumn, err)
	}
	return labels, nil
}

func (s *Service) loadProductReferences(db *gorm.DB, companyID uuid.UUID) (references productReferences, err error) {
	if references.productNumbers, err = loadLabels(s.Products.SelectIn(db, companyID), "number"); err != nil {
		return references, err
	}
	// Suppliers come last, so that indexByLabel prefers them to other contacts of the same name.
	contacts := s.Contacts.SelectIn(db, companyID).Order(`roles @> '"supplier"' NULLS FIRST`)
	if references.contactNames, err = loadLabels(contacts, "name"); err != nil {
		return references, err
	}
	references.accountNumbers, err = loadLabels(s.Accounts.SelectIn(db, companyID).Where("type = ?", ledger.TypeRevenue), "number")
	return references, err
}

func indexByLabel(labels []labeledID, normalize func(string) string) map[string]uuid.UUID {
	idByLabel := make(map[string]uuid.UUID, len(labels))
	for _, entry := range labels {
		idByLabel[normalize(entry.Label)] = entry.ID
	}
	return idByLabel
}

func indexByID(labels []labeledID) map[uuid.UUID]string {
	labelByID := make(map[uuid.UUID]string, len(labels))
	for _, entry := range labels {
		labelByID[entry.ID] = entry.Label
	}
	return labelByID
}

// newRecordID returns time-ordered IDs, which a bulk insert appends to its indexes.
func newRecordID() uuid.UUID { return uuid.Must(uuid.NewV7()) }
