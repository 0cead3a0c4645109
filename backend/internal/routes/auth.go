package routes

import (
	"strings"

	"github.com/gin-gonic/gin"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/services"
)

const sessionKey = "session"

func addAuthRoutes(public, member gin.IRoutes, signIn *services.SignIn, sessions *services.Sessions) {
	public.POST("/auth/request-code", handle(func(c *gin.Context) error {
		body, err := readBody[api.RequestCodeRequest](c, "RequestCodeRequest", maxBodyBytes)
		if err != nil {
			return err
		}
		return respondNoContent(c, signIn.RequestCode(c.Request.Context(), body.Email))
	}))

	public.POST("/auth/verify", handleJSON("VerifyRequest", func(c *gin.Context, body api.VerifyRequest) (*api.VerifyResponse, error) {
		return signIn.Verify(c.Request.Context(), body)
	}))

	member.POST("/auth/renew", handle(func(c *gin.Context) error {
		token, err := sessions.Renew(c.Request.Context(), getSession(c))
		return respond(c, api.RenewResponse{Token: token}, err)
	}))

	member.POST("/auth/sign-out", handle(func(c *gin.Context) error {
		return respondNoContent(c, sessions.Revoke(c.Request.Context(), getSession(c)))
	}))

	member.PUT("/devices/current", handle(func(c *gin.Context) error {
		body, err := readBody[api.DeviceRequest](c, "DeviceRequest", maxBodyBytes)
		if err != nil {
			return err
		}
		return respondNoContent(c, sessions.RegisterDevice(c.Request.Context(), getSession(c), body))
	}))

	member.DELETE("/devices/current", handle(func(c *gin.Context) error {
		return respondNoContent(c, sessions.UnregisterDevice(c.Request.Context(), getSession(c)))
	}))
}

func requireSession(sessions *services.Sessions) gin.HandlerFunc {
	return handle(func(c *gin.Context) error {
		token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		session, err := sessions.Authenticate(c.Request.Context(), token)
		c.Set(sessionKey, session)
		return err
	})
}

func getSession(c *gin.Context) *models.Session {
	return c.MustGet(sessionKey).(*models.Session)
}

func getUserID(c *gin.Context) string {
	return getSession(c).UserID
}
