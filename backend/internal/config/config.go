// Package config reads the production server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"slices"

	"github.com/caarlos0/env/v11"

	"evenkeel/backend/internal/billing"
	"evenkeel/backend/internal/companion"
	"evenkeel/backend/internal/mail"
	"evenkeel/backend/internal/notify"
	"evenkeel/backend/internal/objectstore"
	"evenkeel/backend/internal/routes"
)

const (
	minSecretLength            = 32
	minSecretDistinctByteCount = 10
)

// Storage holds the settings that the backup and restore commands share with the server.
type Storage struct {
	DatabasePath      string `env:"DATABASE_PATH" envDefault:"evenkeel.db"`
	RevocationLogPath string `env:"REVOCATION_LOG_PATH" envDefault:"revocations.jsonl"`
}

// Config holds every setting. docs/deployment.md describes them.
type Config struct {
	HTTPAddress string `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	Storage
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	TermsURL       *string  `env:"TERMS_URL"`
	PrivacyURL     *string  `env:"PRIVACY_URL"`
	AppLinks       routes.AppLinkSettings
	SMTP           mail.Settings
	APNs           notify.APNsSettings
	FCM            notify.FCMSettings
	Kannel         notify.KannelSettings
	AppStore       billing.AppStoreSettings
	Play           billing.PlaySettings
	Companion      companion.Settings
	ObjectStore    objectstore.Settings
}

// Load parses environment. The error names every missing or invalid setting.
func Load(environment map[string]string) (*Config, error) {
	var config Config
	err := env.ParseWithOptions(&config, env.Options{Environment: environment})
	if errors.Is(err, env.ParseError{}) {
		err = errors.Join(err, fmt.Errorf("settings with an invalid value: %v", listUnparsableSettings(environment)))
	}
	if config.JWTSecret != "" && !isStrongSecret(config.JWTSecret) {
		err = errors.Join(err, fmt.Errorf("JWT_SECRET must be at least %d random characters; generate one with `openssl rand -hex 32`", minSecretLength))
	}
	if config.PublicURL != "" && !isOrigin(config.PublicURL) {
		err = errors.Join(err, fmt.Errorf("PUBLIC_URL must be an origin such as https://evenkeel.example, received %q", config.PublicURL))
	}
	isSellingSubscriptions := config.AppStore.IsConfigured() || config.Play.IsConfigured()
	if isSellingSubscriptions && (config.TermsURL == nil || config.PrivacyURL == nil) {
		err = errors.Join(err, errors.New("TERMS_URL and PRIVACY_URL are required when a store is configured"))
	}
	return &config, err
}

// listUnparsableSettings parses each setting alone, because env.ParseError names only the Go field.
func listUnparsableSettings(environment map[string]string) []string {
	var names []string
	for name, value := range environment {
		if _, err := env.ParseAsWithOptions[Config](env.Options{Environment: map[string]string{name: value}}); errors.Is(err, env.ParseError{}) {
			names = append(names, name)
		}
	}
	return names
}

func isOrigin(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && (parsed.Scheme == "https" || parsed.Scheme == "http") && parsed.Host != "" && parsed.RequestURI() == "/"
}

func isStrongSecret(secret string) bool {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	return len(secret) >= minSecretLength && len(distinctBytes) >= minSecretDistinctByteCount
}
