package main

import (
	"net"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"evenkeel/backend/api"
	"evenkeel/backend/dev/fakes"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/models"
)

func addDevRoutes(application *app.App, systems fakes.Systems) {
	group := application.Router.Group("/dev", requireLoopback)

	group.GET("/outbox", func(c *gin.Context) {
		c.JSON(http.StatusOK, gin.H{"messages": systems.Outbox.ListMessages()})
	})

	group.POST("/clock", func(c *gin.Context) {
		var body struct {
			AdvanceSeconds float64 `json:"advanceSeconds"`
		}
		if err := c.ShouldBindJSON(&body); err != nil {
			_ = c.Error(models.NewError(models.KindInvalid, "invalid_request", "advanceSeconds must be a number"))
			return
		}
		systems.Clock.Advance(time.Duration(body.AdvanceSeconds * float64(time.Second)))
		application.RunDueJobs(c.Request.Context())
		c.JSON(http.StatusOK, gin.H{"serverTime": models.FormatInstant(systems.Clock.Now())})
	})

	group.POST("/subscription", func(c *gin.Context) {
		var body struct {
			UserID string           `json:"userId" binding:"required"`
			Status api.Subscription `json:"status" binding:"oneof=active expired"`
		}
		if err := c.ShouldBindJSON(&body); err != nil {
			_ = c.Error(models.NewError(models.KindInvalid, "invalid_request", "userId is required and status must be active or expired"))
			return
		}
		status, err := setSubscription(c.Request.Context(), application.Services.Subscriptions, systems.StoreVerifier, body.UserID, body.Status == api.SubscriptionExpired)
		if err != nil {
			_ = c.Error(err)
			return
		}
		c.JSON(http.StatusOK, status)
	})
}

func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusNotFound)
	}
}

// allowPreviewOrigin adds the CORS headers that the browser preview needs. The phone app needs none.
// The /dev routes get no such headers, so that no web page can read the outbox.
func allowPreviewOrigin(router *gin.Engine) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if !strings.HasPrefix(request.URL.Path, "/dev/") {
			writer.Header().Set("Access-Control-Allow-Origin", "*")
			writer.Header().Set("Access-Control-Allow-Headers", "Authorization, Content-Type")
			writer.Header().Set("Access-Control-Allow-Methods", "GET, POST, PUT, DELETE")
			writer.Header().Set("Access-Control-Expose-Headers", "Retry-After, Content-Disposition")
		}
		if request.Method == http.MethodOptions {
			writer.WriteHeader(http.StatusNoContent)
			return
		}
		router.ServeHTTP(writer, request)
	})
}
