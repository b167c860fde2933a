package llmwriter

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/writing"
)

func TestWriteStoryParsesWrappedJSON(t *testing.T) {
	for name, format := range map[string]string{
		"bare":        "%s",
		"preamble":    "Here is your story:\n%s\nEnjoy!",
		"think block": "<think>Maybe {\"title\": 1}?</think>%s",
		"code fence":  "```json\n%s\n```",
	} {
		t.Run(name, func(t *testing.T) {
			model := startServerWithContent(t, fmt.Sprintf(format, encodeJSON(t, buildReply())))

			draft, err := model.writer.WriteStory(t.Context(), buildRequest())

			require.NoError(t, err)
			assert.Equal(t, "Mila and the Thump", draft.Title)
			assert.Len(t, draft.Scenes, 5)
		})
	}
}

func TestWriteStoryBuildsTheSceneOfAPage(t *testing.T) {
	reply := buildReply()
	reply.Pages[0].Backdrop, reply.Pages[0].Companion, reply.Pages[0].Prop = "forest: the creek bridge", "happy", "lantern"

	draft, err := writeStory(t, buildRequest(), reply)

	require.NoError(t, err)
	expected := scene.Scene{
		Location: "forest", Backdrop: 2, TimeOfDay: "night", Framing: "close", Prop: "lantern",
		Heroes:    []scene.Hero{{HeroIndex: 0, Pose: "sit", Mood: "calm"}},
		Companion: &scene.Companion{ID: "fox", Expression: "happy"},
	}
	expected.Description = scene.Describe(expected, []string{"Mila"})
	assert.Equal(t, expected, draft.Scenes[0])
}

func TestWriteStoryRemovesControlCharacters(t *testing.T) {
	reply := buildReply()
	reply.Title = "Mila\x00and\nthe Thump"

	draft, err := writeStory(t, buildRequest(), reply)

	require.NoError(t, err)
	assert.Equal(t, "Mila and the Thump", draft.Title)
}

func TestWriteStoryRejectsAnInvalidDraft(t *testing.T) {
	for message, corrupt := range map[string]func(*writing.Request, *storyReply){
		"page count":     func(_ *writing.Request, reply *storyReply) { reply.Pages = reply.Pages[:4] },
		"1 sentences":    func(_ *writing.Request, reply *storyReply) { reply.Pages[1].Text = "Mila sat." },
		"placeholder":    func(_ *writing.Request, reply *storyReply) { reply.Pages[1].Text = "[Name] sat. It was late." },
		"vocabulary":     func(_ *writing.Request, reply *storyReply) { reply.Pages[1].Backdrop = "volcano" },
		"title exceeds":  func(_ *writing.Request, reply *storyReply) { reply.Title = strings.Repeat("a", 81) },
		"names the hero": func(request *writing.Request, _ *storyReply) { request.Heroes[0].FirstName = "Noor" },
		"excluded topic": func(request *writing.Request, _ *storyReply) { request.ExcludedTopics = []string{"Books"} },
	} {
		t.Run(message, func(t *testing.T) {
			request, reply := buildRequest(), buildReply()
			corrupt(&request, &reply)

			_, err := writeStory(t, request, reply)

			assert.ErrorIs(t, err, writing.ErrInvalidDraft)
			assert.ErrorContains(t, err, message)
		})
	}
}

func TestCounselorStoryThatModelsTheSkillIsAccepted(t *testing.T) {
	_, err := writeStory(t, buildCounselorRequest("Mila told Mom that Jake scares her on Monday"), buildReply())

	assert.NoError(t, err)
}

func TestCounselorStoryIsRejected(t *testing.T) {
	for _, testCase := range []struct{ note, thirdPage, message string }{
		{"", "Mila felt better. That was all.", "lacks the keywords"},
		{"", "Mila breathed into her belly. It was a coping skill.", "therapy vocabulary"},
		{"She cries every day at drop-off", "Mila breathed into her belly. She cries every day at drop-off.", "note is quoted"},
		{"Jake Miller bullies her", "Mila breathed into her belly. Then Jake came.", "is named"},
		{"jake bullies her", "Mila breathed into her belly. Then Jake came.", "is named"},
		{"bullied by Jake", "Mila breathed into her belly. Jake came.", "is named"},
	} {
		reply := buildReply()
		reply.Pages[2].Text = testCase.thirdPage

		_, err := writeStory(t, buildCounselorRequest(testCase.note), reply)

		assert.ErrorIs(t, err, writing.ErrInvalidDraft, testCase)
		assert.ErrorContains(t, err, testCase.message)
	}
}

