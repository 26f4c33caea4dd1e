// Package api holds the OpenAPI contract and the Go types and server interface generated from it.
package api

import _ "embed"

//go:generate go run ./bundle
//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Contract is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Contract []byte
