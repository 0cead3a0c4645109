// Package testserver runs the wired server on a temporary SQLite file for tests.
package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/dev/fakes"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/revocations"
	"evenkeel/backend/internal/services"
)

// Server is the application with its fakes.
type Server struct {
	T                 testing.TB
	App               *app.App
	Options           app.Options
	RevocationLogPath string
	fakes.Systems
}

// Response is a recorded HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// New starts a server. Each of configure may change its options.
func New(t testing.TB, configure ...func(options *app.Options)) *Server {
	server := &Server{T: t, Systems: fakes.NewSystems(io.Discard), RevocationLogPath: filepath.Join(t.TempDir(), "revocations.jsonl")}
	revocationLog, err := revocations.Open(server.RevocationLogPath)
	require.NoError(t, err)
	server.Options = app.Options{
		DatabasePath:  filepath.Join(t.TempDir(), "test.db"),
		RevocationLog: revocationLog,
		Secret:        []byte("test-secret"),
		Logger:        slog.New(slog.DiscardHandler),
		PublicURL:     "https://evenkeel.test",
		GenerateCode:  services.GenerateRandomCode,
	}
	server.AddTo(&server.Options)
	for _, changeOptions := range configure {
		changeOptions(&server.Options)
	}
	server.start()
	t.Cleanup(func() { require.NoError(t, server.App.Close()) })
	return server
}

// Restart closes the application and opens it again on the same database.
func (s *Server) Restart() {
	require.NoError(s.T, s.App.Close())
	s.start()
}

func (s *Server) start() {
	application, err := app.New(s.T.Context(), s.Options)
	require.NoError(s.T, err)
	s.App = application
}

// Send sends body as JSON, or unchanged when it is a string. An empty token sends no credentials.
// The response must match the OpenAPI document.
func (s *Server) Send(method, path, token string, body any) Response {
	s.T.Helper()
	content, err := json.Marshal(body)
	require.NoError(s.T, err)
	if text, isText := body.(string); isText {
		content = []byte(text)
	}
	request := httptest.NewRequest(method, path, bytes.NewReader(content))
	request.Header.Set("Content-Type", "application/json")
	if token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	recorder := httptest.NewRecorder()
	s.App.Router.ServeHTTP(recorder, request)
	requireDocumentedResponse(s.T, request, recorder)
	return Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: s.T}
}

// RequestCode requests a sign-in code and returns it from the outbox.
func (s *Server) RequestCode(email string) string {
	s.T.Helper()
	response := s.Send(http.MethodPost, "/auth/request-code", "", api.RequestCodeRequest{Email: email})
	require.Equal(s.T, http.StatusNoContent, response.Status, string(response.Body))
	messages := s.Outbox.ListMessages()
	return regexp.MustCompile(`\d{6}`).FindString(messages[len(messages)-1].Body)
}

// VerifyCode sends code with ageConfirmed=true.
func (s *Server) VerifyCode(email, code string) Response {
	return s.Send(http.MethodPost, "/auth/verify", "", api.VerifyRequest{Email: email, Code: code, AgeConfirmed: true})
}

// Decode requires status 200 and returns the body.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	require.Equal(response.t, http.StatusOK, response.Status, string(response.Body))
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireError requires an error response with expectedStatus and expectedCode, and returns its message.
func (r Response) RequireError(expectedStatus int, expectedCode string) string {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, string(r.Body))
	var body api.ErrorResponse
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Error.Code)
	return body.Error.Message
}
