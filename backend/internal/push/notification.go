// Package push sends notifications through APNs and FCM.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"sort"

	"github.com/google/uuid"

	"hallway/backend/internal/outbound"
)

// maxPayloadBytes is the limit of both gateways.
const maxPayloadBytes = 4096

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

func postJSON(ctx context.Context, client *http.Client, url string, header http.Header, payload []byte) (outbound.Response, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, url, bytes.NewReader(payload))
	if err != nil {
		return outbound.Response{}, fmt.Errorf("create push request: %w", err)
	}
	request.Header = header
	request.Header.Set("Content-Type", "application/json")
	return outbound.SendRequest(client, request)
}
