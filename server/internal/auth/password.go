package auth

import (
	"context"
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"tercet/internal/api"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/ratelimit"
)

var confirmationLimit = ratelimit.Limit{Name: "wrong password confirmations per member", MaxAttemptCount: 10, Window: signInWindow}

// ConfirmPassword checks the password of a signed-in member, which the request holds in field.
func (s *Service) ConfirmPassword(ctx context.Context, owner member.Member, field, password string) (db.User, error) {
	if err := checkPasswordLength(field, password); err != nil {
		return db.User{}, err
	}
	if err := confirmationLimit.CountAttempt(ctx, s.Store, owner.ID.String()); err != nil {
		return db.User{}, err
	}
	user, err := s.Store.GetUser(ctx, owner.ID)
	if err != nil {
		return db.User{}, fmt.Errorf("get user %s: %w", owner.ID, err)
	}
	if bcrypt.CompareHashAndPassword(user.PasswordHash, []byte(password)) != nil {
		return db.User{}, &problem.Error{Code: api.ProblemCodeIncorrectPassword, Field: field, Detail: field + " is incorrect"}
	}
	return user, confirmationLimit.RefundAttempt(ctx, s.Store, owner.ID.String())
}

// ChangePassword replaces owner's password and revokes every session but the current one.
func (s *Service) ChangePassword(ctx context.Context, owner member.Member, change api.PasswordChange) error {
	if err := checkPasswordLength("newPassword", change.NewPassword); err != nil {
		return err
	}
	user, err := s.ConfirmPassword(ctx, owner, "currentPassword", change.CurrentPassword)
	if err != nil {
		return err
	}
	newHash, err := s.hashPassword(change.NewPassword)
	if err != nil {
		return err
	}
	return s.Store.RunTransaction(ctx, func(queries *db.Queries) error {
		rowCount, err := queries.ReplaceUserPassword(ctx, db.ReplaceUserPasswordParams{ID: owner.ID, CurrentHash: user.PasswordHash, NewHash: newHash})
		if err != nil {
			return fmt.Errorf("replace password of user %s: %w", owner.ID, err)
		}
		if rowCount == 0 {
			// A concurrent reset or change committed first.
			return errUnauthenticated
		}
		return queries.DeleteOtherAuthSessions(ctx, db.DeleteOtherAuthSessionsParams{UserID: owner.ID, KeptID: owner.AuthSessionID})
	})
}
