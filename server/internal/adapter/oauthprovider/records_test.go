package oauthprovider

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"tercet/internal/calendar"
	"tercet/internal/wearable"
)

const (
	// firstDate is 2026-10-20, and lastDate is 2026-10-26.
	firstDate = calendar.Date(20746)
	lastDate  = firstDate + 6

	workoutTimes = `"startedAt": "2026-10-26T07:00:00Z", "endedAt": "2026-10-26T07:30:00Z"`
	// validRecord decodes both as a sleep and as a workout.
	validRecord = `{"date": "2026-10-26", "sleepMin": 440, "id": "run", ` + workoutTimes + `}`
)

// fixedBody is a transport that returns its value as the body of every response.
type fixedBody string

func (b fixedBody) RoundTrip(*http.Request) (*http.Response, error) {
	recorder := httptest.NewRecorder()
	_, err := recorder.WriteString(string(b))
	return recorder.Result(), err
}

func fetchFromBody(t *testing.T, body string) (wearable.Records, error) {
	t.Helper()
	source := provider{config: Config{DataURL: "https://provider.test"}, client: &http.Client{Transport: fixedBody(body)}}
	return source.FetchRecords(t.Context(), "token", firstDate, lastDate)
}

func FuzzFetchedReadingsHaveDistinctDatesWithinTheRange(f *testing.F) {
	f.Add(`{"records": [` + validRecord + `, {"date": "2026-10-26", "sleepMin": 30}, {"date": "2026-10-19"}, {"date": "2026-10-27"}, null]}`)
	f.Add(`{"records": [], "nextPageToken": "repeated"}`)
	f.Fuzz(func(t *testing.T, page string) {
		records, _ := fetchFromBody(t, page)

		seenDates := map[calendar.Date]bool{}
		for _, reading := range records.Readings {
			require.True(t, reading.Date >= firstDate && reading.Date <= lastDate && !seenDates[reading.Date], reading.Date.String())
			seenDates[reading.Date] = true
		}
	})
}

func FuzzFetchedWorkoutHasAStorableID(f *testing.F) {
	f.Add(validRecord)
	f.Add(`{` + workoutTimes + `}`)
	f.Add(`{"id": "` + strings.Repeat("é", maxWorkoutIDLength+1) + `", ` + workoutTimes + `}`)
	f.Fuzz(func(t *testing.T, record string) {
		records, _ := fetchFromBody(t, `{"records": [`+record+`]}`)

		for _, workout := range records.Workouts {
			require.True(t, workout.ID != "" && utf8.ValidString(workout.ID), workout.ID)
			require.LessOrEqual(t, utf8.RuneCountInString(workout.ID), maxWorkoutIDLength)
		}
	})
}

func FuzzMalformedRecordDoesNotBlockTheNext(f *testing.F) {
	f.Add(`{"date": 20261026, "id": {}}`)
	f.Add(`{"date": "2026-02-30", "hrvMs": 1e999, "startedAt": "yesterday"}`)
	f.Fuzz(func(t *testing.T, record string) {
		page := `{"records": [` + record + `, ` + validRecord + `]}`
		if !json.Valid([]byte(record)) || !json.Valid([]byte(page)) || len(page) > maxPageBytes {
			return
		}

		records, err := fetchFromBody(t, page)

		require.NoError(t, err)
		require.NotEmpty(t, records.Readings)
		require.Equal(t, "run", records.Workouts[len(records.Workouts)-1].ID)
	})
}
