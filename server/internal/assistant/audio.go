package assistant

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"tercet/internal/api"
	"tercet/internal/words"
)

const (
	afternoonStartHour = 12
	eveningStartHour   = 18
	morningStartHour   = 4
)

// audioNeeds pairs the words for a need with the title made for it.
var audioNeeds = []struct {
	pattern        *regexp.Regexp
	audioSessionID string
}{
	{compilePhrases(`a?sleep\w*`, `insomnia`, `bed\w*`), "toward-sleep"},
	{compilePhrases(`nervous`, `nerves`, `interview`, `presentation`, `competition`, `race`, `exam`), "four-corners"},
	{compilePhrases(`anxi\w+`, `worr\w+`, `overthink\w*`, `overwhelmed`, `racing`), "name-it-softly"},
	{compilePhrases(`stress\w*`, `calm\w*`, `tense`, `panic\w*`), "steady-breath"},
	{compilePhrases(`focus\w*`, `concentrat\w+`, `distracted`, `scattered`), "one-to-ten"},
	{compilePhrases(`after (?:a |my |the )?(?:training|workout|gym)`, `sore`, `cool ?down`), "after-training"},
	{compilePhrases(`setback`, `failed`, `(?:bad|rough|hard) day`, `disappointed`), "after-a-setback"},
	{compilePhrases(`unwind`, `wind down`, `switch off`, `relax\w*`), "evening-stillness"},
}

var wordStemByAudioKind = map[api.AudioKind]string{
	api.AudioKindMeditation: "meditat", api.AudioKindBreathwork: "breath", api.AudioKindReflection: "reflect",
}

func (q inquiry) suggestAudioSession(_ context.Context, need string) (Reply, error) {
	session := q.selectAudioSession(words.Normalize(need))
	return newReply(
		fmt.Sprintf("Try %s, %s of %s. %s", session.Title, formatCount(session.Minutes, "minute"), session.Kind, session.Description),
		api.ChatAction{Type: api.ChatActionTypeOpenAudioSession, Label: "Play " + session.Title, TargetID: &session.ID},
	), nil
}

// selectAudioSession prefers a title for the need, then the kind that it names, then the time of day.
func (q inquiry) selectAudioSession(need string) api.AudioSession {
	for _, candidate := range audioNeeds {
		if session, isFound := q.Catalog.FindAudioSession(candidate.audioSessionID); isFound && candidate.pattern.MatchString(need) {
			return session
		}
	}
	timeOfDay := q.getTimeOfDay()
	scoreSession := func(session api.AudioSession) (score int) {
		if strings.Contains(need, wordStemByAudioKind[session.Kind]) {
			score += 2
		}
		if session.TimeOfDay == timeOfDay {
			score++
		}
		return score
	}
	return slices.MaxFunc(q.Catalog.AudioSessions, func(left, right api.AudioSession) int { return scoreSession(left) - scoreSession(right) })
}

func (q inquiry) getTimeOfDay() api.TimeOfDay {
	now := q.Store.Now()
	switch hour := now.In(q.owner.Zones.ZoneAt(now)).Hour(); {
	case hour < morningStartHour || hour >= eveningStartHour:
		return api.TimeOfDayEvening
	case hour < afternoonStartHour:
		return api.TimeOfDayMorning
	default:
		return api.TimeOfDayAfternoon
	}
}
