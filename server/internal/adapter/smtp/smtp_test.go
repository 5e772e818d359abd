package smtp_test

import (
	"bytes"
	"io"
	"net"
	"net/mail"
	"testing"

	gosmtp "github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/adapter/smtp"
	"tercet/internal/auth"
)

var codeMail = auth.Mail{To: "maya@example.com", Subject: "Your Tercet code", Body: "Your code is 123456."}

// relaySession records what one connection to the test relay sends.
type relaySession struct {
	recipients chan string
	messages   chan []byte
}

func (relaySession) Reset()                                 {}
func (relaySession) Logout() error                          { return nil }
func (relaySession) Mail(string, *gosmtp.MailOptions) error { return nil }

func (s relaySession) Rcpt(recipient string, _ *gosmtp.RcptOptions) error {
	s.recipients <- recipient
	return nil
}

func (s relaySession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	s.messages <- message
	return err
}

// startRelay starts a relay without TLS on loopback, and returns a mailer for it.
func startRelay(t *testing.T, tlsMode string) (*smtp.Mailer, relaySession) {
	t.Helper()
	session := relaySession{recipients: make(chan string, 2), messages: make(chan []byte, 1)}
	relay := gosmtp.NewServer(gosmtp.BackendFunc(func(*gosmtp.Conn) (gosmtp.Session, error) { return session, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = relay.Serve(listener) }()
	t.Cleanup(func() { require.NoError(t, relay.Close()) })

	mailer, err := smtp.NewMailer(smtp.Config{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLS: tlsMode, From: "Tercet <hello@example.com>",
	})
	require.NoError(t, err)
	return mailer, session
}

func TestMailReachesTheRelay(t *testing.T) {
	t.Parallel()
	mailer, session := startRelay(t, "none")

	require.NoError(t, mailer.SendMail(t.Context(), codeMail))

	message := string(<-session.messages)
	assert.Equal(t, codeMail.To, <-session.recipients)
	assert.Contains(t, message, "Subject: "+codeMail.Subject)
	assert.Contains(t, message, codeMail.Body)
}

func TestLineBreakInTheSubjectAddsNoHeader(t *testing.T) {
	t.Parallel()
	mailer, session := startRelay(t, "none")

	require.NoError(t, mailer.SendMail(t.Context(), auth.Mail{To: codeMail.To, Subject: "Hello\r\nBcc: other@example.com"}))

	message, err := mail.ReadMessage(bytes.NewReader(<-session.messages))
	require.NoError(t, err)
	assert.Empty(t, message.Header.Get("Bcc"))
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	t.Parallel()
	mailer, session := startRelay(t, "starttls")

	require.ErrorContains(t, mailer.SendMail(t.Context(), codeMail), "STARTTLS")

	assert.Empty(t, session.recipients)
}
