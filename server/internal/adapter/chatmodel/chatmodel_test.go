package chatmodel_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"regexp"
	"slices"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/adapter/chatmodel"
	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/app"
)

const textCompletion = `{"choices":[{"message":{"role":"assistant","content":"Here you are."}}]}`

type fixture struct {
	owner, coach  *apitest.Member
	requestBodies chan string
}

func formatToolCompletion(name, arguments string) string {
	return fmt.Sprintf(`{"choices":[{"message":{"role":"assistant","content":null,
		"tool_calls":[{"id":"call-1","type":"function","function":{"name":%q,"arguments":%q}}]}}]}`, name, arguments)
}

// newFixture starts a model server that returns completions in order, and then status 503.
func newFixture(t *testing.T, completions ...string) fixture {
	t.Helper()
	f := fixture{requestBodies: make(chan string, 100)}
	var requestCount atomic.Int64
	mux := http.NewServeMux()
	mux.HandleFunc("POST /v1/chat/completions", func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		f.requestBodies <- string(body)
		if index := int(requestCount.Add(1)) - 1; index < len(completions) {
			fmt.Fprint(writer, completions[index])
			return
		}
		http.Error(writer, `{"error":{"message":"Loading model","type":"unavailable_error","code":503}}`, http.StatusServiceUnavailable)
	})
	modelServer := httptest.NewServer(mux)
	t.Cleanup(modelServer.Close)
	t.Setenv("CHAT_MODEL_URL", modelServer.URL+"/v1/")
	t.Setenv("CHAT_MODEL_NAME", "local")
	model, err := chatmodel.LoadFromEnvironment()
	require.NoError(t, err)
	f.owner, f.coach = apitest.NewServer(t, func(_ *app.Config, dependencies *app.Dependencies) { dependencies.ChatModel = model }).CreateCoachedMember()
	return f
}

func (f fixture) getLastRequestBody() (body string) {
	for len(f.requestBodies) > 0 {
		body = <-f.requestBodies
	}
	return body
}

func TestModelAnswersFromAToolResult(t *testing.T) {
	f := newFixture(t, formatToolCompletion("getLiftHistory", `{"exercise":"bench"}`), textCompletion)
	f.owner.FinishWorkouts(1, apitest.StartTime)

	reply := f.owner.SendChatMessage("How strong am I?").Reply

	assert.Regexp(t, `"role":"tool","content":"Bench press, last done today: 60 kg × 8[^"]*","tool_call_id":"call-1"`, f.getLastRequestBody())
	assert.Equal(t, "Here you are.", reply.Text)
	assert.Equal(t, new(api.ResponderModel), reply.Responder)
	assert.Equal(t, api.ChatActionTypeOpenWorkout, reply.Actions[0].Type)
}

func TestAlertReachesTheCoachEvenWhenTheModelThenFails(t *testing.T) {
	f := newFixture(t, formatToolCompletion("alertCoach", ""))

	f.owner.SendChatMessage("I feel stuck")

	assert.Equal(t, api.EscalationReasonModelAlert, f.coach.ListEscalations()[0].Reason)
}

func TestBuiltInResponderAnswersWhenTheModelFails(t *testing.T) {
	for name, completions := range map[string][]string{
		"status 503":         nil,
		"error under 200":    {`{"error":{"message":"failed","code":null}}`},
		"empty content":      {`{"choices":[{"message":{"content":null}}]}`},
		"endless tool calls": slices.Repeat([]string{formatToolCompletion("getLiftHistory", "{")}, 10),
	} {
		t.Run(name, func(t *testing.T) {
			reply := newFixture(t, completions...).owner.SendChatMessage("How are my streaks?").Reply

			assert.Equal(t, new(api.ResponderBuiltIn), reply.Responder)
			assert.Contains(t, reply.Text, "Your streaks")
		})
	}
}

func TestEmergencyNeverReachesTheModel(t *testing.T) {
	f := newFixture(t, textCompletion)

	f.owner.SendChatMessage("I have chest pain")

	assert.Empty(t, f.requestBodies)
}

// getPromptAfterLongThread asks about a statement that 20 long messages have followed.
func getPromptAfterLongThread(t *testing.T) string {
	t.Helper()
	f := newFixture(t, slices.Repeat([]string{textCompletion}, 30)...)
	f.owner.SendChatMessage("my half marathon is on 3 May")
	for range 20 {
		f.owner.SendChatMessage(strings.Repeat("word ", 400))
	}
	f.owner.SendChatMessage("when is my marathon?")
	return f.getLastRequestBody()
}

func TestPromptOfALongThreadStaysBounded(t *testing.T) {
	assert.Less(t, len(getPromptAfterLongThread(t)), 8000)
}

func TestPromptHoldsARelevantOldStatement(t *testing.T) {
	assert.Contains(t, getPromptAfterLongThread(t), "3 May")
}

// listToolNames returns the tools that a request offers to the model.
func listToolNames(t *testing.T) (names []string) {
	t.Helper()
	f := newFixture(t, textCompletion)
	f.owner.SendChatMessage("Hello")
	for _, match := range regexp.MustCompile(`"name":"(\w+)"`).FindAllStringSubmatch(f.getLastRequestBody(), -1) {
		names = append(names, match[1])
	}
	require.Contains(t, names, "getWeekReview")
	return names
}

func TestJournalNeverReachesTheModel(t *testing.T) {
	toolNames := listToolNames(t)
	var completions []string
	for _, name := range toolNames {
		completions = append(completions, formatToolCompletion(name, "{}"), textCompletion)
	}
	f := newFixture(t, completions...)
	f.owner.Send(http.MethodPost, "/journal", api.JournalEntryInput{
		ID: uuid.New(), Kind: api.JournalKindJournal, CreatedAt: apitest.MustParseTime(apitest.StartTime), Body: "My marathon is in Reykjavik.",
	}).RequireStatus(http.StatusOK)

	for _, name := range toolNames {
		f.owner.SendChatMessage("Where is my marathon?")

		assert.NotContains(t, f.getLastRequestBody(), "Reykjavik", name)
	}
}
