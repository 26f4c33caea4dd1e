package httpapi

import (
	"context"
	"errors"
	"io"
	"net/http"
	"time"
)

// Stream is a response body that is produced while it is sent.
type Stream func(writer http.ResponseWriter) error

// NewStream returns the stream of writeBody, which may take until the deadline of ctx. A failure
// breaks the connection, so that a client can't mistake the truncated body for a complete one.
func NewStream(ctx context.Context, contentType string, writeBody func(body io.Writer) error) Stream {
	return func(writer http.ResponseWriter) error {
		controller := http.NewResponseController(writer)
		deadline, _ := ctx.Deadline()
		if err := controller.SetWriteDeadline(deadline); err != nil {
			return err
		}
		writer.Header().Set("Content-Type", contentType)
		if err := writeBody(writer); err != nil {
			return errors.Join(err, controller.SetWriteDeadline(time.Now()))
		}
		return nil
	}
}
