// Package web renders the invite page, for contacts who do not have the app.
package web

import (
	"embed"
	"html/template"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin/render"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/services"
)

// Assets holds the stylesheet and the fonts, under the directory "assets".
//
//go:embed assets
var Assets embed.FS

//go:embed templates
var templateFiles embed.FS

// timeZoneNames are the names in the IANA database's zone.tab, which Go cannot list.
//
//go:embed time-zones.txt
var timeZoneNames string

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.html"))

type invitePageData struct {
	*services.InvitePage
	Token string
}

type errorPageData struct {
	Status int
	Token  string
}

type answerOption struct {
	Value      api.SupportAnswer
	Label      string
	IsSelected bool
}

// RenderInvite returns the page for the link with token.
func RenderInvite(page *services.InvitePage, token string) render.HTML {
	return render.HTML{Template: templates, Name: "invite.html", Data: invitePageData{InvitePage: page, Token: token}}
}

// RenderError returns the page for an HTTP error status. It says nothing about any invite.
func RenderError(status int, token string) render.HTML {
	return render.HTML{Template: templates, Name: "error.html", Data: errorPageData{Status: status, Token: token}}
}

// ListTimeZones includes the selected zone even when zone.tab has it under another name.
func (d invitePageData) ListTimeZones() []string {
	return slices.Compact(slices.Sorted(slices.Values(append(strings.Fields(timeZoneNames), d.EffectiveQuietHours.Timezone))))
}

// HasQuietHours is false for equal times, which mean none.
func (d invitePageData) HasQuietHours() bool {
	return d.EffectiveQuietHours.QuietStart != d.EffectiveQuietHours.QuietEnd
}

// ListAnswers returns the three answers to request.
func (d invitePageData) ListAnswers(request api.ReceivedRequest) []answerOption {
	options := []answerOption{
		{Value: api.SupportAnswerHere, Label: "I'm here"},
		{Value: api.SupportAnswerLater, Label: "Later"},
		{Value: api.SupportAnswerUnavailable, Label: "I can't right now"},
	}
	for index := range options {
		options[index].IsSelected = request.Answer != nil && *request.Answer == options[index].Value
	}
	return options
}

// FormatLocalTime formats instant in the contact's time zone.
func (d invitePageData) FormatLocalTime(instant api.Instant) (string, error) {
	location, err := time.LoadLocation(d.EffectiveQuietHours.Timezone)
	if err != nil {
		return "", err
	}
	parsed, err := time.Parse(time.RFC3339, instant)
	return parsed.In(location).Format("Monday 2 January, 15:04 MST"), err
}
