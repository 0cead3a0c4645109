package realtime

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"strings"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/services"
)

// registrationTimeout applies only when the socket closes before it is registered.
const registrationTimeout = 5 * time.Second

// listener handles the handshake and the events that clients send.
type listener struct {
	hub       *Hub
	sessions  *services.Sessions
	companion *services.Companion
	logger    *slog.Logger
}

// Listen authenticates each handshake with sessions, and routes message events to companion.
func (h *Hub) Listen(sessions *services.Sessions, companion *services.Companion, logger *slog.Logger) error {
	l := &listener{hub: h, sessions: sessions, companion: companion, logger: logger}
	h.server.Use(l.authenticate)
	return h.server.On("connection", func(arguments ...any) {
		client := arguments[0].(*socket.Socket)
		// On fails only for a reserved event name.
		_ = client.On("message", func(arguments ...any) { l.handleMessage(client, arguments) })
	})
}

func (l *listener) authenticate(client *socket.Socket, next func(*socket.ExtendedError)) {
	session, err := l.sessions.Authenticate(l.hub.ctx, getToken(client))
	if err != nil {
		next(socket.NewExtendedError(l.toDomainError(err).Code, nil))
		return
	}
	client.Join(getUserRoom(session.UserID), getSessionRoom(session.ID))
	acceptClient(client, next)
}

// acceptClient holds the client's next packet until its socket is registered. The library confirms a
// handshake before it registers the socket, and closes the connection on an event that arrives between.
func acceptClient(client *socket.Socket, next func(*socket.ExtendedError)) {
	registration, finishRegistration := context.WithTimeout(context.Background(), registrationTimeout)
	_ = client.Conn().Once("packet", func(...any) { <-registration.Done() })
	// next enqueues the registration on the same serial queue.
	next(nil)
	client.Enqueue(finishRegistration)
}

// handleMessage acknowledges at once. The model call runs in the background, because a socket's
// handlers run serially and crisis text must not wait for an earlier reply.
func (l *listener) handleMessage(client *socket.Socket, arguments []any) {
	if len(arguments) == 0 {
		return
	}
	var message api.CompanionMessageEvent
	session, err := l.sessions.Authenticate(l.hub.ctx, getToken(client))
	if err == nil {
		message, err = l.companion.Admit(l.hub.ctx, session.UserID, arguments[0])
	}
	if acknowledge, hasCallback := arguments[len(arguments)-1].(socket.Ack); hasCallback {
		acknowledge([]any{l.buildAcknowledgement(err)}, nil)
	}
	if err != nil {
		return
	}
	l.hub.startTask(func() {
		// The session's room also reaches a phone that reconnected during the model call.
		_ = l.hub.server.To(getSessionRoom(session.ID)).Emit("reply", l.companion.Reply(l.hub.ctx, session.UserID, message))
	})
}

func (l *listener) buildAcknowledgement(err error) api.CompanionAcknowledgement {
	if err == nil {
		return api.CompanionAcknowledgement{Ok: true}
	}
	domainError := l.toDomainError(err)
	acknowledgement := api.CompanionAcknowledgement{Error: &api.ErrorDetail{Code: domainError.Code, Message: domainError.Message}}
	if domainError.RetryAfter > 0 {
		acknowledgement.RetryAfterSeconds = new(domainError.GetRetryAfterSeconds())
	}
	return acknowledgement
}

func (l *listener) toDomainError(err error) *models.Error {
	if domainError, isDomainError := errors.AsType[*models.Error](err); isDomainError {
		return domainError
	}
	l.logger.Error("socket event failed", "error", err)
	return models.ErrInternal
}

// getToken also reads the handshake's auth object, because a browser's WebSocket cannot set headers.
func getToken(client *socket.Socket) string {
	handshake := client.Handshake()
	authToken, _ := handshake.Auth["token"].(string)
	return cmp.Or(strings.TrimPrefix(handshake.Headers.Header().Get("Authorization"), "Bearer "), authToken)
}
