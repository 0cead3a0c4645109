package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenkeel/backend/internal/config"
)

func buildEnvironment(secret string) map[string]string {
	return map[string]string{"JWT_SECRET": secret, "PUBLIC_URL": "https://evenkeel.test", "SMTP_HOST": "mail.example.test", "SMTP_FROM": "hello@example.test"}
}

func TestLoadNamesEveryMissingSetting(t *testing.T) {
	_, err := config.Load(map[string]string{})
	for _, expectedName := range []string{"JWT_SECRET", "PUBLIC_URL", "SMTP_HOST", "SMTP_FROM"} {
		assert.ErrorContains(t, err, expectedName)
	}
}

func TestLoadRefusesAWeakSecret(t *testing.T) {
	for _, secret := range []string{"short", strings.Repeat("ab", 32)} {
		_, err := config.Load(buildEnvironment(secret))
		assert.ErrorContains(t, err, "JWT_SECRET")
	}
}

func TestLoadAcceptsTheRequiredSettings(t *testing.T) {
	_, err := config.Load(buildEnvironment("9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822c"))
	assert.NoError(t, err)
}

func TestLoadRefusesAPublicURLThatIsNotAnOrigin(t *testing.T) {
	for _, publicURL := range []string{"evenkeel.test", "ftp://evenkeel.test", "https://evenkeel.test/api"} {
		_, err := config.Load(map[string]string{"PUBLIC_URL": publicURL})
		assert.ErrorContains(t, err, "PUBLIC_URL must be an origin")
	}
}

func TestLoadRequiresLegalLinksWithAStore(t *testing.T) {
	_, err := config.Load(map[string]string{"APP_STORE_KEY_ID": "KEY", "TERMS_URL": "https://evenkeel.test/terms", "PRIVACY_URL": ""})
	assert.ErrorContains(t, err, "PRIVACY_URL")
}
