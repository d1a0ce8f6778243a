// Package httpapi connects the routes of the OpenAPI file to the feature services.
package httpapi

import (
	"fmt"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"hallway/backend/api"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/ratelimit"
)

// RouterOptions configures the middleware.
type RouterOptions struct {
	Logger  *slog.Logger
	Metrics prometheus.Registerer
	// TrustedProxies are the addresses or CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
	RequestLimiter *ratelimit.RequestLimiter
	// Middleware runs before everything else.
	Middleware []gin.HandlerFunc
}

const (
	requestTimeout = 30 * time.Second
	uploadTimeout  = 2 * time.Minute
)

// NewRouter returns the router of the whole API.
func NewRouter(handlers *Handlers, options RouterOptions) (*gin.Engine, error) {
	operations, err := indexOperations()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set the trusted proxies: %w", err)
	}

	router.Use(options.Middleware...)
	router.Use(observeRequests(options.Logger, options.Metrics), recoverPanics())
	router.NoRoute(func(c *gin.Context) {
		abortWithError(c, domain.NewError(domain.CodeNotFound, "no route matches the method and path"))
	})
	router.GET("/homes/:homeId/socket", handlers.openHomeSocket)

	routes := router.Group("",
		operations.limitRequest,
		operations.authenticate(handlers.Accounts, options.RequestLimiter),
		operations.validateRequest)
	server := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{detachContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithInvalidInput,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	api.RegisterHandlersWithOptions(routes, server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithInvalidInput(c, err) },
	})
	return router, nil
}

// detachContext hands handlers a copy of Gin's context. Gin reuses the original for the next
// request, while goroutines of database/sql may still be reading it.
func detachContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
