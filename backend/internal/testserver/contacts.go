package testserver

import (
	"maps"
	"net/http"
	"regexp"
	"slices"
	"time"

	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/dev/fakes"
)

// ContactNumber is the address of a contact from SaveContact, unless fields replace it.
const ContactNumber = "+14155550123"

var invitePathPattern = regexp.MustCompile(`/invites/[\w-]+`)

// Advance moves the clock and runs the due jobs.
func (s *Server) Advance(duration time.Duration) {
	s.Clock.Advance(duration)
	s.App.RunDueJobs(s.T.Context())
}

// SetUTCTimeOfDay advances the clock to the next occurrence of timeOfDay after midnight UTC.
func (s *Server) SetUTCTimeOfDay(timeOfDay time.Duration) {
	now := s.Clock.Now()
	s.Advance(now.Truncate(24 * time.Hour).Add(24*time.Hour + timeOfDay).Sub(now))
}

// ListMessages runs the due jobs and returns the delivered messages of kind.
func (s *Server) ListMessages(kind string) []fakes.OutboxMessage {
	s.Advance(0)
	return slices.DeleteFunc(s.Outbox.ListMessages(), func(message fakes.OutboxMessage) bool { return message.Kind != kind })
}

// GetInvitePath returns the path of the link in the latest invite.
func (s *Server) GetInvitePath() string {
	s.T.Helper()
	messages := s.ListMessages("invite")
	require.NotEmpty(s.T, messages)
	return FindInvitePath(messages[len(messages)-1].Body)
}

// FindInvitePath returns the path of the first invite link in text.
func FindInvitePath(text string) string {
	return invitePathPattern.FindString(text)
}

// Respond submits action on the invite page at invitePath.
func (s *Server) Respond(invitePath, action string) Response {
	return s.Send(http.MethodPost, invitePath+"/response", "", "action="+action)
}

// Save syncs one record with a timestamp later than any earlier one, and returns the rejections.
// A nil data deletes the record.
func (m *Member) Save(recordType api.RecordType, id string, data map[string]any) []api.Rejection {
	m.server.T.Helper()
	m.server.Clock.Advance(2 * time.Millisecond)
	return m.Sync(nil, BuildRecord(recordType, id, m.server.Clock.Now(), data)).Rejected
}

// SaveContact saves a buddy whom SMS reaches at ContactNumber, with fields in place of the defaults.
func (m *Member) SaveContact(id string, fields map[string]any) []api.Rejection {
	m.server.T.Helper()
	return m.Save(api.RecordTypeContact, id, BuildContactData(fields))
}

// BuildContactData returns valid contact data, with fields in place of the defaults.
func BuildContactData(fields map[string]any) map[string]any {
	data := map[string]any{"name": "Jo", "role": "buddy", "method": "sms", "address": ContactNumber, "timezone": "UTC"}
	maps.Copy(data, fields)
	return data
}

// GetContact runs the due jobs and returns the data of one contact.
func (m *Member) GetContact(id string) map[string]any {
	m.server.T.Helper()
	m.server.Advance(0)
	return m.GetData(api.RecordTypeContact, id)
}

// VerifyPurchase sends purchaseToken as an App Store purchase.
func (m *Member) VerifyPurchase(purchaseToken string) Response {
	return m.Send(http.MethodPost, "/subscription/verify", api.VerifyPurchaseRequest{Store: api.StoreApple, PurchaseToken: purchaseToken})
}
