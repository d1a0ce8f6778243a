// Package appstore verifies signed App Store transactions and server notifications (version 2).
// Verification is local and calls no Apple endpoint.
package appstore

import (
	"context"
	"crypto/x509"
	"time"

	"github.com/google/uuid"

	"hallway/backend/internal/domain"
)

// Verifier accepts data that the App Store signed for one app.
type Verifier struct {
	bundleID string
	roots    *x509.CertPool
}

// NewVerifier returns a verifier that trusts only root, which is Apple Root CA G3 in production.
func NewVerifier(bundleID string, root *x509.Certificate) *Verifier {
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &Verifier{bundleID: bundleID, roots: roots}
}

// Dates in these payloads are epoch milliseconds, and zero when absent.
type transactionPayload struct {
	signedClaims
	BundleID              string `json:"bundleId"`
	Environment           string `json:"environment"`
	OriginalTransactionID string `json:"originalTransactionId"`
	ProductID             string `json:"productId"`
	AppAccountToken       string `json:"appAccountToken"`
	PurchaseDate          int64  `json:"purchaseDate"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
}

type renewalPayload struct {
	signedClaims
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
	// AutoRenewStatus is 1 if the subscription renews, and 0 otherwise.
	AutoRenewStatus    int    `json:"autoRenewStatus"`
	AutoRenewProductID string `json:"autoRenewProductId"`
}

type notificationPayload struct {
	signedClaims
	Data struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
		SignedRenewalInfo     string `json:"signedRenewalInfo"`
	} `json:"data"`
}

// VerifyPurchase returns the subscription state in a transaction that StoreKit gave the app.
func (v *Verifier) VerifyPurchase(_ context.Context, signedTransaction string) (domain.Purchase, error) {
	var transaction transactionPayload
	if err := v.decodeSigned(signedTransaction, &transaction); err != nil {
		return domain.Purchase{}, err
	}
	switch {
	case transaction.BundleID != v.bundleID:
		return domain.Purchase{}, domain.NewError(domain.CodeInvalidPurchase, "bundleId is %q, expected %q", transaction.BundleID, v.bundleID)
	// App Review buys in the sandbox against the production server.
	case transaction.Environment != "Production" && transaction.Environment != "Sandbox":
		return domain.Purchase{}, domain.NewError(domain.CodeInvalidPurchase, "environment %q is not accepted", transaction.Environment)
	case transaction.ExpiresDate == 0:
		return domain.Purchase{}, domain.NewError(domain.CodeInvalidPurchase, "product %q is not a subscription", transaction.ProductID)
	}

	// A purchase made outside the app, such as an offer code, names no account.
	userID, _ := uuid.Parse(transaction.AppAccountToken)
	purchase := domain.Purchase{
		SubscriptionID:  transaction.OriginalTransactionID,
		ProductID:       transaction.ProductID,
		UserID:          userID,
		PeriodStartedAt: time.UnixMilli(transaction.PurchaseDate).UTC(),
		ExpiresAt:       time.UnixMilli(transaction.ExpiresDate).UTC(),
		ReportedAt:      transaction.getSignedAt(),
	}
	if transaction.RevocationDate != 0 {
		purchase.IsRevoked = true
		purchase.ExpiresAt = time.UnixMilli(min(transaction.RevocationDate, transaction.ExpiresDate)).UTC()
	}
	return purchase, nil
}

// VerifyNotification returns the subscription state in a server notification, or nil if it has no
// transaction. The state follows from the signed data alone, so every notification type is handled.
func (v *Verifier) VerifyNotification(ctx context.Context, signedNotification string) (*domain.Purchase, error) {
	var notification notificationPayload
	if err := v.decodeSigned(signedNotification, &notification); err != nil {
		return nil, err
	}
	if notification.Data.SignedTransactionInfo == "" {
		return nil, nil
	}
	purchase, err := v.VerifyPurchase(ctx, notification.Data.SignedTransactionInfo)
	if err != nil {
		return nil, err
	}
	if notification.Data.SignedRenewalInfo == "" || purchase.IsRevoked {
		return &purchase, nil
	}

	var renewal renewalPayload
	if err := v.decodeSigned(notification.Data.SignedRenewalInfo, &renewal); err != nil {
		return nil, err
	}
	if graceEndsAt := time.UnixMilli(renewal.GracePeriodExpiresDate).UTC(); graceEndsAt.After(purchase.ExpiresAt) {
		purchase.ExpiresAt = graceEndsAt
	}
	purchase.NextProductID = new("")
	if renewal.AutoRenewStatus == 1 {
		purchase.NextProductID = &renewal.AutoRenewProductID
	}
	return &purchase, nil
}
