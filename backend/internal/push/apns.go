package push

import (
	"context"
	"crypto/ecdsa"
	"fmt"
	"net/http"
	"net/url"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// providerTokenLifetime lies between the 20 minutes before which APNs refuses a new token and the
// 60 minutes after which it refuses the old one.
const providerTokenLifetime = 40 * time.Minute

// APNsConfig describes the gateway and the signing key.
type APNsConfig struct {
	BaseURL    string
	BundleID   string
	TeamID     string
	KeyID      string
	PrivateKey *ecdsa.PrivateKey
	// HTTPClient must negotiate HTTP/2, as the default transport does.
	HTTPClient *http.Client
	Now        func() time.Time
}

// APNs sends notifications to iOS devices and is safe for concurrent use.
type APNs struct {
	config APNsConfig

	mutex         sync.Mutex
	providerToken string
	issuedAt      time.Time
}

// NewAPNs returns a sender for config without connecting.
func NewAPNs(config APNsConfig) *APNs {
	return &APNs{config: config}
}

// Send delivers notification, or returns ErrTokenUnregistered if the app was uninstalled.
func (a *APNs) Send(ctx context.Context, notification Notification) error {
	payload, err := encodeWithinLimit(notification.Body, func(text string) any {
		return map[string]any{
			"aps": map[string]any{
				"alert":     map[string]string{"title": notification.Title, "body": text},
				"sound":     "default",
				"thread-id": notification.Data.HomeID,
			},
			// expo-notifications reads custom data only from this key.
			"body": notification.Data,
		}
	})
	if err != nil {
		return fmt.Errorf("encode APNs payload: %w", err)
	}
	providerToken, err := a.getProviderToken()
	if err != nil {
		return err
	}

	header := http.Header{}
	header.Set("Authorization", "bearer "+providerToken)
	header.Set("Apns-Topic", a.config.BundleID)
	header.Set("Apns-Push-Type", "alert")
	// A retry after a lost response replaces the first alert instead of adding one.
	header.Set("Apns-Collapse-Id", notification.Data.AnnouncementID.String())
	response, err := postJSON(ctx, a.config.HTTPClient, a.config.BaseURL+"/3/device/"+url.PathEscape(notification.Token), header, payload)
	if err != nil {
		return err
	}

	// 400 BadDeviceToken can mean a wrong gateway environment, so only 410 invalidates a token.
	switch response.StatusCode {
	case http.StatusOK:
		return nil
	case http.StatusGone:
		return ErrTokenUnregistered
	default:
		return fmt.Errorf("APNs answered status %d: %s", response.StatusCode, response.Body)
	}
}

func (a *APNs) getProviderToken() (string, error) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	now := a.config.Now()
	if now.Before(a.issuedAt.Add(providerTokenLifetime)) {
		return a.providerToken, nil
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{"iss": a.config.TeamID, "iat": now.Unix()})
	token.Header["kid"] = a.config.KeyID
	signedToken, err := token.SignedString(a.config.PrivateKey)
	if err != nil {
		return "", fmt.Errorf("sign APNs provider token: %w", err)
	}
	a.providerToken, a.issuedAt = signedToken, now
	return signedToken, nil
}
