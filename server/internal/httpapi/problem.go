package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"corbel/server/api"
	"corbel/server/internal/apperror"
	"corbel/server/internal/database"
)

// statusClientClosedRequest marks, in the log, a request whose client disconnected.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.KindMalformed:       http.StatusBadRequest,
	apperror.KindInvalid:         http.StatusUnprocessableEntity,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
}

// writeProblem ends the request with err. An internal error is logged and its text is never sent.
func writeProblem(c *gin.Context, err error) {
	if errors.Is(err, context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	c.Abort()
	problem := buildProblem(translateError(err))
	problem.Title = http.StatusText(problem.Status)
	if problem.Status == http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		return
	}
	if problem.Status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.Header("Content-Type", "application/problem+json")
	c.JSON(problem.Status, problem)
}

// translateError turns library errors that the client caused into client errors, as clients retry a 5xx.
func translateError(err error) error {
	if limitError, isLimitError := errors.AsType[*http.MaxBytesError](err); isLimitError {
		return apperror.NewTooLarge(fmt.Sprintf("This is too large to send. The limit is %d MB.", limitError.Limit/bytesPerMB))
	}
	if database.IsUnstorableValue(err) {
		return apperror.NewInvalidFields("A value is too large or contains characters that can't be stored.")
	}
	return err
}

func buildProblem(err error) api.ProblemDetails {
	appError, isAppError := errors.AsType[*apperror.Error](err)
	if !isAppError {
		return api.ProblemDetails{
			Status: http.StatusInternalServerError,
			Code:   "internal_error",
			Detail: "Something went wrong on the server. Please try again.",
		}
	}
	return api.ProblemDetails{
		Status: statusByKind[appError.Kind],
		Code:   appError.Code,
		Detail: appError.Detail,
		Errors: ConvertSlice(appError.FieldErrors, func(fieldError apperror.FieldError) api.FieldError {
			return api.FieldError(fieldError)
		}),
	}
}
