package ledger

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// materialTemplateKeys name the accounts for materials and goods in chartAccounts.
var materialTemplateKeys = []string{"5000", "5010"}

// ListMaterialAccountIDs returns the accounts of the company's chart template that hold material costs.
func (a *Accounts) ListMaterialAccountIDs(db *gorm.DB, companyID uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	if err := a.SelectIn(db, companyID).Where("template_key IN ?", materialTemplateKeys).Pluck("id", &ids).Error; err != nil {
		return nil, fmt.Errorf("list material accounts: %w", err)
	}
	return ids, nil
}
