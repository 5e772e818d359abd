package notification_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/dev/fake"
	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/notification"
)

const deviceToken = "device-token"

func registerDevice(owner *apitest.Member) {
	owner.Send(http.MethodPut, "/device-token", api.DeviceToken{Token: deviceToken, Platform: api.DevicePlatformIos}).RequireStatus(http.StatusNoContent)
}

func setUpDevice(t *testing.T) (*apitest.Server, *apitest.Member) {
	t.Helper()
	server := apitest.NewServer(t)
	owner := server.CreateMember()
	registerDevice(owner)
	return server, owner
}

// createRecordNotifications saves workouts that set count personal records for owner.
func createRecordNotifications(owner *apitest.Member, count int) {
	for index := range count + 1 {
		owner.SaveWorkout(apitest.NewWorkoutInput(fmt.Sprintf("2026-10-26T0%d:00:00Z", index), apitest.NewSet("bench-press", 60, 5+index)))
	}
}

func sendPendingPushes(server *apitest.Server) []notification.Push {
	server.RunPendingJobs()
	return server.PushSender.ListPushes(deviceToken)
}

func markRead(owner *apitest.Member, ids *[]uuid.UUID) (unreadCount int) {
	return apitest.Decode[api.UnreadCount](owner.Send(http.MethodPost, "/notifications/read", api.NotificationSelection{Ids: ids})).UnreadCount
}

func TestMarkingReadLowersTheUnreadCount(t *testing.T) {
	t.Parallel()
	_, owner := setUpDevice(t)
	createRecordNotifications(owner, 3)

	assert.Equal(t, 3, markRead(owner, &[]uuid.UUID{}))
	assert.Equal(t, 2, markRead(owner, &[]uuid.UUID{owner.ListNotifications()[0].ID}))
	assert.Equal(t, 0, markRead(owner, nil))
}

func TestAnotherMemberCannotMarkANotificationRead(t *testing.T) {
	t.Parallel()
	server, owner := setUpDevice(t)
	createRecordNotifications(owner, 1)

	markRead(server.CreateMember(), &[]uuid.UUID{owner.ListNotifications()[0].ID})

	assert.Equal(t, 1, apitest.Decode[api.UnreadCount](owner.Send(http.MethodGet, "/notifications/unread-count", nil)).UnreadCount)
}

func TestPushIsSentOnceWithItsTargetAndWithoutItsBody(t *testing.T) {
	t.Parallel()
	server, owner := setUpDevice(t)
	createRecordNotifications(owner, 1)
	stored := owner.ListNotifications()[0]

	server.RunPendingJobs()

	assert.Equal(t, []notification.Push{{
		DeviceToken: api.DeviceToken{Token: deviceToken, Platform: api.DevicePlatformIos},
		Title:       "New personal record",
		Message:     "Open Tercet to see it.",
		Data:        map[string]string{"notificationId": stored.ID.String(), "targetType": "workout", "targetId": stored.Target.ID},
	}}, sendPendingPushes(server))
}

func TestWorkersPushANewNotification(t *testing.T) {
	t.Parallel()
	server, owner := setUpDevice(t)
	server.StartWorkers()

	createRecordNotifications(owner, 1)

	apitest.WaitUntil(t, func() bool { return len(server.PushSender.ListPushes(deviceToken)) == 1 })
}

func TestMutedKindReachesOnlyTheInbox(t *testing.T) {
	t.Parallel()
	server, owner := setUpDevice(t)
	owner.UpdateProfile(api.UserPatch{MutedNotificationKinds: &api.MutedNotificationKinds{api.NotificationKindPersonalRecord}})

	createRecordNotifications(owner, 1)

	assert.Empty(t, sendPendingPushes(server))
	assert.Len(t, owner.ListNotifications(), 1)
}

func TestSigningOutRemovesTheDeviceToken(t *testing.T) {
	t.Parallel()
	server, owner := setUpDevice(t)
	createRecordNotifications(owner, 1)

	server.Send(http.MethodPost, "/auth/sign-out", api.RefreshTokenRequest{RefreshToken: owner.RefreshToken}).RequireStatus(http.StatusNoContent)

	assert.Empty(t, sendPendingPushes(server))
}

func TestDeletedDeviceTokenGetsNoPush(t *testing.T) {
	t.Parallel()
	server, owner := setUpDevice(t)
	owner.Send(http.MethodDelete, "/device-token", nil).RequireStatus(http.StatusNoContent)

	createRecordNotifications(owner, 1)

	assert.Empty(t, sendPendingPushes(server))
}

func TestDeviceTokenMovesToTheMemberWhoRegisteredItLast(t *testing.T) {
	t.Parallel()
	server, owner := setUpDevice(t)
	registerDevice(server.CreateMember())

	createRecordNotifications(owner, 1)

	assert.Empty(t, sendPendingPushes(server))
}

func TestUnregisteredTokenIsDeleted(t *testing.T) {
	t.Parallel()
	server, owner := setUpDevice(t)
	createRecordNotifications(owner, 1)
	server.PushSender.Err = notification.ErrUnregistered

	server.RunPendingJobs()

	assert.Zero(t, server.CountRows("device_tokens"))
}

func TestFailedPushStaysPending(t *testing.T) {
	t.Parallel()
	server, owner := setUpDevice(t)
	createRecordNotifications(owner, 1)
	failingPusher := notification.Pusher{Store: server.Store, Sender: &fake.PushSender{Err: assert.AnError}}

	require.ErrorIs(t, failingPusher.SendPushes(t.Context(), owner.ListNotifications()[0].ID.String()), assert.AnError)

	assert.Len(t, sendPendingPushes(server), 1)
}
