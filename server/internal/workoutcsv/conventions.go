package workoutcsv

import (
	"cmp"
	"regexp"
	"strings"
	"time"

	"tercet/internal/api"
	"tercet/internal/problem"
)

// groupedWeightPattern matches the only weights in which a single mark can group thousands.
var groupedWeightPattern = regexp.MustCompile(`^1[.,][01]\d\d$`)

// detectConventions infers the decimal mark and the date order from the rows that show them.
func (p *parser) detectConventions(source table) error {
	var (
		ambiguousRow             *row
		isDayFirst, isMonthFirst bool
	)
	for current := range source.iterateRows {
		if current.isMalformed() {
			continue
		}
		weight := current.getCell(weightColumn)
		if index := strings.LastIndexAny(weight, ".,"); p.decimalMark == "" && index >= 0 && !groupedWeightPattern.MatchString(weight) {
			p.decimalMark = weight[index : index+1]
		}

		parsed := p.getTimestamp(current.getCell(startColumn))
		switch {
		case parsed.dayFirst.Equal(parsed.monthFirst):
		case parsed.monthFirst.IsZero():
			isDayFirst = true
		case parsed.dayFirst.IsZero():
			isMonthFirst = true
		case ambiguousRow == nil:
			ambiguousRow = new(current)
		}
	}

	switch {
	case isDayFirst && !isMonthFirst:
		p.DateOrder = api.DateOrderDayFirst
	case isMonthFirst && !isDayFirst:
		p.DateOrder = api.DateOrderMonthFirst
	case ambiguousRow != nil && p.DateOrder == "":
		return problem.New(api.ProblemCodeAmbiguousDates, "the date %q on line %d can start with the day or the month, so dateOrder is required",
			ambiguousRow.getCell(startColumn), ambiguousRow.lineNumber)
	}
	return nil
}

// getTimestamp parses each distinct cell once, since all rows of a workout repeat its date.
func (p *parser) getTimestamp(cell string) timestamp {
	parsed, isCached := p.timestampByCell[cell]
	if !isCached {
		parsed = parseTimestamp(cell)
		p.timestampByCell[strings.Clone(cell)] = parsed
	}
	return parsed
}

func (p *parser) parseTime(cell string) (wallClock time.Time, isValid bool) {
	parsed := p.getTimestamp(cell)
	wallClock = cmp.Or(parsed.dayFirst, parsed.monthFirst)
	if p.DateOrder == api.DateOrderMonthFirst {
		wallClock = cmp.Or(parsed.monthFirst, parsed.dayFirst)
	}
	return wallClock, !wallClock.IsZero()
}
