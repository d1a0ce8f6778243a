package push_test

import (
	"io"
	"net/http"

	"github.com/google/uuid"

	"hallway/backend/internal/push"
)

const (
	homeID         = "11111111-1111-4111-8111-111111111111"
	announcementID = "22222222-2222-4222-8222-222222222222"
)

func newNotification(body string) push.Notification {
	return push.Notification{
		Token: "a1b2", Title: "Ana in Flat 2", Body: body,
		Data: push.Data{HomeID: uuid.MustParse(homeID), AnnouncementID: uuid.MustParse(announcementID)},
	}
}

type recordedRequest struct {
	*http.Request
	payload []byte
}

// gatewayMock records requests and gives each the same response.
type gatewayMock struct {
	statusCode   int
	responseBody string
	requests     chan recordedRequest
}

func newGatewayMock(statusCode int, responseBody string) *gatewayMock {
	return &gatewayMock{statusCode: statusCode, responseBody: responseBody, requests: make(chan recordedRequest, 2)}
}

func (g *gatewayMock) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	payload, _ := io.ReadAll(request.Body)
	g.requests <- recordedRequest{Request: request, payload: payload}
	writer.WriteHeader(g.statusCode)
	_, _ = io.WriteString(writer, g.responseBody)
}
