package routes_test

import (
	"maps"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/testserver"
)

// accessChecksByEvent has one check for each socket event. Events arrive in order, so the first that
// other reads would be the owner's if it had leaked.
var accessChecksByEvent = map[string]func(t *testing.T, owner, other chat){
	"invite:update": func(t *testing.T, owner, other chat) {
		owner.member.SaveContact("owned", nil)
		other.member.SaveContact("other", nil)
		assert.Equal(t, "other", *testserver.ReadEvent[api.InviteUpdateEvent](other.socket, "invite:update").ContactID)
	},
	"reply": func(t *testing.T, owner, other chat) {
		owner.getReply("owned", privateText)
		// SendMessage would discard an event that precedes its acknowledgement.
		other.socket.EmitMessage("other", "Hello")
		assert.Equal(t, "other", other.readReply().MessageID)
	},
	"message": func(t *testing.T, owner, other chat) {
		owner.saveMessage("shared", "user", privateText)
		owner.getReply("shared", privateText)
		<-owner.model.calls
		other.getReply("shared", "Hello")
		require.Len(t, owner.model.calls, 1, "the owner's stored reply must not be returned")
		assert.Len(t, <-owner.model.calls, 1, "the conversation must hold only the other member's message")
	},
}

func TestNoSocketEventReachesAnotherMembersData(t *testing.T) {
	t.Parallel()
	for name, checkAccess := range accessChecksByEvent {
		t.Run(name, func(t *testing.T) {
			owner := createChat(t, stubModel{})
			checkAccess(t, owner, joinChat(owner.server, owner.model, otherMemberEmail, "fake:other"))
		})
	}
}

func TestEverySocketEventHasAnAccessCheck(t *testing.T) {
	t.Parallel()
	sourcePaths, err := filepath.Glob("../realtime/*.go")
	require.NoError(t, err)
	var actualNames []string
	for _, sourcePath := range sourcePaths {
		source, err := os.ReadFile(sourcePath)
		require.NoError(t, err)
		for _, match := range regexp.MustCompile(`\.(?:On|Emit)\w*\("?([^",)]+)`).FindAllSubmatch(source, -1) {
			actualNames = append(actualNames, string(match[1]))
		}
	}
	libraryEventNames := []string{"connection", "packet"}
	assert.Subset(t, slices.AppendSeq(libraryEventNames, maps.Keys(accessChecksByEvent)), actualNames)
	assert.NotEmpty(t, actualNames)
}
