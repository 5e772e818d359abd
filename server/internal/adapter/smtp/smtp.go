// Package smtp delivers mail through an SMTP relay.
package smtp

import (
	"context"
	"fmt"

	"github.com/wneessen/go-mail"

	"tercet/internal/auth"
)

// Config names the relay and the sender.
type Config struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	Port int    `env:"SMTP_PORT" envDefault:"587"`
	// TLS is "starttls", "implicit" or "none".
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

var optionByTLSMode = map[string]mail.Option{
	"starttls": mail.WithTLSPolicy(mail.TLSMandatory),
	"implicit": mail.WithSSL(),
	"none":     mail.WithTLSPolicy(mail.NoTLS),
}

// Mailer implements auth.Mailer with one connection per message.
type Mailer struct {
	host    string
	from    string
	options []mail.Option
}

// NewMailer validates config. It does not connect.
func NewMailer(config Config) (*Mailer, error) {
	tlsOption, isKnownMode := optionByTLSMode[config.TLS]
	if !isKnownMode {
		return nil, fmt.Errorf("SMTP_TLS must be starttls, implicit or none, got %q", config.TLS)
	}
	if err := mail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	options := []mail.Option{tlsOption, mail.WithPort(config.Port)}
	if config.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	if _, err := mail.NewClient(config.Host, options...); err != nil {
		return nil, fmt.Errorf("create client for SMTP_HOST and SMTP_PORT: %w", err)
	}
	return &Mailer{host: config.Host, from: config.From, options: options}, nil
}

// SendMail returns once the relay has accepted the message.
func (m *Mailer) SendMail(ctx context.Context, outgoing auth.Mail) error {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := message.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(outgoing.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(outgoing.Subject)
	message.SetBodyString(mail.TypeTextPlain, outgoing.Body)

	client, err := mail.NewClient(m.host, m.options...)
	if err != nil {
		return err
	}
	return client.DialAndSendWithContext(ctx, message)
}
