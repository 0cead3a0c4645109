package routes

import (
	"mime"
	"net/http"

	"github.com/gin-gonic/gin"

	"evenkeel/backend/internal/archive"
	"evenkeel/backend/internal/services"
)

func addAccountRoutes(member gin.IRoutes, exports *services.Exports, imports *services.Imports, deletion *services.AccountDeletion) {
	member.POST("/exports", handle(func(c *gin.Context) error {
		export, err := exports.Create(c.Request.Context(), getUserID(c))
		return respond(c, export, err)
	}))

	member.GET("/exports/:id", handle(func(c *gin.Context) error {
		content, err := exports.Read(c.Request.Context(), getUserID(c), c.Param("id"))
		if err != nil {
			return err
		}
		c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": exports.GetFileName()}))
		c.Data(http.StatusOK, "application/zip", content)
		return nil
	}))

	member.POST("/imports", handle(func(c *gin.Context) error {
		content, err := readBytes(c, archive.MaxArchiveBytes, archive.ErrTooLarge)
		if err != nil {
			return err
		}
		result, err := imports.Restore(c.Request.Context(), getUserID(c), content)
		return respond(c, result, err)
	}))

	member.DELETE("/account", handle(func(c *gin.Context) error {
		return respondNoContent(c, deletion.Delete(c.Request.Context(), getUserID(c)))
	}))
}
