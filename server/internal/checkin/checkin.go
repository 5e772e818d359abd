// Package checkin stores the daily and weekly check-ins.
package checkin

import (
	"context"
	"errors"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

const maxDailyNoteLength = 280

// Save creates the check-in of a date or week, or edits the one that exists, whatever its id.
func Save(
	ctx context.Context, store *record.Store, owner member.Member, idempotencyKey *string, input api.CheckInInput,
) (api.CheckIn, error) {
	noteLength := utf8.RuneCountInString(convert.ValueOrZero(input.Note))
	if input.Kind == api.CheckInKindDaily && noteLength > maxDailyNoteLength {
		return api.CheckIn{}, problem.NewInvalidField("note", "must have at most %d characters, got %d", maxDailyNoteLength, noteLength)
	}
	row, err := record.Write(ctx, store, owner, idempotencyKey, func(tx *record.Tx) (db.CheckIn, error) {
		day, err := resolveLocalDay(ctx, tx, input)
		if err != nil {
			return db.CheckIn{}, err
		}
		if tx.IsReplay {
			return tx.GetCheckInByDate(ctx, db.GetCheckInByDateParams{UserID: owner.ID, Kind: string(input.Kind), LocalDate: day.Date})
		}
		return tx.UpsertCheckIn(ctx, db.UpsertCheckInParams{
			ID:        input.ID,
			UserID:    owner.ID,
			Kind:      string(input.Kind),
			LocalDate: day.Date,
			LoggedAt:  input.LoggedAt,
			TimeZone:  day.TimeZone,
			Mood:      input.Mood,
			Energy:    input.Energy,
			Soreness:  input.Soreness,
			Note:      input.Note,
			Intention: input.Intention,
			Revision:  tx.Revision,
		})
	})
	if err != nil {
		return api.CheckIn{}, fmt.Errorf("save check-in %s: %w", input.ID, err)
	}
	return ToCheckIn(row), nil
}

// resolveLocalDay keeps the day of a stored check-in, and derives it for a new one.
func resolveLocalDay(ctx context.Context, tx *record.Tx, input api.CheckInInput) (record.LocalDay, error) {
	stored, err := tx.GetCheckIn(ctx, input.ID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		day, err := tx.ResolveLocalDay(input.LoggedAt, input.TimeZone)
		if input.Kind == api.CheckInKindWeekly {
			day.Date = day.Date.StartOfWeek(time.Sunday)
		}
		return day, err
	case err != nil:
		return record.LocalDay{}, err
	case stored.UserID != tx.Member.ID:
		return record.LocalDay{}, problem.ErrNotFound
	case stored.Kind != string(input.Kind):
		return record.LocalDay{}, problem.NewInvalidField("kind", "must stay %s, got %s", stored.Kind, input.Kind)
	default:
		return record.LocalDay{Date: stored.LocalDate, TimeZone: stored.TimeZone}, nil
	}
}

// ListChanged returns the check-ins of one sync page.
func ListChanged(ctx context.Context, queries *db.Queries, revisions record.RevisionRange) ([]api.CheckIn, error) {
	rows, err := queries.ListChangedCheckIns(ctx, db.ListChangedCheckInsParams(revisions))
	return convert.Slice(rows, ToCheckIn), err
}

// ToCheckIn converts a row to its API model.
func ToCheckIn(row db.CheckIn) api.CheckIn {
	return api.CheckIn{
		ID:        row.ID,
		Kind:      api.CheckInKind(row.Kind),
		LocalDate: row.LocalDate,
		LoggedAt:  row.LoggedAt,
		TimeZone:  &row.TimeZone,
		Mood:      row.Mood,
		Energy:    row.Energy,
		Soreness:  row.Soreness,
		Note:      row.Note,
		Intention: row.Intention,
		Revision:  row.Revision,
	}
}
