package wearable

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/oauth2"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/ratelimit"
	"tercet/internal/tier"
)

const authorizationLifetime = 10 * time.Minute

var (
	authorizationLimit     = ratelimit.Limit{Name: "wearable authorizations per member", MaxAttemptCount: 20, Window: time.Hour}
	errAuthorizationFailed = problem.New(api.ProblemCodeAuthorizationFailed, "the state or code is incorrect, expired or used")
)

// ListLinks returns owner's link to each provider.
func (s *Service) ListLinks(ctx context.Context, owner member.Member) ([]api.WearableLink, error) {
	return convert.TrySlice(slices.Sorted(maps.Keys(s.Providers)), func(providerID string) (api.WearableLink, error) {
		return s.getLink(ctx, linkKey{owner.ID, providerID})
	})
}

// StartAuthorization replaces owner's unfinished authorization at the provider with a new one.
func (s *Service) StartAuthorization(ctx context.Context, owner member.Member, providerID string) (api.WearableAuthorization, error) {
	if err := cmp.Or(s.checkProvider(providerID), tier.RequireFeature(owner.Tier, api.FeatureWearables)); err != nil {
		return api.WearableAuthorization{}, err
	}
	if err := authorizationLimit.CountAttempt(ctx, s.Store, owner.ID.String()); err != nil {
		return api.WearableAuthorization{}, err
	}
	state, codeVerifier := rand.Text(), oauth2.GenerateVerifier()
	err := s.Store.UpsertWearableAuthorization(ctx, db.UpsertWearableAuthorizationParams{
		UserID: owner.ID, Provider: providerID, State: state, CodeVerifier: codeVerifier, ExpiresAt: s.Store.Now().Add(authorizationLifetime),
	})
	authorizationURL := s.Providers[providerID].BuildAuthorizationURL(state, codeVerifier)
	return api.WearableAuthorization{AuthorizationURL: authorizationURL, RedirectURL: RedirectURL}, err
}

// CompleteAuthorization connects the link that owner started to authorize, and syncs it.
func (s *Service) CompleteAuthorization(
	ctx context.Context, owner member.Member, providerID string, result api.WearableAuthorizationResult,
) (api.WearableLink, error) {
	if err := s.checkProvider(providerID); err != nil {
		return api.WearableLink{}, err
	}
	codeVerifier, err := s.Store.ConsumeWearableAuthorization(ctx, db.ConsumeWearableAuthorizationParams{
		UserID: owner.ID, Provider: providerID, State: result.State, Now: s.Store.Now(),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.WearableLink{}, errAuthorizationFailed
	}
	if err != nil {
		return api.WearableLink{}, fmt.Errorf("consume authorization: %w", err)
	}
	issued, err := s.Providers[providerID].ExchangeCode(ctx, result.Code, codeVerifier)
	if errors.Is(err, ErrAccessDenied) {
		return api.WearableLink{}, errAuthorizationFailed
	}
	if err != nil {
		return api.WearableLink{}, errors.Join(problem.New(api.ProblemCodeUnavailable, "the provider is unreachable"), err)
	}
	err = s.Store.ConnectWearableLink(ctx, db.ConnectWearableLinkParams{
		UserID: owner.ID, Provider: providerID, EncryptedToken: s.Cipher.encryptToken(linkKey{owner.ID, providerID}, issued), Now: s.Store.Now(),
	})
	if err != nil {
		return api.WearableLink{}, fmt.Errorf("connect link: %w", err)
	}
	return s.SyncLink(ctx, owner, providerID)
}

// RevokeLink deletes the token of userID, and then asks the provider to invalidate it. It succeeds
// even when the provider does not respond.
func (s *Service) RevokeLink(ctx context.Context, userID uuid.UUID, providerID string) error {
	if err := s.checkProvider(providerID); err != nil {
		return err
	}
	key := linkKey{userID, providerID}
	var encrypted []byte
	err := s.Store.RunTransaction(ctx, func(queries *db.Queries) (err error) {
		if encrypted, err = queries.LockWearableToken(ctx, db.LockWearableTokenParams(key)); err != nil {
			return err
		}
		return queries.RevokeWearableLink(ctx, db.RevokeWearableLinkParams(key))
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("revoke link: %w", err)
	}
	revoked, err := s.Cipher.decryptToken(key, encrypted)
	if err == nil {
		err = s.Providers[providerID].RevokeToken(context.WithoutCancel(ctx), revoked)
	}
	if err != nil {
		s.Logger.WarnContext(ctx, "provider token was not revoked", "provider", providerID, "error", err)
	}
	return nil
}

func (s *Service) checkProvider(providerID string) error {
	if s.Providers[providerID] == nil {
		return problem.ErrNotFound
	}
	return nil
}

func (s *Service) getLink(ctx context.Context, key linkKey) (api.WearableLink, error) {
	link := api.WearableLink{Provider: key.Provider, Name: s.Providers[key.Provider].Name()}
	row, err := s.Store.GetWearableLink(ctx, db.GetWearableLinkParams(key))
	if errors.Is(err, pgx.ErrNoRows) {
		return link, nil
	}
	link.Status, link.LastSyncAt = new(api.WearableLinkStatus(row.Status)), row.LastSyncAt
	return link, err
}
