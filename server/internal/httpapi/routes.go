package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"fablelamp/server/internal/api"
)

// routeTable maps a method and a Gin path, such as "GET /stories/:id", to its operation in openapi.yaml.
type routeTable map[string]*routers.Route

func loadRoutes() (routeTable, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	routes := routeTable{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+ginPathReplacer.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return routes, nil
}

func (routes routeTable) storeRoute(c *gin.Context) {
	c.Set(routeKey, routes[c.Request.Method+" "+c.FullPath()])
}

func isPublic(route *routers.Route) bool {
	return route.Operation.Security != nil && len(*route.Operation.Security) == 0
}

func isProbe(route *routers.Route) bool {
	return route.Path == "/health" || route.Path == "/ready"
}

func acceptsPDF(route *routers.Route) bool {
	requestBody := route.Operation.RequestBody
	return requestBody != nil && requestBody.Value.Content["application/pdf"] != nil
}
