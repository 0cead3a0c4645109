// Package apiclient holds what the push, SMS, billing and storage clients share:
// HTTP exchanges, Apple and Google authentication, and settings validation.
package apiclient

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"time"
)

const (
	requestTimeout   = 15 * time.Second
	maxResponseBytes = 1 << 20
)

// Request is one HTTP request.
type Request struct {
	Method string
	URL    string
	Header http.Header
	Body   []byte
}

// Response is one HTTP response, with at most maxResponseBytes of its body.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// Send performs request within requestTimeout and follows no redirect.
// The error omits request.URL, which can hold passwords, tokens and message text.
func Send(ctx context.Context, transport http.RoundTripper, request Request) (*Response, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, request.URL, bytes.NewReader(request.Body))
	if err != nil {
		return nil, errors.New("request.Method or request.URL is invalid")
	}
	maps.Copy(httpRequest.Header, request.Header)
	// http.Client is not used because it adds the URL to every error.
	httpResponse, err := transport.RoundTrip(httpRequest)
	if err != nil {
		return nil, fmt.Errorf("send request: %w", err)
	}
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(io.LimitReader(httpResponse.Body, maxResponseBytes))
	if err != nil {
		return nil, fmt.Errorf("read response: %w", err)
	}
	return &Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}, nil
}

// NewBearerHeader returns a header that authorizes a request with token.
func NewBearerHeader(token string) http.Header {
	return http.Header{"Authorization": {"Bearer " + token}}
}

// IsTemporaryStatus reports whether a request that received statusCode can succeed when repeated.
func IsTemporaryStatus(statusCode int) bool {
	return statusCode == http.StatusTooManyRequests || statusCode >= http.StatusInternalServerError
}
