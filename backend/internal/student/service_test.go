package student_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hallway/backend/api"
	"hallway/backend/dev/apitest"
	"hallway/backend/internal/app"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

const universityEmail = "ben@student.ethz.ch"

func startVerification(user *apitest.User, email string) *apitest.Response {
	return user.Post("/student/start", apitest.Object{"email": email})
}

func submitCode(user *apitest.User, code string) *apitest.Response {
	return user.Post("/student/verify", apitest.Object{"code": code})
}

func requestCode(h *apitest.Household, user *apitest.User, email string) string {
	startVerification(user, email).RequireSuccess()
	return h.GetMailedCode(email)
}

func verifyAddress(h *apitest.Household, user *apitest.User, email string) *apitest.Response {
	return submitCode(user, requestCode(h, user, email))
}

func TestVerificationGrantsTwelveMonthsWhileReadOnly(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.SetTime("2027-03-01T12:00:00Z")

	membership := apitest.Decode[api.Membership](verifyAddress(h, h.Ben, universityEmail))

	expectedExpiry := time.Date(2028, time.March, 1, 12, 0, 0, 0, time.UTC)
	assert.Equal(t, expectedExpiry, membership.Entitlements[0].ExpiresAt)
	assert.Equal(t, &database.Access{Source: database.KindStudent, ExpiresAt: expectedExpiry, CheckedAt: h.Clock.Now()}, h.Ben.GetAccess(h.Home))
}

func TestReverificationStartsAnotherTwelveMonths(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	verifyAddress(h, h.Ben, universityEmail).RequireSuccess()
	h.SetTime("2027-12-20T09:00:00Z")

	verifyAddress(h, h.Ben, universityEmail).RequireSuccess()

	assert.Equal(t, time.Date(2028, time.December, 20, 9, 0, 0, 0, time.UTC), h.Ben.GetAccess(h.Home).ExpiresAt)
}

func TestVerificationMakesSocketsSync(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	version := h.Ben.Sync(h.Home).ToVersion
	socket := h.OpenSocket(h.Ben, h.Home)

	verifyAddress(h, h.Ben, universityEmail).RequireSuccess()

	notice := socket.ReadVersion(version + 1)
	assert.Equal(t, notice.ToVersion, notice.FromVersion)
}

func TestUnlistedDomainIsRefusedWithoutMail(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	for _, email := range []string{"ben@alumni.stanford.edu", "ben@mit.edu.example.com", "mit.edu@example.com"} {
		startVerification(h.Ben, email).RequireError(http.StatusUnprocessableEntity, domain.CodeUniversityNotListed)

		assert.Empty(t, h.Mailbox.ListMails(email))
	}
}

func TestConfiguredDomainIsAcceptedAsTyped(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *app.Options) { options.UniversityDomains = []string{"example.org"} })

	startVerification(server.SignIn("Ben"), " Ben@Mail.Example.org ").RequireSuccess()

	assert.Len(t, server.Mailbox.ListMails("ben@mail.example.org"), 1)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	code := requestCode(h, h.Ben, universityEmail)

	h.AdvanceTime(10 * time.Minute)

	submitCode(h.Ben, code).RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidCode)
}

func TestCodeIsRefusedAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	code := requestCode(h, h.Ben, universityEmail)

	for range 5 {
		submitCode(h.Ben, "wrong").RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidCode)
	}

	submitCode(h.Ben, code).RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidCode)
}

func TestCodeWorksOnlyForTheUserWhoRequestedIt(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	submitCode(h.Cleo, requestCode(h, h.Ben, universityEmail)).RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidCode)
}

func TestAddressWithOrWithoutTagBelongsToOneAccount(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	verifyAddress(h, h.Ben, universityEmail).RequireSuccess()

	for _, email := range []string{universityEmail, "ben+cleo@student.ethz.ch"} {
		verifyAddress(h, h.Cleo, email).RequireError(http.StatusConflict, domain.CodeEmailInUse)
	}
}

func TestExpiredAddressCanBeVerifiedByAnotherAccount(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	verifyAddress(h, h.Ben, universityEmail).RequireSuccess()
	h.SetTime("2028-01-12T09:00:00Z")

	verifyAddress(h, h.SignIn("Dara"), universityEmail).RequireSuccess()
}
