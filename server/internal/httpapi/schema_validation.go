package httpapi

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"fablelamp/server/internal/apperror"
)

const defaultFieldMessage = "This doesn't look right."

var trailingIndexPattern = regexp.MustCompile(`\.\d+$`)

func init() {
	// Without a validator for the format, a malformed id would be refused without naming its field.
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`))
}

// validateRequest checks the parameters and the JSON body against openapi.yaml.
func (server *Server) validateRequest(c *gin.Context) {
	route := getRoute(c)
	pathParameters := map[string]string{}
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParameters, Route: route,
		Options: &openapi3filter.Options{
			MultiError:         true,
			ExcludeRequestBody: acceptsPDF(route),
			// checkAccess has already authenticated the request.
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
		},
	})
	if err == nil {
		return
	}
	fields := map[string]string{}
	collectFieldMessages(err, "", fields)
	if len(fields) == 0 {
		server.WriteError(c, errMalformedRequest)
		return
	}
	server.WriteError(c, apperror.NewInvalidFields(fields))
}

// collectFieldMessages walks the validator's error tree. field is the name of the enclosing parameter, if any.
func collectFieldMessages(err error, field string, fields map[string]string) {
	switch node := err.(type) { //nolint:errorlint // errors.As would skip the nodes that carry the field name.
	case openapi3.MultiError:
		for _, child := range node {
			collectFieldMessages(child, field, fields)
		}
	case *openapi3filter.RequestError:
		if node.Parameter != nil {
			field = node.Parameter.Name
			fields[field] = defaultFieldMessage
		}
		collectFieldMessages(node.Err, field, fields)
	case *openapi3.SchemaError:
		if field == "" {
			field = trailingIndexPattern.ReplaceAllString(strings.Join(node.JSONPointer(), "."), "")
		}
		if field != "" {
			fields[field] = describeSchemaError(node)
		}
	}
}

func describeSchemaError(schemaError *openapi3.SchemaError) string {
	schema := schemaError.Schema
	switch schemaError.SchemaField {
	case "required":
		return "This is required."
	case "enum":
		return "Choose one of the options."
	case "minimum", "maximum":
		return fmt.Sprintf("Choose a number from %v to %v.", getValue(schema.Min), getValue(schema.Max))
	case "minItems":
		return fmt.Sprintf("Choose at least %d.", schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("You can have up to %d.", getValue(schema.MaxItems))
	case "uniqueItems":
		return "Choose each one only once."
	case "maxLength":
		return fmt.Sprintf("Use %d characters or fewer.", getValue(schema.MaxLength))
	default:
		return defaultFieldMessage
	}
}
