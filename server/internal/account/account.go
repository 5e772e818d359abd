// Package account reads and edits the member's profile.
package account

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// GetUser returns the profile of userID as it stands at now.
func GetUser(ctx context.Context, queries *db.Queries, userID uuid.UUID, now time.Time) (api.User, error) {
	row, err := queries.GetUser(ctx, userID)
	if err != nil {
		return api.User{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return toUser(row, now)
}

// UpdateUser applies the fields that patch holds.
func UpdateUser(
	ctx context.Context, store *record.Store, owner member.Member, idempotencyKey *string, patch api.UserPatch,
) (api.User, error) {
	if patch.DisplayName != nil {
		patch.DisplayName = new(strings.Join(strings.Fields(*patch.DisplayName), " "))
		if err := problem.CheckNotBlank("displayName", *patch.DisplayName); err != nil {
			return api.User{}, err
		}
	}
	return record.Write(ctx, store, owner, idempotencyKey, func(tx *record.Tx) (api.User, error) {
		if tx.IsReplay {
			user, err := GetUser(ctx, tx.Queries, owner.ID, tx.Now)
			// The row holds the increment that locked it, which a replay rolls back.
			user.Revision--
			return user, err
		}
		if patch.TimeZone != nil {
			if err := updateTimeZone(ctx, tx, *patch.TimeZone, patch.TimeZoneObservedAt); err != nil {
				return api.User{}, err
			}
		}
		row, err := tx.UpdateUserProfile(ctx, db.UpdateUserProfileParams{
			ID:                     owner.ID,
			DisplayName:            patch.DisplayName,
			Goals:                  convert.OptionalStrings(patch.Goals),
			Experience:             (*string)(patch.Experience),
			Injuries:               convert.OptionalStrings(patch.Injuries),
			Equipment:              convert.OptionalStrings(patch.Equipment),
			WeightUnit:             (*string)(patch.WeightUnit),
			Voice:                  (*string)(patch.Voice),
			IsOnboarded:            patch.IsOnboarded,
			MaxHeartRate:           patch.MaxHeartRate,
			IsWearableDataShared:   patch.IsWearableDataShared,
			HasAcceptedGuidelines:  patch.HasAcceptedGuidelines,
			MutedNotificationKinds: convert.OptionalStrings(patch.MutedNotificationKinds),
		})
		if err != nil {
			return api.User{}, fmt.Errorf("update user %s: %w", owner.ID, err)
		}
		if row.CoachID != nil {
			tx.AddSignal(record.SignalDashboardChanged, *row.CoachID)
		}
		return toUser(row, tx.Now)
	})
}

func toUser(row db.User, now time.Time) (api.User, error) {
	zones, err := calendar.LoadZoneSchedule(row.TimeZone, row.NextTimeZone, row.NextTimeZoneAt)
	if err != nil {
		return api.User{}, err
	}
	user := api.User{
		ID:                     row.ID,
		Email:                  row.Email,
		Role:                   api.Role(row.Role),
		Tier:                   api.Tier(row.Tier),
		DisplayName:            row.DisplayName,
		TimeZone:               zones.ZoneAt(now).String(),
		Goals:                  convert.Strings[api.Goal](row.Goals),
		Experience:             api.Experience(row.Experience),
		Injuries:               convert.Strings[api.BodyPart](row.Injuries),
		Equipment:              convert.Strings[api.Equipment](row.Equipment),
		WeightUnit:             api.WeightUnit(row.WeightUnit),
		Voice:                  api.Voice(row.Voice),
		IsOnboarded:            row.IsOnboarded,
		MaxHeartRate:           row.MaxHeartRate,
		IsWearableDataShared:   &row.IsWearableDataShared,
		HasAcceptedGuidelines:  &row.HasAcceptedGuidelines,
		MutedNotificationKinds: new(convert.Strings[api.NotificationKind](row.MutedNotificationKinds)),
		CoachID:                row.CoachID,
		CreatedAt:              row.CreatedAt,
		Revision:               row.Revision,
	}
	if zones.NextZoneAt.After(now) {
		user.TimeZoneChange = &api.TimeZoneChange{TimeZone: zones.NextZone.String(), EffectiveAt: zones.NextZoneAt}
	}
	return user, nil
}
