package testserver

import (
	"bytes"
	"cmp"
	"fmt"
	"io"
	"mime"
	"net/http"
	"regexp"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"fablelamp/server/internal/api"
)

var (
	loadSpec            = sync.OnceValues(api.GetSpec)
	ginParameterPattern = regexp.MustCompile(`:(\w+)`)
)

// recordingWriter keeps a copy of the response body.
type recordingWriter struct {
	gin.ResponseWriter
	body bytes.Buffer
}

func (writer *recordingWriter) Write(content []byte) (int, error) {
	writer.body.Write(content)
	return writer.ResponseWriter.Write(content)
}

// checkResponse fails the test for any response that openapi.yaml does not describe.
func (server *Server) checkResponse(c *gin.Context) {
	writer := &recordingWriter{ResponseWriter: c.Writer}
	c.Writer = writer
	c.Next()
	isUnknownRoute, isClientGone := c.FullPath() == "", c.Request.Context().Err() != nil
	if !isUnknownRoute && !isClientGone {
		assert.NoError(server.t, validateResponse(c, writer), "%s %s gave status %d", c.Request.Method, c.FullPath(), writer.Status())
	}
}

func validateResponse(c *gin.Context, writer *recordingWriter) error {
	spec, err := loadSpec()
	if err != nil {
		return err
	}
	status := writer.Status()
	operation := spec.Paths.Value(ginParameterPattern.ReplaceAllString(c.FullPath(), "{$1}")).GetOperation(c.Request.Method)
	described := operation.Responses.Status(status)
	if described == nil && status < http.StatusBadRequest {
		return fmt.Errorf("status %d is not described", status)
	}
	if mediaType, _, _ := mime.ParseMediaType(writer.Header().Get("Content-Type")); mediaType != "application/json" {
		return validateMediaType(cmp.Or(described, operation.Responses.Default()).Value, mediaType)
	}
	return openapi3filter.ValidateResponse(c.Request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: c.Request, Route: &routers.Route{Spec: spec, Operation: operation},
		},
		Status: status, Header: writer.Header(), Body: io.NopCloser(&writer.body),
	})
}

// validateMediaType checks a response without a JSON body. mediaType is empty when it has no body.
func validateMediaType(described *openapi3.Response, mediaType string) error {
	if len(described.Content) > 0 && described.Content[mediaType] == nil {
		return fmt.Errorf("media type %q is not described", mediaType)
	}
	return nil
}
