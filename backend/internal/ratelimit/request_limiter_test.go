package ratelimit_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/app"
	"hallway/backend/internal/domain"
)

const requestLimit = 20

// exhaustLimit returns a household in which Ben has used up the requests of this minute.
func exhaustLimit(t *testing.T) *apitest.Household {
	h := apitest.NewHousehold(t, func(options *app.Options) { options.Limits.RequestsPerUserPerMinute = requestLimit })
	h.AdvanceTime(time.Minute)
	for range requestLimit {
		h.Ben.Get("/me").RequireSuccess()
	}
	return h
}

func TestRequestLimitHoldsAcrossReplicas(t *testing.T) {
	t.Parallel()
	h := exhaustLimit(t)

	h.Ben.WithServer(h.StartReplica()).Get("/me").RequireError(http.StatusTooManyRequests, domain.CodeRateLimited)
}

func TestRequestLimitDoesNotAffectOtherUsers(t *testing.T) {
	t.Parallel()
	h := exhaustLimit(t)

	assert.Equal(t, http.StatusOK, h.Ana.Get("/me").Status)
}

func TestRevokedTokenDoesNotUseUpTheLimit(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t, func(options *app.Options) { options.Limits.RequestsPerUserPerMinute = requestLimit })
	otherDevice := h.SignIn("Ben")
	h.Ben.Post("/auth/sign-out", nil).RequireSuccess()

	for range 2 * requestLimit {
		h.Ben.Get(h.Home.Path("sync")).RequireError(http.StatusUnauthorized, domain.CodeUnauthenticated)
	}

	assert.Equal(t, http.StatusOK, otherDevice.Get("/me").Status)
}

func TestRequestLimitResetsAfterAMinute(t *testing.T) {
	t.Parallel()
	h := exhaustLimit(t)
	h.Ben.Get("/me").RequireError(http.StatusTooManyRequests, domain.CodeRateLimited)

	h.AdvanceTime(time.Minute)

	assert.Equal(t, http.StatusOK, h.Ben.Get("/me").Status)
}
