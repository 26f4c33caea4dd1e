package httpapi

import (
	"errors"
	"io"
	"mime/multipart"
	"net"
	"net/http"

	"corbel/server/internal/apperror"
)

// ReadFormParts returns the content of each part by field name. The operation's body limit bounds its memory.
func ReadFormParts(form *multipart.Reader) (map[string][]byte, error) {
	parts := map[string][]byte{}
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return parts, nil
		}
		if err == nil {
			parts[part.FormName()], err = io.ReadAll(part)
		}
		if err != nil {
			return nil, translateFormError(err)
		}
	}
}

// translateFormError blames the form's syntax unless the limit or the connection ended the read.
func translateFormError(err error) error {
	_, isLimitError := errors.AsType[*http.MaxBytesError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	if isLimitError || isNetworkError {
		return err
	}
	return apperror.NewMalformed("The upload isn't a complete multipart form.")
}
