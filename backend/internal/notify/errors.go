package notify

import (
	"errors"
	"net/http"
	"strconv"
	"time"

	"evenkeel/backend/internal/apiclient"
)

var (
	// ErrDeviceTokenInvalid reports a device token that can never receive a notification again.
	ErrDeviceTokenInvalid = errors.New("device token is invalid or unregistered")
	// ErrMessageTooLarge reports a message over the channel's size limit. It is permanent.
	ErrMessageTooLarge = errors.New("message is too large")
)

// TemporaryError reports a failure after which the same message can be sent again.
type TemporaryError struct {
	// RetryAfter is the minimum delay that the provider requested, or zero when it requested none.
	RetryAfter time.Duration
	Err        error
}

func (e *TemporaryError) Error() string { return "temporary delivery failure: " + e.Err.Error() }

func (e *TemporaryError) Unwrap() error { return e.Err }

// classifyFailure wraps cause in a TemporaryError when the status of response allows a retry.
func classifyFailure(response *apiclient.Response, cause error, now time.Time) error {
	if !apiclient.IsTemporaryStatus(response.StatusCode) {
		return cause
	}
	return &TemporaryError{RetryAfter: parseRetryAfter(response.Header.Get("Retry-After"), now), Err: cause}
}

// parseRetryAfter reads the two forms that RFC 9110 defines: a number of seconds and an HTTP date.
func parseRetryAfter(value string, now time.Time) time.Duration {
	if seconds, err := strconv.ParseUint(value, 10, 32); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if retryAt, err := http.ParseTime(value); err == nil {
		return max(retryAt.Sub(now), 0)
	}
	return 0
}
