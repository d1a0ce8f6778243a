// Package serviceaccounttest provides a generated service account and a loopback token endpoint.
package serviceaccounttest

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/serviceaccount"
)

// NewKey returns a key of the project "hallway-test". Its token endpoint checks the signed
// assertion and issues the requested scope as the access token.
func NewKey(t *testing.T) serviceaccount.Key {
	t.Helper()
	privateKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	encodedKey, err := x509.MarshalPKCS8PrivateKey(privateKey)
	require.NoError(t, err)

	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		claims := jwt.MapClaims{}
		getKey := func(*jwt.Token) (any, error) { return &privateKey.PublicKey, nil }
		if _, err := jwt.ParseWithClaims(request.FormValue("assertion"), claims, getKey); err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		_ = json.NewEncoder(writer).Encode(map[string]any{"access_token": claims["scope"], "token_type": "Bearer", "expires_in": 3600})
	}))
	t.Cleanup(server.Close)

	return serviceaccount.Key{
		ProjectID:   "hallway-test",
		ClientEmail: "server@example.com",
		PrivateKey:  string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey})),
		TokenURL:    server.URL,
	}
}
