package mail_test

import (
	"errors"
	"io"
	"net"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/mail"
)

const (
	unknownRecipient = "unknown@example.test"
	// The server closes the connection once it has accepted a message with this subject.
	disconnectSubject = "Disconnect"
)

type recordingSession struct {
	messages   chan string
	connection net.Conn
}

func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }

func (recordingSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == unknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	}
	return nil
}

func (s recordingSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.messages <- string(content)
	if strings.Contains(string(content), disconnectSubject) {
		_, err = io.WriteString(s.connection, "250 OK\r\n")
		return errors.Join(err, s.connection.Close())
	}
	return err
}

// createMailer returns a mailer for an in-process SMTP server without TLS, and that server's messages.
func createMailer(t *testing.T, security string) (*mail.SMTPMailer, chan string) {
	messages := make(chan string, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return recordingSession{messages: messages, connection: connection.Conn()}, nil
	}))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	port := listener.Addr().(*net.TCPAddr).Port
	mailer, err := mail.NewSMTPMailer(mail.Settings{Host: "127.0.0.1", Port: port, Security: security, From: "Evenkeel <hello@example.test>"})
	require.NoError(t, err)
	return mailer, messages
}

func TestSendDeliversPlainText(t *testing.T) {
	mailer, messages := createMailer(t, "none")
	require.NoError(t, mailer.Send(t.Context(), mail.Message{To: "sam@example.test", Subject: "Code", Body: "Your code is 424242"}))
	message := <-messages
	for _, expectedText := range []string{"To: <sam@example.test>", "Subject: Code", "Content-Type: text/plain", "Your code is 424242"} {
		assert.Contains(t, message, expectedText)
	}
}

func TestDisconnectAfterAcceptanceIsNotAFailure(t *testing.T) {
	mailer, _ := createMailer(t, "none")
	assert.NoError(t, mailer.Send(t.Context(), mail.Message{To: "sam@example.test", Subject: disconnectSubject, Body: "Text"}))
}

func TestRefusalErrorOmitsTheRecipient(t *testing.T) {
	mailer, _ := createMailer(t, "none")
	err := mailer.Send(t.Context(), mail.Message{To: unknownRecipient, Subject: "Code", Body: "Text"})
	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), unknownRecipient)
}

func TestSendRefusesAServerWithoutStartTLS(t *testing.T) {
	mailer, _ := createMailer(t, "starttls")
	assert.ErrorContains(t, mailer.Send(t.Context(), mail.Message{To: "sam@example.test", Subject: "Code", Body: "Text"}), "STARTTLS")
}
