package apitest

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"hallway/backend/api"
	"hallway/backend/internal/app"
	"hallway/backend/internal/appleid/appleidtest"
)

// AppleServer is a server whose real Sign in with Apple adapter talks to a loopback mock.
type AppleServer struct {
	*Server
	Apple *appleidtest.Server
}

// NewAppleServer starts the server and the mock.
func NewAppleServer(t *testing.T) *AppleServer {
	t.Helper()
	apple := appleidtest.NewServer(t, time.Now)
	return &AppleServer{Apple: apple, Server: NewServer(t, func(options *app.Options) { options.Apple = apple.NewClient(t) })}
}

// NewAppleInput returns a body for POST /auth/apple with a fresh nonce; claims override those of a valid token.
func (s *AppleServer) NewAppleInput(claims jwt.MapClaims) Object {
	s.t.Helper()
	nonce := Decode[api.AppleNonce](s.NewClient().Post("/auth/apple/nonce", nil)).Nonce
	return Object{"identityToken": s.Apple.SignIdentityToken(s.t, nonce, claims), "nonce": nonce, "authorizationCode": appleidtest.AuthorizationCode}
}

// SignInWithApple opens a session with a token that has the claims.
func (s *AppleServer) SignInWithApple(claims jwt.MapClaims) *User {
	s.t.Helper()
	return s.NewUser(Decode[api.Session](s.NewClient().Post("/auth/apple", s.NewAppleInput(claims))))
}
