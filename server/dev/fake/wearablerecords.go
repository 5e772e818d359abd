package fake

import (
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"
	"strings"

	"tercet/internal/adapter/oauthprovider"
	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/recovery"
)

const wearablePageSize = 10

// GenerateReading returns the reading of date in a series that rises and falls through every energy
// state, and is well recovered on lastDate.
func GenerateReading(date, lastDate calendar.Date) recovery.Reading {
	ageDays := float64(lastDate - date)
	strain := 0.45 - 0.45*math.Cos(0.7*ageDays) + 0.25*math.Sin(1.9*ageDays)
	return recovery.Reading{
		Date:        date,
		HRVMs:       new(math.Round(68 - 17*strain)),
		HRVMethod:   api.HrvMethodRmssd,
		RestingHR:   new(54 + 7*strain),
		SleepMin:    new(460 - 80*strain + 25*math.Sin(2.6*ageDays)),
		RecoveryPct: new(74 - 42*strain),
	}
}

func (p *WearableProvider) listRecords(writer http.ResponseWriter, request *http.Request) {
	accountID := p.verifyToken("access", strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "))
	var firstDate, lastDate calendar.Date
	err := errors.Join(firstDate.UnmarshalText([]byte(request.FormValue("startDate"))), lastDate.UnmarshalText([]byte(request.FormValue("endDate"))))
	switch state := p.getAccount(accountID); {
	case accountID == "" || state.IsAccessTokenExpired:
		writer.WriteHeader(http.StatusUnauthorized)
	case err != nil:
		writer.WriteHeader(http.StatusBadRequest)
	case state.FailureStatus != 0:
		writer.Header().Set("Retry-After", "3600")
		writer.WriteHeader(state.FailureStatus)
	case request.PathValue("collection") == "workouts":
		writePage(writer, request, state.Workouts)
	default:
		writePage(writer, request, state.listSleeps(firstDate, lastDate))
	}
}

func (a *WearableAccount) listSleeps(firstDate, lastDate calendar.Date) []oauthprovider.SleepRecord {
	var sleeps []oauthprovider.SleepRecord
	for date := firstDate; date <= lastDate; date++ {
		if replacements, isReplaced := a.SleepsByDate[date]; isReplaced {
			sleeps = append(sleeps, replacements...)
		} else {
			sleeps = append(sleeps, oauthprovider.SleepRecord{Reading: GenerateReading(date, lastDate)})
		}
	}
	return sleeps
}

func writePage[Record any](writer http.ResponseWriter, request *http.Request, records []Record) {
	offset, _ := strconv.Atoi(request.FormValue("pageToken"))
	page := oauthprovider.Page[Record]{Records: records[min(offset, len(records)):]}
	if len(page.Records) > wearablePageSize {
		page.Records, page.NextPageToken = page.Records[:wearablePageSize], strconv.Itoa(offset+wearablePageSize)
	}
	_ = json.NewEncoder(writer).Encode(page)
}
