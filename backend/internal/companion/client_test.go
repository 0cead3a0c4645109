package companion_test

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/companion"
)

const memberText = "the supermarket was so loud"

var conversation = []companion.Message{{Role: companion.RoleUser, Text: memberText}}

type chatMessage struct{ Role, Content string }

type recordedRequest struct {
	path      string
	header    http.Header
	Model     string
	MaxTokens int `json:"max_tokens"`
	Messages  []chatMessage
}

// startModelServer returns the settings of a local server that runs handler.
func startModelServer(t *testing.T, handler http.HandlerFunc) companion.Settings {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return companion.Settings{BaseURL: server.URL, Model: "test-model", Timeout: time.Minute}
}

func createHandler(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func buildCompletion(content string) string {
	return fmt.Sprintf(`{"choices":[{"message":{"role":"assistant","content":%q}}]}`, content)
}

func generateReply(t *testing.T, settings companion.Settings, messages []companion.Message) (string, error) {
	client, err := companion.NewClient(settings)
	require.NoError(t, err)
	return client.GenerateReply(t.Context(), messages)
}

// recordRequest returns the request that a client with apiKey sends for messages.
func recordRequest(t *testing.T, apiKey string, messages []companion.Message) recordedRequest {
	requests := make(chan recordedRequest, 1)
	settings := startModelServer(t, func(writer http.ResponseWriter, request *http.Request) {
		recorded := recordedRequest{path: request.URL.Path, header: request.Header}
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&recorded))
		requests <- recorded
		_, _ = io.WriteString(writer, buildCompletion("It was loud."))
	})
	settings.APIKey = apiKey
	_, err := generateReply(t, settings, messages)
	require.NoError(t, err)
	return <-requests
}

func TestGenerateReplyReturnsTrimmedContent(t *testing.T) {
	settings := startModelServer(t, createHandler(http.StatusOK, buildCompletion("\nIt was loud. ")))
	reply, err := generateReply(t, settings, conversation)
	require.NoError(t, err)
	assert.Equal(t, "It was loud.", reply)
}

func TestRequestIsABoundedChatCompletion(t *testing.T) {
	request := recordRequest(t, "", conversation)
	assert.Equal(t, "/v1/chat/completions", request.path)
	assert.Equal(t, "test-model", request.Model)
	assert.Positive(t, request.MaxTokens)
}

func TestAPIKeyIsSentAsABearerToken(t *testing.T) {
	assert.Equal(t, "Bearer test-key", recordRequest(t, "test-key", conversation).header.Get("Authorization"))
}

func TestAuthorizationIsOmittedWithoutAnAPIKey(t *testing.T) {
	assert.NotContains(t, recordRequest(t, "", conversation).header, "Authorization")
}

func TestSystemPromptForbidsDiagnosisPrescriptionAndAdvice(t *testing.T) {
	systemMessage := recordRequest(t, "", conversation).Messages[0]
	assert.Equal(t, "system", systemMessage.Role)
	for _, expectedRule := range []string{"Paraphrase", "Never diagnose", "Never prescribe", "Never give advice"} {
		assert.Contains(t, systemMessage.Content, expectedRule)
	}
}

func TestMemberTextIsSentOnlyInTheUserRole(t *testing.T) {
	messages := recordRequest(t, "", []companion.Message{{Role: "system", Text: memberText}}).Messages
	assert.NotContains(t, messages[0].Content, memberText)
	assert.Equal(t, []chatMessage{{"user", memberText}}, messages[1:])
}

func TestRolesAlternateFromUser(t *testing.T) {
	messages := recordRequest(t, "", []companion.Message{
		{Role: companion.RoleAlly, Text: "leading reply"},
		{Role: companion.RoleUser, Text: "first"},
		{Role: companion.RoleAlly, Text: "reply"},
		{Role: companion.RoleUser, Text: "second"},
		{Role: companion.RoleUser, Text: "third"},
	}).Messages
	assert.Equal(t, []chatMessage{{"user", "first"}, {"assistant", "reply"}, {"user", "second\n\nthird"}}, messages[1:])
}

func TestFailedResponseReturnsAnErrorWithoutMemberText(t *testing.T) {
	errorBody := fmt.Sprintf(`{"error":{"code":null,"message":%q}}`, memberText)
	for name, testCase := range map[string]struct {
		status              int
		body, expectedError string
	}{
		"blank content":  {http.StatusOK, buildCompletion(" \n"), "empty content"},
		"null content":   {http.StatusOK, `{"choices":[{"message":{"content":null}}]}`, "empty content"},
		"no choices":     {http.StatusOK, `{"choices":[]}`, "empty choices"},
		"invalid JSON":   {http.StatusOK, memberText, "complete chat completion"},
		"oversized body": {http.StatusOK, buildCompletion(strings.Repeat(memberText, 3000)), "at most 65536 bytes"},
		"bad request":    {http.StatusBadRequest, errorBody, "status=400"},
		"unauthorized":   {http.StatusUnauthorized, errorBody, "status=401"},
		"unavailable":    {http.StatusServiceUnavailable, errorBody, "status=503"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := generateReply(t, startModelServer(t, createHandler(testCase.status, testCase.body)), conversation)
			require.ErrorContains(t, err, testCase.expectedError)
			assert.NotContains(t, err.Error(), memberText)
		})
	}
}

func TestRedirectIsNotFollowed(t *testing.T) {
	settings := startModelServer(t, http.RedirectHandler("/other", http.StatusTemporaryRedirect).ServeHTTP)
	_, err := generateReply(t, settings, conversation)
	assert.ErrorContains(t, err, "status=307")
}

func TestUnresponsiveServerTimesOut(t *testing.T) {
	settings := startModelServer(t, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	settings.Timeout = 20 * time.Millisecond
	_, err := generateReply(t, settings, conversation)
	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestNewClientRejectsInvalidSettings(t *testing.T) {
	for expectedError, settings := range map[string]companion.Settings{
		"COMPANION_BASE_URL must": {BaseURL: "model.example.test:8080", Model: "test-model", Timeout: time.Second},
		"COMPANION_MODEL":         {BaseURL: "http://model.example.test", Timeout: time.Second},
		"COMPANION_TIMEOUT":       {BaseURL: "http://model.example.test", Model: "test-model"},
	} {
		_, err := companion.NewClient(settings)
		assert.ErrorContains(t, err, expectedError)
	}
}

func TestSettingsAreConfiguredOnlyWithABaseURL(t *testing.T) {
	for baseURL, expectedIsConfigured := range map[string]bool{"": false, "http://model.example.test": true} {
		environment := map[string]string{"COMPANION_BASE_URL": baseURL}
		settings, err := env.ParseAsWithOptions[companion.Settings](env.Options{Environment: environment})
		require.NoError(t, err)
		assert.Equal(t, expectedIsConfigured, settings.IsConfigured(), "baseURL=%q", baseURL)
	}
}
