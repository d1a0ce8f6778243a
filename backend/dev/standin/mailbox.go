package standin

import (
	"context"
	"log/slog"
	"slices"
	"sync"
)

// Mail is a recorded mail.
type Mail struct {
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Mailbox records mail instead of sending it, and logs each subject, which holds the code.
type Mailbox struct {
	logger           *slog.Logger
	mutex            sync.Mutex
	mailsByRecipient map[string][]Mail
}

// NewMailbox returns an empty mailbox.
func NewMailbox(logger *slog.Logger) *Mailbox {
	return &Mailbox{logger: logger, mailsByRecipient: map[string][]Mail{}}
}

// Send implements mailcode.Mailer.
func (m *Mailbox) Send(_ context.Context, to, subject, text string) error {
	m.logger.Info("recorded a mail", "to", to, "subject", subject)
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.mailsByRecipient[to] = slices.Insert(m.mailsByRecipient[to], 0, Mail{Subject: subject, Text: text})
	return nil
}

// ListMails returns the mails to an address, newest first.
func (m *Mailbox) ListMails(to string) []Mail {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([]Mail{}, m.mailsByRecipient[to]...)
}
