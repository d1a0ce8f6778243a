// Package playstore reads and acknowledges subscriptions through the Google Play Developer API.
package playstore

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"hallway/backend/internal/domain"
	"hallway/backend/internal/outbound"
	"hallway/backend/internal/serviceaccount"
)

const publisherScope = "https://www.googleapis.com/auth/androidpublisher"

// Config describes the API endpoint and the app.
type Config struct {
	BaseURL     string
	PackageName string
	Key         serviceaccount.Key
	Now         func() time.Time
}

// Client calls the API for one app.
type Client struct {
	httpClient   *http.Client
	purchasesURL string
	now          func() time.Time
}

// NewClient returns a client for config without connecting.
func NewClient(config Config) *Client {
	return &Client{
		httpClient:   config.Key.NewClient(publisherScope),
		purchasesURL: config.BaseURL + "/androidpublisher/v3/applications/" + config.PackageName + "/purchases",
		now:          config.Now,
	}
}

// VerifyPurchase returns the current state of the subscription that purchaseToken identifies.
func (c *Client) VerifyPurchase(ctx context.Context, purchaseToken string) (domain.Purchase, error) {
	// Taken before the request, so that a slow response cannot supersede a later one.
	requestedAt := c.now()
	body, err := c.sendRequest(ctx, http.MethodGet, "/subscriptionsv2/tokens/"+url.PathEscape(purchaseToken), nil)
	if err != nil {
		return domain.Purchase{}, err
	}
	var state subscription
	if err := json.Unmarshal(body, &state); err != nil {
		return domain.Purchase{}, fmt.Errorf("decode Play subscription: %w", err)
	}
	return state.toPurchase(purchaseToken, requestedAt)
}

// AcknowledgePurchase confirms that access was granted. Play refunds a purchase that is not
// acknowledged within three days.
func (c *Client) AcknowledgePurchase(ctx context.Context, purchase domain.Purchase) error {
	path := "/subscriptions/" + url.PathEscape(purchase.ProductID) + "/tokens/" + url.PathEscape(purchase.SubscriptionID) + ":acknowledge"
	_, err := c.sendRequest(ctx, http.MethodPost, path, strings.NewReader("{}"))
	return err
}

func (c *Client) sendRequest(ctx context.Context, method, path string, requestBody io.Reader) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.purchasesURL+path, requestBody)
	if err != nil {
		return nil, fmt.Errorf("create Play request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := outbound.SendRequest(c.httpClient, request)
	if err != nil {
		return nil, newUnavailableError(err)
	}
	switch response.StatusCode {
	case http.StatusOK, http.StatusNoContent:
		return response.Body, nil
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return nil, domain.NewError(domain.CodeInvalidPurchase, "Google Play refused the purchase token with status %d", response.StatusCode)
	default:
		return nil, newUnavailableError(fmt.Errorf("status %d: %s", response.StatusCode, response.Body))
	}
}

func newUnavailableError(cause error) error {
	return domain.WrapUnavailable("Google Play cannot be reached", cause)
}
