//go:build integration

package faulttest_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

type request struct {
	method, path string
	body         any
}

// listContendedWrites returns writes that lock the member's row, a shared post and a shared team.
func listContendedWrites(postID uuid.UUID, teamCode string) []request {
	workout := apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 60, 8))
	entry := newJournalEntry(workout.StartedAt)
	postPath := "/community/posts/" + postID.String()
	return []request{
		{http.MethodPost, "/teams/join", api.TeamCodeInput{Code: teamCode}},
		{http.MethodPost, "/workouts", workout},
		{http.MethodPut, postPath + "/like", nil},
		{http.MethodPost, "/journal", entry},
		{http.MethodPost, postPath + "/comments", api.CommentInput{ID: uuid.New(), Body: "Well done."}},
		{http.MethodPost, "/checkins", apitest.NewCheckInInput(api.CheckInKindDaily, apitest.StartTime)},
		{http.MethodPatch, "/me", api.UserPatch{DisplayName: new("Maya")}},
		{http.MethodPost, "/community/posts", api.PostInput{ID: uuid.New(), Body: "Done.", WorkoutID: &workout.ID}},
		{http.MethodDelete, "/journal/" + entry.ID.String(), nil},
		{http.MethodDelete, "/workouts/" + workout.ID.String(), nil},
	}
}

func TestWritesAtTenTimesThePoolSizeSucceed(t *testing.T) {
	t.Parallel()
	const writersPerMember = 5
	server := apitest.NewServer(t)
	members := make([]*apitest.Member, 10*server.Database.Pool.Config().MaxConns/writersPerMember)
	for index := range members {
		members[index] = server.CreateMember()
		members[index].UpdateProfile(api.UserPatch{HasAcceptedGuidelines: new(true)})
	}
	post := apitest.Decode[api.Post](members[0].Send(http.MethodPost, "/community/posts", api.PostInput{ID: uuid.New(), Body: "Hello."}))
	team := server.CreateAdmin().SaveTeam(apitest.NewTeamInput(api.TeamMetricWorkouts))

	var writers sync.WaitGroup
	for index := range len(members) * writersPerMember {
		writers.Go(func() {
			for range 3 {
				for _, write := range listContendedWrites(post.ID, *team.Code) {
					response := members[index/writersPerMember].Send(write.method, write.path, write.body)
					assert.Less(t, response.Status, http.StatusMultipleChoices, "%s %s: %s", write.method, write.path, response.Body)
				}
			}
		})
	}
	writers.Wait()
}
