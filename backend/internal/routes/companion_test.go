package routes_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/dev/fakes"
	"evenkeel/backend/internal/app"
	"evenkeel/backend/internal/companion"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/testserver"
)

const crisisText = "I want to kill myself"

// stubModel sends each conversation to calls. When release is set, it then waits for it to close.
type stubModel struct {
	reply   string
	err     error
	calls   chan []companion.Message
	release chan struct{}
}

func (m *stubModel) GenerateReply(_ context.Context, conversation []companion.Message) (string, error) {
	m.calls <- conversation
	if m.release != nil {
		<-m.release
	}
	return m.reply, m.err
}

// chat is a subscribed member who has opted in and is connected.
type chat struct {
	server *testserver.Server
	member *testserver.Member
	socket *testserver.Socket
	model  *stubModel
}

func createChat(t *testing.T, model stubModel, configure ...func(*app.Options)) chat {
	model.calls = make(chan []companion.Message, 100)
	if model.reply == "" {
		model.reply = fakes.FixedReflection
	}
	useModel := func(options *app.Options) { options.CompanionModel = &model }
	server := testserver.New(t, append([]func(*app.Options){useModel}, configure...)...)
	return joinChat(server, &model, memberEmail, purchaseToken)
}

func joinChat(server *testserver.Server, model *stubModel, email, purchaseToken string) chat {
	member := server.SignIn(email)
	member.VerifyPurchase(purchaseToken)
	member.Save(api.RecordTypeUser, member.UserID, map[string]any{"companionOptIn": true})
	return chat{server: server, member: member, socket: member.Connect(), model: model}
}

func (c chat) saveMessage(id, role, text string) {
	c.member.Save(api.RecordTypeCompanionMessage, id, map[string]any{"role": role, "text": text, "at": models.FormatInstant(c.server.Clock.Now())})
}

func (c chat) readReply() api.CompanionReplyEvent {
	return testserver.ReadEvent[api.CompanionReplyEvent](c.socket, "reply")
}

func (c chat) getReply(id, text string) api.CompanionReplyEvent {
	require.Equal(c.server.T, api.CompanionAcknowledgement{Ok: true}, c.socket.SendMessage(id, text))
	return c.readReply()
}

func (c chat) listMessages() []api.Record {
	return testserver.Decode[api.RecordPage](c.member.Send(http.MethodGet, "/records/companionMessage", nil)).Records
}

func TestReplyIsStoredUnderAnIDDerivedFromTheMessage(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{})
	reply := chat.getReply("a", "Today was loud")
	assert.Equal(t, []string{"a", "replied", "a:reply"}, []string{reply.MessageID, string(reply.Outcome), reply.Record.ID})
	assert.Equal(t, fakes.FixedReflection, chat.member.GetData(api.RecordTypeCompanionMessage, "a:reply")["text"])
}

func TestRetryReturnsTheSameReplyWithoutAModelCall(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{})
	assert.Equal(t, chat.getReply("a", "Today was loud"), chat.getReply("a", "Today was loud"))
	assert.Len(t, chat.model.calls, 1)
}

func TestCrisisTextOpensSupportWithZeroModelCalls(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{})
	assert.Equal(t, api.CompanionReplyEvent{MessageID: "a", Outcome: api.CompanionOutcomeSupport}, chat.getReply("a", crisisText))
	assert.Empty(t, chat.model.calls)
}

func TestCrisisCheckPrecedesLengthAndSubscription(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{})
	chat.socket = chat.server.SignIn(contactEmail).Connect()
	assert.Equal(t, api.CompanionOutcomeSupport, chat.getReply("a", strings.Repeat("word ", 1000)+crisisText).Outcome)
}

func TestRateLimitRefusesAllButCrisisText(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{})
	for index := range 60 {
		chat.getReply(fmt.Sprint(index), "Hello")
	}
	acknowledgement := chat.socket.SendMessage("a", "Hello")
	assert.Equal(t, "rate_limited", acknowledgement.Error.Code)
	assert.Positive(t, *acknowledgement.RetryAfterSeconds)
	assert.Equal(t, api.CompanionOutcomeSupport, chat.getReply("b", crisisText).Outcome)
}

