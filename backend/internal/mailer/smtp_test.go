package mailer_test

import (
	"io"
	"mime/quotedprintable"
	"net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/mailer"
	"hallway/backend/internal/mailer/mailertest"
)

const recipient = "ana@example.com"

func startSMTPServer(t *testing.T, recipientReply string) *mailertest.Server {
	t.Helper()
	server, err := mailertest.StartServer(recipientReply)
	require.NoError(t, err)
	t.Cleanup(func() { _ = server.Close() })
	return server
}

func sendMessage(t *testing.T, server *mailertest.Server, security mailer.Security, subject, text string) error {
	t.Helper()
	smtp, err := mailer.NewSMTP(mailer.Config{
		Host: "127.0.0.1", Port: server.Port, Security: security, From: mail.Address{Name: "Hallway", Address: "hello@example.com"},
	})
	require.NoError(t, err)
	return smtp.Send(t.Context(), recipient, subject, text)
}

func readMessage(t *testing.T, server *mailertest.Server) *mail.Message {
	t.Helper()
	message, err := server.GetLatestMessage(recipient)
	require.NoError(t, err)
	return message
}

func TestSendDeliversMessage(t *testing.T) {
	server := startSMTPServer(t, mailertest.AcceptReply)

	err := sendMessage(t, server, mailer.SecurityNone, "Your code", "Grüße: 123456")

	require.NoError(t, err)
	message := readMessage(t, server)
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	assert.Equal(t, `"Hallway" <hello@example.com>`, message.Header.Get("From"))
	assert.Equal(t, "<ana@example.com>", message.Header.Get("To"))
	assert.Equal(t, "Your code", message.Header.Get("Subject"))
	assert.Equal(t, "Grüße: 123456", strings.TrimSpace(string(text)))
}

func TestSendEncodesLineBreaksInSubject(t *testing.T) {
	server := startSMTPServer(t, mailertest.AcceptReply)

	err := sendMessage(t, server, mailer.SecurityNone, "Code\r\nBcc: ben@example.com", "123456")

	require.NoError(t, err)
	assert.Empty(t, readMessage(t, server).Header.Get("Bcc"))
}

func TestSendReportsRefusedRecipient(t *testing.T) {
	server := startSMTPServer(t, "550 no such mailbox")

	err := sendMessage(t, server, mailer.SecurityNone, "Your code", "123456")

	assert.ErrorContains(t, err, "550")
}

func TestSendErrorOmitsRecipientAddress(t *testing.T) {
	server := startSMTPServer(t, "550 <"+recipient+">: no such mailbox")

	err := sendMessage(t, server, mailer.SecurityNone, "Your code", "123456")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), recipient)
}

func TestSendRefusesServerWithoutSTARTTLS(t *testing.T) {
	server := startSMTPServer(t, mailertest.AcceptReply)

	err := sendMessage(t, server, mailer.SecuritySTARTTLS, "Your code", "123456")

	assert.ErrorContains(t, err, "STARTTLS")
	_, err = server.GetLatestMessage(recipient)
	assert.ErrorContains(t, err, "no message")
}

func TestNewSMTPRefusesUnknownSecurity(t *testing.T) {
	_, err := mailer.NewSMTP(mailer.Config{Host: "127.0.0.1", Port: 25, Security: "ssl"})

	assert.ErrorContains(t, err, `got "ssl"`)
}
