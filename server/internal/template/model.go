package template

import (
	"corbel/server/internal/collection"
	"corbel/server/internal/design"
)

// Template is a company's own layout of a document or report type.
type Template struct {
	collection.Base
	DocType string `gorm:"not null"`
	Name    string `gorm:"not null"`
	// IsVariant is false for the one template that DocType prints with by default.
	IsVariant bool            `gorm:"not null"`
	PageSize  design.PageSize `gorm:"not null"`
	Header    []design.Block  `gorm:"type:jsonb;serializer:json;not null"`
	Blocks    []design.Block  `gorm:"type:jsonb;serializer:json;not null"`
	Footer    []design.Block  `gorm:"type:jsonb;serializer:json;not null"`
}

func (t *Template) toDesign() design.Template {
	return design.Template{Version: t.Version, PageSize: t.PageSize, Header: t.Header, Blocks: t.Blocks, Footer: t.Footer}
}
