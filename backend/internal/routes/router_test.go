package routes_test

import (
	"bytes"
	"errors"
	"log/slog"
	"net/http"
	"path"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/schema"
	"evenkeel/backend/internal/testserver"
)

func TestRoutesMatchTheOpenAPIDocument(t *testing.T) {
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
	server := testserver.New(t)
	for pathTemplate, item := range schema.Document.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.Security == nil {
				assert.Equal(t, http.StatusUnauthorized, server.Send(method, pathTemplate, "", nil).Status, "%s %s", method, pathTemplate)
			}
		}
	}
}

func TestLogsHoldNoAddressTokenOrText(t *testing.T) {
	var output bytes.Buffer
	server, member, invitePath := createAcceptedInvite(t, nil, func(options *app.Options) {
		options.Logger = slog.New(slog.NewJSONHandler(&output, nil))
	})
	failSMS(1, errors.New("status=403"))(&server.Options)
	server.Restart()
	sendRequest(member, "A private message")
	member.VerifyPurchase(purchaseToken)
	assert.Contains(t, output.String(), "support request failed")
	for _, secret := range []string{memberEmail, testserver.ContactNumber, member.Token, path.Base(invitePath), purchaseToken, "A private message"} {
		assert.NotContains(t, output.String(), secret)
	}
}
