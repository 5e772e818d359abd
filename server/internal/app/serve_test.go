package app_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/app"
)

// notifyingListener closes its channel when shutdown closes the listener.
type notifyingListener struct {
	net.Listener
	closed chan struct{}
}

func (l notifyingListener) Close() error {
	defer close(l.closed)
	return l.Listener.Close()
}

func TestShutdownLetsARequestInFlightFinish(t *testing.T) {
	t.Parallel()
	tcpListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := notifyingListener{Listener: tcpListener, closed: make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	handler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		startShutdown()
		<-listener.closed
		assert.NoError(t, request.Context().Err())
		writer.WriteHeader(http.StatusNoContent)
	})
	serveError := make(chan error, 1)
	go func() { serveError <- app.Serve(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	require.NoError(t, <-serveError)
}
