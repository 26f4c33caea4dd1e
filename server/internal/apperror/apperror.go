// Package apperror defines the errors that clients see. Any other error is reported as an internal one.
package apperror

import (
	"errors"
	"fmt"
)

// Kind is the class of an error, which httpapi maps to an HTTP status.
type Kind int

// The classes of errors.
const (
	KindMalformed Kind = iota + 1
	KindInvalid
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
)

// Codes that several features share. A feature declares its own codes itself.
const (
	CodeMalformedRequest = "malformed_request"
	CodeValidationFailed = "validation_failed"
	CodeUnauthenticated  = "unauthenticated"
	CodeNotFound         = "not_found"
	CodeStaleVersion     = "stale_version"
	CodeRecordInUse      = "record_in_use"
	CodeTooLarge         = "too_large"
	CodeRateLimited      = "rate_limited"
)

// FieldError describes one invalid field. Field is a dotted path, such as "persons.0.email".
type FieldError struct {
	Field   string
	Message string
}

// Error is a failure with a stable Code for programs and a Detail for users.
type Error struct {
	Kind        Kind
	Code        string
	Detail      string
	FieldErrors []FieldError
}

// Error implements error.
func (e *Error) Error() string { return e.Code + ": " + e.Detail }

// HasCode reports whether err is, or wraps, an Error with the given code.
func HasCode(err error, code string) bool {
	appError, isAppError := errors.AsType[*Error](err)
	return isAppError && appError.Code == code
}

// NewMalformed reports a request that cannot be parsed.
func NewMalformed(detail string) error {
	return &Error{Kind: KindMalformed, Code: CodeMalformedRequest, Detail: detail}
}

// NewInvalid reports a request that violates a business rule.
func NewInvalid(code, detail string) error {
	return &Error{Kind: KindInvalid, Code: code, Detail: detail}
}

// NewInvalidField reports one invalid field. The message must make sense without the field's label.
func NewInvalidField(field, message string) error {
	return NewInvalidFields(message, FieldError{Field: field, Message: message})
}

// NewInvalidFields reports invalid fields under a common detail.
func NewInvalidFields(detail string, fieldErrors ...FieldError) error {
	return &Error{Kind: KindInvalid, Code: CodeValidationFailed, Detail: detail, FieldErrors: fieldErrors}
}

// NewUnauthenticated reports missing or invalid credentials.
func NewUnauthenticated(code, detail string) error {
	return &Error{Kind: KindUnauthenticated, Code: code, Detail: detail}
}

// NewNotFound reports a missing record. The label is the users' word for it, such as "contact".
func NewNotFound(label string) error {
	detail := fmt.Sprintf("This %s doesn't exist or was deleted.", label)
	return &Error{Kind: KindNotFound, Code: CodeNotFound, Detail: detail}
}

// NewConflict reports a request that the record's current state does not allow.
func NewConflict(code, detail string) error {
	return &Error{Kind: KindConflict, Code: code, Detail: detail}
}

// NewTooLarge reports an exceeded size limit, which detail must name.
func NewTooLarge(detail string) error {
	return &Error{Kind: KindTooLarge, Code: CodeTooLarge, Detail: detail}
}

// NewRateLimited reports an exceeded rate limit, which detail must name.
func NewRateLimited(detail string) error {
	return &Error{Kind: KindRateLimited, Code: CodeRateLimited, Detail: detail}
}
