package httpapi

import (
	"context"
	"net/netip"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/auth"
	"fablelamp/server/internal/ratelimit"
)

const (
	rateLimitMessage = "That's a lot of requests at once. Please wait a moment and try again."
	// One IPv6 subscriber has a whole /64.
	ipv6SubscriberBits = 64
)

// AuthenticateRequest returns the account of the request's bearer token.
func (server *Server) AuthenticateRequest(c *gin.Context) (account.User, error) {
	token := getBearerToken(c)
	if token == "" {
		return account.User{}, auth.ErrUnauthorized
	}
	return server.Auth.AuthenticateToken(c.Request.Context(), token)
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// checkAccess requires a session on every route that openapi.yaml does not mark public, and applies the rate limit.
func (server *Server) checkAccess(c *gin.Context) {
	var err error
	switch route := getRoute(c); {
	case isProbe(route):
	case isPublic(route):
		err = server.countIPRequest(c, ratelimit.Rule{
			Name: "ip", Count: server.Config.Limits.IPPublicRequestsPerMinute, Period: time.Minute, Message: rateLimitMessage,
		})
	default:
		err = server.storeCaller(c)
	}
	if err != nil {
		server.WriteError(c, err)
	}
}

func (server *Server) storeCaller(c *gin.Context) error {
	user, err := server.AuthenticateRequest(c)
	if err != nil {
		return err
	}
	c.Set(userKey, user)
	c.Request = c.Request.WithContext(account.ContextWithID(c.Request.Context(), user.ID))
	return server.countUserRequest(c.Request.Context(), user)
}

func (server *Server) countUserRequest(ctx context.Context, user account.User) error {
	rule := ratelimit.Rule{Name: "user", Count: server.Config.Limits.UserRequestsPerMinute, Period: time.Minute, Message: rateLimitMessage}
	return server.Limiter.CountRequest(ctx, rule, user.ID.String())
}

func (server *Server) countSignInRequest(c *gin.Context) error {
	return server.countIPRequest(c, ratelimit.Rule{
		Name: "ip_sign_in", Count: server.Config.Limits.IPSignInRequestsPerHour, Period: time.Hour, Message: rateLimitMessage,
	})
}

func (server *Server) countIPRequest(c *gin.Context, rule ratelimit.Rule) error {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil {
		return errMalformedRequest
	}
	if slices.ContainsFunc(server.Config.Limits.ExemptNetworks, func(network netip.Prefix) bool { return network.Contains(address) }) {
		return nil
	}
	subscriber := netip.PrefixFrom(address, min(address.BitLen(), ipv6SubscriberBits)).Masked()
	return server.Limiter.CountRequest(c.Request.Context(), rule, subscriber.String())
}
