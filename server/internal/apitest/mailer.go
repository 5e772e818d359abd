package apitest

import (
	"context"
	"regexp"
	"sync"

	"tercet/internal/auth"
)

var codePattern = regexp.MustCompile(`\d{6}`)

// Mailer is a fake that keeps the last mail of each recipient.
type Mailer struct {
	mailByRecipient sync.Map
}

// SendMail implements auth.Mailer.
func (m *Mailer) SendMail(_ context.Context, mail auth.Mail) error {
	m.mailByRecipient.Store(mail.To, mail)
	return nil
}

// GetLastMail returns the zero Mail when recipient has received none.
func (m *Mailer) GetLastMail(recipient string) auth.Mail {
	stored, _ := m.mailByRecipient.Load(recipient)
	mail, _ := stored.(auth.Mail)
	return mail
}

// GetLastCode returns the code in recipient's last mail, or "" when it holds none.
func (m *Mailer) GetLastCode(recipient string) string {
	return codePattern.FindString(m.GetLastMail(recipient).Body)
}
