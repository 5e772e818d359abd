package chatmodel

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"

	"tercet/internal/assistant"
	"tercet/internal/convert"
)

type completionRequest struct {
	Model    string           `json:"model"`
	Messages []message        `json:"messages"`
	Tools    []toolDefinition `json:"tools"`
}

type message struct {
	Role       string     `json:"role"`
	Content    string     `json:"content"`
	ToolCalls  []toolCall `json:"tool_calls,omitempty"`
	ToolCallID string     `json:"tool_call_id,omitempty"`
}

type toolCall struct {
	ID       string       `json:"id"`
	Type     string       `json:"type"`
	Function functionCall `json:"function"`
}

type functionCall struct {
	Name      string `json:"name"`
	Arguments string `json:"arguments"`
}

type toolDefinition struct {
	Type     string             `json:"type"`
	Function functionDefinition `json:"function"`
}

type functionDefinition struct {
	Name        string          `json:"name"`
	Description string          `json:"description"`
	Parameters  parameterSchema `json:"parameters"`
}

type parameterSchema struct {
	Type       string                       `json:"type"`
	Properties map[string]map[string]string `json:"properties"`
	Required   []string                     `json:"required,omitempty"`
}

func toMessage(turn assistant.Turn) message {
	return message{
		Role:       turn.Role,
		Content:    turn.Content,
		ToolCallID: turn.ToolCallID,
		ToolCalls: convert.Slice(turn.ToolCalls, func(call assistant.ToolCall) toolCall {
			return toolCall{ID: call.ID, Type: "function", Function: functionCall{Name: call.Name, Arguments: call.Arguments}}
		}),
	}
}

func toToolDefinition(tool assistant.Tool) toolDefinition {
	parameters := parameterSchema{Type: "object", Properties: map[string]map[string]string{}}
	if tool.ParameterName != "" {
		parameters.Properties[tool.ParameterName] = map[string]string{"type": "string"}
		parameters.Required = []string{tool.ParameterName}
	}
	return toolDefinition{Type: "function", Function: functionDefinition{Name: tool.Name, Description: tool.Description, Parameters: parameters}}
}

func decodeTurn(body io.Reader) (assistant.Turn, error) {
	var completion struct {
		Choices []struct{ Message message }
	}
	if err := json.NewDecoder(body).Decode(&completion); err != nil {
		return assistant.Turn{}, fmt.Errorf("decode the chat model's response: %w", err)
	}
	if len(completion.Choices) == 0 {
		return assistant.Turn{}, errors.New("the chat model's response has no choices")
	}
	responseMessage := completion.Choices[0].Message
	return assistant.Turn{
		Role:    "assistant",
		Content: responseMessage.Content,
		ToolCalls: convert.Slice(responseMessage.ToolCalls, func(call toolCall) assistant.ToolCall {
			return assistant.ToolCall{ID: call.ID, Name: call.Function.Name, Arguments: call.Function.Arguments}
		}),
	}, nil
}
