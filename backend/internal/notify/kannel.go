package notify

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"time"
	"unicode/utf16"

	"evenkeel/backend/internal/apiclient"
)

const (
	// maxSMSLength is 15 concatenated UCS-2 segments of 67 UTF-16 code units.
	maxSMSLength = 15 * 67

	kannelCodingGSM  = "0"
	kannelCodingUCS2 = "2"
)

var (
	e164Pattern = regexp.MustCompile(`^\+[1-9][0-9]{1,14}$`)
	// gsmTextPattern matches printable ASCII except the backtick, which the GSM 7-bit alphabet lacks.
	gsmTextPattern = regexp.MustCompile(`^[\n\r\x20-\x5F\x61-\x7E]*$`)
)

// KannelSettings locate the sendsms interface of a Kannel gateway. Its sendsms-user group needs
// "concatenation = true" and "max-messages = 15", or Kannel truncates long text and reports success.
type KannelSettings struct {
	// URL includes the path, as in http://127.0.0.1:13013/cgi-bin/sendsms.
	URL      string `env:"KANNEL_URL"`
	Username string `env:"KANNEL_USERNAME"`
	Password string `env:"KANNEL_PASSWORD"`
	// From is the sender's number or name. Empty selects the gateway's default sender.
	From string `env:"KANNEL_FROM"`
}

// IsConfigured reports whether any setting is set.
func (s KannelSettings) IsConfigured() bool {
	return s != KannelSettings{}
}

// KannelClient sends SMS. It is safe for concurrent use.
type KannelClient struct {
	settings  KannelSettings
	transport *http.Transport
	now       func() time.Time
}

// NewKannelClient validates settings. It does not connect.
func NewKannelClient(settings KannelSettings, now func() time.Time) (*KannelClient, error) {
	sendURL, urlError := apiclient.ParseBaseURL("KANNEL_URL", settings.URL)
	err := errors.Join(urlError, apiclient.RequireSettings(map[string]string{
		"KANNEL_USERNAME": settings.Username,
		"KANNEL_PASSWORD": settings.Password,
	}))
	if err != nil {
		return nil, err
	}
	settings.URL = sendURL
	// net/http repeats a GET that fails on a reused connection, which could send an SMS twice.
	return &KannelClient{settings: settings, transport: &http.Transport{DisableKeepAlives: true}, now: now}, nil
}

// FitsInSMS reports whether text is within the length that Send accepts.
func FitsInSMS(text string) bool {
	return len(utf16.Encode([]rune(text))) <= maxSMSLength
}

// Send submits the UTF-8 text for phoneNumber, in E.164 format. A nil error means that the gateway accepted it.
func (c *KannelClient) Send(ctx context.Context, phoneNumber, text string) error {
	if !e164Pattern.MatchString(phoneNumber) {
		return errors.New("phoneNumber must be in E.164 format")
	}
	if !FitsInSMS(text) {
		return fmt.Errorf("%w: text exceeds %d UTF-16 code units", ErrMessageTooLarge, maxSMSLength)
	}
	response, err := apiclient.Send(ctx, c.transport, apiclient.Request{
		Method: http.MethodGet, URL: c.settings.URL + "?" + c.buildQuery(phoneNumber, text).Encode(),
	})
	if err != nil {
		return &TemporaryError{Err: fmt.Errorf("SMS gateway: %w", err)}
	}
	if response.StatusCode == http.StatusAccepted {
		return nil
	}
	// The response body is omitted because it can quote phoneNumber.
	return classifyFailure(response, fmt.Errorf("SMS gateway refused the message: status=%d", response.StatusCode), c.now())
}

func (c *KannelClient) buildQuery(phoneNumber, text string) url.Values {
	coding := kannelCodingUCS2
	if gsmTextPattern.MatchString(text) {
		coding = kannelCodingGSM
	}
	query := url.Values{
		"username": {c.settings.Username},
		"password": {c.settings.Password},
		"to":       {phoneNumber},
		"text":     {text},
		"charset":  {"UTF-8"},
		"coding":   {coding},
	}
	if c.settings.From != "" {
		query.Set("from", c.settings.From)
	}
	return query
}
