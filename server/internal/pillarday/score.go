package pillarday

const (
	pointsPerPillar = 30
	balancePenalty  = 10
	maxScore        = 100
)

// ComputeScore returns the alignment score of a day with doneCount finished pillars.
// recoveryPct is nil when the day has no recovery reading.
func ComputeScore(doneCount int, recoveryPct *int) int {
	score := doneCount * pointsPerPillar
	if doneCount == 1 {
		score -= balancePenalty
	}
	if recoveryPct != nil {
		score += (*recoveryPct + 5) / 10
	}
	return min(score, maxScore)
}
