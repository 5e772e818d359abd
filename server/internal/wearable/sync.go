package wearable

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/recovery"
	"tercet/internal/tier"
	"tercet/internal/workout"
)

const (
	backfillDayCount = 30
	// overlapDayCount days before the last sync are fetched again, since a provider can score them late.
	overlapDayCount = 7
	minSyncInterval = 15 * time.Minute
	maxRetryAfter   = 24 * time.Hour
	morningSyncHour = 7
	maxFailureCount = 5
)

// SyncLink fetches and stores owner's new data, if the link and the tier allow it now. A failure of
// the provider is recorded in the link and is not an error.
func (s *Service) SyncLink(ctx context.Context, owner member.Member, providerID string) (api.WearableLink, error) {
	if err := s.checkProvider(providerID); err != nil {
		return api.WearableLink{}, err
	}
	key := linkKey{owner.ID, providerID}
	if tier.RequireFeature(owner.Tier, api.FeatureWearables) == nil {
		// ErrNoRows is a link that is throttled or not connected, or was revoked during the sync.
		if err := s.runSync(ctx, owner, key); err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return api.WearableLink{}, fmt.Errorf("sync provider %s: %w", providerID, err)
		}
	}
	return s.getLink(ctx, key)
}

// ListDueUserIDs returns the members whose morning sync or retry is due.
func (s *Service) ListDueUserIDs(ctx context.Context) ([]string, error) {
	userIDs, err := s.Store.ListUsersDueForWearableSync(ctx, db.ListUsersDueForWearableSyncParams{
		Now:       s.Store.Now(),
		Tiers:     convert.Strings[string](tier.ListTiers(api.FeatureWearables)),
		Providers: slices.Collect(maps.Keys(s.Providers)),
	})
	return uuid.UUIDs(userIDs).Strings(), err
}

// SyncUser syncs every link of one of the members that ListDueUserIDs returned.
func (s *Service) SyncUser(ctx context.Context, userID string) error {
	parsedID, err := uuid.Parse(userID)
	if err != nil {
		return err
	}
	owner, err := account.GetMember(ctx, s.Store, parsedID)
	if err != nil {
		return err
	}
	for providerID := range s.Providers {
		if _, err := s.SyncLink(ctx, owner, providerID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) runSync(ctx context.Context, owner member.Member, key linkKey) error {
	now := s.Store.Now()
	link, err := s.Store.ClaimWearableSync(ctx, db.ClaimWearableSyncParams{
		UserID: key.UserID, Provider: key.Provider, Now: now, NextAllowedAt: now.Add(minSyncInterval),
	})
	if err != nil {
		return err
	}
	lastDate := owner.Zones.DateAt(now)
	firstDate := lastDate - backfillDayCount
	if link.LastSyncAt != nil {
		firstDate = max(firstDate, owner.Zones.DateAt(*link.LastSyncAt)-overlapDayCount)
	}
	records, err := s.fetchRecords(ctx, key, firstDate, lastDate)
	if err != nil {
		s.Logger.WarnContext(ctx, "wearable sync failed", "provider", key.Provider, "error", err)
		return finishSync(ctx, s.Store.Queries, applyFailure(link, now, err))
	}
	link.LastSyncAt, link.FailureCount, link.SyncDueAt = &now, 0, getNextMorning(now.In(owner.Zones.ZoneAt(now)))
	_, err = record.Write(ctx, s.Store, owner, nil, func(tx *record.Tx) (int, error) {
		if err := finishSync(ctx, tx.Queries, link); err != nil {
			return 0, err
		}
		if err := recovery.SaveReadings(ctx, tx, api.RecoverySourceProvider, records.Readings); err != nil {
			return 0, err
		}
		return workout.SaveWatchWorkouts(ctx, tx, api.RecoverySourceProvider, firstDate, records.Workouts)
	})
	return err
}

// applyFailure schedules a retry of link, or sets it to error when retrying cannot help.
func applyFailure(link db.WearableLink, now time.Time, cause error) db.WearableLink {
	link.SyncDueAt = now
	if rateLimit, isRateLimit := errors.AsType[*RateLimitError](cause); isRateLimit {
		link.SyncAllowedAt = now.Add(min(max(rateLimit.RetryAfter, minSyncInterval), maxRetryAfter))
		return link
	}
	link.SyncAllowedAt = now.Add(minSyncInterval << link.FailureCount)
	link.FailureCount++
	if errors.Is(cause, ErrAccessDenied) || link.FailureCount >= maxFailureCount {
		link.Status = string(api.WearableLinkStatusError)
	}
	return link
}

func finishSync(ctx context.Context, queries *db.Queries, link db.WearableLink) error {
	rowCount, err := queries.FinishWearableSync(ctx, db.FinishWearableSyncParams{
		UserID:        link.UserID,
		Provider:      link.Provider,
		Status:        link.Status,
		LastSyncAt:    link.LastSyncAt,
		SyncDueAt:     link.SyncDueAt,
		SyncAllowedAt: link.SyncAllowedAt,
		FailureCount:  link.FailureCount,
	})
	if err == nil && rowCount == 0 {
		return pgx.ErrNoRows
	}
	return err
}

func getNextMorning(localTime time.Time) time.Time {
	year, month, day := localTime.Date()
	if localTime.Hour() >= morningSyncHour {
		day++
	}
	return time.Date(year, month, day, morningSyncHour, 0, 0, 0, localTime.Location())
}
