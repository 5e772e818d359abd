package workoutcsv_test

import (
	"os"
	"slices"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/convert"
	"tercet/internal/problem"
	"tercet/internal/workoutcsv"
)

const fitNotesHeader = "Date,Exercise,Weight (kgs),Reps,Time\n"

var defaultOptions = workoutcsv.Options{WeightUnit: api.WeightUnitKg, MaxDate: apitest.StartDate, MaxSetCount: 500}

func readSample(t testing.TB, name string) string {
	t.Helper()
	content, err := os.ReadFile("testdata/" + name + ".csv")
	require.NoError(t, err)
	return string(content)
}

func parseText(t *testing.T, text string) workoutcsv.File {
	t.Helper()
	file, err := workoutcsv.Parse(strings.NewReader(text), defaultOptions)
	require.NoError(t, err)
	return file
}

func TestEachFormatGivesItsFirstWorkout(t *testing.T) {
	t.Parallel()
	const benchPress = "Bench Press (Barbell)"
	toKg := func(pounds float64) float64 { return pounds * convert.KilogramsPerPound }
	start := apitest.MustParseTime("2026-03-02T18:05:00Z")
	for name, expected := range map[string]workoutcsv.Workout{
		"strong": {Key: "2026-03-02T18:05/0", Start: start, Duration: 65 * time.Minute, Title: "Push", Sets: []workoutcsv.Set{
			{ExerciseName: benchPress, WeightKg: 40, Reps: 10, IsWarmup: true},
			{ExerciseName: benchPress, WeightKg: 62.5, Reps: 8, Note: "Pause\nWide grip"},
			{ExerciseName: benchPress, WeightKg: 62.5, Reps: 6},
			{ExerciseName: "Plank", DurationSec: 60},
		}},
		"hevy": {Key: "2026-03-02T18:05/0", Start: start, Duration: 55 * time.Minute, Title: "Push", Sets: []workoutcsv.Set{
			{ExerciseName: benchPress, WeightKg: toKg(95), Reps: 10, IsWarmup: true},
			{ExerciseName: benchPress, WeightKg: toKg(135), Reps: 8},
		}},
		"fitnotes": {
			Key: "2026-03-02T12:00/0", Start: apitest.MustParseTime("2026-03-02T12:00:00Z"),
			Sets: slices.Repeat([]workoutcsv.Set{{ExerciseName: "Flat Barbell Bench Press", WeightKg: toKg(137.5), Reps: 8}}, 2),
		},
	} {
		actual := parseText(t, readSample(t, name))

		assert.Equal(t, &expected, actual.Workouts[0], name)
		assert.Empty(t, actual.SkippedRows, name)
	}
}

func TestFileSavedByASpreadsheetGivesTheSameResult(t *testing.T) {
	t.Parallel()
	original := readSample(t, "strong")
	header, body, _ := strings.Cut(original, "\n")
	for name, text := range map[string]string{
		"semicolons and decimal commas": strings.NewReplacer(",", ";", ".", ",").Replace(original),
		"tabs":                          strings.ReplaceAll(original, ",", "\t"),
		"byte order mark and CRLF":      "\ufeff" + strings.ReplaceAll(original, "\n", "\r\n"),
		"a title in another case":       strings.Replace(original, "Push,1h 5m,Plank", "PUSH,1h 5m,Plank", 1),
		"uppercase header":              strings.ToUpper(header) + "\n" + body,
		"title and empty rows":          "My training\n\n" + strings.ReplaceAll(original, "\n", "\n,,,,,,,,,,,\n\n"),
		"grouped thousands":             strings.ReplaceAll(original, "1200", `"1,200"`),
		"day first":                     strings.NewReplacer("2026-03-02", "02/03/2026", "2026-03-14", "14/03/2026").Replace(original),
		"month first":                   strings.NewReplacer("2026-03-02 18:05:00", "3/2/26 6:05 PM", "2026-03-14", "3/14/26").Replace(original),
		"German header": "Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden," +
			"Notizen,Workout-Notizen,RPE\n" + body,
	} {
		assert.Equal(t, parseText(t, original), parseText(t, text), name)
	}
}

