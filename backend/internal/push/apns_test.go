package push_test

import (
	"context"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/push"
)

type apnsFixture struct {
	sender     *push.APNs
	gateway    *gatewayMock
	privateKey *ecdsa.PrivateKey
	now        time.Time
}

func newAPNsFixture(t *testing.T, statusCode int, responseBody string) *apnsFixture {
	t.Helper()
	privateKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	fixture := &apnsFixture{gateway: newGatewayMock(statusCode, responseBody), privateKey: privateKey, now: time.Unix(1_800_000_000, 0)}
	server := httptest.NewUnstartedServer(fixture.gateway)
	server.EnableHTTP2 = true
	server.StartTLS()
	t.Cleanup(server.Close)
	fixture.sender = push.NewAPNs(push.APNsConfig{
		BaseURL: server.URL, BundleID: "com.example.hallway", TeamID: "TEAM", KeyID: "KEY", PrivateKey: privateKey,
		HTTPClient: server.Client(), Now: func() time.Time { return fixture.now },
	})
	return fixture
}

func (f *apnsFixture) sendBody(t *testing.T, body string) recordedRequest {
	t.Helper()
	require.NoError(t, f.sender.Send(t.Context(), newNotification(body)))
	return <-f.gateway.requests
}

func TestAPNsSendsAlertWithCustomData(t *testing.T) {
	request := newAPNsFixture(t, http.StatusOK, "").sendBody(t, "Plumber at 9")

	assert.Equal(t, "HTTP/2.0 POST /3/device/a1b2", request.Proto+" "+request.Method+" "+request.URL.Path)
	assert.Equal(t, "com.example.hallway", request.Header.Get("Apns-Topic"))
	assert.Equal(t, announcementID, request.Header.Get("Apns-Collapse-Id"))
	assert.JSONEq(t, `{
		"aps": {"alert": {"title": "Ana in Flat 2", "body": "Plumber at 9"}, "sound": "default", "thread-id": "`+homeID+`"},
		"body": {"homeId": "`+homeID+`", "announcementId": "`+announcementID+`"}
	}`, string(request.payload))
}

func TestAPNsSignsProviderToken(t *testing.T) {
	fixture := newAPNsFixture(t, http.StatusOK, "")

	authorization := fixture.sendBody(t, "Hello").Header.Get("Authorization")

	getKey := func(*jwt.Token) (any, error) { return &fixture.privateKey.PublicKey, nil }
	token, err := jwt.Parse(strings.TrimPrefix(authorization, "bearer "), getKey, jwt.WithIssuer("TEAM"))
	require.NoError(t, err)
	assert.Equal(t, "KEY", token.Header["kid"])
}

func TestAPNsReusesProviderTokenForTwentyMinutes(t *testing.T) {
	fixture := newAPNsFixture(t, http.StatusOK, "")
	firstAuthorization := fixture.sendBody(t, "Hello").Header.Get("Authorization")

	fixture.now = fixture.now.Add(20 * time.Minute)

	assert.Equal(t, firstAuthorization, fixture.sendBody(t, "Hello").Header.Get("Authorization"))
}

func TestAPNsRenewsProviderTokenWithinOneHour(t *testing.T) {
	fixture := newAPNsFixture(t, http.StatusOK, "")
	firstAuthorization := fixture.sendBody(t, "Hello").Header.Get("Authorization")

	fixture.now = fixture.now.Add(59 * time.Minute)

	assert.NotEqual(t, firstAuthorization, fixture.sendBody(t, "Hello").Header.Get("Authorization"))
}

func TestAPNsReportsUnregisteredToken(t *testing.T) {
	fixture := newAPNsFixture(t, http.StatusGone, `{"reason": "Unregistered"}`)

	assert.ErrorIs(t, fixture.sender.Send(t.Context(), newNotification("Hello")), push.ErrTokenUnregistered)
}

func TestAPNsKeepsTokenOnOtherFailures(t *testing.T) {
	for statusCode, reason := range map[int]string{http.StatusBadRequest: "BadDeviceToken", http.StatusServiceUnavailable: "Shutdown"} {
		err := newAPNsFixture(t, statusCode, `{"reason": "`+reason+`"}`).sender.Send(t.Context(), newNotification("Hello"))

		require.ErrorContains(t, err, reason)
		assert.NotErrorIs(t, err, push.ErrTokenUnregistered)
	}
}

func TestAPNsTruncatesThousandEmojiToPayloadLimit(t *testing.T) {
	payload := newAPNsFixture(t, http.StatusOK, "").sendBody(t, strings.Repeat("🎉", 1000)).payload

	assert.LessOrEqual(t, len(payload), 4096)
	assert.Regexp(t, `"body":"(🎉){900,}…"`, string(payload))
}

func TestAPNsCountsEscapedCharactersTowardPayloadLimit(t *testing.T) {
	payload := newAPNsFixture(t, http.StatusOK, "").sendBody(t, strings.Repeat("<", 1000)).payload

	assert.LessOrEqual(t, len(payload), 4096)
}

func TestAPNsRequestErrorOmitsDeviceToken(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	notification := newNotification("Hello")

	err := newAPNsFixture(t, http.StatusOK, "").sender.Send(ctx, notification)

	require.ErrorIs(t, err, context.Canceled)
	assert.NotContains(t, err.Error(), notification.Token)
}
