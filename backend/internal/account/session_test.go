package account_test

import (
	"net/http"
	"testing"
	"time"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/domain"
)

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, tablet := server.SignIn("Ana"), server.SignIn("Ana")

	phone.Post("/auth/sign-out", nil).RequireSuccess()

	phone.Get("/me").RequireError(http.StatusUnauthorized, domain.CodeUnauthenticated)
	tablet.Get("/me").RequireSuccess()
}

func TestSessionExpiresAfterOneIdleYear(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignIn("Ana")

	server.AdvanceTime(365 * 24 * time.Hour)

	ana.Get("/me").RequireError(http.StatusUnauthorized, domain.CodeUnauthenticated)
}

func TestUseExtendsSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignIn("Ana")
	server.AdvanceTime(300 * 24 * time.Hour)
	ana.Get("/me").RequireSuccess()

	server.AdvanceTime(300 * 24 * time.Hour)

	ana.Get("/me").RequireSuccess()
}
