// Package mail sends plain-text email by SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 15 * time.Second

// Message is one email. Kind names its purpose, such as "signInCode".
type Message struct {
	To      string
	Kind    string
	Subject string
	Body    string
}

// Settings locate the SMTP server. Security is "starttls", "tls" or "none".
type Settings struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// SMTPMailer sends each message on its own connection.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer validates settings. It does not connect.
func NewSMTPMailer(settings Settings) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	switch settings.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, received %q", settings.Security)
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be an email address: %w", err)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("invalid SMTP settings: %w", err)
	}
	return &SMTPMailer{client: client, from: settings.From}, nil
}

// Send delivers message. The error holds no address, so it is safe to log.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if errors.Join(email.From(m.from), email.To(message.To)) != nil {
		return errors.New("message.To is not a valid email address")
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	err := m.client.DialAndSendWithContext(ctx, email)
	// A failure to end the connection must not cause a second send.
	if email.IsDelivered() {
		return nil
	}
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("SMTP server refused the message: status=%d reason=%q", sendError.ErrorCode(), sendError.Reason)
	}
	return err
}
