package routes

import (
	"github.com/gin-gonic/gin"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/services"
)

func addSubscriptionRoutes(member gin.IRoutes, subscriptions *services.Subscriptions) {
	member.GET("/subscription", handle(func(c *gin.Context) error {
		status, err := subscriptions.GetStatus(c.Request.Context(), getUserID(c))
		return respond(c, status, err)
	}))

	member.POST("/subscription/verify", handleJSON("VerifyPurchaseRequest", func(c *gin.Context, body api.VerifyPurchaseRequest) (*api.SubscriptionStatus, error) {
		return subscriptions.Verify(c.Request.Context(), getUserID(c), body)
	}))
}
