package llmwriter

import (
	"encoding/json"
	"fmt"
	"strings"
)

type chatReply struct {
	Choices []struct {
		FinishReason string `json:"finish_reason"`
		Message      struct {
			Content string `json:"content"`
		} `json:"message"`
	} `json:"choices"`
}

// decodeReply tolerates a <think> block, a preamble and a code fence around the JSON object.
func decodeReply(body []byte, result any) error {
	var reply chatReply
	if err := json.Unmarshal(body, &reply); err != nil || len(reply.Choices) == 0 {
		return fmt.Errorf("body of %d bytes is not a chat completion", len(body))
	}
	choice := reply.Choices[0]
	if choice.FinishReason == "length" {
		return fmt.Errorf("%w: truncated at the token limit", errUnusableReply)
	}
	content := choice.Message.Content
	if _, answer, hasReasoning := strings.Cut(content, "</think>"); hasReasoning {
		content = answer
	}
	start := strings.IndexByte(content, '{')
	if start < 0 {
		return fmt.Errorf("%w: content has no JSON object", errUnusableReply)
	}
	if err := json.NewDecoder(strings.NewReader(content[start:])).Decode(result); err != nil {
		return fmt.Errorf("%w: %w", errUnusableReply, err)
	}
	return nil
}

// cleanText reduces model text to single-spaced printable characters. PostgreSQL rejects a NUL.
func cleanText(text string) string {
	return strings.Join(strings.FieldsFunc(text, func(character rune) bool { return character <= ' ' }), " ")
}