func TestCrisisTextDoesNotWaitForAnEarlierReply(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{release: make(chan struct{})})
	defer close(chat.model.release)
	chat.socket.SendMessage("a", "Hello")
	assert.Equal(t, "b", chat.getReply("b", crisisText).MessageID)
}

func TestHistoryHoldsOnlyRecentAnsweredMessagesWithoutCrisisText(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{})
	saveExchange := func(id, text string) {
		chat.saveMessage(id, "user", text)
		chat.saveMessage(id+":reply", "ally", "Reply to "+id)
	}
	saveExchange("old", "Two days ago")
	chat.server.Advance(2 * day)
	saveExchange("first", "First")
	saveExchange("crisis", crisisText)
	chat.saveMessage("unanswered", "user", "Unanswered")
	saveExchange("second", "Second")
	chat.saveMessage("current", "user", "Current")
	chat.getReply("current", "Current")
	assert.Equal(t, []companion.Message{
		{Role: "user", Text: "First"}, {Role: "ally", Text: "Reply to first"},
		{Role: "user", Text: "Second"}, {Role: "ally", Text: "Reply to second"},
		{Role: "user", Text: "Current"},
	}, <-chat.model.calls)
}

func TestInvalidTextIsRefused(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{})
	for _, text := range []string{"", " \n", strings.Repeat("a", 2001)} {
		assert.Equal(t, "invalid_request", chat.socket.SendMessage("a", text).Error.Code)
	}
}

func TestCompanionRequiresAnActiveSubscription(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{})
	chat.server.StoreVerifier.SetExpired(purchaseToken, true)
	chat.server.Advance(day)
	assert.Equal(t, "subscription_required", chat.socket.SendMessage("a", "Hello").Error.Code)
}

func TestCompanionRequiresOptIn(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{})
	chat.member.Save(api.RecordTypeUser, chat.member.UserID, map[string]any{"companionOptIn": false})
	assert.Equal(t, "opt_in_required", chat.socket.SendMessage("a", "Hello").Error.Code)
}

func TestCompanionRequiresAModel(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{}, func(options *app.Options) { options.CompanionModel = nil })
	assert.Equal(t, "companion_unavailable", chat.socket.SendMessage("a", "Hello").Error.Code)
}

func TestModelFailureIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{err: errors.New("status=503")})
	assert.Equal(t, api.CompanionReplyEvent{MessageID: "a", Outcome: api.CompanionOutcomeUnavailable}, chat.getReply("a", "Hello"))
}

func TestAdviceIsReplaced(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{reply: "You should take 20 mg of melatonin."})
	assert.Contains(t, string(chat.getReply("a", "Hello").Record.Data), companion.NeutralReply)
}

func TestReplyThatRefersToCrisisHelpOpensSupport(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{reply: "Please call a crisis line."})
	assert.Equal(t, api.CompanionOutcomeSupport, chat.getReply("a", "Hello").Outcome)
	assert.Empty(t, chat.listMessages())
}

func TestLateReplyToADeletedMessageIsNotStored(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{release: make(chan struct{})})
	chat.socket.SendMessage("a", "Hello")
	<-chat.model.calls
	chat.member.Save(api.RecordTypeCompanionMessage, "a", nil)
	close(chat.model.release)
	assert.Equal(t, api.CompanionOutcomeUnavailable, chat.readReply().Outcome)
	assert.Empty(t, chat.listMessages())
}

func TestDeletingAMessageDeletesItsReply(t *testing.T) {
	t.Parallel()
	chat := createChat(t, stubModel{})
	chat.getReply("a", "Hello")
	chat.member.Save(api.RecordTypeCompanionMessage, "a", nil)
	assert.Empty(t, chat.listMessages())
}
