// Package httpapi implements openapi.yaml on Gin. A handler converts the request, calls a service and
// converts the result; it returns errors as they are, and WriteError maps them.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/auth"
	"fablelamp/server/internal/billing"
	"fablelamp/server/internal/config"
	"fablelamp/server/internal/export"
	"fablelamp/server/internal/metrics"
	"fablelamp/server/internal/narration"
	"fablelamp/server/internal/profile"
	"fablelamp/server/internal/ratelimit"
	"fablelamp/server/internal/report"
	"fablelamp/server/internal/story"
	"fablelamp/server/internal/templatewriter"
	"fablelamp/server/internal/waitlist"
)

// Services holds what the handlers call.
type Services struct {
	Accounts       *account.Service
	Auth           *auth.Service
	Profiles       *profile.Service
	Stories        *story.Service
	Narrations     *narration.Service
	Reports        *report.Service
	Billing        *billing.Service
	Waitlist       *waitlist.Service
	Export         *export.Service
	TemplateWriter *templatewriter.Writer
}

// Server implements api.StrictServerInterface.
type Server struct {
	Services
	Config         config.Config
	Limiter        *ratelimit.Limiter
	Metrics        *metrics.Metrics
	Logger         *slog.Logger
	Now            func() time.Time
	CheckReadiness func(ctx context.Context) error
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns an engine with the routes of openapi.yaml and no others. middleware runs before every route.
func (server *Server) NewRouter(middleware ...gin.HandlerFunc) (*gin.Engine, error) {
	routes, err := loadRoutes()
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	if err := engine.SetTrustedProxies(server.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(server.recoverPanic, setResponseHeaders)
	engine.Use(middleware...)
	engine.NoRoute(func(c *gin.Context) {
		server.WriteError(c, apperror.New(apperror.NotFound, "We couldn't find that."))
	})

	writeMalformedRequest := func(c *gin.Context, _ error) { server.WriteError(c, errMalformedRequest) }
	handler := api.NewStrictHandlerWithOptions(server, nil, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeMalformedRequest,
		HandlerErrorFunc:         server.WriteError,
		ResponseErrorHandlerFunc: server.WriteError,
	})
	group := engine.Group("", routes.storeRoute, server.recordRequest, server.checkAccess, server.readBody,
		server.validateRequest, server.pruneBody)
	api.RegisterHandlersWithOptions(group, handler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeMalformedRequest(c, err) },
	})
	return engine, nil
}
