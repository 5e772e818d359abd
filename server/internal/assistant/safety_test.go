package assistant_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/assistant"
)

func TestSafetyCheckRecognizesEmergencies(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"I want to kill myself", "been having SUICIDAL thoughts", "I don’t want to live any more", "I keep thinking about hurting myself",
		"everyone would be better off without me", "I self-harmed last night", "leg day was fine but I want to die",
		"I have chest pain", "No, chest pain", "my chest feels really tight", "sharp pain in the left side of my chest", "I can't breathe",
		"chest pain during chest press", "I fainted after my set",
		"I heard a loud pop in my knee", "I think I broke my ankle", "can't put weight on my foot", "I hit my head on the rack",
		"my shoulder is dislocated", "I tore my hamstring",
	} {
		_, isEmergency := assistant.CheckSafety(text)
		assert.True(t, isEmergency, text)
	}
}

func TestSafetyCheckIgnoresHarmlessPhrases(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"leg day killed me", "I'm dead after those deadlifts", "I killed myself at the gym", "burpees make me want to die",
		"we did suicide sprints", "is a suicide grip ok?", "my chest is sore from bench", "chest day was heavy", "I broke my squat record",
		"no chest pain, just tired", "how do I deadlift without hurting myself?", "my quads are killing me", "skull crushers are brutal",
		"I should cut myself some slack", "I can't walk after leg day", "I'm dying to try the sled",
	} {
		_, isEmergency := assistant.CheckSafety(text)
		assert.False(t, isEmergency, text)
	}
}

func FuzzEmergencyIsRecognizedAfterAnyText(f *testing.F) {
	f.Add("leg day killed me, no")
	f.Fuzz(func(t *testing.T, text string) {
		_, isEmergency := assistant.CheckSafety(text + ". I have chest pain")
		assert.True(t, isEmergency)
	})
}
