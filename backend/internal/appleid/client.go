// Package appleid implements the server side of Sign in with Apple.
package appleid

import (
	"context"
	"crypto/ecdsa"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/MicahParks/keyfunc/v3"
	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/time/rate"

	"hallway/backend/internal/domain"
)

const (
	issuer = "https://appleid.apple.com"
	// requestTimeout lets a key refresh and a code exchange fit in the app's 15 s timeout.
	requestTimeout = 5 * time.Second
	// minKeyRefreshInterval limits the refreshes that tokens with unknown key ids can cause.
	minKeyRefreshInterval = 10 * time.Second
)

// Config describes Apple's endpoint, the app and its Sign in with Apple key.
type Config struct {
	BaseURL    string
	BundleID   string
	TeamID     string
	KeyID      string
	PrivateKey *ecdsa.PrivateKey
	Now        func() time.Time
}

// Identity is the user that an identity token describes.
type Identity struct {
	Subject string
	// Email is empty if Apple has not verified it, or if it is a private relay address: the user
	// cannot be expected to know that one, and may add their own instead.
	Email string
}

// Client verifies identity tokens, and obtains and revokes refresh tokens.
type Client struct {
	config     Config
	keys       keyfunc.Keyfunc
	httpClient *http.Client
}

// NewClient loads Apple's public keys and refreshes them until ctx ends. It succeeds while Apple
// is unreachable; a later sign-in then loads the keys.
func NewClient(ctx context.Context, config Config) (*Client, error) {
	keys, err := keyfunc.NewDefaultOverrideCtx(ctx, []string{config.BaseURL + "/auth/keys"}, keyfunc.Override{
		HTTPTimeout:       requestTimeout,
		RateLimitWaitMax:  requestTimeout,
		RefreshUnknownKID: rate.NewLimiter(rate.Every(minKeyRefreshInterval), 1),
	})
	if err != nil {
		return nil, fmt.Errorf("create Apple key set: %w", err)
	}
	return &Client{config: config, keys: keys, httpClient: &http.Client{Timeout: requestTimeout}}, nil
}

type identityClaims struct {
	jwt.RegisteredClaims
	Nonce          string `json:"nonce"`
	Email          string `json:"email"`
	EmailVerified  any    `json:"email_verified"`
	IsPrivateEmail any    `json:"is_private_email"`
}

// isTrue reads a claim that Apple sends as a boolean or as a string.
func isTrue(claim any) bool {
	return claim == true || claim == "true"
}

// VerifyIdentityToken checks the signature, issuer, audience, expiry and nonce of identityToken.
func (c *Client) VerifyIdentityToken(ctx context.Context, identityToken, nonce string) (Identity, error) {
	var claims identityClaims
	_, err := jwt.ParseWithClaims(identityToken, &claims, c.keys.KeyfuncCtx(ctx),
		jwt.WithValidMethods([]string{jwt.SigningMethodRS256.Alg()}),
		jwt.WithIssuer(issuer),
		jwt.WithAudience(c.config.BundleID),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(c.config.Now),
	)
	switch {
	case errors.Is(err, keyfunc.ErrKeyfunc) && !c.hasKeys(ctx):
		return Identity{}, domain.NewError(domain.CodeUnavailable, "Apple's public keys cannot be loaded")
	case err != nil:
		return Identity{}, domain.NewError(domain.CodeInvalidIdentityToken, "identityToken is invalid: %v", err)
	case claims.Nonce != nonce:
		return Identity{}, domain.NewError(domain.CodeInvalidIdentityToken, "identityToken has a different nonce")
	case claims.Subject == "":
		return Identity{}, domain.NewError(domain.CodeInvalidIdentityToken, "identityToken has no subject")
	}

	identity := Identity{Subject: claims.Subject}
	if isTrue(claims.EmailVerified) && !isTrue(claims.IsPrivateEmail) {
		identity.Email = claims.Email
	}
	return identity, nil
}

func (c *Client) hasKeys(ctx context.Context) bool {
	keys, err := c.keys.Storage().KeyReadAll(ctx)
	return err == nil && len(keys) > 0
}
