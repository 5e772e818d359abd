// Package fake holds the adapters that the dev entry and the tests inject into the server.
package fake

import (
	"context"
	"fmt"
	"io"
	"sync"

	"tercet/internal/auth"
)

// Mailer prints each mail to Output and keeps the last one of each recipient.
type Mailer struct {
	Output io.Writer

	mailByRecipient sync.Map
}

// SendMail implements auth.Mailer.
func (m *Mailer) SendMail(_ context.Context, mail auth.Mail) error {
	m.mailByRecipient.Store(mail.To, mail)
	_, err := fmt.Fprintf(m.Output, "\nMail to %s: %s\n%s\n", mail.To, mail.Subject, mail.Body)
	return err
}

// GetLastMail returns the last mail to recipient, and false when there is none.
func (m *Mailer) GetLastMail(recipient string) (auth.Mail, bool) {
	stored, _ := m.mailByRecipient.Load(recipient)
	mail, isFound := stored.(auth.Mail)
	return mail, isFound
}
