package playstore

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"hallway/backend/internal/domain"
)

// subscription is the part of SubscriptionPurchaseV2 that decides access.
type subscription struct {
	State                string     `json:"subscriptionState"`
	AcknowledgementState string     `json:"acknowledgementState"`
	LinkedPurchaseToken  string     `json:"linkedPurchaseToken"`
	LineItems            []lineItem `json:"lineItems"`
	AccountIdentifiers   struct {
		AccountID string `json:"obfuscatedExternalAccountId"`
	} `json:"externalAccountIdentifiers"`
}

type lineItem struct {
	ProductID  string    `json:"productId"`
	ExpiryTime time.Time `json:"expiryTime"`
}

func (s subscription) toPurchase(purchaseToken string, now time.Time) (domain.Purchase, error) {
	// An unpaid purchase must not be stored, since it would end the subscription that it replaces.
	isUnpaid := s.State == "SUBSCRIPTION_STATE_PENDING" || s.State == "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"
	if isUnpaid || len(s.LineItems) == 0 {
		return domain.Purchase{}, domain.NewError(domain.CodeInvalidPurchase, "the purchase has no paid item: subscriptionState is %s", s.State)
	}

	// During a deferred plan change, the future plan is a second item without an expiry.
	item := slices.MaxFunc(s.LineItems, func(left, right lineItem) int { return left.ExpiryTime.Compare(right.ExpiryTime) })
	// A purchase made outside the app, such as a resubscription in the Play Store, names no account.
	userID, _ := uuid.Parse(s.AccountIdentifiers.AccountID)
	purchase := domain.Purchase{
		SubscriptionID:         purchaseToken,
		ReplacedSubscriptionID: s.LinkedPurchaseToken,
		ProductID:              item.ProductID,
		UserID:                 userID,
		ExpiresAt:              item.ExpiryTime,
		ReportedAt:             now,
	}
	switch s.State {
	case "SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED":
		purchase.NeedsAcknowledgement = s.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING"
		purchase.NextProductID = &item.ProductID
		if s.State == "SUBSCRIPTION_STATE_CANCELED" {
			purchase.NextProductID = new("")
		}
	default:
		purchase.IsRevoked = true
		if purchase.ExpiresAt.After(now) {
			purchase.ExpiresAt = now
		}
	}
	return purchase, nil
}
