package services

import "evenkeel/backend/api"

// Sockets reaches the connected Socket.IO clients.
type Sockets interface {
	EmitInviteUpdate(userID string, event api.InviteUpdateEvent)
	DisconnectSession(sessionID string)
	DisconnectUser(userID string)
}
