package httpapi

import (
	"fmt"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"corbel/server/api"
)

// An operation overrides these defaults with the extensions x-body-limit-mb and x-timeout-seconds.
const (
	defaultBodyLimitMB    = 10
	defaultTimeoutSeconds = 60
)

// sessionOnlyTags mark the operations that an API key must not call.
var sessionOnlyTags = []string{"auth", "sessions", "api-keys"}

// LoadContract returns the parsed OpenAPI contract. Callers must not modify it.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(api.Contract)
})

// operation is what the contract requires of the requests to one route.
type operation struct {
	isPublic      bool
	isSessionOnly bool
	parameters    openapi3.Parameters
	body          *openapi3.RequestBody
	bodyLimitMB   int64
	timeout       time.Duration
}

// loadOperations returns the operations by method and Gin path, such as "PUT /contacts/:id".
func loadOperations() (map[string]operation, error) {
	contract, err := LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI contract: %w", err)
	}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[method+" "+ginPathReplacer.Replace(path)] = buildOperation(pathItem, definition)
		}
	}
	return operations, nil
}

func buildOperation(pathItem *openapi3.PathItem, definition *openapi3.Operation) operation {
	result := operation{
		isPublic:      definition.Security != nil && len(*definition.Security) == 0,
		isSessionOnly: slices.ContainsFunc(definition.Tags, func(tag string) bool { return slices.Contains(sessionOnlyTags, tag) }),
		parameters:    slices.Concat(pathItem.Parameters, definition.Parameters),
		bodyLimitMB:   readExtension(definition, "x-body-limit-mb", defaultBodyLimitMB),
		timeout:       time.Duration(readExtension(definition, "x-timeout-seconds", defaultTimeoutSeconds)) * time.Second,
	}
	if definition.RequestBody != nil {
		result.body = definition.RequestBody.Value
	}
	return result
}

func readExtension(definition *openapi3.Operation, name string, defaultValue int64) int64 {
	if value, isNumber := definition.Extensions[name].(float64); isNumber {
		return int64(value)
	}
	return defaultValue
}
