// Package spiritpractice stores the time that a member spends in audio sessions and timers.
package spiritpractice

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

const completionPct = 80

// IsComplete reports whether enough of a practice was played to complete the spirit pillar.
func IsComplete(durationSec, playedSec int) bool {
	return playedSec*100 >= durationSec*completionPct
}

// Save creates a practice or raises its playedSec. It does not check the tier, so a title that
// was played offline before a downgrade still counts.
func Save(
	ctx context.Context, store *record.Store, content *catalog.Catalog, owner member.Member, idempotencyKey *string,
	input api.SpiritPracticeInput,
) (api.SpiritPractice, error) {
	if input.AudioSessionID != nil {
		if _, isFound := content.FindAudioSession(*input.AudioSessionID); !isFound {
			return api.SpiritPractice{}, problem.NewInvalidField("audioSessionId",
				"must be a catalog audio session id, got %q", *input.AudioSessionID)
		}
	}
	row, err := record.Save(ctx, store, owner, idempotencyKey, record.Upsert[db.SpiritPractice]{
		Collection: api.CollectionSpiritPractices,
		RecordID:   input.ID,
		GetRow: func(tx *record.Tx) (db.SpiritPractice, error) {
			return tx.GetSpiritPractice(ctx, db.GetSpiritPracticeParams{ID: input.ID, UserID: owner.ID})
		},
		UpsertRow: func(tx *record.Tx) (db.SpiritPractice, error) { return upsertPractice(ctx, tx, input) },
	})
	return toPractice(row), err
}

// ListChanged returns the practices of one sync page.
func ListChanged(ctx context.Context, queries *db.Queries, revisions record.RevisionRange) ([]api.SpiritPractice, error) {
	rows, err := queries.ListChangedSpiritPractices(ctx, db.ListChangedSpiritPracticesParams(revisions))
	return convert.Slice(rows, toPractice), err
}

func upsertPractice(ctx context.Context, tx *record.Tx, input api.SpiritPracticeInput) (db.SpiritPractice, error) {
	day, err := tx.ResolveLocalDay(input.StartedAt, input.TimeZone)
	if err != nil {
		return db.SpiritPractice{}, err
	}
	row, err := tx.UpsertSpiritPractice(ctx, db.UpsertSpiritPracticeParams{
		ID:             input.ID,
		UserID:         tx.Member.ID,
		AudioSessionID: input.AudioSessionID,
		LocalDate:      day.Date,
		StartedAt:      input.StartedAt,
		TimeZone:       day.TimeZone,
		DurationSec:    input.DurationSec,
		PlayedSec:      input.PlayedSec,
		Revision:       tx.Revision,
	})
	if err != nil || !IsComplete(row.DurationSec, row.PlayedSec) {
		return row, err
	}
	return row, pillarday.MarkDone(ctx, tx, api.PillarSpirit, row.LocalDate)
}

func toPractice(row db.SpiritPractice) api.SpiritPractice {
	return api.SpiritPractice{
		ID:             row.ID,
		AudioSessionID: row.AudioSessionID,
		LocalDate:      row.LocalDate,
		StartedAt:      row.StartedAt,
		TimeZone:       &row.TimeZone,
		DurationSec:    row.DurationSec,
		PlayedSec:      row.PlayedSec,
		Revision:       row.Revision,
	}
}
