// Package companion holds the companion's safety checks and the client of its model server.
package companion

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const (
	maxResponseBytes = 64 << 10
	// maxReplyTokens yields more than maxReplyLength characters, so ClassifyReply replaces a truncated reply.
	maxReplyTokens = 200
	temperature    = 0.3
)

// Settings locate a chat-completions server. BaseURL excludes the path /v1/chat/completions.
type Settings struct {
	BaseURL string        `env:"COMPANION_BASE_URL"`
	Model   string        `env:"COMPANION_MODEL"`
	APIKey  string        `env:"COMPANION_API_KEY"`
	Timeout time.Duration `env:"COMPANION_TIMEOUT" envDefault:"20s"`
}

// IsConfigured reports whether the operator has set a model server address.
func (s Settings) IsConfigured() bool {
	return s.BaseURL != ""
}

// Client requests replies from a chat-completions server.
type Client struct {
	httpClient *http.Client
	endpoint   string
	model      string
	apiKey     string
}

type completionRequest struct {
	Model       string        `json:"model"`
	Messages    []chatMessage `json:"messages"`
	MaxTokens   int           `json:"max_tokens"`
	Temperature float64       `json:"temperature"`
}

type completionResponse struct {
	Choices []struct {
		Message chatMessage `json:"message"`
	} `json:"choices"`
}

// NewClient validates settings. It does not connect.
func NewClient(settings Settings) (*Client, error) {
	baseURL, err := url.Parse(settings.BaseURL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return nil, errors.New("COMPANION_BASE_URL must be an absolute http or https URL")
	}
	if settings.Model == "" {
		return nil, errors.New("COMPANION_MODEL is required when COMPANION_BASE_URL is set")
	}
	if settings.Timeout <= 0 {
		return nil, fmt.Errorf("COMPANION_TIMEOUT must be positive, received %s", settings.Timeout)
	}
	return &Client{
		httpClient: &http.Client{
			Timeout: settings.Timeout,
			// A followed redirect would send member text to an address that the operator did not set.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
		endpoint: baseURL.JoinPath("v1/chat/completions").String(),
		model:    settings.Model,
		apiKey:   settings.APIKey,
	}, nil
}

// GenerateReply returns the model's unchecked reply to conversation, which is ordered oldest first.
// The caller excludes messages that satisfy MatchesCrisisPhrase and passes the reply to ClassifyReply.
// The error holds no message text, so it is safe to log.
func (c *Client) GenerateReply(ctx context.Context, conversation []Message) (string, error) {
	request, err := c.buildRequest(ctx, conversation)
	if err != nil {
		return "", fmt.Errorf("build model request: %w", err)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return "", fmt.Errorf("send model request: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("model server refused the request: status=%d", response.StatusCode)
	}
	return readReply(response.Body)
}

func (c *Client) buildRequest(ctx context.Context, conversation []Message) (*http.Request, error) {
	body, err := json.Marshal(completionRequest{
		Model:       c.model,
		Messages:    buildPrompt(conversation),
		MaxTokens:   maxReplyTokens,
		Temperature: temperature,
	})
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.endpoint, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.apiKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.apiKey)
	}
	return request, nil
}

func readReply(body io.Reader) (string, error) {
	var completion completionResponse
	if json.NewDecoder(io.LimitReader(body, maxResponseBytes)).Decode(&completion) != nil {
		// The decoder's error is omitted because it can quote the body.
		return "", fmt.Errorf("model response must be a complete chat completion of at most %d bytes", maxResponseBytes)
	}
	if len(completion.Choices) == 0 {
		return "", errors.New("model response has empty choices")
	}
	reply := strings.TrimSpace(completion.Choices[0].Message.Content)
	if reply == "" {
		return "", errors.New("model response has empty content")
	}
	return reply, nil
}