func TestDocumentedDateLayoutsAreRead(t *testing.T) {
	t.Parallel()
	for _, date := range []string{
		"2025-07-03T18:00:00", "2025/7/3 18:00", "03.07.2025 18:00", "3 Jul 2025, 18:00", "Jul 3, 2025, 6:00\u202fPM", "3-Jul-25 18:00", "45841.75",
		"3. Juli 2025, 18:00", "3 juil. 2025, 18:00", "3 lug 2025, 18:00", "3 de jul. de 2025, 18:00", "Thursday, July 3rd, 2025 6:00 p.m.",
	} {
		actual := parseText(t, fitNotesHeader+`"`+date+`",Deadlift,100,5,`)

		require.Len(t, actual.Workouts, 1, date)
		assert.Equal(t, apitest.MustParseTime("2025-07-03T18:00:00Z"), actual.Workouts[0].Start, date)
	}
}

func TestUnitColumnAppliesPerRow(t *testing.T) {
	t.Parallel()
	actual := parseText(t, "Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps\n"+
		"2026-03-02 18:05:00;A;Deadlift;1;100;kg;8.0\n2026-03-02 18:05:00;A;Deadlift;D;100;lbs;8\n")

	assert.False(t, actual.NeedsWeightUnit)
	assert.InDelta(t, 100, actual.Workouts[0].Sets[0].WeightKg, 0)
	assert.InDelta(t, 45.359237, actual.Workouts[0].Sets[1].WeightKg, 1e-9)
}

func TestBadRowIsListedAndFailsNothingElse(t *testing.T) {
	t.Parallel()
	for badRow, expected := range map[string]api.SkipReason{
		`2026-03-02,"Deadlift,100,5,`:     api.SkipReasonMalformedRow,
		`2026-03-02,Deadlift,62,5,8,`:     api.SkipReasonMalformedRow,
		`2026-02-30,Deadlift,100,5,`:      api.SkipReasonInvalidDate,
		`2062-03-02,Deadlift,100,5,`:      api.SkipReasonFutureDate,
		`2026-03-02,,100,5,`:              api.SkipReasonMissingExercise,
		`2026-03-02,Deadlift,501,5,`:      api.SkipReasonInvalidWeight,
		`2026-03-02,Deadlift,NaN,5,`:      api.SkipReasonInvalidWeight,
		`2026-03-02,Deadlift,"1,050",5,`:  api.SkipReasonAmbiguousNumber,
		`2026-03-02,Deadlift,100,877777,`: api.SkipReasonInvalidReps,
		`2026-03-02,Plank,,,25:00:00`:     api.SkipReasonInvalidDuration,
		`2026-03-02,Run,,,`:               api.SkipReasonNoRepsOrDuration,
	} {
		actual := parseText(t, fitNotesHeader+"2026-03-02,\"Back\nsquat\",100,5,\n\n"+badRow+"\n2026-03-02,24\" box jump,,5,\n")

		require.Len(t, actual.SkippedRows, 1, badRow)
		assert.Equal(t, expected, actual.SkippedRows[0].Reason, badRow)
		assert.Equal(t, 5, actual.SkippedRows[0].LineNumber, badRow)
		assert.Len(t, actual.Workouts[0].Sets, 2, badRow)
	}
}

func FuzzParse(f *testing.F) {
	for _, name := range []string{"strong", "hevy", "fitnotes"} {
		f.Add(readSample(f, name))
	}
	f.Fuzz(func(t *testing.T, text string) {
		file, err := workoutcsv.Parse(strings.NewReader(text), defaultOptions)
		if err != nil {
			require.ErrorAs(t, err, new(*problem.Error))
		}
		for _, parsed := range file.Workouts {
			require.NotEmpty(t, parsed.Sets)
			require.GreaterOrEqual(t, parsed.Duration, time.Duration(0))
			for _, set := range parsed.Sets {
				isStorable := set.WeightKg >= 0 && set.WeightKg <= 500 && set.Reps >= 0 && set.Reps <= 100 &&
					set.DurationSec >= 0 && set.DurationSec <= 86400 && utf8.ValidString(set.ExerciseName+set.Note)
				require.True(t, isStorable, "%+v", set)
			}
		}
	})
}
