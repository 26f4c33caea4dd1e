package httpapi

import (
	"github.com/oapi-codegen/runtime"

	"corbel/server/internal/apperror"
)

// DecodeJSON validates content against the contract's schema schemaName, as a request body would
// be, and stores it in target. It serves JSON that arrives in a form or a file.
func DecodeJSON(content []byte, schemaName string, target any) error {
	contract, err := LoadContract()
	if err != nil {
		return err
	}
	value, err := decodeBody(content, contract.Components.Schemas[schemaName].Value)
	if err != nil {
		return err
	}
	if runtime.BindJSONValue(value, target) != nil {
		return apperror.NewMalformed("A value is out of range.")
	}
	return nil
}
