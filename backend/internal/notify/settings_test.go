package notify_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/apiclient/apitest"
	"evenkeel/backend/internal/notify"
)

func parseSettings[T any](t *testing.T, environment map[string]string) T {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	require.NoError(t, err)
	return settings
}

func TestDefaultsConfigureNoChannel(t *testing.T) {
	environment := map[string]string{}
	assert.False(t, parseSettings[notify.APNsSettings](t, environment).IsConfigured())
	assert.False(t, parseSettings[notify.FCMSettings](t, environment).IsConfigured())
	assert.False(t, parseSettings[notify.KannelSettings](t, environment).IsConfigured())
}

func TestAPNsKeyIsReadFromItsFile(t *testing.T) {
	keyPath := filepath.Join(t.TempDir(), "key.p8")
	require.NoError(t, os.WriteFile(keyPath, []byte(apitest.GenerateAppleKey(t).PEM), 0o600))
	settings := parseSettings[notify.APNsSettings](t, map[string]string{"APNS_TEAM_ID": "TEAM", "APNS_KEY_ID": "KEY", "APNS_KEY_FILE": keyPath})
	_, err := notify.NewAPNsClient(settings, getFixedTime)
	assert.NoError(t, err)
}

func TestPartialAPNsSettingsNameTheMissingOnes(t *testing.T) {
	settings := parseSettings[notify.APNsSettings](t, map[string]string{"APNS_TEAM_ID": "TEAM"})
	require.True(t, settings.IsConfigured())
	_, err := notify.NewAPNsClient(settings, getFixedTime)
	assert.EqualError(t, err, "APNS_KEY_FILE must be set\nAPNS_KEY_ID must be set")
}

func TestPartialKannelSettingsNameTheMissingOnes(t *testing.T) {
	settings := parseSettings[notify.KannelSettings](t, map[string]string{"KANNEL_USERNAME": "evenkeel"})
	require.True(t, settings.IsConfigured())
	_, err := notify.NewKannelClient(settings, getFixedTime)
	assert.ErrorContains(t, err, "KANNEL_URL")
	assert.ErrorContains(t, err, "KANNEL_PASSWORD")
}

func TestInvalidAPNsKeyNamesItsSetting(t *testing.T) {
	settings := parseSettings[notify.APNsSettings](t, map[string]string{"APNS_TEAM_ID": "TEAM", "APNS_KEY_ID": "KEY"})
	settings.PrivateKey = "not PEM"
	_, err := notify.NewAPNsClient(settings, getFixedTime)
	assert.ErrorContains(t, err, "APNS_KEY_FILE")
}

func TestInvalidFCMKeyNamesItsSetting(t *testing.T) {
	settings := parseSettings[notify.FCMSettings](t, map[string]string{})
	settings.ServiceAccountKey = "{}"
	_, err := notify.NewFCMClient(settings, getFixedTime)
	assert.ErrorContains(t, err, "FCM_SERVICE_ACCOUNT_FILE")
}
