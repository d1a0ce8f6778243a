package push_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/push"
	"hallway/backend/internal/serviceaccount/serviceaccounttest"
)

func sendThroughFCM(t *testing.T, gateway *gatewayMock, body string) error {
	t.Helper()
	server := httptest.NewServer(gateway)
	t.Cleanup(server.Close)
	return push.NewFCM(server.URL, serviceaccounttest.NewKey(t)).Send(t.Context(), newNotification(body))
}

func formatFCMError(errorCode string) string {
	return `{"error": {"details": [{"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": "` + errorCode + `"}]}}`
}

func TestFCMSendsNotificationAndStringData(t *testing.T) {
	gateway := newGatewayMock(http.StatusOK, "{}")

	require.NoError(t, sendThroughFCM(t, gateway, "Plumber at 9"))

	request := <-gateway.requests
	assert.Equal(t, "/v1/projects/hallway-test/messages:send", request.URL.Path)
	assert.Equal(t, "Bearer https://www.googleapis.com/auth/firebase.messaging", request.Header.Get("Authorization"))
	assert.JSONEq(t, `{"message": {
		"token": "a1b2",
		"notification": {"title": "Ana in Flat 2", "body": "Plumber at 9"},
		"data": {
			"title": "Ana in Flat 2", "message": "Plumber at 9", "channelId": "announcements", "tag": "`+announcementID+`",
			"body": "{\"homeId\":\"`+homeID+`\",\"announcementId\":\"`+announcementID+`\"}"
		},
		"android": {"priority": "HIGH", "notification": {"channel_id": "announcements", "tag": "`+announcementID+`"}}
	}}`, string(request.payload))
}

func TestFCMReportsUnregisteredToken(t *testing.T) {
	gateway := newGatewayMock(http.StatusNotFound, formatFCMError("UNREGISTERED"))

	assert.ErrorIs(t, sendThroughFCM(t, gateway, "Hello"), push.ErrTokenUnregistered)
}

func TestFCMKeepsTokenOnOtherFailures(t *testing.T) {
	for statusCode, errorCode := range map[int]string{http.StatusBadRequest: "INVALID_ARGUMENT", http.StatusServiceUnavailable: "UNAVAILABLE"} {
		err := sendThroughFCM(t, newGatewayMock(statusCode, formatFCMError(errorCode)), "Hello")

		require.ErrorContains(t, err, errorCode)
		assert.NotErrorIs(t, err, push.ErrTokenUnregistered)
	}
}

func TestFCMTruncatesThousandEmojiToPayloadLimit(t *testing.T) {
	gateway := newGatewayMock(http.StatusOK, "{}")

	require.NoError(t, sendThroughFCM(t, gateway, strings.Repeat("🎉", 1000)))

	payload := (<-gateway.requests).payload
	assert.LessOrEqual(t, len(payload), 4096)
	assert.Regexp(t, `"message":"(🎉){400,}…"`, string(payload))
}
