package routes

import (
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/services"
	"evenkeel/backend/internal/web"
)

const (
	// isPageKey makes writeErrors respond with HTML.
	isPageKey         = "isPage"
	pageContentPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

func addInvitePageRoutes(pages gin.IRouter, invites *services.ReceivedInvites) {
	link := pages.Group("/invites/:token")

	// Mail scanners send HEAD and GET, so neither changes anything.
	link.Match([]string{http.MethodGet, http.MethodHead}, "", handle(func(c *gin.Context) error {
		page, err := invites.GetPage(c.Request.Context(), c.Param("token"))
		if err != nil {
			return err
		}
		c.Render(http.StatusOK, web.RenderInvite(page, c.Param("token")))
		return nil
	}))

	link.POST("/response", handleForm("InviteResponseRequest", func(c *gin.Context, form url.Values) (*api.ReceivedInvite, error) {
		return invites.Respond(c.Request.Context(), getLinkCredential(c), api.InviteAction(form.Get("action")))
	}))

	link.POST("/quiet-hours", handleForm("QuietHours", func(c *gin.Context, form url.Values) (*api.ReceivedInvite, error) {
		hours := api.QuietHours{QuietStart: form.Get("quietStart"), QuietEnd: form.Get("quietEnd"), Timezone: form.Get("timezone")}
		return invites.SetQuietHours(c.Request.Context(), getLinkCredential(c), hours)
	}))

	link.POST("/requests/:requestId/answer", handleForm("SupportAnswerRequest", func(c *gin.Context, form url.Values) (*api.ReceivedInvite, error) {
		return invites.Answer(c.Request.Context(), getLinkCredential(c), c.Param("requestId"), api.SupportAnswer(form.Get("answer")))
	}))
}

func addPageAssetRoutes(router gin.IRoutes) {
	router.GET("/assets/:name", func(c *gin.Context) {
		c.Header("Cache-Control", "public, max-age=3600")
		c.FileFromFS("assets/"+c.Param("name"), http.FS(web.Assets))
	})
}

// handleForm adapts a handler of a submitted form, and redirects to the invite page when it succeeds.
func handleForm(schemaName string, handler func(c *gin.Context, form url.Values) (*api.ReceivedInvite, error)) gin.HandlerFunc {
	return handle(func(c *gin.Context) error {
		form, err := readForm(c, schemaName)
		if err != nil {
			return err
		}
		if _, err := handler(c, form); err != nil {
			return err
		}
		c.Redirect(http.StatusSeeOther, "/invites/"+c.Param("token"))
		return nil
	})
}

func getLinkCredential(c *gin.Context) services.InviteCredential {
	return services.InviteCredential{Token: c.Param("token")}
}

func setPageHeaders(c *gin.Context) {
	c.Set(isPageKey, true)
	c.Header("Content-Security-Policy", pageContentPolicy)
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Robots-Tag", "noindex")
}

func writeErrorPage(c *gin.Context, status int) {
	c.Render(status, web.RenderError(status, c.Param("token")))
}
