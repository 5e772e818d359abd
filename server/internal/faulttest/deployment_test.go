//go:build integration

package faulttest_test

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"io"
	"net"
	"net/http"
	"net/mail"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// relaySession is an SMTP session that sends the body of each message on the channel.
type relaySession chan []byte

func (relaySession) Reset()                               {}
func (relaySession) Logout() error                        { return nil }
func (relaySession) Mail(string, *smtp.MailOptions) error { return nil }
func (relaySession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (m relaySession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(message.Body)
	m <- body
	return err
}

func startMailRelay(t *testing.T, bodies relaySession) (port string) {
	t.Helper()
	port = allocatePort(t)
	listener, err := net.Listen("tcp", "127.0.0.1:"+port)
	require.NoError(t, err)
	relay := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return bodies, nil }))
	go func() { _ = relay.Serve(listener) }()
	t.Cleanup(func() { require.NoError(t, relay.Close()) })
	return port
}

// deployment is the release binary, running outside the checkout with only its own settings.
type deployment struct {
	t           *testing.T
	address     string
	mailBodies  relaySession
	accessToken string
}

func deployRelease(t *testing.T, extraEnvironment ...string) *deployment {
	t.Helper()
	directory := t.TempDir()
	runCommand(t, exec.Command("go", "build", "-o", directory, "tercet/cmd/tercet"))
	require.NoError(t, os.CopyFS(filepath.Join(directory, "audio"), os.DirFS("../../content/audio")))

	deployed := &deployment{t: t, address: "127.0.0.1:" + allocatePort(t), mailBodies: make(relaySession, 1)}
	environment := []string{
		"HTTP_ADDRESS=" + deployed.address,
		"DATABASE_URL=" + startCluster(t).getDatabaseURL("postgres"),
		"REDIS_URL=redis://" + startRedis(t).address,
		"TOKEN_SECRETS=" + rand.Text() + rand.Text(),
		"SMTP_HOST=127.0.0.1", "SMTP_PORT=" + startMailRelay(t, deployed.mailBodies), "SMTP_TLS=none", "MAIL_FROM=hello@tercet.test",
	}
	environment = slices.Concat(environment, extraEnvironment, startMinio(t).listSettings())
	newCommand := func(arguments ...string) *exec.Cmd {
		command := exec.Command(filepath.Join(directory, "tercet"), arguments...)
		command.Dir, command.Env = directory, environment
		return command
	}
	runCommand(t, newCommand("migrate"))
	runCommand(t, newCommand("content", "load", "audio"))
	startService(t, deployed.address, func() *exec.Cmd { return newCommand("serve") })
	return deployed
}

// sendRequest returns the body of a 2xx response, and fails the test for any other status.
func (d *deployment) sendRequest(method, path string, body any) []byte {
	d.t.Helper()
	var encoded bytes.Buffer
	if body != nil {
		require.NoError(d.t, json.NewEncoder(&encoded).Encode(body))
	}
	request, err := http.NewRequestWithContext(d.t.Context(), method, "http://"+d.address+path, &encoded)
	require.NoError(d.t, err)
	request.Header = http.Header{"Content-Type": {"application/json"}, "Authorization": {"Bearer " + d.accessToken}}
	response, err := http.DefaultClient.Do(request)
	require.NoError(d.t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(d.t, err)
	require.Less(d.t, response.StatusCode, http.StatusMultipleChoices, "%s %s: %s", method, path, responseBody)
	return responseBody
}

func decodeJSON[Body any](t *testing.T, encoded []byte) (body Body) {
	t.Helper()
	require.NoError(t, json.Unmarshal(encoded, &body))
	return body
}
