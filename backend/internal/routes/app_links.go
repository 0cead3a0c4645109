package routes

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"evenkeel/backend/internal/models"
)

// AppLinkSettings identify the app builds that may open invite links.
type AppLinkSettings struct {
	BundleID    string `env:"APP_BUNDLE_ID" envDefault:"app.evenkeel"`
	AppleTeamID string `env:"APPLE_TEAM_ID"`
	// AndroidFingerprints are the SHA-256 fingerprints of the signing certificates.
	AndroidFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
}

func addAppLinkRoutes(router gin.IRoutes, settings AppLinkSettings) {
	errNotConfigured := models.NewError(models.KindNotFound, "not_found", "app links are not configured for this platform")

	router.GET("/.well-known/apple-app-site-association", handle(func(c *gin.Context) error {
		if settings.AppleTeamID == "" {
			return errNotConfigured
		}
		c.JSON(http.StatusOK, gin.H{"applinks": gin.H{"details": []gin.H{{
			"appIDs":     []string{settings.AppleTeamID + "." + settings.BundleID},
			"components": []gin.H{{"/": "/invites/*"}},
		}}}})
		return nil
	}))

	router.GET("/.well-known/assetlinks.json", handle(func(c *gin.Context) error {
		if len(settings.AndroidFingerprints) == 0 {
			return errNotConfigured
		}
		c.JSON(http.StatusOK, []gin.H{{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target":   gin.H{"namespace": "android_app", "package_name": settings.BundleID, "sha256_cert_fingerprints": settings.AndroidFingerprints},
		}})
		return nil
	}))
}
