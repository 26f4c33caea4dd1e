// Package httpapi turns the OpenAPI contract into a router that authenticates, limits and validates
// each request before its handler runs, and that reports every failure as problem+json.
package httpapi

import (
	"context"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"corbel/server/api"
	"corbel/server/internal/apperror"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
	// The contract validates requests, so Gin's struct validator would only walk each body again.
	gin.DisableBindValidation()
}

// NewRouter returns the router of handlers. X-Forwarded-For counts only when the peer is one of
// trustedProxies, which are IP addresses or CIDR ranges.
func NewRouter(handlers api.StrictServerInterface, authenticate Authenticator, trustedProxies []string) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequest, gin.CustomRecoveryWithWriter(nil, reportPanic), setDefaultHeaders)
	router.NoRoute(func(c *gin.Context) {
		writeProblem(c, &apperror.Error{Kind: apperror.KindNotFound, Code: "unknown_route", Detail: "The server has no such route."})
	})

	// Connectivity probes and load balancers often use HEAD.
	router.HEAD("/healthz", func(c *gin.Context) { c.Status(http.StatusOK) })

	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  reportMalformedBody,
		HandlerErrorFunc:         writeProblem,
		ResponseErrorHandlerFunc: writeProblem,
	})
	contractRoutes := router.Group("", enforceContract(operations, authenticate))
	api.RegisterHandlersWithOptions(contractRoutes, strictHandler, api.GinServerOptions{ErrorHandler: reportMalformedParameter})
	return router, nil
}

// copyContext gives the handler a context of its own. Gin reuses its context for the next request
// while goroutines of database/sql may still read it.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

func reportMalformedBody(c *gin.Context, _ error) {
	writeProblem(c, apperror.NewMalformed("The request body couldn't be read."))
}

func reportMalformedParameter(c *gin.Context, _ error, _ int) {
	writeProblem(c, apperror.NewMalformed("A request parameter couldn't be read."))
}

// HealthHandler serves the liveness probe.
type HealthHandler struct{}

// GetHealth implements GET /healthz.
func (HealthHandler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}
