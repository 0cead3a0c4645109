// Package routes maps HTTP requests to services.
package routes

import (
	"context"
	"log/slog"

	"github.com/gin-gonic/gin"

	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/services"
)

// Services are the services that the routes call.
type Services struct {
	SignIn      *services.SignIn
	Sessions    *services.Sessions
	Records     *services.Records
	CheckHealth func(ctx context.Context) error
}

// Options configure the router.
type Options struct {
	Logger         *slog.Logger
	TrustedProxies []string
	RateLimits     RateLimits
}

// NewRouter returns the router for every route in openapi.yaml.
func NewRouter(allServices Services, options Options) (*gin.Engine, error) {
	router := gin.New()
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, err
	}
	router.Use(logRequests(options.Logger), writeErrors(options.Logger), setResponseHeaders)
	router.NoRoute(handle(func(*gin.Context) error {
		return models.NewError(models.KindNotFound, "not_found", "no route has this method and path")
	}))
	router.GET("/healthz", handle(func(c *gin.Context) error { return allServices.CheckHealth(c.Request.Context()) }))

	public := router.Group("", limitRate(options.RateLimits.PerIP, (*gin.Context).ClientIP))
	member := router.Group("", requireSession(allServices.Sessions), limitRate(options.RateLimits.PerMember, getUserID))
	addAuthRoutes(public, member, allServices.SignIn, allServices.Sessions)
	addRecordRoutes(member, allServices.Records)
	return router, nil
}

func init() { gin.SetMode(gin.ReleaseMode) }

func setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
