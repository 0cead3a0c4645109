package routes

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequests logs the route pattern, because the path can hold a token or a record id.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		logger.Info("request", "method", c.Request.Method, "route", c.FullPath(),
			"status", c.Writer.Status(), "durationMs", time.Since(startTime).Milliseconds())
	}
}