func TestCounselorPromptHoldsTheStepsOfTheSkill(t *testing.T) {
	model := startServerWithContent(t, encodeJSON(t, buildReply()))

	_, err := model.writer.WriteStory(t.Context(), buildCounselorRequest(""))

	require.NoError(t, err)
	systemPrompt, _ := model.readMessages(t)
	assert.Contains(t, systemPrompt, "- Rest one hand on your belly.")
}

func TestGroupWithoutNamesGetsFourFiguresAndACue(t *testing.T) {
	request, reply := buildRequest(), buildReply()
	request.Heroes, request.IsGroup, reply.JoinInCue = nil, true, "Everyone says thump."

	draft, err := writeStory(t, request, reply)

	require.NoError(t, err)
	assert.Len(t, draft.Scenes[0].Heroes, 4)
	assert.Equal(t, "Everyone says thump.", draft.JoinInCue)
}

func TestSceneShowsAtMostSixOfTheNamedChildren(t *testing.T) {
	names := []string{"Al", "Bo", "Cy", "Di", "Ed", "Flo", "Gus", "Hal"}

	assert.Equal(t, []int{1, 2, 3, 4, 5, 6}, selectHeroIndexes("Bo, Cy, Di, Ed, Flo, Gus and Hal ran.", names))
}

func TestTenConsecutiveStoriesGetTenPlots(t *testing.T) {
	model := startServerWithContent(t, encodeJSON(t, buildReply()))
	systemPrompts := map[string]bool{}
	for storyCount := range 10 {
		request := buildRequest()
		request.History.StoryCount = storyCount
		_, err := model.writer.WriteStory(t.Context(), request)
		require.NoError(t, err)
		systemPrompt, _ := model.readMessages(t)
		systemPrompts[systemPrompt] = true
	}

	assert.Len(t, systemPrompts, 10)
}

type recordedReply struct {
	Status int
	Body   string
}

func readRecordedReplies(t *testing.T) map[string]recordedReply {
	source, err := os.ReadFile("testdata/llama-server-replies.json")
	require.NoError(t, err)
	var replies map[string]recordedReply
	require.NoError(t, json.Unmarshal(source, &replies))
	return replies
}

func TestRecordedSuccessIsDecoded(t *testing.T) {
	var result struct{ Pages []string }

	require.NoError(t, decodeReply([]byte(readRecordedReplies(t)["success"].Body), &result))

	assert.Len(t, result.Pages, 5)
}

func TestOnlyARecordedReplyWithStatus200IsWorthARegeneration(t *testing.T) {
	for name, reply := range readRecordedReplies(t) {
		_, err := startServer(t, reply.Status, reply.Body).writer.WriteStory(t.Context(), buildRequest())

		require.Error(t, err, name)
		assert.Equal(t, reply.Status == http.StatusOK, errors.Is(err, writing.ErrInvalidDraft), name)
	}
}

func TestErrorOmitsTheTextThatTheServerEchoes(t *testing.T) {
	reply := readRecordedReplies(t)["max_length_2000"]

	_, err := startServer(t, reply.Status, reply.Body).writer.WriteStory(t.Context(), buildRequest())

	assert.EqualError(t, err, "POST /chat/completions: status 500")
}

// BenchmarkWriteLongStory measures the time added to the model's own: the server replies at once.
func BenchmarkWriteLongStory(b *testing.B) {
	request, reply := buildRequest(), buildReply()
	request.Length, request.ReadingLevel = writing.Long, writing.Fluent
	for index := range 600 {
		request.PrivateTerms = append(request.PrivateTerms, fmt.Sprintf("S-%d", index))
	}
	page := reply.Pages[0]
	page.Text = strings.Repeat("Mila lifted her lantern and went to find out what the noise could be. ", 8)
	reply.Pages = slices.Repeat([]pageReply{page}, 12)
	writer := startServerWithContent(b, encodeJSON(b, reply)).writer
	classifier := startServerWithContent(b, `{"verdict": "suitable"}`).writer
	for b.Loop() {
		draft, err := writer.WriteStory(b.Context(), request)
		require.NoError(b, err)
		_, err = classifier.ClassifyDraft(b.Context(), request, draft)
		require.NoError(b, err)
	}
}
