package gorush_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/adapter/gorush"
	"tercet/internal/api"
	"tercet/internal/notification"
)

// sendPush sends a push to a gateway that responds with logs, and returns the request.
func sendPush(t *testing.T, platform api.DevicePlatform, logs string) (requestBody string, err error) {
	t.Helper()
	requestBodies := make(chan []byte, 1)
	gateway := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "/api/push", request.URL.Path)
		body, _ := io.ReadAll(request.Body)
		requestBodies <- body
		fmt.Fprintf(writer, `{"counts":1,"logs":%s,"success":"ok"}`, logs)
	}))
	defer gateway.Close()
	err = gorush.NewPushSender(gorush.Config{URL: gateway.URL, IOSTopic: "app.tercet"}).SendPush(t.Context(), notification.Push{
		DeviceToken: api.DeviceToken{Token: "abc123", Platform: platform}, Title: "Title", Message: "Message", Data: map[string]string{"key": "value"},
	})
	return string(<-requestBodies), err
}

func TestOnlyAnIOSPushHasATopic(t *testing.T) {
	t.Parallel()
	for platform, fields := range map[api.DevicePlatform]string{"ios": `"platform":1,"topic":"app.tercet"`, "android": `"platform":2`} {
		actual, err := sendPush(t, platform, `[]`)

		require.NoError(t, err)
		assert.JSONEq(t, `{"notifications":[{"tokens":["abc123"],"title":"Title","message":"Message","data":{"key":"value"},`+fields+`}]}`, actual)
	}
}

func TestUnregisteredTokenIsReported(t *testing.T) {
	t.Parallel()

	_, err := sendPush(t, api.DevicePlatformIos, `[{"type":"failed-push","error":"Unregistered"}]`)

	require.ErrorIs(t, err, notification.ErrUnregistered)
}

func TestLoggedFailureIsAnErrorWithoutTheToken(t *testing.T) {
	t.Parallel()

	_, err := sendPush(t, api.DevicePlatformIos, `[{"type":"failed-push","error":"post /3/device/abc123: timeout"}]`)

	require.EqualError(t, err, "the push failed: post /3/device/[token]: timeout")
}
