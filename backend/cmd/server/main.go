// Command server runs the production Evenkeel API, and backs up and restores its database.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/backup"
	"evenkeel/backend/internal/config"
	"evenkeel/backend/internal/revocations"
	"evenkeel/backend/internal/routes"
	"evenkeel/backend/internal/services"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runCommand(logger, os.Args[1:], env.ToMap(os.Environ())); err != nil {
		logger.Error("command failed", "error", err)
		os.Exit(1)
	}
}

func runCommand(logger *slog.Logger, arguments []string, environment map[string]string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	storage, err := env.ParseAsWithOptions[config.Storage](env.Options{Environment: environment})
	switch {
	case err != nil:
		return err
	case len(arguments) == 0:
		return runServer(ctx, logger, environment)
	case len(arguments) == 2 && arguments[0] == "backup":
		backupPath, err := backup.Create(storage.DatabasePath, arguments[1], time.Now())
		if err == nil {
			logger.Info("backup created", "path", backupPath)
		}
		return err
	case len(arguments) == 2 && arguments[0] == "restore":
		return backup.Restore(ctx, arguments[1], storage)
	default:
		return errors.New("usage: server | server backup DIRECTORY | server restore BACKUP_FILE")
	}
}

func runServer(ctx context.Context, logger *slog.Logger, environment map[string]string) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	revocationLog, err := revocations.Open(settings.RevocationLogPath)
	if err != nil {
		return err
	}
	options := app.Options{
		RevocationLog:  revocationLog,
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
	if err := createPrivateFile(settings.DatabasePath); err != nil {
		return fmt.Errorf("open DATABASE_PATH: %w", err)
	}
	application, err := app.New(ctx, options)
	if err != nil {
		return err
	}
	return errors.Join(application.Serve(ctx, settings.HTTPAddress, application.Router), application.Close())
}

// createPrivateFile creates path unless it exists. SQLite would create a database that every local user
// can read, and it gives the write-ahead log the database's permissions.
func createPrivateFile(path string) error {
	file, err := os.OpenFile(path, os.O_CREATE|os.O_RDONLY, 0o600)
	if err != nil {
		return err
	}
	return file.Close()
}
