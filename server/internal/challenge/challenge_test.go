package challenge_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func TestGentleChallengeCompletesThePhysicalPillar(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	input := api.ChallengeCompletionInput{
		ID: uuid.New(), ChallengeID: server.Catalog.Challenges[0].ID, IsGentle: true, CompletedAt: server.Clock.Now(),
	}

	member.Send(http.MethodPost, "/challenge-completions", input).RequireStatus(http.StatusOK)

	assert.True(t, member.GetToday().PillarDay.PhysicalDone)
}

func TestUnknownChallengeIsAFieldError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	input := api.ChallengeCompletionInput{ID: uuid.New(), ChallengeID: "unknown-challenge", CompletedAt: server.Clock.Now()}

	member.Send(http.MethodPost, "/challenge-completions", input).RequireInvalidField("challengeId")
}
