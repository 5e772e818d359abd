package personalrecord

import (
	"math"

	"tercet/internal/api"
	"tercet/internal/convert"
)

const (
	// e1rmRepDivisor is the 30 of e1rm = weight × (1 + reps / 30).
	e1rmRepDivisor  = 30
	maxAssistanceKg = 500
	maxReps         = 100
)

// ComputeScore orders the sets of one exercise: a set beats another when its score is higher.
// It is 0 for a set that can hold no record. Scores are integers, so equal lifts always tie.
func ComputeScore(loadType api.LoadType, weightKg *float64, reps *int) int64 {
	if reps == nil {
		return 0
	}
	switch loadType {
	case api.LoadTypeExternal:
		return roundToGrams(convert.ValueOrZero(weightKg) * float64(e1rmRepDivisor+*reps))
	case api.LoadTypeBodyweight:
		return int64(*reps)
	case api.LoadTypeAssisted:
		// One gram less assistance outranks any number of reps.
		return roundToGrams(maxAssistanceKg-convert.ValueOrZero(weightKg))*maxReps + int64(*reps)
	default:
		return 0
	}
}

func computeE1RMKg(weightKg float64, reps int) float64 {
	return weightKg * float64(e1rmRepDivisor+reps) / e1rmRepDivisor
}

func roundToGrams(weightKg float64) int64 {
	return int64(math.Round(weightKg * 1000))
}
