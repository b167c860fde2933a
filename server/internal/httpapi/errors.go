package httpapi

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"fablelamp/server/internal/api"
	"fablelamp/server/internal/apperror"
)

// statusClientClosedRequest is nginx's status for a client that disconnected. It only reaches logs and metrics.
const statusClientClosedRequest = 499

var errMalformedRequest = apperror.New(apperror.InvalidInput, "We couldn't read that request.")

var statusByCode = map[apperror.Code]int{
	apperror.InvalidInput:        http.StatusUnprocessableEntity,
	apperror.InvalidCode:         http.StatusUnauthorized,
	apperror.Unauthorized:        http.StatusUnauthorized,
	apperror.QuotaExceeded:       http.StatusPaymentRequired,
	apperror.PlanRequired:        http.StatusForbidden,
	apperror.ContentRejected:     http.StatusUnprocessableEntity,
	apperror.SafetyConcern:       http.StatusUnprocessableEntity,
	apperror.NotFound:            http.StatusNotFound,
	apperror.Deleted:             http.StatusGone,
	apperror.Conflict:            http.StatusConflict,
	apperror.CheckoutUnavailable: http.StatusConflict,
	apperror.TooLarge:            http.StatusRequestEntityTooLarge,
	apperror.RateLimited:         http.StatusTooManyRequests,
	apperror.Unavailable:         http.StatusServiceUnavailable,
	apperror.Internal:            http.StatusInternalServerError,
}

// WriteError ends the request with the Error schema. The text of an error other than apperror.Error is only logged.
func (server *Server) WriteError(c *gin.Context, err error) {
	ctx := c.Request.Context()
	if ctx.Err() != nil {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	appError, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		appError = apperror.New(apperror.Internal, "Something went wrong on our side. Please try again.")
	}
	status := statusByCode[appError.Code]
	if status >= http.StatusInternalServerError {
		server.Logger.ErrorContext(ctx, "request failed", "method", c.Request.Method, "route", c.FullPath(), "error", err)
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	if appError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	body := api.Error{Code: api.ErrorCode(appError.Code), Message: appError.Message}
	if len(appError.Fields) > 0 {
		body.Fields = &appError.Fields
	}
	c.AbortWithStatusJSON(status, body)
}
