package templatewriter_test

import (
	"context"
	"os"
	"strings"
	"sync"

	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/templatewriter"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

var (
	loadWriter  = sync.OnceValues(templatewriter.New)
	loadContent = sync.OnceValues(func() (library.Library, []library.Problem) { return library.Load(os.DirFS("content")) })
)

func getWriter(t require.TestingT) *templatewriter.Writer {
	writer, err := loadWriter()
	require.NoError(t, err)
	return writer
}

func getContent(t require.TestingT) library.Library {
	content, problems := loadContent()
	require.Empty(t, problems)
	return content
}

func newRequest() writing.Request {
	return writing.Request{
		Heroes:       []writing.Hero{{FirstName: "Mila", Pronouns: "she/her"}},
		Age:          5,
		ReadingLevel: writing.PreReader,
		Length:       writing.Short,
		Tone:         writing.Calm,
		Setting:      "Bedtime",
	}
}

func writeStory(t require.TestingT, request writing.Request) writing.Draft {
	draft, err := getWriter(t).WriteStory(context.Background(), request)
	require.NoError(t, err)
	return draft
}

// writeSeries writes count stories for one request, each with the history of those before it.
func writeSeries(t require.TestingT, request writing.Request, count int) []writing.Draft {
	drafts := make([]writing.Draft, count)
	for index := range drafts {
		drafts[index] = writeStory(t, request)
		request.History.StoryCount++
		request.History.PlotIDs = append([]string{drafts[index].PlotID}, request.History.PlotIDs...)
	}
	return drafts
}

func joinText(draft writing.Draft) string {
	return draft.Title + "\n" + strings.Join(draft.Pages, "\n")
}
