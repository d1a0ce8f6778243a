package push

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"hallway/backend/internal/serviceaccount"
)

const (
	fcmScope = "https://www.googleapis.com/auth/firebase.messaging"
	// androidChannelID is the notification channel that the app creates.
	androidChannelID = "announcements"
)

// FCM sends notifications to Android devices through the HTTP v1 API.
type FCM struct {
	client  *http.Client
	sendURL string
}

// NewFCM returns a sender for the project of key without connecting.
func NewFCM(baseURL string, key serviceaccount.Key) *FCM {
	return &FCM{client: key.NewClient(fcmScope), sendURL: baseURL + "/v1/projects/" + key.ProjectID + "/messages:send"}
}

// Send delivers notification, or returns ErrTokenUnregistered if the app was uninstalled.
func (f *FCM) Send(ctx context.Context, notification Notification) error {
	payload, err := encodeFCMMessage(notification)
	if err != nil {
		return fmt.Errorf("encode FCM message: %w", err)
	}
	response, err := postJSON(ctx, f.client, f.sendURL, http.Header{}, payload)
	switch {
	case err != nil:
		return err
	case response.StatusCode == http.StatusOK:
		return nil
	case isUnregisteredError(response.Body):
		return ErrTokenUnregistered
	default:
		return fmt.Errorf("FCM answered status %d: %s", response.StatusCode, response.Body)
	}
}

// encodeFCMMessage includes the text twice: Android shows "notification" while the app is in the
// background, and expo-notifications reads "data", whose values must be strings.
func encodeFCMMessage(notification Notification) ([]byte, error) {
	customData, err := json.Marshal(notification.Data)
	if err != nil {
		return nil, err
	}
	// A retry after a lost response replaces the alert that has the same tag.
	tag := notification.Data.AnnouncementID.String()
	return encodeWithinLimit(notification.Body, func(text string) any {
		return map[string]any{"message": map[string]any{
			"token":        notification.Token,
			"notification": map[string]string{"title": notification.Title, "body": text},
			"data": map[string]string{
				"title": notification.Title, "message": text, "body": string(customData), "channelId": androidChannelID, "tag": tag,
			},
			"android": map[string]any{
				"priority":     "HIGH",
				"notification": map[string]string{"channel_id": androidChannelID, "tag": tag},
			},
		}}
	})
}

func isUnregisteredError(body []byte) bool {
	var failure struct {
		Error struct {
			Details []struct {
				ErrorCode string `json:"errorCode"`
			} `json:"details"`
		} `json:"error"`
	}
	if json.Unmarshal(body, &failure) != nil {
		return false
	}
	for _, detail := range failure.Error.Details {
		if detail.ErrorCode == "UNREGISTERED" {
			return true
		}
	}
	return false
}
