package routes

import (
	"github.com/gin-gonic/gin"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/services"
)

func addReceivedInviteRoutes(member gin.IRouter, invites *services.ReceivedInvites) {
	group := member.Group("/received-invites")

	group.GET("", handle(func(c *gin.Context) error {
		list, err := invites.List(c.Request.Context(), getUserID(c))
		return respond(c, list, err)
	}))

	group.POST("/claim", handleJSON("ClaimInviteRequest", func(c *gin.Context, body api.ClaimInviteRequest) (*api.ReceivedInvite, error) {
		return invites.Claim(c.Request.Context(), getUserID(c), body.Token)
	}))

	group.POST("/:id/response", handleJSON("InviteResponseRequest", func(c *gin.Context, body api.InviteResponseRequest) (*api.ReceivedInvite, error) {
		return invites.Respond(c.Request.Context(), getAccountCredential(c), body.Action)
	}))

	group.PUT("/:id/quiet-hours", handleJSON("QuietHours", func(c *gin.Context, body api.QuietHours) (*api.ReceivedInvite, error) {
		return invites.SetQuietHours(c.Request.Context(), getAccountCredential(c), body)
	}))

	group.POST("/:id/requests/:requestId/answer", handleJSON("SupportAnswerRequest", func(c *gin.Context, body api.SupportAnswerRequest) (*api.ReceivedInvite, error) {
		return invites.Answer(c.Request.Context(), getAccountCredential(c), c.Param("requestId"), body.Answer)
	}))
}

func getAccountCredential(c *gin.Context) services.InviteCredential {
	return services.InviteCredential{UserID: getUserID(c), InviteID: c.Param("id")}
}
