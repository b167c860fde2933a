package llmwriter

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/writing"
)

// modelServer replies with a fixed body and keeps the last request.
type modelServer struct {
	writer      *Writer
	requestBody []byte
}

func startServer(t testing.TB, status int, body string) *modelServer {
	model := &modelServer{}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		model.requestBody, _ = io.ReadAll(request.Body)
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}))
	t.Cleanup(server.Close)
	model.writer = New(Config{BaseURL: server.URL + "/v1", Model: "test-model"})
	return model
}

func startServerWithContent(t testing.TB, content string) *modelServer {
	return startServer(t, http.StatusOK, encodeJSON(t, map[string]any{
		"choices": []any{map[string]any{"finish_reason": "stop", "message": map[string]string{"content": content}}},
	}))
}

func (model *modelServer) readMessages(t *testing.T) (systemPrompt, userData string) {
	var request struct{ Messages []struct{ Content string } }
	require.NoError(t, json.Unmarshal(model.requestBody, &request))
	require.Len(t, request.Messages, 2)
	return request.Messages[0].Content, request.Messages[1].Content
}

func encodeJSON(t testing.TB, value any) string {
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return string(encoded)
}

func buildRequest() writing.Request {
	return writing.Request{
		Heroes: []writing.Hero{{FirstName: "Mila", Pronouns: "she/her"}},
		Age:    5, ReadingLevel: writing.PreReader, Length: writing.Short, Tone: writing.Calm, Setting: "Bedtime",
	}
}

func buildCounselorRequest(note string) writing.Request {
	request := buildRequest()
	request.Setting = ""
	request.Session = &writing.Session{ThemeID: "big-worries", SkillID: "belly-breathing", Note: note}
	return request
}

// buildReply returns a valid Short Pre-reader story that models belly breathing.
func buildReply() storyReply {
	reply := storyReply{Title: "Mila and the Thump"}
	for _, text := range []string{
		"Mila heard a thump. Who could it be?",
		"Mila looked under the bed. Nothing was there.",
		"Mila put a hand on her belly. She breathed in and out.",
		"Mila looked again. It was only a book.",
		"Mila yawned. Good night, book.",
	} {
		reply.Pages = append(reply.Pages, pageReply{
			Text: text, Backdrop: "bedroom", TimeOfDay: "night", Framing: "close",
			Pose: "sit", Mood: "calm", Companion: noneID, Prop: noneID,
		})
	}
	return reply
}

func writeStory(t *testing.T, request writing.Request, reply storyReply) (writing.Draft, error) {
	return startServerWithContent(t, encodeJSON(t, reply)).writer.WriteStory(t.Context(), request)
}
