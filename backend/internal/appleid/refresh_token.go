package appleid

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"hallway/backend/internal/outbound"
)

const clientSecretLifetime = 5 * time.Minute

// ExchangeCode returns the refresh token for a single-use authorizationCode. The token serves
// only to revoke the authorization when the account is deleted.
func (c *Client) ExchangeCode(ctx context.Context, authorizationCode string) (string, error) {
	body, err := c.postForm(ctx, "/auth/token", url.Values{"grant_type": {"authorization_code"}, "code": {authorizationCode}})
	if err != nil {
		return "", err
	}
	var tokens struct {
		RefreshToken string `json:"refresh_token"`
	}
	if err := json.Unmarshal(body, &tokens); err != nil {
		return "", fmt.Errorf("decode Apple's token response: %w", err)
	}
	if tokens.RefreshToken == "" {
		return "", errors.New("the token response has no refresh_token")
	}
	return tokens.RefreshToken, nil
}

// RevokeToken ends the authorization that refreshToken belongs to.
func (c *Client) RevokeToken(ctx context.Context, refreshToken string) error {
	_, err := c.postForm(ctx, "/auth/revoke", url.Values{"token_type_hint": {"refresh_token"}, "token": {refreshToken}})
	return err
}

func (c *Client) postForm(ctx context.Context, path string, form url.Values) ([]byte, error) {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return nil, fmt.Errorf("sign client secret: %w", err)
	}
	form.Set("client_id", c.config.BundleID)
	form.Set("client_secret", clientSecret)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.config.BaseURL+path, strings.NewReader(form.Encode()))
	if err != nil {
		return nil, fmt.Errorf("create request for %s: %w", path, err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")

	response, err := outbound.SendRequest(c.httpClient, request)
	if err != nil {
		return nil, err
	}
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("%s answered status %d: %s", path, response.StatusCode, response.Body)
	}
	return response.Body, nil
}

func (c *Client) signClientSecret() (string, error) {
	now := c.config.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.TeamID, "sub": c.config.BundleID, "aud": issuer,
		"iat": now.Unix(), "exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.config.KeyID
	return token.SignedString(c.config.PrivateKey)
}
