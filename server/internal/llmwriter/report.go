package llmwriter

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"fablelamp/server/internal/writing"
)

const (
	maxParagraphLength = 1000
	maxQuestionLength  = 300
	reportTokenCount   = 700
	reportTemperature  = 0.7
)

// reportAngles rotate with the revision, so that Regenerate gives different text.
var reportAngles = []string{
	"the moment in the story when things began to change",
	"what the feeling is like in the body, and how to notice it early",
	"times at home when the skill could help",
	"the people whom the child can turn to",
}

var diagnosisPattern = regexp.MustCompile(`(?i)\b(diagnos|disorder|symptom|ADHD|autis|depression|PTSD|OCD)`)

type reportPrompt struct {
	Age     int
	Session session
	Angle   string
}

type reportReply struct {
	Summary   string   `json:"summary"`
	Questions []string `json:"questions"`
	HomeTip   string   `json:"homeTip"`
}

// WriteReport makes one attempt. An error that wraps writing.ErrInvalidDraft is worth a regeneration.
func (writer *Writer) WriteReport(ctx context.Context, request writing.ReportRequest) (writing.ReportText, error) {
	found, err := findSession(request.ThemeID, request.SkillID)
	if err != nil {
		return writing.ReportText{}, err
	}
	var reply reportReply
	err = writer.complete(ctx, completion{
		name:         "report",
		promptValues: reportPrompt{request.Age, found, reportAngles[request.Revision%len(reportAngles)]},
		userData:     map[string][]string{"child": describeHeroes([]writing.Hero{request.Hero}), "storyPages": request.Pages},
		redactor:     newRedactor([]string{request.Hero.FirstName}, request.PrivateTerms),
		schema: buildObjectSchema(
			property{"summary", buildStringSchema(maxParagraphLength)},
			property{"questions", buildArraySchema(buildStringSchema(maxQuestionLength), len(writing.ReportText{}.Questions))},
			property{"homeTip", buildStringSchema(maxParagraphLength)},
		),
		maxTokenCount: reportTokenCount,
		temperature:   reportTemperature,
		seed:          uint64(request.Revision),
	}, &reply)
	if err != nil {
		return writing.ReportText{}, markInvalidDraft(err)
	}
	return buildReportText(reply)
}

func buildReportText(reply reportReply) (writing.ReportText, error) {
	text := writing.ReportText{Summary: cleanText(reply.Summary), HomeTip: cleanText(reply.HomeTip)}
	isValid := len(reply.Questions) == len(text.Questions) &&
		hasLengthUpTo(text.Summary, maxParagraphLength) && hasLengthUpTo(text.HomeTip, maxParagraphLength)
	copy(text.Questions[:], reply.Questions)
	for index, question := range text.Questions {
		text.Questions[index] = cleanText(question)
		isValid = isValid && hasLengthUpTo(text.Questions[index], maxQuestionLength)
	}
	if !isValid {
		return writing.ReportText{}, fmt.Errorf("%w: a report field is missing or too long", writing.ErrInvalidDraft)
	}
	if diagnosisPattern.MatchString(text.Summary + " " + strings.Join(text.Questions[:], " ") + " " + text.HomeTip) {
		return writing.ReportText{}, fmt.Errorf("%w: a diagnosis is mentioned", writing.ErrInvalidDraft)
	}
	return text, nil
}

func hasLengthUpTo(text string, maxLength int) bool {
	return text != "" && utf8.RuneCountInString(text) <= maxLength
}
