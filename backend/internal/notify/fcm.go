package notify

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"evenkeel/backend/internal/apiclient"
)

const fcmScope = "https://www.googleapis.com/auth/firebase.messaging"

// FCMSettings authenticate with Firebase Cloud Messaging.
type FCMSettings struct {
	URL string `env:"FCM_URL" envDefault:"https://fcm.googleapis.com"`
	// ServiceAccountKey is the content of the JSON key file, which also names the project and the OAuth URL.
	ServiceAccountKey string `env:"FCM_SERVICE_ACCOUNT_FILE,file"`
}

// IsConfigured reports whether any setting without a default is set.
func (s FCMSettings) IsConfigured() bool {
	return s.ServiceAccountKey != ""
}

// FCMClient sends notifications to Android devices. It is safe for concurrent use.
type FCMClient struct {
	sendURL string
	account *apiclient.ServiceAccount
	now     func() time.Time
}

// NewFCMClient validates settings. It does not connect.
func NewFCMClient(settings FCMSettings, now func() time.Time) (*FCMClient, error) {
	baseURL, err := apiclient.ParseBaseURL("FCM_URL", settings.URL)
	if err != nil {
		return nil, err
	}
	account, err := apiclient.ParseServiceAccount(settings.ServiceAccountKey, fcmScope)
	if err != nil {
		return nil, fmt.Errorf("FCM_SERVICE_ACCOUNT_FILE is invalid: %w", err)
	}
	sendURL := baseURL + "/v1/projects/" + url.PathEscape(account.ProjectID) + "/messages:send"
	return &FCMClient{sendURL: sendURL, account: account, now: now}, nil
}

// Send delivers message to the device with the registration token deviceToken.
func (c *FCMClient) Send(ctx context.Context, deviceToken string, message Message) error {
	body, err := encodeFCMRequest(deviceToken, message)
	if err != nil {
		return err
	}
	accessToken, err := c.account.GetAccessToken()
	if errors.Is(err, apiclient.ErrCredentialsRefused) {
		return fmt.Errorf("FCM: %w", err)
	}
	if err != nil {
		return &TemporaryError{Err: fmt.Errorf("FCM: %w", err)}
	}
	header := apiclient.NewBearerHeader(accessToken)
	header.Set("Content-Type", "application/json")
	response, err := apiclient.Send(ctx, http.DefaultTransport, apiclient.Request{
		Method: http.MethodPost, URL: c.sendURL, Header: header, Body: body,
	})
	if err != nil {
		return &TemporaryError{Err: fmt.Errorf("FCM: %w", err)}
	}
	if response.StatusCode == http.StatusOK {
		return nil
	}
	errorCode := parseFCMErrorCode(response.Body)
	cause := fmt.Errorf("FCM refused the notification: status=%d errorCode=%q", response.StatusCode, errorCode)
	if errorCode == "UNREGISTERED" {
		return fmt.Errorf("%w: %w", ErrDeviceTokenInvalid, cause)
	}
	return classifyFailure(response, cause, c.now())
}

// encodeFCMRequest builds the data message that expo-notifications displays:
// "message" holds the text, and "body" holds content.data as a JSON string.
func encodeFCMRequest(deviceToken string, message Message) ([]byte, error) {
	data := map[string]string{"title": message.Title, "message": message.Body}
	if message.AndroidChannelID != "" {
		data["channelId"] = message.AndroidChannelID
	}
	if len(message.Data) > 0 {
		contentData, err := json.Marshal(message.Data)
		if err != nil {
			return nil, err
		}
		data["body"] = string(contentData)
	}
	payload, err := encodePushPayload(data)
	if err != nil {
		return nil, err
	}
	android := map[string]string{"priority": "HIGH"}
	if message.TimeToLive > 0 {
		android["ttl"] = fmt.Sprintf("%ds", message.TimeToLive/time.Second)
	}
	return json.Marshal(map[string]any{
		"message": map[string]any{"token": deviceToken, "data": json.RawMessage(payload), "android": android},
	})
}

// parseFCMErrorCode returns the FcmError code in body, or "" when it has none.
// It ignores error.message, which can quote the request.
func parseFCMErrorCode(body []byte) string {
	var failure struct {
		Error struct {
			Details []struct {
				ErrorCode string `json:"errorCode"`
			} `json:"details"`
		} `json:"error"`
	}
	if json.Unmarshal(body, &failure) != nil {
		return ""
	}
	for _, detail := range failure.Error.Details {
		if detail.ErrorCode != "" {
			return detail.ErrorCode
		}
	}
	return ""
}
