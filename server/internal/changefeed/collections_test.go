package changefeed_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/calendar"
	"tercet/internal/catalog"
)

type jsonObject = map[string]any

// collectionCase is one stored record of a synced collection.
type collectionCase struct {
	collection api.Collection
	path       string
	input      any
	// edit holds new values for some of the record's fields.
	edit jsonObject

	server *apitest.Server
	owner  *apitest.Member
	stored jsonObject
}

var deletableCollections = []api.Collection{
	api.CollectionWorkouts, api.CollectionRoutines, api.CollectionJournalEntries, api.CollectionBodyMetrics,
}

// runCollectionCases stores a record under the idempotency key "create" and runs checkCase, for
// each of the given collections or, without any, for all that clients post to.
func runCollectionCases(t *testing.T, checkCase func(t *testing.T, testCase collectionCase), collections ...api.Collection) {
	t.Helper()
	content, err := catalog.Load()
	require.NoError(t, err)
	now := apitest.MustParseTime(apitest.StartTime)
	testCases := []collectionCase{
		{
			collection: api.CollectionCheckIns, path: "/checkins", edit: jsonObject{"note": "edited"},
			input: apitest.NewCheckInInput(api.CheckInKindDaily, apitest.StartTime),
		},
		{
			collection: api.CollectionWorkouts, path: "/workouts", edit: jsonObject{"title": "edited"},
			input: apitest.NewWorkoutInput(apitest.StartTime, apitest.NewSet("bench-press", 60, 8)),
		},
		{
			collection: api.CollectionRoutines, path: "/routines", edit: jsonObject{"name": "edited"},
			input: apitest.NewRoutineInput("bench-press"),
		},
		{
			collection: api.CollectionCustomExercises, path: "/custom-exercises", edit: jsonObject{"isArchived": true},
			input: apitest.NewCustomExerciseInput(api.LoadTypeExternal),
		},
		{
			collection: api.CollectionChallengeCompletions, path: "/challenge-completions", edit: jsonObject{"isGentle": true},
			input: api.ChallengeCompletionInput{ID: uuid.New(), ChallengeID: content.Challenges[0].ID, CompletedAt: now},
		},
		{
			collection: api.CollectionJournalEntries, path: "/journal", edit: jsonObject{"body": "edited"},
			input: api.JournalEntryInput{ID: uuid.New(), Kind: api.JournalKindJournal, CreatedAt: now, Body: "original"},
		},
		{
			collection: api.CollectionSpiritPractices, path: "/spirit-practices", edit: jsonObject{"playedSec": 200.0},
			input: api.SpiritPracticeInput{ID: uuid.New(), StartedAt: now, DurationSec: 300, PlayedSec: 100},
		},
		{
			collection: api.CollectionBodyMetrics, path: "/body-metrics", edit: jsonObject{"weightKg": 82.4, "date": "2026-10-20"},
			input: api.BodyMetricInput{ID: uuid.New(), Date: calendar.DateOf(now), WeightKg: new(83.0)},
		},
	}
	for _, testCase := range testCases {
		if len(collections) > 0 && !slices.Contains(collections, testCase.collection) {
			continue
		}
		t.Run(string(testCase.collection), func(t *testing.T) {
			testCase.server = apitest.NewServer(t)
			testCase.owner = testCase.server.CreateMember()
			testCase.stored = apitest.Decode[jsonObject](testCase.sendCreate())
			checkCase(t, testCase)
		})
	}
}

func (c collectionCase) sendCreate() apitest.Response {
	return c.owner.Send(http.MethodPost, c.path, c.input, apitest.WithIdempotencyKey("create"))
}

// sendEdit posts the whole stored record with the edit applied, as the app does.
func (c collectionCase) sendEdit(member *apitest.Member) apitest.Response {
	body := maps.Clone(c.stored)
	maps.Copy(body, c.edit)
	body["baseRevision"] = c.stored["revision"]
	return member.Send(http.MethodPost, c.path, body)
}

func (c collectionCase) sendDelete(member *apitest.Member) apitest.Response {
	return member.Send(http.MethodDelete, fmt.Sprint(c.path, "/", c.stored["id"]), nil)
}

func (c collectionCase) listSyncedRecords(member *apitest.Member) []jsonObject {
	type changePage struct {
		Records map[api.Collection][]jsonObject
	}
	return apitest.Decode[changePage](member.Send(http.MethodGet, "/sync", nil)).Records[c.collection]
}

func TestEditOfAWholeStoredRecordReachesTheFeed(t *testing.T) {
	t.Parallel()
	runCollectionCases(t, func(t *testing.T, testCase collectionCase) {
		edited := apitest.Decode[jsonObject](testCase.sendEdit(testCase.owner))

		assert.Subset(t, edited, testCase.edit)
		assert.Greater(t, edited["revision"], testCase.stored["revision"])
		assert.Equal(t, []jsonObject{edited}, testCase.listSyncedRecords(testCase.owner))
	})
}

func TestRepeatedIdempotencyKeyChangesNothing(t *testing.T) {
	t.Parallel()
	runCollectionCases(t, func(t *testing.T, testCase collectionCase) {
		testCase.sendEdit(testCase.owner).RequireStatus(http.StatusOK)
		expected := testCase.owner.ListChanges(0)

		testCase.sendCreate().RequireStatus(http.StatusOK)

		assert.Equal(t, expected, testCase.owner.ListChanges(0))
	})
}

func TestUpsertOfAnotherMembersRecordReturnsNotFound(t *testing.T) {
	t.Parallel()
	runCollectionCases(t, func(t *testing.T, testCase collectionCase) {
		testCase.sendEdit(testCase.server.CreateMember()).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)

		assert.Equal(t, []jsonObject{testCase.stored}, testCase.listSyncedRecords(testCase.owner))
	})
}

func TestFeedOmitsAnotherMembersRecords(t *testing.T) {
	t.Parallel()
	runCollectionCases(t, func(t *testing.T, testCase collectionCase) {
		assert.Equal(t, []jsonObject{}, testCase.listSyncedRecords(testCase.server.CreateMember()))
	})
}

func TestDeleteOfAnotherMembersRecordReturnsNotFound(t *testing.T) {
	t.Parallel()
	runCollectionCases(t, func(t *testing.T, testCase collectionCase) {
		testCase.sendDelete(testCase.server.CreateMember()).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)

		assert.Len(t, testCase.listSyncedRecords(testCase.owner), 1)
	}, deletableCollections...)
}

func TestRepeatedDeleteReachesTheFeedOnce(t *testing.T) {
	t.Parallel()
	runCollectionCases(t, func(t *testing.T, testCase collectionCase) {
		testCase.sendDelete(testCase.owner).RequireStatus(http.StatusNoContent)
		testCase.sendDelete(testCase.owner).RequireStatus(http.StatusNoContent)

		expected := api.Deletion{Collection: testCase.collection, ID: testCase.stored["id"].(string), Revision: 2}
		assert.Equal(t, []api.Deletion{expected}, testCase.owner.ListChanges(0).Deletions)
	}, deletableCollections...)
}

func TestNoWriteRestoresADeletedRecord(t *testing.T) {
	t.Parallel()
	runCollectionCases(t, func(t *testing.T, testCase collectionCase) {
		testCase.sendDelete(testCase.owner).RequireStatus(http.StatusNoContent)

		testCase.owner.Send(http.MethodPost, testCase.path, testCase.input).RequireProblem(http.StatusGone, api.ProblemCodeRecordDeleted)

		assert.Empty(t, testCase.listSyncedRecords(testCase.owner))
	}, deletableCollections...)
}
