package llmwriter

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/writing"
)

func buildReportRequest() writing.ReportRequest {
	return writing.ReportRequest{
		Hero: writing.Hero{FirstName: "Mila"}, Age: 5, ThemeID: "big-worries", SkillID: "belly-breathing",
		Pages: []string{"Mila S-1042 breathed."}, PrivateTerms: []string{"S-1042"},
	}
}

func buildReportReply() reportReply {
	return reportReply{Summary: "We read.", Questions: []string{"Who?", "What?", "Why?"}, HomeTip: "Breathe together."}
}

func TestWriteReportReturnsTheText(t *testing.T) {
	text, err := startServerWithContent(t, encodeJSON(t, buildReportReply())).writer.WriteReport(t.Context(), buildReportRequest())

	require.NoError(t, err)
	assert.Equal(t, writing.ReportText{Summary: "We read.", Questions: [3]string{"Who?", "What?", "Why?"}, HomeTip: "Breathe together."}, text)
}

func TestWriteReportRejectsInvalidText(t *testing.T) {
	for name, corrupt := range map[string]func(*reportReply){
		"two questions": func(reply *reportReply) { reply.Questions = reply.Questions[:2] },
		"empty tip":     func(reply *reportReply) { reply.HomeTip = " " },
		"long question": func(reply *reportReply) { reply.Questions[0] = strings.Repeat("a", maxQuestionLength+1) },
		"diagnosis":     func(reply *reportReply) { reply.Summary = "Mila may have an anxiety disorder." },
	} {
		reply := buildReportReply()
		corrupt(&reply)

		_, err := startServerWithContent(t, encodeJSON(t, reply)).writer.WriteReport(t.Context(), buildReportRequest())

		assert.ErrorIs(t, err, writing.ErrInvalidDraft, name)
	}
}

func TestNextRevisionHasAnotherPrompt(t *testing.T) {
	model := startServerWithContent(t, encodeJSON(t, buildReportReply()))
	request := buildReportRequest()
	_, _ = model.writer.WriteReport(t.Context(), request)
	firstPrompt, _ := model.readMessages(t)

	request.Revision++
	_, _ = model.writer.WriteReport(t.Context(), request)

	secondPrompt, _ := model.readMessages(t)
	assert.NotEqual(t, firstPrompt, secondPrompt)
}
