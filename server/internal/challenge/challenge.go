// Package challenge stores completions of the daily physical challenge.
package challenge

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/pillarday"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// SaveCompletion records a challenge and completes the physical pillar of its day.
func SaveCompletion(
	ctx context.Context, store *record.Store, content *catalog.Catalog, owner member.Member, idempotencyKey *string,
	input api.ChallengeCompletionInput,
) (api.ChallengeCompletion, error) {
	if !content.HasChallenge(input.ChallengeID) {
		return api.ChallengeCompletion{}, problem.NewInvalidField("challengeId", "must be a catalog challenge id, got %q", input.ChallengeID)
	}
	row, err := record.Save(ctx, store, owner, idempotencyKey, record.Upsert[db.ChallengeCompletion]{
		Collection: api.CollectionChallengeCompletions,
		RecordID:   input.ID,
		GetRow: func(tx *record.Tx) (db.ChallengeCompletion, error) {
			return tx.GetChallengeCompletion(ctx, db.GetChallengeCompletionParams{ID: input.ID, UserID: owner.ID})
		},
		UpsertRow: func(tx *record.Tx) (db.ChallengeCompletion, error) { return upsertCompletion(ctx, tx, input) },
	})
	return toCompletion(row), err
}

// ListChanged returns the completions of one sync page.
func ListChanged(ctx context.Context, queries *db.Queries, revisions record.RevisionRange) ([]api.ChallengeCompletion, error) {
	rows, err := queries.ListChangedChallengeCompletions(ctx, db.ListChangedChallengeCompletionsParams(revisions))
	return convert.Slice(rows, toCompletion), err
}

func upsertCompletion(ctx context.Context, tx *record.Tx, input api.ChallengeCompletionInput) (db.ChallengeCompletion, error) {
	day, err := tx.ResolveLocalDay(input.CompletedAt, input.TimeZone)
	if err != nil {
		return db.ChallengeCompletion{}, err
	}
	row, err := tx.UpsertChallengeCompletion(ctx, db.UpsertChallengeCompletionParams{
		ID:          input.ID,
		UserID:      tx.Member.ID,
		ChallengeID: input.ChallengeID,
		IsGentle:    input.IsGentle,
		LocalDate:   day.Date,
		CompletedAt: input.CompletedAt,
		TimeZone:    day.TimeZone,
		Revision:    tx.Revision,
	})
	if err != nil {
		return db.ChallengeCompletion{}, err
	}
	return row, pillarday.MarkDone(ctx, tx, api.PillarPhysical, row.LocalDate)
}

func toCompletion(row db.ChallengeCompletion) api.ChallengeCompletion {
	return api.ChallengeCompletion{
		ID:          row.ID,
		ChallengeID: row.ChallengeID,
		IsGentle:    row.IsGentle,
		LocalDate:   row.LocalDate,
		CompletedAt: row.CompletedAt,
		TimeZone:    &row.TimeZone,
		Revision:    row.Revision,
	}
}
