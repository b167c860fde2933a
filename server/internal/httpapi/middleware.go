package httpapi

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"fablelamp/server/internal/apperror"
)

const (
	maxJSONBodySize = 256 << 10
	maxPDFBodySize  = 20 << 20
)

// recoverPanic replaces Gin's recovery, which logs the request's headers and query string.
func (server *Server) recoverPanic(c *gin.Context) {
	defer func() {
		if value := recover(); value != nil {
			server.WriteError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}

func setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
}

// recordRequest logs the operation id and never the URL, whose query can hold a search or a link token.
func (server *Server) recordRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	route, duration := getRoute(c), time.Since(startedAt)
	server.Metrics.RequestDuration.WithLabelValues(route.Operation.OperationID, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())
	level := slog.LevelInfo
	if isProbe(route) {
		level = slog.LevelDebug
	}
	server.Logger.Log(c.Request.Context(), level, "request",
		"operation", route.Operation.OperationID, "status", c.Writer.Status(), "duration_ms", duration.Milliseconds())
}

// readBody enforces the size limit, and keeps the bytes for the handlers that need them unparsed.
func (server *Server) readBody(c *gin.Context) {
	limit := int64(maxJSONBodySize)
	if acceptsPDF(getRoute(c)) {
		limit = maxPDFBodySize
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, limit))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		server.WriteError(c, apperror.New(apperror.TooLarge, "That's too large to send."))
		return
	}
	if err != nil {
		server.WriteError(c, errMalformedRequest)
		return
	}
	c.Set(bodyKey, body)
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
}
