// Package auth creates accounts, verifies credentials and manages sessions.
package auth

import (
	"context"

	"tercet/internal/record"
	"tercet/internal/token"
)

// Mail is a plain-text message to one recipient.
type Mail struct {
	To      string
	Subject string
	Body    string
}

// Mailer delivers mail.
type Mailer interface {
	SendMail(ctx context.Context, mail Mail) error
}

// Service holds the dependencies of the account operations.
type Service struct {
	Store      *record.Store
	Signer     *token.Signer
	Mailer     Mailer
	BcryptCost int

	sessions sessionReader
}
