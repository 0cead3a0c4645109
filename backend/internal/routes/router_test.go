package routes_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenkeel/backend/internal/schema"
	"evenkeel/backend/internal/testserver"
)

func TestRoutesMatchTheOpenAPIDocument(t *testing.T) {
	t.Parallel()
	var expectedRoutes, actualRoutes []string
	for pathTemplate, item := range schema.Document.Paths.Map() {
		for method := range item.Operations() {
			expectedRoutes = append(expectedRoutes, method+" "+pathTemplate)
		}
	}
	for _, route := range testserver.New(t).App.Router.Routes() {
		if route.Path != "/socket.io/" && route.Method != http.MethodHead {
			actualRoutes = append(actualRoutes, route.Method+" "+regexp.MustCompile(`:(\w+)`).ReplaceAllString(route.Path, "{$1}"))
		}
	}
	assert.ElementsMatch(t, expectedRoutes, actualRoutes)
}

func TestEveryProtectedRouteRefusesASignedOutCaller(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for pathTemplate, item := range schema.Document.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.Security == nil {
				assert.Equal(t, http.StatusUnauthorized, server.Send(method, pathTemplate, "", nil).Status, "%s %s", method, pathTemplate)
			}
		}
	}
}
