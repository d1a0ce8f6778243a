package standin

import (
	"context"
	"encoding/json"

	"hallway/backend/internal/appleid"
	"hallway/backend/internal/domain"
)

// Apple stands in for Sign in with Apple. It accepts the identity token {"subject", "email", "nonce"}.
type Apple struct{}

// VerifyIdentityToken implements account.AppleClient.
func (Apple) VerifyIdentityToken(_ context.Context, identityToken, nonce string) (appleid.Identity, error) {
	var claims struct {
		Subject string `json:"subject"`
		Email   string `json:"email"`
		Nonce   string `json:"nonce"`
	}
	if json.Unmarshal([]byte(identityToken), &claims) != nil || claims.Subject == "" || claims.Nonce != nonce {
		return appleid.Identity{}, domain.NewError(domain.CodeInvalidIdentityToken, "identityToken must be JSON with a subject and the nonce")
	}
	return appleid.Identity{Subject: claims.Subject, Email: claims.Email}, nil
}

// ExchangeCode implements account.AppleClient.
func (Apple) ExchangeCode(_ context.Context, authorizationCode string) (string, error) {
	return authorizationCode, nil
}

// RevokeToken implements account.AppleClient.
func (Apple) RevokeToken(context.Context, string) error {
	return nil
}
