package appleid_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/appleid"
	"hallway/backend/internal/appleid/appleidtest"
	"hallway/backend/internal/domain"
)

func getFixedTime() time.Time {
	return time.Unix(1_800_000_000, 0)
}

func TestVerifyIdentityTokenReturnsOnlyVerifiedEmail(t *testing.T) {
	server := appleidtest.NewServer(t, getFixedTime)
	client := server.NewClient(t)

	for emailVerified, expectedEmail := range map[any]string{true: "ana@example.com", "true": "ana@example.com", false: "", "false": "", nil: ""} {
		token := server.SignIdentityToken(t, "nonce", jwt.MapClaims{"email": "ana@example.com", "email_verified": emailVerified})

		identity, err := client.VerifyIdentityToken(t.Context(), token, "nonce")

		require.NoError(t, err)
		assert.Equal(t, appleid.Identity{Subject: "apple-subject", Email: expectedEmail}, identity, "email_verified %#v", emailVerified)
	}
}

func TestVerifyIdentityTokenOmitsPrivateRelayAddress(t *testing.T) {
	server := appleidtest.NewServer(t, getFixedTime)
	token := server.SignIdentityToken(t, "nonce", jwt.MapClaims{"email": "x7@privaterelay.appleid.com", "email_verified": true, "is_private_email": "true"})

	identity, err := server.NewClient(t).VerifyIdentityToken(t.Context(), token, "nonce")

	require.NoError(t, err)
	assert.Empty(t, identity.Email)
}

func TestVerifyIdentityTokenRefusesInvalidClaims(t *testing.T) {
	server := appleidtest.NewServer(t, getFixedTime)
	client := server.NewClient(t)

	for name, overrides := range map[string]jwt.MapClaims{
		"wrong audience":  {"aud": "com.example.other"},
		"wrong issuer":    {"iss": "https://example.com"},
		"wrong nonce":     {"nonce": "other"},
		"expired":         {"exp": getFixedTime().Unix()},
		"missing expiry":  {"exp": nil},
		"missing subject": {"sub": ""},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := client.VerifyIdentityToken(t.Context(), server.SignIdentityToken(t, "nonce", overrides), "nonce")

			assert.True(t, domain.HasCode(err, domain.CodeInvalidIdentityToken), "error: %v", err)
		})
	}
}

func TestVerifyIdentityTokenRefusesAnotherSigningKey(t *testing.T) {
	client := appleidtest.NewServer(t, getFixedTime).NewClient(t)
	token := appleidtest.NewServer(t, getFixedTime).SignIdentityToken(t, "nonce", nil)

	_, err := client.VerifyIdentityToken(t.Context(), token, "nonce")

	assert.True(t, domain.HasCode(err, domain.CodeInvalidIdentityToken), "error: %v", err)
}

func TestVerifyIdentityTokenIsUnavailableWithoutKeys(t *testing.T) {
	server := appleidtest.NewServer(t, getFixedTime)
	server.IsDown.Store(true)
	client := server.NewClient(t)

	_, err := client.VerifyIdentityToken(t.Context(), server.SignIdentityToken(t, "nonce", nil), "nonce")

	assert.True(t, domain.HasCode(err, domain.CodeUnavailable), "error: %v", err)
}

func TestVerifyIdentityTokenLoadsKeysAfterOutageAtStartUp(t *testing.T) {
	server := appleidtest.NewServer(t, getFixedTime)
	server.IsDown.Store(true)
	client := server.NewClient(t)
	server.IsDown.Store(false)

	_, err := client.VerifyIdentityToken(t.Context(), server.SignIdentityToken(t, "nonce", nil), "nonce")

	assert.NoError(t, err)
}

func TestExchangeCodeReturnsRefreshToken(t *testing.T) {
	client := appleidtest.NewServer(t, getFixedTime).NewClient(t)

	refreshToken, err := client.ExchangeCode(t.Context(), appleidtest.AuthorizationCode)

	require.NoError(t, err)
	assert.Equal(t, appleidtest.RefreshToken, refreshToken)
}

func TestExchangeCodeReportsRefusal(t *testing.T) {
	client := appleidtest.NewServer(t, getFixedTime).NewClient(t)

	_, err := client.ExchangeCode(t.Context(), "used-code")

	assert.ErrorContains(t, err, "invalid_grant")
}

func TestRevokeTokenEndsAuthorization(t *testing.T) {
	server := appleidtest.NewServer(t, getFixedTime)

	require.NoError(t, server.NewClient(t).RevokeToken(t.Context(), appleidtest.RefreshToken))

	assert.True(t, server.IsRevoked.Load())
}
