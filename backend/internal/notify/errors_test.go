package notify_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/apiclient/apitest"
	"evenkeel/backend/internal/notify"
)

const (
	classTokenInvalid = "token invalid"
	classTemporary    = "temporary"
	classPermanent    = "permanent"
)

var fixedTime = time.Date(2027, time.April, 5, 10, 0, 0, 0, time.UTC)

func getFixedTime() time.Time { return fixedTime }

// classifyError applies the rules in the package comment.
func classifyError(t *testing.T, err error) string {
	require.Error(t, err)
	if errors.Is(err, notify.ErrDeviceTokenInvalid) {
		return classTokenInvalid
	}
	if _, isTemporary := errors.AsType[*notify.TemporaryError](err); isTemporary {
		return classTemporary
	}
	return classPermanent
}

func TestTemporaryErrorHoldsRetryAfter(t *testing.T) {
	client, server, _ := createFCMClient(t)
	for headerValue, expectedDelay := range map[string]time.Duration{
		"120":                           2 * time.Minute,
		"Mon, 05 Apr 2027 10:05:00 GMT": 5 * time.Minute,
		"Mon, 05 Apr 2027 09:00:00 GMT": 0,
		"-5":                            0,
		"":                              0,
	} {
		server.SetResponse(apitest.Response{StatusCode: http.StatusTooManyRequests, Header: http.Header{"Retry-After": {headerValue}}})
		var temporaryError *notify.TemporaryError
		require.ErrorAs(t, client.Send(t.Context(), fcmDeviceToken, testMessage), &temporaryError)
		assert.Equal(t, expectedDelay, temporaryError.RetryAfter, headerValue)
	}
}
