package workoutcsv

import (
	"cmp"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"tercet/internal/words"
)

const (
	minYear            = 1971
	minMonthNameLength = 3
	// defaultClock keeps a date without a time far from both midnights.
	defaultClock = "12:00:00"
)

var (
	// serialPattern matches the days since serialEpoch, which a spreadsheet saves for an unformatted date.
	serialPattern = regexp.MustCompile(`^\d{5}([.,]\d+)?$`)
	serialEpoch   = time.Date(1899, time.December, 30, 0, 0, 0, 0, time.UTC)

	clockPattern = regexp.MustCompile(`[t ](\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?(?:([ap])\.? ?m\.?)?$`)
	// fillerPattern matches weekdays, ordinal suffixes and the Spanish and Portuguese "de".
	fillerPattern = regexp.MustCompile(`^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bde\b|(\d)(?:st|nd|rd|th)\b`)

	// monthNames are in English, German, French, Spanish, Italian, Portuguese and Dutch.
	monthNames = []string{
		"january januar jänner janvier enero gennaio janeiro januari",
		"february februar février febrero febbraio fevereiro februari",
		"march märz mrz mars marzo março maart mrt",
		"april avril abril aprile",
		"may mai mayo maggio maio mei",
		"june juni juin junio giugno junho",
		"july juli juillet julio luglio julho",
		"august août agosto augustus",
		"september septembre septiembre settembre setembro",
		"october oktober octobre octubre ottobre outubro",
		"november novembre noviembre novembro",
		"december dezember décembre diciembre dicembre dezembro",
	}
)

// timestamp holds both readings of a cell. They differ only for a date such as 01/02/2024, and an
// impossible reading is the zero time.
type timestamp struct{ dayFirst, monthFirst time.Time }

func parseTimestamp(cell string) timestamp {
	date, clock := splitClock(strings.Join(strings.Fields(strings.ToLower(expandSerial(cell))), " "))
	parts := strings.Fields(words.Normalize(fillerPattern.ReplaceAllString(date, "$1")))
	if len(parts) != 3 {
		return timestamp{}
	}
	first, second, third := parts[0], parts[1], parts[2]
	var wallClock time.Time
	switch {
	case findMonth(first) != "":
		wallClock = buildTime(third, findMonth(first), second, clock)
	case len(first) == len("2006"):
		wallClock = buildTime(first, cmp.Or(findMonth(second), second), third, clock)
	case findMonth(second) != "" || strings.Contains(date, "."):
		wallClock = buildTime(third, cmp.Or(findMonth(second), second), first, clock)
	default:
		return timestamp{dayFirst: buildTime(third, second, first, clock), monthFirst: buildTime(third, first, second, clock)}
	}
	return timestamp{wallClock, wallClock}
}

// expandSerial formats a serial date as a timestamp, and returns any other cell as it is.
func expandSerial(cell string) string {
	match := serialPattern.FindStringSubmatch(cell)
	if match == nil {
		return cell
	}
	dayCount, _ := strconv.ParseFloat(strings.Replace(cell, ",", ".", 1), 64)
	wallClock := serialEpoch.Add(time.Duration(dayCount * float64(24*time.Hour))).Round(time.Second)
	if hasFraction := match[1] != ""; hasFraction {
		return wallClock.Format(time.DateTime)
	}
	return wallClock.Format(time.DateOnly)
}

// splitClock separates a final time of day, and returns it on the 24-hour clock.
func splitClock(text string) (date, clock string) {
	match := clockPattern.FindStringSubmatch(text)
	if match == nil {
		return text, defaultClock
	}
	hour, _ := strconv.Atoi(match[1])
	switch match[4] {
	case "a":
		hour %= 12
	case "p":
		hour = hour%12 + 12
	}
	return strings.TrimSuffix(text, match[0]), fmt.Sprintf("%02d:%s:%s", hour, match[2], cmp.Or(match[3], "00"))
}

// findMonth returns the number of the only month that has a name starting with prefix, or "".
func findMonth(prefix string) (number string) {
	for index, names := range monthNames {
		if len(prefix) < minMonthNameLength || !strings.Contains(" "+names, " "+prefix) {
			continue
		}
		if number != "" {
			return ""
		}
		number = strconv.Itoa(index + 1)
	}
	return number
}

func buildTime(year, month, day, clock string) time.Time {
	if len(year) == len("06") {
		year = "20" + year
	}
	wallClock, err := time.Parse("2006 1 2 15:04:05", strings.Join([]string{year, month, day, clock}, " "))
	if err != nil || wallClock.Year() < minYear {
		return time.Time{}
	}
	return wallClock
}
