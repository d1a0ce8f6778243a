package announcement_test

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/announcement"
	"hallway/backend/internal/app"
	"hallway/backend/internal/database"
	"hallway/backend/internal/push"
)

const (
	waitTimeout  = 15 * time.Second
	pollInterval = 5 * time.Millisecond
)

// senderFunc is a push sender that a test scripts.
type senderFunc func(push.Notification) error

func (send senderFunc) Send(_ context.Context, notification push.Notification) error {
	return send(notification)
}

// newScriptedHousehold returns a household in which Cleo's phone is notified through send.
func newScriptedHousehold(t *testing.T, send senderFunc) *apitest.Household {
	t.Helper()
	h := apitest.NewHousehold(t, func(options *app.Options) {
		options.PushSenders = map[string]announcement.PushSender{"ios": send}
	})
	registerToken(h.Cleo, "cleo-phone", "ios")
	return h
}

// newFailingHousehold posts once, and returns after the first of failureCount failed attempts has started.
func newFailingHousehold(t *testing.T, failureCount int32) (h *apitest.Household, postID uuid.UUID, attemptCount *atomic.Int32) {
	t.Helper()
	attemptCount = &atomic.Int32{}
	h = newScriptedHousehold(t, func(push.Notification) error {
		if attemptCount.Add(1) <= failureCount {
			return errors.New("status 503")
		}
		return nil
	})
	postID = postAnnouncement(h)
	require.Eventually(t, func() bool { return attemptCount.Load() == 1 }, waitTimeout, pollInterval)
	return h, postID, attemptCount
}

func registerToken(user *apitest.User, token, platform string) {
	user.Put("/me/push-token", apitest.Object{"token": token, "platform": platform}).RequireSuccess()
}

func waitUntilOutboxIsEmpty(t *testing.T, h *apitest.Household) {
	t.Helper()
	require.Eventually(t, func() bool {
		var deliveryCount int64
		return h.App.DB.Model(&database.PushDelivery{}).Count(&deliveryCount).Error == nil && deliveryCount == 0
	}, waitTimeout, pollInterval)
}

func listNotifiedTokens(t *testing.T, h *apitest.Household) []string {
	t.Helper()
	waitUntilOutboxIsEmpty(t, h)
	var tokens []string
	for _, notification := range h.Pushes.ListNotifications() {
		tokens = append(tokens, notification.Token)
	}
	return tokens
}

func TestNotificationNamesAuthorHomeAndPost(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	registerToken(h.Cleo, "cleo-phone", "android")

	id := postAnnouncement(h)

	waitUntilOutboxIsEmpty(t, h)
	assert.JSONEq(t,
		fmt.Sprintf(`[{"token": "cleo-phone", "title": "Ben · Flat 2", "body": "Plumber at 9", "data": {"homeId": %q, "announcementId": %q}}]`, h.Home.ID, id),
		string(h.NewClient().Get("/dev/pushes").Body))
}

func TestPostNotifiesEveryDeviceOfTheOtherMembersOnly(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	registerToken(h.Ana, "ana-phone", "ios")
	registerToken(h.SignIn("Ana"), "ana-tablet", "android")
	registerToken(h.Ben, "author-phone", "ios")
	registerToken(h.SignIn("Dara"), "non-member-phone", "ios")

	postAnnouncement(h)

	assert.ElementsMatch(t, []string{"ana-phone", "ana-tablet"}, listNotifiedTokens(t, h))
}

func TestReplayedPostSendsNoSecondNotification(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	registerToken(h.Cleo, "cleo-phone", "ios")
	input := apitest.Object{"id": uuid.New(), "body": "Plumber at 9"}
	h.Ben.WithKey("post").Post(h.Home.Path("announcements"), input).RequireSuccess()
	waitUntilOutboxIsEmpty(t, h)

	h.Ben.WithKey("post").Post(h.Home.Path("announcements"), input).RequireSuccess()

	assert.Len(t, listNotifiedTokens(t, h), 1)
}

func TestSignOutEndsNotifications(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	registerToken(h.Cleo, "cleo-phone", "ios")
	h.Cleo.Post("/auth/sign-out", nil).RequireSuccess()

	postAnnouncement(h)

	assert.Empty(t, listNotifiedTokens(t, h))
}

func TestTokenMovesToTheLatestSessionOfItsDevice(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	registerToken(h.Cleo, "shared-phone", "ios")
	registerToken(h.SignIn("Dara"), "shared-phone", "ios")

	postAnnouncement(h)

	assert.Empty(t, listNotifiedTokens(t, h))
}

func TestPostSucceedsWhilePushIsOff(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t, func(options *app.Options) { options.PushSenders = nil })
	registerToken(h.Cleo, "cleo-phone", "ios")

	postAnnouncement(h)

	assert.Empty(t, listNotifiedTokens(t, h))
}

func TestResponseDoesNotWaitForGateway(t *testing.T) {
	t.Parallel()
	responded := make(chan struct{})
	h := newScriptedHousehold(t, func(push.Notification) error {
		<-responded
		return nil
	})

	postAnnouncement(h)
	close(responded)

	waitUntilOutboxIsEmpty(t, h)
}

func TestFailedSendIsNotRetriedBeforeItsDelay(t *testing.T) {
	t.Parallel()
	h, _, attemptCount := newFailingHousehold(t, 1)

	h.AdvanceTime(29 * time.Second)
	h.RunJobs()

	assert.EqualValues(t, 1, attemptCount.Load())
}

func TestFailedSendIsRetriedOnceAcrossReplicas(t *testing.T) {
	t.Parallel()
	h, _, attemptCount := newFailingHousehold(t, 1)
	replicas := []*apitest.Server{h.Server, h.StartReplica(), h.StartReplica()}

	h.AdvanceTime(30 * time.Second)
	var group sync.WaitGroup
	for _, replica := range replicas {
		group.Go(replica.RunJobs)
	}
	group.Wait()

	waitUntilOutboxIsEmpty(t, h)
	assert.EqualValues(t, 2, attemptCount.Load())
}

func TestDeliveryIsDroppedAfterEightAttempts(t *testing.T) {
	t.Parallel()
	h, _, attemptCount := newFailingHousehold(t, 100)

	for range 10 {
		h.AdvanceTime(2 * time.Hour)
		h.RunJobs()
	}

	waitUntilOutboxIsEmpty(t, h)
	assert.EqualValues(t, 8, attemptCount.Load())
}

func TestDeletedPostIsNotRetried(t *testing.T) {
	t.Parallel()
	h, postID, attemptCount := newFailingHousehold(t, 1)
	h.Ben.Delete(h.Home.Path("announcements", postID)).RequireSuccess()

	h.AdvanceTime(time.Minute)
	h.RunJobs()

	waitUntilOutboxIsEmpty(t, h)
	assert.EqualValues(t, 1, attemptCount.Load())
}

func TestUnregisteredTokenIsNotUsedAgain(t *testing.T) {
	t.Parallel()
	var attemptCount atomic.Int32
	h := newScriptedHousehold(t, func(push.Notification) error {
		attemptCount.Add(1)
		return push.ErrTokenUnregistered
	})
	postAnnouncement(h)
	waitUntilOutboxIsEmpty(t, h)

	postAnnouncement(h)

	waitUntilOutboxIsEmpty(t, h)
	assert.EqualValues(t, 1, attemptCount.Load())
}
