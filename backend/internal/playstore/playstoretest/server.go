// Package playstoretest provides a loopback mock of the Google Play Developer API.
package playstoretest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"hallway/backend/internal/playstore"
	"hallway/backend/internal/serviceaccount/serviceaccounttest"
)

const (
	packageName   = "com.example.hallway"
	purchasesPath = "/androidpublisher/v3/applications/" + packageName + "/purchases"
)

// Subscription is what the mock reports for one purchase token.
type Subscription struct {
	// State omits the prefix SUBSCRIPTION_STATE_.
	State               string
	ProductID           string
	ExpiresAt           time.Time
	AccountID           string
	LinkedPurchaseToken string
}

// Server is the mock.
type Server struct {
	// Client is the real client, connected to the mock.
	Client *playstore.Client
	// IsDown makes every endpoint answer 503.
	IsDown atomic.Bool
	// IsAcknowledgementDown makes only the acknowledge endpoint answer 503.
	IsAcknowledgementDown atomic.Bool

	subscriptions      sync.Map
	acknowledgedTokens sync.Map
}

// NewServer starts a mock that runs until the test ends.
func NewServer(t *testing.T, now func() time.Time) *Server {
	t.Helper()
	server := &Server{}
	router := http.NewServeMux()
	router.HandleFunc("GET "+purchasesPath+"/subscriptionsv2/tokens/{token}", server.serveSubscription)
	router.HandleFunc("POST "+purchasesPath+"/subscriptions/{productId}/tokens/{action}", server.serveAcknowledgement)
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		switch {
		case server.IsDown.Load():
			writer.WriteHeader(http.StatusServiceUnavailable)
		case request.Header.Get("Authorization") != "Bearer https://www.googleapis.com/auth/androidpublisher":
			writer.WriteHeader(http.StatusUnauthorized)
		default:
			router.ServeHTTP(writer, request)
		}
	}))
	t.Cleanup(httpServer.Close)
	server.Client = playstore.NewClient(playstore.Config{BaseURL: httpServer.URL, PackageName: packageName, Key: serviceaccounttest.NewKey(t), Now: now})
	return server
}

// SetSubscription sets what the mock reports for purchaseToken.
func (s *Server) SetSubscription(purchaseToken string, subscription Subscription) {
	s.subscriptions.Store(purchaseToken, subscription)
}

// IsAcknowledged reports whether purchaseToken was acknowledged.
func (s *Server) IsAcknowledged(purchaseToken string) bool {
	_, isAcknowledged := s.acknowledgedTokens.Load(purchaseToken)
	return isAcknowledged
}

func (s *Server) serveSubscription(writer http.ResponseWriter, request *http.Request) {
	stored, _ := s.subscriptions.Load(request.PathValue("token"))
	subscription, exists := stored.(Subscription)
	if !exists {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	acknowledgementState := "ACKNOWLEDGEMENT_STATE_PENDING"
	if s.IsAcknowledged(request.PathValue("token")) {
		acknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
	}
	_ = json.NewEncoder(writer).Encode(map[string]any{
		"subscriptionState":          "SUBSCRIPTION_STATE_" + subscription.State,
		"acknowledgementState":       acknowledgementState,
		"linkedPurchaseToken":        subscription.LinkedPurchaseToken,
		"externalAccountIdentifiers": map[string]string{"obfuscatedExternalAccountId": subscription.AccountID},
		"lineItems":                  []map[string]any{{"productId": subscription.ProductID, "expiryTime": subscription.ExpiresAt}},
	})
}

func (s *Server) serveAcknowledgement(writer http.ResponseWriter, request *http.Request) {
	purchaseToken, isAcknowledgement := strings.CutSuffix(request.PathValue("action"), ":acknowledge")
	switch {
	case !isAcknowledgement:
		writer.WriteHeader(http.StatusNotFound)
	case s.IsAcknowledgementDown.Load():
		writer.WriteHeader(http.StatusServiceUnavailable)
	default:
		s.acknowledgedTokens.Store(purchaseToken, true)
	}
}
