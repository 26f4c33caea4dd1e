package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// Identity is the authenticated sender of a request. That of an API key has only a CompanyID.
type Identity struct {
	CompanyID uuid.UUID
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// Authenticator resolves a bearer token, which is empty when the request has none.
type Authenticator func(ctx context.Context, token string) (Identity, error)

// IdempotentRequest is a request with an Idempotency-Key.
type IdempotentRequest struct {
	Key   string
	Route string
	// IsCommitted is set once the request's mutation has committed.
	IsCommitted bool
}

type requestScopeKey struct{}

type requestScope struct {
	identity          *Identity
	clientIP          string
	idempotentRequest *IdempotentRequest
}

func newRequestScope(c *gin.Context) requestScope {
	scope := requestScope{clientIP: c.ClientIP()}
	if key := c.GetHeader("Idempotency-Key"); key != "" {
		scope.idempotentRequest = &IdempotentRequest{Key: key, Route: c.Request.Method + " " + c.Request.URL.Path}
	}
	return scope
}

func getRequestScope(ctx context.Context) requestScope {
	scope, _ := ctx.Value(requestScopeKey{}).(requestScope)
	return scope
}

// GetIdentity returns the sender of the request. It panics outside an authenticated request.
func GetIdentity(ctx context.Context) Identity { return *getRequestScope(ctx).identity }

// GetCompanyID returns the company of the request. It panics outside an authenticated request.
func GetCompanyID(ctx context.Context) uuid.UUID { return GetIdentity(ctx).CompanyID }

// GetClientIP returns the IP address of the request's client.
func GetClientIP(ctx context.Context) string { return getRequestScope(ctx).clientIP }

// GetIdempotentRequest returns nil unless ctx belongs to a request with an Idempotency-Key.
func GetIdempotentRequest(ctx context.Context) *IdempotentRequest {
	return getRequestScope(ctx).idempotentRequest
}
