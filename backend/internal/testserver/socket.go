package testserver

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
)

// readTimeout only ends a test that would otherwise block forever.
const readTimeout = 30 * time.Second

// Engine.IO 4 and Socket.IO 5 packet prefixes.
const (
	packetOpen            = "0"
	packetConnect         = "40"
	packetEvent           = "42"
	packetAcknowledgement = "43"
	packetConnectError    = "44"
)

const acknowledgementID = "1"

// Socket is a minimal Socket.IO client on the WebSocket transport.
type Socket struct {
	server     *Server
	connection *websocket.Conn
}

// DialSocket starts a handshake with header and the JSON object auth.
func (s *Server) DialSocket(header http.Header, auth string) *Socket {
	s.T.Helper()
	httpServer := httptest.NewServer(s.App.Router)
	s.T.Cleanup(httpServer.Close)
	connection, response, err := websocket.DefaultDialer.Dial("ws://"+httpServer.Listener.Addr().String()+"/socket.io/?EIO=4&transport=websocket", header)
	require.NoError(s.T, err)
	require.NoError(s.T, response.Body.Close())
	s.T.Cleanup(func() { _ = connection.Close() })
	socket := &Socket{server: s, connection: connection}
	socket.readPacket(packetOpen)
	socket.writePacket(packetConnect + auth)
	return socket
}

// Connect completes a handshake with the bearer header.
func (m *Member) Connect() *Socket {
	socket := m.server.DialSocket(http.Header{"Authorization": {"Bearer " + m.Token}}, "")
	socket.ReadSessionID()
	return socket
}

// ReadSessionID returns the id that a successful handshake assigns.
func (s *Socket) ReadSessionID() string {
	return decodeJSON[struct{ Sid string }](s, s.readPacket(packetConnect)).Sid
}

// ReadConnectError returns the message of a refused handshake.
func (s *Socket) ReadConnectError() string {
	return decodeJSON[struct{ Message string }](s, s.readPacket(packetConnectError)).Message
}

// EmitMessage emits a message event and reads nothing.
func (s *Socket) EmitMessage(id, text string) {
	event, err := json.Marshal([]any{"message", api.CompanionMessageEvent{ID: id, Text: text}})
	require.NoError(s.server.T, err)
	s.writePacket(packetEvent + acknowledgementID + string(event))
}

// SendMessage emits a message event and returns its acknowledgement.
func (s *Socket) SendMessage(id, text string) api.CompanionAcknowledgement {
	s.EmitMessage(id, text)
	return decodeJSON[[]api.CompanionAcknowledgement](s, s.readPacket(packetAcknowledgement+acknowledgementID))[0]
}

// ReadEvent returns the payload of the next event called name.
func ReadEvent[Payload any](socket *Socket, name string) Payload {
	return decodeJSON[Payload](socket, strings.TrimSuffix(socket.readPacket(packetEvent+`["`+name+`",`), "]"))
}

// ReadUntilClosed returns the error that ends the connection.
func (s *Socket) ReadUntilClosed() error {
	require.NoError(s.server.T, s.connection.SetReadDeadline(time.Now().Add(readTimeout)))
	for {
		if _, _, err := s.connection.ReadMessage(); err != nil {
			return err
		}
	}
}

// readPacket skips packets until one starts with prefix, and returns the rest of it.
func (s *Socket) readPacket(prefix string) string {
	require.NoError(s.server.T, s.connection.SetReadDeadline(time.Now().Add(readTimeout)))
	for {
		_, packet, err := s.connection.ReadMessage()
		require.NoError(s.server.T, err, "expected a packet with prefix %s", prefix)
		if rest, hasPrefix := strings.CutPrefix(string(packet), prefix); hasPrefix {
			return rest
		}
	}
}

func (s *Socket) writePacket(packet string) {
	require.NoError(s.server.T, s.connection.WriteMessage(websocket.TextMessage, []byte(packet)))
}

func decodeJSON[Value any](socket *Socket, text string) Value {
	var value Value
	require.NoError(socket.server.T, json.Unmarshal([]byte(text), &value), text)
	return value
}
