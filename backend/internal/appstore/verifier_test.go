package appstore_test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/appstore/appstoretest"
	"hallway/backend/internal/domain"
)

func getDay(dayIndex int) time.Time {
	return time.Date(2027, time.January, 1+dayIndex, 0, 0, 0, 0, time.UTC)
}

func newValidSigner(t *testing.T) *appstoretest.Signer {
	t.Helper()
	return appstoretest.NewSigner(t, appstoretest.ChainOptions{})
}

func verifyTransaction(t *testing.T, signer *appstoretest.Signer, overrides jwt.MapClaims) (domain.Purchase, error) {
	t.Helper()
	return signer.NewVerifier().VerifyPurchase(t.Context(), signer.SignTransaction(t, getDay(0), overrides))
}

func assertInvalidPurchase(t *testing.T, err error, expectedCause string) {
	t.Helper()
	require.ErrorContains(t, err, expectedCause)
	assert.True(t, domain.HasCode(err, domain.CodeInvalidPurchase), "error: %v", err)
}

func TestVerifyPurchaseReturnsSubscriptionState(t *testing.T) {
	userID := uuid.New()

	purchase, err := verifyTransaction(t, newValidSigner(t), jwt.MapClaims{"appAccountToken": userID, "productId": "monthly"})

	require.NoError(t, err)
	assert.Equal(t, domain.Purchase{
		SubscriptionID: "1000", ProductID: "monthly", UserID: userID, PeriodStartedAt: getDay(0), ExpiresAt: getDay(30), ReportedAt: getDay(0),
	}, purchase)
}

func TestVerifyPurchaseAcceptsSandbox(t *testing.T) {
	_, err := verifyTransaction(t, newValidSigner(t), jwt.MapClaims{"environment": "Sandbox"})

	assert.NoError(t, err)
}

func TestVerifyPurchaseEndsAccessAtRevocation(t *testing.T) {
	purchase, err := verifyTransaction(t, newValidSigner(t), jwt.MapClaims{"revocationDate": getDay(3).UnixMilli()})

	require.NoError(t, err)
	assert.True(t, purchase.IsRevoked)
	assert.Equal(t, getDay(3), purchase.ExpiresAt)
}

func TestVerifyPurchaseRefusesInvalidClaims(t *testing.T) {
	for expectedCause, overrides := range map[string]jwt.MapClaims{
		"bundleId":                {"bundleId": "com.example.other"},
		"Xcode":                   {"environment": "Xcode"},
		"LocalTesting":            {"environment": "LocalTesting"},
		"not a subscription":      {"expiresDate": nil},
		"certificate has expired": {"signedDate": getDay(20 * 365).UnixMilli()},
	} {
		t.Run(expectedCause, func(t *testing.T) {
			_, err := verifyTransaction(t, newValidSigner(t), overrides)

			assertInvalidPurchase(t, err, expectedCause)
		})
	}
}

func TestVerifyPurchaseRefusesAnotherRoot(t *testing.T) {
	transaction := newValidSigner(t).SignTransaction(t, getDay(0), nil)

	_, err := newValidSigner(t).NewVerifier().VerifyPurchase(t.Context(), transaction)

	assertInvalidPurchase(t, err, "unknown authority")
}

func TestVerifyPurchaseRefusesChainWithoutOID(t *testing.T) {
	for oid, options := range map[string]appstoretest.ChainOptions{
		"1.2.840.113635.100.6.11.1": {OmitLeafOID: true},
		"1.2.840.113635.100.6.2.1":  {OmitIntermediateOID: true},
	} {
		_, err := verifyTransaction(t, appstoretest.NewSigner(t, options), nil)

		assertInvalidPurchase(t, err, oid)
	}
}

func TestVerifyPurchaseRefusesModifiedPayload(t *testing.T) {
	signer := newValidSigner(t)
	segments := strings.Split(signer.SignTransaction(t, getDay(0), nil), ".")
	segments[1] = strings.Split(signer.SignTransaction(t, getDay(365), nil), ".")[1]

	_, err := signer.NewVerifier().VerifyPurchase(t.Context(), strings.Join(segments, "."))

	assertInvalidPurchase(t, err, "verification error")
}

func TestVerifyNotificationExtendsAccessThroughGracePeriod(t *testing.T) {
	signer := newValidSigner(t)
	notification := signer.SignNotification(t, getDay(30), "DID_FAIL_TO_RENEW", map[string]string{
		"signedTransactionInfo": signer.SignTransaction(t, getDay(0), nil),
		"signedRenewalInfo":     signer.SignClaims(t, jwt.MapClaims{"signedDate": getDay(30).UnixMilli(), "gracePeriodExpiresDate": getDay(46).UnixMilli()}),
	})

	purchase, err := signer.NewVerifier().VerifyNotification(t.Context(), notification)

	require.NoError(t, err)
	assert.Equal(t, getDay(46), purchase.ExpiresAt)
}

func TestVerifyNotificationIgnoresNotificationWithoutTransaction(t *testing.T) {
	signer := newValidSigner(t)

	purchase, err := signer.NewVerifier().VerifyNotification(t.Context(), signer.SignNotification(t, getDay(0), "TEST", nil))

	require.NoError(t, err)
	assert.Nil(t, purchase)
}

func TestVerifyNotificationRefusesNestedTransactionOnAnotherRoot(t *testing.T) {
	signer := newValidSigner(t)
	notification := signer.SignNotification(t, getDay(0), "DID_RENEW", map[string]string{
		"signedTransactionInfo": newValidSigner(t).SignTransaction(t, getDay(0), nil),
	})

	_, err := signer.NewVerifier().VerifyNotification(t.Context(), notification)

	assertInvalidPurchase(t, err, "unknown authority")
}
