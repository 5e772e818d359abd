// Package importer adds the workouts of another app's export to a member's history. They count toward the
// records, but no pillar day, streak, milestone or leaderboard.
package importer

import (
	"context"
	"io"
	"time"

	"golang.org/x/sync/semaphore"

	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/ratelimit"
	"tercet/internal/record"
	"tercet/internal/spool"
	"tercet/internal/workout"
	"tercet/internal/workoutcsv"
)

const (
	maxFileBytes             = 50 << 20
	maxConcurrentImportCount = 2
)

var (
	importLimit = ratelimit.Limit{Name: "imports and previews per member", MaxAttemptCount: 200, Window: time.Hour}
	// importSemaphore bounds the memory that parsed files take in this process.
	importSemaphore = semaphore.NewWeighted(maxConcurrentImportCount)
)

// ImportFile stores what is new in upload or, in a dry run, only counts it.
func ImportFile(
	ctx context.Context, store *record.Store, content *catalog.Catalog, owner member.Member, upload io.Reader, params api.ImportWorkoutsParams,
) (api.ImportResult, error) {
	if err := importLimit.CountAttempt(ctx, store, owner.ID.String()); err != nil {
		return api.ImportResult{}, err
	}
	spooled, err := spool.Create()
	if err != nil {
		return api.ImportResult{}, err
	}
	defer spooled.Close()
	sizeBytes, err := spooled.ReceiveUpload(upload, maxFileBytes)
	if err != nil {
		return api.ImportResult{}, err
	}

	if err := importSemaphore.Acquire(ctx, 1); err != nil {
		return api.ImportResult{}, err
	}
	defer importSemaphore.Release(1)
	file, err := workoutcsv.Parse(io.NewSectionReader(spooled, 0, sizeBytes), workoutcsv.Options{
		WeightUnit:  convert.ValueOrZero(params.WeightUnit),
		DateOrder:   convert.ValueOrZero(params.DateOrder),
		MaxDate:     owner.Zones.DateAt(store.Now()) + 1,
		MaxSetCount: workout.MaxSetCount,
	})
	switch {
	case err != nil:
		return api.ImportResult{}, err
	case convert.ValueOrZero(params.DryRun):
		changes, err := buildPlan(ctx, store.Queries, content, owner, store.Now(), file)
		return changes.result, err
	case file.NeedsWeightUnit && params.WeightUnit == nil:
		return api.ImportResult{}, problem.New(api.ProblemCodeWeightUnitRequired, "weightUnit is required, because file does not state the unit of its weights")
	}
	return record.Write(ctx, store, owner, nil, func(tx *record.Tx) (api.ImportResult, error) {
		changes, err := buildPlan(ctx, tx.Queries, content, owner, tx.Now, file)
		if err == nil && changes.result.SetCount > 0 {
			err = changes.applyChanges(ctx, tx, content)
		}
		return changes.result, err
	})
}

// ListImports returns owner's imports, newest first.
func ListImports(ctx context.Context, store *record.Store, owner member.Member) ([]api.Import, error) {
	rows, err := store.ListImports(ctx, owner.ID)
	return convert.Slice(rows, func(row db.Import) api.Import {
		return api.Import{
			ID:           row.ID,
			Format:       api.ImportFormat(row.Format),
			WorkoutCount: row.WorkoutCount,
			SetCount:     row.SetCount,
			FirstDate:    row.FirstDate,
			LastDate:     row.LastDate,
			CreatedAt:    row.CreatedAt,
		}
	}), err
}
