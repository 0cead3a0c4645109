package routes

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
)

var statusByErrorKind = map[models.ErrorKind]int{
	models.KindInvalid:      http.StatusBadRequest,
	models.KindUnauthorized: http.StatusUnauthorized,
	models.KindForbidden:    http.StatusForbidden,
	models.KindNotFound:     http.StatusNotFound,
	models.KindConflict:     http.StatusConflict,
	models.KindGone:         http.StatusGone,
	models.KindTooLarge:     http.StatusRequestEntityTooLarge,
	models.KindRateLimited:  http.StatusTooManyRequests,
	models.KindUnavailable:  http.StatusServiceUnavailable,
	models.KindInternal:     http.StatusInternalServerError,
}

// handle adapts a handler that returns an error. writeErrors turns the error into the response.
func handle(handler func(c *gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handler(c); err != nil {
			_ = c.Error(err)
			c.Abort()
		}
	}
}

// writeErrors is the only place that maps errors and panics to responses.
func writeErrors(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		defer func() {
			if value := recover(); value != nil {
				// The panic value may hold a member's text, so only its type is logged.
				logger.Error("panic", "route", c.FullPath(), "type", fmt.Sprintf("%T", value), "stack", string(debug.Stack()))
				c.Abort()
				writeError(c, models.ErrInternal)
			}
		}()
		c.Next()
		if len(c.Errors) == 0 {
			return
		}
		err := c.Errors.Last().Err
		domainError, isDomainError := errors.AsType[*models.Error](err)
		if !isDomainError {
			logger.Error("request failed", "route", c.FullPath(), "error", err)
			domainError = models.ErrInternal
		}
		writeError(c, domainError)
	}
}

func writeError(c *gin.Context, domainError *models.Error) {
	if domainError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(domainError.GetRetryAfterSeconds()))
	}
	status := statusByErrorKind[domainError.Kind]
	if c.GetBool(isPageKey) {
		writeErrorPage(c, status)
		return
	}
	c.JSON(status, api.ErrorResponse{Error: api.ErrorDetail{Code: domainError.Code, Message: domainError.Message}})
}
