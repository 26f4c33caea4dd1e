package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"corbel/server/internal/apperror"
)

const (
	requiredMessage    = "A value is required."
	wrongFormatMessage = "This isn't in the expected format."
)

// describeViolation rewrites a validator error for users. defaultField names a value without a path.
func describeViolation(err error, defaultField string) error {
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return newViolation(defaultField, requiredMessage)
	}
	violation, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return newViolation(defaultField, wrongFormatMessage)
	}
	// A violation of allOf wraps the violation of the member schema, which says what is wrong.
	path := violation.JSONPointer()
	for errors.As(violation.Origin, &violation) {
		if innerPath := violation.JSONPointer(); len(innerPath) > len(path) {
			path = innerPath
		}
	}
	return newViolation(cmp.Or(strings.Join(path, "."), defaultField), describeConstraint(violation))
}

func newViolation(field, text string) error {
	detail := fmt.Sprintf("The field “%s” isn't valid. %s", field, text)
	return apperror.NewInvalidFields(detail, apperror.FieldError{Field: field, Message: text})
}

func describeConstraint(violation *openapi3.SchemaError) string {
	schema, printer := violation.Schema, message.NewPrinter(language.English)
	switch violation.SchemaField {
	case "required", "nullable":
		return requiredMessage
	case "minLength":
		if schema.MinLength == 1 {
			return requiredMessage
		}
		return printer.Sprintf("Use at least %d characters.", schema.MinLength)
	case "maxLength":
		return printer.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case "minItems":
		return printer.Sprintf("Add at least %d.", schema.MinItems)
	case "maxItems":
		return printer.Sprintf("The limit is %d entries.", *schema.MaxItems)
	case "maxProperties":
		return printer.Sprintf("The limit is %d entries.", *schema.MaxProps)
	case "minimum":
		return printer.Sprintf("Enter %.0f or more.", *schema.Min)
	case "maximum":
		return printer.Sprintf("Enter %.0f or less.", *schema.Max)
	case "enum":
		choices := ConvertSlice(schema.Enum, func(choice any) string { return fmt.Sprint(choice) })
		return "Choose one of: " + strings.Join(choices, ", ") + "."
	default:
		text, _ := schema.Extensions["x-error-message"].(string)
		return cmp.Or(text, wrongFormatMessage)
	}
}
