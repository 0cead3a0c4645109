// Package app wires the database, services and routes. Production, development and tests share it.
package app

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/realtime"
	"evenkeel/backend/internal/routes"
	"evenkeel/backend/internal/services"
)

// Options are the settings and outside systems that an entry point hands in.
type Options struct {
	DatabasePath string
	// RevocationLog is where deletions and withdrawn consent are recorded for a later restore.
	RevocationLog services.RevocationLog
	// AccountLimits default to services.DefaultAccountLimits.
	AccountLimits  services.AccountLimits
	Secret         []byte
	PublicURL      string
	TermsURL       *string
	PrivacyURL     *string
	AppLinks       routes.AppLinkSettings
	TrustedProxies []string
	RateLimits     routes.RateLimits
	Logger         *slog.Logger
	Now            func() time.Time
	GenerateCode   func(email string) string
	Mailer         services.Mailer

	// Each of these is nil when the operator has not configured it.
	SMSSender      services.SMSSender
	PushSenders    map[api.Platform]services.PushSender
	Stores         map[api.Store]services.Store
	CompanionModel services.CompanionModel
	ObjectStore    services.ObjectStore
}

// job is one periodic sweep.
type job func(ctx context.Context) error

// App is a wired server.
type App struct {
	Router   *gin.Engine
	Services routes.Services
	database *database.Database
	hub      *realtime.Hub
	logger   *slog.Logger
	jobs     []job
	// deliveryWorker sends a new invite without waiting for the next sweep.
	deliveryWorker *worker
}

// New opens the database and wires the server.
func New(ctx context.Context, options Options) (*App, error) {
	db, err := database.Open(ctx, options.DatabasePath)
	if err != nil {
		return nil, err
	}
	application := &App{database: db, hub: realtime.NewHub(), logger: options.Logger, deliveryWorker: newWorker()}
	if err := application.wireServices(ctx, options); err != nil {
		return nil, errors.Join(err, application.Close())
	}
	application.Router, err = routes.NewRouter(application.Services, routes.Options{
		Logger: options.Logger, TrustedProxies: options.TrustedProxies, RateLimits: options.RateLimits, AppLinks: options.AppLinks,
	})
	if err != nil {
		return nil, errors.Join(err, application.Close())
	}
	return application, nil
}

// RunDueJobs runs every scheduled job once.
func (a *App) RunDueJobs(ctx context.Context) {
	for _, job := range a.jobs {
		a.runJob(ctx, job)
	}
}

// Close stops the background work and releases the database.
func (a *App) Close() error {
	a.deliveryWorker.stop()
	a.hub.Close()
	return a.database.Close()
}

// runJob logs a failure. The job's work stays due, so its next run repeats it.
func (a *App) runJob(ctx context.Context, job job) {
	if err := job(ctx); err != nil && ctx.Err() == nil {
		a.logger.Error("job failed", "error", err)
	}
}
