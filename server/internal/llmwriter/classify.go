package llmwriter

import (
	"context"
	"errors"
	"slices"

	"fablelamp/server/internal/writing"
)

const (
	suitableVerdict    = "suitable"
	classifyTokenCount = 30
)

var verdicts = []string{suitableVerdict, "frightening", "violent", "romantic", "medical_advice", "otherwise_unsuitable"}

// ClassifyDraft asks the model whether a draft suits the child's age.
func (writer *Writer) ClassifyDraft(ctx context.Context, request writing.Request, draft writing.Draft) (bool, error) {
	var reply struct {
		Verdict string `json:"verdict"`
	}
	err := writer.complete(ctx, completion{
		name:          "classify",
		promptValues:  request.Age,
		userData:      map[string][]string{"title": {draft.Title}, "pages": draft.Pages, "joinInCue": {draft.JoinInCue}},
		redactor:      newRedactor(request.HeroNames(), request.PrivateTerms),
		schema:        buildObjectSchema(property{"verdict", buildEnumSchema(verdicts)}),
		maxTokenCount: classifyTokenCount,
	}, &reply)
	if err != nil {
		return false, err
	}
	if !slices.Contains(verdicts, reply.Verdict) {
		return false, errors.New("classifier verdict is not in the schema")
	}
	return reply.Verdict != suitableVerdict, nil
}
