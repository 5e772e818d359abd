package workoutcsv

import (
	"cmp"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/words"
)

type column int

const (
	startColumn column = iota
	endColumn
	workoutDurationColumn
	titleColumn
	workoutNoteColumn
	exerciseColumn
	setTypeColumn
	weightColumn
	weightUnitColumn
	repsColumn
	setDurationColumn
	noteColumn
)

// These are keyed by a header's lowercase words.
var (
	columnByName = map[string]column{
		"date": startColumn, "start time": startColumn, "end time": endColumn,
		"duration": workoutDurationColumn, "duration sec": workoutDurationColumn, "workout duration": workoutDurationColumn,
		"workout name": titleColumn, "title": titleColumn,
		"workout notes": workoutNoteColumn, "description": workoutNoteColumn,
		"exercise name": exerciseColumn, "exercise title": exerciseColumn, "exercise": exerciseColumn,
		"set order": setTypeColumn, "set type": setTypeColumn,
		"weight": weightColumn, "weight unit": weightUnitColumn, "reps": repsColumn,
		"seconds": setDurationColumn, "duration seconds": setDurationColumn, "time": setDurationColumn,
		"notes": noteColumn, "exercise notes": noteColumn, "comment": noteColumn,
	}
	formatByExerciseName = map[string]api.ImportFormat{
		"exercise name": api.ImportFormatStrong, "exercise title": api.ImportFormatHevy, "exercise": api.ImportFormatFitNotes,
	}
	weightUnitByName = map[string]api.WeightUnit{
		"kg": api.WeightUnitKg, "kgs": api.WeightUnitKg, "lb": api.WeightUnitLb, "lbs": api.WeightUnitLb,
	}
	// translatedStrongNames is the layout that Strong keeps in every language.
	translatedStrongNames = []string{
		"date", "workout name", "duration", "exercise name", "set order", "weight", "reps", "distance", "seconds", "notes", "workout notes", "rpe",
	}
)

type header struct {
	format        api.ImportFormat
	cells         []string
	indexByColumn map[column]int
	// weightUnit is empty unless the weight column's name states it.
	weightUnit api.WeightUnit
}

func parseHeader(cells []string) (parsed header, isRecognized bool) {
	names := convert.Slice(cells, words.Normalize)
	if isTranslated := slices.Index(names, "rpe") == len(translatedStrongNames)-1 && !slices.Contains(names, "exercise name") &&
		!slices.Contains(names, "exercise title"); isTranslated {
		names = translatedStrongNames
	}
	parsed = header{cells: cells, indexByColumn: map[column]int{}}
	// Of two columns with one meaning, the first counts.
	for index, name := range slices.Backward(names) {
		if unit, hasUnit := weightUnitByName[strings.TrimPrefix(name, "weight ")]; hasUnit || name == "weight" {
			name, parsed.weightUnit = "weight", unit
		}
		if known, isKnown := columnByName[name]; isKnown {
			parsed.indexByColumn[known] = index
		}
		parsed.format = cmp.Or(formatByExerciseName[name], parsed.format)
	}
	for _, required := range []column{startColumn, exerciseColumn, weightColumn, repsColumn} {
		if _, isPresent := parsed.indexByColumn[required]; !isPresent {
			return header{}, false
		}
	}
	return parsed, true
}

// row has no cells when its quotes are malformed.
type row struct {
	header     *header
	lineNumber int
	cells      []string
}

// isMalformed accepts a row without its last cells, which spreadsheets omit when they are empty. An
// extra cell means that an unquoted separator has shifted the values.
func (r row) isMalformed() bool {
	return len(r.cells) > len(r.header.cells) || len(r.cells) <= max(r.header.indexByColumn[weightColumn], r.header.indexByColumn[repsColumn])
}

func (r row) getCell(selected column) string {
	if index, isPresent := r.header.indexByColumn[selected]; isPresent && index < len(r.cells) {
		return strings.TrimSpace(r.cells[index])
	}
	return ""
}

func (r row) getName(selected column) string {
	return strings.Join(strings.Fields(norm.NFC.String(r.getCell(selected))), " ")
}

func (r row) getNote(selected column) string {
	return strings.ReplaceAll(r.getCell(selected), `\n`, "\n")
}
