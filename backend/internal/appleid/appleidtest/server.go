// Package appleidtest provides a loopback mock of Apple's sign-in endpoints, with generated keys.
package appleidtest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/appleid"
)

// The only authorization code that the mock accepts, and the refresh token that it issues for it.
const (
	AuthorizationCode = "authorization-code"
	RefreshToken      = "refresh-token"
)

const (
	bundleID = "com.example.hallway"
	teamID   = "TEAM"
	issuer   = "https://appleid.apple.com"
	keyID    = "identity-key"
)

// Server is the mock.
type Server struct {
	// IsDown makes every endpoint answer 503.
	IsDown atomic.Bool
	// IsRevoked is set once RefreshToken has been revoked.
	IsRevoked atomic.Bool

	config      appleid.Config
	identityKey *rsa.PrivateKey
}

// NewServer starts a mock that runs until the test ends.
func NewServer(t *testing.T, now func() time.Time) *Server {
	t.Helper()
	identityKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	clientKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	server := &Server{identityKey: identityKey}
	httpServer := httptest.NewServer(http.HandlerFunc(server.serveRequest))
	t.Cleanup(httpServer.Close)
	server.config = appleid.Config{BaseURL: httpServer.URL, BundleID: bundleID, TeamID: teamID, KeyID: "KEY", PrivateKey: clientKey, Now: now}
	return server
}

// NewClient returns the real client, connected to the mock.
func (s *Server) NewClient(t *testing.T) *appleid.Client {
	t.Helper()
	client, err := appleid.NewClient(t.Context(), s.config)
	require.NoError(t, err)
	return client
}

// SignIdentityToken returns a token for nonce that is valid unless overrides change its claims.
func (s *Server) SignIdentityToken(t *testing.T, nonce string, overrides jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{"iss": issuer, "aud": bundleID, "sub": "apple-subject", "nonce": nonce, "exp": s.config.Now().Add(time.Hour).Unix()}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = keyID
	signedToken, err := token.SignedString(s.identityKey)
	require.NoError(t, err)
	return signedToken
}

func (s *Server) serveRequest(writer http.ResponseWriter, request *http.Request) {
	switch path := request.URL.Path; {
	case s.IsDown.Load():
		writer.WriteHeader(http.StatusServiceUnavailable)
	case path == "/auth/keys":
		modulus := base64.RawURLEncoding.EncodeToString(s.identityKey.N.Bytes())
		_ = json.NewEncoder(writer).Encode(map[string]any{"keys": []map[string]string{
			{"kty": "RSA", "kid": keyID, "use": "sig", "alg": "RS256", "n": modulus, "e": "AQAB"},
		}})
	case !s.isClientAuthenticated(request):
		http.Error(writer, `{"error": "invalid_client"}`, http.StatusBadRequest)
	case path == "/auth/token" && request.FormValue("grant_type") == "authorization_code" && request.FormValue("code") == AuthorizationCode:
		_ = json.NewEncoder(writer).Encode(map[string]string{"refresh_token": RefreshToken})
	case path == "/auth/revoke" && request.FormValue("token") == RefreshToken:
		s.IsRevoked.Store(true)
	default:
		http.Error(writer, `{"error": "invalid_grant"}`, http.StatusBadRequest)
	}
}

func (s *Server) isClientAuthenticated(request *http.Request) bool {
	getKey := func(*jwt.Token) (any, error) { return &s.config.PrivateKey.PublicKey, nil }
	token, err := jwt.Parse(request.FormValue("client_secret"), getKey,
		jwt.WithIssuer(teamID), jwt.WithSubject(bundleID), jwt.WithAudience(issuer), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.config.Now))
	return err == nil && token.Header["kid"] == s.config.KeyID && request.FormValue("client_id") == bundleID
}
