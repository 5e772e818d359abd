package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/ratelimit"
)

const codeLifetime = 15 * time.Minute

var (
	codeEmailLimit  = ratelimit.Limit{Name: "codes per email", MaxAttemptCount: 5, Window: time.Hour}
	codeClientLimit = ratelimit.Limit{Name: "codes per client", MaxAttemptCount: 500, Window: time.Hour}
)

// SendVerificationCode mails a code, or an explanation when the purpose does not fit the address.
// Both cases do the same work, so only the mailbox's owner learns whether the account exists.
func (s *Service) SendVerificationCode(ctx context.Context, request api.VerificationCodeRequest, clientAddress string) error {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return err
	}
	if err := codeEmailLimit.CountAttempt(ctx, s.Store, email); err != nil {
		return err
	}
	if err := codeClientLimit.CountAttempt(ctx, s.Store, clientAddress); err != nil {
		return err
	}
	_, err = s.Store.GetUserByEmail(ctx, email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("get user by email: %w", err)
	}
	hasAccount := err == nil

	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	err = s.Store.UpsertVerificationCode(ctx, db.UpsertVerificationCodeParams{
		Email:     email,
		Purpose:   string(request.Purpose),
		CodeHash:  s.Signer.HashCode(code),
		ExpiresAt: s.Store.Now().Add(codeLifetime),
	})
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}
	if err := s.Mailer.SendMail(ctx, composeCodeMail(email, request.Purpose, hasAccount, code)); err != nil {
		return errors.Join(problem.New(api.ProblemCodeUnavailable, "the mail server did not accept the message"), err)
	}
	return nil
}

func composeCodeMail(email string, purpose api.CodePurpose, hasAccount bool, code string) Mail {
	const closing = "\n\nIf you did not ask for this, you can ignore it.\n"
	switch {
	case purpose == api.CodePurposeSignUp && hasAccount:
		return Mail{
			To:      email,
			Subject: "You already have a Tercet account",
			Body:    "This address already has an account. Sign in, or choose Forgot password in the app." + closing,
		}
	case purpose == api.CodePurposePasswordReset && !hasAccount:
		return Mail{
			To:      email,
			Subject: "No Tercet account uses this address",
			Body:    "There is no password to reset for this address. Choose Create account in the app to begin." + closing,
		}
	default:
		return Mail{
			To:      email,
			Subject: "Your Tercet code",
			Body:    fmt.Sprintf("Your code is %s. It works once, for %.0f minutes.", code, codeLifetime.Minutes()) + closing,
		}
	}
}
