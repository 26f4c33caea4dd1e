package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"corbel/server/internal/apperror"
)

var errSessionRequired = &apperror.Error{
	Kind: apperror.KindForbidden, Code: "session_required", Detail: "An API key can't manage keys or devices. Use the app.",
}

// enforceContract authenticates first, so that the server reads no body for an anonymous client.
func enforceContract(operations map[string]operation, authenticate Authenticator) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations[c.Request.Method+" "+c.FullPath()]
		scope := newRequestScope(c)
		if !operation.isPublic {
			identity, err := authenticate(c.Request.Context(), readBearerToken(c))
			if err == nil && operation.isSessionOnly && identity.SessionID == uuid.Nil {
				err = errSessionRequired
			}
			if err != nil {
				writeProblem(c, err)
				return
			}
			scope.identity = &identity
		}
		if err := validateRequest(c, operation); err != nil {
			writeProblem(c, err)
			return
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), operation.timeout)
		defer cancel()
		c.Request = c.Request.WithContext(context.WithValue(ctx, requestScopeKey{}, scope))
		c.Next()
	}
}

func readBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// logRequest writes one line per request. It omits the query string, which holds users' search words.
func logRequest(c *gin.Context) {
	startedAt, requestID := time.Now(), uuid.NewString()
	c.Header("X-Request-Id", requestID)
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("request_id", requestID),
		slog.String("method", c.Request.Method),
		slog.String("path", c.Request.URL.Path),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()),
	}
	if internalError := c.Errors.Last(); internalError != nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", internalError.Error()))
	} else if c.FullPath() == "/healthz" {
		level = slog.LevelDebug
	}
	slog.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

func reportPanic(c *gin.Context, recovered any) {
	writeProblem(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
