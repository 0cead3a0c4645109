package testserver

import (
	"net/http"
	"time"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
)

// Member is a signed-in client.
type Member struct {
	api.VerifyResponse
	server *Server
}

// SignIn starts a session for email.
func (s *Server) SignIn(email string) *Member {
	s.T.Helper()
	return &Member{VerifyResponse: Decode[api.VerifyResponse](s.VerifyCode(email, s.RequestCode(email))), server: s}
}

// Send sends an authenticated request.
func (m *Member) Send(method, path string, body any) Response {
	m.server.T.Helper()
	return m.server.Send(method, path, m.Token, body)
}

// Sync sends records with cursor and requires status 200.
func (m *Member) Sync(cursor *string, records ...api.UnvalidatedRecord) api.SyncResponse {
	m.server.T.Helper()
	request := api.SyncRequest{Cursor: cursor, Records: append([]api.UnvalidatedRecord{}, records...)}
	return Decode[api.SyncResponse](m.Send(http.MethodPost, "/sync", request))
}

// GetData returns the data of one live record.
func (m *Member) GetData(recordType api.RecordType, id string) map[string]any {
	m.server.T.Helper()
	record := Decode[api.Record](m.Send(http.MethodGet, "/records/"+string(recordType)+"/"+id, nil))
	return requireValidData(m.server.T, record)
}

// BuildRecord returns a record in its wire format. A nil data gives a tombstone.
func BuildRecord(recordType api.RecordType, id string, updatedAt time.Time, data map[string]any) api.UnvalidatedRecord {
	return api.UnvalidatedRecord{"type": recordType, "id": id, "updatedAt": models.FormatInstant(updatedAt), "deleted": data == nil, "data": data}
}

// BuildTask returns a valid task record.
func BuildTask(id, title string, updatedAt time.Time) api.UnvalidatedRecord {
	data := map[string]any{"title": title, "urgent": false, "load": "low", "recurrence": "none", "status": "open"}
	return BuildRecord(api.RecordTypeTask, id, updatedAt, data)
}
