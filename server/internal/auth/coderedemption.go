package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
)

const maxCodeAttemptCount = 5

var errInvalidCode = &problem.Error{
	Code: api.ProblemCodeInvalidCode, Field: "code", Detail: "code is incorrect, expired or already used",
}

// CreateAccount redeems a signUp code and signs the new member in.
func (s *Service) CreateAccount(ctx context.Context, request api.CredentialsWithCode) (api.AuthSession, error) {
	return s.redeemCode(ctx, api.CodePurposeSignUp, request,
		func(queries *db.Queries, email string, passwordHash []byte) (db.User, error) {
			return queries.CreateUser(ctx, db.CreateUserParams{Email: email, PasswordHash: passwordHash, CreatedAt: s.Store.Now()})
		})
}

// ResetPassword redeems a passwordReset code, revokes every session and starts a new one.
func (s *Service) ResetPassword(ctx context.Context, request api.CredentialsWithCode) (api.AuthSession, error) {
	return s.redeemCode(ctx, api.CodePurposePasswordReset, request,
		func(queries *db.Queries, email string, passwordHash []byte) (db.User, error) {
			user, err := queries.UpdateUserPassword(ctx, db.UpdateUserPasswordParams{Email: email, PasswordHash: passwordHash})
			if err != nil {
				return db.User{}, err
			}
			return user, queries.DeleteUserAuthSessions(ctx, user.ID)
		})
}

// redeemCode consumes the code, runs saveUser and starts a session, all in one transaction.
func (s *Service) redeemCode(
	ctx context.Context, purpose api.CodePurpose, request api.CredentialsWithCode,
	saveUser func(queries *db.Queries, email string, passwordHash []byte) (db.User, error),
) (api.AuthSession, error) {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return api.AuthSession{}, err
	}
	if err := checkPasswordLength("password", request.Password); err != nil {
		return api.AuthSession{}, err
	}
	codeHash := s.Signer.HashCode(request.Code)
	if err := s.verifyCode(ctx, email, purpose, codeHash); err != nil {
		return api.AuthSession{}, err
	}
	passwordHash, err := s.hashPassword(request.Password)
	if err != nil {
		return api.AuthSession{}, err
	}

	var session api.AuthSession
	err = s.Store.RunTransaction(ctx, func(queries *db.Queries) error {
		rowCount, err := queries.DeleteVerificationCode(ctx, db.DeleteVerificationCodeParams{
			Email: email, Purpose: string(purpose), CodeHash: codeHash,
		})
		if err != nil {
			return fmt.Errorf("delete code: %w", err)
		}
		if rowCount == 0 {
			return errInvalidCode
		}
		user, err := saveUser(queries, email, passwordHash)
		if errors.Is(err, pgx.ErrNoRows) {
			return errInvalidCode
		}
		if err != nil {
			return fmt.Errorf("save user for %s: %w", purpose, err)
		}
		session, err = s.startSession(ctx, queries, user)
		return err
	})
	return session, err
}

// verifyCode counts the attempt outside any transaction, so a failure is not rolled back.
func (s *Service) verifyCode(ctx context.Context, email string, purpose api.CodePurpose, codeHash []byte) error {
	storedHash, err := s.Store.CountVerificationAttempt(ctx, db.CountVerificationAttemptParams{
		Email: email, Purpose: string(purpose), Now: s.Store.Now(), MaxAttemptCount: maxCodeAttemptCount,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return errInvalidCode
	}
	if err != nil {
		return fmt.Errorf("count code attempt: %w", err)
	}
	if !hmac.Equal(storedHash, codeHash) {
		return errInvalidCode
	}
	return nil
}
