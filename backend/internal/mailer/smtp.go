// Package mailer sends plain-text mail over SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/wneessen/go-mail"
)

// sendTimeout is below the app's 15 s request timeout, so that the user sees the failure.
const sendTimeout = 10 * time.Second

// Security selects how the SMTP connection is encrypted.
type Security string

// The values of Security.
const (
	// SecuritySTARTTLS refuses a server that does not offer STARTTLS.
	SecuritySTARTTLS Security = "starttls"
	// SecurityTLS uses TLS from the first byte, usually on port 465.
	SecurityTLS Security = "tls"
	// SecurityNone is for a relay on the same host or private network.
	SecurityNone Security = "none"
)

// Config describes an SMTP server. Without a Username, the mailer does not authenticate.
type Config struct {
	Host     string
	Port     int
	Security Security
	Username string
	Password string
	From     netmail.Address
}

// SMTP sends each message on its own connection and is safe for concurrent use.
type SMTP struct {
	client *mail.Client
	from   netmail.Address
}

// NewSMTP returns a mailer for config without connecting.
func NewSMTP(config Config) (*SMTP, error) {
	options := []mail.Option{mail.WithPort(config.Port), mail.WithTimeout(sendTimeout)}
	switch config.Security {
	case SecuritySTARTTLS:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case SecurityTLS:
		options = append(options, mail.WithSSL())
	case SecurityNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		return nil, fmt.Errorf("security must be starttls, tls or none, got %q", config.Security)
	}
	if config.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTP{client: client, from: config.From}, nil
}

// Send returns once the SMTP server has accepted the mail.
func (s *SMTP) Send(ctx context.Context, to, subject, text string) error {
	message := mail.NewMsg()
	message.FromMailAddress(&s.from)
	if err := message.To(to); err != nil {
		return fmt.Errorf("set recipient: %w", redactAddress(err, to))
	}
	message.Subject(subject)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetBodyString(mail.TypeTextPlain, text)

	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send mail: %w", redactAddress(err, to))
	}
	return nil
}

// redactAddress keeps address out of the log. The result wraps nothing, since err quotes it.
func redactAddress(err error, address string) error {
	return errors.New(strings.ReplaceAll(err.Error(), address, "[redacted]"))
}
