package assistant

import (
	"fmt"
	"regexp"
	"strings"

	"tercet/internal/calendar"
)

// compilePhrases returns a pattern that matches any of the expressions as whole words of normalized text.
func compilePhrases(expressions ...string) *regexp.Regexp {
	return regexp.MustCompile(`\b(?:` + strings.Join(expressions, "|") + `)\b`)
}

func formatCount(count int, noun string) string {
	if count != 1 {
		noun += "s"
	}
	return fmt.Sprintf("%d %s", count, noun)
}

// formatDate returns a phrase such as "yesterday" or "on 3 May".
func (q inquiry) formatDate(date calendar.Date) string {
	switch localDate := q.getLocalDate(); {
	case date == localDate:
		return "today"
	case date == localDate-1:
		return "yesterday"
	case date.Time().Year() == localDate.Time().Year():
		return date.Time().Format("on 2 January")
	default:
		return date.Time().Format("on 2 January 2006")
	}
}
