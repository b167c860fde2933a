package httpapi

import (
	"context"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"fablelamp/server/internal/account"
)

// The keys of the values that the middleware stores in a gin.Context.
const (
	routeKey = "route"
	userKey  = "user"
	bodyKey  = "body"
)

// getGinContext returns the gin.Context that the generated code passes to a handler as ctx.
func getGinContext(ctx context.Context) *gin.Context {
	return ctx.(*gin.Context)
}

// getRequestContext returns the context to pass to a service. Gin reuses its own for later requests.
func getRequestContext(ctx context.Context) context.Context {
	return getGinContext(ctx).Request.Context()
}

// getCaller returns the request's context and the account of its bearer token.
func getCaller(ctx context.Context) (context.Context, account.User) {
	return getRequestContext(ctx), getGinContext(ctx).MustGet(userKey).(account.User)
}

func getRawBody(ctx context.Context) []byte {
	return getGinContext(ctx).MustGet(bodyKey).([]byte)
}

func getRoute(c *gin.Context) *routers.Route {
	return c.MustGet(routeKey).(*routers.Route)
}
