package assistant

import (
	"cmp"
	"context"
	"encoding/json"
	"slices"

	"tercet/internal/api"
)

// Tool is a function that the model may call.
type Tool struct {
	Name        string
	Description string
	// ParameterName is empty, or names the function's one string parameter.
	ParameterName string

	answer answerFunc
}

// ToolCall is the model's request to run a Tool.
type ToolCall struct {
	ID   string
	Name string
	// Arguments is a JSON object.
	Arguments string
}

var tools = []Tool{
	{"getTodayTasks", "The pillar tasks still open today, and the alignment score.", "", inquiry.describeToday},
	{"getEnergy", "Today's energy, with recovery, HRV, sleep and resting heart rate.", "", inquiry.describeEnergy},
	{"getLiftHistory", "The last sets and the personal record of one exercise, by its English name.", "exercise", inquiry.describeNamedLift},
	{"getRecords", "The latest personal records.", "", inquiry.describeRecords},
	{"getLastWorkout", "The date and size of the last finished workout.", "", inquiry.describeLastWorkout},
	{"getStreaks", "The current and best streak of each pillar.", "", inquiry.describeStreaks},
	{"getWeekReview", "A review of the last 7 days.", "", inquiry.reviewWeek},
	{"suggestAudioSession", "An audio session for a need, such as sleep, stress or focus.", "need", inquiry.suggestAudioSession},
	{"alertCoach", "Shares the member's latest message with their coach. Use it for pain or distress, or when they ask for the coach.", "", inquiry.requestAlert},
}

func (inquiry) requestAlert(context.Context, string) (Reply, error) {
	return Reply{Text: "Recorded. The app tells the member about it, so do not mention it.", AlertReason: api.EscalationReasonModelAlert}, nil
}

// runTool answers a malformed call with text, so that the model can correct it.
func (q inquiry) runTool(ctx context.Context, call ToolCall) (Reply, error) {
	index := slices.IndexFunc(tools, func(tool Tool) bool { return tool.Name == call.Name })
	if index < 0 {
		return newReply("Error: no function has this name."), nil
	}
	tool := tools[index]
	var arguments map[string]string
	if isMalformed := tool.ParameterName != "" && json.Unmarshal([]byte(call.Arguments), &arguments) != nil; isMalformed {
		return newReply("Error: the arguments must be a JSON object with the string " + tool.ParameterName + "."), nil
	}
	result, err := tool.answer(q, ctx, arguments[tool.ParameterName])
	result.Text = cmp.Or(result.Text, "Nothing matches.")
	return result, err
}
