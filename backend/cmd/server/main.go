// Command server runs the production Evenkeel API.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/config"
	"evenkeel/backend/internal/routes"
	"evenkeel/backend/internal/services"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runServer(logger); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	options := app.Options{
		DatabasePath:   settings.DatabasePath,
		Secret:         []byte(settings.JWTSecret),
		PublicURL:      settings.PublicURL,
		TermsURL:       settings.TermsURL,
		PrivacyURL:     settings.PrivacyURL,
		AppLinks:       settings.AppLinks,
		TrustedProxies: settings.TrustedProxies,
		RateLimits:     routes.ProductionRateLimits,
		Logger:         logger,
		Now:            time.Now,
		GenerateCode:   services.GenerateRandomCode,
	}
	if err := addOutsideSystems(&options, settings); err != nil {
		return err
	}
	application, err := app.New(ctx, options)
	if err != nil {
		return err
	}
	return errors.Join(application.Serve(ctx, settings.HTTPAddress, application.Router), application.Close())
}
