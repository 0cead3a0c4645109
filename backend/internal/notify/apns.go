package notify

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"strconv"
	"time"

	"evenkeel/backend/internal/apiclient"
)

// apnsPingInterval is the idle time after which a PING checks that the connection is still open.
const apnsPingInterval = time.Minute

var apnsDeviceTokenPattern = regexp.MustCompile(`^[0-9A-Fa-f]+$`)

// APNsSettings authenticate with the Apple Push Notification service.
// Development builds need the URL https://api.sandbox.push.apple.com.
type APNsSettings struct {
	URL    string `env:"APNS_URL" envDefault:"https://api.push.apple.com"`
	Topic  string `env:"APNS_TOPIC" envDefault:"app.evenkeel"`
	TeamID string `env:"APNS_TEAM_ID"`
	KeyID  string `env:"APNS_KEY_ID"`
	// PrivateKey is the content of the .p8 file.
	PrivateKey string `env:"APNS_KEY_FILE,file"`
}

// IsConfigured reports whether any setting without a default is set.
func (s APNsSettings) IsConfigured() bool {
	return s.TeamID != "" || s.KeyID != "" || s.PrivateKey != ""
}

// APNsClient sends notifications to iOS devices. It is safe for concurrent use.
type APNsClient struct {
	baseURL   string
	topic     string
	tokens    *providerTokenCache
	transport *http.Transport
	now       func() time.Time
}

// NewAPNsClient validates settings. It does not connect.
func NewAPNsClient(settings APNsSettings, now func() time.Time) (*APNsClient, error) {
	baseURL, urlError := apiclient.ParseBaseURL("APNS_URL", settings.URL)
	err := errors.Join(urlError, apiclient.RequireSettings(map[string]string{
		"APNS_TOPIC":    settings.Topic,
		"APNS_TEAM_ID":  settings.TeamID,
		"APNS_KEY_ID":   settings.KeyID,
		"APNS_KEY_FILE": settings.PrivateKey,
	}))
	if err != nil {
		return nil, err
	}
	key, err := apiclient.ParseAppleKey(settings.KeyID, settings.PrivateKey)
	if err != nil {
		return nil, fmt.Errorf("APNS_KEY_FILE is invalid: %w", err)
	}
	return &APNsClient{
		baseURL:   baseURL,
		topic:     settings.Topic,
		tokens:    &providerTokenCache{key: key, teamID: settings.TeamID},
		transport: newHTTP2Transport(),
		now:       now,
	}, nil
}

// newHTTP2Transport disables HTTP/1.1, which APNs does not accept.
func newHTTP2Transport() *http.Transport {
	var protocols http.Protocols
	protocols.SetHTTP2(true)
	protocols.SetUnencryptedHTTP2(true)
	return &http.Transport{
		Proxy:     http.ProxyFromEnvironment,
		Protocols: &protocols,
		HTTP2:     &http.HTTP2Config{SendPingTimeout: apnsPingInterval},
	}
}

// Send delivers message to the device with the hexadecimal deviceToken.
func (c *APNsClient) Send(ctx context.Context, deviceToken string, message Message) error {
	if !apnsDeviceTokenPattern.MatchString(deviceToken) {
		return fmt.Errorf("%w: deviceToken must be hexadecimal", ErrDeviceTokenInvalid)
	}
	payload, err := encodePushPayload(buildAPNsPayload(message))
	if err != nil {
		return err
	}
	providerToken, err := c.tokens.getToken(c.now())
	if err != nil {
		return fmt.Errorf("sign APNs provider token: %w", err)
	}
	header := apiclient.NewBearerHeader(providerToken)
	header.Set("apns-topic", c.topic)
	header.Set("apns-push-type", "alert")
	if message.TimeToLive > 0 {
		header.Set("apns-expiration", strconv.FormatInt(c.now().Add(message.TimeToLive).Unix(), 10))
	}
	response, err := apiclient.Send(ctx, c.transport, apiclient.Request{
		Method: http.MethodPost, URL: c.baseURL + "/3/device/" + deviceToken, Header: header, Body: payload,
	})
	if err != nil {
		return &TemporaryError{Err: fmt.Errorf("APNs: %w", err)}
	}
	if response.StatusCode == http.StatusOK {
		return nil
	}
	return c.handleFailure(response, providerToken)
}

// buildAPNsPayload puts message.Data under "body", the only key that expo-notifications exposes as content.data.
func buildAPNsPayload(message Message) map[string]any {
	payload := map[string]any{
		"aps": map[string]any{
			"alert": map[string]string{"title": message.Title, "body": message.Body},
			"sound": "default",
		},
	}
	if len(message.Data) > 0 {
		payload["body"] = message.Data
	}
	return payload
}

func (c *APNsClient) handleFailure(response *apiclient.Response, providerToken string) error {
	var failure struct {
		Reason string `json:"reason"`
	}
	// A body that is not JSON leaves Reason empty, and the status decides.
	_ = json.Unmarshal(response.Body, &failure)
	cause := fmt.Errorf("APNs refused the notification: status=%d reason=%q", response.StatusCode, failure.Reason)
	switch {
	case response.StatusCode == http.StatusGone, failure.Reason == "BadDeviceToken":
		return fmt.Errorf("%w: %w", ErrDeviceTokenInvalid, cause)
	case failure.Reason == "ExpiredProviderToken":
		c.tokens.discardToken(providerToken)
		return &TemporaryError{Err: cause}
	case failure.Reason == "IdleTimeout":
		return &TemporaryError{Err: cause}
	default:
		return classifyFailure(response, cause, c.now())
	}
}
