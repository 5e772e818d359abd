package workoutcsv

import (
	"cmp"
	"errors"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
	"unicode"

	"tercet/internal/api"
	"tercet/internal/convert"
)

const (
	maxWeightKg = 500
	maxReps     = 100
	maxDuration = 24 * time.Hour
)

var (
	nonSetTypes     = []string{"rest timer", "note"}
	warmupTypes     = []string{"w", "warmup"}
	workingSetTypes = []string{"d", "f", "normal", "dropset", "failure"}

	groupedNumberPattern = regexp.MustCompile(`^[1-9]\d{0,2}([., \x{a0}\x{202f}'’])\d{3}([.,]\d+)?$`)
	stopwatchPattern     = regexp.MustCompile(`^(?:(\d+):)?(\d+):(\d\d)$`)
	durationCleaner      = strings.NewReplacer(" ", "", "min", "m")

	errAmbiguousNumber = errors.New("the mark can be a decimal mark or a thousands separator")
	errOutOfRange      = errors.New("the value is outside its range")
)

func (p *parser) parseSet(current row) (Set, *api.SkippedRow) {
	setType := strings.ToLower(current.getCell(setTypeColumn))
	set := Set{ExerciseName: current.getName(exerciseColumn), IsWarmup: slices.Contains(warmupTypes, setType), Note: current.getNote(noteColumn)}
	_, setOrderErr := p.parseNumber(setType)
	weightKg, weightErr := p.parseWeightKg(current)
	reps, repsErr := p.parseNumber(current.getCell(repsColumn))
	duration, durationErr := p.parseDuration(current.getCell(setDurationColumn))

	switch {
	case set.ExerciseName == "":
		return set, newSkippedRow(api.SkipReasonMissingExercise, "")
	case setOrderErr != nil && !set.IsWarmup && !slices.Contains(workingSetTypes, setType):
		return set, newSkippedRow(api.SkipReasonUnknownSetType, current.getCell(setTypeColumn))
	case weightErr != nil:
		return set, newSkippedRow(selectReason(weightErr, api.SkipReasonInvalidWeight), current.getCell(weightColumn))
	case repsErr != nil || reps > maxReps || reps != math.Trunc(reps):
		return set, newSkippedRow(api.SkipReasonInvalidReps, current.getCell(repsColumn))
	case durationErr != nil:
		return set, newSkippedRow(selectReason(durationErr, api.SkipReasonInvalidDuration), current.getCell(setDurationColumn))
	case reps == 0 && duration == 0:
		return set, newSkippedRow(api.SkipReasonNoRepsOrDuration, set.ExerciseName)
	}
	set.WeightKg, set.Reps, set.DurationSec = weightKg, int(reps), int(duration.Seconds())
	return set, nil
}

func selectReason(err error, defaultReason api.SkipReason) api.SkipReason {
	if errors.Is(err, errAmbiguousNumber) {
		return api.SkipReasonAmbiguousNumber
	}
	return defaultReason
}

// parseWeightKg takes the unit from the cell, the row, the header or the options, in that order.
func (p *parser) parseWeightKg(current row) (float64, error) {
	cell := current.getCell(weightColumn)
	digits := strings.TrimRightFunc(cell, unicode.IsLetter)
	weight, err := p.parseNumber(cmp.Or(strings.TrimSpace(digits), cell))
	if err != nil || weight == 0 {
		return 0, err
	}
	unit := current.header.weightUnit
	if unitName := cmp.Or(cell[len(digits):], current.getCell(weightUnitColumn)); unitName != "" {
		if unit = weightUnitByName[strings.ToLower(unitName)]; unit == "" {
			return 0, fmt.Errorf("the unit must be kg or lb, got %q", unitName)
		}
	}
	if unit == "" {
		unit, p.file.NeedsWeightUnit = p.WeightUnit, true
	}
	// A preview without a unit assumes pounds, so that it skips no weight that may be valid.
	if unit != api.WeightUnitKg {
		weight *= convert.KilogramsPerPound
	}
	if weight > maxWeightKg {
		return 0, errOutOfRange
	}
	return weight, nil
}

// parseNumber reads a number that is not negative. An empty cell is 0.
func (p *parser) parseNumber(cell string) (float64, error) {
	if cell == "" {
		return 0, nil
	}
	if match := groupedNumberPattern.FindStringSubmatch(cell); match != nil {
		mark, fraction := match[1], match[2]
		canBeDecimalMark := fraction == "" && (mark == "." || mark == ",")
		if canBeDecimalMark && p.decimalMark == "" {
			return 0, errAmbiguousNumber
		}
		if !canBeDecimalMark || mark != p.decimalMark {
			cell = strings.Replace(cell, mark, "", 1)
		}
	}
	number, err := strconv.ParseFloat(strings.Replace(cell, ",", ".", 1), 64)
	if err == nil && (number < 0 || math.IsNaN(number)) {
		return 0, errOutOfRange
	}
	return number, err
}

// parseDuration reads seconds, 1:30, 0:01:30 or 1h 5m.
func (p *parser) parseDuration(cell string) (time.Duration, error) {
	seconds, err := p.parseNumber(cell)
	if errors.Is(err, strconv.ErrSyntax) {
		var duration time.Duration
		duration, err = time.ParseDuration(durationCleaner.Replace(stopwatchPattern.ReplaceAllString(strings.ToLower(cell), "0${1}h${2}m${3}s")))
		seconds = duration.Seconds()
	}
	if seconds < 0 || seconds > maxDuration.Seconds() {
		return 0, errOutOfRange
	}
	return time.Duration(math.Round(seconds)) * time.Second, err
}

// parseWorkoutDuration returns 0 for an unreadable length, and for a workout that was left running.
func (p *parser) parseWorkoutDuration(current row, start time.Time) time.Duration {
	if end, isValid := p.parseTime(current.getCell(endColumn)); isValid && end.After(start) && end.Sub(start) <= maxDuration {
		return end.Sub(start)
	}
	duration, _ := p.parseDuration(current.getCell(workoutDurationColumn))
	return duration
}
