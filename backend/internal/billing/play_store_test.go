package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/app"
	"hallway/backend/internal/domain"
	"hallway/backend/internal/playstore/playstoretest"
)

const renewalMargin = 15 * time.Minute

// playHousehold uses the real Play client against a loopback mock.
type playHousehold struct {
	*apitest.Household
	play *playstoretest.Server
}

func newPlayHousehold(t *testing.T) *playHousehold {
	t.Helper()
	h := &playHousehold{}
	h.Household = apitest.NewHousehold(t, func(options *app.Options) {
		h.play = playstoretest.NewServer(t, options.Clock)
		options.PlayStore = h.play.Client
	})
	h.AdvanceTime(15 * day)
	return h
}

// setState makes Play report a subscription of Ben with 30 days left.
func (h *playHousehold) setState(purchaseToken, state string) {
	h.play.SetSubscription(purchaseToken, playstoretest.Subscription{
		State: state, ProductID: housemateMonthly, ExpiresAt: h.Clock.Now().Add(30 * day), AccountID: h.Ben.ID.String(),
	})
}

func (h *playHousehold) subscribeBen() {
	h.setState("token", "ACTIVE")
	recordToken(h.Ben, "token").RequireSuccess()
}

func recordToken(user *apitest.User, purchaseToken string) *apitest.Response {
	return user.Post("/billing/purchases", apitest.Object{"store": "play", "receipt": purchaseToken})
}

func TestPlayPurchaseGrantsAccess(t *testing.T) {
	t.Parallel()
	h := newPlayHousehold(t)

	h.subscribeBen()

	addItem(h.Ben, h.Home).RequireSuccess()
}

func TestPlayPurchaseIsAcknowledged(t *testing.T) {
	t.Parallel()
	h := newPlayHousehold(t)

	h.subscribeBen()

	assert.True(t, h.play.IsAcknowledged("token"))
}

func TestPlayPurchaseOfAnotherAccountIsRefusedUnacknowledged(t *testing.T) {
	t.Parallel()
	h := newPlayHousehold(t)
	h.setState("token", "ACTIVE")

	recordToken(h.Cleo, "token").RequireError(http.StatusConflict, domain.CodePurchaseInUse)

	assert.False(t, h.play.IsAcknowledged("token"))
}

func TestPlayOutageIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	h := newPlayHousehold(t)
	h.play.IsDown.Store(true)

	recordToken(h.Ben, "token").RequireError(http.StatusServiceUnavailable, domain.CodeUnavailable)
}

func TestJobRetriesFailedAcknowledgement(t *testing.T) {
	t.Parallel()
	h := newPlayHousehold(t)
	h.play.IsAcknowledgementDown.Store(true)
	h.subscribeBen()
	h.play.IsAcknowledgementDown.Store(false)

	h.AdvanceTime(5 * time.Minute)
	h.RunJobs()

	assert.True(t, h.play.IsAcknowledged("token"))
}

func TestJobFollowsRenewalShortlyBeforeExpiry(t *testing.T) {
	t.Parallel()
	h := newPlayHousehold(t)
	h.subscribeBen()
	h.AdvanceTime(30*day - 2*time.Hour)
	h.RunJobs()
	h.AdvanceTime(90 * time.Minute)
	h.setState("token", "ACTIVE")

	h.RunJobs()

	assert.Equal(t, h.Clock.Now().Add(30*day+renewalMargin), h.Ben.GetAccess(h.Home).ExpiresAt)
}

func TestJobFollowsRefundWithinOneDay(t *testing.T) {
	t.Parallel()
	h := newPlayHousehold(t)
	h.subscribeBen()
	h.setState("token", "EXPIRED")

	h.AdvanceTime(day)
	h.RunJobs()

	requireReadOnly(h.Ben, h.Home)
}

func TestPlayOutageDuringJobKeepsAccess(t *testing.T) {
	t.Parallel()
	h := newPlayHousehold(t)
	h.subscribeBen()
	h.play.IsDown.Store(true)
	h.AdvanceTime(day)

	require.ErrorContains(t, h.App.RunJobs(t.Context()), "503")

	addItem(h.Ben, h.Home).RequireSuccess()
}

func TestReplacedSubscriptionCannotBeRestored(t *testing.T) {
	t.Parallel()
	h := newPlayHousehold(t)
	h.subscribeBen()
	h.play.SetSubscription("new-token", playstoretest.Subscription{
		State: "ACTIVE", ProductID: wholeHomeMonthly, ExpiresAt: h.Clock.Now().Add(30 * day), LinkedPurchaseToken: "token",
	})
	recordToken(h.Ben, "new-token").RequireSuccess()

	recordToken(h.Ben, "token").RequireSuccess()

	requireReadOnly(h.Ben, h.Home)
}

func TestNextJobRunReadsAnExpiringSubscriptionAgain(t *testing.T) {
	t.Parallel()
	h := newPlayHousehold(t)
	h.subscribeBen()
	h.AdvanceTime(30*day + renewalMargin)
	h.RunJobs()
	h.setState("token", "ACTIVE")

	// A run reads a subscription some time after it starts, so less than its period has passed.
	h.AdvanceTime(5*time.Minute - 30*time.Second)
	h.RunJobs()

	addItem(h.Ben, h.Home).RequireSuccess()
}
