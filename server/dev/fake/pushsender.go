package fake

import (
	"context"
	"slices"
	"sync"

	"tercet/internal/notification"
)

// PushSender records the pushes that it is given.
type PushSender struct {
	// Err, while it is set, fails every push.
	Err error

	mutex  sync.Mutex
	pushes []notification.Push
}

// SendPush implements notification.PushSender.
func (s *PushSender) SendPush(_ context.Context, push notification.Push) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.Err == nil {
		s.pushes = append(s.pushes, push)
	}
	return s.Err
}

// ListPushes returns the pushes to deviceToken, oldest first.
func (s *PushSender) ListPushes(deviceToken string) []notification.Push {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(append([]notification.Push{}, s.pushes...), func(push notification.Push) bool { return push.Token != deviceToken })
}
