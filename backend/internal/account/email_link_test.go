package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
)

func linkEmail(server *apitest.AppleServer, user *apitest.User, email string) *apitest.Response {
	user.Post("/me/email/start", apitest.Object{"email": email}).RequireSuccess()
	return user.Post("/me/email/verify", apitest.Object{"email": email, "code": server.GetMailedCode(email)})
}

func TestAddedAddressSignsInToAppleAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)
	ana := server.SignInWithApple(nil)

	linkEmail(server, ana, "ana@example.com").RequireSuccess()

	assert.Equal(t, ana.ID, server.SignIn("Ana").ID)
}

func TestAddressOfAnotherAccountCannotBeAdded(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)
	ben := server.SignIn("Ben")

	linkEmail(server, server.SignInWithApple(nil), ben.Email).RequireError(http.StatusConflict, domain.CodeEmailInUse)
}

func TestLinkCodeProvesOnlyTheAddressThatReceivedIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)
	ana := server.SignInWithApple(nil)
	ana.Post("/me/email/start", apitest.Object{"email": "ana@example.com"}).RequireSuccess()

	response := ana.Post("/me/email/verify", apitest.Object{"email": "ben@example.com", "code": server.GetMailedCode("ana@example.com")})

	response.RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidCode)
}

func TestExistingAddressCannotBeReplaced(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignIn("Ana")

	ana.Post("/me/email/start", apitest.Object{"email": "new@example.com"}).RequireError(http.StatusConflict, domain.CodeConflict)
}
