package home_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/dev/devserver"
	"hallway/backend/internal/app"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

func joinWithCode(client *apitest.Client, code string) *apitest.Response {
	return client.Post("/homes/join", apitest.Object{"code": code})
}

func TestInviteCodeIgnoresCaseAndSpaces(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	typedCode := strings.ToLower(h.Home.InviteCode[:3] + " " + h.Home.InviteCode[3:])

	joined := apitest.Decode[database.Home](joinWithCode(h.SignIn("Dara").Client, typedCode))

	assert.Equal(t, h.Home.ID, joined.ID)
}

func TestUnknownInviteCodeIsNotFound(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	joinWithCode(h.Ben.Client, "000000").RequireError(http.StatusNotFound, domain.CodeInviteCodeNotFound)
}

func TestJoiningTwiceChangesNothing(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	expected := h.Ana.Sync(h.Home)

	h.Ana.Join(h.Home)

	assert.Equal(t, expected, h.Ana.Sync(h.Home))
}

func TestRejoiningReactivatesTheMembership(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	expected := database.Members(h.Ana.Sync(h.Home).Members).Find(h.Ben.ID)
	h.Ben.Post(h.Home.Path("leave"), nil).RequireSuccess()
	h.AdvanceTime(time.Hour)
	expected.RejoinedAt = new(h.Clock.Now())

	h.Ben.Join(h.Home)

	assert.Equal(t, expected, database.Members(h.Ana.Sync(h.Home).Members).Find(h.Ben.ID))
}

func TestRegeneratingStopsTheOldCode(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ana.Post(h.Home.Path("invite-code"), nil).RequireSuccess()

	joinWithCode(h.SignIn("Dara").Client, h.Home.InviteCode).RequireError(http.StatusNotFound, domain.CodeInviteCodeNotFound)
}

func TestOnlyAnAdminRegeneratesTheCode(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ben.Post(h.Home.Path("invite-code"), nil).RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestWrongInviteCodesAreLimitedAcrossReplicas(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	dara, replica := h.SignIn("Dara"), h.StartReplica()
	for range 10 {
		joinWithCode(dara.Client, "000000").RequireError(http.StatusNotFound, domain.CodeInviteCodeNotFound)
	}

	response := joinWithCode(dara.WithServer(replica), h.Home.InviteCode)

	response.RequireError(http.StatusTooManyRequests, domain.CodeRateLimited)
	assert.Equal(t, "3600", response.Header.Get("Retry-After"))
}

func TestCorrectInviteCodesDoNotCountTowardsTheLimit(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t, func(options *app.Options) { options.Limits.WrongInvitesPerIPPerHour = 1 })

	assert.Equal(t, http.StatusOK, joinWithCode(h.SignIn("Dara").Client, h.Home.InviteCode).Status)
}

func TestHomeAdmitsAtMostOneHundredMembers(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t, func(options *app.Options) { devserver.RaiseLimits(&options.Limits) })
	for index := range 97 {
		h.SignIn(fmt.Sprint("Member", index)).Join(h.Home)
	}

	joinWithCode(h.SignIn("Dara").Client, h.Home.InviteCode).RequireError(http.StatusUnprocessableEntity, domain.CodeHomeFull)
}

func TestWrongInviteCodesAreLimitedPerIPAddress(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t, func(options *app.Options) { options.Limits.WrongInvitesPerIPPerHour = 1 })
	joinWithCode(h.Ana.Client, "000000").RequireError(http.StatusNotFound, domain.CodeInviteCodeNotFound)

	joinWithCode(h.Ben.Client, "000000").RequireError(http.StatusTooManyRequests, domain.CodeRateLimited)
}
