package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hallway/backend/internal/domain"
)

func TestOnlyTheExpectedRoutesArePublic(t *testing.T) {
	t.Parallel()
	var publicIDs []string
	for _, r := range listRoutes(t) {
		if r.isPublic() {
			publicIDs = append(publicIDs, r.OperationID)
		}
	}

	assert.ElementsMatch(t, []string{
		"getHealth", "getReadiness", "startEmailSignIn", "verifyEmailSignIn", "createAppleNonce", "signInWithApple",
		"receiveAppStoreNotification", "openHomeSocket", "getCalendarFeedContent", "getInvitePage",
		"getAppleAssociation", "getAndroidAssociation",
	}, publicIDs)
}

func TestSignedOutCallerReadsAndChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.Ana.Sync(f.Home)

	for _, r := range listRoutes(t) {
		response := f.sendValidRequest(f.NewClient(), r, f.fillPath(r, f.Home.ID))

		assert.NotContains(t, string(response.Body), f.Home.Name, r.OperationID)
		if !r.isPublic() {
			response.RequireError(http.StatusUnauthorized, domain.CodeUnauthenticated)
		}
	}
	assert.Equal(t, expected, f.Ana.Sync(f.Home))
}

func TestRevokedSessionReadsAndChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.Ben.Sync(f.Home)
	f.Ana.Post("/auth/sign-out", nil).RequireSuccess()

	for _, r := range listRoutes(t) {
		if !r.isPublic() {
			f.sendValidRequest(f.Ana.Client, r, f.fillPath(r, f.Home.ID)).RequireError(http.StatusUnauthorized, domain.CodeUnauthenticated)
		}
	}
	assert.Equal(t, expected, f.Ben.Sync(f.Home))
}

func TestMemberOfAnotherHomeReadsAndChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.Ana.Sync(f.Home)

	for _, r := range listRoutes(t) {
		// A new account each time, since two of the routes end the session.
		nonMember := f.SignIn(r.OperationID)
		nonMember.Post("/homes", map[string]any{"id": nonMember.ID, "name": "Elsewhere", "currency": "EUR", "timeZone": "UTC"}).RequireSuccess()

		response := f.sendValidRequest(nonMember.Client, r, f.fillPath(r, f.Home.ID))

		assert.NotContains(t, string(response.Body), f.Home.Name, r.OperationID)
		if strings.Contains(r.path, "{homeId}") && !r.isPublic() {
			response.RequireError(http.StatusForbidden, domain.CodeNotMember)
		}
		if strings.HasPrefix(r.path, "/media") {
			assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, response.Status, r.OperationID)
		}
	}
	assert.Equal(t, expected, f.Ana.Sync(f.Home))
}

func TestRowsCannotBeReachedThroughAnotherHome(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	nonMember := f.SignIn("Dara")
	otherHome := nonMember.CreateHome()
	expected := f.Ana.Sync(f.Home)

	for _, r := range listRoutes(t) {
		if strings.Contains(r.path, "{id}") || strings.Contains(r.path, "{userId}") {
			f.sendValidRequest(nonMember.Client, r, f.fillPath(r, otherHome.ID)).RequireError(http.StatusNotFound, domain.CodeNotFound)
		}
	}
	assert.Equal(t, expected, f.Ana.Sync(f.Home))
}

func TestRemovedMemberReadsAndChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Ana.Delete(f.Home.Path("members", f.Cleo.ID)).RequireSuccess()

	for _, r := range listRoutes(t) {
		if strings.Contains(r.path, "{homeId}") && !r.isPublic() {
			f.sendValidRequest(f.Cleo.Client, r, f.fillPath(r, f.Home.ID)).RequireError(http.StatusForbidden, domain.CodeNotMember)
		}
	}
}
