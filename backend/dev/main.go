// Command dev runs the real router and services with fakes for every outside system.
package main

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"evenkeel/backend/dev/fakes"
	"evenkeel/backend/internal/app"
)

// developmentSecret is fixed, so that tokens survive a restart.
const developmentSecret = "evenkeel-development-only"

type settings struct {
	HTTPAddress  string  `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	DatabasePath string  `env:"DATABASE_PATH" envDefault:":memory:"`
	PublicURL    string  `env:"PUBLIC_URL"`
	TermsURL     *string `env:"TERMS_URL"`
	PrivacyURL   *string `env:"PRIVACY_URL"`
}

func main() {
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	if err := runServer(logger); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	logins, err := loadTestLogins()
	if err != nil {
		return err
	}
	options := app.Options{
		DatabasePath:  config.DatabasePath,
		RevocationLog: fakes.DiscardedRevocations{},
		Secret:        []byte(developmentSecret),
		PublicURL:     cmp.Or(config.PublicURL, "http://"+config.HTTPAddress),
		TermsURL:      config.TermsURL,
		PrivacyURL:    config.PrivacyURL,
		Logger:        logger,
		GenerateCode:  logins.generateCode,
	}
	systems := fakes.NewSystems(os.Stdout)
	systems.AddTo(&options)
	application, err := app.New(ctx, options)
	if err != nil {
		return err
	}
	addDevRoutes(application, systems)
	return errors.Join(application.Serve(ctx, config.HTTPAddress, allowPreviewOrigin(application.Router)), application.Close())
}
