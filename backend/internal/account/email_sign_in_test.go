package account_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/api"
	"hallway/backend/dev/apitest"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

const anaEmail = "ana@example.com"

func startSignIn(server *apitest.Server, email string) *apitest.Response {
	return server.NewClient().Post("/auth/email/start", apitest.Object{"email": email})
}

func requestCode(server *apitest.Server) string {
	startSignIn(server, anaEmail).RequireSuccess()
	return server.GetMailedCode(anaEmail)
}

func submitCode(server *apitest.Server, code string) *apitest.Response {
	return server.NewClient().Post("/auth/email/verify", apitest.Object{"email": anaEmail, "code": code})
}

func requireInvalidCode(server *apitest.Server, code string) {
	submitCode(server, code).RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidCode)
}

// submitInParallel submits code 20 times at once and returns the number of successes.
func submitInParallel(server *apitest.Server, code string) int32 {
	var successCount atomic.Int32
	var group sync.WaitGroup
	for range 20 {
		group.Go(func() {
			if submitCode(server, code).Status == http.StatusOK {
				successCount.Add(1)
			}
		})
	}
	group.Wait()
	return successCount.Load()
}

func TestSignInAcceptsAddressAndCodeAsTyped(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignIn("Ana")
	startSignIn(server, " Ana@Example.com ").RequireSuccess()
	code := server.GetMailedCode(anaEmail)

	response := server.NewClient().Post("/auth/email/verify", apitest.Object{"email": "ANA@example.com ", "code": code[:3] + " " + code[3:]})

	assert.Equal(t, ana.ID, apitest.Decode[api.Session](response).User.ID)
}

func TestLaterSignInDoesNotRestartTrial(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstSignInAt := server.Clock.Now()
	server.SignIn("Ana")
	server.AdvanceTime(30 * 24 * time.Hour)

	session := apitest.Decode[api.Session](submitCode(server, requestCode(server)))

	assert.Equal(t, firstSignInAt, session.User.TrialStartedAt)
}

func TestMalformedAddressIsRefused(t *testing.T) {
	t.Parallel()

	startSignIn(apitest.NewServer(t), "ana@example").RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidEmail)
}

func TestSignInCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(server)

	server.AdvanceTime(10 * time.Minute)

	requireInvalidCode(server, code)
}

func TestFifthAttemptCanSucceed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(server)

	for range 4 {
		requireInvalidCode(server, "wrong")
	}

	submitCode(server, code).RequireSuccess()
}

func TestParallelGuessesUseUpTheAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(server)

	submitInParallel(server, "wrong")

	var stored database.VerificationCode
	require.NoError(t, server.App.DB.Take(&stored).Error)
	assert.Equal(t, 5, stored.AttemptCount)
	requireInvalidCode(server, code)
}

func TestParallelUsesOfOneCodeOpenOneSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.EqualValues(t, 1, submitInParallel(server, requestCode(server)))
}

func TestCodeWorksOnAnotherReplica(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	submitCode(server.StartReplica(), requestCode(server)).RequireSuccess()
}
