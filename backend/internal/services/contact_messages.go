package services

import (
	"cmp"
	_ "embed"
	"encoding/json"
	"fmt"
	"strings"
	"unicode"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/notify"
)

// The app generates its invite preview from the same file.
//
//go:embed contact-messages.json
var contactMessagesJSON []byte

var contactMessages = mustParseContactMessages()

type messageTemplate struct {
	Subject string
	Body    string
	Push    string
}

type contactMessageTemplates struct {
	FallbackName   string
	Invite         map[api.ContactDataRole]messageTemplate
	InviteReminder messageTemplate
	SupportRequest messageTemplate
	LinkLine       string
}

// contactMessage is one message to a contact. memberText is set for a support request only.
type contactMessage struct {
	kind       models.NotificationKind
	subject    string
	summary    string
	pushText   string
	memberText string
}

func mustParseContactMessages() contactMessageTemplates {
	var templates contactMessageTemplates
	if err := json.Unmarshal(contactMessagesJSON, &templates); err != nil {
		panic(fmt.Errorf("parse embedded contact-messages.json: %w", err))
	}
	return templates
}

func buildContactMessage(kind models.NotificationKind, details *inviteDetails) contactMessage {
	template := map[models.NotificationKind]messageTemplate{
		models.NotificationInvite:         contactMessages.Invite[details.contact.Role],
		models.NotificationInviteReminder: contactMessages.InviteReminder,
		models.NotificationSupportRequest: contactMessages.SupportRequest,
	}[kind]
	replacer := strings.NewReplacer("{{name}}", details.memberName)
	return contactMessage{
		kind:     kind,
		subject:  replacer.Replace(template.Subject),
		summary:  replacer.Replace(template.Body),
		pushText: replacer.Replace(template.Push),
	}
}

// formatBody puts memberText last, after the lines that a lock screen previews.
func (m contactMessage) formatBody(link string) string {
	body := m.summary + "\n\n" + strings.ReplaceAll(contactMessages.LinkLine, "{{link}}", link)
	if m.memberText != "" {
		body += "\n\n\"" + m.memberText + "\""
	}
	return body
}

// formatSMSBody shortens memberText until the body fits. The page at link shows all of it.
func (m contactMessage) formatSMSBody(link string) string {
	characters := []rune(m.memberText)
	for len(characters) > 0 && !notify.FitsInSMS(m.formatBody(link)) {
		characters = characters[:len(characters)-1]
		m.memberText = string(characters) + "…"
	}
	return m.formatBody(link)
}

// getMemberName returns the display name on one line, without control or text direction characters.
func getMemberName(queries *database.Queries, userID string) (string, error) {
	_, user, err := getUser(queries, userID)
	if err != nil || user.DisplayName == nil {
		return contactMessages.FallbackName, err
	}
	words := strings.FieldsFunc(*user.DisplayName, func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Bidi_Control)
	})
	return cmp.Or(strings.Join(words, " "), contactMessages.FallbackName), nil
}
