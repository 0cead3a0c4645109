// Package realtime is the Socket.IO server.
package realtime

import (
	"context"
	"net/http"
	"sync"

	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"evenkeel/backend/api"
)

// Hub holds the connected sockets. Each is in one room for its account and one for its session.
type Hub struct {
	server  *socket.Server
	handler http.Handler
	// ctx ends at Close, which then waits for activeTasks.
	ctx         context.Context
	cancel      context.CancelFunc
	taskMutex   sync.Mutex
	activeTasks sync.WaitGroup
}

// NewHub returns a hub. Call Listen before it serves a request.
func NewHub() *Hub {
	options := socket.DefaultServerOptions()
	// The handshake's only credential is a bearer token, never a cookie, so Origin protects nothing.
	options.SetCors(&types.Cors{Origin: "*"})
	server := socket.NewServer(nil, options)
	ctx, cancel := context.WithCancel(context.Background())
	return &Hub{server: server, handler: server.ServeHandler(options), ctx: ctx, cancel: cancel}
}

func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	h.handler.ServeHTTP(writer, request)
}

// EmitInviteUpdate sends invite:update to every socket of userID.
func (h *Hub) EmitInviteUpdate(userID string, event api.InviteUpdateEvent) {
	// A client that misses the event refetches over HTTP when it reconnects.
	_ = h.server.To(getUserRoom(userID)).Emit("invite:update", event)
}

// DisconnectSession closes every socket of sessionID.
func (h *Hub) DisconnectSession(sessionID string) {
	h.server.In(getSessionRoom(sessionID)).DisconnectSockets(true)
}

// DisconnectUser closes every socket of userID.
func (h *Hub) DisconnectUser(userID string) {
	h.server.In(getUserRoom(userID)).DisconnectSockets(true)
}

// Close closes every socket and waits for the replies in progress to be cancelled.
func (h *Hub) Close() {
	h.taskMutex.Lock()
	h.cancel()
	h.taskMutex.Unlock()
	h.server.Close(nil)
	h.activeTasks.Wait()
}

// startTask runs task in the background unless the hub is closed.
func (h *Hub) startTask(task func()) {
	h.taskMutex.Lock()
	defer h.taskMutex.Unlock()
	if h.ctx.Err() == nil {
		h.activeTasks.Go(task)
	}
}

func getUserRoom(userID string) socket.Room       { return socket.Room("user:" + userID) }
func getSessionRoom(sessionID string) socket.Room { return socket.Room("session:" + sessionID) }
