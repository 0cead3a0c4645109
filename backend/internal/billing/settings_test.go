package billing_test

import (
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/billing"
)

func parseSettings[T any](t *testing.T, environment map[string]string) T {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	require.NoError(t, err)
	return settings
}

func TestDefaultsConfigureNoStore(t *testing.T) {
	assert.False(t, parseSettings[billing.AppStoreSettings](t, map[string]string{}).IsConfigured())
	assert.False(t, parseSettings[billing.PlaySettings](t, map[string]string{}).IsConfigured())
}

func TestPartialAppStoreSettingsNameTheMissingOnes(t *testing.T) {
	settings := parseSettings[billing.AppStoreSettings](t, map[string]string{"APP_STORE_KEY_ID": "KEY"})
	require.True(t, settings.IsConfigured())
	_, err := billing.NewAppStoreVerifier(settings, getFixedTime)
	assert.EqualError(t, err, "APP_STORE_ISSUER_ID must be set\nAPP_STORE_KEY_FILE must be set")
}

func TestInvalidPlayKeyNamesItsSetting(t *testing.T) {
	settings := parseSettings[billing.PlaySettings](t, map[string]string{})
	settings.ServiceAccountKey = "{}"
	_, err := billing.NewPlayVerifier(settings, getFixedTime)
	assert.ErrorContains(t, err, "PLAY_SERVICE_ACCOUNT_FILE")
}
