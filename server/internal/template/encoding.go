package template

import (
	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/fields"
	"corbel/server/internal/printable"
	"corbel/server/internal/template/builtin"
	"corbel/server/internal/template/sample"
)

func decodeTemplate(id uuid.UUID, input *api.TemplateInput) *Template {
	return &Template{
		Base:      collection.Base{ID: id, Version: input.Version},
		DocType:   input.DocType,
		Name:      input.Name,
		IsVariant: input.IsVariant,
		PageSize:  input.PageSize,
		Header:    input.Header,
		Blocks:    input.Blocks,
		Footer:    input.Footer,
	}
}

func encodeTemplate(template *Template) api.Template {
	return api.Template{
		ID:        template.ID,
		Version:   template.Version,
		CreatedAt: template.CreatedAt,
		UpdatedAt: template.UpdatedAt,
		DocType:   template.DocType,
		Name:      template.Name,
		IsVariant: template.IsVariant,
		PageSize:  template.PageSize,
		Header:    template.Header,
		Blocks:    template.Blocks,
		Footer:    template.Footer,
	}
}

func describeType(docType string, issuer printable.Company) api.TemplateTypeDescription {
	template := builtin.Build(docType, issuer.Locale)
	return api.TemplateTypeDescription{
		DocType:  docType,
		IsReport: printable.IsReportType(docType),
		PageSize: template.PageSize,
		Header:   template.Header,
		Blocks:   template.Blocks,
		Footer:   template.Footer,
		Fields:   encodeFields(sample.BuildCatalogScope(docType, issuer)),
	}
}

func encodeFields(scope *fields.Scope) []api.TemplateField {
	var encoded []api.TemplateField
	for _, group := range scope.Groups {
		if group.Label == fields.ReminderGroupLabel && !scope.Document.IsReminder() {
			continue
		}
		for _, field := range group.Fields {
			encoded = append(encoded, api.TemplateField{
				Path:        field.Path,
				Label:       field.Label,
				Group:       group.Label,
				Kind:        api.TemplateFieldKind(field.Value.Kind),
				SampleValue: scope.Locale.FormatValue(field.Value),
			})
		}
	}
	return encoded
}
