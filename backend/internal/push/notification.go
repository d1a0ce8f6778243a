// Package push sends notifications through APNs and FCM.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"sort"

	"github.com/google/uuid"

	"hallway/backend/internal/redact"
)

const (
	// maxPayloadBytes is the limit of both gateways.
	maxPayloadBytes  = 4096
	maxResponseBytes = 8192
)

// ErrTokenUnregistered reports that the device token will never be valid again.
var ErrTokenUnregistered = errors.New("the device token is unregistered")

// Notification is an alert for one device.
type Notification struct {
	Token string `json:"token"`
	Title string `json:"title"`
	Body  string `json:"body"`
	Data  Data   `json:"data"`
}

// Data tells the app what to open when the notification is tapped.
type Data struct {
	HomeID         uuid.UUID `json:"homeId"`
	AnnouncementID uuid.UUID `json:"announcementId"`
}

// encodeWithinLimit returns the JSON of buildPayload(text), with text shortened as little as
// maxPayloadBytes requires. It measures the encoded payload, since escaping expands the text.
func encodeWithinLimit(text string, buildPayload func(text string) any) ([]byte, error) {
	characters := []rune(text)
	encodeWithout := func(removedCount int) ([]byte, error) {
		if removedCount == 0 {
			return json.Marshal(buildPayload(text))
		}
		return json.Marshal(buildPayload(string(characters[:len(characters)-removedCount]) + "…"))
	}
	removedCount := sort.Search(len(characters), func(removedCount int) bool {
		payload, err := encodeWithout(removedCount)
		return err == nil && len(payload) <= maxPayloadBytes
	})
	return encodeWithout(removedCount)
}

type gatewayResponse struct {
	statusCode int
	body       []byte
}

func postJSON(ctx context.Context, client *http.Client, url string, header http.Header, payload []byte) (gatewayResponse, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, url, bytes.NewReader(payload))
	if err != nil {
		return gatewayResponse{}, fmt.Errorf("create push request: %w", err)
	}
	request.Header = header
	request.Header.Set("Content-Type", "application/json")
	response, err := client.Do(request)
	if err != nil {
		return gatewayResponse{}, fmt.Errorf("send push request: %w", redact.RemoveURL(err))
	}
	defer func() { _ = response.Body.Close() }()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return gatewayResponse{}, fmt.Errorf("read push response: %w", err)
	}
	return gatewayResponse{statusCode: response.StatusCode, body: body}, nil
}
