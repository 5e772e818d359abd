package oauthprovider

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/recovery"
	"tercet/internal/wearable"
)

const (
	maxPageCount = 50
	maxPageBytes = 1 << 20
	// maxWorkoutIDLength is the maxLength of ExternalId in openapi.yaml.
	maxWorkoutIDLength = 200
)

// Page is one page of a collection in the provider's contract.
type Page[Record any] struct {
	Records       []Record `json:"records"`
	NextPageToken string   `json:"nextPageToken"`
}

// SleepRecord is one sleep, with the readings taken during it.
type SleepRecord struct {
	recovery.Reading
	IsNap      bool `json:"isNap"`
	IsUnscored bool `json:"isUnscored"`
}

func (p *provider) FetchRecords(ctx context.Context, accessToken string, firstDate, lastDate calendar.Date) (wearable.Records, error) {
	query := url.Values{"startDate": {firstDate.String()}, "endDate": {lastDate.String()}}
	sleeps, err := fetchCollection[SleepRecord](ctx, p, accessToken, "recovery", maps.Clone(query))
	if err != nil {
		return wearable.Records{}, err
	}
	sleeps = slices.DeleteFunc(sleeps, func(sleep SleepRecord) bool {
		return sleep.IsNap || sleep.IsUnscored || sleep.Date < firstDate || sleep.Date > lastDate
	})
	workouts, err := fetchCollection[api.WatchWorkout](ctx, p, accessToken, "workouts", query)
	return wearable.Records{Readings: selectLongestSleeps(sleeps), Workouts: slices.DeleteFunc(workouts, hasInvalidID)}, err
}

// hasInvalidID reports an id that cannot be the key that detects a repeated workout.
func hasInvalidID(workout api.WatchWorkout) bool {
	return workout.ID == "" || utf8.RuneCountInString(workout.ID) > maxWorkoutIDLength
}

func selectLongestSleeps(sleeps []SleepRecord) []recovery.Reading {
	readingByDate := map[calendar.Date]recovery.Reading{}
	for _, sleep := range sleeps {
		longest, hasDate := readingByDate[sleep.Date]
		if !hasDate || convert.ValueOrZero(sleep.SleepMin) > convert.ValueOrZero(longest.SleepMin) {
			readingByDate[sleep.Date] = sleep.Reading
		}
	}
	return slices.Collect(maps.Values(readingByDate))
}

// fetchCollection reads every page. It skips a malformed record, which must not block the others.
func fetchCollection[Record any](ctx context.Context, p *provider, accessToken, collection string, query url.Values) ([]Record, error) {
	var records []Record
	for range maxPageCount {
		page, err := p.fetchPage(ctx, accessToken, strings.TrimSuffix(p.config.DataURL, "/")+"/"+collection+"?"+query.Encode())
		if err != nil {
			return nil, fmt.Errorf("fetch %s: %w", collection, err)
		}
		for _, encoded := range page.Records {
			var decoded Record
			if json.Unmarshal(encoded, &decoded) == nil {
				records = append(records, decoded)
			}
		}
		if page.NextPageToken == "" {
			return records, nil
		}
		query.Set("pageToken", page.NextPageToken)
	}
	return nil, fmt.Errorf("collection %s has more than %d pages", collection, maxPageCount)
}

func (p *provider) fetchPage(ctx context.Context, accessToken, pageURL string) (page Page[json.RawMessage], err error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, pageURL, nil)
	if err != nil {
		return page, err
	}
	request.Header.Set("Authorization", "Bearer "+accessToken)
	response, err := p.client.Do(request)
	if err != nil {
		return page, err
	}
	defer response.Body.Close()
	if err = checkStatus(response); err == nil {
		err = json.NewDecoder(io.LimitReader(response.Body, maxPageBytes)).Decode(&page)
	}
	return page, err
}
