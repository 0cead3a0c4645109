package apitest

import (
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Request is a request that a Server received.
type Request struct {
	Protocol string
	Method   string
	URL      *url.URL
	Header   http.Header
	Body     string
}

// Response is what a Server returns.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       string
}

// Server accepts HTTP/1.1 and unencrypted HTTP/2 on loopback, and records every request.
type Server struct {
	*httptest.Server

	mutex    sync.Mutex
	response Response
	requests []Request
}

// StartServer starts a Server that returns response to every request, and closes it when the test ends.
func StartServer(t *testing.T, response Response) *Server {
	server := &Server{response: response}
	server.Server = httptest.NewUnstartedServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		server.mutex.Lock()
		defer server.mutex.Unlock()
		server.requests = append(server.requests, Request{
			Protocol: request.Proto, Method: request.Method, URL: request.URL, Header: request.Header, Body: string(body),
		})
		maps.Copy(writer.Header(), server.response.Header)
		writer.WriteHeader(server.response.StatusCode)
		_, _ = io.WriteString(writer, server.response.Body)
	}))
	server.Config.Protocols = new(http.Protocols)
	server.Config.Protocols.SetHTTP1(true)
	server.Config.Protocols.SetUnencryptedHTTP2(true)
	server.Start()
	t.Cleanup(server.Close)
	return server
}

// SetResponse replaces the response to later requests.
func (s *Server) SetResponse(response Response) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.response = response
}

// CountRequests returns the number of requests received.
func (s *Server) CountRequests() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.requests)
}

// GetLastRequest returns the latest request, and fails the test when there is none.
func (s *Server) GetLastRequest(t *testing.T) Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	require.NotEmpty(t, s.requests)
	return s.requests[len(s.requests)-1]
}
