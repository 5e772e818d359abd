package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"tercet/internal/api"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/ratelimit"
)

const signInWindow = 15 * time.Minute

// The narrowest limit is counted first, so one client guessing one password exhausts neither the
// limit of its shared IP address nor that of the email at other addresses.
var (
	signInPairLimit   = ratelimit.Limit{Name: "failed sign-ins per email and client", MaxAttemptCount: 10, Window: signInWindow}
	signInClientLimit = ratelimit.Limit{Name: "failed sign-ins per client", MaxAttemptCount: 500, Window: signInWindow}
	signInEmailLimit  = ratelimit.Limit{Name: "failed sign-ins per email", MaxAttemptCount: 50, Window: signInWindow}
)

var errInvalidCredentials = problem.New(api.ProblemCodeInvalidCredentials, "email or password is incorrect")

// SignIn verifies credentials and starts a session.
func (s *Service) SignIn(ctx context.Context, credentials api.Credentials, clientAddress string) (api.AuthSession, error) {
	user, err := s.VerifyCredentials(ctx, credentials, clientAddress)
	if err != nil {
		return api.AuthSession{}, err
	}
	return s.startSession(ctx, s.Store.Queries, user)
}

// VerifyCredentials returns the account of credentials, within the limits on failed sign-ins.
func (s *Service) VerifyCredentials(ctx context.Context, credentials api.Credentials, clientAddress string) (db.User, error) {
	email, err := NormalizeEmail(credentials.Email)
	if err != nil {
		return db.User{}, err
	}
	if err := checkPasswordLength("password", credentials.Password); err != nil {
		return db.User{}, err
	}
	counters := []struct {
		limit   ratelimit.Limit
		subject string
	}{
		{signInPairLimit, email + " " + clientAddress},
		{signInClientLimit, clientAddress},
		{signInEmailLimit, email},
	}
	// Attempts are counted before the comparison, so parallel guesses cannot exceed a limit.
	for _, counter := range counters {
		if err := counter.limit.CountAttempt(ctx, s.Store, counter.subject); err != nil {
			return db.User{}, err
		}
	}
	user, err := s.verifyPassword(ctx, email, credentials.Password)
	if err != nil {
		return db.User{}, err
	}
	for _, counter := range counters {
		if err := counter.limit.RefundAttempt(ctx, s.Store, counter.subject); err != nil {
			return db.User{}, err
		}
	}
	return user, nil
}

func (s *Service) verifyPassword(ctx context.Context, email, password string) (db.User, error) {
	user, err := s.Store.GetUserByEmail(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		// Hashing takes as long as a comparison, so the response time does not reveal the account.
		if _, err := s.hashPassword(password); err != nil {
			return db.User{}, err
		}
		return db.User{}, errInvalidCredentials
	}
	if err != nil {
		return db.User{}, fmt.Errorf("get user by email: %w", err)
	}
	if bcrypt.CompareHashAndPassword(user.PasswordHash, []byte(password)) != nil {
		return db.User{}, errInvalidCredentials
	}
	return user, nil
}
