package account_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/api"
	"hallway/backend/dev/apitest"
	"hallway/backend/internal/app"
	"hallway/backend/internal/domain"
)

func newEmailClaims(email string, isVerified bool) jwt.MapClaims {
	return jwt.MapClaims{"email": email, "email_verified": isVerified}
}

func requireInvalidToken(server *apitest.AppleServer, input apitest.Object) {
	server.NewClient().Post("/auth/apple", input).RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidIdentityToken)
}

func TestAppleSubjectIdentifiesAccountWithoutEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)
	first := server.SignInWithApple(nil)

	assert.Equal(t, first.ID, server.SignInWithApple(nil).ID)
	assert.NotEqual(t, first.ID, server.SignInWithApple(jwt.MapClaims{"sub": "another-subject"}).ID)
}

func TestParallelFirstAppleSignInsCreateOneAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)

	userIDs := make([]uuid.UUID, 6)
	var group sync.WaitGroup
	for index := range userIDs {
		group.Go(func() { userIDs[index] = server.SignInWithApple(nil).ID })
	}
	group.Wait()

	assert.Len(t, slices.Compact(userIDs), 1)
}

func TestAppleSignInJoinsAccountWithSameVerifiedAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)
	ana := server.SignIn("Ana")

	assert.Equal(t, ana.ID, server.SignInWithApple(newEmailClaims("Ana@Example.com", true)).ID)
}

func TestEmailSignInJoinsAccountThatAppleCreated(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)
	ana := server.SignInWithApple(newEmailClaims("ana@example.com", true))

	assert.Equal(t, ana.ID, server.SignIn("Ana").ID)
}

func TestUnverifiedAppleAddressJoinsNoAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)
	ana := server.SignIn("Ana")

	assert.NotEqual(t, ana.ID, server.SignInWithApple(newEmailClaims("ana@example.com", false)).ID)
}

func TestAppleNameIsUsedOnlyWhileAccountHasNone(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)

	for _, displayName := range []string{"Ana", "Ana Maria"} {
		input := server.NewAppleInput(nil)
		input["displayName"] = displayName

		assert.Equal(t, "Ana", apitest.Decode[api.Session](server.NewClient().Post("/auth/apple", input)).User.DisplayName)
	}
}

func TestAppleTokenWithWrongAudienceNonceOrExpiryIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)

	for _, claims := range []jwt.MapClaims{{"aud": "com.example.other"}, {"nonce": "another-nonce"}, {"exp": 1}} {
		requireInvalidToken(server, server.NewAppleInput(claims))
	}
}

func TestAppleNonceWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)
	input := server.NewAppleInput(nil)
	server.NewClient().Post("/auth/apple", input).RequireSuccess()

	requireInvalidToken(server, input)
}

func TestAppleNonceExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)
	input := server.NewAppleInput(nil)

	server.AdvanceTime(10 * time.Minute)

	requireInvalidToken(server, input)
}

func TestAppleSignInSucceedsWhenCodeExchangeFails(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)
	server.Apple.IsDown.Store(true)

	server.SignInWithApple(nil).Get("/me").RequireSuccess()
}

func TestAppleSignInIsUnavailableWhenOff(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t, func(options *app.Options) { options.Apple = nil }).NewClient()

	response := client.Post("/auth/apple", apitest.Object{"identityToken": "token", "nonce": "nonce"})

	response.RequireError(http.StatusServiceUnavailable, domain.CodeUnavailable)
}
