// Package notify delivers push notifications through APNs and FCM, and SMS through a Kannel gateway.
//
// A Send error belongs to one of three classes:
//   - errors.Is(err, ErrDeviceTokenInvalid): delete the device token.
//   - errors.AsType[*TemporaryError](err): retry, no sooner than RetryAfter.
//   - any other error is permanent: a retry fails in the same way.
//
// No error holds a token, password, phone number or message text, so all are safe to log.
package notify

import (
	"encoding/json"
	"fmt"
	"time"
)

const maxPushPayloadBytes = 4096

// Message is one push notification.
type Message struct {
	Title string
	Body  string
	// Data reaches the app as the notification's content.data.
	Data map[string]string
	// AndroidChannelID names a channel that the app created. Empty selects the app's default channel.
	AndroidChannelID string
	// TimeToLive limits how long delivery to an offline device is attempted. Zero selects the provider's default.
	TimeToLive time.Duration
}

// encodePushPayload returns payload as JSON, or ErrMessageTooLarge when that exceeds maxPushPayloadBytes.
func encodePushPayload(payload any) ([]byte, error) {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return nil, err
	}
	if len(encodedPayload) > maxPushPayloadBytes {
		return nil, fmt.Errorf("%w: payload has %d bytes, the limit is %d", ErrMessageTooLarge, len(encodedPayload), maxPushPayloadBytes)
	}
	return encodedPayload, nil
}
