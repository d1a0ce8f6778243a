package billing_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/app"
	"hallway/backend/internal/appstore/appstoretest"
	"hallway/backend/internal/domain"
)

// appStoreHousehold uses the real verifier, which trusts a generated root.
type appStoreHousehold struct {
	*apitest.Household
	t      *testing.T
	signer *appstoretest.Signer
}

func newAppStoreHousehold(t *testing.T) *appStoreHousehold {
	t.Helper()
	signer := appstoretest.NewSigner(t, appstoretest.ChainOptions{})
	h := apitest.NewHousehold(t, func(options *app.Options) { options.AppStore = signer.NewVerifier() })
	h.AdvanceTime(15 * day)
	return &appStoreHousehold{Household: h, t: t, signer: signer}
}

// signTransaction returns a 30-day period of one subscription, starting now unless claims differ.
func (h *appStoreHousehold) signTransaction(claims jwt.MapClaims) string {
	return h.signer.SignTransaction(h.t, h.Clock.Now(), claims)
}

// getPeriodClaims returns the claims of the period that starts now.
func (h *appStoreHousehold) getPeriodClaims() jwt.MapClaims {
	return jwt.MapClaims{"purchaseDate": h.Clock.Now().UnixMilli(), "expiresDate": h.Clock.Now().Add(30 * day).UnixMilli()}
}

func (h *appStoreHousehold) sendNotification(notificationType string, data map[string]string) *apitest.Response {
	signedPayload := h.signer.SignNotification(h.t, h.Clock.Now(), notificationType, data)
	return h.NewClient().Post("/billing/app-store/notifications", apitest.Object{"signedPayload": signedPayload})
}

func (h *appStoreHousehold) notifyTransaction(notificationType string, claims jwt.MapClaims) {
	h.sendNotification(notificationType, map[string]string{"signedTransactionInfo": h.signTransaction(claims)}).RequireSuccess()
}

func (h *appStoreHousehold) notifyRefund(periodClaims jwt.MapClaims) {
	periodClaims["revocationDate"] = h.Clock.Now().UnixMilli()
	h.notifyTransaction("REFUND", periodClaims)
}

func recordTransaction(user *apitest.User, signedTransaction string) *apitest.Response {
	return user.Post("/billing/purchases", apitest.Object{"store": "appStore", "receipt": signedTransaction})
}

func TestTransactionGrantsAccessUntilItsExpiry(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)

	recordTransaction(h.Ben, h.signTransaction(jwt.MapClaims{"appAccountToken": h.Ben.ID})).RequireSuccess()

	assert.Equal(t, h.Clock.Now().Add(30*day), h.Ben.GetAccess(h.Home).ExpiresAt)
}

func TestRepeatedTransactionChangesNoHome(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	transaction := h.signTransaction(nil)
	recordTransaction(h.Ben, transaction).RequireSuccess()
	version := h.Ben.Sync(h.Home).ToVersion

	recordTransaction(h.Ben, transaction).RequireSuccess()

	assert.Equal(t, version, h.Ben.Sync(h.Home).ToVersion)
}

func TestTransactionOnAnotherRootIsRefused(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	h.signer = appstoretest.NewSigner(t, appstoretest.ChainOptions{})

	recordTransaction(h.Ben, h.signTransaction(nil)).RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidPurchase)
}

func TestUnknownProductIsRefused(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)

	response := recordTransaction(h.Ben, h.signTransaction(jwt.MapClaims{"productId": "hallway.stickers"}))

	response.RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidPurchase)
}

func TestTransactionThatNamesAnotherAccountIsRefused(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)

	response := recordTransaction(h.Cleo, h.signTransaction(jwt.MapClaims{"appAccountToken": h.Ben.ID}))

	response.RequireError(http.StatusConflict, domain.CodePurchaseInUse)
}

func TestRenewalOfAnotherAccountsSubscriptionIsRefused(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	recordTransaction(h.Ben, h.signTransaction(nil)).RequireSuccess()
	h.AdvanceTime(30 * day)

	recordTransaction(h.Cleo, h.signTransaction(nil)).RequireError(http.StatusConflict, domain.CodePurchaseInUse)
}

func TestParallelClaimsOfOneSubscriptionHaveOneWinner(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	transaction := h.signTransaction(nil)

	statuses := make([]int, 3)
	var group sync.WaitGroup
	for index, user := range []*apitest.User{h.Ana, h.Ben, h.Cleo} {
		group.Go(func() { statuses[index] = recordTransaction(user, transaction).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestLapsedSubscriptionMovesToTheAccountThatBuysItAgain(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	recordTransaction(h.Ben, h.signTransaction(jwt.MapClaims{"appAccountToken": h.Ben.ID})).RequireSuccess()
	h.AdvanceTime(90 * day)

	recordTransaction(h.Cleo, h.signTransaction(jwt.MapClaims{"appAccountToken": h.Cleo.ID})).RequireSuccess()

	addItem(h.Cleo, h.Home).RequireSuccess()
	requireReadOnly(h.Ben, h.Home)
}

func TestRenewalNotificationExtendsAccess(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	recordTransaction(h.Ben, h.signTransaction(nil)).RequireSuccess()
	h.AdvanceTime(30 * day)

	h.notifyTransaction("DID_RENEW", nil)

	assert.Equal(t, h.Clock.Now().Add(30*day), h.Ben.GetAccess(h.Home).ExpiresAt)
}

func TestNotificationGrantsPurchaseThatTheAppNeverReported(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)

	h.notifyTransaction("SUBSCRIBED", jwt.MapClaims{"appAccountToken": h.Ben.ID})

	addItem(h.Ben, h.Home).RequireSuccess()
}

func TestRestoredTransactionKeepsGracePeriod(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	period := h.getPeriodClaims()
	recordTransaction(h.Ben, h.signTransaction(period)).RequireSuccess()
	h.AdvanceTime(30 * day)
	renewal := jwt.MapClaims{"signedDate": h.Clock.Now().UnixMilli(), "gracePeriodExpiresDate": h.Clock.Now().Add(16 * day).UnixMilli()}
	h.sendNotification("DID_FAIL_TO_RENEW", map[string]string{
		"signedTransactionInfo": h.signTransaction(period), "signedRenewalInfo": h.signer.SignClaims(t, renewal),
	}).RequireSuccess()
	h.AdvanceTime(day)

	recordTransaction(h.Ben, h.signTransaction(period)).RequireSuccess()

	addItem(h.Ben, h.Home).RequireSuccess()
}

func TestNotificationOfUnknownTypeSucceeds(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusOK, newAppStoreHousehold(t).sendNotification("FUTURE_TYPE", nil).Status)
}

func TestNotificationOfUnknownSubscriptionSucceeds(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)

	response := h.sendNotification("DID_RENEW", map[string]string{"signedTransactionInfo": h.signTransaction(nil)})

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestNotificationOnAnotherRootIsRefused(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	h.signer = appstoretest.NewSigner(t, appstoretest.ChainOptions{})

	h.sendNotification("TEST", nil).RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidPurchase)
}
