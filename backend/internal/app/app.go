// Package app wires the database, services and routes. Production, development and tests share it.
package app

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"

	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/routes"
	"evenkeel/backend/internal/services"
)

// Options are the settings and outside systems that an entry point hands in.
type Options struct {
	DatabasePath   string
	Secret         []byte
	TrustedProxies []string
	RateLimits     routes.RateLimits
	Logger         *slog.Logger
	Now            func() time.Time
	GenerateCode   func(email string) string
	Mailer         services.Mailer
}

// App is a wired server.
type App struct {
	Router   *gin.Engine
	database *database.Database
	logger   *slog.Logger
	jobs     []func(ctx context.Context) error
}

// New opens the database and wires the server.
func New(ctx context.Context, options Options) (*App, error) {
	db, err := database.Open(ctx, options.DatabasePath)
	if err != nil {
		return nil, err
	}
	epoch, err := db.Read(ctx).GetEpoch()
	if err != nil {
		return nil, errors.Join(err, db.Close())
	}
	sessions := &services.Sessions{Database: db, Secret: options.Secret, Now: options.Now}
	signIn := &services.SignIn{
		Database: db, Sessions: sessions, Mailer: options.Mailer, Logger: options.Logger,
		Secret: options.Secret, Now: options.Now, GenerateCode: options.GenerateCode,
	}
	router, err := routes.NewRouter(routes.Services{
		SignIn:   signIn,
		Sessions: sessions,
		Records:  &services.Records{Database: db, Epoch: epoch, Now: options.Now},
		CheckHealth: func(ctx context.Context) error {
			_, err := db.Read(ctx).GetEpoch()
			return err
		},
	}, routes.Options{Logger: options.Logger, TrustedProxies: options.TrustedProxies, RateLimits: options.RateLimits})
	if err != nil {
		return nil, errors.Join(err, db.Close())
	}
	jobs := []func(ctx context.Context) error{signIn.DeleteExpiredCodes, sessions.DeleteExpired}
	return &App{Router: router, database: db, logger: options.Logger, jobs: jobs}, nil
}

// RunDueJobs runs every scheduled job once. A failed job is logged and runs again on the next call.
func (a *App) RunDueJobs(ctx context.Context) {
	for _, job := range a.jobs {
		if err := job(ctx); err != nil {
			a.logger.Error("job failed", "error", err)
		}
	}
}

// Close releases the database.
func (a *App) Close() error {
	return a.database.Close()
}
