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

func addDevRoutes(application *app.App, outbox *fakes.Outbox, clock *fakes.Clock) {
	group := application.Router.Group("/dev", requireLoopback)

	group.GET("/outbox", func(c *gin.Context) {
		c.JSON(http.StatusOK, gin.H{"messages": outbox.ListMessages()})
	})

	group.POST("/clock", func(c *gin.Context) {
		var body struct {
			AdvanceSeconds float64 `json:"advanceSeconds"`
		}
		if err := c.ShouldBindJSON(&body); err != nil {
			c.JSON(http.StatusBadRequest, api.ErrorResponse{Error: api.ErrorDetail{Code: "invalid_request", Message: "advanceSeconds must be a number"}})
			return
		}
		clock.Advance(time.Duration(body.AdvanceSeconds * float64(time.Second)))
		application.RunDueJobs(c.Request.Context())
		c.JSON(http.StatusOK, gin.H{"serverTime": models.FormatInstant(clock.Now())})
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
			writer.Header().Set("Access-Control-Expose-Headers", "Retry-After")
		}
		if request.Method == http.MethodOptions {
			writer.WriteHeader(http.StatusNoContent)
			return
		}
		router.ServeHTTP(writer, request)
	})
}
