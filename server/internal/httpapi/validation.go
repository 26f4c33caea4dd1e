package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/civil"
)

const (
	bytesPerMB = 1 << 20
	// multipartOverheadBytes lets a file of exactly the limit through, with its part headers and form fields.
	multipartOverheadBytes = 64 << 10
	minYear                = 1900
	nullCharacterMessage   = "Remove the invisible control character (U+0000)."
)

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid": openapi3.NewCallbackValidator(uuid.Validate),
		"date": openapi3.NewCallbackValidator(validateDate),
	}),
}

// validatedBody passes the validated JSON value to the generated handler, which binds its keys
// case-sensitively. It has no bytes, so the handler cannot fall back to encoding/json, which would
// let "NAME" overwrite the validated "name".
type validatedBody struct {
	io.ReadCloser
	value any
}

func (b validatedBody) ValidatedValue() any { return b.value }

func validateRequest(c *gin.Context, operation operation) error {
	if err := validateParameters(c, operation.parameters); err != nil || operation.body == nil {
		return err
	}
	jsonContent := operation.body.Content.Get("application/json")
	limitBytes := operation.bodyLimitMB * bytesPerMB
	if jsonContent == nil {
		limitBytes += multipartOverheadBytes
	}
	if c.Request.ContentLength > limitBytes {
		return &http.MaxBytesError{Limit: limitBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limitBytes)
	if jsonContent == nil {
		return nil
	}
	content, err := io.ReadAll(c.Request.Body)
	if err != nil {
		// The context's error tells a disconnected client from a failure of the server.
		return errors.Join(err, c.Request.Context().Err())
	}
	if len(content) == 0 && !operation.body.Required {
		return nil
	}
	value, err := decodeBody(content, jsonContent.Schema.Value)
	c.Request.Body = validatedBody{ReadCloser: http.NoBody, value: value}
	return err
}

func validateParameters(c *gin.Context, parameters openapi3.Parameters) error {
	// An empty value, as in "?role=&cursor=", means that the parameter is not set.
	query := c.Request.URL.Query()
	maps.DeleteFunc(query, func(_ string, values []string) bool { return len(values) == 1 && values[0] == "" })
	c.Request.URL.RawQuery = query.Encode()
	for name := range query {
		if strings.ContainsRune(query.Get(name), 0) {
			return newViolation(name, nullCharacterMessage)
		}
	}

	input := &openapi3filter.RequestValidationInput{Request: c.Request, QueryParams: query, PathParams: map[string]string{}}
	for _, pathParameter := range c.Params {
		input.PathParams[pathParameter.Key] = pathParameter.Value
	}
	for _, parameter := range parameters {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			return describeViolation(err, parameter.Value.Name)
		}
	}
	return nil
}

func decodeBody(content []byte, schema *openapi3.Schema) (any, error) {
	var value any
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.UseNumber()
	if err := decoder.Decode(&value); err != nil || len(bytes.TrimSpace(content[decoder.InputOffset():])) > 0 {
		return nil, apperror.NewMalformed("The request body isn't valid JSON.")
	}
	if err := schema.VisitJSON(value, schemaOptions...); err != nil {
		return nil, describeViolation(err, "body")
	}
	// PostgreSQL cannot store U+0000, which JSON can only spell with this escape.
	if bytes.Contains(content, []byte(`\u0000`)) {
		if path, isFound := findNullCharacter(value); isFound {
			return nil, newViolation(strings.Join(path, "."), nullCharacterMessage)
		}
	}
	return value, nil
}

func findNullCharacter(value any) (path []string, isFound bool) {
	switch value := value.(type) {
	case string:
		return nil, strings.ContainsRune(value, 0)
	case []any:
		for index, item := range value {
			if path, isFound := findNullCharacter(item); isFound {
				return append([]string{strconv.Itoa(index)}, path...), true
			}
		}
	case map[string]any:
		for key, item := range value {
			if path, isFound := findNullCharacter(item); isFound || strings.ContainsRune(key, 0) {
				return append([]string{key}, path...), true
			}
		}
	}
	return nil, false
}

func validateDate(text string) error {
	date, err := civil.ParseDate(text)
	if err == nil && date.Time().Year() < minYear {
		return fmt.Errorf("date %s is before the year %d", text, minYear)
	}
	return err
}
