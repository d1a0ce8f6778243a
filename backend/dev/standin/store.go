package standin

import (
	"cmp"
	"context"
	"encoding/json"
	"strings"
	"sync"
	"time"

	"hallway/backend/internal/domain"
)

// Store stands in for both app stores. It accepts the receipt {"productId", "transactionId"} as a
// subscription that starts when it is first seen and is never extended. Receipts with the same optional
// "subscriptionId" are plan changes of one subscription, and "isCancelled" reports a cancellation.
type Store struct {
	clock           *Clock
	startsByReceipt sync.Map
}

// NewStore returns a store that has sold nothing.
func NewStore(clock *Clock) *Store {
	return &Store{clock: clock}
}

// VerifyPurchase implements billing.AppStore and billing.PlayStore.
func (s *Store) VerifyPurchase(_ context.Context, receipt string) (domain.Purchase, error) {
	var transaction struct {
		ProductID      string `json:"productId"`
		TransactionID  string `json:"transactionId"`
		SubscriptionID string `json:"subscriptionId"`
		IsCancelled    bool   `json:"isCancelled"`
	}
	if json.Unmarshal([]byte(receipt), &transaction) != nil || transaction.TransactionID == "" {
		return domain.Purchase{}, domain.NewError(domain.CodeInvalidPurchase, "receipt must be JSON with productId and transactionId")
	}
	monthCount := 1
	if strings.HasSuffix(transaction.ProductID, ".annual") {
		monthCount = 12
	}
	nextProductID := transaction.ProductID
	if transaction.IsCancelled {
		nextProductID = ""
	}
	now := s.clock.Now()
	startedAt, _ := s.startsByReceipt.LoadOrStore(receipt, now)
	// As with a Play purchase token, the default id is the receipt, by which the subscription is read again.
	return domain.Purchase{
		SubscriptionID:  cmp.Or(transaction.SubscriptionID, receipt),
		PeriodStartedAt: startedAt.(time.Time),
		ProductID:       transaction.ProductID,
		ExpiresAt:       startedAt.(time.Time).AddDate(0, monthCount, 0),
		NextProductID:   &nextProductID,
		ReportedAt:      now,
	}, nil
}

// VerifyNotification implements billing.AppStore. The notification is a receipt.
func (s *Store) VerifyNotification(ctx context.Context, notification string) (*domain.Purchase, error) {
	purchase, err := s.VerifyPurchase(ctx, notification)
	return &purchase, err
}

// AcknowledgePurchase implements billing.PlayStore.
func (s *Store) AcknowledgePurchase(context.Context, domain.Purchase) error {
	return nil
}
