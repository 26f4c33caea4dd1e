package template

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/design"
	"corbel/server/internal/template/builtin"
)

// Selector identifies the template that a document or report prints with.
type Selector struct {
	DocType string
	// Locale selects the language and paper size of the built-in template.
	Locale string
	// TemplateID optionally names a variant, such as that of a dunning level.
	TemplateID *uuid.UUID
}

// Resolve returns the first that exists of: the template of selector.DocType with
// selector.TemplateID, the company's default for that type, and the built-in template.
func Resolve(db *gorm.DB, companyID uuid.UUID, selector Selector) (design.Template, error) {
	var templates []Template
	err := db.Where("company_id = ? AND doc_type = ?", companyID, selector.DocType).
		Where("NOT is_variant OR id = ?", selector.TemplateID).
		Order("is_variant DESC").Limit(1).Find(&templates).Error
	if err != nil {
		return design.Template{}, fmt.Errorf("find template of type %q: %w", selector.DocType, err)
	}
	if len(templates) == 0 {
		return builtin.Build(selector.DocType, selector.Locale), nil
	}
	return templates[0].toDesign(), nil
}
