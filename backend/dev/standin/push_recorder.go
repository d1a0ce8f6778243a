package standin

import (
	"context"
	"sync"

	"hallway/backend/internal/push"
)

// PushRecorder records notifications instead of sending them. Its zero value is empty.
type PushRecorder struct {
	mutex         sync.Mutex
	notifications []push.Notification
}

// Send implements announcement.PushSender.
func (p *PushRecorder) Send(_ context.Context, notification push.Notification) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.notifications = append(p.notifications, notification)
	return nil
}

// ListNotifications returns the recorded notifications, oldest first.
func (p *PushRecorder) ListNotifications() []push.Notification {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return append([]push.Notification{}, p.notifications...)
}
