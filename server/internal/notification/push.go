package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

const (
	// pushMessage replaces the body, which must not reach a gateway or a lock screen.
	pushMessage = "Open Tercet to see it."
	maxPushAge  = 24 * time.Hour
)

// ErrUnregistered reports a device token that will never work again.
var ErrUnregistered = errors.New("the device token is unregistered")

// Push is one notification for one device.
type Push struct {
	api.DeviceToken
	Title   string            `json:"title"`
	Message string            `json:"message"`
	Data    map[string]string `json:"data"`
}

// PushSender delivers pushes. Its errors must hold no device token.
type PushSender interface {
	SendPush(ctx context.Context, push Push) error
}

// SaveDeviceToken sends owner's pushes to device until the current session ends.
func SaveDeviceToken(ctx context.Context, store *record.Store, owner member.Member, device api.DeviceToken) error {
	return store.UpsertDeviceToken(ctx, db.UpsertDeviceTokenParams{
		Token: device.Token, AuthSessionID: owner.AuthSessionID, Platform: string(device.Platform),
	})
}

// Pusher is the job that pushes notifications.
type Pusher struct {
	Store *record.Store
	// Sender is nil on a server that sends no pushes.
	Sender PushSender
}

// ListPendingIDs returns the recent notifications that have not been pushed.
func (p Pusher) ListPendingIDs(ctx context.Context) ([]string, error) {
	ids, err := p.Store.ListPendingPushIDs(ctx, p.Store.Now().Add(-maxPushAge))
	return uuid.UUIDs(ids).Strings(), err
}

// SendPushes pushes a pending notification to its member's devices, unless its kind is muted. After
// a failure it stays pending only if no device got it, so that no device gets it twice.
func (p Pusher) SendPushes(ctx context.Context, id string) error {
	notificationID, err := uuid.Parse(id)
	if err != nil {
		return err
	}
	if p.Sender == nil {
		return p.Store.CompletePush(ctx, notificationID)
	}
	rows, err := p.Store.ListPendingPushes(ctx, notificationID)
	if err != nil {
		return fmt.Errorf("list pushes of notification %s: %w", id, err)
	}
	var (
		isDelivered bool
		sendErr     error
	)
	for _, row := range rows {
		err := p.Sender.SendPush(ctx, toPush(row))
		isDelivered = isDelivered || err == nil
		if errors.Is(err, ErrUnregistered) {
			err = p.Store.DeleteDeviceToken(ctx, row.Token)
		}
		sendErr = errors.Join(sendErr, err)
	}
	if sendErr != nil && !isDelivered {
		return sendErr
	}
	return errors.Join(sendErr, p.Store.CompletePush(ctx, notificationID))
}

func toPush(row db.ListPendingPushesRow) Push {
	return Push{
		DeviceToken: api.DeviceToken{Token: row.Token, Platform: api.DevicePlatform(row.Platform)},
		Title:       row.Notification.Title,
		Message:     pushMessage,
		Data: map[string]string{
			"notificationId": row.Notification.ID.String(),
			"targetType":     row.Notification.TargetType,
			"targetId":       row.Notification.TargetID,
		},
	}
}
