// Package workoutcsv parses the CSV exports of Strong, Hevy and FitNotes, also after a spreadsheet saved them.
package workoutcsv

import (
	"cmp"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/problem"
	"tercet/internal/words"
)

const (
	maxSkippedRowCount = 50_000
	maxQuotedLength    = 40
)

// Options resolve what a file leaves ambiguous, and set the limits on its rows.
type Options struct {
	// WeightUnit and DateOrder may be empty.
	WeightUnit  api.WeightUnit
	DateOrder   api.DateOrder
	MaxDate     calendar.Date
	MaxSetCount int
}

// File is a parsed export.
type File struct {
	Format api.ImportFormat
	// Workouts are oldest first, and each has a set.
	Workouts    []*Workout
	SkippedRows []api.SkippedRow
	// NeedsWeightUnit is true when a weight depends on Options.WeightUnit.
	NeedsWeightUnit bool
}

// Workout is the rows that share a start and a title.
type Workout struct {
	// Key is the same in every export of the workout, even after it is renamed or loses its seconds.
	Key string
	// Start is the member's wall-clock time, held in UTC.
	Start time.Time
	// Duration is 0 when the file has no plausible one.
	Duration time.Duration
	Title    string
	Note     string
	Sets     []Set
}

// Set has Reps, DurationSec or both. A missing number is 0.
type Set struct {
	ExerciseName string
	WeightKg     float64
	Reps         int
	DurationSec  int
	IsWarmup     bool
	Note         string
}

type workoutIdentity struct {
	start time.Time
	title string
}

type parser struct {
	Options
	file              File
	decimalMark       string
	workoutByIdentity map[workoutIdentity]*Workout
	timestampByCell   map[string]timestamp
}

// Parse reads an export. Every set row ends up in a workout or in SkippedRows.
func Parse(content io.Reader, options Options) (File, error) {
	source, err := readTable(content)
	if err != nil {
		return File{}, err
	}
	p := parser{
		Options:           options,
		file:              File{Format: source.header.format, SkippedRows: []api.SkippedRow{}},
		workoutByIdentity: map[workoutIdentity]*Workout{},
		timestampByCell:   map[string]timestamp{},
	}
	if err := p.detectConventions(source); err != nil {
		return File{}, err
	}
	for current := range source.iterateRows {
		if skipped := p.addRow(current); skipped != nil {
			skipped.LineNumber = current.lineNumber
			p.file.SkippedRows = append(p.file.SkippedRows, *skipped)
		}
		if len(p.file.SkippedRows) > maxSkippedRowCount {
			first := p.file.SkippedRows[0]
			return File{}, problem.New(api.ProblemCodeUnrecognizedFile,
				"file must have at most %d unreadable rows; the first is line %d (%s)", maxSkippedRowCount, first.LineNumber, first.Reason)
		}
	}
	sortAndAssignKeys(p.file.Workouts)
	return p.file, nil
}

// addRow returns nil for a row that it added, and for one that is no set.
func (p *parser) addRow(current row) *api.SkippedRow {
	if current.isMalformed() {
		return newSkippedRow(api.SkipReasonMalformedRow, "")
	}
	if slices.Contains(nonSetTypes, strings.ToLower(current.getCell(setTypeColumn))) {
		return nil
	}
	start, isValid := p.parseTime(current.getCell(startColumn))
	if !isValid {
		return newSkippedRow(api.SkipReasonInvalidDate, current.getCell(startColumn))
	}
	if calendar.DateOf(start) > p.MaxDate {
		return newSkippedRow(api.SkipReasonFutureDate, current.getCell(startColumn))
	}
	set, skipped := p.parseSet(current)
	if skipped != nil {
		return skipped
	}

	identity := workoutIdentity{start, words.Normalize(current.getCell(titleColumn))}
	parent := p.workoutByIdentity[identity]
	if parent == nil {
		parent = &Workout{Start: start, Title: current.getName(titleColumn), Duration: p.parseWorkoutDuration(current, start)}
		p.workoutByIdentity[identity], p.file.Workouts = parent, append(p.file.Workouts, parent)
	}
	if len(parent.Sets) == p.MaxSetCount {
		return newSkippedRow(api.SkipReasonTooManySets, "")
	}
	parent.Note, parent.Sets = cmp.Or(parent.Note, current.getNote(workoutNoteColumn)), append(parent.Sets, set)
	return nil
}

func newSkippedRow(reason api.SkipReason, cell string) *api.SkippedRow {
	return &api.SkippedRow{Reason: reason, Value: convert.OmitZero(convert.Truncate(cell, maxQuotedLength))}
}

func sortAndAssignKeys(workouts []*Workout) {
	slices.SortFunc(workouts, func(left, right *Workout) int {
		return cmp.Or(left.Start.Truncate(time.Minute).Compare(right.Start.Truncate(time.Minute)),
			strings.Compare(left.Title, right.Title), left.Start.Compare(right.Start))
	})
	countByMinute := map[string]int{}
	for _, parsed := range workouts {
		minute := parsed.Start.Format("2006-01-02T15:04")
		parsed.Key = fmt.Sprintf("%s/%d", minute, countByMinute[minute])
		countByMinute[minute]++
	}
}
