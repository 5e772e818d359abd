package auth

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/token"
)

const (
	accessAudience       = "access"
	refreshAudience      = "refresh"
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 180 * 24 * time.Hour
)

var errUnauthenticated = problem.New(api.ProblemCodeUnauthenticated, "the token is missing, invalid, expired or revoked")

// Authenticate returns the member whose live session issued accessToken.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (member.Member, error) {
	sessionID, _, err := s.parseSessionToken(accessToken, accessAudience)
	if err != nil {
		return member.Member{}, err
	}
	rows, err := s.sessions.listSessions(ctx, s.Store.Queries, sessionID)
	if err != nil {
		return member.Member{}, fmt.Errorf("get member of session: %w", err)
	}
	index := slices.IndexFunc(rows, func(row db.ListAuthSessionMembersRow) bool { return row.SessionID == sessionID })
	if index < 0 {
		return member.Member{}, errUnauthenticated
	}
	row := rows[index]
	zones, err := calendar.LoadZoneSchedule(row.TimeZone, row.NextTimeZone, row.NextTimeZoneAt)
	if err != nil {
		return member.Member{}, err
	}
	return member.Member{
		ID:            row.ID,
		AuthSessionID: sessionID,
		Role:          api.Role(row.Role),
		Tier:          api.Tier(row.Tier),
		Zones:         zones,
		CreatedAt:     row.CreatedAt,
	}, nil
}

// RotateRefreshToken issues the next generation of tokens. refreshToken stays valid until that
// generation is used, so a lost response can be retried.
func (s *Service) RotateRefreshToken(ctx context.Context, refreshToken string) (api.AuthSession, error) {
	sessionID, generation, err := s.parseSessionToken(refreshToken, refreshAudience)
	if err != nil {
		return api.AuthSession{}, err
	}
	userID, err := s.Store.RotateAuthSession(ctx, db.RotateAuthSessionParams{
		ID: sessionID, Generation: generation, ExpiresAt: s.Store.Now().Add(refreshTokenLifetime),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.AuthSession{}, s.describeRejectedRefresh(ctx, sessionID)
	}
	if err != nil {
		return api.AuthSession{}, fmt.Errorf("rotate session: %w", err)
	}
	return s.issueTokens(ctx, s.Store.Queries, userID, sessionID, generation+1)
}

func (s *Service) describeRejectedRefresh(ctx context.Context, sessionID uuid.UUID) error {
	switch isDeleted, err := s.Store.IsSessionOfDeletedAccount(ctx, sessionID); {
	case err != nil:
		return fmt.Errorf("look up rejected session: %w", err)
	case isDeleted:
		return problem.New(api.ProblemCodeAccountDeleted, "the account was deleted")
	default:
		return errUnauthenticated
	}
}

// SignOut revokes the session of refreshToken.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	sessionID, _, err := s.parseSessionToken(refreshToken, refreshAudience)
	if err != nil {
		return err
	}
	return s.Store.DeleteAuthSession(ctx, sessionID)
}

func (s *Service) startSession(ctx context.Context, queries *db.Queries, user db.User) (api.AuthSession, error) {
	sessionID, err := queries.CreateAuthSession(ctx, db.CreateAuthSessionParams{
		UserID: user.ID, PasswordHash: user.PasswordHash, ExpiresAt: s.Store.Now().Add(refreshTokenLifetime),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.AuthSession{}, errInvalidCredentials
	}
	if err != nil {
		return api.AuthSession{}, fmt.Errorf("create session for user %s: %w", user.ID, err)
	}
	return s.issueTokens(ctx, queries, user.ID, sessionID, 0)
}

func (s *Service) issueTokens(
	ctx context.Context, queries *db.Queries, userID, sessionID uuid.UUID, generation int64,
) (api.AuthSession, error) {
	now := s.Store.Now()
	signToken := func(audience string, lifetime time.Duration) (string, error) {
		return s.Signer.Sign(token.Claims{
			Audience: audience, Subject: sessionID.String(), ExpiresAt: now.Add(lifetime), Generation: generation,
		})
	}
	accessToken, err := signToken(accessAudience, accessTokenLifetime)
	if err != nil {
		return api.AuthSession{}, err
	}
	refreshToken, err := signToken(refreshAudience, refreshTokenLifetime)
	if err != nil {
		return api.AuthSession{}, err
	}
	user, err := account.GetUser(ctx, queries, userID, now)
	return api.AuthSession{AccessToken: accessToken, RefreshToken: refreshToken, User: user}, err
}

func (s *Service) parseSessionToken(signed, audience string) (sessionID uuid.UUID, generation int64, err error) {
	claims, err := s.Signer.Verify(signed, audience)
	if err != nil {
		return uuid.Nil, 0, errUnauthenticated
	}
	sessionID, err = uuid.Parse(claims.Subject)
	return sessionID, claims.Generation, err
}
