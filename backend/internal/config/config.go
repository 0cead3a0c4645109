// Package config reads the production server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"slices"

	"github.com/caarlos0/env/v11"

	"evenkeel/backend/internal/mail"
)

const (
	minSecretLength            = 32
	minSecretDistinctByteCount = 10
)

// Config holds every setting. docs/deployment.md describes them.
type Config struct {
	HTTPAddress    string   `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	DatabasePath   string   `env:"DATABASE_PATH" envDefault:"evenkeel.db"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	SMTP           mail.Settings
}

// Load parses environment. The error names every missing or invalid setting.
func Load(environment map[string]string) (*Config, error) {
	var config Config
	err := env.ParseWithOptions(&config, env.Options{Environment: environment})
	if config.JWTSecret != "" && !isStrongSecret(config.JWTSecret) {
		err = errors.Join(err, fmt.Errorf("JWT_SECRET must be at least %d random characters; generate one with `openssl rand -hex 32`", minSecretLength))
	}
	return &config, err
}

func isStrongSecret(secret string) bool {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	return len(secret) >= minSecretLength && len(distinctBytes) >= minSecretDistinctByteCount
}
