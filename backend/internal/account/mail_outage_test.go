package account_test

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/app"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/mailcode"
)

// unreliableMailer fails while isDown is set.
type unreliableMailer struct {
	mailcode.Mailer
	isDown atomic.Bool
}

func (m *unreliableMailer) Send(ctx context.Context, to, subject, text string) error {
	if m.isDown.Load() {
		return errors.New("connection refused")
	}
	return m.Mailer.Send(ctx, to, subject, text)
}

func newUnreliableMailServer(t *testing.T) (*apitest.Server, *unreliableMailer) {
	t.Helper()
	mailer := &unreliableMailer{}
	return apitest.NewServer(t, func(options *app.Options) { mailer.Mailer, options.Mailer = options.Mailer, mailer }), mailer
}

func TestMailServerOutageIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	server, mailer := newUnreliableMailServer(t)
	mailer.isDown.Store(true)

	startSignIn(server, anaEmail).RequireError(http.StatusServiceUnavailable, domain.CodeUnavailable)
}

func TestFailedResendKeepsThePreviousCode(t *testing.T) {
	t.Parallel()
	server, mailer := newUnreliableMailServer(t)
	code := requestCode(server)
	mailer.isDown.Store(true)

	startSignIn(server, anaEmail).RequireError(http.StatusServiceUnavailable, domain.CodeUnavailable)

	submitCode(server, code).RequireSuccess()
}

func TestFailedMailsDoNotCountAgainstTheAddress(t *testing.T) {
	t.Parallel()
	server, mailer := newUnreliableMailServer(t)
	mailer.isDown.Store(true)
	for range 5 {
		startSignIn(server, anaEmail).RequireError(http.StatusServiceUnavailable, domain.CodeUnavailable)
	}
	mailer.isDown.Store(false)

	startSignIn(server, anaEmail).RequireSuccess()
}
