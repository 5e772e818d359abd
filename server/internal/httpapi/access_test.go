package httpapi_test

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

// compilePrivatePattern matches the texts and ids that only the owner and their coach may see.
func compilePrivatePattern(r apitest.Records) *regexp.Regexp {
	ids := uuid.UUIDs{r.Workout.ID, r.Completion.ID, r.SpiritPractice.ID, r.BodyMetric.ID, r.Photo.ID, r.ReplyID, r.EscalationID, r.ImportID}
	ids = append(ids, r.Owner.ListNotifications()[0].ID)
	return regexp.MustCompile(strings.Join(append(ids.Strings(), apitest.PrivateText, r.Owner.User.Email, `"`+r.TeamCode+`"`), "|"))
}

func TestNoUnauthorizedCallerReadsOrChangesAMembersRecords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	records := server.CreateRecords()
	cases, privatePattern := loadCases(t, server, records), compilePrivatePattern(records)
	otherMember, unassignedCoach := server.CreateCoachedMember()
	lowerTier, teamAdmin := server.CreateMember(), server.CreateAdmin()
	unassignedCoach.PurchaseTier(api.TierElite)
	teamAdmin.PurchaseTier(api.TierElite)
	expectedExport := apitest.Get[map[string]any](records.Owner, "/export")

	for _, c := range cases {
		getStatus := func(send sendFunc) int {
			response := c.sendRequest(send, nil)
			assert.NotRegexp(t, privatePattern, string(response.Body), c.operationID)
			return response.Status
		}
		actual := nonOwnerStatuses{
			anonymous:       getStatus(server.Send),
			otherMember:     getStatus(otherMember.Send),
			lowerTier:       getStatus(lowerTier.Send),
			unassignedCoach: getStatus(unassignedCoach.Send),
			teamAdmin:       getStatus(teamAdmin.Send),
		}
		assert.Equal(t, c.expected, actual, c.operationID)
	}

	assert.Equal(t, expectedExport, apitest.Get[map[string]any](records.Owner, "/export"))
}

// This shows that the unauthorized requests fail because of who sends them.
func TestAuthorizedCallerCanMakeEveryPrivateRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	records := server.CreateRecords()

	for _, c := range loadCases(t, server, records) {
		if isPrivate := c.operation.Security == nil; isPrivate {
			response := c.sendRequest(c.selectAuthorizedCaller(records).Send, nil)
			assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", c.operationID, response.Body)
		}
	}
}

func TestCoachCannotReadAForeignWorkoutThroughTheirOwnMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, coach := server.CreateCoachedMember()
	foreignID := server.CreateMember().FinishWorkouts(1, apitest.StartTime).ID

	coach.Send(http.MethodGet, fmt.Sprintf("/coach/members/%s/workouts/%s", owner.User.ID, foreignID), nil).RequireStatus(http.StatusNotFound)
}
