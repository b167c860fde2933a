package httpapi

import (
	"bytes"
	"encoding/json"
	"io"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
)

// pruneBody re-encodes a validated JSON body with only the schema's properties. encoding/json matches names in
// any case and merges repeated keys, so it would otherwise bind values that the schema never checked.
func (server *Server) pruneBody(c *gin.Context) {
	route, body := getRoute(c), getRawBody(c)
	if route.Operation.RequestBody == nil || acceptsPDF(route) || len(body) == 0 {
		return
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		server.WriteError(c, errMalformedRequest)
		return
	}
	deleteUnknownProperties(value, route.Operation.RequestBody.Value.Content["application/json"].Schema.Value)
	pruned, err := json.Marshal(value)
	if err != nil {
		server.WriteError(c, err)
		return
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(pruned))
}

// deleteUnknownProperties requires that value is valid against schema.
func deleteUnknownProperties(value any, schema *openapi3.Schema) {
	switch node := value.(type) {
	case []any:
		for _, item := range node {
			deleteUnknownProperties(item, schema.Items.Value)
		}
	case map[string]any:
		for name, property := range node {
			if propertySchema, isKnown := schema.Properties[name]; isKnown {
				deleteUnknownProperties(property, propertySchema.Value)
			} else {
				delete(node, name)
			}
		}
	}
}
