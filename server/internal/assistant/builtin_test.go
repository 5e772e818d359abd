package assistant_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/convert"
)

func TestBuiltInResponderAnswersEachPhrasing(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierElite)
	owner.SaveRecovery()
	owner.SaveWorkout(apitest.NewWorkoutInput("2026-10-20T10:00:00Z", apitest.NewSet("bench-press", 70, 5), apitest.NewSet("hammer-curl", 12, 10)))
	owner.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 62.5, 8), apitest.NewSet("back-squat", 90, 5)))

	for expected, questions := range map[string][]string{
		"Still open today: a few lines in your journal and a meditation": {
			"What is left for today?", "whats left", "what should I do today", "Am I done?", "what's my alignment score",
		},
		"a day to push. That comes from recovery of 74%, HRV of 61 ms": {
			"How is my energy?", "am I recovered", "should I go hard today?", "How did I sleep?", "what's my HRV", "do I need a rest day?",
		},
		"Bench press, last done today: 62.5 kg × 8. Your record is 70 kg × 5, set on 20 October.": {
			"What did I bench last time?", "bench PR", "what's my best bench press?", "how much can I bench", "When was my last bench?", "bench press",
			"What should I bench next time?",
		},
		"Back squat, last done today":          {"squat max?", "how are my squats going"},
		"Front squat is not in your history":   {"What is my front squat record?"},
		"Hammer curl, last done on 20 October": {"how heavy were my curls?"},
		"Your latest records":                  {"show my PRs", "any personal bests?"},
		"today, with 2 sets across 2":          {"When did I last train?", "what was my last workout"},
		"physical 1 day (best 1)":              {"How are my streaks?", "how many days in a row?"},
		"physical on 2 days":                   {"How was my week?", "weekly recap please", "how am I doing?", "how many workouts this week?"},
		"Walk through a quiet house":           {"I can't sleep", "a meditation before bed?"},
		"of breathwork":                        {"I'm stressed", "suggest some breathwork"},
		"of meditation":                        {"Suggest a session to unwind", "which meditation should I do today?"},
		"I cannot give medical advice":         {"my knee hurts when I squat"},
		"I cannot answer that one":             {"What is the capital of Peru?", "How much protein should I eat today?"},
	} {
		for _, question := range questions {
			assert.Contains(t, owner.SendChatMessage(question).Reply.Text, expected, question)
		}
	}
}

func TestLiftIsDescribedInTheMembersUnit(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierElite)
	owner.UpdateProfile(api.UserPatch{WeightUnit: new(api.WeightUnitLb)})
	owner.SaveWorkout(apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 135*convert.KilogramsPerPound, 8)))

	assert.Contains(t, owner.SendChatMessage("last bench?").Reply.Text, "135 lb × 8")
}

func TestUnansweredQuestionOffersToShareItWithTheCoach(t *testing.T) {
	t.Parallel()
	exchange := apitest.NewServer(t).CreateMemberInTier(api.TierElite).SendChatMessage("Is a belt useful?")

	expected := api.ChatAction{Type: api.ChatActionTypeAskCoach, Label: "Ask coach", TargetID: new(exchange.Message.ID.String())}
	assert.Equal(t, []api.ChatAction{expected}, exchange.Reply.Actions)
}

func TestStatementIsRecalled200MessagesLater(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).CreateMemberInTier(api.TierElite)
	owner.SendChatMessage("my half marathon is on 3 May")
	for range 50 {
		owner.SendChatMessage("when is my marathon")
		owner.SendChatMessage("thanks")
	}

	assert.Equal(t, "You told me today: “my half marathon is on 3 May”", owner.SendChatMessage("when is my marathon?").Reply.Text)
}

func TestAnotherMembersStatementIsNotRecalled(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateMemberInTier(api.TierElite).SendChatMessage("my half marathon is on 3 May")

	assert.Contains(t, server.CreateMemberInTier(api.TierElite).SendChatMessage("when is my marathon?").Reply.Text, "I cannot answer")
}
