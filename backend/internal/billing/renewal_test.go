package billing_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"

	"hallway/backend/api"
	"hallway/backend/dev/apitest"
)

func getMembership(user *apitest.User) api.Membership {
	return apitest.Decode[api.Membership](user.Get("/me/membership"))
}

func willSubscriptionRenew(user *apitest.User) bool {
	return *getMembership(user).Entitlements[0].WillRenew
}

// subscribeBen records a period that starts now, advances the clock by a day and returns the period's claims.
func (h *appStoreHousehold) subscribeBen(productID string) jwt.MapClaims {
	period := h.getPeriodClaims()
	period["productId"] = productID
	recordTransaction(h.Ben, h.signTransaction(period)).RequireSuccess()
	h.AdvanceTime(day)
	return period
}

func (h *appStoreHousehold) notifyRenewalChange(period, renewal jwt.MapClaims) {
	renewal["signedDate"] = h.Clock.Now().UnixMilli()
	h.sendNotification("DID_CHANGE_RENEWAL_STATUS", map[string]string{
		"signedTransactionInfo": h.signTransaction(period), "signedRenewalInfo": h.signer.SignClaims(h.t, renewal),
	}).RequireSuccess()
}

func TestNewAppStoreSubscriptionRenews(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)

	h.subscribeBen(housemateMonthly)

	assert.True(t, willSubscriptionRenew(h.Ben))
}

func TestRenewalFollowsTheAppStoresNotification(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	period := h.subscribeBen(wholeHomeMonthly)

	for name, test := range map[string]struct {
		renewal  jwt.MapClaims
		expected bool
	}{
		"cancelled":      {jwt.MapClaims{"autoRenewStatus": 0, "autoRenewProductId": wholeHomeMonthly}, false},
		"resumed":        {jwt.MapClaims{"autoRenewStatus": 1, "autoRenewProductId": wholeHomeMonthly}, true},
		"another period": {jwt.MapClaims{"autoRenewStatus": 1, "autoRenewProductId": "hallway.wholehome.annual"}, true},
		"another plan":   {jwt.MapClaims{"autoRenewStatus": 1, "autoRenewProductId": housemateMonthly}, false},
	} {
		h.notifyRenewalChange(period, test.renewal)

		assert.Equal(t, test.expected, willSubscriptionRenew(h.Ben), name)
	}
}

func TestRestoredTransactionKeepsACancellation(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	period := h.subscribeBen(housemateMonthly)
	h.notifyRenewalChange(period, jwt.MapClaims{"autoRenewStatus": 0})
	h.AdvanceTime(day)

	recordTransaction(h.Ben, h.signTransaction(period)).RequireSuccess()

	assert.False(t, willSubscriptionRenew(h.Ben))
}

func TestCancellationMakesPhonesSync(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	period := h.subscribeBen(housemateMonthly)
	version := h.Ben.Sync(h.Home).ToVersion

	h.notifyRenewalChange(period, jwt.MapClaims{"autoRenewStatus": 0})

	assert.Greater(t, h.Ben.Sync(h.Home).ToVersion, version)
}

func TestAccessOfACoveredMemberEndsWithThePayersCancellation(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	period := h.subscribeBen(wholeHomeMonthly)
	setCoverage(h.Ben, h.Home).RequireSuccess()

	h.notifyRenewalChange(period, jwt.MapClaims{"autoRenewStatus": 0})

	assert.False(t, h.Cleo.GetAccess(h.Home).WillRenew)
}

func TestAccessRenewsWhileAnyOfItsSubscriptionsDoes(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)
	h.Ana.Buy(wholeHomeMonthly, h.Home)
	h.AdvanceTime(day)
	cancelledReceipt := `{"productId": "hallway.housemate.monthly", "transactionId": "1", "isCancelled": true}`

	recordTransaction(h.Ben, cancelledReceipt).RequireSuccess()

	assert.True(t, h.Ben.GetAccess(h.Home).WillRenew)
}

func TestPayersOwnHousematePlanDoesNotRenewAnotherMembersAccess(t *testing.T) {
	t.Parallel()
	h := newExpiredHousehold(t)
	cancelledReceipt := `{"productId": "hallway.wholehome.monthly", "transactionId": "1", "isCancelled": true}`
	recordTransaction(h.Ben, cancelledReceipt).RequireSuccess()
	setCoverage(h.Ben, h.Home).RequireSuccess()

	h.Ben.Buy(housemateMonthly, nil)

	assert.False(t, h.Cleo.GetAccess(h.Home).WillRenew)
}

func TestJobFollowsACancellationOnPlay(t *testing.T) {
	t.Parallel()
	h := newPlayHousehold(t)
	h.subscribeBen()
	h.setState("token", "CANCELED")
	h.AdvanceTime(day)

	h.RunJobs()

	assert.False(t, willSubscriptionRenew(h.Ben))
}

func TestRenewingPlaySubscriptionKeepsAccessUntilTheJobReadsIt(t *testing.T) {
	t.Parallel()
	h := newPlayHousehold(t)
	h.subscribeBen()

	h.AdvanceTime(30*day + 10*time.Minute)

	addItem(h.Ben, h.Home).RequireSuccess()
}

func TestCancelledPlaySubscriptionEndsAtItsExpiry(t *testing.T) {
	t.Parallel()
	h := newPlayHousehold(t)
	h.setState("token", "CANCELED")
	recordToken(h.Ben, "token").RequireSuccess()

	h.AdvanceTime(30 * day)

	requireReadOnly(h.Ben, h.Home)
}
