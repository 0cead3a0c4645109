package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/testserver"
)

const loopbackAddress = "127.0.0.1:1234"

func createDevServer(t *testing.T) *testserver.Server {
	server := testserver.New(t)
	addDevRoutes(server.App, server.Systems)
	return server
}

func sendDevRequest(server *testserver.Server, method, path, remoteAddress string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, path, nil)
	request.RemoteAddr = remoteAddress
	request.Header.Set("X-Forwarded-For", "127.0.0.1")
	recorder := httptest.NewRecorder()
	allowPreviewOrigin(server.App.Router).ServeHTTP(recorder, request)
	return recorder
}

func TestDevRoutesRespondToLoopbackClientsOnly(t *testing.T) {
	server := createDevServer(t)
	routeCount := 0
	for _, route := range server.App.Router.Routes() {
		if strings.HasPrefix(route.Path, "/dev/") {
			routeCount++
			assert.Equal(t, http.StatusNotFound, sendDevRequest(server, route.Method, route.Path, "192.0.2.1:1234").Code, route.Path)
			assert.NotEqual(t, http.StatusNotFound, sendDevRequest(server, route.Method, route.Path, loopbackAddress).Code, route.Path)
		}
	}
	require.Positive(t, routeCount)
}

func TestWebPagesCannotReadTheOutbox(t *testing.T) {
	response := sendDevRequest(createDevServer(t), http.MethodGet, "/dev/outbox", loopbackAddress)
	require.Equal(t, http.StatusOK, response.Code)
	assert.Empty(t, response.Header().Get("Access-Control-Allow-Origin"))
}
