// Package serviceaccount authenticates HTTP requests to Google APIs with a service account key.
package serviceaccount

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
	oauth2jwt "golang.org/x/oauth2/jwt"
)

const requestTimeout = 6 * time.Second

// Key is the content of a service account's JSON key file.
type Key struct {
	ProjectID    string `json:"project_id"`
	ClientEmail  string `json:"client_email"`
	PrivateKeyID string `json:"private_key_id"`
	PrivateKey   string `json:"private_key"`
	TokenURL     string `json:"token_uri"`
}

// ParseKey reads and validates a JSON key file.
func ParseKey(content []byte) (Key, error) {
	var key Key
	if err := json.Unmarshal(content, &key); err != nil {
		return Key{}, fmt.Errorf("parse service account key: %w", err)
	}
	if key.ProjectID == "" || key.ClientEmail == "" || key.TokenURL == "" {
		return Key{}, errors.New("service account key needs project_id, client_email and token_uri")
	}
	if _, err := jwt.ParseRSAPrivateKeyFromPEM([]byte(key.PrivateKey)); err != nil {
		return Key{}, fmt.Errorf("parse private_key of service account key: %w", err)
	}
	return key, nil
}

// NewClient returns a client that obtains, caches and sends access tokens for scope.
func (k Key) NewClient(scope string) *http.Client {
	config := oauth2jwt.Config{
		Email:        k.ClientEmail,
		PrivateKey:   []byte(k.PrivateKey),
		PrivateKeyID: k.PrivateKeyID,
		TokenURL:     k.TokenURL,
		Scopes:       []string{scope},
	}
	// Token requests ignore the context of the API request, so they need a timeout of their own.
	tokenContext := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	return &http.Client{Transport: &oauth2.Transport{Source: config.TokenSource(tokenContext)}, Timeout: requestTimeout}
}
