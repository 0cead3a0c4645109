// Package routes maps HTTP requests to services.
package routes

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/services"
)

// Services are the services that the routes call.
type Services struct {
	SignIn          *services.SignIn
	Sessions        *services.Sessions
	Records         *services.Records
	Invites         *services.Invites
	ReceivedInvites *services.ReceivedInvites
	SupportRequests *services.SupportRequests
	Subscriptions   *services.Subscriptions
	Exports         *services.Exports
	Imports         *services.Imports
	AccountDeletion *services.AccountDeletion
	Sockets         http.Handler
	Features        api.Features
	CheckHealth     func(ctx context.Context) error
}

// Options configure the router.
type Options struct {
	Logger         *slog.Logger
	TrustedProxies []string
	RateLimits     RateLimits
	AppLinks       AppLinkSettings
}

// NewRouter returns the router for every route in openapi.yaml, and for Socket.IO.
func NewRouter(allServices Services, options Options) (*gin.Engine, error) {
	router := gin.New()
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES is invalid: %w", err)
	}
	router.Use(logRequests(options.Logger), writeErrors(options.Logger), setResponseHeaders)
	router.NoRoute(handle(func(*gin.Context) error {
		return models.NewError(models.KindNotFound, "not_found", "no route has this method and path")
	}))
	router.GET("/healthz", handle(func(c *gin.Context) error { return allServices.CheckHealth(c.Request.Context()) }))
	router.GET("/features", func(c *gin.Context) { c.JSON(http.StatusOK, allServices.Features) })
	addAppLinkRoutes(router, options.AppLinks)
	addPageAssetRoutes(router)

	limitByIP := limitRate(options.RateLimits.PerIP, (*gin.Context).ClientIP)
	public := router.Group("", limitByIP)
	member := router.Group("", requireSession(allServices.Sessions), limitRate(options.RateLimits.PerMember, getUserID))
	addAuthRoutes(public, member, allServices.SignIn, allServices.Sessions)
	addRecordRoutes(member, allServices.Records)
	addContactRoutes(member, allServices.Invites, allServices.SupportRequests)
	addReceivedInviteRoutes(member, allServices.ReceivedInvites)
	addInvitePageRoutes(router.Group("", setPageHeaders, limitByIP), allServices.ReceivedInvites)
	addSubscriptionRoutes(member, allServices.Subscriptions)
	addAccountRoutes(member, allServices.Exports, allServices.Imports, allServices.AccountDeletion)
	// The socket server authenticates its own handshake.
	public.Match([]string{http.MethodGet, http.MethodPost}, "/socket.io/", gin.WrapH(allServices.Sockets))
	return router, nil
}

func init() { gin.SetMode(gin.ReleaseMode) }

func setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
