package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/app"
	"hallway/backend/internal/domain"
)

func TestResendingIsLimitedPerAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 5 {
		requestCode(server)
	}

	startSignIn(server, anaEmail).RequireError(http.StatusTooManyRequests, domain.CodeRateLimited)
}

func TestFiveHousematesBehindOneIPAddressCanAllResend(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, name := range []string{"ana", "ben", "cleo", "dara", "eli"} {
		for range 5 {
			startSignIn(server, name+"@example.com").RequireSuccess()
		}
	}
}

func TestResendingIsLimitedPerDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 20 {
		requestCode(server)
		server.AdvanceTime(time.Hour)
	}

	startSignIn(server, anaEmail).RequireError(http.StatusTooManyRequests, domain.CodeRateLimited)
}

func TestMailLimitCountsEachClientNetwork(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		firstIP, secondIP string
		expectedStatus    int
	}{
		"one IPv4 address":   {"192.0.2.1", "192.0.2.1", http.StatusTooManyRequests},
		"two IPv4 addresses": {"192.0.2.1", "192.0.2.2", http.StatusNoContent},
		"one IPv6 network":   {"2001:db8:0:1::1", "2001:db8:0:1::2", http.StatusTooManyRequests},
		"two IPv6 networks":  {"2001:db8:0:1::1", "2001:db8:0:2::1", http.StatusNoContent},
		"IPv4 in IPv6 form":  {"::ffff:192.0.2.1", "::ffff:192.0.2.2", http.StatusNoContent},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			client := apitest.NewServer(t, func(options *app.Options) {
				options.TrustedProxies, options.Limits.MailsPerIPPerHour = []string{"127.0.0.1"}, 1
			}).NewClient()
			client.WithHeader("X-Forwarded-For", testCase.firstIP).Post("/auth/email/start", apitest.Object{"email": anaEmail}).RequireSuccess()

			response := client.WithHeader("X-Forwarded-For", testCase.secondIP).Post("/auth/email/start", apitest.Object{"email": "ben@example.com"})

			assert.Equal(t, testCase.expectedStatus, response.Status)
		})
	}
}

func TestForwardedAddressFromAnUntrustedClientIsIgnored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *app.Options) { options.Limits.MailsPerIPPerHour = 1 })
	requestCode(server)

	response := server.NewClient().WithHeader("X-Forwarded-For", "192.0.2.1").Post("/auth/email/start", apitest.Object{"email": "ben@example.com"})

	response.RequireError(http.StatusTooManyRequests, domain.CodeRateLimited)
}
