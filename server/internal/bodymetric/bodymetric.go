// Package bodymetric stores a member's weight, body fat and waist measurements.
package bodymetric

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// Save creates or replaces a measurement.
func Save(
	ctx context.Context, store *record.Store, owner member.Member, idempotencyKey *string, input api.BodyMetricInput,
) (api.BodyMetric, error) {
	if cmp.Or(input.WeightKg, input.BodyFatPct, input.WaistCm) == nil {
		return api.BodyMetric{}, problem.NewInvalidField("weightKg", "is required without bodyFatPct and waistCm")
	}
	row, err := record.Save(ctx, store, owner, idempotencyKey, record.Upsert[db.BodyMetric]{
		Collection: api.CollectionBodyMetrics,
		RecordID:   input.ID,
		GetRow: func(tx *record.Tx) (db.BodyMetric, error) {
			return tx.GetBodyMetric(ctx, db.GetBodyMetricParams{ID: input.ID, UserID: owner.ID})
		},
		UpsertRow: func(tx *record.Tx) (db.BodyMetric, error) { return upsertMetric(ctx, tx, input) },
	})
	return ToBodyMetric(row), err
}

// Delete removes a measurement.
func Delete(ctx context.Context, store *record.Store, owner member.Member, metricID uuid.UUID) error {
	return record.Delete(ctx, store, owner, api.CollectionBodyMetrics, metricID, func(tx *record.Tx) (int64, error) {
		return tx.DeleteBodyMetric(ctx, db.DeleteBodyMetricParams{ID: metricID, UserID: owner.ID})
	})
}

// ListChanged returns the measurements of one sync page.
func ListChanged(ctx context.Context, queries *db.Queries, revisions record.RevisionRange) ([]api.BodyMetric, error) {
	rows, err := queries.ListChangedBodyMetrics(ctx, db.ListChangedBodyMetricsParams(revisions))
	return convert.Slice(rows, ToBodyMetric), err
}

func upsertMetric(ctx context.Context, tx *record.Tx, input api.BodyMetricInput) (db.BodyMetric, error) {
	if err := tx.CheckDate(input.Date); err != nil {
		return db.BodyMetric{}, err
	}
	return tx.UpsertBodyMetric(ctx, db.UpsertBodyMetricParams{
		ID:         input.ID,
		UserID:     tx.Member.ID,
		Date:       input.Date,
		WeightKg:   input.WeightKg,
		BodyFatPct: input.BodyFatPct,
		WaistCm:    input.WaistCm,
		Revision:   tx.Revision,
	})
}

// ToBodyMetric converts a row.
func ToBodyMetric(row db.BodyMetric) api.BodyMetric {
	return api.BodyMetric{
		ID: row.ID, Date: row.Date, WeightKg: row.WeightKg, BodyFatPct: row.BodyFatPct, WaistCm: row.WaistCm, Revision: row.Revision,
	}
}
