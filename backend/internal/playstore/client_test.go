package playstore_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/domain"
	"hallway/backend/internal/playstore/playstoretest"
)

func getFixedTime() time.Time {
	return time.Date(2027, time.January, 10, 12, 0, 0, 0, time.UTC)
}

func newSubscription(state string) playstoretest.Subscription {
	return playstoretest.Subscription{State: state, ProductID: "monthly", ExpiresAt: getFixedTime().AddDate(0, 1, 0)}
}

func TestVerifyPurchaseReturnsSubscriptionState(t *testing.T) {
	server := playstoretest.NewServer(t, getFixedTime)
	userID := uuid.New()
	subscription := newSubscription("ACTIVE")
	subscription.AccountID, subscription.LinkedPurchaseToken = userID.String(), "previous-token"
	server.SetSubscription("token", subscription)

	purchase, err := server.Client.VerifyPurchase(t.Context(), "token")

	require.NoError(t, err)
	assert.Equal(t, domain.Purchase{
		SubscriptionID: "token", ReplacedSubscriptionID: "previous-token", ProductID: "monthly", UserID: userID,
		ExpiresAt: subscription.ExpiresAt, ReportedAt: getFixedTime(), NeedsAcknowledgement: true, NextProductID: new("monthly"),
	}, purchase)
}

func TestVerifyPurchaseGrantsAccessByState(t *testing.T) {
	server := playstoretest.NewServer(t, getFixedTime)

	for state, expectedAccess := range map[string]bool{
		"ACTIVE": true, "IN_GRACE_PERIOD": true, "CANCELED": true, "ON_HOLD": false, "PAUSED": false, "EXPIRED": false,
	} {
		server.SetSubscription("token", newSubscription(state))

		purchase, err := server.Client.VerifyPurchase(t.Context(), "token")

		require.NoError(t, err)
		assert.Equal(t, expectedAccess, purchase.ExpiresAt.After(getFixedTime()), "state %s", state)
	}
}

func TestVerifyPurchaseRefusesPendingPayment(t *testing.T) {
	server := playstoretest.NewServer(t, getFixedTime)
	server.SetSubscription("token", newSubscription("PENDING"))

	_, err := server.Client.VerifyPurchase(t.Context(), "token")

	assert.True(t, domain.HasCode(err, domain.CodeInvalidPurchase), "error: %v", err)
}

func TestVerifyPurchaseRefusesUnknownToken(t *testing.T) {
	_, err := playstoretest.NewServer(t, getFixedTime).Client.VerifyPurchase(t.Context(), "unknown")

	assert.True(t, domain.HasCode(err, domain.CodeInvalidPurchase), "error: %v", err)
}

func TestVerifyPurchaseEscapesToken(t *testing.T) {
	server := playstoretest.NewServer(t, getFixedTime)
	server.SetSubscription("token", newSubscription("ACTIVE"))

	_, err := server.Client.VerifyPurchase(t.Context(), "token?copy=2")

	assert.True(t, domain.HasCode(err, domain.CodeInvalidPurchase), "error: %v", err)
}

func TestVerifyPurchaseIsUnavailableOnServerError(t *testing.T) {
	server := playstoretest.NewServer(t, getFixedTime)
	server.IsDown.Store(true)

	_, err := server.Client.VerifyPurchase(t.Context(), "token")

	assert.True(t, domain.HasCode(err, domain.CodeUnavailable), "error: %v", err)
}

func TestAcknowledgePurchaseConfirmsToken(t *testing.T) {
	server := playstoretest.NewServer(t, getFixedTime)

	require.NoError(t, server.Client.AcknowledgePurchase(t.Context(), domain.Purchase{SubscriptionID: "token", ProductID: "monthly"}))

	assert.True(t, server.IsAcknowledged("token"))
}

func TestRequestErrorOmitsPurchaseToken(t *testing.T) {
	server := playstoretest.NewServer(t, getFixedTime)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := server.Client.VerifyPurchase(ctx, "a1b2")

	require.ErrorIs(t, err, context.Canceled)
	assert.NotContains(t, err.Error(), "a1b2")
}
