package routes

import (
	"github.com/gin-gonic/gin"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/services"
)

func addContactRoutes(member gin.IRouter, invites *services.Invites, supportRequests *services.SupportRequests) {
	contact := member.Group("/contacts/:id")

	contact.POST("/invite", handle(func(c *gin.Context) error {
		record, err := invites.Send(c.Request.Context(), getUserID(c), c.Param("id"))
		return respond(c, record, err)
	}))

	contact.GET("/share-link", handle(func(c *gin.Context) error {
		link, err := invites.GetShareLink(c.Request.Context(), getUserID(c), c.Param("id"))
		return respond(c, link, err)
	}))

	contact.POST("/requests", handleJSON("SupportRequestRequest", func(c *gin.Context, body api.SupportRequestRequest) (*api.SupportRequestResult, error) {
		return supportRequests.Send(c.Request.Context(), getUserID(c), c.Param("id"), body.Message)
	}))
}
