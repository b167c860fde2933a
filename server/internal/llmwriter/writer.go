// Package llmwriter writes stories and reports, and classifies drafts, with a chat-completions server
// that the operator runs.
package llmwriter

import (
	"context"
	"embed"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"strings"
	"text/template"
	"time"

	"fablelamp/server/internal/modelserver"
	"fablelamp/server/internal/writing"
)

const (
	maxReplyBytes = 1 << 20
	// callTimeout bounds a call whose context has a later deadline or none.
	callTimeout = 2 * time.Minute
	// reasoningTokenCount leaves room for a model that thinks before it answers.
	reasoningTokenCount = 1024
)

// errUnusableReply marks a 200 reply that is truncated or is not the requested JSON.
var errUnusableReply = errors.New("unusable reply")

//go:embed prompts/*.tmpl
var promptFiles embed.FS

var prompts = template.Must(template.New("").Funcs(template.FuncMap{"join": strings.Join}).ParseFS(promptFiles, "prompts/*.tmpl"))

// Config locates the server. BaseURL ends in "/v1", and APIKey may be empty.
type Config struct {
	BaseURL string
	Model   string
	APIKey  string
}

// Writer implements writing.StoryWriter and moderation.Classifier.
type Writer struct {
	client *modelserver.Client
	model  string
}

// New returns a Writer. It makes no request.
func New(config Config) *Writer {
	return &Writer{client: modelserver.New(config.BaseURL, config.APIKey, maxReplyBytes), model: config.Model}
}

// completion is one call to the model.
type completion struct {
	// name is the name of the prompt template and of the schema.
	name string
	// promptValues fills the system prompt and must hold no user text.
	promptValues any
	// userData holds all user text. It is sent as JSON, so that it cannot end its own delimiters.
	userData      map[string][]string
	redactor      redactor
	schema        schema
	maxTokenCount int
	temperature   float64
	seed          uint64
}

// complete is the only path to the server. It decodes the model's JSON into result.
func (writer *Writer) complete(ctx context.Context, call completion, result any) error {
	var systemPrompt strings.Builder
	if err := prompts.ExecuteTemplate(&systemPrompt, call.name+".tmpl", call.promptValues); err != nil {
		return fmt.Errorf("render prompt %s: %w", call.name, err)
	}
	userMessage, err := json.Marshal(call.redactor.redactFields(call.userData))
	if err != nil {
		return fmt.Errorf("encode user data: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, callTimeout)
	defer cancel()
	body, err := writer.client.Post(ctx, "/chat/completions", map[string]any{
		"model": writer.model,
		"messages": []map[string]string{
			{"role": "system", "content": systemPrompt.String()},
			{"role": "user", "content": string(userMessage)},
		},
		"response_format": map[string]any{
			"type":        "json_schema",
			"json_schema": map[string]any{"name": call.name, "strict": true, "schema": call.schema},
		},
		"max_tokens":  call.maxTokenCount + reasoningTokenCount,
		"temperature": call.temperature,
		"seed":        call.seed % math.MaxInt32,
	})
	if err != nil {
		return err
	}
	return decodeReply(body, result)
}

// markInvalidDraft makes an unusable reply worth a regeneration, and leaves a server failure as it is.
func markInvalidDraft(err error) error {
	if errors.Is(err, errUnusableReply) {
		return fmt.Errorf("%w: %w", writing.ErrInvalidDraft, err)
	}
	return err
}
